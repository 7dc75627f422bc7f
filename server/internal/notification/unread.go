package notification

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/database"
	"github.com/covedesk/covedesk/server/internal/event"
	"github.com/covedesk/covedesk/server/internal/identity"
	"github.com/covedesk/covedesk/server/internal/notification/store"
)

// GetSummary returns what the app needs at startup, in one response.
func (s *Service) GetSummary(ctx context.Context, actor identity.Actor) (api.NotificationSummary, error) {
	rows, err := s.queries.CountUnreadByWorkspace(ctx, actor.UserID)
	if err != nil {
		return api.NotificationSummary{}, fmt.Errorf("count unread notifications of user %s: %w", actor.UserID, err)
	}
	unreadCounts := make(map[string]int, len(rows))
	for _, row := range rows {
		unreadCounts[row.WorkspaceID.String()] = row.UnreadCount
	}
	registration, err := s.findPushRegistration(ctx, actor.SessionID)
	return api.NotificationSummary{UnreadCounts: unreadCounts, PushRegistration: registration}, err
}

// MarkRead marks the actor's notifications that match filter as read, on every device.
func (s *Service) MarkRead(ctx context.Context, actor identity.Actor, filter api.NotificationFilter) (api.UnreadNotificationCount, error) {
	rowCount, err := s.queries.MarkRead(ctx, store.MarkReadParams{
		WorkspaceID: actor.WorkspaceID, UserID: actor.UserID, TicketID: filter.TicketID, ChatID: filter.ChatID, CustomerID: filter.CustomerID,
	})
	if err != nil {
		return api.UnreadNotificationCount{}, fmt.Errorf("mark notifications of user %s as read: %w", actor.UserID, err)
	}
	if rowCount > 0 {
		s.publishUnreadCount(ctx, actor.WorkspaceID, actor.UserID)
	}
	return s.countUnread(ctx, actor.WorkspaceID, actor.UserID)
}

func (s *Service) countUnread(ctx context.Context, workspaceID, userID uuid.UUID) (api.UnreadNotificationCount, error) {
	unreadCount, err := s.queries.CountUnread(ctx, store.CountUnreadParams{WorkspaceID: workspaceID, UserID: userID})
	return api.UnreadNotificationCount{WorkspaceID: workspaceID, UnreadCount: unreadCount}, err
}

// publishUnreadCount counts after the commit, so that the count includes concurrent transactions.
func (s *Service) publishUnreadCount(ctx context.Context, workspaceID, userID uuid.UUID) {
	database.RunAfterCommit(ctx, func(ctx context.Context) {
		count, err := s.countUnread(ctx, workspaceID, userID)
		if err != nil {
			s.Logger.WarnContext(ctx, "count unread notifications", "userId", userID, "error", err)
			return
		}
		s.Events.Publish(ctx, event.GetUserRoom(userID), CountEvent, count)
	})
}
