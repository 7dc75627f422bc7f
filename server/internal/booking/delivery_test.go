package booking_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/testserver"
)

func (c calendar) createUndeliveredBooking() api.Booking {
	c.t.Helper()
	c.SMTP.SetReplyCode(550)
	booking := c.agent.CreateBooking(noon)
	c.WaitForOutbox()
	return booking
}

func (c calendar) requireUndeliveredNotification(booking api.Booking) {
	c.t.Helper()
	notifications := c.agent.ListNotifications()
	require.Len(c.t, notifications, 1)
	require.Equal(c.t, api.NotificationKindInvitationNotDelivered, notifications[0].Kind)
	require.Equal(c.t, &booking.CustomerID, notifications[0].CustomerID)
}

func TestRefusedInvitationNotifiesTheAgent(t *testing.T) {
	t.Parallel()
	c := startCalendar(t)

	booking := c.createUndeliveredBooking()

	c.requireUndeliveredNotification(booking)
}

func TestBouncedInvitationNotifiesTheAgent(t *testing.T) {
	t.Parallel()
	c := startCalendar(t)
	booking := c.agent.CreateBooking(noon)

	require.NoError(t, c.Emails.RecordBounce(t.Context(), c.workspace.ID, c.WaitForEmail(booking.Customer.Email).MessageID))

	c.requireUndeliveredNotification(booking)
}

func TestRefusedCancellationNotifiesTheAgent(t *testing.T) {
	t.Parallel()
	c := startCalendar(t)
	booking := c.agent.CreateBooking(noon)
	c.WaitForOutbox()
	c.SMTP.SetReplyCode(550)

	c.cancelBooking(booking, "Customer asked").RequireStatus(http.StatusOK)

	c.WaitForOutbox()
	c.requireUndeliveredNotification(booking)
}

func TestDeliveredInvitationNotifiesNobody(t *testing.T) {
	t.Parallel()
	c := startCalendar(t)

	c.WaitForEmail(c.agent.CreateBooking(noon).Customer.Email)

	assert.Empty(t, c.agent.ListNotifications())
}

func TestPushOfUndeliveredInvitationOpensTheCustomer(t *testing.T) {
	t.Parallel()
	c := startCalendar(t)
	c.agent.RegisterPushToken("agent-token")

	booking := c.createUndeliveredBooking()

	expected := map[string]any{"workspaceId": c.workspace.ID.String(), "customerId": booking.CustomerID.String()}
	pushes := c.WaitForPushes()
	require.Len(t, pushes, 1)
	assert.Equal(t, expected, pushes[0].Data["body"])
}

func TestOpeningACustomerReadsOnlyTheirNotification(t *testing.T) {
	t.Parallel()
	c := startCalendar(t)
	booking := c.createUndeliveredBooking()
	c.agent.CreateBooking(elevenOClock)
	c.WaitForOutbox()

	response := c.agent.Post("/notifications/read", api.NotificationFilter{CustomerID: &booking.CustomerID})

	assert.Equal(t, 1, testserver.Decode[api.UnreadNotificationCount](response).UnreadCount)
}
