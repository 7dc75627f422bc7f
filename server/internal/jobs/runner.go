// Package jobs runs queued tasks and periodic jobs. Every instance runs all of them, so each is idempotent.
package jobs

import (
	"context"
	"errors"
	"fmt"
	"runtime/debug"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"

	"github.com/covedesk/covedesk/server/internal/services"
)

const (
	workerCount = 6
	// Tasks that arrive between two polls start together, and compete with requests for the CPU.
	taskPollInterval = 25 * time.Millisecond
	periodicTimeout  = 10 * time.Minute
	// Jobs that start together would each open a database connection.
	jobStartInterval = 30 * time.Millisecond
)

type periodicJob struct {
	name     string
	interval time.Duration
	run      func(ctx context.Context) error
}

// Runner holds the task handlers and periodic jobs.
type Runner struct {
	*services.Services
	taskHandlers *asynq.ServeMux
	periodicJobs []periodicJob
}

// NewRunner registers every area's jobs.
func NewRunner(domainServices *services.Services) *Runner {
	r := &Runner{Services: domainServices, taskHandlers: asynq.NewServeMux()}
	r.addPeriodicJob("ratelimit:prune", time.Hour, r.Limiter.DeleteExpiredCounters)
	r.addPeriodicJob("crashreport:prune", time.Hour, r.CrashReports.DeleteExpiredReports)
	r.registerAuthJobs()
	r.registerEmailJobs()
	r.registerMailboxJobs()
	r.registerTicketJobs()
	r.registerAttachmentJobs()
	r.registerNotificationJobs()
	r.registerChatJobs()
	return r
}

// addTaskHandler handles the tasks that task.Queue enqueues. A failure is logged and not returned
// to asynq, because the row's own state schedules the retry.
func (r *Runner) addTaskHandler(taskType string, handle func(ctx context.Context, rowID uuid.UUID) error) {
	r.taskHandlers.HandleFunc(taskType, func(ctx context.Context, task *asynq.Task) error {
		rowID, err := uuid.FromBytes(task.Payload())
		if err != nil {
			return fmt.Errorf("decode payload of task %s: %w", taskType, err)
		}
		r.runJob(ctx, taskType, func(ctx context.Context) error { return handle(ctx, rowID) })
		return nil
	})
}

// addPeriodicJob runs a job at startup and then at each interval. It does not depend on Redis.
func (r *Runner) addPeriodicJob(name string, interval time.Duration, run func(ctx context.Context) error) {
	r.periodicJobs = append(r.periodicJobs, periodicJob{name: name, interval: interval, run: run})
}

// RunWorkers processes queued tasks until ctx ends, then waits for the active ones.
func (r *Runner) RunWorkers(ctx context.Context) error {
	workers := asynq.NewServerFromRedisClient(r.Redis, asynq.Config{
		Concurrency:       workerCount,
		Queues:            map[string]int{r.Tasks.Name: 1},
		TaskCheckInterval: taskPollInterval,
		Logger:            asynqLogger{r.Logger},
		LogLevel:          asynq.WarnLevel,
	})
	if err := workers.Start(r.taskHandlers); err != nil {
		return fmt.Errorf("start task workers: %w", err)
	}
	<-ctx.Done()
	workers.Shutdown()
	return nil
}

// RunPeriodicJobs runs the periodic jobs until ctx ends.
func (r *Runner) RunPeriodicJobs(ctx context.Context) {
	var group sync.WaitGroup
	for _, job := range r.periodicJobs {
		group.Go(func() { r.repeatJob(ctx, job) })
		time.Sleep(jobStartInterval)
	}
	group.Wait()
}

func (r *Runner) repeatJob(ctx context.Context, job periodicJob) {
	ticker := r.Clock.NewTicker(job.interval)
	defer ticker.Stop()
	for {
		jobContext, cancel := context.WithTimeout(ctx, periodicTimeout)
		r.runJob(jobContext, job.name, job.run)
		cancel()
		select {
		case <-ctx.Done():
			return
		case <-ticker.Chan():
		}
	}
}

func (r *Runner) runJob(ctx context.Context, name string, run func(ctx context.Context) error) {
	defer func() {
		if recovered := recover(); recovered != nil {
			r.Logger.Error("job panicked", "job", name, "error", recovered, "stack", string(debug.Stack()))
		}
	}()
	if err := run(ctx); err != nil && !errors.Is(ctx.Err(), context.Canceled) {
		r.Logger.Error("job failed", "job", name, "error", err)
	}
}
