package main

import (
	"context"
	"strings"

	"github.com/spf13/cobra"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/membership"
)

func (c *commandLine) newMemberCommand() *cobra.Command {
	return newCommandGroup("member", "Manage a workspace's agents and admins",
		c.newMemberInviteCommand(),
		c.bindWorkspaceAction(&cobra.Command{Use: "list", Short: "List members"}, listMembers),
		c.bindWorkspaceAction(&cobra.Command{Use: "set-role EMAIL ROLE", Short: "Make a member an agent or an admin", Args: cobra.ExactArgs(2)}, setMemberRole),
		c.bindWorkspaceAction(&cobra.Command{Use: "remove EMAIL", Short: "End a member's access, unassign their tickets and cancel their future meetings", Args: cobra.ExactArgs(1)}, removeMember),
	)
}

func (c *commandLine) newMemberInviteCommand() *cobra.Command {
	command := &cobra.Command{Use: "invite EMAIL", Short: "Add a member and email the link that sets their first password", Args: cobra.ExactArgs(1)}
	displayName := command.Flags().String("name", "", "full name; required for a new account")
	role := command.Flags().String("role", string(api.RoleAgent), "agent or admin")
	return c.bindWorkspaceAction(command, func(ctx context.Context, run invocation) error {
		invitation := membership.Invitation{Email: run.arguments[0], DisplayName: *displayName, Role: parseRole(*role)}
		if err := run.Memberships.InviteMember(ctx, run.workspace, invitation); err != nil {
			return err
		}
		return run.printLine("Invited %s. The running server sends the email.", run.arguments[0])
	})
}

func listMembers(ctx context.Context, run invocation) error {
	members, err := run.Workspaces.ListMembers(ctx, run.workspace.ID)
	if err != nil {
		return err
	}
	rows := [][]string{{"EMAIL", "NAME", "ROLE"}}
	for _, member := range members {
		rows = append(rows, []string{member.Email, member.DisplayName, string(member.Role)})
	}
	return run.printTable(rows)
}

func setMemberRole(ctx context.Context, run invocation) error {
	user, err := run.Auth.GetUserByEmail(ctx, run.arguments[0])
	if err != nil {
		return err
	}
	role := parseRole(run.arguments[1])
	if err := run.Workspaces.UpdateMemberRole(ctx, run.workspace.ID, user.ID, role); err != nil {
		return err
	}
	return run.printLine("%s is now an %s.", user.Email, role)
}

func removeMember(ctx context.Context, run invocation) error {
	user, err := run.Auth.GetUserByEmail(ctx, run.arguments[0])
	if err != nil {
		return err
	}
	if err := run.Memberships.RemoveMember(ctx, run.workspace.ID, user.ID); err != nil {
		return err
	}
	return run.printLine("Removed %s from %s.", user.Email, run.workspace.Name)
}

func parseRole(text string) api.Role {
	return api.Role(strings.ToLower(strings.TrimSpace(text)))
}
