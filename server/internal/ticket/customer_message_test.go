package ticket_test

import (
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/attachment"
	"github.com/covedesk/covedesk/server/internal/notification"
	"github.com/covedesk/covedesk/server/internal/testserver"
	"github.com/covedesk/covedesk/server/internal/ticket"
)

// receiveEmail delivers an email from the requester of h.ticket.
func (h helpdesk) receiveEmail(t *testing.T, subject string, message ticket.CustomerMessage, referencedMessageIDs ...string) api.Ticket {
	t.Helper()
	message.CustomerID = h.ticket.RequesterID
	request := ticket.CustomerRequest{WorkspaceID: h.workspace.ID, Subject: subject, Message: message}
	received, err := h.Tickets.ReceiveEmail(t.Context(), request, referencedMessageIDs)
	require.NoError(t, err)
	return received
}

func TestCustomerReplyReopensPendingOrSolvedTicket(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	for _, status := range []api.TicketStatus{api.TicketStatusPending, api.TicketStatusSolved} {
		h.agent.SetTicketStatus(h.ticket.ID, status)

		updated := h.workspace.ReceiveReply(h.ticket, "It happened again.")

		assert.Equal(t, api.TicketStatusOpen, updated.Status, status)
	}
}

func TestCustomerReplyNotifiesOnlyTheAssignee(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	h.agent.AssignTicket(h.ticket.ID, h.agent)

	h.workspace.ReceiveReply(h.ticket, "Any news?")

	assert.Equal(t, []api.NotificationKind{notification.KindReplied}, listNotificationKinds(h.agent))
	assert.Empty(t, listNotificationKinds(h.admin))
}

func TestEmailJoinsTicketOfReferencedReply(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	h.agent.Reply(h.ticket.ID, "Which card was it?")
	sent := h.WaitForEmail(h.ticket.Requester.Email)

	received := h.receiveEmail(t, "Another subject", ticket.CustomerMessage{Body: "The Visa."}, "unknown@customer.example", sent.MessageID)

	assert.Equal(t, h.ticket.ID, received.ID)
}

func TestEmailWithSameSubjectAndNoReferenceStartsTicket(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)

	received := h.receiveEmail(t, "Re: Charged twice #1001", ticket.CustomerMessage{Body: "Hello"})

	assert.NotEqual(t, h.ticket.ID, received.ID)
}

func TestConcurrentCopiesOfEmailStoreOneTicket(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	message := ticket.CustomerMessage{CustomerID: h.ticket.RequesterID, Body: "Hello", EmailMessageID: "one@customer.example"}

	runConcurrently(t, 5, func(int) error {
		_, err := h.Tickets.ReceiveEmail(t.Context(), ticket.CustomerRequest{WorkspaceID: h.workspace.ID, Subject: "Invoice", Message: message}, nil)
		return err
	})

	assert.Equal(t, []string{"Invoice", "Charged twice"}, listSubjects(h.agent.ListTickets("")))
}

func TestAutomaticReplyIsStoredWithoutOtherEffect(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	h.agent.AssignTicket(h.ticket.ID, h.agent)
	solved := h.agent.SetTicketStatus(h.ticket.ID, api.TicketStatusSolved)
	message := ticket.CustomerMessage{CustomerID: h.ticket.RequesterID, Body: "I am out of the office.", IsAutomatic: true}

	_, err := h.Tickets.ReceiveReply(t.Context(), h.workspace.ID, h.ticket.ID, message)

	require.NoError(t, err)
	assert.True(t, h.agent.ListMessages(h.ticket.ID)[0].IsAutomatic)
	assert.Equal(t, solved, h.agent.GetTicket(h.ticket.ID))
	assert.Empty(t, listNotificationKinds(h.agent))
}

func TestEmailKeepsQuotedTextAndRefusedFiles(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	refusedFiles := []api.RefusedFile{{Name: "setup.exe", Code: attachment.CodeUnsupportedType}}

	received := h.receiveEmail(t, "Installer", ticket.CustomerMessage{Body: "See the file.", QuotedText: "> Which version?", RefusedFiles: refusedFiles})

	message := h.agent.ListMessages(received.ID)[0]
	assert.Equal(t, "> Which version?", message.QuotedText)
	assert.Equal(t, refusedFiles, message.RefusedFiles)
}

func TestEmailWithoutSubjectGetsOne(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	file, err := h.Attachments.SaveFile(t.Context(), attachment.File{WorkspaceID: h.workspace.ID, Name: "log.txt", Content: strings.NewReader("started")})
	require.NoError(t, err)
	for expectedSubject, message := range map[string]ticket.CustomerMessage{
		"Hello, my parcel is late.": {Body: "Hello,\n\nmy parcel is late."},
		"log.txt":                   {AttachmentIDs: []uuid.UUID{file.ID}},
		"(No subject)":              {},
	} {
		assert.Equal(t, expectedSubject, h.receiveEmail(t, " ", message).Subject)
	}
}

func TestEmailWithOversizedOrInvalidTextIsStored(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)

	received := h.receiveEmail(t, strings.Repeat("é", 300), ticket.CustomerMessage{Body: "a\x00b\xff", QuotedText: "\x00"})

	assert.Equal(t, strings.Repeat("é", 199)+"…", received.Subject)
	assert.Equal(t, []string{"ab\uFFFD"}, listBodies(h.agent.ListMessages(received.ID)))
}

func (h helpdesk) convertChat(t *testing.T, messages ...ticket.TranscriptMessage) api.Ticket {
	t.Helper()
	created, err := h.Tickets.CreateTranscriptTicket(t.Context(), ticket.Transcript{WorkspaceID: h.workspace.ID, CustomerID: h.ticket.RequesterID, Messages: messages})
	require.NoError(t, err)
	return created
}

func TestTranscriptKeepsAuthorsAndTimes(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	askedAt := testserver.StartTime.Add(-time.Hour)

	created := h.convertChat(t,
		ticket.TranscriptMessage{Body: "Where is my order?", CreatedAt: askedAt},
		ticket.TranscriptMessage{AgentID: &h.agent.User.ID, Body: "Let me check.", CreatedAt: askedAt.Add(time.Minute)},
	)

	messages := h.agent.ListMessages(created.ID)
	require.Equal(t, []string{"Let me check.", "Where is my order?"}, listBodies(messages))
	assert.Equal(t, "Sam Rivera", messages[0].AuthorName)
	assert.Equal(t, "Maya Okafor", messages[1].AuthorName)
	assert.Equal(t, askedAt, messages[1].CreatedAt)
}

func TestTranscriptIsNotEmailed(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)

	created := h.convertChat(t, ticket.TranscriptMessage{AgentID: &h.agent.User.ID, Body: "Can I help?"})

	assert.Empty(t, h.ListEmails(created.Requester.Email))
}

func TestUnansweredChatBecomesNewTicketWithSLA(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)

	created := h.convertChat(t, ticket.TranscriptMessage{Body: "Where is my order?"})

	assert.Equal(t, "Where is my order?", created.Subject)
	assert.Equal(t, api.TicketChannelChat, created.Channel)
	assert.Equal(t, api.TicketStatusNew, created.Status)
	assert.NotNil(t, created.SLADueAt)
}
