package main

import (
	"bufio"
	"cmp"
	"context"
	"errors"
	"time"

	"github.com/spf13/cobra"

	"github.com/covedesk/covedesk/server/internal/mailbox"
)

func (c *commandLine) newMailboxCommand() *cobra.Command {
	return newCommandGroup("mailbox", "Manage support email addresses",
		c.newConnectMailboxCommand(),
		c.bindSaveMailboxAction(&cobra.Command{Use: "add ADDRESS", Short: `Add an address whose mail arrives through "covedesk email import"`}, nil),
		c.bindWorkspaceAction(&cobra.Command{Use: "test ADDRESS", Short: "Test the IMAP connection", Args: cobra.ExactArgs(1)}, checkMailbox),
		c.bindWorkspaceAction(&cobra.Command{Use: "list", Short: "List the addresses with their last error"}, listMailboxes),
		c.bindWorkspaceAction(&cobra.Command{Use: "remove ADDRESS", Short: "Remove an address and keep its tickets", Args: cobra.ExactArgs(1)}, removeMailbox),
	)
}

func (c *commandLine) newConnectMailboxCommand() *cobra.Command {
	command := &cobra.Command{
		Use:   "connect ADDRESS",
		Short: "Connect an IMAP mailbox, or replace its settings",
		Long: "Connect an IMAP mailbox, or replace its settings. The password is the first line of standard input.\n" +
			"Mail that the mailbox already holds is not imported.",
		Example: "  covedesk mailbox connect support@example.com --workspace ID --host imap.example.com < password.txt",
	}
	var settings mailbox.IMAPSettings
	flags := command.Flags()
	flags.StringVar(&settings.Host, "host", "", "host name of the IMAP server (required)")
	flags.IntVar(&settings.Port, "port", 0, "port of the IMAP server (default 993 with tls, otherwise 143)")
	flags.StringVar(&settings.Security, "security", mailbox.SecurityTLS, "tls, starttls, or none for plaintext")
	flags.StringVar(&settings.Username, "username", "", "IMAP user name (default ADDRESS)")
	flags.StringVar(&settings.MailboxName, "imap-mailbox", "", "`name` of the IMAP mailbox to read (default INBOX)")
	cobra.CheckErr(command.MarkFlagRequired("host"))
	return c.bindSaveMailboxAction(command, &settings)
}

func (c *commandLine) bindSaveMailboxAction(command *cobra.Command, imapSettings *mailbox.IMAPSettings) *cobra.Command {
	command.Args = cobra.ExactArgs(1)
	groupName := command.Flags().String("group", "", "`name` of the group for this address's new tickets")
	return c.bindWorkspaceAction(command, func(ctx context.Context, run invocation) error {
		if imapSettings != nil {
			input := bufio.NewScanner(command.InOrStdin())
			if !input.Scan() || input.Text() == "" {
				return errors.New("standard input must hold the IMAP password")
			}
			imapSettings.Password = input.Text()
		}
		settings := mailbox.Settings{Address: run.arguments[0], DefaultGroupName: *groupName, IMAP: imapSettings}
		if err := run.Mailboxes.SaveMailbox(ctx, run.workspace.ID, settings); err != nil {
			return err
		}
		return run.printLine("%s is a support address of %s.", settings.Address, run.workspace.Name)
	})
}

func checkMailbox(ctx context.Context, run invocation) error {
	if err := run.Mailboxes.CheckConnection(ctx, run.workspace.ID, run.arguments[0]); err != nil {
		return err
	}
	return run.printLine("The IMAP connection of %s works.", run.arguments[0])
}

func listMailboxes(ctx context.Context, run invocation) error {
	summaries, err := run.Mailboxes.ListMailboxes(ctx, run.workspace.ID)
	if err != nil {
		return err
	}
	rows := [][]string{{"ADDRESS", "IMAP HOST", "GROUP", "SYNCHRONIZED", "LAST ERROR"}}
	for _, summary := range summaries {
		synchronizedAt := "-"
		if summary.IMAPHost != "" {
			synchronizedAt = summary.SynchronizedAt.Format(time.RFC3339)
		}
		lastError := cmp.Or(summary.ConnectionError, summary.MessageError, "-")
		rows = append(rows, []string{summary.Address, cmp.Or(summary.IMAPHost, "-"), cmp.Or(summary.DefaultGroupName, "-"), synchronizedAt, lastError})
	}
	return run.printTable(rows)
}

func removeMailbox(ctx context.Context, run invocation) error {
	if err := run.Mailboxes.DeleteMailbox(ctx, run.workspace.ID, run.arguments[0]); err != nil {
		return err
	}
	return run.printLine("Removed %s.", run.arguments[0])
}
