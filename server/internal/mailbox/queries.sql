-- name: SaveMailbox :execrows
-- Saving an address again keeps its progress. Another IMAP mailbox has other UIDs, so it resets uid_validity.
-- An address that had no IMAP mailbox starts at the newest message, like a new one.
INSERT INTO mailboxes (
  id, workspace_id, address, default_group_id, imap_host, imap_port, imap_security, imap_username,
  encrypted_imap_password, imap_mailbox_name, uid_validity, last_uid, synchronized_at
) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13)
ON CONFLICT (address) DO UPDATE
SET default_group_id = excluded.default_group_id, imap_host = excluded.imap_host, imap_port = excluded.imap_port,
  imap_security = excluded.imap_security, imap_username = excluded.imap_username,
  encrypted_imap_password = excluded.encrypted_imap_password, imap_mailbox_name = excluded.imap_mailbox_name,
  connection_error = '',
  last_uid = CASE WHEN mailboxes.imap_host = '' THEN excluded.last_uid ELSE mailboxes.last_uid END,
  synchronized_at = CASE WHEN mailboxes.imap_host = '' THEN excluded.synchronized_at ELSE mailboxes.synchronized_at END,
  uid_validity = CASE
    WHEN mailboxes.imap_host = '' THEN excluded.uid_validity
    WHEN (mailboxes.imap_host, mailboxes.imap_username, mailboxes.imap_mailbox_name)
      = (excluded.imap_host, excluded.imap_username, excluded.imap_mailbox_name) THEN mailboxes.uid_validity
    ELSE 0
  END
WHERE mailboxes.workspace_id = excluded.workspace_id;

-- name: ListMailboxes :many
SELECT sqlc.embed(mailboxes), coalesce(groups.name, '')::text AS default_group_name
FROM mailboxes LEFT JOIN groups ON groups.id = mailboxes.default_group_id
WHERE mailboxes.workspace_id = @workspace_id
ORDER BY mailboxes.id;

-- name: ListIMAPMailboxIDs :many
SELECT id FROM mailboxes WHERE imap_host <> '';

-- name: GetMailbox :one
SELECT * FROM mailboxes WHERE id = @id;

-- name: GetMailboxByAddress :one
SELECT * FROM mailboxes WHERE workspace_id = @workspace_id AND address = @address;

-- name: DeleteMailbox :exec
DELETE FROM mailboxes WHERE id = @id;

-- name: SaveProgress :exec
UPDATE mailboxes SET last_uid = @uid WHERE id = @id AND uid_validity = @uid_validity AND last_uid < @uid;

-- name: FinishPoll :exec
UPDATE mailboxes
SET last_uid = CASE WHEN uid_validity = sqlc.arg(uid_validity) AND last_uid > sqlc.arg(last_uid) THEN last_uid ELSE sqlc.arg(last_uid) END,
  uid_validity = sqlc.arg(uid_validity), synchronized_at = @synchronized_at, connection_error = ''
WHERE id = @id;

-- name: SetConnectionError :exec
UPDATE mailboxes SET connection_error = @connection_error WHERE id = @id;

-- name: SetMessageError :exec
UPDATE mailboxes SET message_error = @message_error WHERE id = @id;

-- name: CreateInboundEmail :exec
INSERT INTO inbound_emails (message_id, mailbox_id) VALUES ($1, $2) ON CONFLICT DO NOTHING;

-- name: HasAccountEmail :one
SELECT EXISTS (SELECT FROM outbound_emails WHERE message_id = ANY(@message_ids::text[]) AND workspace_id IS NULL);

-- name: GetAnsweredWorkspaceID :one
-- Finds the workspace whose email is answered, if that email was sent from the receiving workspace's address.
SELECT outbound_emails.workspace_id::uuid FROM outbound_emails
JOIN mailboxes ON mailboxes.address = lower(outbound_emails.sender_address)
WHERE outbound_emails.message_id = ANY(@message_ids::text[])
  AND mailboxes.workspace_id = @receiving_workspace_id AND outbound_emails.workspace_id <> mailboxes.workspace_id
LIMIT 1;
