package main

import (
	"bytes"
	"cmp"
	"context"
	"crypto/rand"
	"time"

	"github.com/google/uuid"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/attachment"
	"github.com/covedesk/covedesk/server/internal/identity"
	"github.com/covedesk/covedesk/server/internal/ticket"
)

const sampleMessageInterval = 8 * time.Minute

const setLastTicketNumber = `
INSERT INTO ticket_numbers (workspace_id, last_number) VALUES ($1, $2)
ON CONFLICT (workspace_id) DO UPDATE SET last_number = excluded.last_number`

func (s *ticketSeeder) replayTicket(ctx context.Context, sample sampleTicket) error {
	s.setTime(s.now.Add(-sample.Age - time.Duration(len(sample.Thread)-1)*sampleMessageInterval))
	if _, err := s.DB.Exec(ctx, setLastTicketNumber, s.workspaceID, sample.Number-1); err != nil {
		return err
	}
	owner := cmp.Or(s.actorsByFirstName[sample.Assignee], s.admin)
	created, err := s.createTicket(ctx, sample, owner)
	if err != nil {
		return err
	}
	properties := api.TicketChanges{Status: &sample.Status, Priority: &sample.Priority, Tags: &sample.Tags}
	if sample.Assignee != "" {
		properties.AssigneeID.Set(owner.UserID)
	}
	// A public reply sets the properties, and only a new ticket has no reply.
	if sample.Status == api.TicketStatusNew {
		if _, err := s.Tickets.UpdateTicket(ctx, owner, created.ID, properties); err != nil {
			return err
		}
	}
	for _, message := range sample.Thread[1:] {
		s.fakeClock.Advance(sampleMessageInterval)
		if err := s.addMessage(ctx, created, message, owner, properties); err != nil {
			return err
		}
	}
	if sample.Status == api.TicketStatusSolved && sample.Age >= ticket.CloseDelay {
		s.fakeClock.Advance(ticket.CloseDelay)
		return s.Tickets.CloseSolvedTickets(ctx)
	}
	return s.setReadersAndDueTime(ctx, created.ID, sample)
}

func (s *ticketSeeder) createTicket(ctx context.Context, sample sampleTicket, owner identity.Actor) (api.Ticket, error) {
	requesterID, groupID, firstMessage := s.customerIDs[sample.Requester], s.groupIDs[sample.Group], sample.Thread[0]
	if sample.Channel == api.TicketChannelPhone {
		input := api.TicketInput{RequesterID: requesterID, Subject: sample.Subject, Body: firstMessage.Note, IdempotencyKey: rand.Text()}
		if groupID != nil {
			input.GroupID.Set(*groupID)
		}
		return s.Tickets.CreateTicket(ctx, owner, input)
	}
	message, err := s.buildCustomerMessage(ctx, requesterID, firstMessage)
	if err != nil {
		return api.Ticket{}, err
	}
	message.IsUnverified = sample.Channel == api.TicketChannelWeb
	return s.Tickets.CreateCustomerTicket(ctx, ticket.CustomerRequest{
		WorkspaceID: s.workspaceID, Subject: sample.Subject, Channel: sample.Channel, GroupID: groupID, Message: message,
	})
}

func (s *ticketSeeder) addMessage(ctx context.Context, target api.Ticket, sample sampleMessage, owner identity.Actor, properties api.TicketChanges) error {
	if sample.Customer == "" {
		input := api.MessageInput{Body: cmp.Or(sample.Reply, sample.Note), IsInternal: sample.Note != "", IdempotencyKey: rand.Text()}
		if !input.IsInternal {
			input.TicketChanges = &properties
		}
		_, err := s.Tickets.CreateMessage(ctx, cmp.Or(s.actorsByFirstName[sample.Author], owner), target.ID, input)
		return err
	}
	message, err := s.buildCustomerMessage(ctx, target.RequesterID, sample)
	if err != nil {
		return err
	}
	_, err = s.Tickets.ReceiveReply(ctx, s.workspaceID, target.ID, message)
	return err
}

func (s *ticketSeeder) buildCustomerMessage(ctx context.Context, customerID uuid.UUID, sample sampleMessage) (ticket.CustomerMessage, error) {
	message := ticket.CustomerMessage{CustomerID: customerID, Body: sample.Customer}
	if sample.File == "" {
		return message, nil
	}
	content, err := sampleTicketFiles.ReadFile("sample_tickets/files/" + sample.File)
	if err != nil {
		return message, err
	}
	saved, err := s.Attachments.SaveFile(ctx, attachment.File{WorkspaceID: s.workspaceID, Name: sample.File, Content: bytes.NewReader(content)})
	message.AttachmentIDs = []uuid.UUID{saved.ID}
	return message, err
}

func (s *ticketSeeder) setReadersAndDueTime(ctx context.Context, ticketID uuid.UUID, sample sampleTicket) error {
	readerIDs := []uuid.UUID{}
	if !sample.IsUnread {
		for _, actor := range s.actorsByFirstName {
			readerIDs = append(readerIDs, actor.UserID)
		}
	}
	var dueAt *time.Time
	if sample.SLADueIn != 0 {
		dueAt = new(s.now.Add(sample.SLADueIn))
	}
	_, err := s.DB.Exec(ctx, "UPDATE tickets SET reader_ids = $2, sla_due_at = coalesce($3, sla_due_at) WHERE id = $1", ticketID, readerIDs, dueAt)
	return err
}
