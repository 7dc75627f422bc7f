-- name: CreateVisitor :one
INSERT INTO visitors (workspace_id, page_url, country, arrived_at, last_heartbeat_at)
VALUES (@workspace_id, @page_url, @country, @now, @now)
RETURNING id;

-- name: GetVisitor :one
SELECT * FROM visitors WHERE workspace_id = @workspace_id AND id = @id;

-- name: RecordHeartbeat :one
-- Returns whether the visitor came back or changed page.
WITH previous AS (
  SELECT id, (left_at IS NOT NULL OR page_url <> @page_url)::boolean AS is_changed
  FROM visitors WHERE visitors.workspace_id = @workspace_id AND visitors.id = @id
  FOR NO KEY UPDATE
)
UPDATE visitors SET
  page_url = @page_url,
  last_heartbeat_at = @now,
  arrived_at = CASE WHEN left_at IS NULL THEN arrived_at ELSE @now END,
  left_at = NULL,
  has_unpublished_change = has_unpublished_change OR previous.is_changed
FROM previous WHERE visitors.id = previous.id
RETURNING previous.is_changed;

-- name: UpdateVisitorContact :exec
UPDATE visitors SET name = @name, email = @email, customer_id = @customer_id, has_unpublished_change = true WHERE id = @id;

-- name: MarkVisitorChanged :exec
UPDATE visitors SET has_unpublished_change = true WHERE id = @id;

-- name: ExpireVisitors :many
-- Returns the open chats of the visitors who left.
WITH expired AS (
  UPDATE visitors SET left_at = sqlc.arg(now)::timestamptz, has_unpublished_change = true
  WHERE visitors.id IN (
    SELECT stale.id FROM visitors AS stale
    WHERE stale.left_at IS NULL AND stale.last_heartbeat_at <= @cutoff
    FOR NO KEY UPDATE SKIP LOCKED
  )
  RETURNING visitors.id
)
SELECT chats.* FROM chats JOIN expired ON expired.id = chats.visitor_id WHERE chats.status <> 'ended';

-- name: ClaimChangedVisitors :many
WITH claimed AS (
  UPDATE visitors SET has_unpublished_change = false
  WHERE id IN (SELECT id FROM visitors WHERE has_unpublished_change FOR NO KEY UPDATE SKIP LOCKED)
  RETURNING id, workspace_id
)
SELECT workspace_id, array_agg(id)::uuid[] AS visitor_ids FROM claimed GROUP BY workspace_id;

-- name: ListPresentVisitorIDs :many
SELECT id FROM visitors
WHERE workspace_id = @workspace_id AND left_at IS NULL
  AND (arrived_at, id) > (sqlc.arg(after_arrived_at)::timestamptz, sqlc.arg(after_id)::uuid)
ORDER BY arrived_at, id
LIMIT sqlc.arg(row_limit)::integer;

-- name: ListVisitorsByID :many
SELECT sqlc.embed(visitors), chats.id AS chat_id, chats.agent_id AS chat_agent_id
FROM visitors LEFT JOIN chats ON chats.visitor_id = visitors.id AND chats.status <> 'ended'
WHERE visitors.id = ANY(sqlc.arg(ids)::uuid[])
ORDER BY visitors.arrived_at, visitors.id;

-- name: CountPresentVisitors :one
SELECT count(*)::integer FROM visitors WHERE workspace_id = @workspace_id AND left_at IS NULL;

-- name: DeleteVisitorsWithoutChats :exec
DELETE FROM visitors
WHERE left_at <= sqlc.arg(cutoff)::timestamptz AND NOT EXISTS (SELECT FROM chats WHERE chats.visitor_id = visitors.id);

-- name: AddWidgetOrigin :exec
INSERT INTO widget_origins (workspace_id, origin) VALUES (@workspace_id, @origin) ON CONFLICT DO NOTHING;

-- name: DeleteWidgetOrigin :execrows
DELETE FROM widget_origins WHERE workspace_id = @workspace_id AND origin = @origin;

-- name: ListWidgetOrigins :many
SELECT origin FROM widget_origins WHERE workspace_id = @workspace_id ORDER BY origin;
