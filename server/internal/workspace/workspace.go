// Package workspace manages workspaces and their members, groups and macros.
package workspace

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/apperror"
	"github.com/covedesk/covedesk/server/internal/database"
	"github.com/covedesk/covedesk/server/internal/platform"
	"github.com/covedesk/covedesk/server/internal/schedule"
	"github.com/covedesk/covedesk/server/internal/textinput"
	"github.com/covedesk/covedesk/server/internal/workspace/store"
)

const maximumNameLength = 80

var defaultWorkingHours = api.WorkingHours{
	"monday":    {"09:00", "17:00"},
	"tuesday":   {"09:00", "17:00"},
	"wednesday": {"09:00", "17:00"},
	"thursday":  {"09:00", "17:00"},
	"friday":    {"09:00", "17:00"},
}

// Workspace is one team's helpdesk.
type Workspace struct {
	ID       uuid.UUID
	Name     string
	Timezone string
	// Locale is the language of text that the server writes to customers.
	Locale       api.Locale
	WorkingHours api.WorkingHours
	// Schedule is WorkingHours in Timezone, parsed.
	Schedule schedule.Weekly
}

// Service implements workspace administration.
type Service struct {
	*platform.Dependencies
	queries *store.Queries
}

// NewService returns a Service.
func NewService(dependencies *platform.Dependencies) *Service {
	return &Service{Dependencies: dependencies, queries: store.New(dependencies.DB)}
}

// CreateWorkspace creates a workspace that works Monday to Friday, 09:00 to 17:00.
func (s *Service) CreateWorkspace(ctx context.Context, name, timezone string, locale api.Locale) (Workspace, error) {
	name, err := textinput.ParseLine("name", name, maximumNameLength)
	if err != nil {
		return Workspace{}, err
	}
	if !locale.Valid() {
		return Workspace{}, apperror.NewInvalid("locale", "must be a supported language, got %q", locale)
	}
	workingHours, err := encodeWorkingHours(timezone, defaultWorkingHours)
	if err != nil {
		return Workspace{}, err
	}
	row, err := s.queries.CreateWorkspace(ctx, store.CreateWorkspaceParams{
		Name: name, Timezone: timezone, Locale: string(locale), WorkingHours: workingHours,
	})
	if err != nil {
		return Workspace{}, fmt.Errorf("create workspace: %w", err)
	}
	return convertWorkspace(row)
}

// GetWorkspace returns the workspace with the given id.
func (s *Service) GetWorkspace(ctx context.Context, workspaceID uuid.UUID) (Workspace, error) {
	row, err := s.queries.GetWorkspace(ctx, workspaceID)
	if database.IsNoRows(err) {
		return Workspace{}, apperror.NewNotFound("workspace", workspaceID)
	}
	if err != nil {
		return Workspace{}, fmt.Errorf("get workspace %s: %w", workspaceID, err)
	}
	return convertWorkspace(row)
}

// ListWorkspaces returns every workspace, by name.
func (s *Service) ListWorkspaces(ctx context.Context) ([]Workspace, error) {
	rows, err := s.queries.ListWorkspaces(ctx)
	if err != nil {
		return nil, fmt.Errorf("list workspaces: %w", err)
	}
	workspaces := make([]Workspace, len(rows))
	for index, row := range rows {
		if workspaces[index], err = convertWorkspace(row); err != nil {
			return nil, err
		}
	}
	return workspaces, nil
}

// UpdateWorkingHours validates and replaces the workspace's timezone and hours.
func (s *Service) UpdateWorkingHours(ctx context.Context, workspaceID uuid.UUID, timezone string, hours api.WorkingHours) error {
	workingHours, err := encodeWorkingHours(timezone, hours)
	if err != nil {
		return err
	}
	return s.queries.UpdateWorkingHours(ctx, store.UpdateWorkingHoursParams{ID: workspaceID, Timezone: timezone, WorkingHours: workingHours})
}

// GetContactURL returns the address of the workspace's public contact page.
func (s *Service) GetContactURL(workspaceID uuid.UUID) string {
	return s.Config.PublicURL + "/contact/" + workspaceID.String()
}

func encodeWorkingHours(timezone string, hours api.WorkingHours) ([]byte, error) {
	if _, err := schedule.ParseWorkingHours(timezone, hours); err != nil {
		return nil, err
	}
	return json.Marshal(hours)
}

func convertWorkspace(row store.Workspace) (Workspace, error) {
	workspace := Workspace{ID: row.ID, Name: row.Name, Timezone: row.Timezone, Locale: api.Locale(row.Locale)}
	err := json.Unmarshal(row.WorkingHours, &workspace.WorkingHours)
	if err != nil {
		return Workspace{}, fmt.Errorf("decode working hours of workspace %s: %w", row.ID, err)
	}
	workspace.Schedule, err = schedule.ParseWorkingHours(row.Timezone, workspace.WorkingHours)
	return workspace, err
}
