package ticket

import (
	"context"

	"github.com/google/uuid"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/database"
	"github.com/covedesk/covedesk/server/internal/identity"
	"github.com/covedesk/covedesk/server/internal/ticket/store"
)

// UpdateTicket applies an agent's property changes. A request that changes nothing writes no row and sends no event.
func (s *Service) UpdateTicket(ctx context.Context, actor identity.Actor, ticketID uuid.UUID, changes api.TicketChanges) (api.Ticket, error) {
	updated, err := database.CallInTransaction(ctx, s.DB, func(ctx context.Context) (api.Ticket, error) {
		before, err := s.lockTicket(ctx, actor.WorkspaceID, ticketID)
		if err != nil {
			return api.Ticket{}, err
		}
		after, err := applyChanges(before, changes, actor)
		if err != nil {
			return api.Ticket{}, err
		}
		if len(listPropertyChanges(before, after)) == 0 {
			return s.getTicket(ctx, actor.WorkspaceID, ticketID)
		}
		after.UpdatedAt = s.Clock.Now()
		return s.saveTicket(ctx, before, after, &actor.UserID)
	})
	return applyReadState(updated, actor), err
}

// saveTicket stores the new state of a locked ticket, with all that follows from it: the SLA, the thread's
// change entry, the new assignee's notification and the socket events. agentID is nil for an automatic change.
func (s *Service) saveTicket(ctx context.Context, before, after store.Ticket, agentID *uuid.UUID) (api.Ticket, error) {
	if after.Status == statusSolved && before.Status != statusSolved {
		after.SolvedAt, after.UnansweredSince = new(s.Clock.Now()), nil
	}
	if err := s.updateSLA(ctx, before, &after); err != nil {
		return api.Ticket{}, err
	}
	err := s.queries.UpdateTicket(ctx, store.UpdateTicketParams{
		ID:                  after.ID,
		Status:              after.Status,
		Priority:            after.Priority,
		GroupID:             after.GroupID,
		AssigneeID:          after.AssigneeID,
		Tags:                after.Tags,
		ReaderIds:           after.ReaderIds,
		UnansweredSince:     after.UnansweredSince,
		SLADueAt:            after.SLADueAt,
		NotifiedSLADueTimes: after.NotifiedSLADueTimes,
		SolvedAt:            after.SolvedAt,
		UpdatedAt:           after.UpdatedAt,
	})
	if err != nil {
		return api.Ticket{}, convertReferenceError(err, after)
	}
	saved, err := s.publishTicket(ctx, after.WorkspaceID, after.ID)
	if err != nil {
		return api.Ticket{}, err
	}
	if err := s.addChangeEntry(ctx, saved, listPropertyChanges(before, after), agentID); err != nil {
		return api.Ticket{}, err
	}
	isReassigned := !isSameID(before.AssigneeID, after.AssigneeID)
	if isReassigned || isResolved(before) != isResolved(after) {
		s.publishCounts(ctx, after.WorkspaceID)
	}
	if isReassigned && agentID != nil {
		return saved, s.notifyAssigned(ctx, after, *agentID)
	}
	return saved, nil
}

func isResolved(ticket store.Ticket) bool {
	return ticket.Status == statusSolved || ticket.Status == statusClosed
}
