-- +goose Up
-- The booking's latest email. Each email holds the whole event, so it replaces the earlier ones.
ALTER TABLE bookings ADD COLUMN outbound_email_id uuid UNIQUE REFERENCES outbound_emails ON DELETE SET NULL;

-- Set for a notification that opens a customer's page.
ALTER TABLE notifications ADD COLUMN customer_id uuid;
