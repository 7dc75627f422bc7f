// Package rediswriter sends best-effort Redis writes in order and in the background, so that no
// request waits for a Redis that is slow or down.
package rediswriter

import (
	"context"
	"log/slog"
	"time"
)

const (
	bufferSize   = 4096
	writeTimeout = 5 * time.Second
)

type write struct {
	name string
	send func(ctx context.Context) error
}

// Writer owns the goroutine that sends the writes.
type Writer struct {
	writes chan write
	logger *slog.Logger
	cancel context.CancelFunc
}

// Start returns a running Writer.
func Start(logger *slog.Logger) *Writer {
	ctx, cancel := context.WithCancel(context.Background())
	w := &Writer{writes: make(chan write, bufferSize), logger: logger, cancel: cancel}
	go w.sendWrites(ctx)
	return w
}

// SubmitWrite queues send, or drops it if the buffer is full. name identifies the write in the log.
func (w *Writer) SubmitWrite(name string, send func(ctx context.Context) error) {
	select {
	case w.writes <- write{name: name, send: send}:
	default:
		w.logger.Warn("Redis write dropped", "write", name, "bufferSize", bufferSize)
	}
}

// Close waits up to writeTimeout for the queued writes, such as those of an operator command that is about to exit.
func (w *Writer) Close() {
	defer w.cancel()
	drained, markDrained := context.WithTimeout(context.Background(), writeTimeout)
	defer markDrained()
	w.SubmitWrite("close", func(context.Context) error { markDrained(); return nil })
	<-drained.Done()
}

func (w *Writer) sendWrites(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case next := <-w.writes:
			writeContext, cancel := context.WithTimeout(ctx, writeTimeout)
			if err := next.send(writeContext); err != nil {
				w.logger.Warn("Redis write failed", "write", next.name, "error", err)
			}
			cancel()
		}
	}
}
