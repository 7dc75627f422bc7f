-- +goose Up
CREATE TABLE rate_limit_counters (
  -- SHA-256, so that the table holds no email or IP address.
  key_hash bytea PRIMARY KEY,
  attempt_count integer NOT NULL,
  expires_at timestamptz NOT NULL
);
