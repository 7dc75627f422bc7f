package chat

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"github.com/covedesk/covedesk/server/internal/chat/store"
	"github.com/covedesk/covedesk/server/internal/notification"
)

const unreadNotificationDelay = 10 * time.Second

// ApplyTimeouts applies the time-based rules to every open chat. It then drains the queues, which
// covers what no request triggers: the workspace opens, quiet hours end, or a visitor returns.
func (s *Service) ApplyTimeouts(ctx context.Context) error {
	workspaceIDs, err := s.queries.ListWorkspacesWithOpenChats(ctx)
	err = errors.Join(err, s.resolveAbandonedChats(ctx))
	for _, workspaceID := range workspaceIDs {
		err = errors.Join(err, s.changeAndRoute(ctx, workspaceID, func(ctx context.Context) error {
			if err := s.requeueUnopenedChats(ctx, workspaceID); err != nil {
				return fmt.Errorf("requeue unopened chats of workspace %s: %w", workspaceID, err)
			}
			return s.notifyUnreadChats(ctx, workspaceID)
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

// notifyUnreadChats notifies an agent whose app is in the background. An open chat is read within unreadNotificationDelay.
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
