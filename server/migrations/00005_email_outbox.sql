-- +goose Up
CREATE TABLE outbound_emails (
  id uuid PRIMARY KEY,
  -- NULL for account email, such as a password reset.
  workspace_id uuid REFERENCES workspaces ON DELETE CASCADE,
  -- The Message-ID header, without angle brackets.
  message_id text NOT NULL UNIQUE,
  sender_address text NOT NULL,
  -- An email.Message as JSON. It can hold a secret link, so it is erased when the email is sent or fails.
  encrypted_content bytea,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'sent', 'failed')),
  attempt_count integer NOT NULL DEFAULT 0,
  next_attempt_at timestamptz NOT NULL,
  -- Why the latest attempt failed. Empty during an attempt.
  last_error text NOT NULL DEFAULT ''
);
CREATE INDEX outbound_emails_pending_index ON outbound_emails (next_attempt_at) WHERE status = 'pending';
CREATE INDEX outbound_emails_account_index ON outbound_emails (next_attempt_at) WHERE workspace_id IS NULL;
