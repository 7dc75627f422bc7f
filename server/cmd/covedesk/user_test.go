package main

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/testserver"
)

func TestResetTwoFactorTurnsItOff(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	agent := server.CreateWorkspace("Northwind").AddAgent("Sam Rivera")
	server.EnableTwoFactor(agent)

	_, err := runCommand(t, server, "", "user", "reset-two-factor", strings.ToUpper(agent.User.Email))

	require.NoError(t, err)
	assert.False(t, testserver.Decode[api.User](agent.Get("/me")).MfaEnabled)
}

func TestResetTwoFactorFailsIfItIsOff(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	agent := server.CreateWorkspace("Northwind").AddAgent("Sam Rivera")

	_, err := runCommand(t, server, "", "user", "reset-two-factor", agent.User.Email)

	assert.ErrorContains(t, err, "two-factor sign-in is off")
}

func TestRevokeSessionsSignsOutOnlyThatUser(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	workspace := server.CreateWorkspace("Northwind")
	agent, colleague := workspace.AddAgent("Sam Rivera"), workspace.AddAgent("Hana Sato")

	_, err := runCommand(t, server, "", "user", "revoke-sessions", agent.User.Email)

	require.NoError(t, err)
	agent.Get("/me").RequireError(http.StatusUnauthorized, "session_revoked")
	colleague.Get("/me").RequireStatus(http.StatusOK)
}

func TestUserCommandNamesUnknownAddress(t *testing.T) {
	t.Parallel()

	_, err := runCommand(t, testserver.Start(t), "", "user", "revoke-sessions", "nobody@team.example")

	assert.ErrorContains(t, err, "user nobody@team.example was not found")
}
