package realtime

import (
	"context"

	"github.com/zishang520/socket.io/servers/socket/v3"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/identity"
)

func (s *Server) registerNotificationEvents(client *socket.Socket, actor identity.Actor) {
	socketID := string(client.Id())
	handleEvent(s, client, "app:state", func(ctx context.Context, state api.AppState) (any, error) {
		if state.IsForeground {
			return nil, s.Notifications.RenewForegroundState(ctx, actor, socketID)
		}
		return nil, s.Notifications.ClearForegroundState(ctx, socketID)
	})
	handleEvent(s, client, "notification:read", func(ctx context.Context, filter api.NotificationFilter) (any, error) {
		return s.Notifications.MarkRead(ctx, actor, filter)
	})
	handleEvent(s, client, "push:received", func(ctx context.Context, receipt api.PushReceipt) (any, error) {
		return nil, s.Notifications.CompletePush(ctx, actor.SessionID, receipt.ID)
	})
	_ = client.On("disconnect", func(...any) {
		ctx, cancel := context.WithTimeout(context.Background(), handlerTimeout)
		defer cancel()
		if err := s.Notifications.ClearForegroundState(ctx, socketID); err != nil {
			s.Logger.Warn("clear foreground state", "sessionId", actor.SessionID, "error", err)
		}
	})
}
