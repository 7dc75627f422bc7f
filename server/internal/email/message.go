package email

import (
	"github.com/google/uuid"

	"github.com/covedesk/covedesk/server/api"
)

// Message is an email to queue. Every string is plain text, which this package encodes and escapes.
type Message struct {
	// WorkspaceID selects the workspace's support address as the sender. The zero value selects SMTP_FROM.
	WorkspaceID uuid.UUID
	SenderName  string
	To          string
	ToName      string
	Subject     string
	Locale      api.Locale
	Heading     string
	Text        string
	Action      *Action
	Footer      string
	// References holds the thread's Message-IDs, oldest first and without angle brackets.
	References    []string
	AttachmentIDs []uuid.UUID
	Calendar      *Calendar
	// IsAutomatic asks the recipient's server not to send an automatic reply.
	IsAutomatic bool
}

// Action is a link that the HTML part shows as a button.
type Action struct {
	Label string
	URL   string
}

// Calendar is an iCalendar object and its iTIP method, such as REQUEST or CANCEL.
type Calendar struct {
	Method  string
	Content string
}

// Queued identifies a message in the outbox.
type Queued struct {
	ID uuid.UUID
	// MessageID is the Message-ID header, without angle brackets.
	MessageID string
}

// Status is the delivery state of a queued message.
type Status string

// The values of outbound_emails.status.
const (
	StatusPending Status = "pending"
	StatusSent    Status = "sent"
	StatusFailed  Status = "failed"
)
