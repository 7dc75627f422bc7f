-- +goose Up
CREATE TABLE workspaces (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  timezone text NOT NULL,
  -- The language of text that the server writes to customers.
  locale text NOT NULL,
  working_hours jsonb NOT NULL
);

CREATE TABLE memberships (
  workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  role text NOT NULL CHECK (role IN ('agent', 'admin')),
  capacity_cap integer NOT NULL DEFAULT 4 CHECK (capacity_cap BETWEEN 1 AND 20),
  online boolean NOT NULL DEFAULT false,
  PRIMARY KEY (workspace_id, user_id)
);
CREATE INDEX memberships_user_id_index ON memberships (user_id);

CREATE TABLE groups (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  name text NOT NULL,
  UNIQUE (workspace_id, id)
);
CREATE UNIQUE INDEX groups_name_key ON groups (workspace_id, lower(name));

CREATE TABLE macros (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  shortcut text NOT NULL,
  body text NOT NULL,
  -- A TicketChanges object.
  actions jsonb NOT NULL,
  CONSTRAINT macros_shortcut_key UNIQUE (workspace_id, shortcut)
);
