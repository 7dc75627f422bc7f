package mailbox_test

import (
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/mailbox"
	"github.com/covedesk/covedesk/server/internal/testserver"
)

const (
	supportAddress  = "support@northwind.example"
	customerAddress = "maya@brightline.example"
	// The reply fixtures hold this in place of the Message-ID of the agent's reply.
	replyIDPlaceholder = "AGENT-REPLY-ID"
)

// helpdesk is a workspace with one agent and a connected IMAP mailbox.
type helpdesk struct {
	*testserver.Server
	t         *testing.T
	workspace testserver.Workspace
	agent     *testserver.Client
	imap      *testserver.IMAPServer
}

func startHelpdesk(t *testing.T) helpdesk {
	t.Helper()
	server := testserver.Start(t)
	workspace := server.CreateWorkspace("Northwind Support")
	h := helpdesk{Server: server, t: t, workspace: workspace, agent: workspace.AddAgent("Sam Rivera"), imap: server.StartIMAPServer(supportAddress)}
	h.saveMailbox(mailbox.Settings{Address: supportAddress, IMAP: &h.imap.Settings})
	return h
}

// readFixture returns a fixture with each old string of replacements replaced by the string after it.
func readFixture(t *testing.T, name string, replacements ...string) string {
	t.Helper()
	content, err := os.ReadFile("../mailparse/testdata/" + name + ".eml")
	require.NoError(t, err)
	return strings.NewReplacer(replacements...).Replace(string(content))
}

func (h helpdesk) saveMailbox(settings mailbox.Settings) {
	h.t.Helper()
	require.NoError(h.t, h.Mailboxes.SaveMailbox(h.t.Context(), h.workspace.ID, settings))
}

func (h helpdesk) importEmail(content string) mailbox.ImportResult {
	h.t.Helper()
	result, err := h.Mailboxes.ImportEmail(h.t.Context(), h.workspace.ID, strings.NewReader(content))
	require.NoError(h.t, err)
	return result
}

func (h helpdesk) importFixture(name string, replacements ...string) mailbox.ImportResult {
	h.t.Helper()
	return h.importEmail(readFixture(h.t, name, replacements...))
}

func (h helpdesk) pollMailboxes() {
	h.t.Helper()
	require.NoError(h.t, h.Mailboxes.PollMailboxes(h.t.Context()))
}

// createAnsweredTicket returns the agent's email ticket in the given status, and the Message-ID of their reply.
func (h helpdesk) createAnsweredTicket(status api.TicketStatus) (answered api.Ticket, replyID string) {
	h.t.Helper()
	ticketID := h.importFixture("gmail-new").Ticket.ID
	h.agent.AssignTicket(ticketID, h.agent)
	h.agent.Reply(ticketID, "I have issued the refund.")
	replyID = h.WaitForEmail(customerAddress).MessageID
	return h.agent.SetTicketStatus(ticketID, status), replyID
}

func (h helpdesk) listTickets() []api.Ticket {
	h.t.Helper()
	return h.agent.ListTickets("filter=all").Items
}

// listMessages returns the thread without its property changes, newest first.
func (h helpdesk) listMessages(ticket api.Ticket) (messages []api.Message) {
	h.t.Helper()
	for _, entry := range h.agent.ListMessages(ticket.ID) {
		if entry.Kind == api.MessageKindMessage {
			messages = append(messages, entry)
		}
	}
	return messages
}

func (h helpdesk) listNotificationKinds() (kinds []api.NotificationKind) {
	h.t.Helper()
	for _, notification := range h.agent.ListNotifications() {
		kinds = append(kinds, notification.Kind)
	}
	return kinds
}

func (h helpdesk) getSummary() mailbox.Summary {
	h.t.Helper()
	summaries, err := h.Mailboxes.ListMailboxes(h.t.Context(), h.workspace.ID)
	require.NoError(h.t, err)
	return summaries[0]
}
