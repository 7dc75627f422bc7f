package main

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/spf13/cobra"
)

func (c *commandLine) newCrashReportCommand() *cobra.Command {
	command := &cobra.Command{Use: "list", Short: "Show the newest app crash reports"}
	maximumCount := command.Flags().Uint16("limit", 20, "number of reports to show")
	return newCommandGroup("crash-report", "Read app crash reports", c.bindAction(command, func(ctx context.Context, run invocation) error {
		reports, err := run.CrashReports.ListReports(ctx, int(*maximumCount))
		if err != nil {
			return err
		}
		// Anyone can send a report. %q keeps its control characters out of the operator's terminal.
		var text strings.Builder
		for _, report := range reports {
			fmt.Fprintf(&text, "%s  %q  version %q on %q\n", report.CreatedAt.Format(time.RFC3339), report.ErrorType, report.AppVersion, report.Platform)
			for _, frame := range report.StackFrames {
				fmt.Fprintf(&text, "    %q\n", frame)
			}
		}
		return run.printLine("%sReports shown: %d", text.String(), len(reports))
	}))
}
