package main

import "github.com/spf13/cobra"

func (c *commandLine) newMailboxCommand() *cobra.Command {
	return newCommandGroup("mailbox", "Manage support mailboxes")
}
