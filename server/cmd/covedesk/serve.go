package main

import (
	"context"
	"runtime/debug"

	"github.com/spf13/cobra"

	"github.com/covedesk/covedesk/server/internal/app"
)

func (c *commandLine) newServeCommand() *cobra.Command {
	command := &cobra.Command{Use: "serve", Short: "Apply pending migrations, then serve until SIGINT or SIGTERM"}
	return c.bindAction(command, func(ctx context.Context, run invocation) error {
		// Tickets work without Redis, so an instance that restarts during a Redis outage still serves them.
		if err := run.PingRedis(ctx); err != nil {
			run.Logger.Error(err.Error())
		}
		instance, err := app.New(run.Services)
		if err != nil {
			return err
		}
		listener, err := app.Listen(ctx, run.Config.HTTPAddress)
		if err != nil {
			return err
		}
		// Parsing the contract, translations and migrations leaves garbage that an idle server would keep for minutes.
		debug.FreeOSMemory()
		run.Logger.Info("listening", "address", listener.Addr().String())
		return instance.Run(ctx, listener)
	})
}

func (c *commandLine) newMigrateCommand() *cobra.Command {
	command := &cobra.Command{Use: "migrate", Short: "Apply pending migrations and exit"}
	return c.bindAction(command, func(_ context.Context, run invocation) error {
		// Opening the services has applied them.
		return run.printLine("The database is up to date.")
	})
}
