package auth

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"github.com/covedesk/covedesk/server/internal/apperror"
	"github.com/covedesk/covedesk/server/internal/auth/store"
	"github.com/covedesk/covedesk/server/internal/event"
	"github.com/covedesk/covedesk/server/internal/identity"
)

// RevokeSession deletes one of the user's sessions, with its push token, and closes its sockets.
func (s *Service) RevokeSession(ctx context.Context, userID, sessionID uuid.UUID) error {
	rowCount, err := s.queries.DeleteSession(ctx, store.DeleteSessionParams{ID: sessionID, UserID: userID})
	if err != nil {
		return fmt.Errorf("delete session %s: %w", sessionID, err)
	}
	if rowCount == 0 {
		return apperror.NewNotFound("session", sessionID)
	}
	s.closeSessionSockets(ctx, sessionID)
	return nil
}

// RevokeOtherSessions revokes every session of the user except the actor's.
func (s *Service) RevokeOtherSessions(ctx context.Context, actor identity.Actor) error {
	return s.revokeSessionsExcept(ctx, actor.UserID, actor.SessionID)
}

// RevokeAllSessions revokes every session of the user.
func (s *Service) RevokeAllSessions(ctx context.Context, userID uuid.UUID) error {
	return s.revokeSessionsExcept(ctx, userID, uuid.Nil)
}

// revokeSessionsExcept also deletes the open challenges, each of which could become a session.
func (s *Service) revokeSessionsExcept(ctx context.Context, userID, keptSessionID uuid.UUID) error {
	return s.runWithLockedUser(ctx, userID, func(ctx context.Context, _ store.User) error {
		sessionIDs, err := s.queries.DeleteOtherSessions(ctx, store.DeleteOtherSessionsParams{UserID: userID, KeptSessionID: keptSessionID})
		if err != nil {
			return fmt.Errorf("delete sessions of user %s: %w", userID, err)
		}
		for _, sessionID := range sessionIDs {
			s.closeSessionSockets(ctx, sessionID)
		}
		return s.queries.DeleteUserChallenges(ctx, userID)
	})
}

func (s *Service) closeSessionSockets(ctx context.Context, sessionID uuid.UUID) {
	s.Events.Disconnect(ctx, event.GetSessionRoom(sessionID), errSessionRevoked.Code)
}
