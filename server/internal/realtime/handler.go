package realtime

import (
	"context"
	"errors"
	"time"

	"github.com/zishang520/socket.io/servers/socket/v3"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/apperror"
	"github.com/covedesk/covedesk/server/internal/contract"
)

const handlerTimeout = 15 * time.Second

// handleHandshake runs accept before the client learns that it is connected, so the rooms and event
// handlers that accept sets up miss nothing. An error becomes a connect_error whose message is the
// error code and whose data is {error: {code, message}}.
func (s *Server) handleHandshake(namespace socket.Namespace, accept func(ctx context.Context, client *socket.Socket) error) {
	namespace.Use(func(client *socket.Socket, next func(*socket.ExtendedError)) {
		ctx, cancel := context.WithTimeout(context.Background(), handlerTimeout)
		defer cancel()
		if err := accept(ctx, client); err != nil {
			response := s.buildErrorResponse("connect", err)
			next(socket.NewExtendedError(response.Error.Code, response))
			return
		}
		next(nil)
		waitForRegistration(ctx, client)
	})
}

// waitForRegistration holds back the connection's next packet. The library confirms a connection before
// it registers the socket, and closes the transport if an event arrives between the two.
func waitForRegistration(ctx context.Context, client *socket.Socket) {
	registered := make(chan struct{})
	client.Enqueue(func() { close(registered) })
	select {
	case <-registered:
	case <-ctx.Done():
	}
}

// handleEvent validates an event's payload against the OpenAPI schema named like Payload, calls
// handle, and acknowledges with {data} or {error}. A missing payload counts as an empty object.
func handleEvent[Payload any](s *Server, client *socket.Socket, name string, handle func(ctx context.Context, payload Payload) (any, error)) {
	_ = client.On(name, func(arguments ...any) {
		ctx, cancel := context.WithTimeout(context.Background(), handlerTimeout)
		defer cancel()
		rawPayload, acknowledge := splitArguments(arguments)
		var result any
		payload, err := contract.Decode[Payload](rawPayload)
		if err == nil {
			result, err = handle(ctx, payload)
		}
		if err != nil {
			acknowledge([]any{s.buildErrorResponse(name, err)}, nil)
			return
		}
		acknowledge([]any{map[string]any{"data": result}}, nil)
	})
}

func splitArguments(arguments []any) (payload any, acknowledge socket.Ack) {
	payload, acknowledge = map[string]any{}, func([]any, error) {}
	for index, argument := range arguments {
		if callback, ok := argument.(socket.Ack); ok {
			acknowledge = callback
		} else if index == 0 {
			payload = argument
		}
	}
	return payload, acknowledge
}

func (s *Server) buildErrorResponse(eventName string, err error) api.ErrorResponse {
	if clientError, ok := errors.AsType[*apperror.Error](err); ok {
		return clientError.BuildResponse()
	}
	s.Logger.Error("socket event failed", "event", eventName, "error", err)
	return apperror.InternalResponse
}
