// Package testserver runs the whole server for one test, on loopback, with its own database and a fake clock.
// Task workers run; periodic jobs do not, so a test advances the clock and calls the job's service method.
package testserver

import (
	"cmp"
	"context"
	"log/slog"
	"os"
	"strings"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"
	"golang.org/x/sync/errgroup"

	"github.com/covedesk/covedesk/server/internal/apiclient"
	"github.com/covedesk/covedesk/server/internal/app"
	"github.com/covedesk/covedesk/server/internal/config"
	"github.com/covedesk/covedesk/server/internal/services"
	"github.com/covedesk/covedesk/server/internal/testdatabase"
)

// WaitTimeout bounds a wait for an asynchronous result.
const WaitTimeout = 30 * time.Second

// PollInterval is the tick for require.Eventually.
const PollInterval = 10 * time.Millisecond

// StartTime is the fake clock's first reading: Tuesday 10:00 in Berlin, inside the default working hours.
var StartTime = time.Date(2027, time.January, 12, 9, 0, 0, 0, time.UTC)

// Server is a running server and its services.
type Server struct {
	*services.Services
	mailCapture
	pushCapture
	URL       string
	FakeClock *clockwork.FakeClock
	t         *testing.T
}

// Start runs a server until the test ends. Each option changes the settings first.
func Start(t *testing.T, options ...func(*config.Config)) *Server {
	t.Helper()
	listener, err := app.Listen(t.Context(), "127.0.0.1:0")
	require.NoError(t, err)
	server := &Server{URL: "http://" + listener.Addr().String(), FakeClock: clockwork.NewFakeClockAt(StartTime), t: t}
	settings := config.Config{
		DatabaseURL:      testdatabase.Create(t),
		RedisURL:         cmp.Or(os.Getenv("TEST_REDIS_URL"), "redis://127.0.0.1:6379"),
		SigningKey:       strings.Repeat("s", 32),
		EncryptionKey:    strings.Repeat("e", 32),
		PublicURL:        server.URL,
		SMTPFrom:         "Covedesk <helpdesk@covedesk.example>",
		StorageURL:       "file://" + t.TempDir(),
		PasswordHashCost: bcrypt.MinCost,
	}
	server.startMailCapture(&settings)
	server.startPushCapture(&settings)
	for _, applyOption := range options {
		applyOption(&settings)
	}

	logger := slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn})).With("test", t.Name())
	server.Services, err = services.Open(t.Context(), settings, server.FakeClock, logger)
	require.NoError(t, err)
	t.Cleanup(server.Close)
	require.NoError(t, server.PingRedis(t.Context()))
	instance, err := app.New(server.Services)
	require.NoError(t, err)

	var group errgroup.Group
	group.Go(func() error { return instance.Serve(t.Context(), listener) })
	group.Go(func() error { return instance.Jobs.RunWorkers(t.Context()) })
	t.Cleanup(func() {
		apiclient.HTTP.CloseIdleConnections()
		assert.NoError(t, group.Wait())
		server.deleteRedisKeys(context.Background())
	})
	return server
}

// SetTime moves the fake clock to instant, forwards or backwards.
func (s *Server) SetTime(instant time.Time) {
	s.FakeClock.Advance(instant.Sub(s.FakeClock.Now()))
}

func (s *Server) deleteRedisKeys(ctx context.Context) {
	s.Redis.SRem(ctx, "asynq:queues", s.Tasks.Name)
	for keys := s.Redis.Scan(ctx, 0, "*"+s.RedisPrefix+"*", 1000).Iterator(); keys.Next(ctx); {
		s.Redis.Del(ctx, keys.Val())
	}
}
