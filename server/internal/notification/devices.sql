-- name: LockMembershipKey :execrows
SELECT FROM memberships WHERE workspace_id = @workspace_id AND user_id = @user_id FOR KEY SHARE;

-- name: DeleteSessionPushToken :exec
DELETE FROM push_tokens WHERE session_id = @session_id;

-- name: DeletePushToken :exec
DELETE FROM push_tokens WHERE token = @token;

-- name: UpsertPushToken :exec
INSERT INTO push_tokens (session_id, workspace_id, user_id, token, app_id)
VALUES (@session_id, @workspace_id, @user_id, @token, @app_id)
ON CONFLICT (token) DO UPDATE SET
  session_id = excluded.session_id, workspace_id = excluded.workspace_id, user_id = excluded.user_id, app_id = excluded.app_id;

-- name: GetPushRegistration :one
SELECT token, workspace_id FROM push_tokens WHERE session_id = @session_id;

-- name: UpsertForegroundSocket :exec
INSERT INTO foreground_sockets (socket_id, session_id, workspace_id, expires_at)
SELECT @socket_id, sessions.id, @workspace_id, @expires_at FROM sessions WHERE sessions.id = @session_id
ON CONFLICT (socket_id) DO UPDATE SET expires_at = excluded.expires_at;

-- name: DeleteForegroundSocket :exec
DELETE FROM foreground_sockets WHERE socket_id = @socket_id;

-- name: DeleteExpiredForegroundSockets :exec
DELETE FROM foreground_sockets WHERE expires_at <= @now;

-- name: ListDevices :many
-- A token or a foreground socket counts only in the workspace that the device has open.
SELECT sessions.id AS session_id, sessions.platform,
  coalesce(push_tokens.token, '')::text AS token, coalesce(push_tokens.app_id, '')::text AS app_id,
  EXISTS (
    SELECT FROM foreground_sockets
    WHERE foreground_sockets.session_id = sessions.id AND foreground_sockets.workspace_id = @workspace_id
      AND foreground_sockets.expires_at > @now
  ) AS is_foreground
FROM sessions
LEFT JOIN push_tokens ON push_tokens.session_id = sessions.id AND push_tokens.workspace_id = @workspace_id
WHERE sessions.user_id = @user_id AND sessions.expires_at > @now;
