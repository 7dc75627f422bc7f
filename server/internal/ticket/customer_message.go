package ticket

import (
	"cmp"
	"context"

	"github.com/google/uuid"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/database"
	"github.com/covedesk/covedesk/server/internal/localization"
	"github.com/covedesk/covedesk/server/internal/notification"
	"github.com/covedesk/covedesk/server/internal/textinput"
	"github.com/covedesk/covedesk/server/internal/ticket/store"
)

const (
	// A received message cannot be refused like a typed one, so its limit is higher and it is truncated.
	maximumReceivedTextLength = 200_000
	derivedSubjectLength      = 80
)

// CustomerMessage is a message that a customer sent. Its text is normalized when it is stored.
type CustomerMessage struct {
	CustomerID    uuid.UUID
	Body          string
	QuotedText    string
	AttachmentIDs []uuid.UUID
	RefusedFiles  []api.RefusedFile
	// IsAutomatic marks an out-of-office reply or the like, which is stored and has no other effect.
	IsAutomatic bool
	// IsUnverified is true if the sender only typed the email address.
	IsUnverified bool
	// EmailMessageID is the Message-ID header without angle brackets, or empty.
	EmailMessageID string
}

// CustomerRequest is a customer's message with the fields of the ticket that it starts.
type CustomerRequest struct {
	WorkspaceID uuid.UUID
	// Subject is derived from the message if it is blank.
	Subject string
	Channel api.TicketChannel
	GroupID *uuid.UUID
	Message CustomerMessage
}

// CreateCustomerTicket creates a new, unassigned ticket on a customer's behalf.
func (s *Service) CreateCustomerTicket(ctx context.Context, request CustomerRequest) (api.Ticket, error) {
	return database.CallInTransaction(ctx, s.DB, func(ctx context.Context) (api.Ticket, error) {
		return s.insertCustomerTicket(ctx, request.buildDraft(), request.Message)
	})
}

func (r CustomerRequest) buildDraft() store.Ticket {
	draft := newDraft(r.WorkspaceID, r.Message.CustomerID, r.Subject, r.Channel)
	draft.GroupID = r.GroupID
	return draft
}

func (s *Service) insertCustomerTicket(ctx context.Context, draft store.Ticket, message CustomerMessage) (api.Ticket, error) {
	var err error
	if draft.Subject, err = s.chooseSubject(ctx, draft, message); err != nil {
		return api.Ticket{}, err
	}
	if !message.IsAutomatic {
		draft.UnansweredSince = new(s.Clock.Now())
	}
	return s.insertTicket(ctx, draft, func(inserted store.Ticket) error {
		_, err := s.addCustomerMessage(ctx, inserted, message)
		return err
	})
}

// addCustomerReply adds message to a locked ticket, reopens it, starts its SLA and tells the assignee.
func (s *Service) addCustomerReply(ctx context.Context, before store.Ticket, message CustomerMessage) (api.Ticket, error) {
	stored, err := s.addCustomerMessage(ctx, before, message)
	if err != nil {
		return api.Ticket{}, err
	}
	if message.IsAutomatic {
		return s.getTicket(ctx, before.WorkspaceID, before.ID)
	}
	after := before
	after.ReaderIds, after.UpdatedAt = nil, stored.CreatedAt
	after.UnansweredSince = cmp.Or(before.UnansweredSince, &stored.CreatedAt)
	if before.Status == statusPending || before.Status == statusSolved {
		after.Status = statusOpen
	}
	saved, err := s.saveTicket(ctx, before, after, nil)
	if err != nil {
		return api.Ticket{}, err
	}
	return saved, s.recordNotification(ctx, after, notification.Event{
		Kind: notification.KindReplied, RecipientIDs: listAssigneeIDs(after), ActorName: stored.AuthorName, Excerpt: stored.Body,
	})
}

func (s *Service) addCustomerMessage(ctx context.Context, ticket store.Ticket, message CustomerMessage) (api.Message, error) {
	if _, err := s.attachments.ClaimAttachments(ctx, ticket.WorkspaceID, nil, message.AttachmentIDs); err != nil {
		return api.Message{}, err
	}
	metadata := messageMetadata{QuotedText: normalizeReceivedText(message.QuotedText), IsAutomatic: message.IsAutomatic, IsUnverified: message.IsUnverified}
	for _, file := range message.RefusedFiles {
		metadata.RefusedFiles = append(metadata.RefusedFiles, api.RefusedFile{Name: normalizeReceivedLine(file.Name), Code: file.Code})
	}
	return s.addThreadEntry(ctx, store.CreateMessageParams{
		WorkspaceID:    ticket.WorkspaceID,
		TicketID:       ticket.ID,
		CustomerID:     &message.CustomerID,
		Body:           normalizeReceivedText(message.Body),
		AttachmentIds:  message.AttachmentIDs,
		EmailMessageID: normalizeEmailMessageID(message.EmailMessageID),
	}, metadata)
}

// chooseSubject returns the draft's subject, or else the start of the body, a file's name or a placeholder.
func (s *Service) chooseSubject(ctx context.Context, draft store.Ticket, message CustomerMessage) (string, error) {
	if subject := normalizeReceivedLine(draft.Subject); subject != "" {
		return subject, nil
	}
	if body := textinput.NormalizeLine(message.Body); body != "" {
		return textinput.Truncate(body, derivedSubjectLength), nil
	}
	if len(message.AttachmentIDs) > 0 {
		file, err := s.attachments.GetAttachment(ctx, draft.WorkspaceID, message.AttachmentIDs[0])
		return normalizeReceivedLine(file.Name), err
	}
	ticketWorkspace, err := s.workspaces.GetWorkspace(ctx, draft.WorkspaceID)
	return localization.Translate(ticketWorkspace.Locale, "tickets.noSubject", nil), err
}

func normalizeReceivedText(text string) string {
	return textinput.Truncate(textinput.NormalizeText(text), maximumReceivedTextLength)
}

func normalizeReceivedLine(text string) string {
	return textinput.TruncateLine(text, MaximumSubjectLength)
}
