package testserver

import (
	"slices"

	"github.com/stretchr/testify/require"

	"github.com/covedesk/covedesk/server/internal/config"
	"github.com/covedesk/covedesk/server/internal/mailcapture"
)

// An email is active while it is due or in an attempt.
const selectHasNoActiveEmail = `
SELECT NOT EXISTS (SELECT FROM outbound_emails WHERE status = 'pending' AND (next_attempt_at <= $1 OR last_error = ''))`

type mailCapture struct {
	// SMTP receives the server's email.
	SMTP               *mailcapture.Server
	readCountByAddress map[string]int
}

func (s *Server) startMailCapture(settings *config.Config) {
	smtpServer, err := mailcapture.Start("127.0.0.1:0")
	require.NoError(s.t, err)
	s.t.Cleanup(smtpServer.Stop)
	s.mailCapture = mailCapture{SMTP: smtpServer, readCountByAddress: map[string]int{}}
	settings.SMTPURL = smtpServer.GetURL()
}

// WaitForEmail returns the next email to address, once its delivery is recorded.
func (s *Server) WaitForEmail(address string) mailcapture.Email {
	s.t.Helper()
	index := s.readCountByAddress[address]
	require.Eventually(s.t, func() bool { return len(s.filterEmails(address)) > index }, WaitTimeout, PollInterval, "no email to %s arrived", address)
	s.readCountByAddress[address]++
	return s.ListEmails(address)[index]
}

// ListEmails waits for the outbox, and returns every email to address.
func (s *Server) ListEmails(address string) []mailcapture.Email {
	s.t.Helper()
	s.WaitForOutbox()
	return s.filterEmails(address)
}

// WaitForOutbox returns once every queued email is sent, failed or waiting for a later attempt.
func (s *Server) WaitForOutbox() {
	s.t.Helper()
	s.WaitUntilTrue(selectHasNoActiveEmail, s.Clock.Now())
}

func (s *Server) filterEmails(address string) []mailcapture.Email {
	return slices.DeleteFunc(s.SMTP.ListEmails(), func(captured mailcapture.Email) bool { return captured.To != address })
}
