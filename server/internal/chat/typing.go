package chat

import (
	"context"

	"github.com/google/uuid"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/chat/store"
	"github.com/covedesk/covedesk/server/internal/event"
	"github.com/covedesk/covedesk/server/internal/identity"
)

// PublishAgentTyping tells the visitor that their agent is typing.
func (s *Service) PublishAgentTyping(ctx context.Context, actor identity.Actor, chatID uuid.UUID) error {
	chat, err := s.getChatRow(ctx, actor.WorkspaceID, chatID)
	if err != nil {
		return err
	}
	if err := requireAssignedAgent(chat, actor.UserID); err != nil {
		return err
	}
	s.Events.Publish(ctx, event.GetVisitorRoom(chat.VisitorID), EventTyping, api.ChatReference{ChatID: chat.ID})
	return nil
}

// PublishVisitorTyping tells the assigned agent, if there is one, that the visitor is typing.
func (s *Service) PublishVisitorTyping(ctx context.Context, visitor VisitorIdentity) error {
	return s.applyToOpenChat(ctx, visitor, func(chat store.Chat) {
		if hasStatus(chat, api.ChatStatusActive) {
			s.Events.Publish(ctx, getAgentRoom(chat), EventTyping, api.ChatReference{ChatID: chat.ID})
		}
	})
}
