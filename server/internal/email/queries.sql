-- name: GetSupportAddress :one
-- Prefers the mailbox that received a message of the thread.
SELECT address FROM mailboxes
WHERE mailboxes.workspace_id = @workspace_id
ORDER BY EXISTS (
  SELECT FROM inbound_emails
  WHERE inbound_emails.message_id = ANY(@message_ids::text[]) AND inbound_emails.mailbox_id = mailboxes.id
) DESC, id
LIMIT 1;

-- name: HasSupportAddress :one
SELECT EXISTS (SELECT FROM mailboxes WHERE workspace_id = @workspace_id);

-- name: CreateEmail :exec
INSERT INTO outbound_emails (id, workspace_id, message_id, sender_address, encrypted_content, next_attempt_at, is_automatic)
VALUES (@id, @workspace_id, @message_id, @sender_address, @encrypted_content, @next_attempt_at, @is_automatic);

-- name: ListDueEmailIDs :many
SELECT id FROM outbound_emails WHERE status = 'pending' AND next_attempt_at <= @now ORDER BY next_attempt_at, id LIMIT 500;

-- name: StartAttempt :one
-- Schedules the next attempt first, so that a crash during this one is retried with backoff too.
-- The delay doubles from 5 seconds to 15 minutes.
-- With status = 'pending', here or in RecordAttemptResult, the planner scans the index of all pending rows.
UPDATE outbound_emails
SET attempt_count = attempt_count + 1, last_error = '',
  lease_expires_at = now() + make_interval(secs => @lease_seconds),
  next_attempt_at = sqlc.arg(now)::timestamptz + make_interval(secs => least(5 * power(2, attempt_count), 900))
WHERE id = (
  SELECT due.id FROM outbound_emails AS due
  WHERE due.id = @id AND due.status NOT IN ('sent', 'failed') AND due.next_attempt_at <= @now
    AND (due.lease_expires_at IS NULL OR due.lease_expires_at <= now())
  FOR NO KEY UPDATE SKIP LOCKED
)
RETURNING *;

-- name: RenewLease :one
-- Matches no row once the attempt has ended or a later one has started.
UPDATE outbound_emails SET lease_expires_at = now() + make_interval(secs => @lease_seconds)
WHERE id = @id AND attempt_count = @attempt_count AND lease_expires_at IS NOT NULL
RETURNING id;

-- name: ReleaseLease :exec
UPDATE outbound_emails SET lease_expires_at = NULL WHERE id = @id AND attempt_count = @attempt_count;

-- name: RecordAttemptResult :execrows
-- Matches no row if a bounce arrived during the attempt.
UPDATE outbound_emails
SET status = @status, last_error = @last_error,
  encrypted_content = CASE WHEN sqlc.arg(status) = 'pending' THEN encrypted_content END
WHERE id = @id AND status NOT IN ('sent', 'failed');

-- name: MarkEmailBounced :one
UPDATE outbound_emails SET status = 'failed', last_error = 'bounced', encrypted_content = NULL
WHERE workspace_id = @workspace_id AND message_id = @message_id AND status <> 'failed'
RETURNING id;

-- name: DeleteUnreferencedEmails :exec
-- A message's row holds its delivery state. The row of an email from another workspace's support address
-- keeps the answer out of that workspace.
DELETE FROM outbound_emails
WHERE (is_automatic OR status = 'failed') AND status <> 'pending' AND next_attempt_at < @cutoff
  AND NOT EXISTS (SELECT FROM messages WHERE messages.outbound_email_id = outbound_emails.id)
  AND NOT EXISTS (
    SELECT FROM mailboxes
    WHERE mailboxes.address = lower(outbound_emails.sender_address) AND mailboxes.workspace_id <> outbound_emails.workspace_id
  );
