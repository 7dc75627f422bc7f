package main

import "github.com/spf13/cobra"

func (c *commandLine) newWidgetCommand() *cobra.Command {
	return newCommandGroup("widget", "Manage the chat widget")
}
