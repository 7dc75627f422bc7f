package ticket

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"github.com/covedesk/covedesk/server/internal/database"
	"github.com/covedesk/covedesk/server/internal/ticket/store"
)

// CloseDelay is the time after which a solved ticket closes.
const CloseDelay = 4 * 24 * time.Hour

// CloseSolvedTickets closes the tickets that were solved at least four days ago. They keep their position in the inbox.
func (s *Service) CloseSolvedTickets(ctx context.Context) error {
	lockBatch := func(ctx context.Context) ([]store.Ticket, error) {
		return s.queries.LockSolvedTickets(ctx, s.Clock.Now().Add(-CloseDelay))
	}
	return s.processBatches(ctx, lockBatch, func(ctx context.Context, before store.Ticket) error {
		after := before
		after.Status = statusClosed
		_, err := s.saveTicket(ctx, before, after, nil)
		return err
	})
}

// UnassignMemberTickets clears the assignee of a member's tickets, with a thread entry in each unresolved one.
// Call it while the membership is locked.
func (s *Service) UnassignMemberTickets(ctx context.Context, workspaceID, userID uuid.UUID) error {
	// The resolved tickets are first, so that the batches include one that a concurrent reply reopens.
	if err := s.queries.UnassignResolvedTickets(ctx, store.UnassignResolvedTicketsParams{WorkspaceID: workspaceID, AssigneeID: userID}); err != nil {
		return fmt.Errorf("unassign resolved tickets of user %s: %w", userID, err)
	}
	lockBatch := func(ctx context.Context) ([]store.Ticket, error) {
		return s.queries.LockUnresolvedTicketsOfAssignee(ctx, store.LockUnresolvedTicketsOfAssigneeParams{WorkspaceID: workspaceID, AssigneeID: userID})
	}
	return s.processBatches(ctx, lockBatch, func(ctx context.Context, before store.Ticket) error {
		after := before
		after.AssigneeID = nil
		_, err := s.saveTicket(ctx, before, after, nil)
		return err
	})
}

// processBatches runs one transaction per batch until lockBatch returns no ticket.
func (s *Service) processBatches(
	ctx context.Context,
	lockBatch func(context.Context) ([]store.Ticket, error),
	processTicket func(context.Context, store.Ticket) error,
) error {
	for {
		ticketCount, err := database.CallInTransaction(ctx, s.DB, func(ctx context.Context) (int, error) {
			tickets, err := lockBatch(ctx)
			for _, ticket := range tickets {
				if err := processTicket(ctx, ticket); err != nil {
					return 0, fmt.Errorf("process ticket %s: %w", ticket.ID, err)
				}
			}
			return len(tickets), err
		})
		if err != nil || ticketCount == 0 {
			return err
		}
	}
}
