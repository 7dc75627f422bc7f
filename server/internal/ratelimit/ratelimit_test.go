package ratelimit_test

import (
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/covedesk/covedesk/server/internal/apperror"
	"github.com/covedesk/covedesk/server/internal/ratelimit"
	"github.com/covedesk/covedesk/server/internal/testdatabase"
)

var onePerMinute = ratelimit.Limit{Name: "example", Count: 1, Window: time.Minute}

func newExhaustedLimiter(t *testing.T) (*ratelimit.Limiter, *clockwork.FakeClock) {
	t.Helper()
	clock := clockwork.NewFakeClock()
	limiter := ratelimit.NewLimiter(testdatabase.Open(t), clock)
	require.NoError(t, limiter.ConsumeAttempt(t.Context(), onePerMinute, "key"))
	return limiter, clock
}

func TestAttemptPastLimitReportsRetryTime(t *testing.T) {
	t.Parallel()
	limiter, clock := newExhaustedLimiter(t)
	clock.Advance(20 * time.Second)

	err := limiter.ConsumeAttempt(t.Context(), onePerMinute, "key")

	var refusal *apperror.Error
	require.ErrorAs(t, err, &refusal)
	assert.Equal(t, 40, refusal.RetryAfterSeconds)
}

func TestLimitEndsWithItsWindow(t *testing.T) {
	t.Parallel()
	limiter, clock := newExhaustedLimiter(t)

	clock.Advance(time.Minute)

	assert.NoError(t, limiter.ConsumeAttempt(t.Context(), onePerMinute, "key"))
}

func TestKeysAreCountedSeparately(t *testing.T) {
	t.Parallel()
	limiter, _ := newExhaustedLimiter(t)

	assert.NoError(t, limiter.ConsumeAttempt(t.Context(), onePerMinute, "other key"))
}

func TestReleasedAttemptIsNotCounted(t *testing.T) {
	t.Parallel()
	limiter, _ := newExhaustedLimiter(t)

	require.NoError(t, limiter.ReleaseAttempt(t.Context(), onePerMinute, "key"))

	assert.NoError(t, limiter.ConsumeAttempt(t.Context(), onePerMinute, "key"))
}

func TestParallelAttemptsCannotExceedLimit(t *testing.T) {
	t.Parallel()
	limiter := ratelimit.NewLimiter(testdatabase.Open(t), clockwork.NewFakeClock())
	limit := ratelimit.Limit{Name: "example", Count: 5, Window: time.Minute}
	var allowedCount atomic.Int32
	var group sync.WaitGroup

	for range 20 {
		group.Go(func() {
			if limiter.ConsumeAttempt(t.Context(), limit, "key") == nil {
				allowedCount.Add(1)
			}
		})
	}
	group.Wait()

	assert.EqualValues(t, 5, allowedCount.Load())
}

func TestAddressesOfOneIPv6SubscriberShareAKey(t *testing.T) {
	assert.Equal(t, ratelimit.GetNetworkKey("2001:db8::1"), ratelimit.GetNetworkKey("2001:db8::ffff:2"))
}
