// Command dev runs the server for development: with sample data, a local SMTP server, a push gateway
// fake and the /dev page. It needs no settings. Run it from server/.
package main

import (
	"context"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"

	"github.com/jonboulle/clockwork"

	"github.com/covedesk/covedesk/server/internal/app"
	"github.com/covedesk/covedesk/server/internal/database"
	"github.com/covedesk/covedesk/server/internal/services"
)

// devServer holds what the /dev routes and the scripted visitors use.
type devServer struct {
	*services.Services
	mailCapture
	pushCapture
	team       sampleTeam
	previewURL string
}

func main() {
	shouldReset := flag.Bool("reset", false, "drop the database and seed it again")
	hasVisitors := flag.Bool("visitors", true, "run the scripted site visitors")
	flag.Parse()
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runServer(ctx, *shouldReset, *hasVisitors)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer(ctx context.Context, shouldReset, hasVisitors bool) error {
	settings, previewURL, err := loadSettings()
	if err != nil {
		return err
	}
	listener, err := app.Listen(ctx, settings.HTTPAddress)
	if err != nil {
		return err
	}
	d := &devServer{previewURL: previewURL}
	if err := d.startMailCapture(ctx, &settings); err != nil {
		return err
	}
	if err := d.startPushCapture(ctx, &settings); err != nil {
		return err
	}
	if err := prepareDatabase(ctx, settings.DatabaseURL, shouldReset); err != nil {
		return err
	}
	logger := slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn}))
	if d.Services, err = services.Open(ctx, settings, clockwork.NewRealClock(), logger); err != nil {
		return err
	}
	defer d.Close()
	if err := d.PingRedis(ctx); err != nil {
		return err
	}
	if d.team, err = seedOnce(ctx, settings, logger); err != nil {
		return fmt.Errorf("seed sample data: %w", err)
	}
	instance, err := app.New(d.Services)
	if err != nil {
		return err
	}
	d.registerRoutes(instance.Router)
	if hasVisitors {
		go d.runScriptedVisitors(ctx)
	}
	d.printAddresses()
	return instance.Run(ctx, listener)
}

func prepareDatabase(ctx context.Context, databaseURL string, shouldReset bool) error {
	if shouldReset {
		if err := database.Drop(ctx, databaseURL); err != nil {
			return err
		}
	}
	return database.CreateIfMissing(ctx, databaseURL)
}

func (d *devServer) printAddresses() {
	_, port, _ := net.SplitHostPort(d.Config.HTTPAddress)
	fmt.Printf("\nCovedesk is running.\n\n  Preview    %s\n  Dev tools  http://localhost:%s/dev\n\nTest logins\n", d.previewURL, port)
	for _, login := range d.team.Logins {
		fmt.Printf("  %-20s %-26s %s\n", login.Key, login.Email, login.Password)
	}
	fmt.Println()
}
