-- +goose Up
ALTER TABLE attachments
  -- NULL until the thumbnail is first requested. Empty if the file itself is served as its thumbnail.
  ADD COLUMN thumbnail_mime text,
  ADD COLUMN thumbnail_size_bytes bigint NOT NULL DEFAULT 0;
