-- name: CreateNotification :one
-- Inserts nothing if the recipient is not a member or is being removed. Waiting for the removal could
-- deadlock, because it needs the ticket that the caller has locked.
INSERT INTO notifications (
  id, workspace_id, user_id, kind, actor_name, ticket_id, ticket_number, subject, chat_id, customer_id, excerpt,
  quiet_reason, created_at
)
SELECT @id, memberships.workspace_id, memberships.user_id, @kind,
  coalesce((SELECT display_name FROM users WHERE users.id = @actor_id), @actor_name::text),
  sqlc.narg(ticket_id), @ticket_number, @subject, sqlc.narg(chat_id), sqlc.narg(customer_id), @excerpt, @quiet_reason, @now
FROM memberships
WHERE memberships.workspace_id = @workspace_id AND memberships.user_id = @user_id
FOR KEY SHARE SKIP LOCKED
RETURNING id;

-- name: ListNotifications :many
SELECT * FROM notifications
WHERE workspace_id = @workspace_id AND user_id = @user_id AND (created_at, id) < (@before_time::timestamptz, @before_id::uuid)
ORDER BY created_at DESC, id DESC
LIMIT @row_limit;

-- name: MarkRead :execrows
UPDATE notifications SET is_read = true
WHERE workspace_id = @workspace_id AND user_id = @user_id AND NOT is_read
  AND (sqlc.narg(ticket_id)::uuid IS NULL OR ticket_id = sqlc.narg(ticket_id))
  AND (sqlc.narg(chat_id)::uuid IS NULL OR chat_id = sqlc.narg(chat_id))
  AND (sqlc.narg(customer_id)::uuid IS NULL OR customer_id = sqlc.narg(customer_id));

-- name: CountUnread :one
SELECT count(*)::integer FROM notifications WHERE workspace_id = @workspace_id AND user_id = @user_id AND NOT is_read;

-- name: CountUnreadByWorkspace :many
SELECT workspace_id, count(*)::integer AS unread_count FROM notifications
WHERE user_id = @user_id AND NOT is_read
GROUP BY workspace_id;

-- name: DeleteExpiredNotifications :exec
DELETE FROM notifications WHERE created_at < @unread_cutoff OR (is_read AND created_at < @read_cutoff);
