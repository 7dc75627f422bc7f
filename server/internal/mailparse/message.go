// Package mailparse reads from an RFC 5322 message what a ticket needs.
package mailparse

import (
	"bytes"
	"errors"
	"fmt"
	"net/mail"
	"regexp"

	"github.com/jhillyerd/enmime/v2"
)

// MaximumSizeBytes is the size limit of a message, with its encoded files.
const MaximumSizeBytes = 64 << 20

const maximumPartCount = 1000

// ErrInvalidMessage is wrapped by every error of Parse.
var ErrInvalidMessage = errors.New("cannot parse email")

// Kind classifies a message by what wrote it.
type Kind int

// The kinds of message.
const (
	KindPersonal Kind = iota
	// KindAutomatic is an out-of-office reply or other mail that a program sent.
	KindAutomatic
	// KindBounce reports that an email was not delivered.
	KindBounce
	// KindReceipt is a delay notice, a delivery or read receipt, or the acceptance of a calendar invitation.
	KindReceipt
)

// Message is a parsed email. Addresses are normalized, and Message-IDs have no angle brackets.
// A bounce has only BouncedMessageID, and a receipt has only its Kind.
type Message struct {
	Kind             Kind
	BouncedMessageID string
	MessageID        string
	// References holds the ids in the References and In-Reply-To headers.
	References []string
	From       mail.Address
	// ReplyTo equals From if the message names no other address.
	ReplyTo    mail.Address
	Recipients []string
	Subject    string
	Body       string
	QuotedText string
	Files      []File
}

// Character detection would override a correctly declared charset. It still applies to a part without one.
var parserOptions = []enmime.Option{
	enmime.DisableCharacterDetection(true),
	enmime.DisableTextConversion(true),
	enmime.MultipartWOBoundaryAsSinglePart(true),
	enmime.SetReadPartErrorPolicy(enmime.AllowCorruptTextPartErrorPolicy),
	enmime.MaxMIMEParts(maximumPartCount),
}

var parser = enmime.NewParser(parserOptions...)

// What can precede the header: an editor's byte order mark, blank lines, and the "From " line of a mail server's pipe.
var preamblePattern = regexp.MustCompile(`\A\x{FEFF}?\s*(From [^:\s].*\n)?`)

// Parse decodes content.
func Parse(content []byte) (message Message, err error) {
	// A parser's panic on one message must not stop the import of the others.
	defer func() {
		if recovered := recover(); recovered != nil {
			err = fmt.Errorf("%w: %v", ErrInvalidMessage, recovered)
		}
	}()
	if message, err = parseContent(content); err != nil {
		return Message{}, fmt.Errorf("%w: %w", ErrInvalidMessage, err)
	}
	return message, nil
}

func parseContent(content []byte) (Message, error) {
	if len(content) > MaximumSizeBytes {
		return Message{}, fmt.Errorf("size must be at most %d MiB", MaximumSizeBytes>>20)
	}
	content = content[len(preamblePattern.Find(content)):]
	envelope, err := parser.ReadEnvelope(bytes.NewReader(content))
	if err != nil {
		return Message{}, err
	}
	if err := restoreTextFiles(envelope.Root, content); err != nil {
		return Message{}, err
	}
	switch kind := classifyEnvelope(envelope); kind {
	case KindBounce:
		return Message{Kind: kind, BouncedMessageID: findBouncedMessageID(envelope)}, nil
	case KindReceipt:
		return Message{Kind: kind}, nil
	default:
		message, err := parseCorrespondence(envelope)
		message.Kind, message.MessageID = kind, getMessageID(envelope, content)
		return message, err
	}
}

func parseCorrespondence(envelope *enmime.Envelope) (Message, error) {
	senders := listAddresses(envelope, "From", "Reply-To", "Sender")
	if len(senders) == 0 {
		return Message{}, errors.New("the From header must hold an email address")
	}
	message := Message{
		References: listReferences(envelope),
		From:       senders[0],
		ReplyTo:    senders[0],
		Subject:    envelope.GetHeader("Subject"),
		Files:      listFiles(envelope.Root),
	}
	if replyTo := listAddresses(envelope, "Reply-To"); len(replyTo) > 0 && replyTo[0].Address != message.From.Address {
		message.ReplyTo = replyTo[0]
	}
	for _, recipient := range listAddresses(envelope, "To", "Cc", "Delivered-To", "X-Original-To") {
		message.Recipients = append(message.Recipients, recipient.Address)
	}
	text, err := extractText(envelope.Root)
	message.Body, message.QuotedText = splitQuotedText(text, message)
	return message, err
}
