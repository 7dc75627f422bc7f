package mailbox_test

import (
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/jobs"
	"github.com/covedesk/covedesk/server/internal/mailbox"
	"github.com/covedesk/covedesk/server/internal/testserver"
)

func TestConversationThroughIMAPAndSMTP(t *testing.T) {
	t.Parallel()
	const customerMessageID = "<CAF7x=Qm3+b9ZtR_k2Vd8wLq0@mail.gmail.example>"
	h := startHelpdesk(t)

	h.imap.Deliver(readFixture(t, "gmail-new"))
	h.pollMailboxes()
	ticket := h.listTickets()[0]

	h.agent.Reply(ticket.ID, "I have issued the refund.")
	reply := h.WaitForEmail(customerAddress)
	assert.Equal(t, supportAddress, reply.From)
	assert.Equal(t, customerMessageID, reply.Envelope.GetHeader("In-Reply-To"))
	assert.Equal(t, customerMessageID, reply.Envelope.GetHeader("References"))
	h.agent.SetTicketStatus(ticket.ID, api.TicketStatusSolved)

	h.imap.Deliver(readFixture(t, "gmail-reply", replyIDPlaceholder, reply.MessageID))
	h.pollMailboxes()
	assert.Equal(t, api.TicketStatusOpen, h.agent.GetTicket(ticket.ID).Status)
	assert.Len(t, h.listMessages(ticket), 3)
}

func TestPeriodicJobImportsMail(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	h.imap.Deliver(readFixture(t, "gmail-new"))

	var runner sync.WaitGroup
	runner.Go(func() { jobs.NewRunner(h.Services).RunPeriodicJobs(t.Context()) })
	t.Cleanup(runner.Wait)

	assert.Eventually(t, func() bool { return len(h.listTickets()) == 1 }, testserver.WaitTimeout, testserver.PollInterval)
}

func TestConnectingDoesNotImportOldMail(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	billing := h.StartIMAPServer("billing")
	billing.Deliver(readFixture(t, "gmail-new"))

	h.saveMailbox(mailbox.Settings{Address: "billing@northwind.example", IMAP: &billing.Settings})
	h.pollMailboxes()

	assert.Empty(t, h.listTickets())
}

func TestConnectingAnAddedAddressDoesNotImportOldMail(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	h.saveMailbox(mailbox.Settings{Address: "billing@northwind.example"})
	billing := h.StartIMAPServer("billing")
	billing.Deliver(readFixture(t, "gmail-new"))

	h.saveMailbox(mailbox.Settings{Address: "billing@northwind.example", IMAP: &billing.Settings})
	h.pollMailboxes()

	assert.Empty(t, h.listTickets())
}

func TestConnectingAgainKeepsUnhandledMail(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	h.imap.Deliver(readFixture(t, "gmail-new"))

	h.saveMailbox(mailbox.Settings{Address: supportAddress, IMAP: &h.imap.Settings})
	h.pollMailboxes()

	assert.Len(t, h.listTickets(), 1)
}

func TestUnparsableMessageIsReportedAndDoesNotBlockTheNext(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	h.imap.Deliver("Subject: No sender\r\n\r\nHello")
	h.imap.Deliver(readFixture(t, "gmail-new"))

	h.pollMailboxes()

	assert.Len(t, h.listTickets(), 1)
	assert.Contains(t, h.getSummary().MessageError, "skipped UID 1")
}

func TestInstancesPollingTogetherStoreEachMessageOnce(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	for _, name := range []string{"gmail-new", "outlook-html-only", "apple-file-only"} {
		h.imap.Deliver(readFixture(t, name))
	}

	var group errgroup.Group
	for range 4 {
		instance := mailbox.NewService(h.Dependencies, h.Workspaces, h.Customers, h.Attachments, h.Emails, h.Tickets)
		group.Go(func() error { return instance.PollMailboxes(t.Context()) })
	}

	require.NoError(t, group.Wait())
	assert.Len(t, h.listTickets(), 3)
}

func TestMessageWhoseTransactionFailedIsImportedByTheNextPoll(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	h.imap.Deliver(readFixture(t, "gmail-new"))
	_, err := h.DB.Exec(t.Context(), "ALTER TABLE messages ADD CONSTRAINT injected_fault CHECK (false)")
	require.NoError(t, err)
	require.Error(t, h.Mailboxes.PollMailboxes(t.Context()))
	_, err = h.DB.Exec(t.Context(), "ALTER TABLE messages DROP CONSTRAINT injected_fault")
	require.NoError(t, err)

	h.pollMailboxes()

	assert.Len(t, h.listTickets(), 1)
}

func TestRenumberedMailboxImportsOnlyMailSinceTheLastPoll(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	h.pollMailboxes()
	h.imap.DeleteInbox()
	h.imap.CreateInbox()
	h.FakeClock.Advance(-time.Hour)
	h.imap.Deliver(readFixture(t, "gmail-new"))
	h.FakeClock.Advance(2 * time.Hour)
	h.imap.Deliver(readFixture(t, "outlook-html-only"))

	h.pollMailboxes()

	tickets := h.listTickets()
	require.Len(t, tickets, 1)
	assert.Equal(t, "Bestellung 1042", tickets[0].Subject)
}

func TestConnectionErrorIsListedUntilAPollSucceeds(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)

	h.imap.DeleteInbox()
	require.Error(t, h.Mailboxes.PollMailboxes(t.Context()))
	assert.Contains(t, h.getSummary().ConnectionError, `select IMAP mailbox "INBOX"`)

	h.imap.CreateInbox()
	h.pollMailboxes()
	assert.Empty(t, h.getSummary().ConnectionError)
}

func TestIMAPPasswordIsStoredEncrypted(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)

	var stored []byte
	require.NoError(t, h.DB.QueryRow(t.Context(), "SELECT encrypted_imap_password FROM mailboxes").Scan(&stored))

	assert.NotContains(t, string(stored), h.imap.Settings.Password)
}

func TestAddressOfAnotherWorkspaceIsRefused(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)

	err := h.Mailboxes.SaveMailbox(t.Context(), h.CreateWorkspace("Alpine Gear").ID, mailbox.Settings{Address: supportAddress})

	assert.ErrorContains(t, err, "belongs to another workspace")
}
