package mailcapture

import (
	"io"
	"strings"

	"github.com/emersion/go-smtp"
	"github.com/jhillyerd/enmime/v2"

	"github.com/covedesk/covedesk/server/internal/textinput"
)

const mailboxUnavailableCode = 550

// session implements smtp.Session for one recipient per message.
type session struct {
	server    *Server
	sender    string
	recipient string
}

func (s *session) Mail(sender string, _ *smtp.MailOptions) error {
	s.sender = sender
	return nil
}

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.server.waitWhileStalled()
	replyCode := int(s.server.replyCode.Load())
	if strings.HasSuffix(recipient, "@"+UndeliverableDomain) {
		replyCode = mailboxUnavailableCode
	}
	if replyCode != 0 {
		return &smtp.SMTPError{Code: replyCode, Message: "recipient refused"}
	}
	s.recipient = recipient
	return nil
}

func (s *session) Data(content io.Reader) error {
	envelope, err := enmime.NewParser(enmime.DisableCharacterDetection(true)).ReadEnvelope(content)
	if err != nil {
		return err
	}
	captured := Email{
		To:        s.recipient,
		From:      s.sender,
		Subject:   envelope.GetHeader("Subject"),
		Text:      textinput.NormalizeText(envelope.Text),
		HTML:      envelope.HTML,
		MessageID: strings.Trim(envelope.GetHeader("Message-ID"), "<>"),
		Envelope:  envelope,
	}
	if calendar := envelope.Root.DepthMatchFirst(func(part *enmime.Part) bool { return part.ContentType == "text/calendar" }); calendar != nil {
		captured.Calendar = string(calendar.Content)
	}
	s.server.addEmail(captured)
	return nil
}

func (s *session) Reset() {
	s.sender, s.recipient = "", ""
}

func (s *session) Logout() error {
	return nil
}
