package email

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"net/url"
	"strconv"
	"time"

	"github.com/wneessen/go-mail"
)

const (
	smtpTimeout               = time.Minute
	minimumPermanentReplyCode = 500
	plaintextQuery            = "tls=off"
)

var defaultPortByScheme = map[string]string{"smtp": "587", "smtps": "465"}

// newSMTPClient requires TLS unless the URL ends in "?tls=off". Its errors omit the URL, which can hold a password.
func newSMTPClient(smtpURL string) (*mail.Client, error) {
	parsed, err := url.Parse(smtpURL)
	if err != nil || parsed.Hostname() == "" || defaultPortByScheme[parsed.Scheme] == "" {
		return nil, errors.New("SMTP_URL must be smtp://[USER:PASSWORD@]HOST[:PORT] or the same with smtps://, with USER and PASSWORD percent-encoded")
	}
	port, err := strconv.ParseUint(cmp.Or(parsed.Port(), defaultPortByScheme[parsed.Scheme]), 10, 16)
	if err != nil || port == 0 {
		return nil, errors.New("SMTP_URL must have a port between 1 and 65535")
	}
	options := []mail.Option{mail.WithPort(int(port)), mail.WithTimeout(smtpTimeout)}
	authType := mail.SMTPAuthAutoDiscover
	switch {
	case parsed.Scheme == "smtp" && parsed.RawQuery == plaintextQuery:
		options = append(options, mail.WithTLSPolicy(mail.NoTLS))
		authType = mail.SMTPAuthPlainNoEnc
	case parsed.RawQuery != "":
		return nil, fmt.Errorf("SMTP_URL allows only the parameter %s, and only with smtp://", plaintextQuery)
	case parsed.Scheme == "smtps":
		options = append(options, mail.WithSSL())
	default:
		options = append(options, mail.WithTLSPolicy(mail.TLSMandatory))
	}
	if parsed.User != nil {
		password, _ := parsed.User.Password()
		options = append(options, mail.WithSMTPAuth(authType), mail.WithUsername(parsed.User.Username()), mail.WithPassword(password))
	}
	return mail.NewClient(parsed.Hostname(), options...)
}

// sendOverSMTP closes the connection when ctx ends. go-mail applies a context only to the dial.
func sendOverSMTP(ctx context.Context, client *mail.Client, mimeMessage *mail.Msg) error {
	connection, err := client.DialToSMTPClientWithContext(ctx)
	if err != nil {
		return fmt.Errorf("connect to SMTP server: %w", err)
	}
	defer func() { _ = client.CloseWithSMTPClient(connection) }()
	context.AfterFunc(ctx, func() { _ = connection.Text.Close() })
	err = client.SendWithSMTPClient(connection, mimeMessage)
	// An error after the server accepted the data must not cause a second copy.
	if mimeMessage.IsDelivered() {
		return nil
	}
	return err
}

// isPermanentFailure reports whether the server refused this message with a 5xx. A refused login is
// not permanent: the message goes out once the operator corrects SMTP_URL.
func isPermanentFailure(err error) bool {
	sendError, ok := errors.AsType[*mail.SendError](err)
	return ok && sendError.ErrorCode() >= minimumPermanentReplyCode
}

// redactSendError omits the server's reply text, which can name the recipient.
func redactSendError(err error) string {
	if sendError, ok := errors.AsType[*mail.SendError](err); ok {
		return fmt.Sprintf("%s: reply code %d", sendError.Reason, sendError.ErrorCode())
	}
	return err.Error()
}
