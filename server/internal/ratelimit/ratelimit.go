// Package ratelimit counts attempts in fixed windows. The counters are in PostgreSQL, so they hold
// across instances and restarts and while Redis is down.
package ratelimit

import (
	"context"
	"crypto/sha256"
	"fmt"
	"net/netip"
	"time"

	"github.com/jonboulle/clockwork"

	"github.com/covedesk/covedesk/server/internal/apperror"
	"github.com/covedesk/covedesk/server/internal/database"
	"github.com/covedesk/covedesk/server/internal/ratelimit/store"
)

const ipv6SubscriberPrefixBits = 64

// Limit allows Count attempts per Window for each key.
type Limit struct {
	Name   string
	Count  int
	Window time.Duration
}

// Limiter enforces limits.
type Limiter struct {
	queries *store.Queries
	clock   clockwork.Clock
}

// NewLimiter returns a Limiter.
func NewLimiter(db *database.DB, clock clockwork.Clock) *Limiter {
	return &Limiter{queries: store.New(db), clock: clock}
}

// ConsumeAttempt counts one attempt, or returns a rate_limited error if key has none left.
// Call it outside a transaction, or a rollback also undoes the count.
func (l *Limiter) ConsumeAttempt(ctx context.Context, limit Limit, key string) error {
	now := l.clock.Now()
	keyHash := hashKey(limit, key)
	_, err := l.queries.IncrementCounter(ctx, store.IncrementCounterParams{
		KeyHash: keyHash, Now: now, ExpiresAt: now.Add(limit.Window), MaximumCount: limit.Count,
	})
	if !database.IsNoRows(err) {
		return err
	}
	expiresAt, err := l.queries.GetCounterExpiry(ctx, keyHash)
	if err != nil {
		return fmt.Errorf("get expiry of rate limit %s: %w", limit.Name, err)
	}
	return apperror.NewRateLimited("rate_limited", expiresAt.Sub(now))
}

// ReleaseAttempt undoes ConsumeAttempt. A limit on failures consumes before the attempt and releases
// after a success, so that parallel requests gain no attempts.
func (l *Limiter) ReleaseAttempt(ctx context.Context, limit Limit, key string) error {
	return l.queries.DecrementCounter(ctx, hashKey(limit, key))
}

// DeleteExpiredCounters removes the counters whose window has ended.
func (l *Limiter) DeleteExpiredCounters(ctx context.Context) error {
	return l.queries.DeleteExpiredCounters(ctx, l.clock.Now())
}

// GetNetworkKey returns the key for a client IP address. One IPv6 subscriber controls a whole /64.
func GetNetworkKey(clientIP string) string {
	address, err := netip.ParseAddr(clientIP)
	if err != nil || address.Unmap().Is4() {
		return clientIP
	}
	return netip.PrefixFrom(address, ipv6SubscriberPrefixBits).Masked().String()
}

func hashKey(limit Limit, key string) []byte {
	hash := sha256.Sum256([]byte(limit.Name + ":" + key))
	return hash[:]
}
