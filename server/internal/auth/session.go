package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/apperror"
	"github.com/covedesk/covedesk/server/internal/auth/store"
	"github.com/covedesk/covedesk/server/internal/database"
	"github.com/covedesk/covedesk/server/internal/identity"
	"github.com/covedesk/covedesk/server/internal/signing"
	"github.com/covedesk/covedesk/server/internal/textinput"
)

const (
	sessionAudience       = "session"
	sessionLifetime       = 90 * 24 * time.Hour
	sessionIdleTimeout    = 30 * 24 * time.Hour
	activityWriteInterval = time.Minute
)

var (
	errUnauthenticated = apperror.New(apperror.KindUnauthenticated, "unauthenticated", "Authorization must be a valid bearer token")
	errSessionRevoked  = apperror.New(apperror.KindUnauthenticated, "session_revoked", "the session was revoked")
	errSessionExpired  = apperror.New(apperror.KindUnauthenticated, "session_expired", "the session expired")
)

// CreateSession starts a session and returns its token.
func (s *Service) CreateSession(ctx context.Context, userID uuid.UUID, deviceName, platform string) (string, error) {
	now := s.Clock.Now()
	sessionID, err := s.queries.CreateSession(ctx, store.CreateSessionParams{
		UserID:     userID,
		DeviceName: textinput.NormalizeLine(deviceName),
		Platform:   textinput.NormalizeLine(platform),
		Now:        now,
		ExpiresAt:  now.Add(sessionIdleTimeout),
	})
	if err != nil {
		return "", fmt.Errorf("create session: %w", err)
	}
	return s.Signer.Sign(sessionAudience, sessionID, now.Add(sessionLifetime))
}

// Authenticate returns the actor of a session token. Unless workspaceID is uuid.Nil, the user must be a member.
func (s *Service) Authenticate(ctx context.Context, token string, workspaceID uuid.UUID) (identity.Actor, error) {
	sessionID, err := s.Signer.Verify(sessionAudience, token)
	if errors.Is(err, signing.ErrExpired) {
		return identity.Actor{}, errSessionExpired
	}
	if err != nil {
		return identity.Actor{}, errUnauthenticated
	}
	session, err := s.queries.GetSessionWithRole(ctx, store.GetSessionWithRoleParams{ID: sessionID, WorkspaceID: workspaceID})
	if database.IsNoRows(err) {
		return identity.Actor{}, errSessionRevoked
	}
	if err != nil {
		return identity.Actor{}, fmt.Errorf("get session %s: %w", sessionID, err)
	}
	if err := s.extendSession(ctx, sessionID, session); err != nil {
		return identity.Actor{}, err
	}
	actor := identity.Actor{UserID: session.UserID, SessionID: sessionID, DisplayName: session.DisplayName}
	if workspaceID == uuid.Nil {
		return actor, nil
	}
	if session.Role == nil {
		return identity.Actor{}, apperror.New(apperror.KindForbidden, "not_a_member", "the user is not a member of workspace %s", workspaceID)
	}
	actor.WorkspaceID, actor.Role = workspaceID, api.Role(*session.Role)
	return actor, nil
}

// extendSession restarts the idle timeout, with at most one write per activityWriteInterval.
func (s *Service) extendSession(ctx context.Context, sessionID uuid.UUID, session store.GetSessionWithRoleRow) error {
	now := s.Clock.Now()
	if !now.Before(session.ExpiresAt) {
		return errSessionExpired
	}
	if now.Sub(session.LastSeenAt) < activityWriteInterval {
		return nil
	}
	remainingLifetime := sessionLifetime - now.Sub(session.CreatedAt)
	return s.queries.RecordSessionActivity(ctx, store.RecordSessionActivityParams{
		ID: sessionID, PreviousSeenAt: session.LastSeenAt, Now: now, ExpiresAt: now.Add(min(sessionIdleTimeout, remainingLifetime)),
	})
}

// ListSessions returns the actor's unexpired sessions, by latest activity.
func (s *Service) ListSessions(ctx context.Context, actor identity.Actor) ([]api.Session, error) {
	rows, err := s.queries.ListSessions(ctx, store.ListSessionsParams{UserID: actor.UserID, Now: s.Clock.Now()})
	sessions := make([]api.Session, len(rows))
	for index, row := range rows {
		sessions[index] = api.Session{
			ID:         row.ID,
			UserID:     actor.UserID,
			DeviceName: row.DeviceName,
			Platform:   row.Platform,
			LastSeenAt: row.LastSeenAt,
			IsCurrent:  row.ID == actor.SessionID,
		}
	}
	return sessions, err
}
