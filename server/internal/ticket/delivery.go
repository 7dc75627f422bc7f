package ticket

import (
	"cmp"
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/database"
	"github.com/covedesk/covedesk/server/internal/email"
	"github.com/covedesk/covedesk/server/internal/localization"
	"github.com/covedesk/covedesk/server/internal/notification"
	"github.com/covedesk/covedesk/server/internal/ticket/store"
	"github.com/covedesk/covedesk/server/internal/workspace"
)

const replyPrefix = "Re: "

// RetryDelivery emails an undelivered reply again. It is a new email, so it goes to the requester's current address.
func (s *Service) RetryDelivery(ctx context.Context, workspaceID, messageID uuid.UUID) (api.Message, error) {
	reply, err := s.getMessageRow(ctx, workspaceID, messageID)
	if err != nil {
		return api.Message{}, err
	}
	return database.CallInTransaction(ctx, s.DB, func(ctx context.Context) (api.Message, error) {
		ticket, err := s.lockTicket(ctx, workspaceID, reply.TicketID)
		if err = cmp.Or(err, validateNotClosed(ticket)); err != nil {
			return api.Message{}, err
		}
		// The status is read under the lock, so that two concurrent requests send one email.
		current, err := s.getMessage(ctx, workspaceID, messageID)
		if err != nil || current.DeliveryStatus == nil || *current.DeliveryStatus != api.DeliveryStatusFailed {
			return current, err
		}
		queued, err := s.queueReplyEmail(ctx, ticket, reply)
		if err != nil {
			return api.Message{}, err
		}
		err = s.queries.UpdateMessageEmail(ctx, store.UpdateMessageEmailParams{ID: messageID, OutboundEmailID: queued.ID, EmailMessageID: queued.MessageID})
		if err != nil {
			return api.Message{}, fmt.Errorf("update email of message %s: %w", messageID, err)
		}
		return s.publishMessage(ctx, workspaceID, messageID)
	})
}

// queueReplyEmail emails one reply to the requester. It quotes no history, so no email can contain a note.
func (s *Service) queueReplyEmail(ctx context.Context, ticket store.Ticket, reply store.MessageDetail) (email.Queued, error) {
	ticketWorkspace, err := s.workspaces.GetWorkspace(ctx, ticket.WorkspaceID)
	if err != nil {
		return email.Queued{}, err
	}
	requesterEmail, err := s.queries.GetCustomerEmail(ctx, ticket.RequesterID)
	if err != nil {
		return email.Queued{}, fmt.Errorf("get email address of customer %s: %w", ticket.RequesterID, err)
	}
	references, err := s.queries.ListEmailMessageIDs(ctx, store.ListEmailMessageIDsParams{TicketID: ticket.ID, BeforeSequenceNumber: reply.SequenceNumber})
	if err != nil {
		return email.Queued{}, fmt.Errorf("list Message-IDs of ticket %s: %w", ticket.ID, err)
	}
	footer, err := s.buildReplyFooter(ctx, ticketWorkspace, ticket.Number)
	if err != nil {
		return email.Queued{}, err
	}
	return s.emails.QueueEmail(ctx, email.Message{
		WorkspaceID:   ticket.WorkspaceID,
		SenderName:    fmt.Sprintf("%s (%s)", reply.AuthorName, ticketWorkspace.Name),
		To:            requesterEmail,
		ToName:        ticket.RequesterName,
		Subject:       formatEmailSubject(ticket.Subject, len(references) > 0),
		Locale:        ticketWorkspace.Locale,
		Text:          reply.Body,
		Footer:        footer,
		References:    references,
		AttachmentIDs: reply.AttachmentIds,
	})
}

// buildReplyFooter names the contact page if the workspace has no support address, because it would not receive an answer by email.
func (s *Service) buildReplyFooter(ctx context.Context, ticketWorkspace workspace.Workspace, ticketNumber int) (string, error) {
	hasSupportAddress, err := s.emails.HasSupportAddress(ctx, ticketWorkspace.ID)
	if err != nil {
		return "", fmt.Errorf("find support address of workspace %s: %w", ticketWorkspace.ID, err)
	}
	values := localization.Values{"Workspace": ticketWorkspace.Name, "Number": ticketNumber}
	if hasSupportAddress {
		return localization.Translate(ticketWorkspace.Locale, "tickets.replyFooter", values), nil
	}
	contactLabel := localization.Translate(ticketWorkspace.Locale, "contact.title", values)
	return fmt.Sprintf("#%d · %s: %s", ticketNumber, contactLabel, s.workspaces.GetContactURL(ticketWorkspace.ID)), nil
}

func formatEmailSubject(subject string, hasEarlierEmail bool) string {
	if !hasEarlierEmail || strings.HasPrefix(strings.ToLower(subject), strings.ToLower(replyPrefix)) {
		return subject
	}
	return replyPrefix + subject
}

// handleDeliveryResult runs in the transaction that marks any outbound email as sent or failed.
func (s *Service) handleDeliveryResult(ctx context.Context, emailID uuid.UUID, status email.Status) error {
	reply, err := s.queries.GetMessageByOutboundEmail(ctx, emailID)
	if database.IsNoRows(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("get message of email %s: %w", emailID, err)
	}
	if _, err := s.publishMessage(ctx, reply.WorkspaceID, reply.ID); err != nil || status != email.StatusFailed {
		return err
	}
	return s.handleUndeliveredReply(ctx, reply)
}

// handleUndeliveredReply tells the author, and returns the ticket to the top of the inbox unless it is closed.
func (s *Service) handleUndeliveredReply(ctx context.Context, reply store.MessageDetail) error {
	before, err := s.lockTicket(ctx, reply.WorkspaceID, reply.TicketID)
	if err != nil {
		return err
	}
	err = s.recordNotification(ctx, before, notification.Event{
		Kind: notification.KindReplyNotDelivered, RecipientIDs: []uuid.UUID{*reply.AgentID}, ActorName: before.RequesterName, Excerpt: reply.Body,
	})
	if err != nil || before.Status == statusClosed {
		return err
	}
	after := before
	after.ReaderIds, after.UpdatedAt = nil, s.Clock.Now()
	if before.Status == statusSolved {
		after.Status = statusOpen
	}
	_, err = s.saveTicket(ctx, before, after, nil)
	return err
}
