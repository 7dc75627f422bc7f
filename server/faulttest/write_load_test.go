//go:build faults

package faulttest

import (
	"context"
	"net/http"
	"net/url"
	"sync"
	"sync/atomic"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"
	"golang.org/x/time/rate"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/nullvalue"
)

const (
	writerCount       = 4
	requestsPerSecond = 100
)

// writeLoad sends public replies to one ticket. Like the app's Retry, it repeats a failed request with the same key.
type writeLoad struct {
	cluster            *cluster
	messagesPath       string
	limiter            *rate.Limiter
	writers            errgroup.Group
	isStopping         atomic.Bool
	mutex              sync.Mutex
	acknowledgedBodies []string
}

func (c *cluster) startWriteLoad() *writeLoad {
	load := &writeLoad{cluster: c, messagesPath: "/tickets/" + c.createTicket().ID.String() + "/messages", limiter: rate.NewLimiter(requestsPerSecond, writerCount)}
	ctx, cancel := context.WithTimeout(c.t.Context(), 5*time.Minute)
	c.t.Cleanup(cancel)
	for writerIndex := range writerCount {
		load.writers.Go(func() (err error) {
			for err == nil && !load.isStopping.Load() {
				err = load.sendUntilAcknowledged(ctx, writerIndex)
			}
			return err
		})
	}
	return load
}

func (l *writeLoad) sendUntilAcknowledged(ctx context.Context, writerIndex int) error {
	input := api.MessageInput{Body: uuid.NewString(), IdempotencyKey: uuid.NewString()}
	for attempt := writerIndex; ; attempt++ {
		if err := l.limiter.Wait(ctx); err != nil {
			return err
		}
		if l.cluster.getClient(attempt%2).SendJSON(ctx, http.MethodPost, l.messagesPath, input, nil) == nil {
			break
		}
	}
	l.mutex.Lock()
	defer l.mutex.Unlock()
	l.acknowledgedBodies = append(l.acknowledgedBodies, input.Body)
	return nil
}

// waitForProgress returns after another 20 replies have been acknowledged.
func (l *writeLoad) waitForProgress() {
	l.cluster.t.Helper()
	expectedCount := l.countAcknowledged() + 20
	waitUntil(l.cluster.t, "replies are acknowledged", func() bool { return l.countAcknowledged() >= expectedCount })
}

func (l *writeLoad) countAcknowledged() int {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	return len(l.acknowledgedBodies)
}

func (l *writeLoad) stopWriters() {
	l.isStopping.Store(true)
	require.NoError(l.cluster.t, l.writers.Wait())
}

func (l *writeLoad) listStoredBodies() (bodies []string) {
	for cursor, hasNextPage := "", true; hasNextPage; hasNextPage = cursor != "" {
		page := callAPI[api.MessageList](l.cluster, 0, http.MethodGet, l.messagesPath+"?cursor="+url.QueryEscape(cursor), nil)
		for _, message := range page.Items {
			if uuid.Validate(message.Body) == nil {
				bodies = append(bodies, message.Body)
			}
		}
		cursor = nullvalue.GetOrZero(page.NextCursor)
	}
	return bodies
}
