package auth_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/testserver"
)

// longestPassword has 24 characters of 3 bytes each.
const longestPassword = "港灯胡桃渡船軌道草原花崗岩提琴氷河羅針盤橋梁雲雀"

func (f *fixture) changePassword(password string) testserver.Response {
	return f.agent.Post("/me/password", api.PasswordChange{CurrentPassword: testserver.Password, NewPassword: password})
}

func verifyPassword(client *testserver.Client, password string) testserver.Response {
	return client.Post("/me/password/verify", api.PasswordProof{Password: password})
}

func TestChangeReplacesPassword(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.changePassword(newPassword).RequireStatus(http.StatusNoContent)

	f.postSignIn(f.email, testserver.Password).RequireStatus(http.StatusUnauthorized)
	f.postSignIn(f.email, newPassword).RequireStatus(http.StatusOK)
}

func TestChangeRequiresCurrentPassword(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := f.agent.Post("/me/password", api.PasswordChange{CurrentPassword: wrongPassword, NewPassword: newPassword})

	assert.Equal(t, "currentPassword", response.RequireError(http.StatusBadRequest, "invalid_password").Field)
}

func TestChangeRevokesOnlyOtherSessions(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	otherDevice := f.addDevice()

	f.changePassword(newPassword)

	otherDevice.Get("/me").RequireError(http.StatusUnauthorized, "session_revoked")
	f.agent.Get("/me").RequireStatus(http.StatusOK)
}

func TestChangeInvalidatesResetLinks(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	token := f.requestResetToken()

	f.changePassword(newPassword)

	f.getPasswordPage(token).RequireStatus(http.StatusGone)
}

func TestChangeEmailsUser(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.changePassword(newPassword)

	assert.Equal(t, []string{"Your Covedesk password was changed"}, f.listEmailSubjects())
}

func TestChangeRefusesUnacceptablePasswordWithReason(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for password, expectedCode := range map[string]string{
		"x7#Kq2v":             "password_too_short",
		"港灯胡桃渡船軌":             "password_too_short",
		longestPassword + "x": "password_too_long",
		"password":            "password_too_common",
		"P@ssw0rd123":         "password_too_common",
		"qwertyuiop":          "password_too_common",
		"aaaaaaaaaaaa":        "password_too_common",
		"Covedesk1":           "password_too_common",
		f.email:               "password_too_common",
		testserver.Password:   "password_unchanged",
	} {
		failure := f.changePassword(password).RequireError(http.StatusBadRequest, expectedCode)

		assert.Equal(t, "newPassword", failure.Field)
	}
}

func TestSignInDoesNotTruncatePasswordAt72Bytes(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	require.Len(t, longestPassword, 72)

	f.changePassword(longestPassword).RequireStatus(http.StatusNoContent)

	f.postSignIn(f.email, longestPassword+"x").RequireStatus(http.StatusUnauthorized)
	f.postSignIn(f.email, longestPassword).RequireStatus(http.StatusOK)
}

func TestPasswordMatchesAcrossUnicodeCompositions(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.changePassword("caf\u00e9 walnut ferry 61")

	f.postSignIn(f.email, "cafe\u0301 walnut ferry 61").RequireStatus(http.StatusOK)
}

func TestVerifyAcceptsCorrectPassword(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	verifyPassword(f.agent, testserver.Password).RequireStatus(http.StatusNoContent)
}

func (f *fixture) exhaustSessionAttempts() {
	for range 5 {
		verifyPassword(f.agent, wrongPassword).RequireError(http.StatusBadRequest, "invalid_password")
	}
}

func TestFiveWrongPasswordsThrottleOnlyThatSession(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.exhaustSessionAttempts()

	verifyPassword(f.agent, testserver.Password).RequireError(http.StatusTooManyRequests, "rate_limited")
	verifyPassword(f.addDevice(), testserver.Password).RequireStatus(http.StatusNoContent)
}

func TestThrottledSessionStaysSignedIn(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.exhaustSessionAttempts()

	f.agent.Get("/me").RequireStatus(http.StatusOK)
}
