package chat

import (
	"cmp"
	"context"
	"fmt"

	"github.com/google/uuid"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/apperror"
	"github.com/covedesk/covedesk/server/internal/chat/store"
	"github.com/covedesk/covedesk/server/internal/identity"
	"github.com/covedesk/covedesk/server/internal/textinput"
	"github.com/covedesk/covedesk/server/internal/ticket"
)

// ConvertChat ends a chat and copies its transcript to a new ticket for the actor.
// A chat that already has a ticket is returned as it is.
func (s *Service) ConvertChat(ctx context.Context, actor identity.Actor, chatID uuid.UUID, requester api.ChatConversion) (api.Chat, error) {
	return s.changeChat(ctx, actor.WorkspaceID, chatID, func(ctx context.Context, chat store.Chat) error {
		if chat.TicketID != nil {
			return nil
		}
		if err := authorizeEnd(actor, chat); err != nil {
			return err
		}
		if chat.MessageCount == 0 {
			return apperror.New(apperror.KindConflict, "chat_empty", "chat %s has no messages to copy", chat.ID)
		}
		requester, err := s.completeRequester(ctx, chat, requester)
		if err != nil {
			return err
		}
		return s.convertToTicket(ctx, chat, requester, &actor.UserID)
	})
}

// completeRequester fills blank fields with what the visitor gave.
func (s *Service) completeRequester(ctx context.Context, chat store.Chat, requester api.ChatConversion) (api.ChatConversion, error) {
	visitor, err := s.queries.GetVisitor(ctx, store.GetVisitorParams{WorkspaceID: chat.WorkspaceID, ID: chat.VisitorID})
	if err != nil {
		return requester, fmt.Errorf("get visitor %s: %w", chat.VisitorID, err)
	}
	requester.Name = cmp.Or(textinput.NormalizeLine(requester.Name), visitor.Name)
	requester.Email = cmp.Or(textinput.NormalizeEmail(requester.Email), visitor.Email)
	if requester.Email == "" {
		return requester, apperror.NewInvalid("email", "is required for an anonymous visitor")
	}
	if requester.Name == "" && visitor.Email == "" {
		return requester, apperror.NewInvalid("name", "is required for an anonymous visitor")
	}
	return requester, nil
}

func (s *Service) convertToTicket(ctx context.Context, chat store.Chat, contact api.ChatConversion, assigneeID *uuid.UUID) error {
	requester, err := s.customers.FindOrCreateCustomer(ctx, chat.WorkspaceID, contact.Name, contact.Email)
	if err != nil {
		return err
	}
	messages, err := s.queries.ListMessages(ctx, chat.ID)
	if err != nil {
		return fmt.Errorf("list messages of chat %s: %w", chat.ID, err)
	}
	transcript := ticket.Transcript{WorkspaceID: chat.WorkspaceID, CustomerID: requester.ID, AssigneeID: assigneeID}
	for _, message := range messages {
		transcript.Messages = append(transcript.Messages, ticket.TranscriptMessage{AgentID: message.AuthorID, Body: message.Body, CreatedAt: message.CreatedAt})
	}
	created, err := s.tickets.CreateTranscriptTicket(ctx, transcript)
	if err != nil {
		return err
	}
	err = s.queries.UpdateVisitorContact(ctx, store.UpdateVisitorContactParams{
		ID: chat.VisitorID, Name: requester.Name, Email: requester.Email, CustomerID: &requester.ID,
	})
	if err != nil {
		return fmt.Errorf("link visitor %s to customer: %w", chat.VisitorID, err)
	}
	chat.TicketID = &created.ID
	return s.endChat(ctx, chat)
}
