-- +goose Up
CREATE EXTENSION IF NOT EXISTS btree_gist;

CREATE TABLE bookings (
  -- Also the UID of the calendar event.
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  agent_id uuid NOT NULL REFERENCES users,
  customer_id uuid NOT NULL,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL CHECK (ends_at > starts_at),
  meeting_url text NOT NULL,
  status text NOT NULL DEFAULT 'scheduled' CHECK (status IN ('scheduled', 'rescheduled', 'cancelled')),
  cancel_reason text CHECK ((cancel_reason IS NOT NULL) = (status = 'cancelled')),
  -- A calendar applies an update only from the same organizer and with a higher sequence number.
  organizer_address text NOT NULL,
  sequence_number integer NOT NULL DEFAULT 0,
  idempotency_key text NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (idempotency_key, agent_id, workspace_id),
  CONSTRAINT bookings_customer_fkey FOREIGN KEY (customer_id, workspace_id) REFERENCES customers (id, workspace_id),
  -- This spans workspaces, because one person attends one meeting at a time.
  CONSTRAINT bookings_overlap_exclusion
    EXCLUDE USING gist (agent_id WITH =, tstzrange(starts_at, ends_at) WITH &&) WHERE (status <> 'cancelled')
);
CREATE INDEX bookings_calendar_index ON bookings (agent_id, starts_at);
CREATE INDEX bookings_creation_index ON bookings (agent_id, workspace_id, created_at);

CREATE VIEW booking_details AS
SELECT bookings.id, bookings.workspace_id, bookings.agent_id, bookings.customer_id, bookings.starts_at, bookings.ends_at,
  bookings.meeting_url, bookings.status, bookings.cancel_reason, bookings.organizer_address, bookings.sequence_number,
  bookings.idempotency_key, customers.name AS customer_name, customers.email AS customer_email,
  customers.organization AS customer_organization
FROM bookings JOIN customers ON customers.id = bookings.customer_id;
