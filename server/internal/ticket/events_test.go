package ticket_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/testserver"
	"github.com/covedesk/covedesk/server/internal/ticket"
)

func TestNewTicketEventEqualsItsInboxRow(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	socket := h.agent.Connect()

	h.workspace.ReceiveTicket("Export stops")

	assert.Equal(t, h.agent.ListTickets("").Items[0], testserver.WaitForEvent[api.Ticket](socket, ticket.EventUpdated))
}

func TestUpdateEventHasHigherVersion(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	socket := h.colleague.Connect()

	h.agent.AssignTicket(h.ticket.ID, h.agent)

	assert.Greater(t, testserver.WaitForEvent[api.Ticket](socket, ticket.EventUpdated).Version, h.ticket.Version)
}

func TestCustomerRenamePublishesTheirTickets(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	socket := h.colleague.Connect()

	h.agent.Patch("/customers/"+h.ticket.RequesterID.String(), api.CustomerChanges{Name: new("Maya Lindqvist")}).RequireStatus(http.StatusOK)

	expected := h.ticket
	expected.Requester.Name = "Maya Lindqvist"
	assert.Equal(t, expected, testserver.WaitForEvent[api.Ticket](socket, ticket.EventUpdated))
}

func TestAssignmentPublishesCounts(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	socket := h.colleague.Connect()

	h.agent.AssignTicket(h.ticket.ID, h.agent)

	expected := api.WorkspaceTicketCounts{All: 1, ByAssignee: map[string]int{h.agent.User.ID.String(): 1}}
	assert.Equal(t, expected, testserver.WaitForEvent[api.WorkspaceTicketCounts](socket, ticket.EventCounts))
}

func TestReplyIsPublishedWithEachDeliveryStatus(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	h.agent.SetTicketStatus(h.ticket.ID, api.TicketStatusOpen)
	socket := h.colleague.Connect()

	h.agent.Reply(h.ticket.ID, "Refunded.")

	first := testserver.WaitForEvent[api.Message](socket, ticket.EventMessage)
	second := testserver.WaitForEvent[api.Message](socket, ticket.EventMessage)
	assert.ElementsMatch(t, []api.DeliveryStatus{api.DeliveryStatusSending, api.DeliveryStatusSent}, []api.DeliveryStatus{*first.DeliveryStatus, *second.DeliveryStatus})
}

func TestReadingReachesTheReadersOtherDevice(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	otherDevice := h.SignIn(h.agent.User, h.workspace.ID).Connect()

	h.agent.Post(h.getTicketPath()+"/read", nil).RequireStatus(http.StatusNoContent)

	assert.Equal(t, h.ticket.ID, testserver.WaitForEvent[api.TicketRead](otherDevice, ticket.EventRead).TicketID)
}
