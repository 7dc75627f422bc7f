-- +goose Up
CREATE TABLE mailboxes (
  -- UUIDv7: the lowest id of a workspace is its default sender.
  id uuid PRIMARY KEY,
  workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  address text NOT NULL UNIQUE,
  default_group_id uuid,
  -- Empty for an address whose mail arrives through `covedesk email import`.
  imap_host text NOT NULL,
  imap_port integer NOT NULL,
  imap_security text NOT NULL,
  imap_username text NOT NULL,
  encrypted_imap_password bytea NOT NULL,
  imap_mailbox_name text NOT NULL,
  -- Every message up to last_uid is handled. UIDs are comparable only within one uid_validity.
  uid_validity bigint NOT NULL,
  last_uid bigint NOT NULL,
  -- When the mailbox last had no unhandled message.
  synchronized_at timestamptz NOT NULL,
  -- Cleared by the next successful poll.
  connection_error text NOT NULL DEFAULT '',
  -- Describes the latest message that was skipped.
  message_error text NOT NULL DEFAULT '',
  FOREIGN KEY (workspace_id, default_group_id) REFERENCES groups (workspace_id, id) ON DELETE SET NULL (default_group_id)
);
CREATE INDEX mailboxes_workspace_id_index ON mailboxes (workspace_id);

-- The support address that received each email, from which its ticket is answered.
CREATE TABLE inbound_emails (
  message_id text NOT NULL,
  mailbox_id uuid NOT NULL REFERENCES mailboxes ON DELETE CASCADE,
  PRIMARY KEY (message_id, mailbox_id)
);
