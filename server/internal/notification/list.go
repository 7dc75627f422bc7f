package notification

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/cursor"
	"github.com/covedesk/covedesk/server/internal/identity"
	"github.com/covedesk/covedesk/server/internal/notification/store"
)

const (
	pageSize        = 25
	readRetention   = 30 * 24 * time.Hour
	unreadRetention = 90 * 24 * time.Hour
)

type sortKey struct {
	CreatedAt time.Time
	ID        uuid.UUID
}

var firstPageKey = sortKey{CreatedAt: time.Date(9999, time.January, 1, 0, 0, 0, 0, time.UTC)}

// ListNotifications returns one page of the actor's notifications, newest first.
func (s *Service) ListNotifications(ctx context.Context, actor identity.Actor, pageCursor string) (api.NotificationList, error) {
	key, err := cursor.Decode(pageCursor, firstPageKey)
	if err != nil {
		return api.NotificationList{}, err
	}
	rows, err := s.queries.ListNotifications(ctx, store.ListNotificationsParams{
		WorkspaceID: actor.WorkspaceID, UserID: actor.UserID, BeforeTime: key.CreatedAt, BeforeID: key.ID, RowLimit: pageSize + 1,
	})
	if err != nil {
		return api.NotificationList{}, fmt.Errorf("list notifications of user %s: %w", actor.UserID, err)
	}
	rows, nextCursor, err := cursor.SplitPage(rows, pageSize, func(row store.Notification) sortKey {
		return sortKey{CreatedAt: row.CreatedAt, ID: row.ID}
	})
	items := make([]api.Notification, len(rows))
	for index, row := range rows {
		items[index] = buildNotification(row)
	}
	return api.NotificationList{Items: items, NextCursor: nextCursor}, err
}

// DeleteExpiredRows removes old notifications and the foreground state of sockets that stopped renewing it.
func (s *Service) DeleteExpiredRows(ctx context.Context) error {
	now := s.Clock.Now()
	return errors.Join(
		s.queries.DeleteExpiredNotifications(ctx, store.DeleteExpiredNotificationsParams{
			ReadCutoff: now.Add(-readRetention), UnreadCutoff: now.Add(-unreadRetention),
		}),
		s.queries.DeleteExpiredForegroundSockets(ctx, now),
	)
}

func buildNotification(row store.Notification) api.Notification {
	return api.Notification{
		ID:           row.ID,
		WorkspaceID:  row.WorkspaceID,
		Kind:         api.NotificationKind(row.Kind),
		ActorName:    row.ActorName,
		TicketID:     row.TicketID,
		TicketNumber: row.TicketNumber,
		Subject:      row.Subject,
		ChatID:       row.ChatID,
		CustomerID:   row.CustomerID,
		Excerpt:      row.Excerpt,
		QuietReason:  api.QuietReason(row.QuietReason),
		IsRead:       row.IsRead,
		CreatedAt:    row.CreatedAt,
	}
}
