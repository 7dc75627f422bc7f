-- name: CreateUser :one
INSERT INTO users (email, display_name, locale, timezone, password_hash)
VALUES (@email, @display_name, @locale, @timezone, @password_hash)
RETURNING *;

-- name: GetUser :one
SELECT * FROM users WHERE id = @id;

-- name: LockUser :one
SELECT * FROM users WHERE id = @id FOR NO KEY UPDATE;

-- name: GetUserByEmail :one
SELECT * FROM users WHERE email = @email;

-- name: UpdateUser :one
UPDATE users SET locale = coalesce(sqlc.narg(locale), locale), timezone = coalesce(sqlc.narg(timezone), timezone)
WHERE id = @id
RETURNING *;

-- name: SetPasswordHash :exec
UPDATE users SET password_hash = @password_hash WHERE id = @id;

-- name: CreatePasswordLink :exec
INSERT INTO password_links (token_hash, user_id, expires_at) VALUES (@token_hash, @user_id, @expires_at);

-- name: GetPasswordLink :one
SELECT sqlc.embed(users), password_links.expires_at, password_links.is_used
FROM password_links
JOIN users ON users.id = password_links.user_id
WHERE password_links.token_hash = @token_hash;

-- name: MarkPasswordLinksUsed :exec
UPDATE password_links SET is_used = true WHERE user_id = @user_id;

-- name: DeleteExpiredPasswordLinks :exec
DELETE FROM password_links WHERE expires_at <= @expired_before;
