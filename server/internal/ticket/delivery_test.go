package ticket_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/mailbox"
	"github.com/covedesk/covedesk/server/internal/notification"
	"github.com/covedesk/covedesk/server/internal/testserver"
	"github.com/covedesk/covedesk/server/internal/ticket"
)

const smtpMailboxUnavailable = 550

func (h helpdesk) getDeliveryStatus(reply api.Message) api.DeliveryStatus {
	h.WaitForOutbox()
	entries := h.agent.ListMessages(reply.TicketID)
	index := slices.IndexFunc(entries, func(entry api.Message) bool { return entry.ID == reply.ID })
	return *entries[index].DeliveryStatus
}

func (h helpdesk) sendUndeliveredReply(changes api.TicketChanges) api.Message {
	h.SMTP.SetReplyCode(smtpMailboxUnavailable)
	reply := testserver.Decode[api.Message](h.agent.PostMessage(h.ticket.ID, api.MessageInput{Body: "Refunded.", TicketChanges: &changes}))
	h.WaitForOutbox()
	h.SMTP.SetReplyCode(0)
	return reply
}

func getRetryPath(reply api.Message) string {
	return "/messages/" + reply.ID.String() + "/retry"
}

func TestPublicReplyIsEmailedToRequester(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)

	h.agent.Reply(h.ticket.ID, "I have refunded the second charge.")

	received := h.WaitForEmail(h.ticket.Requester.Email)
	assert.Equal(t, "Charged twice", received.Subject)
	assert.Contains(t, received.Text, "I have refunded the second charge.")
	assert.Contains(t, received.Text, "#1001")
}

func TestReplyFromSupportAddressInvitesAnswerByEmail(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	require.NoError(t, h.Mailboxes.SaveMailbox(t.Context(), h.workspace.ID, mailbox.Settings{Address: "support@northwind.example"}))

	h.agent.Reply(h.ticket.ID, "Refunded.")

	assert.Contains(t, h.WaitForEmail(h.ticket.Requester.Email).Text, "Request #1001. Reply to this email")
}

func TestReplyWithoutSupportAddressNamesContactPage(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)

	h.agent.Reply(h.ticket.ID, "Refunded.")

	expected := "Refunded.\n\n#1001 · Contact Northwind Support: " + h.Workspaces.GetContactURL(h.workspace.ID)
	assert.Equal(t, expected, h.WaitForEmail(h.ticket.Requester.Email).Text)
}

func TestReplyGoesFromSendingToSent(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)

	reply := h.agent.Reply(h.ticket.ID, "Refunded.")

	assert.Equal(t, api.DeliveryStatusSending, *reply.DeliveryStatus)
	assert.Equal(t, api.DeliveryStatusSent, h.getDeliveryStatus(reply))
}

func TestNoteAppearsInNoEmail(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)

	h.agent.AddNote(h.ticket.ID, "Possible fraud")
	h.agent.Reply(h.ticket.ID, "We are looking into it.")

	emails := h.ListEmails(h.ticket.Requester.Email)
	require.Len(t, emails, 1)
	assert.NotContains(t, emails[0].Text+emails[0].HTML, "fraud")
}

func TestReplyEmailReferencesEarlierEmails(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	received := h.receiveEmail(t, "Invoice copy", ticket.CustomerMessage{Body: "Please resend it.", EmailMessageID: "question@customer.example"})
	h.agent.Reply(received.ID, "One moment.")
	first := h.WaitForEmail(received.Requester.Email)

	h.agent.Reply(received.ID, "Here it is.")

	second := h.WaitForEmail(received.Requester.Email)
	assert.Equal(t, "Re: Invoice copy", second.Subject)
	assert.Equal(t, "<"+first.MessageID+">", second.Envelope.GetHeader("In-Reply-To"))
	assert.Equal(t, []string{"<question@customer.example>", "<" + first.MessageID + ">"}, strings.Fields(second.Envelope.GetHeader("References")))
}

func TestRefusedReplyIsMarkedFailed(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)

	reply := h.sendUndeliveredReply(api.TicketChanges{})

	assert.Equal(t, api.DeliveryStatusFailed, h.getDeliveryStatus(reply))
}

func TestUndeliveredReplyNotifiesItsAuthor(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)

	h.sendUndeliveredReply(api.TicketChanges{})

	assert.Equal(t, []api.NotificationKind{notification.KindReplyNotDelivered}, listNotificationKinds(h.agent))
}

func TestUndeliveredReplyReopensSolvedTicket(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)

	h.sendUndeliveredReply(api.TicketChanges{Status: new(api.TicketStatusSolved)})

	assert.Equal(t, api.TicketStatusOpen, h.agent.GetTicket(h.ticket.ID).Status)
}

func TestRetryUsesCorrectedAddress(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	reply := h.sendUndeliveredReply(api.TicketChanges{})
	h.agent.Patch("/customers/"+h.ticket.RequesterID.String(), api.CustomerChanges{Email: new("maya@brightline.example")}).RequireStatus(http.StatusOK)

	h.agent.Post(getRetryPath(reply), nil).RequireStatus(http.StatusOK)

	assert.Contains(t, h.WaitForEmail("maya@brightline.example").Text, "Refunded.")
	assert.Equal(t, api.DeliveryStatusSent, h.getDeliveryStatus(reply))
}

func TestConcurrentRetriesSendOneEmail(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	reply := h.sendUndeliveredReply(api.TicketChanges{})

	runConcurrently(t, 5, func(int) error { return h.agent.SendJSON(t.Context(), http.MethodPost, getRetryPath(reply), nil, nil) })

	assert.Len(t, h.ListEmails(h.ticket.Requester.Email), 1)
}

func TestRetryDoesNotEmailNote(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	note := h.agent.AddNote(h.ticket.ID, "Possible fraud")

	h.agent.Post(getRetryPath(note), nil).RequireStatus(http.StatusOK)

	assert.Empty(t, h.ListEmails(h.ticket.Requester.Email))
}
