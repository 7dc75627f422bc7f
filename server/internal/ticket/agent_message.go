package ticket

import (
	"cmp"
	"context"
	"time"

	"github.com/google/uuid"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/apperror"
	"github.com/covedesk/covedesk/server/internal/database"
	"github.com/covedesk/covedesk/server/internal/identity"
	"github.com/covedesk/covedesk/server/internal/textinput"
	"github.com/covedesk/covedesk/server/internal/ticket/store"
)

// CreateMessage adds an agent's public reply or note, and applies its ticket changes in the same transaction.
func (s *Service) CreateMessage(ctx context.Context, actor identity.Actor, ticketID uuid.UUID, input api.MessageInput) (api.Message, error) {
	input.Body = textinput.NormalizeText(input.Body)
	return database.CallInTransaction(ctx, s.DB, func(ctx context.Context) (api.Message, error) {
		before, err := s.lockTicket(ctx, actor.WorkspaceID, ticketID)
		if err != nil {
			return api.Message{}, err
		}
		// A repeated request succeeds even if the ticket has changed since the first one.
		if stored, isRepeated, err := s.findRepeatedMessage(ctx, actor, ticketID, input); err != nil || isRepeated {
			return stored, err
		}
		after, err := applyAgentMessage(before, input, actor, s.Clock.Now())
		if err != nil {
			return api.Message{}, err
		}
		if err := s.validateThreadIsSeen(ctx, actor, ticketID, input.LastSeenMessageID); err != nil {
			return api.Message{}, err
		}
		message, err := s.addAgentMessage(ctx, actor, after, input)
		if err != nil {
			return api.Message{}, err
		}
		_, err = s.saveTicket(ctx, before, after, &actor.UserID)
		return message, err
	})
}

// applyAgentMessage returns the state of ticket after the message. A requested status wins over new → open.
func applyAgentMessage(ticket store.Ticket, input api.MessageInput, actor identity.Actor, now time.Time) (store.Ticket, error) {
	ticket, err := applyChanges(ticket, *cmp.Or(input.TicketChanges, &api.TicketChanges{}), actor)
	ticket.ReaderIds, ticket.UpdatedAt = []uuid.UUID{actor.UserID}, now
	if !input.IsInternal {
		ticket.UnansweredSince = nil
		if ticket.Status == statusNew {
			ticket.Status = statusOpen
		}
	}
	return ticket, err
}

// addAgentMessage stores the message with its files. Only a public reply is emailed, and only a note has mentions.
func (s *Service) addAgentMessage(ctx context.Context, actor identity.Actor, ticket store.Ticket, input api.MessageInput) (api.Message, error) {
	if input.Body == "" && len(input.AttachmentIds) == 0 {
		return api.Message{}, apperror.NewInvalid("body", "must not be blank in a message without attachmentIds")
	}
	if _, err := s.attachments.ClaimAttachments(ctx, ticket.WorkspaceID, &actor.UserID, input.AttachmentIds); err != nil {
		return api.Message{}, err
	}
	mentions, err := s.resolveMentions(ctx, ticket.WorkspaceID, input)
	if err != nil {
		return api.Message{}, err
	}
	entry := store.CreateMessageParams{
		WorkspaceID:    ticket.WorkspaceID,
		TicketID:       ticket.ID,
		AgentID:        &actor.UserID,
		Body:           input.Body,
		IsInternal:     input.IsInternal,
		AttachmentIds:  input.AttachmentIds,
		IdempotencyKey: input.IdempotencyKey,
	}
	if input.IsInternal {
		return s.addNote(ctx, ticket, entry, mentions)
	}
	queued, err := s.queueReplyEmail(ctx, ticket, store.MessageDetail{
		AuthorName: actor.DisplayName, Body: input.Body, AttachmentIds: input.AttachmentIds, SequenceNumber: endOfThread,
	})
	if err != nil {
		return api.Message{}, err
	}
	entry.OutboundEmailID, entry.EmailMessageID = &queued.ID, queued.MessageID
	return s.addThreadEntry(ctx, entry, messageMetadata{})
}

func (s *Service) validateThreadIsSeen(ctx context.Context, actor identity.Actor, ticketID uuid.UUID, lastSeenID *uuid.UUID) error {
	if lastSeenID == nil {
		return nil
	}
	unseenCount, err := s.queries.CountUnseenMessages(ctx, store.CountUnseenMessagesParams{TicketID: ticketID, LastSeenID: *lastSeenID, AgentID: actor.UserID})
	if database.IsNoRows(err) {
		return apperror.NewInvalid("lastSeenMessageId", "must be an entry of the ticket's thread, got %s", lastSeenID)
	}
	if unseenCount > 0 {
		return apperror.New(apperror.KindConflict, "unseen_messages", "%d messages are newer than lastSeenMessageId %s", unseenCount, lastSeenID)
	}
	return err
}
