-- name: GetTicketDetail :one
SELECT * FROM ticket_details WHERE workspace_id = @workspace_id AND id = @id;

-- name: LockTicket :one
SELECT * FROM tickets WHERE workspace_id = @workspace_id AND id = @id FOR NO KEY UPDATE;

-- name: LockDeduplicationKey :exec
SELECT pg_advisory_xact_lock(hashtextextended(sqlc.arg(workspace_id)::uuid::text || sqlc.arg(key)::text, 0));

-- name: GetTicketByIdempotencyKey :one
SELECT tickets.id, tickets.requester_id, tickets.subject, messages.body, messages.is_internal
FROM tickets JOIN messages ON messages.ticket_id = tickets.id
WHERE tickets.workspace_id = @workspace_id AND tickets.idempotency_key = sqlc.arg(idempotency_key)::text
ORDER BY messages.sequence_number LIMIT 1;

-- name: TakeTicketNumber :one
INSERT INTO ticket_numbers (workspace_id) VALUES (@workspace_id)
ON CONFLICT (workspace_id) DO UPDATE SET last_number = ticket_numbers.last_number + 1
RETURNING last_number;

-- name: LockCustomerName :one
SELECT name FROM customers WHERE workspace_id = @workspace_id AND id = @id FOR KEY SHARE;

-- name: GetCustomerEmail :one
SELECT email FROM customers WHERE id = @id;

-- name: CreateTicket :one
INSERT INTO tickets (
  id, workspace_id, number, subject, status, priority, channel, group_id, assignee_id, requester_id, requester_name,
  tags, follow_up_of_id, reader_ids, unanswered_since, sla_due_at, idempotency_key, created_at, updated_at
) VALUES (
  @id, @workspace_id, @number, @subject, @status, @priority, @channel, @group_id, @assignee_id, @requester_id, @requester_name,
  coalesce(sqlc.arg(tags)::text[], '{}'), @follow_up_of_id, coalesce(sqlc.arg(reader_ids)::uuid[], '{}'), @unanswered_since,
  @sla_due_at, @idempotency_key, @now, @now
) RETURNING *;

-- name: UpdateTicket :exec
UPDATE tickets SET
  status = @status, priority = @priority, group_id = @group_id, assignee_id = @assignee_id,
  tags = coalesce(sqlc.arg(tags)::text[], '{}'), reader_ids = coalesce(sqlc.arg(reader_ids)::uuid[], '{}'),
  unanswered_since = @unanswered_since, sla_due_at = @sla_due_at,
  notified_sla_due_times = coalesce(sqlc.arg(notified_sla_due_times)::timestamptz[], '{}'),
  solved_at = @solved_at, updated_at = @updated_at, version = version + 1
WHERE id = @id;

-- name: AddTicketReader :execrows
UPDATE tickets SET reader_ids = array_append(reader_ids, sqlc.arg(user_id)::uuid)
WHERE workspace_id = @workspace_id AND id = @id AND sqlc.arg(user_id)::uuid <> ALL (reader_ids);

-- name: ListTicketCounts :many
SELECT assignee_id, unresolved_count FROM ticket_counts WHERE workspace_id = @workspace_id AND unresolved_count > 0;

-- name: GetInboxCounts :one
SELECT coalesce(sum(unresolved_count), 0)::integer AS "all",
  coalesce(sum(unresolved_count) FILTER (WHERE assignee_id = sqlc.arg(user_id)::uuid), 0)::integer AS mine,
  coalesce(sum(unresolved_count) FILTER (WHERE assignee_id IS NULL), 0)::integer AS unassigned
FROM ticket_counts WHERE workspace_id = @workspace_id;

-- name: ListFrequentTags :many
SELECT tag::text FROM (
  SELECT unnest(leading_tickets.tags) AS tag FROM (
    SELECT tags FROM tickets WHERE workspace_id = @workspace_id ORDER BY is_unresolved DESC, updated_at DESC LIMIT 1000
  ) AS leading_tickets
) AS used_tags
GROUP BY tag ORDER BY count(*) DESC, tag LIMIT 50;

-- name: LockActiveFollowUp :one
SELECT * FROM tickets
WHERE follow_up_of_id = sqlc.arg(closed_ticket_id)::uuid AND requester_id = @requester_id AND status <> 'closed'
ORDER BY created_at DESC LIMIT 1 FOR NO KEY UPDATE;

-- name: LockUnresolvedTicketsOfAssignee :many
SELECT * FROM tickets WHERE workspace_id = @workspace_id AND assignee_id = sqlc.arg(assignee_id)::uuid AND is_unresolved
FOR NO KEY UPDATE;

-- name: UnassignResolvedTickets :exec
UPDATE tickets SET assignee_id = NULL, version = version + 1
WHERE workspace_id = @workspace_id AND assignee_id = sqlc.arg(assignee_id)::uuid AND NOT is_unresolved;

-- name: LockSolvedTickets :many
SELECT * FROM tickets WHERE status = 'solved' AND solved_at <= sqlc.arg(solved_before)::timestamptz
ORDER BY solved_at LIMIT 100 FOR NO KEY UPDATE SKIP LOCKED;
