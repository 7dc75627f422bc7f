package auth

import (
	"context"
	"errors"
	"time"

	"github.com/covedesk/covedesk/server/internal/apperror"
	"github.com/covedesk/covedesk/server/internal/ratelimit"
)

// No password limit is keyed by the account alone, because a stranger could then lock its user out.
var (
	accountAndNetworkFailureLimit = ratelimit.Limit{Name: "sign-in:account-network", Count: 10, Window: 15 * time.Minute}
	networkFailureLimit           = ratelimit.Limit{Name: "sign-in:network", Count: 100, Window: 15 * time.Minute}
	sessionFailureLimit           = ratelimit.Limit{Name: "password:session", Count: 5, Window: 15 * time.Minute}
	addressResetLimit             = ratelimit.Limit{Name: "reset:address", Count: 5, Window: time.Hour}
	networkResetLimit             = ratelimit.Limit{Name: "reset:network", Count: 100, Window: time.Hour}
)

// throttleFailures calls check if key has an attempt left. The attempt is reserved first, so that
// parallel requests gain none, and stays counted only if check refuses the credentials.
func (s *Service) throttleFailures(ctx context.Context, limit ratelimit.Limit, key string, check func() error) error {
	if err := s.Limiter.ConsumeAttempt(ctx, limit, key); err != nil {
		return err
	}
	err := check()
	if refusal, ok := errors.AsType[*apperror.Error](err); ok && refusal.Kind != apperror.KindRateLimited {
		return err
	}
	return errors.Join(err, s.Limiter.ReleaseAttempt(context.WithoutCancel(ctx), limit, key))
}
