package testserver

import (
	"crypto/rand"
	"io"
	"log"
	"net"
	"strings"

	"github.com/emersion/go-imap/v2"
	"github.com/emersion/go-imap/v2/imapserver"
	"github.com/emersion/go-imap/v2/imapserver/imapmemserver"
	"github.com/stretchr/testify/require"

	"github.com/covedesk/covedesk/server/internal/mailbox"
)

const inboxName = "INBOX"

// IMAPServer is a plaintext IMAP server on loopback with one user.
type IMAPServer struct {
	Settings mailbox.IMAPSettings
	user     *imapmemserver.User
	server   *Server
}

// StartIMAPServer runs an IMAP server with an empty inbox until the test ends.
func (s *Server) StartIMAPServer(username string) *IMAPServer {
	s.t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(s.t, err)
	settings := mailbox.IMAPSettings{
		Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port, Security: mailbox.SecurityNone, Username: username, Password: rand.Text(),
	}
	started := &IMAPServer{Settings: settings, user: imapmemserver.NewUser(username, settings.Password), server: s}
	started.CreateInbox()
	backend := imapmemserver.New()
	backend.AddUser(started.user)
	protocolServer := imapserver.New(&imapserver.Options{
		NewSession: func(*imapserver.Conn) (imapserver.Session, *imapserver.GreetingData, error) {
			return backend.NewSession(), nil, nil
		},
		InsecureAuth: true,
		Logger:       log.New(io.Discard, "", 0),
	})
	go func() { _ = protocolServer.Serve(listener) }()
	s.t.Cleanup(func() { _ = protocolServer.Close() })
	return started
}

// Deliver appends a message to the inbox, at the fake clock's time.
func (i *IMAPServer) Deliver(content string) {
	i.server.t.Helper()
	_, err := i.user.Append(inboxName, strings.NewReader(content), &imap.AppendOptions{Time: i.server.Clock.Now()})
	require.NoError(i.server.t, err)
}

// DeleteInbox removes the inbox, so that a poll fails.
func (i *IMAPServer) DeleteInbox() {
	require.NoError(i.server.t, i.user.Delete(inboxName))
}

// CreateInbox adds an empty inbox with a new UIDVALIDITY.
func (i *IMAPServer) CreateInbox() {
	require.NoError(i.server.t, i.user.Create(inboxName, nil))
}
