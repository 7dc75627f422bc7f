package ticket

import (
	"context"
	"fmt"
	"maps"
	"time"

	"github.com/google/uuid"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/apperror"
	"github.com/covedesk/covedesk/server/internal/notification"
	"github.com/covedesk/covedesk/server/internal/ticket/store"
)

const (
	slaRiskThreshold   = 30 * time.Minute
	maximumReplyTarget = 1000 * time.Hour
)

// ReplyTargets holds, for each priority, the working time within which a customer's message is due a reply.
type ReplyTargets map[api.TicketPriority]time.Duration

var defaultReplyTargets = ReplyTargets{
	api.TicketPriorityUrgent: time.Hour,
	api.TicketPriorityHigh:   4 * time.Hour,
	api.TicketPriorityNormal: 8 * time.Hour,
	api.TicketPriorityLow:    24 * time.Hour,
}

// GetReplyTargets returns the workspace's target for every priority.
func (s *Service) GetReplyTargets(ctx context.Context, workspaceID uuid.UUID) (ReplyTargets, error) {
	rows, err := s.queries.ListReplyTargets(ctx, workspaceID)
	if err != nil {
		return nil, fmt.Errorf("list reply targets of workspace %s: %w", workspaceID, err)
	}
	targets := maps.Clone(defaultReplyTargets)
	for _, row := range rows {
		targets[api.TicketPriority(row.Priority)] = time.Duration(row.WorkingMinutes) * time.Minute
	}
	return targets, nil
}

// UpdateReplyTargets changes the targets of the given priorities. Existing due times stay as they are.
func (s *Service) UpdateReplyTargets(ctx context.Context, workspaceID uuid.UUID, targets ReplyTargets) error {
	return s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		for priority, target := range targets {
			if target < time.Minute || target > maximumReplyTarget || target%time.Minute != 0 {
				return apperror.NewInvalid(string(priority), "must be whole minutes from 1m to %.0fh, got %s", maximumReplyTarget.Hours(), target)
			}
			err := s.queries.SaveReplyTarget(ctx, store.SaveReplyTargetParams{
				WorkspaceID: workspaceID, Priority: string(priority), WorkingMinutes: int(target.Minutes()),
			})
			if err != nil {
				return fmt.Errorf("save reply target for priority %s: %w", priority, err)
			}
		}
		return nil
	})
}

// NotifyTicketsAtRisk tells the assignee, or else the admins, of each reply that is due within 30 minutes.
// A due time is claimed in the transaction that stores its notification, so it is reported once.
func (s *Service) NotifyTicketsAtRisk(ctx context.Context) error {
	claimBatch := func(ctx context.Context) ([]store.Ticket, error) {
		return s.queries.ClaimTicketsAtRisk(ctx, s.Clock.Now().Add(slaRiskThreshold))
	}
	return s.processBatches(ctx, claimBatch, func(ctx context.Context, ticket store.Ticket) (err error) {
		recipientIDs := listAssigneeIDs(ticket)
		if len(recipientIDs) == 0 {
			if recipientIDs, err = s.queries.ListAdminIDs(ctx, ticket.WorkspaceID); err != nil {
				return err
			}
		}
		return s.recordNotification(ctx, ticket, notification.Event{Kind: notification.KindSLARisk, RecipientIDs: recipientIDs, ActorName: ticket.RequesterName})
	})
}

// updateSLA sets the due time of after. A running SLA changes only with the priority, so a customer
// who writes again does not postpone it.
func (s *Service) updateSLA(ctx context.Context, before store.Ticket, after *store.Ticket) error {
	if after.UnansweredSince == nil {
		after.SLADueAt, after.NotifiedSLADueTimes = nil, nil
		return nil
	}
	if before.UnansweredSince != nil && before.Priority == after.Priority {
		return nil
	}
	ticketWorkspace, err := s.workspaces.GetWorkspace(ctx, after.WorkspaceID)
	if err != nil {
		return err
	}
	targets, err := s.GetReplyTargets(ctx, after.WorkspaceID)
	if err != nil {
		return err
	}
	after.SLADueAt = nil
	if dueAt, hasWorkingHours := ticketWorkspace.Schedule.AddDuration(*after.UnansweredSince, targets[api.TicketPriority(after.Priority)]); hasWorkingHours {
		after.SLADueAt = &dueAt
	}
	return nil
}
