// Package task enqueues background work. A task only names a pending PostgreSQL row, and a periodic
// job enqueues pending rows again, so a task that Redis loses is delayed and never lost.
package task

import (
	"context"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"

	"github.com/covedesk/covedesk/server/internal/database"
)

const (
	enqueueTimeout = 250 * time.Millisecond
	taskTimeout    = 5 * time.Minute
)

// Queue is an asynq queue.
type Queue struct {
	Name   string
	client *asynq.Client
	logger *slog.Logger
}

// NewQueue returns the queue with the given name.
func NewQueue(client *redis.Client, name string, logger *slog.Logger) *Queue {
	return &Queue{Name: name, client: asynq.NewClientFromRedisClient(client), logger: logger}
}

// Enqueue schedules taskType for rowID once the transaction of ctx commits. The row holds the retry state.
func (q *Queue) Enqueue(ctx context.Context, taskType string, rowID uuid.UUID) {
	database.RunAfterCommit(ctx, func(ctx context.Context) {
		ctx, cancel := context.WithTimeout(ctx, enqueueTimeout)
		defer cancel()
		_, err := q.client.EnqueueContext(ctx, asynq.NewTask(taskType, rowID[:]), asynq.Queue(q.Name), asynq.MaxRetry(0), asynq.Timeout(taskTimeout))
		if err != nil {
			q.logger.WarnContext(ctx, "enqueue task", "task", taskType, "rowId", rowID, "error", err)
		}
	})
}
