package booking_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/testserver"
)

func TestRescheduleMovesTheBooking(t *testing.T) {
	t.Parallel()
	c := startCalendar(t)

	moved := testserver.Decode[api.Booking](c.rescheduleBooking(c.agent.CreateBooking(elevenOClock), noon))

	assert.Equal(t, api.BookingStatusRescheduled, moved.Status)
	assert.Equal(t, []time.Time{noon, noon.Add(30 * time.Minute)}, []time.Time{moved.StartsAt, moved.EndsAt})
}

func TestRescheduleToATakenSlotChangesNothing(t *testing.T) {
	t.Parallel()
	c := startCalendar(t)
	booking := c.agent.CreateBooking(elevenOClock)
	c.agent.CreateBooking(noon)

	c.rescheduleBooking(booking, noon).RequireError(http.StatusConflict, "slot_unavailable")

	assert.Equal(t, booking, c.listBookings("")[0])
}

func TestCancelStoresTheTrimmedReason(t *testing.T) {
	t.Parallel()
	c := startCalendar(t)

	cancelled := testserver.Decode[api.Booking](c.cancelBooking(c.agent.CreateBooking(noon), "  Customer asked\n"))

	assert.Equal(t, api.BookingStatusCancelled, cancelled.Status)
	assert.Equal(t, new("Customer asked"), cancelled.CancelReason)
}

func TestReasonHas3To500CodePointsAfterTrimming(t *testing.T) {
	t.Parallel()
	c := startCalendar(t)
	startsAt := testserver.StartTime
	for reason, expectedStatus := range map[string]int{
		"":                             http.StatusBadRequest,
		" \u3000ab\u0085\ufeff":        http.StatusBadRequest,
		"😀😀":                           http.StatusBadRequest,
		"已解决":                          http.StatusOK,
		strings.Repeat("😀", 500) + " ": http.StatusOK,
		strings.Repeat("a", 501):       http.StatusBadRequest,
	} {
		startsAt = startsAt.Add(time.Hour)

		assert.Equal(t, expectedStatus, c.cancelBooking(c.agent.CreateBooking(startsAt), reason).Status, reason)
	}
}

func TestCancelledBookingCannotChange(t *testing.T) {
	t.Parallel()
	c := startCalendar(t)
	booking := c.agent.CreateBooking(elevenOClock)
	c.cancelBooking(booking, "Customer asked")

	c.rescheduleBooking(booking, noon).RequireError(http.StatusConflict, "booking_cancelled")
	c.cancelBooking(booking, "Another reason").RequireError(http.StatusConflict, "booking_cancelled")
}

func TestRepeatedChangeSendsNoSecondEmail(t *testing.T) {
	t.Parallel()
	c := startCalendar(t)
	booking := c.agent.CreateBooking(elevenOClock)

	c.rescheduleBooking(booking, noon)
	c.rescheduleBooking(booking, noon).RequireStatus(http.StatusOK)
	c.cancelBooking(booking, "Customer asked")
	c.cancelBooking(booking, "Customer asked").RequireStatus(http.StatusOK)

	assert.Len(t, c.ListEmails(booking.Customer.Email), 3)
}

func TestEvenAnAdminCannotSeeOrChangeAnotherAgentsBooking(t *testing.T) {
	t.Parallel()
	c := startCalendar(t)
	booking := c.agent.CreateBooking(elevenOClock)

	c.agent = c.workspace.AddAdmin("Priya Nair")

	assert.Empty(t, c.listBookings(""))
	c.rescheduleBooking(booking, noon).RequireError(http.StatusNotFound, "not_found")
	c.cancelBooking(booking, "Customer asked").RequireError(http.StatusNotFound, "not_found")
}
