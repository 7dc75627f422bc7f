package email_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/covedesk/covedesk/server/internal/email"
	"github.com/covedesk/covedesk/server/internal/mailbox"
	"github.com/covedesk/covedesk/server/internal/testserver"
)

const retentionPeriod = 30 * 24 * time.Hour

// pruneEmailsAfter returns the statuses of the remaining emails.
func pruneEmailsAfter(t *testing.T, server *testserver.Server, elapsed time.Duration) (statuses []email.Status) {
	t.Helper()
	server.WaitForOutbox()
	server.FakeClock.Advance(elapsed)
	require.NoError(t, server.Emails.PruneEmails(t.Context()))
	require.NoError(t, server.DB.QueryRow(t.Context(), "SELECT array_agg(status) FROM outbound_emails").Scan(&statuses))
	return statuses
}

func sendInvitation(server *testserver.Server) (agent *testserver.Client) {
	agent = server.CreateWorkspace("Northwind").AddAgent("Sam Rivera")
	agent.CreateBooking(testserver.StartTime.Add(time.Hour))
	return agent
}

// sendReply waits for the reply's first attempt, and returns a function that taps its Retry.
func sendReply(server *testserver.Server) (retryDelivery func()) {
	workspace := server.CreateWorkspace("Northwind")
	agent := workspace.AddAgent("Sam Rivera")
	reply := agent.Reply(workspace.ReceiveTicket("Charged twice").ID, "Refunded.")
	server.WaitForOutbox()
	return func() { agent.Post("/messages/"+reply.ID.String()+"/retry", nil).RequireStatus(http.StatusOK) }
}

func TestPruneDeletesOldAccountEmail(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	agent := server.CreateWorkspace("Northwind").AddAgent("Sam Rivera")
	require.NoError(t, server.Auth.SendInvitation(t.Context(), agent.User.ID, "Northwind"))

	assert.Empty(t, pruneEmailsAfter(t, server, retentionPeriod+time.Minute))
}

func TestPruneDeletesInvitationAfter30Days(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	sendInvitation(server)

	assert.Len(t, pruneEmailsAfter(t, server, retentionPeriod), 1)
	assert.Empty(t, pruneEmailsAfter(t, server, time.Minute))
}

func TestPruneKeepsPendingEmail(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.SMTP.SetReplyCode(451)
	sendInvitation(server)

	assert.Equal(t, []email.Status{email.StatusPending}, pruneEmailsAfter(t, server, 2*retentionPeriod))
}

func TestPruneKeepsInvitationThatWasSentFromAnotherWorkspacesAddress(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	sharedAddress := mailbox.Settings{Address: server.Emails.GetDefaultSenderAddress()}
	require.NoError(t, server.Mailboxes.SaveMailbox(t.Context(), server.CreateWorkspace("Harbor").ID, sharedAddress))
	sendInvitation(server)

	assert.Len(t, pruneEmailsAfter(t, server, 2*retentionPeriod), 1)
}

func TestPruneKeepsDeliveryStateOfAReply(t *testing.T) {
	t.Parallel()
	for replyCode, expectedStatus := range map[int]email.Status{0: email.StatusSent, 550: email.StatusFailed} {
		server := testserver.Start(t)
		server.SMTP.SetReplyCode(replyCode)
		sendReply(server)

		assert.Equal(t, []email.Status{expectedStatus}, pruneEmailsAfter(t, server, 2*retentionPeriod))
	}
}

func TestPruneDeletesFailedEmailThatARetryReplaced(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.SMTP.SetReplyCode(550)
	retryDelivery := sendReply(server)
	server.SMTP.SetReplyCode(0)
	retryDelivery()

	assert.Equal(t, []email.Status{email.StatusSent}, pruneEmailsAfter(t, server, 2*retentionPeriod))
}
