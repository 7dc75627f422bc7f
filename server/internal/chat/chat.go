package chat

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/apperror"
	"github.com/covedesk/covedesk/server/internal/chat/store"
	"github.com/covedesk/covedesk/server/internal/database"
	"github.com/covedesk/covedesk/server/internal/event"
	"github.com/covedesk/covedesk/server/internal/identity"
)

const maximumListedQueueLength = 100

// ListChats returns what the Chats tab shows: the actor's active chats, the queue and their availability.
func (s *Service) ListChats(ctx context.Context, actor identity.Actor) (api.ChatList, error) {
	chatIDs, err := s.queries.ListAgentChatIDs(ctx, store.ListAgentChatIDsParams{
		WorkspaceID: actor.WorkspaceID, AgentID: actor.UserID, QueueLimit: maximumListedQueueLength,
	})
	if err != nil {
		return api.ChatList{}, fmt.Errorf("list chats of agent %s: %w", actor.UserID, err)
	}
	chatWorkspace, err := s.workspaces.GetWorkspace(ctx, actor.WorkspaceID)
	if err != nil {
		return api.ChatList{}, err
	}
	list := api.ChatList{Closure: findClosure(chatWorkspace.Schedule, s.Clock.Now())}
	if list.Items, err = s.loadChats(ctx, chatIDs); err != nil {
		return api.ChatList{}, err
	}
	if list.Availability, err = s.getAvailability(ctx, actor); err != nil {
		return api.ChatList{}, err
	}
	list.VisitorCount, err = s.queries.CountPresentVisitors(ctx, actor.WorkspaceID)
	return list, err
}

// GetChat returns a chat of the workspace.
func (s *Service) GetChat(ctx context.Context, workspaceID, chatID uuid.UUID) (api.Chat, error) {
	chats, err := s.loadChats(ctx, []uuid.UUID{chatID})
	if err != nil {
		return api.Chat{}, err
	}
	if len(chats) == 0 || chats[0].WorkspaceID != workspaceID {
		return api.Chat{}, apperror.NewNotFound("chat", chatID)
	}
	return chats[0], nil
}

// MarkChatRead records that the assigned agent has opened the chat and read it up to sequence.
func (s *Service) MarkChatRead(ctx context.Context, actor identity.Actor, chatID uuid.UUID, sequence int) (api.Chat, error) {
	rowCount, err := s.queries.MarkChatRead(ctx, store.MarkChatReadParams{
		WorkspaceID: actor.WorkspaceID, ID: chatID, AgentID: actor.UserID, Sequence: sequence,
	})
	if err != nil {
		return api.Chat{}, fmt.Errorf("mark chat %s read: %w", chatID, err)
	}
	chat, err := s.GetChat(ctx, actor.WorkspaceID, chatID)
	if err == nil && rowCount > 0 {
		s.Events.Publish(ctx, event.GetMemberRoom(actor.WorkspaceID, actor.UserID), EventChatUpdated, chat)
	}
	return chat, err
}

// EndChat ends a chat and gives the freed capacity to the queue. Ending it again changes nothing.
func (s *Service) EndChat(ctx context.Context, actor identity.Actor, chatID uuid.UUID) (api.Chat, error) {
	return s.changeChat(ctx, actor.WorkspaceID, chatID, func(ctx context.Context, chat store.Chat) error {
		if err := authorizeEnd(actor, chat); err != nil {
			return err
		}
		return s.endChat(ctx, chat)
	})
}

func authorizeEnd(actor identity.Actor, chat store.Chat) error {
	if hasStatus(chat, api.ChatStatusActive) && *chat.AgentID != actor.UserID && !actor.IsAdmin() {
		return apperror.New(apperror.KindForbidden, "forbidden", "only an admin may end chat %s of another agent", chat.ID)
	}
	return nil
}

func (s *Service) endChat(ctx context.Context, chat store.Chat) error {
	if err := s.queries.EndChat(ctx, store.EndChatParams{ID: chat.ID, TicketID: chat.TicketID}); err != nil {
		return fmt.Errorf("end chat %s: %w", chat.ID, err)
	}
	return s.publishTransition(ctx, chat, EventChatUpdated)
}

// changeChat is changeAndRoute for one chat, which it locks for change and returns afterwards.
func (s *Service) changeChat(ctx context.Context, workspaceID, chatID uuid.UUID, change func(ctx context.Context, chat store.Chat) error) (api.Chat, error) {
	err := s.changeAndRoute(ctx, workspaceID, func(ctx context.Context) error {
		chat, err := s.lockChat(ctx, workspaceID, chatID)
		if err != nil {
			return err
		}
		return change(ctx, chat)
	})
	if err != nil {
		return api.Chat{}, err
	}
	return s.GetChat(ctx, workspaceID, chatID)
}

func (s *Service) lockChat(ctx context.Context, workspaceID, chatID uuid.UUID) (store.Chat, error) {
	chat, err := s.queries.LockChat(ctx, store.LockChatParams{WorkspaceID: workspaceID, ID: chatID})
	if database.IsNoRows(err) {
		return chat, apperror.NewNotFound("chat", chatID)
	}
	return chat, err
}

func (s *Service) getChatRow(ctx context.Context, workspaceID, chatID uuid.UUID) (store.Chat, error) {
	chat, err := s.queries.GetChat(ctx, store.GetChatParams{WorkspaceID: workspaceID, ID: chatID})
	if database.IsNoRows(err) {
		return chat, apperror.NewNotFound("chat", chatID)
	}
	return chat, err
}

func (s *Service) loadChats(ctx context.Context, chatIDs []uuid.UUID) ([]api.Chat, error) {
	rows, err := s.queries.ListChatsByID(ctx, chatIDs)
	if err != nil {
		return nil, fmt.Errorf("load %d chats: %w", len(chatIDs), err)
	}
	chats := make([]api.Chat, len(rows))
	for index, row := range rows {
		chats[index] = buildChat(row)
	}
	return chats, nil
}
