-- name: LockRouting :exec
SELECT pg_advisory_xact_lock(hashtextextended('chat-routing:' || sqlc.arg(workspace_id)::uuid::text, 0));

-- name: ListAgentLoads :many
-- The agent whose last assignment is oldest comes first. An agent who is signed out everywhere is not online.
SELECT memberships.user_id, users.display_name, memberships.capacity_cap,
  (memberships.online AND EXISTS (SELECT FROM sessions WHERE sessions.user_id = users.id))::boolean AS online,
  (
    SELECT count(*) FROM chats
    WHERE chats.workspace_id = memberships.workspace_id AND chats.status = 'active' AND chats.agent_id = memberships.user_id
  )::integer AS active_chat_count
FROM memberships JOIN users ON users.id = memberships.user_id
WHERE memberships.workspace_id = @workspace_id
ORDER BY
  (SELECT max(assigned_at) FROM chats WHERE chats.workspace_id = memberships.workspace_id AND chats.agent_id = memberships.user_id) NULLS FIRST,
  users.display_name;

-- name: CountActiveChats :one
SELECT count(*)::integer FROM chats WHERE workspace_id = @workspace_id AND status = 'active' AND agent_id = sqlc.arg(agent_id)::uuid;

-- name: ListActiveChats :many
SELECT * FROM chats WHERE workspace_id = @workspace_id AND status = 'active' AND agent_id = sqlc.arg(agent_id)::uuid;

-- name: GetNextRoutableChat :one
SELECT chats.* FROM chats JOIN visitors ON visitors.id = chats.visitor_id
WHERE chats.workspace_id = @workspace_id AND chats.status = 'queued' AND visitors.left_at IS NULL
ORDER BY chats.queue_order LIMIT 1;

-- name: AssignChat :exec
UPDATE chats SET
  status = 'active', agent_id = sqlc.arg(agent_id)::uuid, assigned_at = sqlc.arg(now)::timestamptz,
  open_due_at = @open_due_at, notified_sequence = message_count, version = version + 1
WHERE id = @id;

-- name: RequeueChat :exec
UPDATE chats SET status = 'queued', agent_id = NULL, assigned_at = NULL, open_due_at = NULL, read_sequence = 0, version = version + 1
WHERE id = @id;

-- name: GetAvailability :one
SELECT capacity_cap, online FROM memberships WHERE workspace_id = @workspace_id AND user_id = @user_id;

-- name: UpdateOnline :one
UPDATE memberships SET online = @online WHERE workspace_id = @workspace_id AND user_id = @user_id
RETURNING capacity_cap, online;

-- name: UpdateCapacityCap :one
UPDATE memberships SET capacity_cap = @capacity_cap WHERE workspace_id = @workspace_id AND user_id = @user_id
RETURNING capacity_cap, online;

-- name: HasOnlineAgent :one
SELECT EXISTS (SELECT FROM memberships WHERE workspace_id = @workspace_id AND online);

-- name: ListWorkspacesWithOpenChats :many
SELECT DISTINCT workspace_id FROM chats WHERE status <> 'ended';

-- name: LockUnopenedChats :many
SELECT * FROM chats WHERE workspace_id = @workspace_id AND status = 'active' AND open_due_at <= sqlc.arg(now)::timestamptz
FOR NO KEY UPDATE;

-- name: ListAbandonedChats :many
-- Omits the chats that stay queued as "Visitor left".
SELECT sqlc.embed(chats), sqlc.embed(visitors) FROM chats JOIN visitors ON visitors.id = chats.visitor_id
WHERE chats.status <> 'ended' AND visitors.left_at IS NOT NULL
  AND (chats.status = 'active' OR chats.is_answered OR visitors.email <> '')
ORDER BY chats.queue_order;

-- name: ClaimUnreadChats :many
-- Claims a chat once for each run of unread messages.
UPDATE chats SET notified_sequence = chats.message_count
FROM chat_messages AS first_unread
WHERE chats.workspace_id = @workspace_id AND chats.status = 'active' AND chats.notified_sequence <= chats.read_sequence
  AND first_unread.chat_id = chats.id AND first_unread.sequence = chats.read_sequence + 1 AND first_unread.created_at <= @cutoff
RETURNING chats.*;
