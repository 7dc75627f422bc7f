package main

import "github.com/spf13/cobra"

func (c *commandLine) newEmailCommand() *cobra.Command {
	return newCommandGroup("email", "Import email")
}
