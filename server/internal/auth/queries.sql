-- name: CreateUser :one
INSERT INTO users (email, display_name, locale, timezone, password_hash)
VALUES (@email, @display_name, @locale, @timezone, @password_hash)
RETURNING *;

-- name: GetUser :one
SELECT * FROM users WHERE id = @id;

-- name: GetUserByEmail :one
SELECT * FROM users WHERE email = @email;

-- name: UpdateUser :one
UPDATE users SET locale = coalesce(sqlc.narg(locale), locale), timezone = coalesce(sqlc.narg(timezone), timezone)
WHERE id = @id
RETURNING *;

-- name: CreateSession :one
INSERT INTO sessions (user_id, device_name, platform, created_at, last_seen_at, expires_at)
VALUES (@user_id, @device_name, @platform, @now, @now, @expires_at)
RETURNING id;

-- name: GetSessionWithRole :one
SELECT sqlc.embed(sessions), users.display_name, memberships.role
FROM sessions
JOIN users ON users.id = sessions.user_id
LEFT JOIN memberships ON memberships.user_id = sessions.user_id AND memberships.workspace_id = @workspace_id
WHERE sessions.id = @id;
