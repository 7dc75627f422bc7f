-- name: CreateAttachment :one
INSERT INTO attachments (id, workspace_id, uploader_id, name, mime, size_bytes, created_at)
VALUES ($1, $2, $3, $4, $5, $6, $7)
RETURNING *;

-- name: GetAttachment :one
SELECT * FROM attachments WHERE id = $1;

-- name: ListAttachments :many
SELECT * FROM attachments WHERE workspace_id = @workspace_id AND id = ANY(@ids::uuid[]);

-- name: ClaimAttachments :many
UPDATE attachments SET is_claimed = true
WHERE workspace_id = @workspace_id
  AND id = ANY(@ids::uuid[])
  AND uploader_id IS NOT DISTINCT FROM sqlc.narg(uploader_id)::uuid
  AND NOT is_claimed
  AND created_at >= @created_since
RETURNING *;

-- name: SetThumbnail :one
UPDATE attachments SET thumbnail_mime = @thumbnail_mime, thumbnail_size_bytes = @thumbnail_size_bytes WHERE id = @id
RETURNING *;

-- name: DeleteUnclaimedAttachments :many
DELETE FROM attachments
WHERE id IN (
  SELECT unclaimed.id FROM attachments AS unclaimed
  WHERE NOT unclaimed.is_claimed AND unclaimed.created_at < @created_before
  LIMIT @batch_size::bigint
  FOR UPDATE SKIP LOCKED
)
RETURNING id;
