package workspace

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/apperror"
	"github.com/covedesk/covedesk/server/internal/event"
	"github.com/covedesk/covedesk/server/internal/workspace/store"
)

// ListMemberships returns the workspaces that a user belongs to.
func (s *Service) ListMemberships(ctx context.Context, userID uuid.UUID) ([]api.Membership, error) {
	rows, err := s.queries.ListMemberships(ctx, userID)
	if err != nil {
		return nil, fmt.Errorf("list memberships of user %s: %w", userID, err)
	}
	memberships := make([]api.Membership, len(rows))
	for index, row := range rows {
		memberships[index] = api.Membership{
			WorkspaceID:       row.WorkspaceID,
			WorkspaceName:     row.WorkspaceName,
			WorkspaceTimezone: row.WorkspaceTimezone,
			UserID:            row.UserID,
			Role:              api.Role(row.Role),
			CapacityCap:       row.CapacityCap,
			Online:            row.Online,
		}
	}
	return memberships, nil
}

// ListMembers returns the workspace's agents and admins, by name.
func (s *Service) ListMembers(ctx context.Context, workspaceID uuid.UUID) ([]api.Member, error) {
	rows, err := s.queries.ListMembers(ctx, workspaceID)
	if err != nil {
		return nil, fmt.Errorf("list members of workspace %s: %w", workspaceID, err)
	}
	members := make([]api.Member, len(rows))
	for index, row := range rows {
		members[index] = api.Member{
			UserID:      row.UserID,
			DisplayName: row.DisplayName,
			Email:       row.Email,
			Role:        api.Role(row.Role),
			CapacityCap: row.CapacityCap,
			Online:      row.Online,
		}
	}
	return members, nil
}

// AddMember gives a user access to the workspace. An existing member keeps their role.
func (s *Service) AddMember(ctx context.Context, workspaceID, userID uuid.UUID, role api.Role) error {
	if err := validateRole(role); err != nil {
		return err
	}
	return s.queries.CreateMembership(ctx, store.CreateMembershipParams{WorkspaceID: workspaceID, UserID: userID, Role: string(role)})
}

// UpdateMemberRole changes a member's role.
func (s *Service) UpdateMemberRole(ctx context.Context, workspaceID, userID uuid.UUID, role api.Role) error {
	if err := validateRole(role); err != nil {
		return err
	}
	rowCount, err := s.queries.UpdateMemberRole(ctx, store.UpdateMemberRoleParams{WorkspaceID: workspaceID, UserID: userID, Role: string(role)})
	if err == nil && rowCount == 0 {
		return apperror.NewNotFound("member", userID)
	}
	return err
}

// LockMembership waits for the transactions that assign something to the member, and delays later ones
// until the transaction of ctx ends.
func (s *Service) LockMembership(ctx context.Context, workspaceID, userID uuid.UUID) error {
	return s.queries.LockMembership(ctx, store.LockMembershipParams{WorkspaceID: workspaceID, UserID: userID})
}

// DeleteMembership ends a member's access and closes their sockets in the workspace.
func (s *Service) DeleteMembership(ctx context.Context, workspaceID, userID uuid.UUID) error {
	rowCount, err := s.queries.DeleteMembership(ctx, store.DeleteMembershipParams{WorkspaceID: workspaceID, UserID: userID})
	if err != nil {
		return fmt.Errorf("delete membership of user %s: %w", userID, err)
	}
	if rowCount == 0 {
		return apperror.NewNotFound("member", userID)
	}
	s.Events.Disconnect(ctx, event.GetMemberRoom(workspaceID, userID), "not_a_member")
	s.publishChange(ctx, workspaceID)
	return nil
}

func validateRole(role api.Role) error {
	if !role.Valid() {
		return apperror.NewInvalid("role", "must be agent or admin, got %q", role)
	}
	return nil
}
