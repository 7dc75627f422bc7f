package notification

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/apperror"
	"github.com/covedesk/covedesk/server/internal/database"
	"github.com/covedesk/covedesk/server/internal/identity"
	"github.com/covedesk/covedesk/server/internal/notification/store"
)

// device is an active session, with its push token and foreground state in one workspace.
type device = store.ListDevicesRow

// RegisterPushToken makes the token receive the actor's pushes in the actor's workspace, and no others.
func (s *Service) RegisterPushToken(ctx context.Context, actor identity.Actor, input api.PushTokenInput) error {
	return s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		// A member's removal locks the membership and then the token, so this takes them in the same order.
		rowCount, err := s.queries.LockMembershipKey(ctx, store.LockMembershipKeyParams{WorkspaceID: actor.WorkspaceID, UserID: actor.UserID})
		if err != nil {
			return fmt.Errorf("lock membership of user %s: %w", actor.UserID, err)
		}
		if rowCount == 0 {
			return apperror.NewNotFound("member", actor.UserID)
		}
		// Without the lock, two concurrent registrations of one session would both insert.
		if err := s.queries.LockUser(ctx, actor.UserID); err != nil {
			return fmt.Errorf("lock user %s: %w", actor.UserID, err)
		}
		if err := s.UnregisterPushToken(ctx, actor); err != nil {
			return err
		}
		return s.queries.UpsertPushToken(ctx, store.UpsertPushTokenParams{
			SessionID: actor.SessionID, WorkspaceID: actor.WorkspaceID, UserID: actor.UserID, Token: input.Token, AppID: input.AppID,
		})
	})
}

// UnregisterPushToken removes the token of the actor's session, if it has one.
func (s *Service) UnregisterPushToken(ctx context.Context, actor identity.Actor) error {
	return s.queries.DeleteSessionPushToken(ctx, actor.SessionID)
}

func (s *Service) findPushRegistration(ctx context.Context, sessionID uuid.UUID) (*api.PushRegistration, error) {
	row, err := s.queries.GetPushRegistration(ctx, sessionID)
	if database.IsNoRows(err) {
		return nil, nil
	}
	return &api.PushRegistration{Token: row.Token, WorkspaceID: row.WorkspaceID}, err
}

func (s *Service) listDevices(ctx context.Context, workspaceID, userID uuid.UUID) ([]device, error) {
	devices, err := s.queries.ListDevices(ctx, store.ListDevicesParams{WorkspaceID: workspaceID, UserID: userID, Now: s.Clock.Now()})
	if err != nil {
		return nil, fmt.Errorf("list devices of user %s: %w", userID, err)
	}
	return devices, nil
}

// findDevice returns the zero device, which no path reaches, if the session has ended.
func (s *Service) findDevice(ctx context.Context, workspaceID, userID, sessionID uuid.UUID) (device, error) {
	devices, err := s.listDevices(ctx, workspaceID, userID)
	for _, candidate := range devices {
		if candidate.SessionID == sessionID {
			return candidate, nil
		}
	}
	return device{}, err
}
