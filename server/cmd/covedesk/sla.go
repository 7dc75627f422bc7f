package main

import "github.com/spf13/cobra"

func (c *commandLine) newSLACommand() *cobra.Command {
	return newCommandGroup("sla", "Manage reply targets")
}
