package chat

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/apperror"
	"github.com/covedesk/covedesk/server/internal/chat/store"
	"github.com/covedesk/covedesk/server/internal/database"
	"github.com/covedesk/covedesk/server/internal/event"
	"github.com/covedesk/covedesk/server/internal/identity"
	"github.com/covedesk/covedesk/server/internal/ratelimit"
	"github.com/covedesk/covedesk/server/internal/textinput"
)

const maximumMessageCount = 1000

var (
	visitorMessageLimit = ratelimit.Limit{Name: "visitor-message", Count: 30, Window: time.Minute}
	newChatLimit        = ratelimit.Limit{Name: "visitor-chat", Count: 30, Window: time.Hour}
)

// ListMessages returns every message of a chat, oldest first.
func (s *Service) ListMessages(ctx context.Context, workspaceID, chatID uuid.UUID) ([]api.ChatMessage, error) {
	if _, err := s.getChatRow(ctx, workspaceID, chatID); err != nil {
		return nil, err
	}
	rows, err := s.queries.ListMessages(ctx, chatID)
	if err != nil {
		return nil, fmt.Errorf("list messages of chat %s: %w", chatID, err)
	}
	messages := make([]api.ChatMessage, len(rows))
	for index, row := range rows {
		messages[index] = buildMessage(row)
	}
	return messages, nil
}

// SendAgentMessage adds a message to the actor's active chat. A repeated key returns the stored message.
func (s *Service) SendAgentMessage(ctx context.Context, actor identity.Actor, input api.AgentChatMessageInput) (api.ChatMessage, error) {
	return database.CallInTransaction(ctx, s.DB, func(ctx context.Context) (api.ChatMessage, error) {
		chat, err := s.lockChat(ctx, actor.WorkspaceID, input.ChatID)
		if err != nil {
			return api.ChatMessage{}, err
		}
		if stored, err := s.getMessageByKey(ctx, chat.VisitorID, input.IdempotencyKey); !database.IsNoRows(err) {
			return stored, err
		}
		if err := requireAssignedAgent(chat, actor.UserID); err != nil {
			return api.ChatMessage{}, err
		}
		return s.appendMessage(ctx, chat, store.CreateMessageParams{
			AuthorID: &actor.UserID, AuthorName: actor.DisplayName, Body: input.Body, IdempotencyKey: input.IdempotencyKey,
		})
	})
}

// SendVisitorMessage adds a message to the visitor's open chat, or starts and routes a chat with it.
// A repeated key returns the stored message.
func (s *Service) SendVisitorMessage(ctx context.Context, visitor VisitorIdentity, input api.VisitorChatMessageInput) (api.ChatMessage, error) {
	// Only a chat's first message waits for the routing lock.
	message, err := database.CallInTransaction(ctx, s.DB, func(ctx context.Context) (api.ChatMessage, error) {
		return s.appendVisitorMessage(ctx, visitor, input)
	})
	if !errors.Is(err, errNoOpenChat) {
		return message, err
	}
	err = s.changeAndRoute(ctx, visitor.WorkspaceID, func(ctx context.Context) (err error) {
		if err := s.ensureOpenChat(ctx, visitor); err != nil {
			return err
		}
		message, err = s.appendVisitorMessage(ctx, visitor, input)
		return err
	})
	return message, err
}

var errNoOpenChat = errors.New("visitor has no open chat")

func (s *Service) appendVisitorMessage(ctx context.Context, visitor VisitorIdentity, input api.VisitorChatMessageInput) (api.ChatMessage, error) {
	chat, err := s.queries.LockOpenChat(ctx, visitor.ID)
	hasOpenChat := !database.IsNoRows(err)
	if err != nil && hasOpenChat {
		return api.ChatMessage{}, fmt.Errorf("lock chat of visitor %s: %w", visitor.ID, err)
	}
	if stored, err := s.getMessageByKey(ctx, visitor.ID, input.IdempotencyKey); !database.IsNoRows(err) {
		return stored, err
	}
	if !hasOpenChat {
		return api.ChatMessage{}, errNoOpenChat
	}
	// Inside the transaction, so that only stored messages count and a message costs one commit.
	if err := s.Limiter.ConsumeAttempt(ctx, visitorMessageLimit, visitor.ID.String()); err != nil {
		return api.ChatMessage{}, err
	}
	return s.appendMessage(ctx, chat, store.CreateMessageParams{Body: input.Body, IdempotencyKey: input.IdempotencyKey})
}

func (s *Service) ensureOpenChat(ctx context.Context, visitor VisitorIdentity) error {
	if _, err := s.queries.GetOpenChat(ctx, visitor.ID); !database.IsNoRows(err) {
		return err
	}
	if err := s.Limiter.ConsumeAttempt(ctx, newChatLimit, visitor.networkKey); err != nil {
		return err
	}
	_, err := s.createChat(ctx, store.CreateChatParams{WorkspaceID: visitor.WorkspaceID, VisitorID: visitor.ID})
	return err
}

func (s *Service) getMessageByKey(ctx context.Context, visitorID uuid.UUID, idempotencyKey string) (api.ChatMessage, error) {
	row, err := s.queries.GetMessageByKey(ctx, store.GetMessageByKeyParams{VisitorID: visitorID, IdempotencyKey: idempotencyKey})
	return buildMessage(row), err
}

func (s *Service) appendMessage(ctx context.Context, chat store.Chat, parameters store.CreateMessageParams) (api.ChatMessage, error) {
	parameters.ChatID, parameters.Now, parameters.Body = chat.ID, s.Clock.Now(), textinput.NormalizeText(parameters.Body)
	if parameters.Body == "" {
		return api.ChatMessage{}, apperror.NewInvalid("body", "must not be blank")
	}
	if chat.MessageCount >= maximumMessageCount {
		return api.ChatMessage{}, apperror.New(apperror.KindConflict, "chat_full", "chat %s has the maximum of %d messages", chat.ID, maximumMessageCount)
	}
	row, err := s.queries.CreateMessage(ctx, parameters)
	if err != nil {
		return api.ChatMessage{}, fmt.Errorf("create message in chat %s: %w", chat.ID, err)
	}
	message := buildMessage(row)
	s.Events.Publish(ctx, getAgentRoom(chat), EventMessage, message)
	s.Events.Publish(ctx, event.GetVisitorRoom(chat.VisitorID), EventMessage, removeAuthorID(message))
	s.publishChat(ctx, getAgentRoom(chat), EventChatUpdated, chat)
	return message, nil
}
