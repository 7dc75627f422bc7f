package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/apperror"
	"github.com/covedesk/covedesk/server/internal/auth/store"
	"github.com/covedesk/covedesk/server/internal/database"
	"github.com/covedesk/covedesk/server/internal/identity"
)

const (
	sessionAudience = "session"
	sessionLifetime = 90 * 24 * time.Hour
)

var (
	errUnauthenticated = apperror.New(apperror.KindUnauthenticated, "unauthenticated", "Authorization must be a valid bearer token")
	errSessionRevoked  = apperror.New(apperror.KindUnauthenticated, "session_revoked", "the session was revoked")
)

// CreateSession starts a session and returns its token.
func (s *Service) CreateSession(ctx context.Context, userID uuid.UUID, deviceName, platform string) (string, error) {
	now := s.Clock.Now()
	sessionID, err := s.queries.CreateSession(ctx, store.CreateSessionParams{UserID: userID, DeviceName: deviceName, Platform: platform, Now: now, ExpiresAt: now.Add(sessionLifetime)})
	if err != nil {
		return "", fmt.Errorf("create session: %w", err)
	}
	return s.Signer.Sign(sessionAudience, sessionID, now.Add(sessionLifetime))
}

// Authenticate returns the actor of a session token. Unless workspaceID is uuid.Nil, the user must be a member.
func (s *Service) Authenticate(ctx context.Context, token string, workspaceID uuid.UUID) (identity.Actor, error) {
	sessionID, err := s.Signer.Verify(sessionAudience, token)
	if err != nil {
		return identity.Actor{}, errUnauthenticated
	}
	row, err := s.queries.GetSessionWithRole(ctx, store.GetSessionWithRoleParams{ID: sessionID, WorkspaceID: workspaceID})
	if database.IsNoRows(err) {
		return identity.Actor{}, errSessionRevoked
	}
	if err != nil {
		return identity.Actor{}, fmt.Errorf("get session %s: %w", sessionID, err)
	}
	actor := identity.Actor{UserID: row.Session.UserID, SessionID: sessionID, DisplayName: row.DisplayName}
	if workspaceID == uuid.Nil {
		return actor, nil
	}
	if row.Role == nil {
		return identity.Actor{}, apperror.New(apperror.KindForbidden, "not_a_member", "the user is not a member of workspace %s", workspaceID)
	}
	actor.WorkspaceID, actor.Role = workspaceID, api.Role(*row.Role)
	return actor, nil
}
