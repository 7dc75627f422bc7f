package testserver

import (
	"encoding/json"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"github.com/covedesk/covedesk/server/internal/apiclient"
)

// Socket records the events of a connected socket.
type Socket struct {
	*apiclient.Socket
	t              *testing.T
	mutex          sync.Mutex
	payloadsByName map[string][]json.RawMessage
}

// Connect opens the agent's socket until the test ends.
func (c *Client) Connect() *Socket {
	c.t.Helper()
	socket, err := c.TryConnect()
	require.NoError(c.t, err)
	return socket
}

// TryConnect is Connect for a handshake that can be refused. The error text ends in the error code.
func (c *Client) TryConnect() (*Socket, error) {
	return recordSocket(c.t, func(listener apiclient.EventListener) (*apiclient.Socket, error) {
		return c.ConnectSocket(c.t.Context(), listener)
	})
}

// ConnectWithAuth is Connect with the given handshake payload.
func (c *Client) ConnectWithAuth(auth map[string]any) *Socket {
	c.t.Helper()
	socket, err := recordSocket(c.t, func(listener apiclient.EventListener) (*apiclient.Socket, error) {
		return apiclient.ConnectSocket(c.t.Context(), c.BaseURL, "/", auth, nil, listener)
	})
	require.NoError(c.t, err)
	return socket
}

// Send emits an event and returns its acknowledgement.
func (s *Socket) Send(name string, payload any) apiclient.Acknowledgement {
	s.t.Helper()
	acknowledgement, err := s.SendEvent(name, payload)
	require.NoError(s.t, err)
	return acknowledgement
}

// CountEvents returns the number of received events with the given name that WaitForEvent has not returned.
func (s *Socket) CountEvents(name string) int {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return len(s.payloadsByName[name])
}

// WaitForEvent returns the payload of the next event with the given name. A closed socket records "disconnect".
func WaitForEvent[Payload any](socket *Socket, name string) Payload {
	socket.t.Helper()
	require.Eventually(socket.t, func() bool { return socket.CountEvents(name) > 0 }, WaitTimeout, PollInterval, "no %s event arrived", name)
	socket.mutex.Lock()
	defer socket.mutex.Unlock()
	var payload Payload
	require.NoError(socket.t, json.Unmarshal(socket.payloadsByName[name][0], &payload))
	socket.payloadsByName[name] = socket.payloadsByName[name][1:]
	return payload
}

func recordSocket(t *testing.T, connect func(apiclient.EventListener) (*apiclient.Socket, error)) (*Socket, error) {
	socket := &Socket{t: t, payloadsByName: map[string][]json.RawMessage{}}
	connection, err := connect(func(name string, payload json.RawMessage) {
		socket.mutex.Lock()
		defer socket.mutex.Unlock()
		socket.payloadsByName[name] = append(socket.payloadsByName[name], payload)
	})
	if err != nil {
		return nil, err
	}
	socket.Socket = connection
	t.Cleanup(func() { connection.Close() })
	return socket, nil
}
