package mailbox_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/mailbox"
)

func TestReplyWithOneThreadingHeaderJoinsItsTicket(t *testing.T) {
	t.Parallel()
	for _, removedHeader := range []string{"In-Reply-To:", "References:"} {
		t.Run("without "+removedHeader, func(t *testing.T) {
			t.Parallel()
			h := startHelpdesk(t)
			ticket, replyID := h.createAnsweredTicket(api.TicketStatusOpen)

			for _, name := range []string{"gmail-reply", "outlook-reply", "apple-reply"} {
				result := h.importFixture(name, replyIDPlaceholder, replyID, removedHeader, "X-Removed:")

				assert.Equal(t, ticket.ID, result.Ticket.ID, name)
			}
		})
	}
}

func TestReplyKeepsItsHistoryAsQuotedText(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)

	message := h.listMessages(h.importFixture("outlook-reply").Ticket)[0]

	assert.Equal(t, "The refund has not arrived.", message.Body)
	assert.Contains(t, message.QuotedText, "Subject: Re: Échec du paiement\n\nI have issued the refund.")
}

func TestReplyReopensTheTicketAndNotifiesTheAssignee(t *testing.T) {
	t.Parallel()
	for _, status := range []api.TicketStatus{api.TicketStatusPending, api.TicketStatusSolved} {
		t.Run(string(status), func(t *testing.T) {
			t.Parallel()
			h := startHelpdesk(t)
			ticket, replyID := h.createAnsweredTicket(status)

			h.importFixture("gmail-reply", replyIDPlaceholder, replyID)

			assert.Equal(t, api.TicketStatusOpen, h.agent.GetTicket(ticket.ID).Status)
			assert.Equal(t, []api.NotificationKind{api.NotificationKindReplied}, h.listNotificationKinds())
		})
	}
}

func TestReplyOnClosedTicketStartsALinkedTicket(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	ticket, replyID := h.createAnsweredTicket(api.TicketStatusSolved)
	h.FakeClock.Advance(5 * 24 * time.Hour)
	require.NoError(t, h.Tickets.CloseSolvedTickets(t.Context()))

	followUp := h.importFixture("apple-reply", replyIDPlaceholder, replyID).Ticket

	assert.Equal(t, &api.TicketReference{ID: ticket.ID, Number: ticket.Number}, followUp.FollowUpOf)
	assert.Equal(t, api.TicketStatusClosed, h.agent.GetTicket(ticket.ID).Status)
}

func TestReplyNeverJoinsATicketOfAnotherWorkspace(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	ticket, replyID := h.createAnsweredTicket(api.TicketStatusOpen)
	h.workspace = h.CreateWorkspace("Alpine Gear")

	result := h.importFixture("gmail-reply", replyIDPlaceholder, replyID)

	assert.NotEqual(t, ticket.ID, result.Ticket.ID)
	assert.Equal(t, h.workspace.ID, result.Ticket.WorkspaceID)
}

func TestAutomaticReplyIsStoredWithoutOtherEffects(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	before, replyID := h.createAnsweredTicket(api.TicketStatusSolved)
	h.agent.RegisterPushToken("device-token")

	h.importFixture("outlook-auto-reply", replyIDPlaceholder, replyID)

	after := h.agent.GetTicket(before.ID)
	assert.Equal(t, "I am out of the office until Monday.", h.listMessages(after)[0].Body)
	assert.Equal(t, api.TicketStatusSolved, after.Status)
	assert.Equal(t, before.SLADueAt, after.SLADueAt)
	assert.Empty(t, h.WaitForPushes())
	assert.Len(t, h.ListEmails(customerAddress), 1)
}

func TestAgentReplyComesFromTheAddressThatTheCustomerWroteTo(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	h.saveMailbox(mailbox.Settings{Address: "billing@northwind.example"})
	ticket := h.importFixture("gmail-new", supportAddress, "billing@northwind.example").Ticket

	h.agent.Reply(ticket.ID, "On it.")

	assert.Equal(t, "billing@northwind.example", h.WaitForEmail(customerAddress).From)
}

func TestAgentReplyOnWebTicketComesFromTheFirstSupportAddress(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	h.saveMailbox(mailbox.Settings{Address: "billing@northwind.example"})
	ticket := h.workspace.ReceiveTicket("Late parcel")

	h.agent.Reply(ticket.ID, "On it.")

	assert.Equal(t, supportAddress, h.WaitForEmail(ticket.Requester.Email).From)
}

func TestBounceMarksTheReplyTellsItsAuthorAndReopensTheTicket(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	ticket, replyID := h.createAnsweredTicket(api.TicketStatusSolved)

	h.importFixture("gmail-bounce", replyIDPlaceholder, replyID)

	assert.Equal(t, new(api.DeliveryStatusFailed), h.listMessages(ticket)[0].DeliveryStatus)
	assert.Equal(t, []api.NotificationKind{api.NotificationKindReplyNotDelivered}, h.listNotificationKinds())
	assert.Equal(t, api.TicketStatusOpen, h.agent.GetTicket(ticket.ID).Status)
}

func TestRepeatedBounceHasNoEffect(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	ticket, replyID := h.createAnsweredTicket(api.TicketStatusOpen)
	h.importFixture("gmail-bounce", replyIDPlaceholder, replyID)
	h.agent.SetTicketStatus(ticket.ID, api.TicketStatusSolved)

	h.importFixture("gmail-bounce", replyIDPlaceholder, replyID)

	assert.Equal(t, api.TicketStatusSolved, h.agent.GetTicket(ticket.ID).Status)
}

func TestDelayNoticeIsNoBounce(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	ticket, replyID := h.createAnsweredTicket(api.TicketStatusSolved)

	h.importFixture("gmail-bounce", replyIDPlaceholder, replyID, "Action: failed", "Action: delayed")

	assert.Equal(t, new(api.DeliveryStatusSent), h.listMessages(ticket)[0].DeliveryStatus)
}

func TestBounceOfUnknownEmailCreatesNoTicket(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)

	h.importFixture("gmail-bounce")

	assert.Empty(t, h.listTickets())
}

func TestAnswerToSharedSenderAddressJoinsTheSendingWorkspacesTicket(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	h.saveMailbox(mailbox.Settings{Address: h.Emails.GetDefaultSenderAddress()})
	otherWorkspace := h.CreateWorkspace("Alpine Gear")
	otherTicket := otherWorkspace.ReceiveTicket("Broken zip")
	otherWorkspace.AddAgent("Nora Lindgren").Reply(otherTicket.ID, "Could you send a photo?")

	result := h.importFixture("gmail-reply", replyIDPlaceholder, h.WaitForEmail(otherTicket.Requester.Email).MessageID)

	assert.Equal(t, otherTicket.ID, result.Ticket.ID)
}
