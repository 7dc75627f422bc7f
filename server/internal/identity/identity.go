// Package identity describes who makes a request.
package identity

import (
	"github.com/google/uuid"

	"github.com/covedesk/covedesk/server/api"
)

// Actor is an authenticated user. WorkspaceID and Role are zero for operations outside a workspace.
type Actor struct {
	UserID      uuid.UUID
	SessionID   uuid.UUID
	DisplayName string
	WorkspaceID uuid.UUID
	Role        api.Role
}

// IsAdmin reports whether the actor has the admin role in the workspace.
func (a Actor) IsAdmin() bool {
	return a.Role == api.RoleAdmin
}
