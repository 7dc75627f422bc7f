package email

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/covedesk/covedesk/server/internal/email/store"
)

const (
	leaseRenewalInterval = 10 * time.Second
	// A renewal fails within two intervals of the previous one, so the attempt stops before its lease expires.
	leaseDuration = 3 * leaseRenewalInterval
)

// runWithLease renews the lease of the row's attempt until operation returns. It cancels the context of
// operation if a renewal fails.
func (s *Service) runWithLease(ctx context.Context, row store.OutboundEmail, operation func(ctx context.Context) error) error {
	ctx, cancel := context.WithCancelCause(ctx)
	defer cancel(nil)
	ticker := s.Clock.NewTicker(leaseRenewalInterval)
	defer ticker.Stop()
	go func() {
		for {
			select {
			case <-ctx.Done():
				return
			case <-ticker.Chan():
				if err := s.renewLease(ctx, row); err != nil {
					cancel(fmt.Errorf("renew lease of attempt %d: %w", row.AttemptCount, err))
				}
			}
		}
	}()
	if err := operation(ctx); err != nil {
		return errors.Join(context.Cause(ctx), err)
	}
	return nil
}

func (s *Service) renewLease(ctx context.Context, row store.OutboundEmail) error {
	ctx, cancel := context.WithTimeout(ctx, leaseRenewalInterval)
	defer cancel()
	_, err := s.queries.RenewLease(ctx, store.RenewLeaseParams{ID: row.ID, AttemptCount: row.AttemptCount, LeaseSeconds: leaseDuration.Seconds()})
	return err
}
