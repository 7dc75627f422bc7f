package auth_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/testserver"
)

func TestSignInReturnsWorkingToken(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	result := testserver.Decode[api.SignInResult](f.postSignIn(f.email, testserver.Password))

	assert.Equal(t, api.SignInResultStatusAuthenticated, result.Status)
	assert.Equal(t, f.agent.User, testserver.Decode[api.User](f.NewClient(result.Token, uuid.Nil).Get("/me")))
}

func TestSignInIgnoresEmailCaseAndSurroundingSpaces(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.postSignIn("  "+strings.ToUpper(f.email)+" ", testserver.Password).RequireStatus(http.StatusOK)
}

func TestSignInRefusesUnknownAccount(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.postSignIn("nobody@team.example", testserver.Password).RequireError(http.StatusNotFound, "account_not_found")
}

func TestSignInRefusesWrongPassword(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.postSignIn(f.email, wrongPassword).RequireError(http.StatusUnauthorized, "invalid_password")
}

func (f *fixture) exhaustAccountAttempts() {
	for range 10 {
		f.postSignIn(f.email, wrongPassword).RequireStatus(http.StatusUnauthorized)
	}
}

func TestTenWrongPasswordsThrottleAccountAtThatIP(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.exhaustAccountAttempts()

	response := f.postSignIn(strings.ToUpper(f.email), testserver.Password)

	response.RequireError(http.StatusTooManyRequests, "rate_limited")
	assert.Equal(t, "900", response.Header.Get("Retry-After"))
}

func TestPasswordThrottleEndsAfterFifteenMinutes(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.exhaustAccountAttempts()

	f.FakeClock.Advance(15 * time.Minute)

	f.postSignIn(f.email, testserver.Password).RequireStatus(http.StatusOK)
}

func TestFailuresFromAnotherIPDoNotLockUserOut(t *testing.T) {
	t.Parallel()
	f := newFixture(t, trustLoopbackProxy)
	f.setForwardedIP("203.0.113.7")
	f.exhaustAccountAttempts()

	f.setForwardedIP("198.51.100.4")

	f.postSignIn(f.email, testserver.Password).RequireStatus(http.StatusOK)
}

func TestForwardingHeaderFromUntrustedClientIsIgnored(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.setForwardedIP("203.0.113.7")
	f.exhaustAccountAttempts()

	f.setForwardedIP("198.51.100.4")

	f.postSignIn(f.email, testserver.Password).RequireStatus(http.StatusTooManyRequests)
}

func TestThrottledAccountDoesNotThrottleColleagueAtSameIP(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	colleague := f.workspace.AddAgent("Hana Sato")

	for range 110 {
		f.postSignIn(f.email, wrongPassword)
	}

	f.postSignIn(colleague.User.Email, testserver.Password).RequireStatus(http.StatusOK)
}

func TestUnknownAccountsCountAsFailuresOfIP(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for index := range 100 {
		f.postSignIn(fmt.Sprintf("user%d@team.example", index), wrongPassword).RequireStatus(http.StatusNotFound)
	}

	f.postSignIn("nobody@team.example", wrongPassword).RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestSuccessfulSignInsAreNotCounted(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for range 101 {
		f.postSignIn(f.email, testserver.Password).RequireStatus(http.StatusOK)
	}
}

func TestParallelWrongPasswordsGainNoAttempts(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	countByStatus := countParallelStatuses(25, func() testserver.Response { return f.postSignIn(f.email, wrongPassword) })

	assert.Equal(t, map[int]int{http.StatusUnauthorized: 10, http.StatusTooManyRequests: 15}, countByStatus)
}
