package main

import "github.com/spf13/cobra"

func (c *commandLine) newUserCommand() *cobra.Command {
	return newCommandGroup("user", "Manage a user's sign-in")
}
