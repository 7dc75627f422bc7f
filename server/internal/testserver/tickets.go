package testserver

import (
	"cmp"
	"context"
	"crypto/rand"
	"strings"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"github.com/stretchr/testify/require"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/ticket"
)

// CreateCustomer adds a customer with a random email address.
func (c *Client) CreateCustomer(name string) api.Customer {
	c.t.Helper()
	return Decode[api.Customer](c.Post("/customers", api.CustomerInput{Name: name, Email: generateCustomerEmail()}))
}

// ReceiveTicket creates a new, unassigned web ticket from a new customer named Maya Okafor.
func (w Workspace) ReceiveTicket(subject string) api.Ticket {
	w.server.t.Helper()
	requester, err := w.server.Customers.FindOrCreateCustomer(w.server.t.Context(), w.ID, "Maya Okafor", generateCustomerEmail())
	require.NoError(w.server.t, err)
	return w.ReceiveTicketFrom(requester, subject)
}

// ReceiveTicketFrom creates a new, unassigned web ticket from requester.
func (w Workspace) ReceiveTicketFrom(requester api.Customer, subject string) api.Ticket {
	w.server.t.Helper()
	created, err := w.server.Tickets.CreateCustomerTicket(w.server.t.Context(), ticket.CustomerRequest{
		WorkspaceID: w.ID,
		Subject:     subject,
		Channel:     api.TicketChannelWeb,
		Message:     ticket.CustomerMessage{CustomerID: requester.ID, Body: "Could you take a look?"},
	})
	require.NoError(w.server.t, err)
	return created
}

// ReceiveReply adds the requester's message, and returns the ticket that holds it.
func (w Workspace) ReceiveReply(target api.Ticket, body string) api.Ticket {
	w.server.t.Helper()
	updated, err := w.server.Tickets.ReceiveReply(w.server.t.Context(), w.ID, target.ID, ticket.CustomerMessage{CustomerID: target.RequesterID, Body: body})
	require.NoError(w.server.t, err)
	return updated
}

// LockTickets locks every ticket in the transaction of ctx, as the first statement of a reply does.
func (s *Server) LockTickets(ctx context.Context) error {
	_, err := s.DB.Exec(ctx, "SELECT FROM tickets FOR NO KEY UPDATE")
	return err
}

// GetTicket returns a ticket.
func (c *Client) GetTicket(ticketID uuid.UUID) api.Ticket {
	c.t.Helper()
	return Decode[api.Ticket](c.Get("/tickets/" + ticketID.String()))
}

// ListTickets returns the inbox page for a query string such as "filter=mine".
func (c *Client) ListTickets(query string) api.TicketList {
	c.t.Helper()
	return Decode[api.TicketList](c.Get("/tickets?" + query))
}

// UpdateTicket changes a ticket's properties.
func (c *Client) UpdateTicket(ticketID uuid.UUID, changes api.TicketChanges) api.Ticket {
	c.t.Helper()
	return Decode[api.Ticket](c.Patch("/tickets/"+ticketID.String(), changes))
}

// AssignTicket makes assignee the ticket's assignee.
func (c *Client) AssignTicket(ticketID uuid.UUID, assignee *Client) api.Ticket {
	c.t.Helper()
	return c.UpdateTicket(ticketID, api.TicketChanges{AssigneeID: nullable.NewNullableWithValue(assignee.User.ID)})
}

// SetTicketStatus changes a ticket's status.
func (c *Client) SetTicketStatus(ticketID uuid.UUID, status api.TicketStatus) api.Ticket {
	c.t.Helper()
	return c.UpdateTicket(ticketID, api.TicketChanges{Status: &status})
}

// ListMessages returns the first page of a thread, newest first, with its property changes.
func (c *Client) ListMessages(ticketID uuid.UUID) []api.Message {
	c.t.Helper()
	return Decode[api.MessageList](c.Get("/tickets/" + ticketID.String() + "/messages")).Items
}

// PostMessage sends input, with a random idempotency key if it has none.
func (c *Client) PostMessage(ticketID uuid.UUID, input api.MessageInput) Response {
	c.t.Helper()
	input.IdempotencyKey = cmp.Or(input.IdempotencyKey, rand.Text())
	return c.Post("/tickets/"+ticketID.String()+"/messages", input)
}

// Reply sends a public reply.
func (c *Client) Reply(ticketID uuid.UUID, body string) api.Message {
	c.t.Helper()
	return Decode[api.Message](c.PostMessage(ticketID, api.MessageInput{Body: body}))
}

// AddNote adds an internal note.
func (c *Client) AddNote(ticketID uuid.UUID, body string) api.Message {
	c.t.Helper()
	return Decode[api.Message](c.PostMessage(ticketID, api.MessageInput{Body: body, IsInternal: true}))
}

func generateCustomerEmail() string {
	return strings.ToLower(rand.Text()) + "@customer.example"
}
