package workspace

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/apperror"
	"github.com/covedesk/covedesk/server/internal/database"
	"github.com/covedesk/covedesk/server/internal/textinput"
	"github.com/covedesk/covedesk/server/internal/workspace/store"
)

// ListGroups returns the workspace's groups, by name.
func (s *Service) ListGroups(ctx context.Context, workspaceID uuid.UUID) ([]api.Group, error) {
	rows, err := s.queries.ListGroups(ctx, workspaceID)
	if err != nil {
		return nil, fmt.Errorf("list groups of workspace %s: %w", workspaceID, err)
	}
	groups := make([]api.Group, len(rows))
	for index, row := range rows {
		groups[index] = convertGroup(row)
	}
	return groups, nil
}

// GetGroupByName returns the group with the given name, in any letter case.
func (s *Service) GetGroupByName(ctx context.Context, workspaceID uuid.UUID, name string) (api.Group, error) {
	row, err := s.queries.GetGroupByName(ctx, store.GetGroupByNameParams{WorkspaceID: workspaceID, Name: textinput.NormalizeLine(name)})
	if database.IsNoRows(err) {
		return api.Group{}, apperror.NewNotFound("group", name)
	}
	return convertGroup(row), err
}

// CreateGroup adds a group whose name is unique in the workspace.
func (s *Service) CreateGroup(ctx context.Context, workspaceID uuid.UUID, name string) (api.Group, error) {
	name, err := textinput.ParseLine("name", name, maximumNameLength)
	if err != nil {
		return api.Group{}, err
	}
	row, err := s.queries.CreateGroup(ctx, store.CreateGroupParams{WorkspaceID: workspaceID, Name: name})
	if database.IsConstraintViolation(err, "groups_name_key") {
		return api.Group{}, apperror.New(apperror.KindConflict, "group_exists", "group %q already exists", name)
	}
	return convertGroup(row), err
}

// DeleteGroup removes a group. Its tickets and macros remain, without the group.
func (s *Service) DeleteGroup(ctx context.Context, workspaceID, groupID uuid.UUID) error {
	return s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		// A received email locks its mailbox, its ticket and then the group. The foreign keys would clear
		// these rows in the opposite order, which can deadlock.
		if err := s.queries.ClearMailboxGroup(ctx, store.ClearMailboxGroupParams{WorkspaceID: workspaceID, GroupID: groupID}); err != nil {
			return fmt.Errorf("clear group %s from mailboxes: %w", groupID, err)
		}
		if err := s.queries.ClearTicketGroup(ctx, store.ClearTicketGroupParams{WorkspaceID: workspaceID, GroupID: groupID}); err != nil {
			return fmt.Errorf("clear group %s from tickets: %w", groupID, err)
		}
		s.publishChange(ctx, workspaceID)
		return s.queries.DeleteGroup(ctx, store.DeleteGroupParams{WorkspaceID: workspaceID, ID: groupID})
	})
}

func convertGroup(row store.Group) api.Group {
	return api.Group{ID: row.ID, WorkspaceID: row.WorkspaceID, Name: row.Name}
}
