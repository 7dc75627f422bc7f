-- +goose Up
-- Set during an attempt. It is in PostgreSQL's time, so it does not depend on the clocks of the instances.
ALTER TABLE outbound_emails ADD COLUMN lease_expires_at timestamptz;
