-- name: CreateMessage :exec
INSERT INTO messages (
  id, workspace_id, ticket_id, kind, agent_id, customer_id, body, is_internal, attachment_ids, metadata,
  idempotency_key, email_message_id, outbound_email_id, created_at
) VALUES (
  @id, @workspace_id, @ticket_id, @kind, @agent_id, @customer_id, @body, @is_internal,
  coalesce(sqlc.arg(attachment_ids)::uuid[], '{}'), @metadata,
  nullif(sqlc.arg(idempotency_key)::text, ''), nullif(sqlc.arg(email_message_id)::text, ''), @outbound_email_id, @created_at
);

-- name: GetMessage :one
SELECT * FROM message_details WHERE workspace_id = @workspace_id AND id = @id;

-- name: GetMessageByOutboundEmail :one
SELECT * FROM message_details WHERE outbound_email_id = sqlc.arg(outbound_email_id)::uuid;

-- name: GetMessageByIdempotencyKey :one
SELECT id, body, is_internal, attachment_ids FROM messages
WHERE ticket_id = @ticket_id AND agent_id = sqlc.arg(agent_id)::uuid AND idempotency_key = sqlc.arg(idempotency_key)::text;

-- name: ListMessages :many
-- The inner LIMIT bounds the joins even if the planner expects a short thread.
SELECT * FROM message_details
WHERE message_details.workspace_id = @workspace_id AND message_details.id = ANY (ARRAY(
  SELECT messages.id FROM messages WHERE messages.ticket_id = @ticket_id AND messages.sequence_number < @before_sequence_number
  ORDER BY messages.sequence_number DESC LIMIT sqlc.arg(row_limit)::integer
))
ORDER BY message_details.sequence_number DESC;

-- name: CountUnseenMessages :one
SELECT (
  SELECT count(*) FROM messages AS newer
  WHERE newer.ticket_id = seen.ticket_id AND newer.sequence_number > seen.sequence_number
    AND newer.kind = 'message' AND newer.agent_id IS DISTINCT FROM sqlc.arg(agent_id)::uuid
)::integer
FROM messages AS seen WHERE seen.ticket_id = @ticket_id AND seen.id = @last_seen_id;

-- name: ListEmailMessageIDs :many
SELECT email_message_id::text FROM messages
WHERE ticket_id = @ticket_id AND email_message_id IS NOT NULL AND sequence_number < @before_sequence_number
ORDER BY sequence_number;

-- name: GetTicketIDByEmailMessageIDs :one
SELECT ticket_id FROM messages
WHERE workspace_id = @workspace_id AND email_message_id = ANY (sqlc.arg(email_message_ids)::text[])
ORDER BY sequence_number DESC LIMIT 1;

-- name: UpdateMessageEmail :exec
UPDATE messages SET outbound_email_id = sqlc.arg(outbound_email_id)::uuid, email_message_id = sqlc.arg(email_message_id)::text
WHERE id = @id;
