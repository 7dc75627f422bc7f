// Package mailcapture is an SMTP server that keeps email in memory and delivers none of it.
// Only tests, the benchmark and the dev server use it.
package mailcapture

import (
	"fmt"
	"io"
	"log"
	"net"
	"slices"
	"sync"
	"sync/atomic"

	"github.com/emersion/go-smtp"
	"github.com/jhillyerd/enmime/v2"
)

// UndeliverableDomain is the domain whose recipients are always refused with 550.
const UndeliverableDomain = "undeliverable.example"

// Email is a captured message.
type Email struct {
	// To and From are the SMTP envelope's addresses.
	To      string `json:"to"`
	From    string `json:"from"`
	Subject string `json:"subject"`
	// Text is the plain part, trimmed, with LF line ends.
	Text string `json:"text"`
	HTML string `json:"html"`
	// Calendar is the text/calendar part, if there is one.
	Calendar string `json:"calendar,omitempty"`
	// MessageID has no angle brackets.
	MessageID string           `json:"messageId"`
	Envelope  *enmime.Envelope `json:"-"`
}

// Server captures the email that it accepts.
type Server struct {
	address    string
	listener   net.Listener
	smtpServer *smtp.Server
	replyCode  atomic.Int64
	// stallMutex is write-locked between Stall and its resume function.
	stallMutex   sync.RWMutex
	stalledCount atomic.Int64
	mutex        sync.Mutex
	emails       []Email
}

// Start listens on address. Port 0 selects a free port.
func Start(address string) (*Server, error) {
	server := &Server{address: address, emails: []Email{}}
	if err := server.Restart(); err != nil {
		return nil, err
	}
	server.address = server.listener.Addr().String()
	return server, nil
}

// Restart listens on the same port after Stop. The captured email remains.
func (s *Server) Restart() error {
	listener, err := net.Listen("tcp", s.address)
	if err != nil {
		return fmt.Errorf("listen for SMTP on %s: %w", s.address, err)
	}
	smtpServer := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &session{server: s}, nil }))
	smtpServer.Domain = "localhost"
	smtpServer.EnableSMTPUTF8 = true
	smtpServer.ErrorLog = log.New(io.Discard, "", 0)
	s.listener, s.smtpServer = listener, smtpServer
	go func() { _ = smtpServer.Serve(listener) }()
	return nil
}

// Stop closes the port and drops the open connections.
func (s *Server) Stop() {
	_ = s.smtpServer.Close()
	_ = s.listener.Close()
}

// GetURL returns the SMTP_URL of this server.
func (s *Server) GetURL() string {
	return "smtp://" + s.address + "?tls=off"
}

// SetReplyCode refuses every recipient with code, such as 451 or 550. Zero accepts them again.
func (s *Server) SetReplyCode(code int) {
	s.replyCode.Store(int64(code))
}

// Stall delays the reply to every recipient until resume is called.
func (s *Server) Stall() (resume func()) {
	s.stallMutex.Lock()
	return sync.OnceFunc(s.stallMutex.Unlock)
}

// CountStalledSessions returns the number of sessions that Stall is delaying.
func (s *Server) CountStalledSessions() int {
	return int(s.stalledCount.Load())
}

// ListEmails returns the captured email, oldest first.
func (s *Server) ListEmails() []Email {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.emails)
}

func (s *Server) addEmail(captured Email) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.emails = append(s.emails, captured)
}

func (s *Server) waitWhileStalled() {
	s.stalledCount.Add(1)
	s.stallMutex.RLock()
	defer s.stallMutex.RUnlock()
	s.stalledCount.Add(-1)
}
