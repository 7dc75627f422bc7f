package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/auth"
)

const inviteeEmail = "hana@team.example"

// inviteNewUser returns the token of the invitation link.
func (f *fixture) inviteNewUser() string {
	user, err := f.Auth.CreateUser(f.t.Context(), auth.NewUser{Email: inviteeEmail, DisplayName: "Hana Sato", Locale: api.LocaleEn, Timezone: "UTC"})
	require.NoError(f.t, err)
	require.NoError(f.t, f.Auth.SendInvitation(f.t.Context(), user.ID, "Northwind"))
	return f.getLatestLinkToken(inviteeEmail)
}

func TestInvitationLinkSetsFirstPassword(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.submitPasswordPage(f.inviteNewUser(), newPassword).RequireStatus(http.StatusOK)

	f.postSignIn(inviteeEmail, newPassword).RequireStatus(http.StatusOK)
}

func TestInvitedUserCannotSignInBeforeSettingPassword(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.inviteNewUser()

	f.postSignIn(inviteeEmail, "").RequireError(http.StatusUnauthorized, "password_not_set")
}

func TestInvitationNamesWorkspaceAndServerAddress(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.inviteNewUser()

	captured := f.WaitForEmail(inviteeEmail)
	assert.Equal(t, "You’re invited to Northwind on Covedesk", captured.Subject)
	assert.Regexp(t, `server address:\s+`+f.URL, captured.Text)
}

func TestInvitationLinkExpiresAfterSevenDays(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	token := f.inviteNewUser()
	f.FakeClock.Advance(7*day - time.Minute)
	f.getPasswordPage(token).RequireStatus(http.StatusOK)

	f.FakeClock.Advance(time.Minute)

	f.getPasswordPage(token).RequireStatus(http.StatusGone)
}

func TestInvitationOfExistingUserHasNoPasswordLink(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	require.NoError(t, f.Auth.SendInvitation(t.Context(), f.agent.User.ID, "Harbor"))

	captured := f.WaitForEmail(f.email)
	assert.Equal(t, "You were added to Harbor on Covedesk", captured.Subject)
	assert.NotRegexp(t, linkTokenPattern, captured.Text)
}
