package realtime

import (
	"github.com/zishang520/socket.io/servers/socket/v3"

	"github.com/covedesk/covedesk/server/internal/identity"
)

func (s *Server) registerNotificationEvents(client *socket.Socket, actor identity.Actor) {
}
