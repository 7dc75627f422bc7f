package booking_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/covedesk/covedesk/server/api"
)

func (c calendar) removeAgent() {
	c.t.Helper()
	require.NoError(c.t, c.Memberships.RemoveMember(c.t.Context(), c.workspace.ID, c.agent.User.ID))
}

func (c calendar) countCustomerEmails(booking api.Booking) int {
	c.WaitForOutbox()
	return len(c.ListEmails(booking.Customer.Email))
}

func TestMemberRemovalCancelsFutureBookingInCustomersCalendar(t *testing.T) {
	t.Parallel()
	c := startCalendar(t)
	booking := c.agent.CreateBooking(noon)
	c.WaitForEmail(booking.Customer.Email)

	c.removeAgent()

	expected := invitation{"CANCEL", booking.ID.String(), "1", "CANCELLED", "20270112T110000Z", "20270112T113000Z"}
	assert.Equal(t, expected, c.waitForInvitation(booking.Customer.Email))
}

func TestMemberRemovalSendsNoEmailForPastBooking(t *testing.T) {
	t.Parallel()
	c := startCalendar(t)
	booking := c.agent.CreateBooking(elevenOClock)
	c.SetTime(noon)

	c.removeAgent()

	assert.Equal(t, 1, c.countCustomerEmails(booking))
}

func TestMemberRemovalSendsNoSecondCancellation(t *testing.T) {
	t.Parallel()
	c := startCalendar(t)
	booking := c.agent.CreateBooking(noon)
	c.cancelBooking(booking, "Customer asked")

	c.removeAgent()

	assert.Equal(t, 2, c.countCustomerEmails(booking))
}

func TestRemovalFromAnotherWorkspaceKeepsBookings(t *testing.T) {
	t.Parallel()
	c := startCalendar(t)
	booking := c.agent.CreateBooking(noon)
	otherWorkspace := c.CreateWorkspace("Contoso Support")
	require.NoError(t, c.Workspaces.AddMember(t.Context(), otherWorkspace.ID, c.agent.User.ID, api.RoleAgent))

	require.NoError(t, c.Memberships.RemoveMember(t.Context(), otherWorkspace.ID, c.agent.User.ID))

	assert.Equal(t, []api.Booking{booking}, c.listBookings(""))
}
