package booking_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/testserver"
)

func TestListDefaultsToTodayInTheAgentsTimezone(t *testing.T) {
	t.Parallel()
	c := startCalendar(t)
	c.agent.Patch("/me", api.UserChanges{Timezone: new("Asia/Tokyo")}).RequireStatus(http.StatusOK)
	midnightInTokyo := time.Date(2027, time.January, 12, 15, 0, 0, 0, time.UTC)
	lastOfToday := c.agent.CreateBooking(midnightInTokyo.Add(-30 * time.Minute))
	c.agent.CreateBooking(midnightInTokyo)

	assert.Equal(t, []api.Booking{lastOfToday}, c.listBookings(""))
}

func TestListIsOrderedByStartTime(t *testing.T) {
	t.Parallel()
	c := startCalendar(t)
	later := c.agent.CreateBooking(noon.AddDate(0, 0, 1))
	earlier := c.agent.CreateBooking(noon)

	assert.Equal(t, []api.Booking{earlier, later}, c.listBookings("from=2027-01-11T00:00:00Z&to=2027-01-18T00:00:00Z"))
}

func TestListRefusesAReversedOrLongRange(t *testing.T) {
	t.Parallel()
	c := startCalendar(t)
	for _, to := range []string{"2027-01-10T00:00:00Z", "2027-06-01T00:00:00Z"} {
		c.agent.Get("/bookings?from=2027-01-11T00:00:00Z&to="+to).RequireError(http.StatusBadRequest, "validation_failed")
	}
}

func TestUpcomingListHasOneCustomersBookingsByStartTime(t *testing.T) {
	t.Parallel()
	c := startCalendar(t)
	later := testserver.Decode[api.Booking](c.postBooking(noon.AddDate(0, 0, 1)))
	earlier := testserver.Decode[api.Booking](c.postBooking(noon))
	c.agent.CreateBooking(elevenOClock)

	assert.Equal(t, []api.Booking{earlier, later}, c.listUpcomingBookings(c.customer.ID))
}

func TestUpcomingListOmitsACancelledBooking(t *testing.T) {
	t.Parallel()
	c := startCalendar(t)
	booking := c.agent.CreateBooking(noon)

	c.cancelBooking(booking, "Customer asked").RequireStatus(http.StatusOK)

	assert.Empty(t, c.listUpcomingBookings(booking.CustomerID))
}

func TestUpcomingListOmitsAnotherAgentsBooking(t *testing.T) {
	t.Parallel()
	c := startCalendar(t)
	booking := c.workspace.AddAgent("Hana Sato").CreateBooking(noon)

	assert.Empty(t, c.listUpcomingBookings(booking.CustomerID))
}

func TestBookingIsUpcomingUntilItEnds(t *testing.T) {
	t.Parallel()
	c := startCalendar(t)
	booking := c.agent.CreateBooking(elevenOClock)

	c.FakeClock.Advance(booking.EndsAt.Sub(testserver.StartTime) - time.Second)
	assert.Len(t, c.listUpcomingBookings(booking.CustomerID), 1)

	c.FakeClock.Advance(time.Second)
	assert.Empty(t, c.listUpcomingBookings(booking.CustomerID))
}
