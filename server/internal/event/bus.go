// Package event carries socket events from domain packages to the sockets of every server instance.
package event

import (
	"context"
	"encoding/json"
	"log/slog"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/database"
	"github.com/covedesk/covedesk/server/internal/rediswriter"
)

// SessionEnded is the last event that a socket receives: the server closes the socket after it.
const SessionEnded = "session:ended"

// Event is one message to the sockets in a room.
type Event struct {
	InstanceID uuid.UUID       `json:"instanceId"`
	Room       Room            `json:"room"`
	Name       string          `json:"name"`
	Payload    json.RawMessage `json:"payload"`
}

// Bus delivers events to this instance directly and to other instances through Redis.
// Delivery is best effort: clients refetch over REST after a reconnect.
type Bus struct {
	redis      *redis.Client
	writer     *rediswriter.Writer
	channel    string
	instanceID uuid.UUID
	logger     *slog.Logger
	handler    func(Event)
}

// NewBus returns a Bus that uses the Redis channel.
func NewBus(client *redis.Client, writer *rediswriter.Writer, channel string, logger *slog.Logger) *Bus {
	return &Bus{redis: client, writer: writer, channel: channel, instanceID: uuid.New(), logger: logger, handler: func(Event) {}}
}

// SetHandler sets the function that receives every event. Call it before the bus is used.
func (b *Bus) SetHandler(handler func(Event)) {
	b.handler = handler
}

// Publish sends an event once the transaction of ctx commits.
func (b *Bus) Publish(ctx context.Context, room Room, name string, payload any) {
	database.RunAfterCommit(ctx, func(context.Context) {
		if err := b.sendEvent(room, name, payload); err != nil {
			b.logger.Error("encode event", "event", name, "error", err)
		}
	})
}

// Disconnect closes the sockets in room once the transaction of ctx commits, and tells them the error code.
func (b *Bus) Disconnect(ctx context.Context, room Room, code string) {
	b.Publish(ctx, room, SessionEnded, api.SessionEnd{Code: code})
}

func (b *Bus) sendEvent(room Room, name string, payload any) error {
	encodedPayload, err := json.Marshal(payload)
	if err != nil {
		return err
	}
	event := Event{InstanceID: b.instanceID, Room: room, Name: name, Payload: encodedPayload}
	b.handler(event)
	encodedEvent, err := json.Marshal(event)
	if err != nil {
		return err
	}
	b.writer.SubmitWrite(name, func(ctx context.Context) error { return b.redis.Publish(ctx, b.channel, encodedEvent).Err() })
	return nil
}

// Run passes other instances' events to the handler until ctx ends. It resubscribes after a Redis restart.
func (b *Bus) Run(ctx context.Context) {
	subscription := b.redis.Subscribe(ctx, b.channel)
	context.AfterFunc(ctx, func() { _ = subscription.Close() })
	for message := range subscription.Channel() {
		var event Event
		if err := json.Unmarshal([]byte(message.Payload), &event); err != nil {
			b.logger.WarnContext(ctx, "decode event", "error", err)
		} else if event.InstanceID != b.instanceID {
			b.handler(event)
		}
	}
}
