package booking_test

import (
	"net/http"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/testserver"
)

func TestTwentyParallelRequestsForOneSlotGiveOneBooking(t *testing.T) {
	t.Parallel()
	c := startCalendar(t)
	statuses := make([]int, 20)

	var group sync.WaitGroup
	for index := range statuses {
		group.Go(func() { statuses[index] = c.postBooking(noon).Status })
	}
	group.Wait()

	assert.ElementsMatch(t, append(slices.Repeat([]int{http.StatusConflict}, 19), http.StatusCreated), statuses)
	assert.Len(t, c.listBookings(""), 1)
}

func TestRepeatedRequestGivesOneBookingAndOneEmail(t *testing.T) {
	t.Parallel()
	c := startCalendar(t)
	input := testserver.NewBookingInput(c.customer, noon)
	first := testserver.Decode[api.Booking](c.agent.Post("/bookings", input))

	second := testserver.Decode[api.Booking](c.agent.Post("/bookings", input))

	assert.Equal(t, first, second)
	assert.Len(t, c.ListEmails(c.customer.Email), 1)
}

func TestIdempotencyKeyWithOtherContentIsRefused(t *testing.T) {
	t.Parallel()
	c := startCalendar(t)
	input := testserver.NewBookingInput(c.customer, noon)
	c.agent.Post("/bookings", input).RequireStatus(http.StatusCreated)

	input.StartsAt = elevenOClock

	c.agent.Post("/bookings", input).RequireError(http.StatusConflict, "idempotency_key_reused")
}

func TestTimeThatIsNoSlotIsRefused(t *testing.T) {
	t.Parallel()
	c := startCalendar(t)
	for name, startsAt := range map[string]time.Time{
		"past":              noon.AddDate(0, 0, -1),
		"at closing time":   noon.Add(5 * time.Hour),
		"on Saturday":       noon.AddDate(0, 0, 4),
		"between two slots": noon.Add(10 * time.Minute),
		"after 14 days":     noon.AddDate(0, 0, 14),
	} {
		failure := c.postBooking(startsAt).RequireError(http.StatusBadRequest, "slot_not_offered")

		assert.Equal(t, "startsAt", failure.Field, name)
	}
}

func TestCustomerOfAnotherWorkspaceIsRefused(t *testing.T) {
	t.Parallel()
	c := startCalendar(t)
	c.customer = c.CreateWorkspace("Alpine Gear").AddAgent("Nora Lindgren").CreateCustomer("Jonas Lindqvist")

	failure := c.postBooking(noon).RequireError(http.StatusBadRequest, "validation_failed")

	assert.Equal(t, "customerId", failure.Field)
}

func TestBookingReachesTheAgentsOtherDevices(t *testing.T) {
	t.Parallel()
	c := startCalendar(t)
	socket := c.SignIn(c.agent.User, c.workspace.ID).Connect()

	booking := c.agent.CreateBooking(noon)

	assert.Equal(t, booking, testserver.WaitForEvent[api.Booking](socket, "booking:updated"))
}
