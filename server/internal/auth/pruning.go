package auth

import (
	"context"
	"errors"
	"time"
)

// An expired link is kept for a while, so that its page can say that it expired.
const expiredLinkRetention = 30 * 24 * time.Hour

// PruneExpiredRows deletes expired sessions, challenges, enrollments and password links. An idle session
// remains until its token expires: a missing row means revocation, after which the app deletes drafts.
func (s *Service) PruneExpiredRows(ctx context.Context) error {
	now := s.Clock.Now()
	return errors.Join(
		s.queries.DeleteOldSessions(ctx, now.Add(-sessionLifetime)),
		s.queries.DeleteExpiredChallenges(ctx, now),
		s.queries.DeleteExpiredEnrollments(ctx, now),
		s.queries.DeleteExpiredPasswordLinks(ctx, now.Add(-expiredLinkRetention)),
	)
}
