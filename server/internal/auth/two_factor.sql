-- name: SaveEnrollment :exec
INSERT INTO two_factor_enrollments (session_id, encrypted_totp_secret, expires_at)
VALUES (@session_id, @encrypted_totp_secret, @expires_at)
ON CONFLICT (session_id) DO UPDATE SET encrypted_totp_secret = excluded.encrypted_totp_secret, expires_at = excluded.expires_at;

-- name: ConsumeEnrollment :one
DELETE FROM two_factor_enrollments WHERE session_id = @session_id AND expires_at > @now RETURNING encrypted_totp_secret;

-- name: DeleteExpiredEnrollments :exec
DELETE FROM two_factor_enrollments WHERE expires_at <= @now;

-- name: SetTOTPSecret :one
UPDATE users SET encrypted_totp_secret = @encrypted_totp_secret, last_totp_step = 0, wrong_code_count = 0, code_locked_until = NULL
WHERE id = @id
RETURNING *;

-- name: SetLastTOTPStep :exec
UPDATE users SET last_totp_step = @last_totp_step WHERE id = @id;

-- name: SetCodeLockout :exec
UPDATE users SET wrong_code_count = @wrong_code_count, code_locked_until = @code_locked_until WHERE id = @id;

-- name: ResetWrongCodeCount :exec
UPDATE users SET wrong_code_count = 0 WHERE id = @id;

-- name: CreateRecoveryCodes :exec
INSERT INTO recovery_codes (user_id, code_hash) SELECT @user_id, unnest(@code_hashes::bytea[]);

-- name: CountRecoveryCodes :one
SELECT count(*) FROM recovery_codes WHERE user_id = @user_id;

-- name: DeleteRecoveryCode :execrows
DELETE FROM recovery_codes WHERE user_id = @user_id AND code_hash = @code_hash;

-- name: DeleteRecoveryCodes :exec
DELETE FROM recovery_codes WHERE user_id = @user_id;
