package main

import (
	"context"
	"encoding/json"
	"strings"

	"github.com/oapi-codegen/nullable"
	"github.com/spf13/cobra"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/textinput"
)

const macroPreviewLength = 50

// macroFlags holds the field changes of `macro add`. An empty value leaves the field unchanged.
type macroFlags struct {
	status    string
	priority  string
	groupName string
	tags      []string
}

func (c *commandLine) newMacroCommand() *cobra.Command {
	return newCommandGroup("macro", "Manage a workspace's macros",
		c.newMacroAddCommand(),
		c.bindWorkspaceAction(&cobra.Command{Use: "list", Short: "List macros"}, listMacros),
		c.bindWorkspaceAction(&cobra.Command{Use: "remove SHORTCUT", Short: "Remove a macro", Args: cobra.ExactArgs(1)}, removeMacro),
	)
}

func (c *commandLine) newMacroAddCommand() *cobra.Command {
	command := &cobra.Command{Use: "add SHORTCUT TEXT", Short: "Add a macro that agents insert by typing /SHORTCUT", Args: cobra.ExactArgs(2)}
	var flags macroFlags
	command.Flags().StringVar(&flags.status, "status", "", "set the status: open, pending or solved")
	command.Flags().StringVar(&flags.priority, "priority", "", "set the priority: low, normal, high or urgent")
	command.Flags().StringVar(&flags.groupName, "group", "", "move the ticket to the group with this name")
	command.Flags().StringSliceVar(&flags.tags, "tags", nil, "add these comma-separated tags")
	return c.bindWorkspaceAction(command, func(ctx context.Context, run invocation) error {
		actions, err := buildMacroActions(ctx, run, flags)
		if err != nil {
			return err
		}
		macro, err := run.Workspaces.CreateMacro(ctx, run.workspace.ID, run.arguments[0], run.arguments[1], actions)
		if err != nil {
			return err
		}
		return run.printLine("Added the macro /%s.", macro.Shortcut)
	})
}

func buildMacroActions(ctx context.Context, run invocation, flags macroFlags) (api.TicketChanges, error) {
	var actions api.TicketChanges
	if flags.status != "" {
		actions.Status = new(api.TicketStatus(strings.ToLower(flags.status)))
	}
	if flags.priority != "" {
		actions.Priority = new(api.TicketPriority(strings.ToLower(flags.priority)))
	}
	if len(flags.tags) > 0 {
		actions.AddedTags = &flags.tags
	}
	if flags.groupName != "" {
		group, err := run.Workspaces.GetGroupByName(ctx, run.workspace.ID, flags.groupName)
		if err != nil {
			return actions, err
		}
		actions.GroupID = nullable.NewNullableWithValue(group.ID)
	}
	return actions, nil
}

func listMacros(ctx context.Context, run invocation) error {
	macros, err := run.Workspaces.ListMacros(ctx, run.workspace.ID)
	if err != nil {
		return err
	}
	rows := [][]string{{"SHORTCUT", "TEXT", "CHANGES"}}
	for _, macro := range macros {
		actions, err := json.Marshal(macro.Actions)
		if err != nil {
			return err
		}
		rows = append(rows, []string{"/" + macro.Shortcut, textinput.TruncateLine(macro.Body, macroPreviewLength), string(actions)})
	}
	return run.printTable(rows)
}

func removeMacro(ctx context.Context, run invocation) error {
	if err := run.Workspaces.DeleteMacro(ctx, run.workspace.ID, run.arguments[0]); err != nil {
		return err
	}
	return run.printLine("Removed the macro.")
}
