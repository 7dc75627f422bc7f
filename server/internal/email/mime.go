package email

import (
	"cmp"
	"context"
	netmail "net/mail"
	"strings"

	"github.com/wneessen/go-mail"

	"github.com/covedesk/covedesk/server/internal/email/store"
	"github.com/covedesk/covedesk/server/internal/textinput"
)

func (s *Service) buildMIMEMessage(ctx context.Context, row store.OutboundEmail, message Message) (*mail.Msg, error) {
	mimeMessage := mail.NewMsg(mail.WithNoDefaultUserAgent())
	s.setHeaders(mimeMessage, row, message)
	fileLinks, err := s.attachOrLinkFiles(ctx, mimeMessage, message)
	if err != nil {
		return nil, err
	}
	if err := setBody(mimeMessage, message, fileLinks); err != nil {
		return nil, err
	}
	if calendar := message.Calendar; calendar != nil {
		// Gmail and Outlook read the alternative part. Other programs open the file.
		mimeMessage.AddAlternativeString(mail.ContentType("text/calendar; method="+calendar.Method), calendar.Content, mail.WithPartEncoding(mail.EncodingB64))
		mimeMessage.AttachReadSeeker("invite.ics", strings.NewReader(calendar.Content), mail.WithFileContentType("application/ics"))
	}
	return mimeMessage, nil
}

func (s *Service) setHeaders(mimeMessage *mail.Msg, row store.OutboundEmail, message Message) {
	senderName := cmp.Or(textinput.NormalizeLine(message.SenderName), s.defaultSender.Name)
	mimeMessage.FromMailAddress(&netmail.Address{Name: senderName, Address: row.SenderAddress})
	mimeMessage.ToMailAddress(&netmail.Address{Name: textinput.NormalizeLine(message.ToName), Address: message.To})
	mimeMessage.Subject(textinput.NormalizeLine(message.Subject))
	mimeMessage.SetMessageIDWithValue(row.MessageID)
	mimeMessage.SetDateWithValue(s.Clock.Now())
	if references := message.References; len(references) > 0 {
		mimeMessage.SetGenHeaderPreformatted(mail.HeaderInReplyTo, "<"+references[len(references)-1]+">")
		mimeMessage.SetGenHeaderPreformatted(mail.HeaderReferences, "<"+strings.Join(references, ">\r\n <")+">")
	}
	if message.IsAutomatic {
		mimeMessage.SetGenHeader("Auto-Submitted", "auto-generated")
	}
}
