-- name: GetPrefs :one
SELECT * FROM notification_prefs WHERE user_id = @user_id;

-- name: GetUserSettings :one
SELECT locale, timezone FROM users WHERE id = @id;

-- name: LockUser :exec
SELECT id FROM users WHERE id = @id FOR NO KEY UPDATE;

-- name: UpsertPrefs :exec
INSERT INTO notification_prefs (
  user_id, assigned, replied, mentioned, sla_risk, new_chat,
  has_quiet_hours, quiet_start, quiet_end, quiet_weekdays, pinned_timezone, paused_until
) VALUES (
  @user_id, @assigned, @replied, @mentioned, @sla_risk, @new_chat,
  @has_quiet_hours, @quiet_start, @quiet_end, @quiet_weekdays, @pinned_timezone, @paused_until
)
ON CONFLICT (user_id) DO UPDATE SET
  assigned = excluded.assigned, replied = excluded.replied, mentioned = excluded.mentioned,
  sla_risk = excluded.sla_risk, new_chat = excluded.new_chat, has_quiet_hours = excluded.has_quiet_hours,
  quiet_start = excluded.quiet_start, quiet_end = excluded.quiet_end, quiet_weekdays = excluded.quiet_weekdays,
  pinned_timezone = excluded.pinned_timezone, paused_until = excluded.paused_until;

-- name: ListPrefsOfBackgroundUsers :many
SELECT sqlc.embed(notification_prefs), users.locale, users.timezone
FROM notification_prefs
JOIN users ON users.id = notification_prefs.user_id
WHERE users.id = ANY(@user_ids::uuid[])
  AND NOT EXISTS (
    SELECT FROM foreground_sockets
    JOIN sessions ON sessions.id = foreground_sockets.session_id
    WHERE sessions.user_id = users.id AND foreground_sockets.workspace_id = @workspace_id AND foreground_sockets.expires_at > @now
  );
