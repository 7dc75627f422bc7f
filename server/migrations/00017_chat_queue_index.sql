-- +goose Up
CREATE INDEX chats_queue_index ON chats (workspace_id, queue_order) WHERE status = 'queued';
