package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/testserver"
)

func TestWrongCodeReportsRemainingAttempts(t *testing.T) {
	t.Parallel()
	f := newTwoFactorFixture(t)
	challengeToken := f.startChallenge()

	for _, expectedCount := range []int{4, 3, 2, 1} {
		failure := f.postCode(challengeToken, wrongCode).RequireError(http.StatusBadRequest, "invalid_code")

		assert.EqualValues(t, expectedCount, failure.Details["remainingAttemptCount"])
	}
}

func TestFifthWrongCodeAnswers429WithRetryTime(t *testing.T) {
	t.Parallel()
	f := newTwoFactorFixture(t)

	response := f.postWrongCodes(5)

	response.RequireError(http.StatusTooManyRequests, "mfa_locked")
	assert.Equal(t, "300", response.Header.Get("Retry-After"))
}

func TestLockoutRefusesCorrectCode(t *testing.T) {
	t.Parallel()
	f := newTwoFactorFixture(t)
	f.postWrongCodes(5)

	f.FakeClock.Advance(5*time.Minute - time.Second)

	f.signInWithCode(f.GenerateCode(totpSecret)).RequireError(http.StatusTooManyRequests, "mfa_locked")
}

func TestSameChallengeWorksAfterLockout(t *testing.T) {
	t.Parallel()
	f := newTwoFactorFixture(t)
	challengeToken := f.startChallenge()
	f.postWrongCodes(5)

	f.FakeClock.Advance(5 * time.Minute)

	f.postCode(challengeToken, f.GenerateCode(totpSecret)).RequireStatus(http.StatusOK)
}

func TestSignInDuringLockoutReportsRemainingTime(t *testing.T) {
	t.Parallel()
	f := newTwoFactorFixture(t)
	f.postWrongCodes(5)
	f.FakeClock.Advance(time.Minute)

	result := testserver.Decode[api.SignInResult](f.postSignIn(f.email, testserver.Password))

	assert.Equal(t, 240, result.RetryAfterSeconds)
}

func TestNewSignInGainsNoCodeAttempts(t *testing.T) {
	t.Parallel()
	f := newTwoFactorFixture(t)
	f.postWrongCodes(4)

	f.signInWithCode(wrongCode).RequireError(http.StatusTooManyRequests, "mfa_locked")
}

func TestRestartGainsNoCodeAttempts(t *testing.T) {
	t.Parallel()
	f := newTwoFactorFixture(t)
	f.postWrongCodes(4)
	restarted := f.openInstance(f.Clock, f.Logger)

	_, err := restarted.Auth.AnswerChallenge(t.Context(), api.ChallengeAnswer{ChallengeToken: f.startChallenge(), Code: wrongCode})

	assert.ErrorContains(t, err, "retry in 300 seconds")
}

func TestParallelWrongCodesGainNoAttempts(t *testing.T) {
	t.Parallel()
	f := newTwoFactorFixture(t)
	challengeToken := f.startChallenge()

	countByStatus := countParallelStatuses(20, func() testserver.Response { return f.postCode(challengeToken, wrongCode) })

	assert.Equal(t, map[int]int{http.StatusBadRequest: 4, http.StatusTooManyRequests: 16}, countByStatus)
}

func TestCorrectCodeRestoresAllAttempts(t *testing.T) {
	t.Parallel()
	f := newTwoFactorFixture(t)
	f.postWrongCodes(4)

	f.signInWithCode(f.GenerateCode(totpSecret)).RequireStatus(http.StatusOK)

	f.postWrongCodes(4).RequireError(http.StatusBadRequest, "invalid_code")
}

func TestLockoutEmailsUserOnce(t *testing.T) {
	t.Parallel()
	f := newTwoFactorFixture(t)

	f.postWrongCodes(7)

	assert.Equal(t, []string{"Too many wrong sign-in codes"}, f.listEmailSubjects())
}

// postHundredWrongCodes waits out each lockout, and returns the last response.
func (f *fixture) postHundredWrongCodes() (response testserver.Response) {
	for range 20 {
		response = f.postWrongCodes(5)
		f.FakeClock.Advance(5 * time.Minute)
	}
	return response
}

func TestHundredWrongCodesBlockSignInIndefinitely(t *testing.T) {
	t.Parallel()
	f := newTwoFactorFixture(t)

	f.postHundredWrongCodes().RequireError(http.StatusForbidden, "mfa_blocked")
	f.FakeClock.Advance(365 * day)

	f.postSignIn(f.email, testserver.Password).RequireError(http.StatusForbidden, "mfa_blocked")
}

func TestPasswordChangeDoesNotEndCodeBlock(t *testing.T) {
	t.Parallel()
	f := newTwoFactorFixture(t)
	f.postHundredWrongCodes()

	f.changePassword(newPassword).RequireStatus(http.StatusNoContent)

	f.postSignIn(f.email, newPassword).RequireError(http.StatusForbidden, "mfa_blocked")
}

func TestPasswordResetEndsCodeBlock(t *testing.T) {
	t.Parallel()
	f := newTwoFactorFixture(t)
	f.postHundredWrongCodes()

	f.resetPassword()

	f.signInWithCode(f.GenerateCode(totpSecret)).RequireStatus(http.StatusOK)
}
