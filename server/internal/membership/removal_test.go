package membership_test

import (
	"context"
	"testing"
	"time"

	"github.com/oapi-codegen/nullable"
	"github.com/stretchr/testify/assert"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/apperror"
	"github.com/covedesk/covedesk/server/internal/testserver"
	"github.com/covedesk/covedesk/server/internal/ticket"
)

// fixture is a workspace with an admin, and an agent who has solved one ticket.
type fixture struct {
	*testserver.Server
	workspace    testserver.Workspace
	agent        *testserver.Client
	admin        *testserver.Client
	solvedTicket api.Ticket
}

func startFixture(t *testing.T) fixture {
	t.Helper()
	server := testserver.Start(t)
	created := server.CreateWorkspace("Northwind")
	agent := created.AddAgent("Sam Rivera")
	ticketID := agent.AssignTicket(created.ReceiveTicket("Charged twice").ID, agent).ID
	return fixture{
		Server:       server,
		workspace:    created,
		agent:        agent,
		admin:        created.AddAdmin("Priya Nair"),
		solvedTicket: agent.SetTicketStatus(ticketID, api.TicketStatusSolved),
	}
}

func (f fixture) removeAgent(ctx context.Context) error {
	return f.Memberships.RemoveMember(ctx, f.workspace.ID, f.agent.User.ID)
}

func (f fixture) lockMembership(ctx context.Context) error {
	return f.Workspaces.LockMembership(ctx, f.workspace.ID, f.agent.User.ID)
}

func (f fixture) receiveCustomerReply(ctx context.Context) error {
	message := ticket.CustomerMessage{CustomerID: f.solvedTicket.RequesterID, Body: "It happened again."}
	_, err := f.Tickets.ReceiveReply(ctx, f.workspace.ID, f.solvedTicket.ID, message)
	return err
}

func (f fixture) reopenWithMessage(ctx context.Context, author *testserver.Client, input api.MessageInput) error {
	input.IdempotencyKey, input.TicketChanges = "message", &api.TicketChanges{Status: new(api.TicketStatusOpen)}
	_, err := f.Tickets.CreateMessage(ctx, author.Actor, f.solvedTicket.ID, input)
	return err
}

func TestTicketThatIsReopenedDuringRemovalBecomesUnassigned(t *testing.T) {
	t.Parallel()
	for name, reopenTicket := range map[string]func(ctx context.Context, f fixture) error{
		"the member's reply": func(ctx context.Context, f fixture) error {
			return f.reopenWithMessage(ctx, f.agent, api.MessageInput{Body: "One more thing."})
		},
		"a note that mentions the member": func(ctx context.Context, f fixture) error {
			return f.reopenWithMessage(ctx, f.admin, api.MessageInput{Body: "@Sam Rivera, any news?", IsInternal: true})
		},
		"the customer's reply": func(ctx context.Context, f fixture) error {
			return f.receiveCustomerReply(ctx)
		},
	} {
		t.Run(name, func(t *testing.T) {
			f := startFixture(t)

			f.InterleaveTransaction(testserver.Interleaving{
				Lock:       f.LockTickets,
				Concurrent: f.removeAgent,
				Resume:     func(ctx context.Context) error { return reopenTicket(ctx, f) },
			})

			assert.Equal(t, []api.PropertyChange{{Field: api.PropertyChangeFieldAssignee}}, f.admin.ListMessages(f.solvedTicket.ID)[0].Changes)
		})
	}
}

func TestTicketThatTheMemberTakesDuringRemovalBecomesUnassigned(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	ticketID := f.workspace.ReceiveTicket("Late parcel").ID

	f.InterleaveTransaction(testserver.Interleaving{
		Lock: func(ctx context.Context) error {
			changes := api.TicketChanges{AssigneeID: nullable.NewNullableWithValue(f.agent.User.ID)}
			_, err := f.Tickets.CreateMessage(ctx, f.agent.Actor, ticketID, api.MessageInput{Body: "On it.", IdempotencyKey: "reply", TicketChanges: &changes})
			return err
		},
		Concurrent: f.removeAgent,
	})

	assert.Equal(t, []api.PropertyChange{{Field: api.PropertyChangeFieldAssignee}}, f.admin.ListMessages(ticketID)[0].Changes)
}

func TestCustomerReplyIsStoredAfterRemovalHasLockedTheMembership(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	f.InterleaveTransaction(testserver.Interleaving{Lock: f.lockMembership, Concurrent: f.receiveCustomerReply, Resume: f.removeAgent})

	assert.Len(t, f.admin.ListTickets("filter=unassigned").Items, 1)
}

func TestPushRegistrationDuringRemovalIsRefused(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.agent.RegisterPushToken("first-token")

	var registrationError error
	f.InterleaveTransaction(testserver.Interleaving{
		Lock: f.lockMembership,
		Concurrent: func(ctx context.Context) error {
			registrationError = f.Notifications.RegisterPushToken(ctx, f.agent.Actor, api.PushTokenInput{Token: "second-token"})
			return nil
		},
		Resume: f.removeAgent,
	})

	assert.Equal(t, apperror.NewNotFound("member", f.agent.User.ID), registrationError)
}

func TestBookingDuringRemovalIsRefused(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	input := testserver.NewBookingInput(f.agent.CreateCustomer("Maya Okafor"), testserver.StartTime.Add(time.Hour))

	var bookingError error
	f.InterleaveTransaction(testserver.Interleaving{
		Lock: f.removeAgent,
		Concurrent: func(ctx context.Context) error {
			_, bookingError = f.Bookings.CreateBooking(ctx, f.agent.Actor, input)
			return nil
		},
	})

	assert.Equal(t, apperror.NewNotFound("member", f.agent.User.ID), bookingError)
}
