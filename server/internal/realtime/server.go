// Package realtime serves Socket.IO: agents on the main namespace, and site visitors on /visitor.
package realtime

import (
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/zishang520/socket.io/servers/socket/v3"
	"github.com/zishang520/socket.io/v3/pkg/types"

	"github.com/covedesk/covedesk/server/internal/event"
	"github.com/covedesk/covedesk/server/internal/services"
)

const (
	maximumPacketBytes = 64 << 10
	// The library arms this timer after it sends a ping, so a fast pong can leave it running.
	// It is longer than the 25-second ping interval, so that the next ping replaces it.
	pingTimeout = 30 * time.Second
	// Closing the transport would discard the queued session:ended event. A disconnected socket is in
	// no room and its events are ignored, and the client then closes the transport.
	closesTransport = false
	// clientIPHeader carries Gin's proxy-aware client address into the Socket.IO handshake.
	clientIPHeader = "X-Covedesk-Client-Ip"
)

// Server holds the sockets of one instance.
type Server struct {
	*services.Services
	io         *socket.Server
	agents     socket.Namespace
	visitors   socket.Namespace
	deliveries deliveryLog
}

// NewServer returns a Server that delivers the event bus to its sockets.
func NewServer(domainServices *services.Services) *Server {
	options := socket.DefaultServerOptions()
	options.SetMaxHttpBufferSize(maximumPacketBytes)
	options.SetPingTimeout(pingTimeout)
	options.SetServeClient(false)
	// Without this option, the library allocates two 4 KB buffers for each socket of each broadcast.
	options.SetPerMessageDeflate(&types.PerMessageDeflate{})
	// Sockets authenticate by token, never by cookie, and the visitor handshake checks its own origin.
	options.SetCors(&types.Cors{Origin: "*"})
	io := socket.NewServer(nil, options)
	s := &Server{Services: domainServices, io: io, agents: io.Sockets(), visitors: io.Of("/visitor", nil)}
	s.deliveries.timesByRoom = map[socket.Room]time.Time{}
	s.registerAgentNamespace()
	s.registerVisitorNamespace()
	s.Events.SetHandler(s.deliverEvent)
	return s
}

// RegisterRoutes mounts Socket.IO on the router.
func (s *Server) RegisterRoutes(routes gin.IRoutes) {
	handler := s.io.ServeHandler(nil)
	routes.Match([]string{http.MethodGet, http.MethodPost}, "/socket.io/*any", func(c *gin.Context) {
		c.Request.Header.Set(clientIPHeader, c.ClientIP())
		// Compression stays off, because maximumPacketBytes does not limit a packet's decompressed size.
		c.Request.Header.Del("Sec-WebSocket-Extensions")
		handler.ServeHTTP(c.Writer, c.Request)
	})
}

// Close drops every connection. Clients reconnect by themselves.
func (s *Server) Close() {
	s.io.Close(nil)
}

func (s *Server) deliverEvent(published event.Event) {
	namespace := s.agents
	if published.Room.IsVisitorRoom() {
		namespace = s.visitors
	}
	s.deliveries.recordDelivery(socket.Room(published.Room), s.Clock.Now())
	room := namespace.To(socket.Room(published.Room))
	if err := room.Emit(published.Name, published.Payload); err != nil {
		s.Logger.Error("emit socket event", "event", published.Name, "error", err)
	}
	if published.Name == event.SessionEnded {
		room.DisconnectSockets(closesTransport)
	}
}

func getClientIP(client *socket.Socket) string {
	return client.Request().Request().Header.Get(clientIPHeader)
}
