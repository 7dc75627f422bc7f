-- name: CreateChat :one
INSERT INTO chats (workspace_id, visitor_id, is_proactive, is_answered, started_at)
VALUES (@workspace_id, @visitor_id, @is_proactive, @is_proactive, @now)
RETURNING *;

-- name: GetChat :one
SELECT * FROM chats WHERE workspace_id = @workspace_id AND id = @id;

-- name: LockChat :one
SELECT * FROM chats WHERE workspace_id = @workspace_id AND id = @id FOR NO KEY UPDATE;

-- name: GetOpenChat :one
SELECT * FROM chats WHERE visitor_id = @visitor_id AND status <> 'ended';

-- name: LockOpenChat :one
SELECT * FROM chats WHERE visitor_id = @visitor_id AND status <> 'ended' FOR NO KEY UPDATE;

-- name: GetLatestVisitorChat :one
-- A proactive chat is hidden from its visitor until it has a message.
SELECT sqlc.embed(chats), users.display_name AS agent_name
FROM chats LEFT JOIN users ON users.id = chats.agent_id
WHERE visitor_id = @visitor_id AND message_count > 0
ORDER BY queue_order DESC
LIMIT 1;

-- name: ListAgentChatIDs :many
(SELECT chats.id FROM chats WHERE chats.workspace_id = @workspace_id AND chats.status = 'active' AND chats.agent_id = sqlc.arg(agent_id)::uuid)
UNION ALL
(
  SELECT chats.id FROM chats JOIN visitors ON visitors.id = chats.visitor_id
  WHERE chats.workspace_id = @workspace_id AND chats.status = 'queued'
  ORDER BY visitors.left_at DESC NULLS FIRST, chats.queue_order
  LIMIT sqlc.arg(queue_limit)::integer
);

-- name: ListChatsByID :many
SELECT
  sqlc.embed(chats), sqlc.embed(visitors), users.display_name AS agent_name,
  latest.author_id AS last_author_id, latest.body AS last_body, latest.created_at AS last_created_at,
  (
    SELECT count(*) FROM chat_messages AS unread
    WHERE unread.chat_id = chats.id AND unread.sequence > chats.read_sequence AND unread.author_id IS NULL
  )::integer AS unread_count
FROM chats
JOIN visitors ON visitors.id = chats.visitor_id
LEFT JOIN users ON users.id = chats.agent_id
LEFT JOIN chat_messages AS latest ON latest.chat_id = chats.id AND latest.sequence = chats.message_count
WHERE chats.id = ANY(sqlc.arg(ids)::uuid[])
ORDER BY chats.queue_order;

-- name: MarkChatRead :execrows
UPDATE chats SET
  read_sequence = greatest(read_sequence, least(sqlc.arg(sequence)::integer, message_count)),
  open_due_at = NULL,
  version = version + 1
WHERE workspace_id = @workspace_id AND id = @id AND agent_id = sqlc.arg(agent_id)::uuid;

-- name: EndChat :exec
UPDATE chats SET status = 'ended', ticket_id = @ticket_id, open_due_at = NULL, version = version + 1 WHERE id = @id;

-- name: CreateMessage :one
-- An agent's message also answers the chat and reads the messages before it.
WITH updated AS (
  UPDATE chats SET
    message_count = message_count + 1,
    version = version + 1,
    is_answered = is_answered OR sqlc.narg(author_id)::uuid IS NOT NULL,
    open_due_at = CASE WHEN sqlc.narg(author_id)::uuid IS NULL THEN open_due_at END,
    read_sequence = CASE WHEN sqlc.narg(author_id)::uuid IS NULL THEN read_sequence ELSE message_count + 1 END
  WHERE chats.id = @chat_id
  RETURNING chats.id, chats.message_count
)
INSERT INTO chat_messages (chat_id, sequence, author_id, author_name, body, idempotency_key, created_at)
SELECT updated.id, updated.message_count, sqlc.narg(author_id)::uuid, @author_name, @body, @idempotency_key, @now FROM updated
RETURNING *;

-- name: GetMessageByKey :one
-- Searches all of the visitor's chats, because the chat can end between a send and its retry.
SELECT chat_messages.* FROM chat_messages JOIN chats ON chats.id = chat_messages.chat_id
WHERE chats.visitor_id = @visitor_id AND chat_messages.idempotency_key = @idempotency_key;

-- name: ListMessages :many
SELECT * FROM chat_messages WHERE chat_id = @chat_id ORDER BY sequence;
