-- +goose Up
-- A user without a row has the default preferences.
CREATE TABLE notification_prefs (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  assigned boolean NOT NULL,
  replied boolean NOT NULL,
  mentioned boolean NOT NULL,
  sla_risk boolean NOT NULL,
  new_chat boolean NOT NULL,
  -- The times are kept while quiet hours are off, so that switching them on restores the window.
  has_quiet_hours boolean NOT NULL,
  quiet_start text NOT NULL,
  quiet_end text NOT NULL,
  quiet_weekdays text[] NOT NULL,
  -- NULL while quiet hours follow users.timezone, which a device updates when its own zone changes.
  pinned_timezone text,
  paused_until timestamptz
);

CREATE TABLE notifications (
  id uuid PRIMARY KEY,
  workspace_id uuid NOT NULL,
  user_id uuid NOT NULL,
  kind text NOT NULL,
  actor_name text NOT NULL,
  ticket_id uuid,
  ticket_number integer NOT NULL,
  subject text NOT NULL,
  chat_id uuid,
  excerpt text NOT NULL,
  -- Why it was not pushed on arrival: quiet_hours, paused, or empty.
  quiet_reason text NOT NULL,
  is_read boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  FOREIGN KEY (workspace_id, user_id) REFERENCES memberships ON DELETE CASCADE
);
CREATE INDEX notifications_list_index ON notifications (workspace_id, user_id, created_at DESC, id DESC);
CREATE INDEX notifications_unread_index ON notifications (user_id, workspace_id) WHERE NOT is_read;
CREATE INDEX notifications_created_at_index ON notifications (created_at);

CREATE TABLE push_tokens (
  session_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
  workspace_id uuid NOT NULL,
  user_id uuid NOT NULL,
  token text NOT NULL UNIQUE,
  app_id text NOT NULL,
  FOREIGN KEY (workspace_id, user_id) REFERENCES memberships ON DELETE CASCADE
);

-- The app renews its row while it is open, so the row of a crashed instance or a lost connection expires.
CREATE TABLE foreground_sockets (
  socket_id text PRIMARY KEY,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX foreground_sockets_session_id_index ON foreground_sockets (session_id);

-- The outbox: one row per notification and device, deleted once it is delivered or dropped.
CREATE TABLE pending_pushes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  notification_id uuid NOT NULL REFERENCES notifications ON DELETE CASCADE,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  attempt_count integer NOT NULL DEFAULT 0,
  next_attempt_at timestamptz NOT NULL,
  was_sent_over_socket boolean NOT NULL DEFAULT false,
  UNIQUE (notification_id, session_id)
);
