-- name: CreatePendingPush :one
-- Inserts nothing if the session is being revoked.
INSERT INTO pending_pushes (notification_id, session_id, next_attempt_at)
SELECT @notification_id, sessions.id, @now FROM sessions WHERE sessions.id = @session_id
FOR KEY SHARE SKIP LOCKED
RETURNING id;

-- name: ClaimPendingPush :one
-- Scheduling the retry before the attempt keeps other workers away, and covers a crash during it.
UPDATE pending_pushes
SET attempt_count = attempt_count + 1,
  next_attempt_at = sqlc.arg(now)::timestamptz + interval '1 second' * sqlc.arg(first_retry_seconds)::float8 * power(2, attempt_count)
WHERE id = @id AND next_attempt_at <= sqlc.arg(now)
RETURNING *;

-- name: GetNotification :one
SELECT * FROM notifications WHERE id = @id;

-- name: MarkPushSentOverSocket :exec
UPDATE pending_pushes SET was_sent_over_socket = true WHERE id = @id;

-- name: DeletePendingPush :exec
DELETE FROM pending_pushes WHERE id = @id AND session_id = @session_id;

-- name: ListDuePushIDs :many
SELECT id FROM pending_pushes WHERE next_attempt_at <= @now ORDER BY next_attempt_at LIMIT 500;
