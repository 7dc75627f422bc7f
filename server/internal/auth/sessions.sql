-- name: CreateSession :one
INSERT INTO sessions (user_id, device_name, platform, created_at, last_seen_at, expires_at)
VALUES (@user_id, @device_name, @platform, @now, @now, @expires_at)
RETURNING id;

-- name: GetSessionWithRole :one
SELECT sessions.user_id, sessions.created_at, sessions.last_seen_at, sessions.expires_at, users.display_name, memberships.role
FROM sessions
JOIN users ON users.id = sessions.user_id
LEFT JOIN memberships ON memberships.user_id = sessions.user_id AND memberships.workspace_id = @workspace_id
WHERE sessions.id = @id;

-- name: RecordSessionActivity :exec
UPDATE sessions SET last_seen_at = @now, expires_at = @expires_at
WHERE id = @id AND last_seen_at = @previous_seen_at;

-- name: ListSessions :many
SELECT id, device_name, platform, last_seen_at FROM sessions
WHERE user_id = @user_id AND expires_at > @now
ORDER BY last_seen_at DESC, id;

-- name: DeleteSession :execrows
DELETE FROM sessions WHERE id = @id AND user_id = @user_id;

-- name: DeleteOtherSessions :many
DELETE FROM sessions WHERE user_id = @user_id AND id <> @kept_session_id RETURNING id;

-- name: DeleteOldSessions :exec
DELETE FROM sessions WHERE created_at <= @created_before;

-- name: CreateChallenge :one
INSERT INTO sign_in_challenges (user_id, device_name, platform, expires_at)
VALUES (@user_id, @device_name, @platform, @expires_at)
RETURNING id;

-- name: GetChallenge :one
SELECT * FROM sign_in_challenges WHERE id = @id;

-- name: DeleteChallenge :execrows
DELETE FROM sign_in_challenges WHERE id = @id;

-- name: DeleteUserChallenges :exec
DELETE FROM sign_in_challenges WHERE user_id = @user_id;

-- name: DeleteExpiredChallenges :exec
DELETE FROM sign_in_challenges WHERE expires_at <= @now;
