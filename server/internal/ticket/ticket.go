package ticket

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/apperror"
	"github.com/covedesk/covedesk/server/internal/database"
	"github.com/covedesk/covedesk/server/internal/event"
	"github.com/covedesk/covedesk/server/internal/identity"
	"github.com/covedesk/covedesk/server/internal/ticket/store"
)

// The limits of typed text, in code points.
const (
	MaximumSubjectLength = 200
	MaximumBodyLength    = 20_000
)

// The values of tickets.status.
const (
	statusNew     = string(api.TicketStatusNew)
	statusOpen    = string(api.TicketStatusOpen)
	statusPending = string(api.TicketStatusPending)
	statusSolved  = string(api.TicketStatusSolved)
	statusClosed  = string(api.TicketStatusClosed)
)

// GetTicket returns one of the workspace's tickets.
func (s *Service) GetTicket(ctx context.Context, actor identity.Actor, ticketID uuid.UUID) (api.Ticket, error) {
	found, err := s.getTicket(ctx, actor.WorkspaceID, ticketID)
	return applyReadState(found, actor), err
}

// MarkTicketRead records that the actor has seen the ticket's latest message.
func (s *Service) MarkTicketRead(ctx context.Context, actor identity.Actor, ticketID uuid.UUID) error {
	rowCount, err := s.queries.AddTicketReader(ctx, store.AddTicketReaderParams{WorkspaceID: actor.WorkspaceID, ID: ticketID, UserID: actor.UserID})
	if err != nil {
		return fmt.Errorf("mark ticket %s read: %w", ticketID, err)
	}
	if rowCount == 0 {
		// The ticket is already read, or it does not exist.
		_, err := s.getTicket(ctx, actor.WorkspaceID, ticketID)
		return err
	}
	s.Events.Publish(ctx, event.GetMemberRoom(actor.WorkspaceID, actor.UserID), EventRead, api.TicketRead{TicketID: ticketID})
	return nil
}

// getTicket returns the ticket as a user who has not read it sees it.
func (s *Service) getTicket(ctx context.Context, workspaceID, ticketID uuid.UUID) (api.Ticket, error) {
	row, err := s.queries.GetTicketDetail(ctx, store.GetTicketDetailParams{WorkspaceID: workspaceID, ID: ticketID})
	if database.IsNoRows(err) {
		return api.Ticket{}, apperror.NewNotFound("ticket", ticketID)
	}
	return convertTicket(row), err
}

// lockTicket serializes every write to a ticket and its thread until the transaction ends.
func (s *Service) lockTicket(ctx context.Context, workspaceID, ticketID uuid.UUID) (store.Ticket, error) {
	row, err := s.queries.LockTicket(ctx, store.LockTicketParams{WorkspaceID: workspaceID, ID: ticketID})
	if database.IsNoRows(err) {
		return row, apperror.NewNotFound("ticket", ticketID)
	}
	return row, err
}

func applyReadState(ticket api.Ticket, actor identity.Actor) api.Ticket {
	ticket.IsUnread = ticket.IsUnread && !slices.Contains(ticket.ReaderIds, actor.UserID)
	return ticket
}

func convertTicket(row store.TicketDetail) api.Ticket {
	ticket := api.Ticket{
		ID:           row.ID,
		WorkspaceID:  row.WorkspaceID,
		Number:       row.Number,
		Subject:      row.Subject,
		Status:       api.TicketStatus(row.Status),
		Priority:     api.TicketPriority(row.Priority),
		Channel:      api.TicketChannel(row.Channel),
		GroupID:      row.GroupID,
		GroupName:    row.GroupName,
		AssigneeID:   row.AssigneeID,
		AssigneeName: row.AssigneeName,
		RequesterID:  row.RequesterID,
		Requester: api.Requester{
			ID: row.RequesterID, Name: row.RequesterName, Email: row.RequesterEmail, Organization: row.RequesterOrganization,
		},
		Tags:      row.Tags,
		SLADueAt:  row.SLADueAt,
		IsUnread:  row.IsUnresolved,
		ReaderIds: row.ReaderIds,
		Version:   row.Version,
		CreatedAt: row.CreatedAt,
		UpdatedAt: row.UpdatedAt,
	}
	if row.FollowUpOfID != nil {
		ticket.FollowUpOf = &api.TicketReference{ID: *row.FollowUpOfID, Number: row.FollowUpOfNumber}
	}
	return ticket
}
