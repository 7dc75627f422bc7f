-- +goose Up
CREATE TABLE attachments (
  -- Also the key of the content in STORAGE_URL.
  id uuid PRIMARY KEY,
  workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  -- NULL for a customer's file.
  uploader_id uuid REFERENCES users,
  name text NOT NULL,
  mime text NOT NULL,
  size_bytes bigint NOT NULL,
  -- True once a message refers to the file.
  is_claimed boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL
);
CREATE INDEX attachments_unclaimed_index ON attachments (created_at) WHERE NOT is_claimed;
