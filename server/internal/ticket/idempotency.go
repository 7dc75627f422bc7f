package ticket

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/apperror"
	"github.com/covedesk/covedesk/server/internal/database"
	"github.com/covedesk/covedesk/server/internal/identity"
	"github.com/covedesk/covedesk/server/internal/ticket/store"
)

// Returning the stored result for other content would silently drop what the agent typed.
var errKeyReused = apperror.New(apperror.KindConflict, "idempotency_key_reused", "idempotencyKey was already used with other content").
	WithField("idempotencyKey")

// findRepeatedMessage returns the message that the same request stored earlier. The ticket must be locked.
func (s *Service) findRepeatedMessage(ctx context.Context, actor identity.Actor, ticketID uuid.UUID, input api.MessageInput) (api.Message, bool, error) {
	stored, err := s.queries.GetMessageByIdempotencyKey(ctx, store.GetMessageByIdempotencyKeyParams{
		TicketID: ticketID, AgentID: actor.UserID, IdempotencyKey: input.IdempotencyKey,
	})
	if database.IsNoRows(err) {
		return api.Message{}, false, nil
	}
	if err != nil {
		return api.Message{}, false, fmt.Errorf("get message by idempotency key: %w", err)
	}
	if stored.Body != input.Body || stored.IsInternal != input.IsInternal || !slices.Equal(stored.AttachmentIds, input.AttachmentIds) {
		return api.Message{}, false, errKeyReused.WithDetails(map[string]any{"messageId": stored.ID})
	}
	message, err := s.getMessage(ctx, actor.WorkspaceID, stored.ID)
	return message, true, err
}

// findRepeatedTicket returns the ticket that the same request created earlier. A concurrent request with
// the draft's key waits until this transaction ends.
func (s *Service) findRepeatedTicket(ctx context.Context, draft store.Ticket, body string, isInternal bool) (api.Ticket, bool, error) {
	if err := s.lockDeduplicationKey(ctx, draft.WorkspaceID, *draft.IdempotencyKey); err != nil {
		return api.Ticket{}, false, err
	}
	stored, err := s.queries.GetTicketByIdempotencyKey(ctx, store.GetTicketByIdempotencyKeyParams{
		WorkspaceID: draft.WorkspaceID, IdempotencyKey: *draft.IdempotencyKey,
	})
	if database.IsNoRows(err) {
		return api.Ticket{}, false, nil
	}
	if err != nil {
		return api.Ticket{}, false, fmt.Errorf("get ticket by idempotency key: %w", err)
	}
	if stored.RequesterID != draft.RequesterID || stored.Subject != draft.Subject || stored.Body != body || stored.IsInternal != isInternal {
		return api.Ticket{}, false, errKeyReused.WithDetails(map[string]any{"ticketId": stored.ID})
	}
	repeated, err := s.getTicket(ctx, draft.WorkspaceID, stored.ID)
	return repeated, true, err
}

func (s *Service) lockDeduplicationKey(ctx context.Context, workspaceID uuid.UUID, key string) error {
	return s.queries.LockDeduplicationKey(ctx, store.LockDeduplicationKeyParams{WorkspaceID: workspaceID, Key: key})
}
