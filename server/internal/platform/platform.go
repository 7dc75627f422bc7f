// Package platform opens the infrastructure that every domain package uses.
package platform

import (
	"context"
	"errors"
	"fmt"
	"log/slog"

	"github.com/jonboulle/clockwork"
	"github.com/redis/go-redis/v9"
	"github.com/redis/go-redis/v9/logging"

	"github.com/covedesk/covedesk/server/internal/config"
	"github.com/covedesk/covedesk/server/internal/database"
	"github.com/covedesk/covedesk/server/internal/encryption"
	"github.com/covedesk/covedesk/server/internal/event"
	"github.com/covedesk/covedesk/server/internal/ratelimit"
	"github.com/covedesk/covedesk/server/internal/rediswriter"
	"github.com/covedesk/covedesk/server/internal/signing"
	"github.com/covedesk/covedesk/server/internal/task"
)

func init() {
	// go-redis writes unstructured lines to stderr. Its errors also reach the callers, which log them.
	logging.Disable()
}

// Dependencies is the shared infrastructure of one server instance or operator command.
type Dependencies struct {
	Config  config.Config
	Clock   clockwork.Clock
	Logger  *slog.Logger
	DB      *database.DB
	Events  *event.Bus
	Tasks   *task.Queue
	Limiter *ratelimit.Limiter
	Signer  *signing.Signer
	Cipher  *encryption.Cipher
	Redis   *redis.Client
	// RedisPrefix starts every Redis key. It holds the database name, so installations can share a Redis.
	RedisPrefix string
	redisWriter *rediswriter.Writer
}

// Open connects to PostgreSQL. It does not require Redis to be up; see PingRedis.
func Open(ctx context.Context, settings config.Config, clock clockwork.Clock, logger *slog.Logger) (*Dependencies, error) {
	cipher, err := encryption.NewCipher(settings.EncryptionKey)
	if err != nil {
		return nil, err
	}
	redisOptions, err := redis.ParseURL(settings.RedisURL)
	if err != nil {
		return nil, errors.New("REDIS_URL must be a redis:// or rediss:// URL")
	}
	// While Redis is down, a write fails at once instead of filling the writer's buffer.
	redisOptions.ContextTimeoutEnabled = true
	redisOptions.MaxRetries = 1
	redisOptions.DialerRetries = 1

	db, err := database.Open(ctx, settings.DatabaseURL)
	if err != nil {
		return nil, err
	}
	redisClient := redis.NewClient(redisOptions)
	redisPrefix := "covedesk:" + db.Name() + ":"
	redisWriter := rediswriter.Start(logger)
	return &Dependencies{
		Config:      settings,
		Clock:       clock,
		Logger:      logger,
		DB:          db,
		Events:      event.NewBus(redisClient, redisWriter, redisPrefix+"events", logger),
		Tasks:       task.NewQueue(redisClient, redisWriter, redisPrefix+"tasks"),
		Limiter:     ratelimit.NewLimiter(db, clock),
		Signer:      signing.NewSigner(settings.SigningKey, clock),
		Cipher:      cipher,
		Redis:       redisClient,
		RedisPrefix: redisPrefix,
		redisWriter: redisWriter,
	}, nil
}

// PingRedis checks that Redis answers.
func (d *Dependencies) PingRedis(ctx context.Context) error {
	if err := d.Redis.Ping(ctx).Err(); err != nil {
		return fmt.Errorf("cannot connect to Redis at %s; start it or set REDIS_URL (%w)", d.Redis.Options().Addr, err)
	}
	return nil
}

// Close releases the connections.
func (d *Dependencies) Close() {
	d.redisWriter.Close()
	_ = d.Redis.Close()
	d.DB.Close()
}
