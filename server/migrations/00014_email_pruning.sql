-- +goose Up
-- True for account emails and booking invitations, and false for ticket replies.
ALTER TABLE outbound_emails ADD COLUMN is_automatic boolean NOT NULL DEFAULT false;
UPDATE outbound_emails SET is_automatic = true
WHERE NOT EXISTS (SELECT FROM messages WHERE messages.outbound_email_id = outbound_emails.id);

-- Omits the sent replies, which are most rows and are never pruned.
DROP INDEX outbound_emails_account_index;
CREATE INDEX outbound_emails_pruning_index ON outbound_emails (next_attempt_at) WHERE is_automatic OR status = 'failed';
