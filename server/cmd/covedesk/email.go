package main

import (
	"context"
	"fmt"
	"io"
	"os"

	"github.com/spf13/cobra"

	"github.com/covedesk/covedesk/server/internal/mailbox"
)

func (c *commandLine) newEmailCommand() *cobra.Command {
	return newCommandGroup("email", "Import email", c.bindWorkspaceAction(&cobra.Command{
		Use:   "import FILE...",
		Short: "Turn .eml files into tickets and replies",
		Long: "Turn .eml files into tickets and replies. The FILE - is standard input. Give a reply after the email that it answers.\n" +
			"A file that fails is reported and does not stop the others; the exit status is then 1.",
		Args: cobra.MinimumNArgs(1),
	}, importEmailFiles))
}

func importEmailFiles(ctx context.Context, run invocation) error {
	results, err := run.Mailboxes.ImportEmails(ctx, run.workspace.ID, run.arguments, func(path string) (io.ReadCloser, error) {
		if path == "-" {
			return io.NopCloser(run.command.InOrStdin()), nil
		}
		return os.Open(path)
	})
	if err != nil {
		return err
	}
	failedCount := 0
	for index, result := range results {
		if result.Err != nil {
			failedCount++
			run.command.PrintErrf("%s: %v\n", run.arguments[index], result.Err)
		} else if err := run.printLine("%s: %s", run.arguments[index], describeImportResult(result.ImportResult)); err != nil {
			return err
		}
	}
	if failedCount > 0 {
		return fmt.Errorf("%d of %d files were not imported", failedCount, len(run.arguments))
	}
	return nil
}

func describeImportResult(result mailbox.ImportResult) string {
	if result.Outcome == mailbox.OutcomeStored {
		return fmt.Sprintf("stored in ticket #%d", result.Ticket.Number)
	}
	return string(result.Outcome)
}
