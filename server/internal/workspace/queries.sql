-- name: CreateWorkspace :one
INSERT INTO workspaces (name, timezone, locale, working_hours)
VALUES (@name, @timezone, @locale, @working_hours)
RETURNING *;

-- name: GetWorkspace :one
SELECT * FROM workspaces WHERE id = @id;

-- name: ListWorkspaces :many
SELECT * FROM workspaces ORDER BY name, id;

-- name: UpdateWorkingHours :exec
UPDATE workspaces SET timezone = @timezone, working_hours = @working_hours WHERE id = @id;

-- name: ListMemberships :many
SELECT memberships.*, workspaces.name AS workspace_name, workspaces.timezone AS workspace_timezone
FROM memberships JOIN workspaces ON workspaces.id = memberships.workspace_id
WHERE user_id = @user_id
ORDER BY lower(workspaces.name), workspaces.id;

-- name: ListMembers :many
SELECT memberships.*, users.display_name, users.email
FROM memberships JOIN users ON users.id = memberships.user_id
WHERE workspace_id = @workspace_id
ORDER BY lower(users.display_name), users.id;

-- name: CreateMembership :exec
INSERT INTO memberships (workspace_id, user_id, role) VALUES (@workspace_id, @user_id, @role)
ON CONFLICT DO NOTHING;

-- name: UpdateMemberRole :execrows
UPDATE memberships SET role = @role WHERE workspace_id = @workspace_id AND user_id = @user_id;

-- name: LockMembership :exec
SELECT FROM memberships WHERE workspace_id = @workspace_id AND user_id = @user_id FOR UPDATE;

-- name: DeleteMembership :execrows
DELETE FROM memberships WHERE workspace_id = @workspace_id AND user_id = @user_id;

-- name: ListGroups :many
SELECT * FROM groups WHERE workspace_id = @workspace_id ORDER BY lower(name);

-- name: GetGroupByName :one
SELECT * FROM groups WHERE workspace_id = @workspace_id AND lower(name) = lower(@name);

-- name: CreateGroup :one
INSERT INTO groups (workspace_id, name) VALUES (@workspace_id, @name) RETURNING *;

-- name: ClearMailboxGroup :exec
UPDATE mailboxes SET default_group_id = NULL WHERE workspace_id = @workspace_id AND default_group_id = sqlc.arg(group_id)::uuid;

-- name: ClearTicketGroup :exec
UPDATE tickets SET group_id = NULL, version = version + 1 WHERE workspace_id = @workspace_id AND group_id = sqlc.arg(group_id)::uuid;

-- name: DeleteGroup :exec
WITH updated_macros AS (
  UPDATE macros SET actions = actions - 'groupId'
  WHERE macros.workspace_id = @workspace_id AND (actions ->> 'groupId')::uuid = sqlc.arg(id)::uuid
)
DELETE FROM groups WHERE groups.workspace_id = @workspace_id AND groups.id = @id;

-- name: ListMacros :many
SELECT * FROM macros WHERE workspace_id = @workspace_id ORDER BY shortcut;

-- name: CreateMacro :exec
INSERT INTO macros (id, workspace_id, shortcut, body, actions) VALUES (@id, @workspace_id, @shortcut, @body, @actions);

-- name: DeleteMacro :execrows
DELETE FROM macros WHERE workspace_id = @workspace_id AND shortcut = @shortcut;
