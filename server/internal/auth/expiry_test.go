package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/testserver"
)

func TestSessionExpiresAfterThirtyIdleDays(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.FakeClock.Advance(30 * day)

	f.agent.Get("/me").RequireError(http.StatusUnauthorized, "session_expired")
}

func TestActiveSessionExpiresAfterNinetyDays(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for range 3 {
		f.FakeClock.Advance(29 * day)
		f.agent.Get("/me").RequireStatus(http.StatusOK)
	}

	f.FakeClock.Advance(3 * day)

	f.agent.Get("/me").RequireError(http.StatusUnauthorized, "session_expired")
}

func TestSessionListOmitsExpiredSessions(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.FakeClock.Advance(30 * day)

	assert.Len(t, listSessions(f.addDevice()), 1)
}

func TestPruningDoesNotTurnExpiryIntoRevocation(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for _, age := range []time.Duration{31 * day, 91 * day} {
		f.SetTime(testserver.StartTime.Add(age))
		require.NoError(t, f.Auth.PruneExpiredRows(t.Context()))

		f.agent.Get("/me").RequireError(http.StatusUnauthorized, "session_expired")
	}
}

func TestPruningDeletesOnlyExpiredRows(t *testing.T) {
	t.Parallel()
	f := newTwoFactorFixture(t)
	f.startChallenge()
	f.requestResetToken()
	f.workspace.AddAgent("Hana Sato").Post("/me/two-factor/enroll", api.PasswordProof{Password: testserver.Password})
	countRowsAfterPruning := func() []int {
		require.NoError(t, f.Auth.PruneExpiredRows(t.Context()))
		return []int{f.countRows("sessions"), f.countRows("sign_in_challenges"), f.countRows("two_factor_enrollments"), f.countRows("password_links")}
	}
	assert.Equal(t, []int{2, 1, 1, 1}, countRowsAfterPruning())

	f.FakeClock.Advance(day)
	assert.Equal(t, []int{2, 0, 0, 1}, countRowsAfterPruning())

	f.FakeClock.Advance(90 * day)
	assert.Equal(t, []int{0, 0, 0, 0}, countRowsAfterPruning())
}
