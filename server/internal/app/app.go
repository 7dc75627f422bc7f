// Package app assembles one server instance: REST, Socket.IO, public pages and background jobs.
package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"golang.org/x/sync/errgroup"

	"github.com/covedesk/covedesk/server/internal/httpapi"
	"github.com/covedesk/covedesk/server/internal/jobs"
	"github.com/covedesk/covedesk/server/internal/publicpages"
	"github.com/covedesk/covedesk/server/internal/realtime"
	"github.com/covedesk/covedesk/server/internal/services"
)

const (
	readHeaderTimeout = 10 * time.Second
	// A Socket.IO long poll stays open for up to 25 seconds.
	readWriteTimeout   = time.Minute
	idleTimeout        = 2 * time.Minute
	shutdownTimeout    = 15 * time.Second
	maximumHeaderBytes = 64 << 10
)

// App is one server instance.
type App struct {
	Router   *gin.Engine
	Jobs     *jobs.Runner
	services *services.Services
	sockets  *realtime.Server
}

// New mounts every route.
func New(domainServices *services.Services) (*App, error) {
	router, err := httpapi.NewRouter(domainServices)
	if err != nil {
		return nil, err
	}
	sockets := realtime.NewServer(domainServices)
	sockets.RegisterRoutes(router)
	publicpages.RegisterRoutes(router, domainServices)
	return &App{Router: router, Jobs: jobs.NewRunner(domainServices), services: domainServices, sockets: sockets}, nil
}

// Listen opens the TCP address of HTTP_ADDR.
func Listen(ctx context.Context, address string) (net.Listener, error) {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", address)
	if err != nil {
		return nil, fmt.Errorf("cannot listen on %s; free the port or set HTTP_ADDR (%w)", address, err)
	}
	return listener, nil
}

// Run serves requests and runs background jobs until ctx ends.
func (a *App) Run(ctx context.Context, listener net.Listener) error {
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return a.Serve(ctx, listener) })
	group.Go(func() error { return a.Jobs.RunWorkers(ctx) })
	group.Go(func() error { a.Jobs.RunPeriodicJobs(ctx); return nil })
	return group.Wait()
}

// Serve answers requests and sockets until ctx ends, then lets the active requests finish.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	server := &http.Server{
		Handler:           a.Router,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readWriteTimeout,
		WriteTimeout:      readWriteTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maximumHeaderBytes,
		ErrorLog:          slog.NewLogLogger(a.services.Logger.Handler(), slog.LevelWarn),
	}
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { a.services.Events.Run(ctx); return nil })
	group.Go(func() error { a.sockets.RunSessionChecks(ctx); return nil })
	group.Go(func() error {
		if err := server.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
			return fmt.Errorf("serve HTTP: %w", err)
		}
		return nil
	})
	group.Go(func() error {
		<-ctx.Done()
		shutdownContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		a.sockets.Close()
		return server.Shutdown(shutdownContext)
	})
	return group.Wait()
}
