package ticket

import (
	"cmp"
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/database"
	"github.com/covedesk/covedesk/server/internal/ticket/store"
)

// TranscriptMessage is one message of a chat.
type TranscriptMessage struct {
	// AgentID is nil for the customer's message.
	AgentID   *uuid.UUID
	Body      string
	CreatedAt time.Time
}

// Transcript is a chat that becomes a ticket. The customer's first message gives the subject.
type Transcript struct {
	WorkspaceID uuid.UUID
	CustomerID  uuid.UUID
	AssigneeID  *uuid.UUID
	// Messages is in chronological order.
	Messages []TranscriptMessage
}

// CreateTranscriptTicket copies a chat into a new ticket, and sends no email or notification. The ticket is
// open if an agent wrote in the chat. Its SLA starts now if the customer wrote last.
func (s *Service) CreateTranscriptTicket(ctx context.Context, transcript Transcript) (api.Ticket, error) {
	draft := newDraft(transcript.WorkspaceID, transcript.CustomerID, "", api.TicketChannelChat)
	draft.AssigneeID = transcript.AssigneeID
	var firstCustomerBody string
	for _, message := range transcript.Messages {
		if message.AgentID == nil {
			firstCustomerBody = cmp.Or(firstCustomerBody, message.Body)
			draft.UnansweredSince = new(s.Clock.Now())
		} else {
			draft.Status, draft.UnansweredSince = statusOpen, nil
		}
	}
	var err error
	if draft.Subject, err = s.chooseSubject(ctx, draft, CustomerMessage{Body: firstCustomerBody}); err != nil {
		return api.Ticket{}, err
	}
	return database.CallInTransaction(ctx, s.DB, func(ctx context.Context) (api.Ticket, error) {
		return s.insertTicket(ctx, draft, func(inserted store.Ticket) error {
			return s.addTranscriptMessages(ctx, inserted, transcript.Messages)
		})
	})
}

// addTranscriptMessages publishes no message, because nobody can have a new ticket's thread open.
func (s *Service) addTranscriptMessages(ctx context.Context, ticket store.Ticket, messages []TranscriptMessage) error {
	firstCustomerIndex := slices.IndexFunc(messages, func(message TranscriptMessage) bool { return message.AgentID == nil })
	for index, message := range messages {
		entry := store.CreateMessageParams{
			WorkspaceID: ticket.WorkspaceID, TicketID: ticket.ID, AgentID: message.AgentID, Body: normalizeReceivedText(message.Body), CreatedAt: message.CreatedAt,
		}
		if message.AgentID == nil {
			entry.CustomerID = &ticket.RequesterID
		}
		if _, err := s.storeThreadEntry(ctx, entry, messageMetadata{IsUnverified: index == firstCustomerIndex}); err != nil {
			return err
		}
	}
	return nil
}
