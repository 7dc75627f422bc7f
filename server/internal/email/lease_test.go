package email_test

import (
	"context"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/covedesk/covedesk/server/internal/email"
	"github.com/covedesk/covedesk/server/internal/testdatabase"
	"github.com/covedesk/covedesk/server/internal/testserver"
)

const leaseRenewalInterval = 10 * time.Second

// stalledOutbox is a server whose SMTP server does not answer until resumeSMTP is called.
type stalledOutbox struct {
	*testserver.Server
	t          *testing.T
	resumeSMTP func()
}

func startStalledOutbox(t *testing.T) stalledOutbox {
	t.Helper()
	server := testserver.Start(t)
	resumeSMTP := server.SMTP.Stall()
	t.Cleanup(resumeSMTP)
	return stalledOutbox{Server: server, t: t, resumeSMTP: resumeSMTP}
}

// startAttempt queues message, and returns once its first attempt waits for the SMTP server.
func (o stalledOutbox) startAttempt(message email.Message) email.Queued {
	o.t.Helper()
	expectedCount := o.SMTP.CountStalledSessions() + 1
	message.To = recipient
	queued, err := o.Emails.QueueEmail(o.t.Context(), message)
	require.NoError(o.t, err)
	require.Eventually(o.t, func() bool { return o.SMTP.CountStalledSessions() == expectedCount }, testserver.WaitTimeout, testserver.PollInterval)
	return queued
}

func (o stalledOutbox) updateEmails(assignments string) {
	o.t.Helper()
	_, err := o.DB.Exec(o.t.Context(), "UPDATE outbound_emails SET "+assignments)
	require.NoError(o.t, err)
}

func TestStalledAttemptsHoldNoDatabaseConnection(t *testing.T) {
	t.Parallel()
	o := startStalledOutbox(t)

	for range testdatabase.PoolSize {
		o.startAttempt(email.Message{})
	}

	ctx, cancel := context.WithTimeout(t.Context(), testserver.WaitTimeout)
	defer cancel()
	assert.NoError(t, o.DB.Ping(ctx))
}

func TestDueRetryDoesNotStartDuringAnAttempt(t *testing.T) {
	t.Parallel()
	o := startStalledOutbox(t)
	queued := o.startAttempt(email.Message{})

	sendDueEmailsAfter(t, o.Server, time.Hour)

	assert.Equal(t, 1, getOutboxRow(t, o.Server, queued.ID).attemptCount)
}

func TestLongAttemptRenewsItsLease(t *testing.T) {
	t.Parallel()
	o := startStalledOutbox(t)
	o.startAttempt(email.Message{})
	o.updateEmails("lease_expires_at = now()")

	o.FakeClock.Advance(leaseRenewalInterval)

	o.WaitUntilTrue("SELECT lease_expires_at > now() FROM outbound_emails")
}

func TestAttemptStopsWhenItsLeaseCannotBeRenewed(t *testing.T) {
	t.Parallel()
	o := startStalledOutbox(t)
	o.startAttempt(email.Message{})
	_, err := o.DB.Exec(t.Context(), "ALTER TABLE outbound_emails ADD CHECK (lease_expires_at IS NULL) NOT VALID")
	require.NoError(t, err)

	o.FakeClock.Advance(leaseRenewalInterval)

	o.WaitUntilTrue("SELECT status = 'pending' AND last_error LIKE 'renew lease%' FROM outbound_emails")
}

func TestEmailIsSentAfterTheLeaseOfAKilledInstanceExpires(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.SMTP.SetReplyCode(451)
	queueEmail(t, server, email.Message{})
	server.SMTP.SetReplyCode(0)
	_, err := server.DB.Exec(t.Context(), "UPDATE outbound_emails SET lease_expires_at = now()")
	require.NoError(t, err)

	sendDueEmailsAfter(t, server, firstRetryDelay)

	assert.Len(t, server.ListEmails(recipient), 1)
}

func TestEndOfAttemptDoesNotOverwriteABounce(t *testing.T) {
	t.Parallel()
	o := startStalledOutbox(t)
	workspaceID := o.CreateWorkspace("Northwind").ID
	queued := o.startAttempt(email.Message{WorkspaceID: workspaceID})

	require.NoError(t, o.Emails.RecordBounce(t.Context(), workspaceID, queued.MessageID))
	o.resumeSMTP()

	o.WaitUntilTrue("SELECT lease_expires_at IS NULL FROM outbound_emails")
	assert.Equal(t, email.StatusFailed, getOutboxRow(t, o.Server, queued.ID).status)
}
