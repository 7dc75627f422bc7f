package chat

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/apperror"
	"github.com/covedesk/covedesk/server/internal/chat/store"
	"github.com/covedesk/covedesk/server/internal/database"
	"github.com/covedesk/covedesk/server/internal/identity"
)

// AcceptChat assigns a queued chat to the actor, within their cap. Accepting it again changes nothing.
func (s *Service) AcceptChat(ctx context.Context, actor identity.Actor, chatID uuid.UUID) (api.Chat, error) {
	return s.changeChat(ctx, actor.WorkspaceID, chatID, func(ctx context.Context, chat store.Chat) error {
		return s.claimChat(ctx, actor, chat)
	})
}

// StartChat opens a proactive chat with a present visitor, or accepts the chat that they already have.
func (s *Service) StartChat(ctx context.Context, actor identity.Actor, visitorID uuid.UUID) (api.Chat, error) {
	var chat store.Chat
	err := s.changeAndRoute(ctx, actor.WorkspaceID, func(ctx context.Context) (err error) {
		if err := s.requirePresentVisitor(ctx, actor.WorkspaceID, visitorID); err != nil {
			return err
		}
		chat, err = s.queries.LockOpenChat(ctx, visitorID)
		if database.IsNoRows(err) {
			chat, err = s.createChat(ctx, store.CreateChatParams{WorkspaceID: actor.WorkspaceID, VisitorID: visitorID, IsProactive: true})
		}
		if err != nil {
			return err
		}
		return s.claimChat(ctx, actor, chat)
	})
	if err != nil {
		return api.Chat{}, err
	}
	return s.GetChat(ctx, actor.WorkspaceID, chat.ID)
}

// ReleaseMemberChats sets a member to Away and routes their active chats to others.
// Call it before deleting the membership, in the same transaction.
func (s *Service) ReleaseMemberChats(ctx context.Context, workspaceID, userID uuid.UUID) error {
	return s.changeAndRoute(ctx, workspaceID, func(ctx context.Context) error {
		chats, err := s.queries.ListActiveChats(ctx, store.ListActiveChatsParams{WorkspaceID: workspaceID, AgentID: userID})
		if err != nil {
			return fmt.Errorf("list active chats of agent %s: %w", userID, err)
		}
		for _, chat := range chats {
			releaseChat := s.requeueChat
			if chat.MessageCount == 0 {
				releaseChat = s.endChat
			}
			if err := releaseChat(ctx, chat); err != nil {
				return err
			}
		}
		_, err = s.setOnline(ctx, workspaceID, userID, false)
		return err
	})
}

func (s *Service) requirePresentVisitor(ctx context.Context, workspaceID, visitorID uuid.UUID) error {
	visitor, err := s.queries.GetVisitor(ctx, store.GetVisitorParams{WorkspaceID: workspaceID, ID: visitorID})
	if database.IsNoRows(err) {
		return apperror.NewInvalid("visitorId", "must be a visitor of the workspace, got %s", visitorID)
	}
	if err == nil && visitor.LeftAt != nil {
		return apperror.New(apperror.KindConflict, "visitor_left", "visitor %s has left the site", visitorID)
	}
	return err
}

func (s *Service) createChat(ctx context.Context, parameters store.CreateChatParams) (store.Chat, error) {
	parameters.Now = s.Clock.Now()
	chat, err := s.queries.CreateChat(ctx, parameters)
	if err != nil {
		return chat, fmt.Errorf("create chat for visitor %s: %w", parameters.VisitorID, err)
	}
	return chat, s.publishTransition(ctx, chat, EventChatNew)
}

func (s *Service) claimChat(ctx context.Context, actor identity.Actor, chat store.Chat) error {
	if !hasStatus(chat, api.ChatStatusQueued) {
		return requireAssignedAgent(chat, actor.UserID)
	}
	availability, err := s.getAvailability(ctx, actor)
	if err != nil {
		return err
	}
	activeChatCount, err := s.queries.CountActiveChats(ctx, store.CountActiveChatsParams{WorkspaceID: actor.WorkspaceID, AgentID: actor.UserID})
	if err != nil {
		return fmt.Errorf("count active chats of agent %s: %w", actor.UserID, err)
	}
	if activeChatCount >= availability.CapacityCap {
		return apperror.New(apperror.KindConflict, "capacity_reached", "Capacity reached").
			WithDetails(map[string]any{"capacityCap": availability.CapacityCap})
	}
	return s.assignChat(ctx, chat, actor.UserID, nil)
}

func requireAssignedAgent(chat store.Chat, agentID uuid.UUID) error {
	switch {
	case isActiveWithAgent(chat, agentID):
		return nil
	case hasStatus(chat, api.ChatStatusEnded):
		return apperror.New(apperror.KindConflict, "chat_ended", "chat %s has ended", chat.ID)
	case hasStatus(chat, api.ChatStatusQueued):
		return apperror.New(apperror.KindConflict, "chat_queued", "chat %s is queued; accept it first", chat.ID)
	default:
		return apperror.New(apperror.KindConflict, "chat_taken", "chat %s is assigned to another agent", chat.ID)
	}
}

func (s *Service) assignChat(ctx context.Context, chat store.Chat, agentID uuid.UUID, openDueAt *time.Time) error {
	err := s.queries.AssignChat(ctx, store.AssignChatParams{ID: chat.ID, AgentID: agentID, Now: s.Clock.Now(), OpenDueAt: openDueAt})
	if err != nil {
		return fmt.Errorf("assign chat %s: %w", chat.ID, err)
	}
	return s.publishTransition(ctx, chat, EventChatUpdated)
}

func (s *Service) requeueChat(ctx context.Context, chat store.Chat) error {
	if err := s.queries.RequeueChat(ctx, chat.ID); err != nil {
		return fmt.Errorf("requeue chat %s: %w", chat.ID, err)
	}
	return s.publishTransition(ctx, chat, EventChatUpdated)
}
