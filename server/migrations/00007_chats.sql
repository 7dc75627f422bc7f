-- +goose Up
CREATE TABLE widget_origins (
  workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  origin text NOT NULL,
  PRIMARY KEY (workspace_id, origin)
);

CREATE TABLE visitors (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  page_url text NOT NULL,
  country text NOT NULL,
  -- name and email are unverified, and empty for an anonymous visitor.
  name text NOT NULL DEFAULT '',
  email text NOT NULL DEFAULT '',
  customer_id uuid,
  arrived_at timestamptz NOT NULL,
  -- Not indexed, so that a heartbeat is a heap-only update.
  last_heartbeat_at timestamptz NOT NULL,
  -- NULL while the visitor is present.
  left_at timestamptz,
  -- Whether the next visitor:update batch includes the row.
  has_unpublished_change boolean NOT NULL DEFAULT true,
  UNIQUE (workspace_id, id),
  FOREIGN KEY (workspace_id, customer_id) REFERENCES customers (workspace_id, id) ON DELETE SET NULL (customer_id)
) WITH (fillfactor = 70);
CREATE INDEX visitors_present_index ON visitors (workspace_id, arrived_at, id) WHERE left_at IS NULL;
CREATE INDEX visitors_unpublished_index ON visitors (id) WHERE has_unpublished_change;

CREATE TABLE chats (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  queue_order bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
  workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  visitor_id uuid NOT NULL,
  agent_id uuid,
  status text NOT NULL DEFAULT 'queued' CHECK (status IN ('queued', 'active', 'ended')),
  is_proactive boolean NOT NULL,
  -- Whether an agent started the chat or has written in it.
  is_answered boolean NOT NULL,
  started_at timestamptz NOT NULL,
  assigned_at timestamptz,
  -- When a routed chat returns to the queue. NULL once its agent opens or answers it.
  open_due_at timestamptz,
  message_count integer NOT NULL DEFAULT 0,
  -- The last message that the agent has read, and the last that they were notified of.
  read_sequence integer NOT NULL DEFAULT 0,
  notified_sequence integer NOT NULL DEFAULT 0,
  ticket_id uuid,
  version integer NOT NULL DEFAULT 1,
  CONSTRAINT chats_active_agent_check CHECK (status <> 'active' OR agent_id IS NOT NULL),
  FOREIGN KEY (workspace_id, visitor_id) REFERENCES visitors (workspace_id, id) ON DELETE CASCADE,
  FOREIGN KEY (workspace_id, agent_id) REFERENCES memberships (workspace_id, user_id) ON DELETE SET NULL (agent_id),
  FOREIGN KEY (workspace_id, ticket_id) REFERENCES tickets (workspace_id, id) ON DELETE SET NULL (ticket_id)
);
CREATE UNIQUE INDEX chats_open_visitor_key ON chats (visitor_id) WHERE status <> 'ended';
CREATE INDEX chats_open_index ON chats (workspace_id, status, agent_id) WHERE status <> 'ended';
CREATE INDEX chats_visitor_index ON chats (visitor_id, queue_order);
CREATE INDEX chats_agent_index ON chats (workspace_id, agent_id, assigned_at);

CREATE TABLE chat_messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  chat_id uuid NOT NULL REFERENCES chats ON DELETE CASCADE,
  sequence integer NOT NULL,
  -- NULL for the visitor's messages.
  author_id uuid REFERENCES users,
  author_name text NOT NULL,
  body text NOT NULL,
  idempotency_key text NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (chat_id, sequence),
  UNIQUE (chat_id, idempotency_key)
);
