package main

import (
	"context"

	"github.com/spf13/cobra"

	"github.com/covedesk/covedesk/server/api"
)

func (c *commandLine) newWorkspaceCommand() *cobra.Command {
	return newCommandGroup("workspace", "Create and list workspaces", c.newWorkspaceCreateCommand(), c.newWorkspaceListCommand())
}

func (c *commandLine) newWorkspaceCreateCommand() *cobra.Command {
	command := &cobra.Command{Use: "create NAME", Short: "Create a workspace and print its id", Args: cobra.ExactArgs(1)}
	timezone := command.Flags().String("timezone", "", "IANA timezone of the working hours, such as Europe/Berlin (required)")
	locale := command.Flags().String("locale", "en", "language of emails to customers: en, es, fr, pt, de, it, ja, ko, zh-Hans, zh-Hant or ar")
	cobra.CheckErr(command.MarkFlagRequired("timezone"))
	return c.bindAction(command, func(ctx context.Context, run invocation) error {
		created, err := run.Workspaces.CreateWorkspace(ctx, run.arguments[0], *timezone, api.Locale(*locale))
		if err != nil {
			return err
		}
		return run.printLine("%s", created.ID)
	})
}

func (c *commandLine) newWorkspaceListCommand() *cobra.Command {
	return c.bindAction(&cobra.Command{Use: "list", Short: "List workspaces"}, func(ctx context.Context, run invocation) error {
		workspaces, err := run.Workspaces.ListWorkspaces(ctx)
		if err != nil {
			return err
		}
		rows := [][]string{{"ID", "NAME", "TIMEZONE", "CONTACT PAGE"}}
		for _, workspace := range workspaces {
			rows = append(rows, []string{workspace.ID.String(), workspace.Name, workspace.Timezone, run.Workspaces.GetContactURL(workspace.ID)})
		}
		return run.printTable(rows)
	})
}
