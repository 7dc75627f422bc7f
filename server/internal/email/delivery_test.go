package email_test

import (
	"context"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"github.com/covedesk/covedesk/server/internal/email"
	"github.com/covedesk/covedesk/server/internal/testserver"
)

const (
	recipient       = "amara@brightloop.example"
	firstRetryDelay = 5 * time.Second
)

type outboxRow struct {
	status           email.Status
	attemptCount     int
	encryptedContent []byte
}

// queueEmail sends message to recipient and waits for the first attempt.
func queueEmail(t *testing.T, server *testserver.Server, message email.Message) email.Queued {
	t.Helper()
	message.To = recipient
	queued, err := server.Emails.QueueEmail(t.Context(), message)
	require.NoError(t, err)
	server.WaitForOutbox()
	return queued
}

func sendDueEmailsAfter(t *testing.T, server *testserver.Server, delay time.Duration) {
	t.Helper()
	server.FakeClock.Advance(delay)
	require.NoError(t, server.Emails.SendDueEmails(t.Context()))
}

func getOutboxRow(t *testing.T, server *testserver.Server, emailID uuid.UUID) (row outboxRow) {
	t.Helper()
	result := server.DB.QueryRow(t.Context(), "SELECT status, attempt_count, encrypted_content FROM outbound_emails WHERE id = $1", emailID)
	require.NoError(t, result.Scan(&row.status, &row.attemptCount, &row.encryptedContent))
	return row
}

func TestEmailOfRolledBackTransactionIsNotSent(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	err := server.DB.RunInTransaction(t.Context(), func(ctx context.Context) error {
		_, err := server.Emails.QueueEmail(ctx, email.Message{To: recipient})
		require.NoError(t, err)
		return assert.AnError
	})

	require.ErrorIs(t, err, assert.AnError)
	assert.Empty(t, server.ListEmails(recipient))
}

func TestTemporaryRefusalIsRetried(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.SMTP.SetReplyCode(451)
	queued := queueEmail(t, server, email.Message{})

	server.SMTP.SetReplyCode(0)
	sendDueEmailsAfter(t, server, firstRetryDelay)

	assert.Len(t, server.ListEmails(recipient), 1)
	assert.Equal(t, email.StatusSent, getOutboxRow(t, server, queued.ID).status)
}

func TestRetryDelayDoubles(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.SMTP.SetReplyCode(451)
	queued := queueEmail(t, server, email.Message{})

	var attemptCounts []int
	for range 7 {
		sendDueEmailsAfter(t, server, firstRetryDelay)
		attemptCounts = append(attemptCounts, getOutboxRow(t, server, queued.ID).attemptCount)
	}

	assert.Equal(t, []int{2, 2, 3, 3, 3, 3, 4}, attemptCounts)
}

func TestParallelSweepsSendOneCopyAfterAnOutage(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.SMTP.Stop()
	queueEmail(t, server, email.Message{})
	require.NoError(t, server.SMTP.Restart())
	server.FakeClock.Advance(firstRetryDelay)

	var group errgroup.Group
	for range 8 {
		group.Go(func() error { return server.Emails.SendDueEmails(t.Context()) })
	}

	require.NoError(t, group.Wait())
	assert.Len(t, server.ListEmails(recipient), 1)
}

func TestPermanentRefusalIsNotRetried(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.SMTP.SetReplyCode(550)
	queued := queueEmail(t, server, email.Message{})

	sendDueEmailsAfter(t, server, time.Hour)

	assert.Equal(t, outboxRow{status: email.StatusFailed, attemptCount: 1}, getOutboxRow(t, server, queued.ID))
}

func TestEmailFailsAfterADayOfTemporaryRefusals(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.SMTP.SetReplyCode(451)
	queued := queueEmail(t, server, email.Message{})
	_, err := server.DB.Exec(t.Context(), "UPDATE outbound_emails SET attempt_count = 103")
	require.NoError(t, err)

	sendDueEmailsAfter(t, server, firstRetryDelay)

	assert.Equal(t, email.StatusFailed, getOutboxRow(t, server, queued.ID).status)
}

func TestPendingContentIsEncrypted(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.SMTP.Stop()

	queued := queueEmail(t, server, email.Message{Action: &email.Action{Label: "Reset", URL: "https://desk.example/reset?token=secret-token"}})

	content := getOutboxRow(t, server, queued.ID).encryptedContent
	require.NotEmpty(t, content)
	assert.NotContains(t, string(content), "secret-token")
}

func TestSentContentIsErased(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	queued := queueEmail(t, server, email.Message{Text: "Hello"})

	assert.Equal(t, outboxRow{status: email.StatusSent, attemptCount: 1}, getOutboxRow(t, server, queued.ID))
}
