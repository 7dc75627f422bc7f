package ticket

import (
	"context"

	"github.com/google/uuid"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/database"
	"github.com/covedesk/covedesk/server/internal/event"
	"github.com/covedesk/covedesk/server/internal/identity"
	"github.com/covedesk/covedesk/server/internal/notification"
	"github.com/covedesk/covedesk/server/internal/ticket/store"
)

// The socket events of this package. The OpenAPI file describes their payloads.
const (
	EventUpdated = "ticket:updated"
	EventMessage = "ticket:message"
	EventCounts  = "ticket:counts"
	EventRead    = "ticket:read"
)

// publishTicket returns the stored ticket and sends it to the workspace after commit.
func (s *Service) publishTicket(ctx context.Context, workspaceID, ticketID uuid.UUID) (api.Ticket, error) {
	stored, err := s.getTicket(ctx, workspaceID, ticketID)
	if err == nil {
		s.Events.Publish(ctx, event.GetWorkspaceRoom(workspaceID), EventUpdated, stored)
	}
	return stored, err
}

// publishRequesterTickets sends the first page of a customer's tickets to the workspace, because each ticket
// holds the customer's contact fields. An actor without a user has read none of them, as in publishTicket.
func (s *Service) publishRequesterTickets(ctx context.Context, workspaceID, customerID uuid.UUID) error {
	page, err := s.ListCustomerTickets(ctx, identity.Actor{WorkspaceID: workspaceID}, customerID, "")
	for _, stored := range page.Items {
		s.Events.Publish(ctx, event.GetWorkspaceRoom(workspaceID), EventUpdated, stored)
	}
	return err
}

// publishMessage returns the stored thread entry and sends it to the workspace after commit.
func (s *Service) publishMessage(ctx context.Context, workspaceID, messageID uuid.UUID) (api.Message, error) {
	stored, err := s.getMessage(ctx, workspaceID, messageID)
	if err == nil {
		s.Events.Publish(ctx, event.GetWorkspaceRoom(workspaceID), EventMessage, stored)
	}
	return stored, err
}

// publishCounts reads the counts after commit, because a deferred trigger updates them.
func (s *Service) publishCounts(ctx context.Context, workspaceID uuid.UUID) {
	database.RunAfterCommit(ctx, func(ctx context.Context) {
		counts, err := s.GetCounts(ctx, workspaceID)
		if err != nil {
			s.Logger.WarnContext(ctx, "publish ticket counts", "error", err)
			return
		}
		s.Events.Publish(ctx, event.GetWorkspaceRoom(workspaceID), EventCounts, counts)
	})
}

// recordNotification completes ticketEvent with the ticket's fields and stores it.
func (s *Service) recordNotification(ctx context.Context, ticket store.Ticket, ticketEvent notification.Event) error {
	if len(ticketEvent.RecipientIDs) == 0 {
		return nil
	}
	ticketEvent.WorkspaceID = ticket.WorkspaceID
	ticketEvent.TicketID = ticket.ID
	ticketEvent.TicketNumber = ticket.Number
	ticketEvent.Subject = ticket.Subject
	return s.notifications.RecordEvent(ctx, ticketEvent)
}

func (s *Service) notifyAssigned(ctx context.Context, ticket store.Ticket, agentID uuid.UUID) error {
	return s.recordNotification(ctx, ticket, notification.Event{Kind: notification.KindAssigned, RecipientIDs: listAssigneeIDs(ticket), ActorID: agentID})
}

// listAssigneeIDs returns the assignee as a list of recipients, which is empty for an unassigned ticket.
func listAssigneeIDs(ticket store.Ticket) []uuid.UUID {
	if ticket.AssigneeID == nil {
		return nil
	}
	return []uuid.UUID{*ticket.AssigneeID}
}
