-- name: ListReplyTargets :many
SELECT priority, working_minutes FROM reply_targets WHERE workspace_id = @workspace_id;

-- name: SaveReplyTarget :exec
INSERT INTO reply_targets (workspace_id, priority, working_minutes) VALUES (@workspace_id, @priority, @working_minutes)
ON CONFLICT (workspace_id, priority) DO UPDATE SET working_minutes = excluded.working_minutes;

-- name: ClaimTicketsAtRisk :many
UPDATE tickets SET notified_sla_due_times = array_append(notified_sla_due_times, sla_due_at)
WHERE id = ANY (ARRAY(
  SELECT due.id FROM tickets AS due
  WHERE due.sla_due_at <= sqlc.arg(due_before)::timestamptz AND due.sla_due_at <> ALL (due.notified_sla_due_times)
  ORDER BY due.sla_due_at LIMIT 100 FOR NO KEY UPDATE SKIP LOCKED
))
RETURNING *;

-- name: ListAdminIDs :many
SELECT user_id FROM memberships WHERE workspace_id = @workspace_id AND role = 'admin';
