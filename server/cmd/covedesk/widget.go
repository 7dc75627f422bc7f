package main

import (
	"context"

	"github.com/spf13/cobra"
)

func (c *commandLine) newWidgetCommand() *cobra.Command {
	return newCommandGroup("widget", "Manage the chat widget",
		c.bindWorkspaceAction(&cobra.Command{Use: "add-origin ORIGIN", Short: "Let a site embed the widget", Args: cobra.ExactArgs(1)}, addWidgetOrigin),
		c.bindWorkspaceAction(&cobra.Command{Use: "list-origins", Short: "List the sites that may embed the widget"}, listWidgetOrigins),
		c.bindWorkspaceAction(&cobra.Command{Use: "remove-origin ORIGIN", Short: "Refuse new connections from a site", Args: cobra.ExactArgs(1)}, removeWidgetOrigin),
		c.bindWorkspaceAction(&cobra.Command{Use: "script", Short: "Print the script tag to put on each page"}, printWidgetScript),
	)
}

func addWidgetOrigin(ctx context.Context, run invocation) error {
	origin, err := run.Chats.AddWidgetOrigin(ctx, run.workspace.ID, run.arguments[0])
	if err != nil {
		return err
	}
	return run.printLine("Allowed %s. Put this on each of its pages:\n%s", origin, run.Chats.BuildScriptTag(run.workspace.ID))
}

func listWidgetOrigins(ctx context.Context, run invocation) error {
	origins, err := run.Chats.ListWidgetOrigins(ctx, run.workspace.ID)
	if err != nil {
		return err
	}
	rows := [][]string{{"ORIGIN"}}
	for _, origin := range origins {
		rows = append(rows, []string{origin})
	}
	return run.printTable(rows)
}

func removeWidgetOrigin(ctx context.Context, run invocation) error {
	origin, err := run.Chats.DeleteWidgetOrigin(ctx, run.workspace.ID, run.arguments[0])
	if err != nil {
		return err
	}
	return run.printLine("Removed %s.", origin)
}

func printWidgetScript(_ context.Context, run invocation) error {
	return run.printLine("%s", run.Chats.BuildScriptTag(run.workspace.ID))
}
