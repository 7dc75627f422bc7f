// Command covedesk is the Covedesk server and its operator commands.
package main

import (
	"context"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
	"github.com/jonboulle/clockwork"
	"github.com/spf13/cobra"

	"github.com/covedesk/covedesk/server/internal/config"
	"github.com/covedesk/covedesk/server/internal/services"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := newRootCommand(openServices).ExecuteContext(ctx)
	stop()
	if err != nil {
		os.Exit(1)
	}
}

// openServices connects with the settings of the environment and applies pending migrations.
func openServices(ctx context.Context) (*services.Services, func(), error) {
	settings, err := config.Parse(env.ToMap(os.Environ()))
	if err != nil {
		return nil, nil, err
	}
	opened, err := services.Open(ctx, settings, clockwork.NewRealClock(), slog.New(slog.NewJSONHandler(os.Stderr, nil)))
	if err != nil {
		return nil, nil, err
	}
	return opened, opened.Close, nil
}

func newRootCommand(open servicesOpener) *cobra.Command {
	c := &commandLine{openServices: open}
	root := &cobra.Command{
		Use:               "covedesk",
		Short:             "Run and administer a Covedesk server",
		Long:              "Run and administer a Covedesk server. Every command reads the server's settings from the environment.",
		Version:           config.Version,
		SilenceUsage:      true,
		CompletionOptions: cobra.CompletionOptions{HiddenDefaultCmd: true},
	}
	root.AddCommand(
		c.newServeCommand(),
		c.newMigrateCommand(),
		c.newWorkspaceCommand(),
		c.newMemberCommand(),
		c.newGroupCommand(),
		c.newMacroCommand(),
		c.newCrashReportCommand(),
		c.newUserCommand(),
		c.newSLACommand(),
		c.newMailboxCommand(),
		c.newEmailCommand(),
		c.newWidgetCommand(),
	)
	return root
}
