package testserver

import (
	"context"
	"errors"

	"github.com/stretchr/testify/require"
)

const selectHasLockWait = "SELECT EXISTS (SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock')"

// Interleaving is a race between two operations. Lock and then Resume, which can be nil, run in one transaction.
// Between them, Concurrent runs until it returns or waits for a lock.
type Interleaving struct {
	Lock       func(ctx context.Context) error
	Concurrent func(ctx context.Context) error
	Resume     func(ctx context.Context) error
}

// InterleaveTransaction runs steps, and fails the test if one of them fails, as in a deadlock.
func (s *Server) InterleaveTransaction(steps Interleaving) {
	s.t.Helper()
	concurrentResult := make(chan error, 1)
	err := s.DB.RunInTransaction(s.t.Context(), func(ctx context.Context) error {
		require.NoError(s.t, steps.Lock(ctx))
		go func() { concurrentResult <- steps.Concurrent(s.t.Context()) }()
		require.Eventually(s.t, func() bool { return len(concurrentResult) > 0 || s.queryBoolean(selectHasLockWait) }, WaitTimeout, PollInterval)
		if steps.Resume == nil {
			return nil
		}
		return steps.Resume(ctx)
	})
	require.NoError(s.t, errors.Join(err, <-concurrentResult))
}

// WaitUntilTrue repeats query, which selects one boolean, until it returns true.
func (s *Server) WaitUntilTrue(query string, arguments ...any) {
	s.t.Helper()
	require.Eventually(s.t, func() bool { return s.queryBoolean(query, arguments...) }, WaitTimeout, PollInterval, "the query did not return true: %s", query)
}

func (s *Server) queryBoolean(query string, arguments ...any) (isTrue bool) {
	err := s.DB.QueryRow(s.t.Context(), query, arguments...).Scan(&isTrue)
	return err == nil && isTrue
}
