package email_test

import (
	"net"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/covedesk/covedesk/server/internal/config"
	"github.com/covedesk/covedesk/server/internal/email"
	"github.com/covedesk/covedesk/server/internal/platform"
	"github.com/covedesk/covedesk/server/internal/testserver"
)

func TestInvalidSMTPURLIsRefusedWithoutItsPassword(t *testing.T) {
	t.Parallel()
	for _, smtpURL := range []string{
		"user:hunter2@localhost:587",
		"https://user:hunter2@localhost",
		"smtp://user:hunter2@localhost:70000",
		"smtp://user:hunter2@localhost?tls=maybe",
		"smtps://user:hunter2@localhost?tls=off",
		"smtp://user:hunter2/@localhost",
	} {
		_, err := email.NewService(&platform.Dependencies{Config: config.Config{SMTPURL: smtpURL}}, nil)

		require.ErrorContains(t, err, "SMTP_URL", smtpURL)
		assert.NotContains(t, err.Error(), "hunter2")
	}
}

func TestDroppedConnectionLeavesTheEmailPending(t *testing.T) {
	t.Parallel()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer listener.Close()
	go func() {
		if connection, err := listener.Accept(); err == nil {
			_, _ = connection.Write([]byte("220 localhost\r\n"))
			_ = connection.Close()
		}
	}()
	server := testserver.Start(t, func(settings *config.Config) { settings.SMTPURL = "smtp://" + listener.Addr().String() + "?tls=off" })

	queued := queueEmail(t, server, email.Message{})

	assert.Equal(t, email.StatusPending, getOutboxRow(t, server, queued.ID).status)
}

func TestServerWithoutTLSGetsNoEmailByDefault(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, func(settings *config.Config) { settings.SMTPURL = strings.TrimSuffix(settings.SMTPURL, "?tls=off") })

	queued := queueEmail(t, server, email.Message{})

	assert.Empty(t, server.ListEmails(recipient))
	assert.Equal(t, email.StatusPending, getOutboxRow(t, server, queued.ID).status)
}
