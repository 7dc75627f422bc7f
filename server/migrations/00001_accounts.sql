-- +goose Up
CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  display_name text NOT NULL,
  locale text NOT NULL,
  timezone text NOT NULL,
  -- NULL until an invited user sets the first password.
  password_hash bytea,
  -- NULL while two-factor sign-in is off.
  encrypted_totp_secret bytea,
  -- A code is accepted only for a later time step than this one.
  last_totp_step bigint NOT NULL DEFAULT 0,
  -- Consecutive wrong codes, over all challenges.
  wrong_code_count integer NOT NULL DEFAULT 0,
  code_locked_until timestamptz
);

-- Revocation deletes the row.
CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  device_name text NOT NULL,
  platform text NOT NULL,
  created_at timestamptz NOT NULL,
  last_seen_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_id_index ON sessions (user_id);

-- A sign-in that passed the password check and awaits the second factor.
CREATE TABLE sign_in_challenges (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  device_name text NOT NULL,
  platform text NOT NULL,
  expires_at timestamptz NOT NULL
);

-- A TOTP secret that no code has confirmed yet.
CREATE TABLE two_factor_enrollments (
  session_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
  encrypted_totp_secret bytea NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TABLE recovery_codes (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  code_hash bytea NOT NULL,
  PRIMARY KEY (user_id, code_hash)
);

-- The links of reset and invitation emails.
CREATE TABLE password_links (
  token_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL,
  -- Setting a password marks all of the user's links.
  is_used boolean NOT NULL DEFAULT false
);
