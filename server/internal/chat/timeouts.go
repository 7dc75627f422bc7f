package chat

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/chat/store"
	"github.com/covedesk/covedesk/server/internal/notification"
)

const (
	abandonedChatTimeout    = 10 * time.Minute
	unreadNotificationDelay = 10 * time.Second
)

// ApplyTimeouts applies the time-based rules to every open chat. It then drains the queues, which
// covers what no request triggers: the workspace opens, quiet hours end, or a visitor returns.
func (s *Service) ApplyTimeouts(ctx context.Context) error {
	workspaceIDs, err := s.queries.ListWorkspacesWithOpenChats(ctx)
	rules := []func(context.Context, uuid.UUID) error{s.resolveAbandonedChats, s.requeueUnopenedChats, s.notifyUnreadChats}
	for _, workspaceID := range workspaceIDs {
		err = errors.Join(err, s.changeAndRoute(ctx, workspaceID, func(ctx context.Context) error {
			for _, applyRule := range rules {
				if err := applyRule(ctx, workspaceID); err != nil {
					return fmt.Errorf("apply chat timeouts in workspace %s: %w", workspaceID, err)
				}
			}
			return nil
		}))
	}
	return err
}

func (s *Service) requeueUnopenedChats(ctx context.Context, workspaceID uuid.UUID) error {
	chats, err := s.queries.LockUnopenedChats(ctx, store.LockUnopenedChatsParams{WorkspaceID: workspaceID, Now: s.Clock.Now()})
	if err != nil {
		return err
	}
	for _, chat := range chats {
		if _, err := s.setOnline(ctx, workspaceID, *chat.AgentID, false); err != nil {
			return err
		}
		if err := s.requeueChat(ctx, chat); err != nil {
			return err
		}
		if err := s.notifyAgent(ctx, notification.KindChatRequeued, chat, *chat.AgentID); err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) resolveAbandonedChats(ctx context.Context, workspaceID uuid.UUID) error {
	rows, err := s.queries.LockAbandonedChats(ctx, workspaceID)
	if err != nil {
		return err
	}
	for _, row := range rows {
		if err := s.resolveAbandonedChat(ctx, row.Chat, row.Visitor); err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) resolveAbandonedChat(ctx context.Context, chat store.Chat, visitor store.Visitor) error {
	// An agent who accepts a chat after its visitor left keeps it for the whole timeout.
	timeoutStart := *visitor.LeftAt
	isAcceptedAfterLeaving := chat.AssignedAt != nil && !chat.AssignedAt.Before(timeoutStart)
	if isAcceptedAfterLeaving {
		timeoutStart = *chat.AssignedAt
	}
	switch {
	case (chat.IsAnswered || isAcceptedAfterLeaving) && s.Clock.Since(timeoutStart) < abandonedChatTimeout:
		return nil
	case chat.IsAnswered:
		return s.endChat(ctx, chat)
	case visitor.Email != "":
		return s.convertToTicket(ctx, chat, api.ChatConversion{Name: visitor.Name, Email: visitor.Email}, nil)
	default:
		return s.requeueChat(ctx, chat)
	}
}

// notifyUnreadChats reaches an agent who has switched apps. The delay spares one who is reading the chat.
func (s *Service) notifyUnreadChats(ctx context.Context, workspaceID uuid.UUID) error {
	chats, err := s.queries.ClaimUnreadChats(ctx, store.ClaimUnreadChatsParams{WorkspaceID: workspaceID, Cutoff: s.Clock.Now().Add(-unreadNotificationDelay)})
	if err != nil {
		return err
	}
	for _, chat := range chats {
		if err := s.notifyAgent(ctx, notification.KindReplied, chat, *chat.AgentID); err != nil {
			return err
		}
	}
	return nil
}
