package realtime

import (
	"context"

	"github.com/zishang520/socket.io/servers/socket/v3"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/identity"
)

func (s *Server) registerChatEvents(client *socket.Socket, actor identity.Actor) {
	handleEvent(s, client, "chat:accept", func(ctx context.Context, payload api.ChatReference) (any, error) {
		return s.Chats.AcceptChat(ctx, actor, payload.ChatID)
	})
	handleEvent(s, client, "chat:send", func(ctx context.Context, payload api.AgentChatMessageInput) (any, error) {
		return s.Chats.SendAgentMessage(ctx, actor, payload)
	})
	handleEvent(s, client, "chat:typing", func(ctx context.Context, payload api.ChatReference) (any, error) {
		return nil, s.Chats.PublishAgentTyping(ctx, actor, payload.ChatID)
	})
}
