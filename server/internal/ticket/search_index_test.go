package ticket_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/covedesk/covedesk/server/api"
)

// insertTicketsPastScanLimit adds more of the agent's tickets than a search scans, each newer than all others.
func (h helpdesk) insertTicketsPastScanLimit(t *testing.T, status api.TicketStatus) {
	t.Helper()
	_, err := h.DB.Exec(t.Context(), `
		INSERT INTO tickets (id, workspace_id, number, subject, status, priority, channel, assignee_id, requester_id, requester_name, created_at, updated_at)
		SELECT gen_random_uuid(), workspace_id, 20000 + 3 * row_index, 'Other', $2, priority, channel, $3, requester_id, requester_name,
			created_at, updated_at + interval '1 hour'
		FROM tickets, generate_series(1, 2600) AS row_index WHERE id = $1`, h.ticket.ID, status, h.agent.User.ID)
	require.NoError(t, err)
}

func TestIndexFindsTicketAsTyped(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	subjectsBySearchText := h.receiveSearchCases()
	h.insertTicketsPastScanLimit(t, api.TicketStatusOpen)

	for searchText, expectedSubject := range subjectsBySearchText {
		assert.Equal(t, []string{expectedSubject}, h.searchSubjects(searchText), searchText)
	}
}

func TestSearchListsScannedAndIndexedMatchesOnce(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	h.insertTicketsPastScanLimit(t, api.TicketStatusSolved)
	h.agent.SetTicketStatus(h.ticket.ID, api.TicketStatusSolved)
	for range 3 {
		h.workspace.ReceiveTicket("Charged late")
	}

	assert.Equal(t, []string{"Charged late", "Charged late", "Charged late", "Charged twice"}, h.searchSubjects("charged"))
}

func TestSearchPagesThroughSegmentsInListOrder(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	h.insertTicketsPastScanLimit(t, api.TicketStatusSolved)
	_, err := h.DB.Exec(t.Context(), `
		UPDATE tickets SET updated_at = updated_at - number * interval '1 hour',
			subject = CASE WHEN number % 300 = 200 THEN 'Refund ' || number ELSE subject END
		WHERE status = 'solved'`)
	require.NoError(t, err)
	expectedSubjects := []string{h.workspace.ReceiveTicket("Refund, unresolved").Subject}
	for number := 20300; number <= 27800; number += 300 {
		expectedSubjects = append(expectedSubjects, fmt.Sprint("Refund ", number))
	}

	firstPage := h.agent.ListTickets("q=refund")
	secondPage := h.agent.ListTickets("q=refund&cursor=" + *firstPage.NextCursor)

	assert.Equal(t, expectedSubjects, append(listSubjects(firstPage), listSubjects(secondPage)...))
}

func TestIndexSearchStaysInsideFilter(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	h.agent.AssignTicket(h.workspace.ReceiveTicket("Charged late").ID, h.agent)
	h.insertTicketsPastScanLimit(t, api.TicketStatusOpen)

	assert.Equal(t, []string{"Charged late"}, listSubjects(h.agent.ListTickets("filter=mine&q=charged")))
}

func TestIndexSearchStaysInsideWorkspace(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	h.CreateWorkspace("Harbor Tools").ReceiveTicket("Charged late")
	h.insertTicketsPastScanLimit(t, api.TicketStatusOpen)

	assert.Equal(t, []string{"Charged twice"}, h.searchSubjects("charged"))
}

func TestIndexSearchIgnoresTrigramsOfSeparateWords(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	h.workspace.ReceiveTicket("Prefer a hopeful refuge for funds")
	h.insertTicketsPastScanLimit(t, api.TicketStatusOpen)

	assert.Empty(t, h.searchSubjects("refund"))
}
