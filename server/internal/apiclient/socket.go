package apiclient

import (
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"time"

	"github.com/zishang520/socket.io/clients/engine/v3"
	"github.com/zishang520/socket.io/clients/socket/v3"
	"github.com/zishang520/socket.io/v3/pkg/types"

	"github.com/covedesk/covedesk/server/api"
)

const acknowledgementTimeout = 20 * time.Second

// EventListener receives every event of a socket, and "disconnect" when it closes.
type EventListener func(name string, payload json.RawMessage)

// Socket is a connected Socket.IO client that does not reconnect.
type Socket struct {
	*socket.Socket
}

// Acknowledgement is the server's answer to an event.
type Acknowledgement struct {
	Data  json.RawMessage `json:"data"`
	Error *api.ErrorBody  `json:"error"`
}

// ConnectSocket connects as the client's agent.
func (c Client) ConnectSocket(ctx context.Context, listener EventListener) (*Socket, error) {
	return ConnectSocket(ctx, c.BaseURL, "/", map[string]any{"token": c.Token, "workspaceId": c.WorkspaceID.String()}, nil, listener)
}

// ConnectSocket connects to a namespace. If the server refuses, the error text ends in its error code.
func ConnectSocket(ctx context.Context, baseURL, namespace string, auth map[string]any, header http.Header, listener EventListener) (*Socket, error) {
	options := socket.DefaultOptions()
	transport := &pausedWebSocket{resumed: make(chan struct{})}
	options.SetTransports(types.NewSet[engine.TransportCtor](transport))
	options.SetAutoConnect(false)
	options.SetReconnection(false)
	options.SetAuth(auth)
	options.SetExtraHeaders(header)
	connection := socket.NewManager(baseURL, options).Socket(namespace, options)

	result := make(chan error, 2)
	_ = connection.Once("connect", func(...any) { result <- nil })
	_ = connection.Once("connect_error", func(arguments ...any) { result <- fmt.Errorf("connect socket: %v", arguments[0]) })
	_ = connection.Once("disconnect", func(...any) { listener("disconnect", json.RawMessage("null")) })
	connection.OnAny(func(arguments ...any) {
		payload, _ := json.Marshal(arguments[len(arguments)-1])
		listener(fmt.Sprint(arguments[0]), payload)
	})
	connection.Connect()
	close(transport.resumed)

	var err error
	select {
	case err = <-result:
	case <-ctx.Done():
		err = ctx.Err()
	}
	if err != nil {
		connection.Close()
		return nil, err
	}
	return &Socket{Socket: connection}, nil
}

// SendEvent emits an event and waits for its acknowledgement.
func (s *Socket) SendEvent(name string, payload any) (Acknowledgement, error) {
	var acknowledgement Acknowledgement
	result := make(chan error, 1)
	s.EmitWithAck(name, payload)(func(arguments []any, err error) {
		if err == nil {
			encoded, _ := json.Marshal(arguments[0])
			err = json.Unmarshal(encoded, &acknowledgement)
		}
		result <- err
	})
	select {
	case err := <-result:
		return acknowledgement, err
	case <-time.After(acknowledgementTimeout):
		return Acknowledgement{}, fmt.Errorf("no acknowledgement of %s within %s", name, acknowledgementTimeout)
	}
}
