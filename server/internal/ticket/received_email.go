package ticket

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/database"
	"github.com/covedesk/covedesk/server/internal/textinput"
	"github.com/covedesk/covedesk/server/internal/ticket/store"
)

// A longer Message-ID could exceed the size of an index entry.
const maximumEmailMessageIDLength = 600

// HasEmailMessage reports whether the workspace has received or sent an email with the Message-ID.
func (s *Service) HasEmailMessage(ctx context.Context, workspaceID uuid.UUID, emailMessageID string) (bool, error) {
	_, isFound, err := s.findTicketIDByEmail(ctx, workspaceID, emailMessageID)
	return isFound, err
}

// ReceiveEmail stores a customer's email once per Message-ID and returns its ticket. The email joins the
// ticket of the newest message in referencedMessageIDs, or else starts a new one.
func (s *Service) ReceiveEmail(ctx context.Context, request CustomerRequest, referencedMessageIDs []string) (api.Ticket, error) {
	request.Channel = api.TicketChannelEmail
	return database.CallInTransaction(ctx, s.DB, func(ctx context.Context) (api.Ticket, error) {
		if err := s.lockDeduplicationKey(ctx, request.WorkspaceID, normalizeEmailMessageID(request.Message.EmailMessageID)); err != nil {
			return api.Ticket{}, err
		}
		ticketID, isDuplicate, err := s.findTicketIDByEmail(ctx, request.WorkspaceID, request.Message.EmailMessageID)
		if err != nil {
			return api.Ticket{}, err
		}
		if isDuplicate {
			return s.getTicket(ctx, request.WorkspaceID, ticketID)
		}
		ticketID, isReply, err := s.findTicketIDByEmail(ctx, request.WorkspaceID, referencedMessageIDs...)
		if err != nil {
			return api.Ticket{}, err
		}
		if isReply {
			return s.ReceiveReply(ctx, request.WorkspaceID, ticketID, request.Message)
		}
		return s.CreateCustomerTicket(ctx, request)
	})
}

// ReceiveReply adds a customer's message to a ticket, or to a follow-up if the ticket is closed.
// It returns the ticket that holds the message.
func (s *Service) ReceiveReply(ctx context.Context, workspaceID, ticketID uuid.UUID, message CustomerMessage) (api.Ticket, error) {
	return database.CallInTransaction(ctx, s.DB, func(ctx context.Context) (api.Ticket, error) {
		if _, err := s.lockCustomerName(ctx, workspaceID, message.CustomerID); err != nil {
			return api.Ticket{}, err
		}
		ticket, err := s.lockTicket(ctx, workspaceID, ticketID)
		if err != nil {
			return api.Ticket{}, err
		}
		if ticket.Status == statusClosed && !message.IsAutomatic {
			return s.addToFollowUp(ctx, ticket, message)
		}
		return s.addCustomerReply(ctx, ticket, message)
	})
}

// addToFollowUp reuses the sender's follow-up, so that two replies to one old email make one ticket.
func (s *Service) addToFollowUp(ctx context.Context, closed store.Ticket, message CustomerMessage) (api.Ticket, error) {
	followUp, err := s.queries.LockActiveFollowUp(ctx, store.LockActiveFollowUpParams{ClosedTicketID: closed.ID, RequesterID: message.CustomerID})
	if database.IsNoRows(err) {
		draft := newDraft(closed.WorkspaceID, message.CustomerID, closed.Subject, api.TicketChannelEmail)
		draft.FollowUpOfID, draft.GroupID, draft.Tags = &closed.ID, closed.GroupID, closed.Tags
		return s.insertCustomerTicket(ctx, draft, message)
	}
	if err != nil {
		return api.Ticket{}, fmt.Errorf("lock follow-up of ticket %s: %w", closed.ID, err)
	}
	return s.addCustomerReply(ctx, followUp, message)
}

func (s *Service) findTicketIDByEmail(ctx context.Context, workspaceID uuid.UUID, emailMessageIDs ...string) (uuid.UUID, bool, error) {
	if len(emailMessageIDs) == 0 {
		return uuid.Nil, false, nil
	}
	normalizedIDs := make([]string, len(emailMessageIDs))
	for index, emailMessageID := range emailMessageIDs {
		normalizedIDs[index] = normalizeEmailMessageID(emailMessageID)
	}
	ticketID, err := s.queries.GetTicketIDByEmailMessageIDs(ctx, store.GetTicketIDByEmailMessageIDsParams{WorkspaceID: workspaceID, EmailMessageIds: normalizedIDs})
	if database.IsNoRows(err) {
		return uuid.Nil, false, nil
	}
	return ticketID, err == nil, err
}

func normalizeEmailMessageID(emailMessageID string) string {
	return textinput.Truncate(textinput.NormalizeText(emailMessageID), maximumEmailMessageIDLength)
}
