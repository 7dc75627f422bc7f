package realtime

import (
	"context"
	"net"
	"time"

	"github.com/zishang520/socket.io/servers/socket/v3"
	"golang.org/x/time/rate"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/apperror"
	"github.com/covedesk/covedesk/server/internal/chat"
	"github.com/covedesk/covedesk/server/internal/contract"
	"github.com/covedesk/covedesk/server/internal/event"
)

const (
	countryHeader          = "X-Country-Code"
	visitorEventsPerSecond = 5
	visitorEventBurst      = 50
)

// visitorSocket is a socket whose events share one rate limit.
type visitorSocket struct {
	*socket.Socket
	limiter *rate.Limiter
}

func (s *Server) registerVisitorNamespace() {
	s.handleHandshake(s.visitors, func(ctx context.Context, client *socket.Socket) error {
		handshake, err := contract.Decode[api.VisitorHandshake](client.Handshake().Auth)
		if err != nil {
			return err
		}
		visitor, err := s.Chats.ConnectVisitor(ctx, chat.VisitorConnection{
			VisitorHandshake: handshake,
			Origin:           client.Request().Request().Header.Get("Origin"),
			ClientIP:         getClientIP(client),
			ProxyCountry:     getProxyCountry(client),
		})
		if err != nil {
			return err
		}
		client.Join(socket.Room(event.GetVisitorRoom(visitor.ID)))
		s.registerVisitorEvents(visitorSocket{Socket: client, limiter: rate.NewLimiter(visitorEventsPerSecond, visitorEventBurst)}, visitor)
		return nil
	})
}

// No payload names a chat or a visitor, so a socket can reach only its own.
func (s *Server) registerVisitorEvents(client visitorSocket, visitor chat.VisitorIdentity) {
	handleVisitorEvent(s, client, "widget:config", func(ctx context.Context, payload api.WidgetConfigRequest) (any, error) {
		return s.Chats.GetWidgetConfig(ctx, visitor.WorkspaceID, payload.Languages)
	})
	handleVisitorEvent(s, client, "visitor:sync", func(ctx context.Context, _ api.EmptyPayload) (any, error) {
		return s.Chats.GetVisitorSession(ctx, visitor)
	})
	handleVisitorEvent(s, client, "visitor:heartbeat", func(ctx context.Context, payload api.VisitorHeartbeat) (any, error) {
		return nil, s.Chats.RecordHeartbeat(ctx, visitor, payload.PageURL)
	})
	handleVisitorEvent(s, client, "visitor:identify", func(ctx context.Context, payload api.VisitorContact) (any, error) {
		return s.Chats.IdentifyVisitor(ctx, visitor, payload)
	})
	handleVisitorEvent(s, client, "chat:send", func(ctx context.Context, payload api.VisitorChatMessageInput) (any, error) {
		return s.Chats.SendVisitorMessage(ctx, visitor, payload)
	})
	handleVisitorEvent(s, client, "chat:typing", func(ctx context.Context, _ api.EmptyPayload) (any, error) {
		return nil, s.Chats.PublishVisitorTyping(ctx, visitor)
	})
}

func handleVisitorEvent[Payload any](s *Server, client visitorSocket, name string, handle func(ctx context.Context, payload Payload) (any, error)) {
	handleEvent(s, client.Socket, name, func(ctx context.Context, payload Payload) (any, error) {
		if !client.limiter.AllowN(s.Clock.Now(), 1) {
			return nil, apperror.NewRateLimited("rate_limited", time.Second)
		}
		return handle(ctx, payload)
	})
}

// getProxyCountry ignores the header on a direct connection. The client address differs from the
// peer's only if the peer is one of TRUSTED_PROXIES.
func getProxyCountry(client *socket.Socket) string {
	request := client.Request().Request()
	if peerIP, _, _ := net.SplitHostPort(request.RemoteAddr); peerIP == getClientIP(client) {
		return ""
	}
	return request.Header.Get(countryHeader)
}
