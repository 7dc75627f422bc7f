-- +goose Up
-- For one page, a lookup per row is faster than a join, and its plan does not depend on row estimates.
CREATE OR REPLACE VIEW ticket_details AS
SELECT tickets.id, tickets.workspace_id, tickets.number, tickets.subject, tickets.status, tickets.priority, tickets.channel,
  tickets.group_id, (SELECT groups.name FROM groups WHERE groups.id = tickets.group_id) AS group_name,
  tickets.assignee_id, (SELECT users.display_name FROM users WHERE users.id = tickets.assignee_id) AS assignee_name,
  tickets.requester_id, tickets.requester_name, requester.email AS requester_email,
  requester.organization AS requester_organization, tickets.follow_up_of_id,
  coalesce((SELECT previous.number FROM tickets AS previous WHERE previous.id = tickets.follow_up_of_id), 0)::integer AS follow_up_of_number,
  tickets.tags, tickets.reader_ids, tickets.sla_due_at, tickets.is_unresolved, tickets.version, tickets.created_at,
  tickets.updated_at
FROM tickets,
  LATERAL (SELECT customers.email, customers.organization FROM customers WHERE customers.id = tickets.requester_id OFFSET 0) AS requester;
