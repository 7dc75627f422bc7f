package ticket_test

import (
	"context"
	"net/http"
	"testing"
	"time"

	"github.com/oapi-codegen/nullable"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/testserver"
	"github.com/covedesk/covedesk/server/internal/ticket"
)

func (h helpdesk) getStatusAfter(t *testing.T, elapsed time.Duration) api.TicketStatus {
	t.Helper()
	h.FakeClock.Advance(elapsed)
	require.NoError(t, h.Tickets.CloseSolvedTickets(t.Context()))
	return h.agent.GetTicket(h.ticket.ID).Status
}

func TestSolvedTicketClosesAfterFourDays(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	h.agent.SetTicketStatus(h.ticket.ID, api.TicketStatusSolved)

	assert.Equal(t, api.TicketStatusSolved, h.getStatusAfter(t, 96*time.Hour-time.Second))
	assert.Equal(t, api.TicketStatusClosed, h.getStatusAfter(t, time.Second))
}

func TestSolvingAgainRestartsTheFourDays(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	h.agent.SetTicketStatus(h.ticket.ID, api.TicketStatusSolved)
	h.FakeClock.Advance(72 * time.Hour)
	h.workspace.ReceiveReply(h.ticket, "It happened again.")
	h.agent.SetTicketStatus(h.ticket.ID, api.TicketStatusSolved)

	assert.Equal(t, api.TicketStatusSolved, h.getStatusAfter(t, 72*time.Hour))
}

func TestNoteDoesNotPostponeClosing(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	h.agent.SetTicketStatus(h.ticket.ID, api.TicketStatusSolved)
	h.FakeClock.Advance(72 * time.Hour)
	h.agent.AddNote(h.ticket.ID, "Refund confirmed")

	assert.Equal(t, api.TicketStatusClosed, h.getStatusAfter(t, 24*time.Hour))
}

func TestClosedTicketIsReadOnly(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	undelivered := h.sendUndeliveredReply(api.TicketChanges{})
	h.closeTicket(t, h.ticket.ID)
	for _, response := range []testserver.Response{
		h.admin.Patch(h.getTicketPath(), api.TicketChanges{Status: new(api.TicketStatusOpen)}),
		h.admin.PostMessage(h.ticket.ID, api.MessageInput{Body: "Hello"}),
		h.admin.PostMessage(h.ticket.ID, api.MessageInput{Body: "Hello", IsInternal: true}),
		h.admin.Post(getRetryPath(undelivered), nil),
	} {
		response.RequireError(http.StatusConflict, "ticket_closed")
	}
}

func TestAgentsFollowUpLinksToClosedTicket(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	h.closeTicket(t, h.ticket.ID)
	input := h.buildTicketInput()
	input.FollowUpOfTicketID = &h.ticket.ID

	assert.Equal(t, &api.TicketReference{ID: h.ticket.ID, Number: 1001}, h.createTicket(input).FollowUpOf)
}

func TestCustomerReplyToClosedTicketStartsFollowUp(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	h.closeTicket(t, h.ticket.ID)

	followUp := h.workspace.ReceiveReply(h.ticket, "It happened again.")

	assert.Equal(t, &api.TicketReference{ID: h.ticket.ID, Number: 1001}, followUp.FollowUpOf)
	assert.Equal(t, api.TicketStatusClosed, h.agent.GetTicket(h.ticket.ID).Status)
}

func TestSecondReplyToClosedTicketJoinsTheFollowUp(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	h.closeTicket(t, h.ticket.ID)
	followUp := h.workspace.ReceiveReply(h.ticket, "It happened again.")

	assert.Equal(t, followUp.ID, h.workspace.ReceiveReply(h.ticket, "Twice, in fact.").ID)
}

func TestRemovedMembersTicketsBecomeUnassigned(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	h.colleague.AssignTicket(h.ticket.ID, h.colleague)

	require.NoError(t, h.Tickets.UnassignMemberTickets(t.Context(), h.workspace.ID, h.colleague.User.ID))

	assert.Equal(t, []string{"Charged twice"}, listSubjects(h.agent.ListTickets("filter=unassigned")))
}

func TestFollowUpIsCreatedWhileItsGroupIsDeleted(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	group := h.workspace.AddGroup("Billing")
	h.admin.UpdateTicket(h.ticket.ID, api.TicketChanges{GroupID: nullable.NewNullableWithValue(group.ID)})
	h.closeTicket(t, h.ticket.ID)

	var followUp api.Ticket
	h.InterleaveTransaction(testserver.Interleaving{
		Lock:       h.LockTickets,
		Concurrent: func(ctx context.Context) error { return h.Workspaces.DeleteGroup(ctx, h.workspace.ID, group.ID) },
		Resume: func(ctx context.Context) (err error) {
			followUp, err = h.Tickets.ReceiveReply(ctx, h.workspace.ID, h.ticket.ID, ticket.CustomerMessage{CustomerID: h.ticket.RequesterID, Body: "It happened again."})
			return err
		},
	})

	assert.Nil(t, h.agent.GetTicket(followUp.ID).GroupID)
}
