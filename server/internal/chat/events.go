package chat

import (
	"context"

	"github.com/google/uuid"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/chat/store"
	"github.com/covedesk/covedesk/server/internal/database"
	"github.com/covedesk/covedesk/server/internal/event"
	"github.com/covedesk/covedesk/server/internal/notification"
)

// The socket events that the server sends.
const (
	EventChatNew             = "chat:new"
	EventChatUpdated         = "chat:updated"
	EventMessage             = "chat:message"
	EventTyping              = "chat:typing"
	EventAvailabilityUpdated = "availability:updated"
	EventVisitorUpdate       = "visitor:update"
	EventVisitorState        = "visitor:state"
)

// publishTransition tells the workspace and the visitor that a chat's status, agent or contact changed.
func (s *Service) publishTransition(ctx context.Context, chat store.Chat, eventName string) error {
	s.publishChat(ctx, event.GetWorkspaceRoom(chat.WorkspaceID), eventName, chat)
	s.publishCommittedState(ctx, event.GetVisitorRoom(chat.VisitorID), EventVisitorState, chat.ID, func(ctx context.Context) (any, error) {
		return s.getVisitorState(ctx, chat.WorkspaceID, chat.VisitorID)
	})
	return s.queries.MarkVisitorChanged(ctx, chat.VisitorID)
}

func (s *Service) publishChat(ctx context.Context, room event.Room, eventName string, chat store.Chat) {
	s.publishCommittedState(ctx, room, eventName, chat.ID, func(ctx context.Context) (any, error) {
		return s.GetChat(ctx, chat.WorkspaceID, chat.ID)
	})
}

// publishCommittedState reads the payload after the commit, so that clients never see an
// intermediate state, such as "queued" for a chat that the same transaction routes.
func (s *Service) publishCommittedState(ctx context.Context, room event.Room, eventName string, chatID uuid.UUID, loadPayload func(ctx context.Context) (any, error)) {
	database.RunOnceAfterCommit(ctx, string(room)+eventName+chatID.String(), func(ctx context.Context) {
		payload, err := loadPayload(ctx)
		if err != nil {
			s.Logger.WarnContext(ctx, "load event payload", "event", eventName, "error", err)
			return
		}
		s.Events.Publish(ctx, room, eventName, payload)
	})
}

// getAgentRoom returns the assigned agent's room, or the workspace's for a queued chat.
func getAgentRoom(chat store.Chat) event.Room {
	if chat.AgentID == nil {
		return event.GetWorkspaceRoom(chat.WorkspaceID)
	}
	return event.GetMemberRoom(chat.WorkspaceID, *chat.AgentID)
}

func (s *Service) notifyAgent(ctx context.Context, kind api.NotificationKind, chat store.Chat, agentID uuid.UUID) error {
	summary, err := s.GetChat(ctx, chat.WorkspaceID, chat.ID)
	if err != nil {
		return err
	}
	chatEvent := notification.Event{
		Kind: kind, WorkspaceID: chat.WorkspaceID, RecipientIDs: []uuid.UUID{agentID}, ChatID: chat.ID, ActorName: summary.Visitor.Name,
	}
	if summary.LastMessage != nil {
		chatEvent.Excerpt = summary.LastMessage.Excerpt
	}
	return s.notifications.RecordEvent(ctx, chatEvent)
}
