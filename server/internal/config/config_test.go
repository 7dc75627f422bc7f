package config_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/covedesk/covedesk/server/internal/config"
)

func parseWith(name, value string) (config.Config, error) {
	variables := map[string]string{
		"DATABASE_URL":   "postgres:///covedesk",
		"REDIS_URL":      "redis://127.0.0.1",
		"SIGNING_KEY":    strings.Repeat("s", 32),
		"ENCRYPTION_KEY": strings.Repeat("e", 32),
		"PUBLIC_URL":     "https://help.team.example",
		"SMTP_URL":       "smtp://mail.team.example",
		"SMTP_FROM":      "helpdesk@team.example",
	}
	variables[name] = value
	return config.Parse(variables)
}

func TestInvalidSettingIsNamed(t *testing.T) {
	cases := []struct{ name, value string }{
		{"DATABASE_URL", ""},
		{"SIGNING_KEY", ""},
		{"SIGNING_KEY", "short"},
		{"ENCRYPTION_KEY", "short"},
		{"PUBLIC_URL", "help.team.example"},
		{"PUBLIC_URL", "https://team.example/helpdesk"},
		{"PUSH_GATEWAY_URL", "ftp://push.team.example"},
		{"SMTP_FROM", "helpdesk"},
	}
	for _, testCase := range cases {
		t.Run(testCase.name+"="+testCase.value, func(t *testing.T) {
			_, err := parseWith(testCase.name, testCase.value)

			assert.ErrorContains(t, err, testCase.name)
		})
	}
}

func TestErrorOmitsKeyValue(t *testing.T) {
	_, err := parseWith("SIGNING_KEY", "hunter2")

	require.Error(t, err)
	assert.NotContains(t, err.Error(), "hunter2")
}

func TestPublicURLLosesTrailingSlash(t *testing.T) {
	settings, err := parseWith("PUBLIC_URL", "https://help.team.example/")

	require.NoError(t, err)
	assert.Equal(t, "https://help.team.example", settings.PublicURL)
}

func TestTrustedProxiesMayHaveSpaces(t *testing.T) {
	settings, err := parseWith("TRUSTED_PROXIES", "127.0.0.1, ::1")

	require.NoError(t, err)
	assert.Equal(t, []string{"127.0.0.1", "::1"}, settings.TrustedProxies)
}
