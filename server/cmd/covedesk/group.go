package main

import (
	"context"

	"github.com/spf13/cobra"
)

func (c *commandLine) newGroupCommand() *cobra.Command {
	return newCommandGroup("group", "Manage a workspace's groups",
		c.bindWorkspaceAction(&cobra.Command{Use: "add NAME", Short: "Add a group", Args: cobra.ExactArgs(1)}, addGroup),
		c.bindWorkspaceAction(&cobra.Command{Use: "list", Short: "List groups"}, listGroups),
		c.bindWorkspaceAction(&cobra.Command{Use: "remove NAME", Short: "Remove a group; its tickets remain", Args: cobra.ExactArgs(1)}, removeGroup),
	)
}

func addGroup(ctx context.Context, run invocation) error {
	group, err := run.Workspaces.CreateGroup(ctx, run.workspace.ID, run.arguments[0])
	if err != nil {
		return err
	}
	return run.printLine("Added the group %s.", group.Name)
}

func listGroups(ctx context.Context, run invocation) error {
	groups, err := run.Workspaces.ListGroups(ctx, run.workspace.ID)
	if err != nil {
		return err
	}
	rows := [][]string{{"ID", "NAME"}}
	for _, group := range groups {
		rows = append(rows, []string{group.ID.String(), group.Name})
	}
	return run.printTable(rows)
}

func removeGroup(ctx context.Context, run invocation) error {
	group, err := run.Workspaces.GetGroupByName(ctx, run.workspace.ID, run.arguments[0])
	if err != nil {
		return err
	}
	if err := run.Workspaces.DeleteGroup(ctx, run.workspace.ID, group.ID); err != nil {
		return err
	}
	return run.printLine("Removed the group %s.", group.Name)
}
