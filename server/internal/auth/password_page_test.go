package auth_test

import (
	"log/slog"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/httpapi"
	"github.com/covedesk/covedesk/server/internal/publicpages"
	"github.com/covedesk/covedesk/server/internal/testserver"
)

func TestPasswordPageSetsPassword(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.submitPasswordPage(f.requestResetToken(), newPassword).RequireStatus(http.StatusOK)

	f.postSignIn(f.email, testserver.Password).RequireStatus(http.StatusUnauthorized)
	f.postSignIn(f.email, newPassword).RequireStatus(http.StatusOK)
}

func TestPasswordPageLeadsBackToApp(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := f.submitPasswordPage(f.requestResetToken(), newPassword)

	assert.Contains(t, string(response.Body), `href="covedesk://"`)
}

func TestPasswordPageIsInUsersLanguage(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.agent.Patch("/me", api.UserChanges{Locale: new(api.LocaleAr)})

	response := f.getPasswordPage(f.requestResetToken())

	assert.Contains(t, string(response.Body), "اختر كلمة مرور جديدة")
}

func TestOpeningLinkDoesNotConsumeIt(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	token := f.requestResetToken()

	f.getPasswordPage(token).RequireStatus(http.StatusOK)

	f.submitPasswordPage(token, newPassword).RequireStatus(http.StatusOK)
}

func TestPasswordPageExplainsRefusalAndKeepsLink(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	token := f.requestResetToken()

	for password, expectedText := range map[string]string{"x7#Kq2v": "too short", longestPassword + "x": "too long", "password1": "too common"} {
		response := f.submitPasswordPage(token, password).RequireStatus(http.StatusBadRequest)

		assert.Contains(t, string(response.Body), expectedText)
	}
}

func TestUsedLinkSaysSo(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	token := f.requestResetToken()

	f.submitPasswordPage(token, newPassword)

	assert.Contains(t, string(f.getPasswordPage(token).RequireStatus(http.StatusGone).Body), "This link was already used")
}

func TestParallelSubmissionsConsumeLinkOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	token := f.requestResetToken()

	countByStatus := countParallelStatuses(5, func() testserver.Response { return f.submitPasswordPage(token, newPassword) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusGone: 4}, countByStatus)
}

func TestResetLinkExpiresAfterSixtyMinutes(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	token := f.requestResetToken()
	f.FakeClock.Advance(59 * time.Minute)
	f.getPasswordPage(token).RequireStatus(http.StatusOK)

	f.FakeClock.Advance(time.Minute)

	response := f.submitPasswordPage(token, newPassword).RequireStatus(http.StatusGone)
	assert.Contains(t, string(response.Body), "This link has expired")
}

func TestUnknownLinkSaysSo(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := f.getPasswordPage("TRUNCATED").RequireStatus(http.StatusNotFound)

	assert.Contains(t, string(response.Body), "This link isn’t valid")
}

func TestResetRevokesEverySession(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.resetPassword()

	f.agent.Get("/me").RequireError(http.StatusUnauthorized, "session_revoked")
}

func TestResetRevokesOpenChallenge(t *testing.T) {
	t.Parallel()
	f := newTwoFactorFixture(t)
	challengeToken := f.startChallenge()

	f.resetPassword()

	f.postCode(challengeToken, f.GenerateCode(totpSecret)).RequireError(http.StatusUnauthorized, "challenge_expired")
}

func TestResetRevokesOtherLinks(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	earlierToken := f.requestResetToken()

	f.resetPassword()

	f.submitPasswordPage(earlierToken, newPassword).RequireStatus(http.StatusGone)
}

func TestResetLeavesTwoFactorOn(t *testing.T) {
	t.Parallel()
	f := newTwoFactorFixture(t)

	f.resetPassword()

	result := testserver.Decode[api.SignInResult](f.postSignIn(f.email, testserver.Password))
	assert.Equal(t, api.SignInResultStatusMfaRequired, result.Status)
}

func TestResetEmailsUserAboutChange(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.resetPassword()

	assert.Contains(t, f.listEmailSubjects(), "Your Covedesk password was changed")
}

func TestLinkTokenIsNotLogged(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	token := f.requestResetToken()
	var logOutput strings.Builder
	loggingServices := f.openInstance(f.Clock, slog.New(slog.NewTextHandler(&logOutput, nil)))
	router, err := httpapi.NewRouter(loggingServices)
	require.NoError(t, err)
	publicpages.RegisterRoutes(router, loggingServices)

	router.ServeHTTP(httptest.NewRecorder(), httptest.NewRequest(http.MethodGet, "/password?token="+token, nil))

	assert.Contains(t, logOutput.String(), "route=/password status=200")
	assert.NotContains(t, logOutput.String(), token)
}
