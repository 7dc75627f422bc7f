package apiclient

import "github.com/zishang520/socket.io/clients/engine/v3"

// pausedWebSocket builds a transport that delivers no packet until resumed is closed. The client
// library reads from the connection before Connect has registered its listeners, so a fast server
// otherwise makes it miss the handshake or send its CONNECT packet twice.
type pausedWebSocket struct {
	engine.WebSocketBuilder
	resumed chan struct{}
}

func (p *pausedWebSocket) New(socket engine.Socket, options engine.SocketOptionsInterface) engine.Transport {
	transport := p.WebSocketBuilder.New(socket, options)
	_ = transport.On("packet", func(...any) { <-p.resumed })
	return transport
}
