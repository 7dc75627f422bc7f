package main

import (
	"context"
	"fmt"
	"os"

	"github.com/spf13/cobra"

	"github.com/covedesk/covedesk/server/internal/mailbox"
)

func (c *commandLine) newEmailCommand() *cobra.Command {
	return newCommandGroup("email", "Import email", c.bindWorkspaceAction(&cobra.Command{
		Use:   "import FILE...",
		Short: "Turn .eml files into tickets and replies",
		Long: "Turn .eml files into tickets and replies, in the given order. The FILE - is standard input.\n" +
			"A file that fails is reported and does not stop the others; the exit status is then 1.",
		Args: cobra.MinimumNArgs(1),
	}, importEmailFiles))
}

func importEmailFiles(ctx context.Context, run invocation) error {
	failedCount := 0
	for _, path := range run.arguments {
		if err := ctx.Err(); err != nil {
			return err
		}
		result, err := importEmailFile(ctx, run, path)
		if err != nil {
			failedCount++
			run.command.PrintErrf("%s: %v\n", path, err)
			continue
		}
		if err := run.printLine("%s: %s", path, describeImportResult(result)); err != nil {
			return err
		}
	}
	if failedCount > 0 {
		return fmt.Errorf("%d of %d files were not imported", failedCount, len(run.arguments))
	}
	return nil
}

func importEmailFile(ctx context.Context, run invocation, path string) (mailbox.ImportResult, error) {
	if path == "-" {
		return run.Mailboxes.ImportEmail(ctx, run.workspace.ID, run.command.InOrStdin())
	}
	file, err := os.Open(path)
	if err != nil {
		return mailbox.ImportResult{}, err
	}
	defer file.Close()
	return run.Mailboxes.ImportEmail(ctx, run.workspace.ID, file)
}

func describeImportResult(result mailbox.ImportResult) string {
	if result.Outcome == mailbox.OutcomeStored {
		return fmt.Sprintf("stored in ticket #%d", result.Ticket.Number)
	}
	return string(result.Outcome)
}
