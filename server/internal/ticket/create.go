package ticket

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/apperror"
	"github.com/covedesk/covedesk/server/internal/database"
	"github.com/covedesk/covedesk/server/internal/identity"
	"github.com/covedesk/covedesk/server/internal/textinput"
	"github.com/covedesk/covedesk/server/internal/ticket/store"
)

// CreateTicket creates a ticket whose first message is the agent's. That message is a note unless the input says otherwise.
func (s *Service) CreateTicket(ctx context.Context, actor identity.Actor, input api.TicketInput) (api.Ticket, error) {
	message := api.MessageInput{
		Body:          textinput.NormalizeText(input.Body),
		IsInternal:    input.IsInternal == nil || *input.IsInternal,
		AttachmentIds: input.AttachmentIds,
		TicketChanges: &api.TicketChanges{Priority: input.Priority, AssigneeID: input.AssigneeID, GroupID: input.GroupID, Tags: input.Tags},
	}
	draft, err := buildAgentDraft(actor, input, message, s.Clock.Now())
	if err != nil {
		return api.Ticket{}, err
	}
	created, err := database.CallInTransaction(ctx, s.DB, func(ctx context.Context) (api.Ticket, error) {
		if stored, isRepeated, err := s.findRepeatedTicket(ctx, draft, message.Body, message.IsInternal); err != nil || isRepeated {
			return stored, err
		}
		if err := s.validateFollowUp(ctx, draft); err != nil {
			return api.Ticket{}, err
		}
		return s.insertTicket(ctx, draft, func(inserted store.Ticket) error {
			if _, err := s.addAgentMessage(ctx, actor, inserted, message); err != nil {
				return err
			}
			return s.notifyAssigned(ctx, inserted, actor.UserID)
		})
	})
	return applyReadState(created, actor), err
}

func buildAgentDraft(actor identity.Actor, input api.TicketInput, message api.MessageInput, now time.Time) (store.Ticket, error) {
	subject, err := textinput.ParseLine("subject", input.Subject, MaximumSubjectLength)
	if err != nil {
		return store.Ticket{}, err
	}
	channel := api.TicketChannelEmail
	if message.IsInternal {
		channel = api.TicketChannelPhone
	}
	draft := newDraft(actor.WorkspaceID, input.RequesterID, subject, channel)
	draft.FollowUpOfID = input.FollowUpOfTicketID
	draft.IdempotencyKey = new(actor.UserID.String() + ":" + input.IdempotencyKey)
	return applyAgentMessage(draft, message, actor, now)
}

func (s *Service) validateFollowUp(ctx context.Context, draft store.Ticket) error {
	if draft.FollowUpOfID == nil {
		return nil
	}
	previous, err := s.queries.GetTicketDetail(ctx, store.GetTicketDetailParams{WorkspaceID: draft.WorkspaceID, ID: *draft.FollowUpOfID})
	if database.IsNoRows(err) || (err == nil && previous.Status != statusClosed) {
		return apperror.NewInvalid("followUpOfTicketId", "must be a closed ticket of the workspace, got %s", draft.FollowUpOfID)
	}
	return err
}

// newDraft returns an unsaved ticket with the default properties.
func newDraft(workspaceID, requesterID uuid.UUID, subject string, channel api.TicketChannel) store.Ticket {
	return store.Ticket{
		WorkspaceID: workspaceID,
		RequesterID: requesterID,
		Subject:     subject,
		Channel:     string(channel),
		Status:      statusNew,
		Priority:    string(api.TicketPriorityNormal),
	}
}

// insertTicket stores draft under the workspace's next number, calls addMessages and publishes the ticket.
// ctx must carry a transaction.
func (s *Service) insertTicket(ctx context.Context, draft store.Ticket, addMessages func(inserted store.Ticket) error) (api.Ticket, error) {
	requesterName, err := s.lockCustomerName(ctx, draft.WorkspaceID, draft.RequesterID)
	if err != nil {
		return api.Ticket{}, err
	}
	if err := s.updateSLA(ctx, store.Ticket{}, &draft); err != nil {
		return api.Ticket{}, err
	}
	number, err := s.queries.TakeTicketNumber(ctx, draft.WorkspaceID)
	if err != nil {
		return api.Ticket{}, fmt.Errorf("take ticket number in workspace %s: %w", draft.WorkspaceID, err)
	}
	inserted, err := s.queries.CreateTicket(ctx, store.CreateTicketParams{
		ID:              uuid.Must(uuid.NewV7()),
		WorkspaceID:     draft.WorkspaceID,
		Number:          number,
		Subject:         draft.Subject,
		Status:          draft.Status,
		Priority:        draft.Priority,
		Channel:         draft.Channel,
		GroupID:         draft.GroupID,
		AssigneeID:      draft.AssigneeID,
		RequesterID:     draft.RequesterID,
		RequesterName:   requesterName,
		Tags:            draft.Tags,
		FollowUpOfID:    draft.FollowUpOfID,
		ReaderIds:       draft.ReaderIds,
		UnansweredSince: draft.UnansweredSince,
		SLADueAt:        draft.SLADueAt,
		IdempotencyKey:  draft.IdempotencyKey,
		Now:             s.Clock.Now(),
	})
	if err != nil {
		return api.Ticket{}, convertReferenceError(err, draft)
	}
	if err := addMessages(inserted); err != nil {
		return api.Ticket{}, err
	}
	s.publishCounts(ctx, inserted.WorkspaceID)
	return s.publishTicket(ctx, inserted.WorkspaceID, inserted.ID)
}

// lockCustomerName delays a rename until the transaction ends. A rename updates the customer's tickets,
// so a transaction that needs both locks takes this one first.
func (s *Service) lockCustomerName(ctx context.Context, workspaceID, customerID uuid.UUID) (string, error) {
	name, err := s.queries.LockCustomerName(ctx, store.LockCustomerNameParams{WorkspaceID: workspaceID, ID: customerID})
	if database.IsNoRows(err) {
		return "", apperror.NewInvalid("requesterId", "must be a customer of the workspace, got %s", customerID)
	}
	return name, err
}
