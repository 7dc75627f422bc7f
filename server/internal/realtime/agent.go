package realtime

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/zishang520/socket.io/servers/socket/v3"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/apperror"
	"github.com/covedesk/covedesk/server/internal/event"
	"github.com/covedesk/covedesk/server/internal/identity"
)

const sessionCheckInterval = 30 * time.Second

func (s *Server) registerAgentNamespace() {
	s.handleHandshake(s.agents, func(ctx context.Context, client *socket.Socket) error {
		s.recordConnectStart(client)
		actor, err := s.authenticateAgent(ctx, client)
		if err != nil {
			return err
		}
		client.Join(
			socket.Room(event.GetWorkspaceRoom(actor.WorkspaceID)),
			socket.Room(event.GetMemberRoom(actor.WorkspaceID, actor.UserID)),
			socket.Room(event.GetUserRoom(actor.UserID)),
			socket.Room(event.GetSessionRoom(actor.SessionID)),
		)
		s.registerChatEvents(client, actor)
		s.registerNotificationEvents(client, actor)
		return nil
	})
	_ = s.agents.On("connection", func(arguments ...any) { s.reportMissedEvents(arguments[0].(*socket.Socket)) })
}

// authenticateAgent checks the handshake's {token, workspaceId}.
func (s *Server) authenticateAgent(ctx context.Context, client *socket.Socket) (identity.Actor, error) {
	token, _ := client.Handshake().Auth["token"].(string)
	workspaceText, _ := client.Handshake().Auth["workspaceId"].(string)
	workspaceID, err := uuid.Parse(workspaceText)
	if err != nil || workspaceID == uuid.Nil {
		return identity.Actor{}, apperror.NewInvalid("workspaceId", "must be a workspace id")
	}
	return s.Auth.Authenticate(ctx, token, workspaceID)
}

// RunSessionChecks closes the sockets of ended sessions and removed members until ctx ends.
// It covers a revocation whose event did not arrive because Redis was down.
func (s *Server) RunSessionChecks(ctx context.Context) {
	ticker := s.Clock.NewTicker(sessionCheckInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			return
		case now := <-ticker.Chan():
			// A client abandons a handshake before this interval has passed.
			s.deliveries.deleteDeliveriesBefore(now.Add(-sessionCheckInterval))
			for _, client := range s.agents.Sockets().Values() {
				s.checkSession(ctx, client)
			}
		}
	}
}

// checkSession leaves the socket open if PostgreSQL fails: only a refusal ends it.
func (s *Server) checkSession(ctx context.Context, client *socket.Socket) {
	_, err := s.authenticateAgent(ctx, client)
	if refusal, ok := errors.AsType[*apperror.Error](err); ok {
		_ = client.Emit(event.SessionEnded, api.SessionEnd{Code: refusal.Code})
		client.Disconnect(closesTransport)
	}
}
