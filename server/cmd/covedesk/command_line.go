package main

import (
	"context"
	"fmt"
	"strings"
	"text/tabwriter"

	"github.com/google/uuid"
	"github.com/spf13/cobra"

	"github.com/covedesk/covedesk/server/internal/services"
	"github.com/covedesk/covedesk/server/internal/workspace"
)

// servicesOpener returns the services and the function that releases them.
type servicesOpener func(ctx context.Context) (*services.Services, func(), error)

type commandLine struct {
	openServices servicesOpener
}

// invocation is one run of a command.
type invocation struct {
	*services.Services
	command   *cobra.Command
	arguments []string
	// workspace is set for a command made with bindWorkspaceAction.
	workspace workspace.Workspace
}

type action func(ctx context.Context, run invocation) error

// bindAction makes command open the services and call perform.
func (c *commandLine) bindAction(command *cobra.Command, perform action) *cobra.Command {
	if command.Args == nil {
		command.Args = cobra.NoArgs
	}
	command.RunE = func(command *cobra.Command, arguments []string) error {
		opened, release, err := c.openServices(command.Context())
		if err != nil {
			return err
		}
		defer release()
		return perform(command.Context(), invocation{Services: opened, command: command, arguments: arguments})
	}
	return command
}

// bindWorkspaceAction is bindAction with a required --workspace flag.
func (c *commandLine) bindWorkspaceAction(command *cobra.Command, perform action) *cobra.Command {
	workspaceText := command.Flags().String("workspace", "", "`ID` of the workspace, as \"covedesk workspace list\" shows it (required)")
	cobra.CheckErr(command.MarkFlagRequired("workspace"))
	return c.bindAction(command, func(ctx context.Context, run invocation) error {
		workspaceID, err := uuid.Parse(strings.TrimSpace(*workspaceText))
		if err != nil {
			return fmt.Errorf("--workspace must be an id from \"covedesk workspace list\", got %q", *workspaceText)
		}
		if run.workspace, err = run.Workspaces.GetWorkspace(ctx, workspaceID); err != nil {
			return err
		}
		return perform(ctx, run)
	})
}

// newCommandGroup returns a command that only holds subcommands, and that fails on an unknown one.
func newCommandGroup(name, description string, subcommands ...*cobra.Command) *cobra.Command {
	group := &cobra.Command{
		Use: name, Short: description, Args: cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error { return command.Help() },
	}
	group.AddCommand(subcommands...)
	return group
}

func (i invocation) printLine(format string, arguments ...any) error {
	_, err := fmt.Fprintf(i.command.OutOrStdout(), format+"\n", arguments...)
	return err
}

// printTable aligns rows under the first one, which holds the column names.
func (i invocation) printTable(rows [][]string) error {
	table := tabwriter.NewWriter(i.command.OutOrStdout(), 0, 0, 2, ' ', 0)
	for _, row := range rows {
		_, _ = fmt.Fprintln(table, strings.Join(row, "\t"))
	}
	return table.Flush()
}
