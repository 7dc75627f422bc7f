// Package task enqueues background work. A task only names a pending PostgreSQL row, and a periodic
// job processes every due row, so a task that Redis loses is delayed and never lost.
package task

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"

	"github.com/covedesk/covedesk/server/internal/database"
	"github.com/covedesk/covedesk/server/internal/rediswriter"
)

const taskTimeout = 5 * time.Minute

// Queue is an asynq queue.
type Queue struct {
	Name   string
	client *asynq.Client
	writer *rediswriter.Writer
}

// NewQueue returns the queue with the given name.
func NewQueue(client *redis.Client, writer *rediswriter.Writer, name string) *Queue {
	return &Queue{Name: name, client: asynq.NewClientFromRedisClient(client), writer: writer}
}

// Enqueue schedules taskType for rowID once the transaction of ctx commits. The row holds the retry state.
func (q *Queue) Enqueue(ctx context.Context, taskType string, rowID uuid.UUID) {
	database.RunAfterCommit(ctx, func(context.Context) {
		q.writer.SubmitWrite(taskType, func(ctx context.Context) error {
			_, err := q.client.EnqueueContext(ctx, asynq.NewTask(taskType, rowID[:]), asynq.Queue(q.Name), asynq.MaxRetry(0), asynq.Timeout(taskTimeout))
			return err
		})
	})
}
