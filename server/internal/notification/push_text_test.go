package notification_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"github.com/covedesk/covedesk/server/internal/notification"
)

func TestPushTextOfEachKind(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	for index, testCase := range []struct {
		event                       notification.Event
		expectedTitle, expectedBody string
	}{
		{notification.Event{Kind: notification.KindAssigned}, "Ticket assigned to you", "#7 · Refund"},
		{notification.Event{Kind: notification.KindReplied, ActorName: "Maya", Excerpt: "Any news?"}, "Maya replied", "#7 · Refund\nAny news?"},
		{notification.Event{Kind: notification.KindReplied, ChatID: uuid.New(), Excerpt: "Hello?"}, "A visitor replied", "Live chat\nHello?"},
		{notification.Event{Kind: notification.KindMentioned, ActorName: "<b>{{.Number}}"}, "<b>{{.Number}} mentioned you", "#7 · Refund"},
		{notification.Event{Kind: notification.KindSLARisk}, "SLA at risk", "#7 · Refund"},
		{notification.Event{Kind: notification.KindReplyNotDelivered}, "Your reply was not delivered", "#7 · Refund"},
		{notification.Event{Kind: notification.KindInvitationNotDelivered, ActorName: "Maya"}, "Your meeting email was not delivered", "Maya did not get the invitation or its update."},
		{notification.Event{Kind: notification.KindNewChat}, "New chat", "A visitor is waiting for you."},
		{notification.Event{Kind: notification.KindChatRequeued}, "You are now Away", "A chat waited 2 minutes for you, so it went back to the queue."},
	} {
		event := testCase.event
		event.WorkspaceID, event.RecipientIDs, event.TicketNumber, event.Subject = f.workspace.ID, []uuid.UUID{f.agent.User.ID}, 7, "Refund"

		f.recordEvent(event)

		push := f.WaitForPushes()[index]
		assert.Equal(t, testCase.expectedTitle, push.Title)
		assert.Equal(t, testCase.expectedBody, push.Message)
	}
}

func TestPushTextIsInTheRecipientsLanguage(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.agent.Patch("/me", fields{"locale": "ar"}).RequireStatus(http.StatusOK)

	f.recordAssignment()

	assert.Equal(t, "أُسندت إليك تذكرة", f.WaitForPushes()[0].Title)
}

func TestGatewayPushCarriesItsTapTarget(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	event := f.recordAssignment()

	assert.Equal(t, fields{"workspaceId": f.workspace.ID.String(), "ticketId": event.TicketID.String()}, f.WaitForPushes()[0].Data["body"])
}

func TestGatewayPushCarriesTheUnreadCount(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.recordAssignment()
	f.WaitForPushes()

	f.recordAssignment()

	assert.Equal(t, 2, f.WaitForPushes()[1].Badge)
}
