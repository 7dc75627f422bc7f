package workspace

import (
	"context"
	"encoding/json"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/apperror"
	"github.com/covedesk/covedesk/server/internal/contract"
	"github.com/covedesk/covedesk/server/internal/database"
	"github.com/covedesk/covedesk/server/internal/textinput"
	"github.com/covedesk/covedesk/server/internal/workspace/store"
)

// ListMacros returns the workspace's macros, by shortcut.
func (s *Service) ListMacros(ctx context.Context, workspaceID uuid.UUID) ([]api.Macro, error) {
	rows, err := s.queries.ListMacros(ctx, workspaceID)
	if err != nil {
		return nil, fmt.Errorf("list macros of workspace %s: %w", workspaceID, err)
	}
	macros := make([]api.Macro, len(rows))
	for index, row := range rows {
		macros[index] = api.Macro{ID: row.ID, WorkspaceID: row.WorkspaceID, Shortcut: row.Shortcut, Body: row.Body}
		if err := json.Unmarshal(row.Actions, &macros[index].Actions); err != nil {
			return nil, fmt.Errorf("decode actions of macro %s: %w", row.ID, err)
		}
	}
	return macros, nil
}

// CreateMacro adds a macro whose shortcut is unique in the workspace.
func (s *Service) CreateMacro(ctx context.Context, workspaceID uuid.UUID, shortcut, body string, actions api.TicketChanges) (api.Macro, error) {
	macro := api.Macro{
		ID: uuid.New(), WorkspaceID: workspaceID, Shortcut: normalizeShortcut(shortcut), Body: textinput.NormalizeText(body), Actions: actions,
	}
	if err := contract.ValidateModel(macro); err != nil {
		return api.Macro{}, err
	}
	if actions.Status != nil {
		if err := ValidateRequestedStatus(*actions.Status); err != nil {
			return api.Macro{}, err
		}
	}
	encodedActions, err := json.Marshal(actions)
	if err != nil {
		return api.Macro{}, fmt.Errorf("encode macro actions: %w", err)
	}
	err = s.queries.CreateMacro(ctx, store.CreateMacroParams{
		ID: macro.ID, WorkspaceID: workspaceID, Shortcut: macro.Shortcut, Body: macro.Body, Actions: encodedActions,
	})
	if database.IsConstraintViolation(err, "macros_shortcut_key") {
		return api.Macro{}, apperror.New(apperror.KindConflict, "macro_exists", "macro %q already exists", macro.Shortcut)
	}
	return macro, err
}

// DeleteMacro removes the macro with the given shortcut.
func (s *Service) DeleteMacro(ctx context.Context, workspaceID uuid.UUID, shortcut string) error {
	rowCount, err := s.queries.DeleteMacro(ctx, store.DeleteMacroParams{WorkspaceID: workspaceID, Shortcut: normalizeShortcut(shortcut)})
	if err == nil && rowCount == 0 {
		return apperror.NewNotFound("macro", shortcut)
	}
	return err
}

func normalizeShortcut(shortcut string) string {
	return strings.TrimPrefix(strings.ToLower(strings.TrimSpace(shortcut)), "/")
}
