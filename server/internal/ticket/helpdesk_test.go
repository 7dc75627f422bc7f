package ticket_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/testserver"
	"github.com/covedesk/covedesk/server/internal/ticket"
)

// helpdesk is a workspace with two agents, an admin and one new ticket.
type helpdesk struct {
	*testserver.Server
	workspace testserver.Workspace
	agent     *testserver.Client
	colleague *testserver.Client
	admin     *testserver.Client
	ticket    api.Ticket
}

func startHelpdesk(t *testing.T) helpdesk {
	t.Helper()
	server := testserver.Start(t)
	created := server.CreateWorkspace("Northwind Support")
	return helpdesk{
		Server:    server,
		workspace: created,
		agent:     created.AddAgent("Sam Rivera"),
		colleague: created.AddAgent("Hana Sato"),
		admin:     created.AddAdmin("Priya Nair"),
		ticket:    created.ReceiveTicket("Charged twice"),
	}
}

func (h helpdesk) closeTicket(t *testing.T, ticketID uuid.UUID) {
	t.Helper()
	h.agent.SetTicketStatus(ticketID, api.TicketStatusSolved)
	h.FakeClock.Advance(ticket.CloseDelay)
	require.NoError(t, h.Tickets.CloseSolvedTickets(t.Context()))
}

func (h helpdesk) getTicketPath() string {
	return "/tickets/" + h.ticket.ID.String()
}

func listSubjects(page api.TicketList) []string {
	subjects := []string{}
	for _, item := range page.Items {
		subjects = append(subjects, item.Subject)
	}
	return subjects
}

// listBodies omits the entries of property changes.
func listBodies(entries []api.Message) []string {
	var bodies []string
	for _, entry := range entries {
		if entry.Kind == api.MessageKindMessage {
			bodies = append(bodies, entry.Body)
		}
	}
	return bodies
}

func listNotificationKinds(client *testserver.Client) []api.NotificationKind {
	var kinds []api.NotificationKind
	for _, item := range client.ListNotifications() {
		kinds = append(kinds, item.Kind)
	}
	return kinds
}

// runConcurrently calls operation from callCount goroutines and fails the test on any error.
func runConcurrently(t *testing.T, callCount int, operation func(index int) error) {
	t.Helper()
	var group errgroup.Group
	for index := range callCount {
		group.Go(func() error { return operation(index) })
	}
	require.NoError(t, group.Wait())
}
