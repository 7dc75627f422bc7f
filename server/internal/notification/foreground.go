package notification

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"github.com/covedesk/covedesk/server/internal/identity"
	"github.com/covedesk/covedesk/server/internal/notification/store"
)

// The app repeats its foreground state every 25 seconds.
const foregroundLifetime = time.Minute

// RenewForegroundState records that the app behind a socket is open.
func (s *Service) RenewForegroundState(ctx context.Context, actor identity.Actor, socketID string) error {
	return s.queries.UpsertForegroundSocket(ctx, store.UpsertForegroundSocketParams{
		SocketID: socketID, SessionID: actor.SessionID, WorkspaceID: actor.WorkspaceID, ExpiresAt: s.Clock.Now().Add(foregroundLifetime),
	})
}

// ClearForegroundState records that the app behind a socket is in the background or disconnected.
func (s *Service) ClearForegroundState(ctx context.Context, socketID string) error {
	return s.queries.DeleteForegroundSocket(ctx, socketID)
}

// FilterReachableUsers returns, in order, the users who are not quiet or have the workspace open in the app.
func (s *Service) FilterReachableUsers(ctx context.Context, workspaceID uuid.UUID, userIDs []uuid.UUID) ([]uuid.UUID, error) {
	now := s.Clock.Now()
	rows, err := s.queries.ListPrefsOfBackgroundUsers(ctx, store.ListPrefsOfBackgroundUsersParams{WorkspaceID: workspaceID, UserIds: userIDs, Now: now})
	if err != nil {
		return nil, fmt.Errorf("list notification preferences in workspace %s: %w", workspaceID, err)
	}
	isQuietByUserID := make(map[uuid.UUID]bool, len(rows))
	for _, row := range rows {
		userPrefs, err := parsePrefs(row.NotificationPref, store.GetUserSettingsRow{Locale: row.Locale, Timezone: row.Timezone})
		if err != nil {
			return nil, err
		}
		isQuietByUserID[userPrefs.UserID] = userPrefs.isQuiet(now)
	}
	return slices.DeleteFunc(slices.Clone(userIDs), func(userID uuid.UUID) bool { return isQuietByUserID[userID] }), nil
}
