-- +goose Up
CREATE TABLE crash_reports (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  error_type text NOT NULL,
  stack_frames text[] NOT NULL,
  app_version text NOT NULL,
  platform text NOT NULL,
  created_at timestamptz NOT NULL
);
