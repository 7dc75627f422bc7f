package ticket_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"github.com/stretchr/testify/assert"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/testserver"
)

func TestInboxListsUnresolvedFirstThenLatestUpdate(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	h.workspace.ReceiveTicket("Older")
	solved := h.workspace.ReceiveTicket("Solved")
	h.FakeClock.Advance(time.Minute)
	h.agent.AddNote(h.ticket.ID, "Checking")
	h.FakeClock.Advance(time.Minute)
	h.agent.SetTicketStatus(solved.ID, api.TicketStatusSolved)

	assert.Equal(t, []string{"Charged twice", "Older", "Solved"}, listSubjects(h.agent.ListTickets("")))
}

func TestMineListsOwnTicketsOfAnyStatus(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	h.agent.AssignTicket(h.ticket.ID, h.agent)
	h.agent.SetTicketStatus(h.ticket.ID, api.TicketStatusSolved)
	h.agent.AssignTicket(h.workspace.ReceiveTicket("Colleague's").ID, h.colleague)

	assert.Equal(t, []string{"Charged twice"}, listSubjects(h.agent.ListTickets("filter=mine")))
}

func TestUnassignedOmitsAssignedAndSolvedTickets(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	h.agent.AssignTicket(h.workspace.ReceiveTicket("Assigned").ID, h.agent)
	h.agent.SetTicketStatus(h.workspace.ReceiveTicket("Solved").ID, api.TicketStatusSolved)

	assert.Equal(t, []string{"Charged twice"}, listSubjects(h.agent.ListTickets("filter=unassigned")))
}

func TestNewTicketDoesNotShiftTheNextPage(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	for index := range 26 {
		h.workspace.ReceiveTicket(fmt.Sprint("Ticket ", index))
	}
	firstPage := h.agent.ListTickets("")
	h.workspace.ReceiveTicket("Newest")

	secondPage := h.agent.ListTickets("cursor=" + *firstPage.NextCursor)

	assert.Len(t, firstPage.Items, 25)
	assert.Equal(t, []string{"Ticket 0", "Charged twice"}, listSubjects(secondPage))
	assert.Nil(t, secondPage.NextCursor)
}

func TestMalformedCursorIsRefused(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)

	failure := h.agent.Get("/tickets?cursor=abc").RequireError(http.StatusBadRequest, "validation_failed")

	assert.Equal(t, "cursor", failure.Field)
}

func TestCountsCoverUnresolvedTickets(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	h.agent.AssignTicket(h.workspace.ReceiveTicket("Mine").ID, h.agent)
	h.agent.AssignTicket(h.workspace.ReceiveTicket("Colleague's").ID, h.colleague)
	solved := h.agent.AssignTicket(h.workspace.ReceiveTicket("Solved").ID, h.agent)
	h.agent.SetTicketStatus(solved.ID, api.TicketStatusSolved)

	assert.Equal(t, &api.TicketCounts{Mine: 1, Unassigned: 1, All: 3}, h.agent.ListTickets("").Counts)
}

func TestCountsSurviveConcurrentOppositeReassignments(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	assigneeIDs := []uuid.UUID{h.agent.User.ID, h.colleague.User.ID}
	var tickets []api.Ticket
	for range 4 {
		tickets = append(tickets, h.workspace.ReceiveTicket("Moving"))
	}

	runConcurrently(t, len(tickets), func(index int) (err error) {
		for round := 0; round < 10 && err == nil; round++ {
			changes := api.TicketChanges{AssigneeID: nullable.NewNullableWithValue(assigneeIDs[(index+round)%2])}
			_, err = h.Tickets.UpdateTicket(t.Context(), h.admin.Actor, tickets[index].ID, changes)
		}
		return err
	})

	assert.Equal(t, &api.TicketCounts{Mine: 2, Unassigned: 1, All: 5}, h.agent.ListTickets("").Counts)
}

func TestReadStateIsPerUser(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)

	h.agent.Post(h.getTicketPath()+"/read", nil).RequireStatus(http.StatusNoContent)

	assert.False(t, h.agent.ListTickets("").Items[0].IsUnread)
	assert.True(t, h.colleague.ListTickets("").Items[0].IsUnread)
}

func TestCustomerReplyMakesTicketUnread(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	h.agent.Post(h.getTicketPath()+"/read", nil).RequireStatus(http.StatusNoContent)

	h.workspace.ReceiveReply(h.ticket, "Any news?")

	assert.True(t, h.agent.GetTicket(h.ticket.ID).IsUnread)
}

func TestNoteIsUnreadForEveryoneButItsAuthor(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	h.colleague.Post(h.getTicketPath()+"/read", nil).RequireStatus(http.StatusNoContent)

	h.agent.AddNote(h.ticket.ID, "Checking")

	assert.False(t, h.agent.GetTicket(h.ticket.ID).IsUnread)
	assert.True(t, h.colleague.GetTicket(h.ticket.ID).IsUnread)
}

func TestTagsAreSuggestedByFrequency(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	h.agent.UpdateTicket(h.ticket.ID, api.TicketChanges{Tags: &[]string{"refund", "vip"}})
	h.agent.UpdateTicket(h.workspace.ReceiveTicket("Other").ID, api.TicketChanges{Tags: &[]string{"vip"}})

	assert.Equal(t, []string{"vip", "refund"}, testserver.Decode[api.TagList](h.agent.Get("/tags")).Items)
}

func TestInboxOmitsOtherWorkspacesTickets(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	outsider := h.CreateWorkspace("Alpine Gear").AddAdmin("Nora Lindgren")
	for _, query := range []string{"filter=all", "filter=unassigned", "q=charged", "q=1001"} {
		assert.Empty(t, outsider.ListTickets(query).Items, query)
	}
}

func TestOtherWorkspacesTicketIsNotFound(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	outsider := h.CreateWorkspace("Alpine Gear").AddAdmin("Nora Lindgren")
	for _, response := range []testserver.Response{
		outsider.Get(h.getTicketPath()),
		outsider.Get(h.getTicketPath() + "/messages"),
		outsider.Get("/customers/" + h.ticket.RequesterID.String() + "/tickets"),
		outsider.Patch(h.getTicketPath(), api.TicketChanges{}),
		outsider.Post(h.getTicketPath()+"/read", nil),
		outsider.Post(getRetryPath(h.agent.Reply(h.ticket.ID, "Hello")), nil),
		outsider.PostMessage(h.ticket.ID, api.MessageInput{Body: "Hello"}),
	} {
		response.RequireError(http.StatusNotFound, "not_found")
	}
}
