package booking_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/testserver"
)

func TestSlotsFollowWorkingHours(t *testing.T) {
	t.Parallel()
	c := startCalendar(t)
	for _, testCase := range []struct {
		name          string
		now           time.Time
		timezone      string
		hours         api.WorkingHours
		expectedTimes []string
	}{
		{
			"past slots and the fifteenth day are left out", testserver.StartTime, "Europe/Berlin",
			api.WorkingHours{"monday": {"09:00", "09:30"}, "tuesday": {"09:30", "11:00"}},
			[]string{"01-12 09:30", "01-18 08:00", "01-19 08:30", "01-19 09:00", "01-19 09:30", "01-25 08:00"},
		},
		{
			"a slot ends by closing time", testserver.StartTime, "Europe/Berlin",
			api.WorkingHours{"friday": {"09:15", "10:30"}},
			[]string{"01-15 08:15", "01-15 08:45", "01-22 08:15", "01-22 08:45"},
		},
		{
			"hours cross midnight", testserver.StartTime, "UTC",
			api.WorkingHours{"friday": {"23:30", "00:30"}},
			[]string{"01-15 23:30", "01-16 00:00", "01-22 23:30", "01-23 00:00"},
		},
		{
			"the workspace's timezone differs from the agent's", testserver.StartTime, "Asia/Kathmandu",
			api.WorkingHours{"friday": {"04:00", "04:30"}},
			[]string{"01-14 22:15", "01-21 22:15"},
		},
		{
			"the clocks skip an hour", time.Date(2027, time.March, 20, 0, 0, 0, 0, time.UTC), "Europe/Berlin",
			api.WorkingHours{"sunday": {"01:30", "03:30"}},
			[]string{"03-21 00:30", "03-21 01:00", "03-21 01:30", "03-21 02:00", "03-28 00:30", "03-28 01:00"},
		},
		{
			"the clocks repeat an hour", time.Date(2027, time.October, 30, 0, 0, 0, 0, time.UTC), "Europe/Berlin",
			api.WorkingHours{"sunday": {"02:00", "03:00"}},
			[]string{"10-31 00:00", "10-31 00:30", "10-31 01:00", "10-31 01:30", "11-07 01:00", "11-07 01:30"},
		},
		{"every day is closed", testserver.StartTime, "Europe/Berlin", api.WorkingHours{}, nil},
	} {
		c.SetTime(testCase.now)
		c.agent = c.SignIn(c.agent.User, c.workspace.ID)
		c.setWorkingHours(testCase.timezone, testCase.hours)

		assert.Equal(t, testCase.expectedTimes, c.listSlotTimes(), testCase.name)
	}
}

func TestBookingOccupiesEverySlotThatItOverlaps(t *testing.T) {
	t.Parallel()
	c := startCalendar(t)
	c.agent.CreateBooking(elevenOClock)

	c.setWorkingHours("Europe/Berlin", api.WorkingHours{"tuesday": {"10:15", "12:15"}})

	assert.Equal(t, []string{"01-12 09:15", "01-12 10:45"}, c.listSlotTimes()[:2])
}

func TestRescheduledBookingOccupiesOnlyItsNewSlot(t *testing.T) {
	t.Parallel()
	c := startCalendar(t)

	c.rescheduleBooking(c.agent.CreateBooking(elevenOClock), noon).RequireStatus(http.StatusOK)

	assert.Contains(t, c.listSlotTimes(), formatSlotTime(elevenOClock))
	assert.NotContains(t, c.listSlotTimes(), formatSlotTime(noon))
}

func TestCancelledBookingFreesItsSlot(t *testing.T) {
	t.Parallel()
	c := startCalendar(t)

	c.cancelBooking(c.agent.CreateBooking(noon), "Customer asked").RequireStatus(http.StatusOK)

	assert.Contains(t, c.listSlotTimes(), formatSlotTime(noon))
	c.postBooking(noon).RequireStatus(http.StatusCreated)
}

func TestAnotherAgentsBookingLeavesTheSlotFree(t *testing.T) {
	t.Parallel()
	c := startCalendar(t)

	c.workspace.AddAgent("Hana Sato").CreateBooking(noon)

	assert.Contains(t, c.listSlotTimes(), formatSlotTime(noon))
}

func TestOwnBookingInAnotherWorkspaceOccupiesTheSlotButIsNotListed(t *testing.T) {
	t.Parallel()
	c := startCalendar(t)
	otherWorkspace := c.CreateWorkspace("Alpine Gear")
	require.NoError(t, c.Workspaces.AddMember(t.Context(), otherWorkspace.ID, c.agent.User.ID, api.RoleAgent))

	c.SignIn(c.agent.User, otherWorkspace.ID).CreateBooking(noon)

	assert.NotContains(t, c.listSlotTimes(), formatSlotTime(noon))
	assert.Empty(t, c.listBookings(""))
}
