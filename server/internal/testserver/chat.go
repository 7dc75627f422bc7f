package testserver

import (
	"cmp"
	"net/http"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/apiclient"
)

// SiteOrigin is the origin of the site that ConnectVisitor's visitors are on.
const SiteOrigin = "https://shop.example"

// Visitor is a connected site visitor.
type Visitor struct {
	*Socket
}

// ConnectVisitor connects a new visitor until the test ends.
func (w Workspace) ConnectVisitor() Visitor {
	w.server.t.Helper()
	visitor, err := w.TryConnectVisitor(api.VisitorHandshake{}, http.Header{})
	require.NoError(w.server.t, err)
	return visitor
}

// TryConnectVisitor is ConnectVisitor for a handshake that can be refused. It fills in the workspace,
// and defaults the page and the Origin header to SiteOrigin.
func (w Workspace) TryConnectVisitor(handshake api.VisitorHandshake, header http.Header) (Visitor, error) {
	t := w.server.t
	_, err := w.server.Chats.AddWidgetOrigin(t.Context(), w.ID, SiteOrigin)
	require.NoError(t, err)
	handshake.WorkspaceID, handshake.PageURL = w.ID, cmp.Or(handshake.PageURL, SiteOrigin+"/")
	header.Set("Origin", cmp.Or(header.Get("Origin"), SiteOrigin))
	connected, err := recordSocket(t, func(listener apiclient.EventListener) (*apiclient.Socket, error) {
		return apiclient.ConnectVisitor(t.Context(), w.server.URL, handshake, header, listener)
	})
	return Visitor{connected}, err
}

// SendMessage sends a chat message, which starts a chat if the visitor has none.
func (v Visitor) SendMessage(body string) api.ChatMessage {
	v.t.Helper()
	return CallEvent[api.ChatMessage](v.Socket, "chat:send", api.VisitorChatMessageInput{Body: body, IdempotencyKey: uuid.NewString()})
}

// SyncSession returns the visitor's token, state and messages.
func (v Visitor) SyncSession() api.VisitorSession {
	v.t.Helper()
	return CallEvent[api.VisitorSession](v.Socket, "visitor:sync", api.EmptyPayload{})
}

// SendHeartbeat reports the visitor on a path of SiteOrigin.
func (v Visitor) SendHeartbeat(path string) {
	v.t.Helper()
	CallEvent[any](v.Socket, "visitor:heartbeat", api.VisitorHeartbeat{PageURL: SiteOrigin + path})
}

// SaveContact sends the visitor's name and email address.
func (v Visitor) SaveContact(name, email string) api.VisitorState {
	v.t.Helper()
	return CallEvent[api.VisitorState](v.Socket, "visitor:identify", api.VisitorContact{Name: name, Email: email})
}

// CallEvent fails the test unless the event succeeds, and returns the data of its acknowledgement.
func CallEvent[Data any](connected *Socket, name string, payload any) Data {
	connected.t.Helper()
	data, err := apiclient.CallEvent[Data](connected.Socket, name, payload)
	require.NoError(connected.t, err)
	return data
}

// BindToServer returns the workspace as another instance on the same database serves it.
func (w Workspace) BindToServer(server *Server) Workspace {
	return Workspace{Workspace: w.Workspace, server: server}
}
