package main

import (
	"context"

	"github.com/google/uuid"
	"github.com/spf13/cobra"

	"github.com/covedesk/covedesk/server/internal/auth"
)

func (c *commandLine) newUserCommand() *cobra.Command {
	return newCommandGroup("user", "Manage a user's sign-in",
		c.bindUserAction(&cobra.Command{
			Use:   "reset-two-factor EMAIL",
			Short: "Turn off two-factor sign-in for a user who lost their authenticator and recovery codes",
			Long: "Turn off two-factor sign-in, delete the recovery codes and email the user. Sessions stay signed in:\n" +
				"for a lost phone, also run \"covedesk user revoke-sessions\".",
		}, (*auth.Service).ResetTwoFactor, "Turned off two-factor sign-in for %s."),
		c.bindUserAction(&cobra.Command{
			Use:   "revoke-sessions EMAIL",
			Short: "Sign a user out on every device",
		}, (*auth.Service).RevokeAllSessions, "Revoked every session of %s."),
	)
}

// bindUserAction makes command call perform for the user whose email address is its argument.
func (c *commandLine) bindUserAction(command *cobra.Command, perform func(*auth.Service, context.Context, uuid.UUID) error, resultFormat string) *cobra.Command {
	command.Args = cobra.ExactArgs(1)
	return c.bindAction(command, func(ctx context.Context, run invocation) error {
		user, err := run.Auth.GetUserByEmail(ctx, run.arguments[0])
		if err != nil {
			return err
		}
		if err := perform(run.Auth, ctx, user.ID); err != nil {
			return err
		}
		return run.printLine(resultFormat, user.Email)
	})
}
