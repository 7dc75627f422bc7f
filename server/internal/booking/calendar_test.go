package booking_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/testserver"
)

// The clock starts on Tuesday, 12 January 2027 at 10:00 in Berlin.
var (
	elevenOClock = testserver.StartTime.Add(time.Hour)
	noon         = testserver.StartTime.Add(2 * time.Hour)
)

// calendar is one agent's calendar in a workspace that works Monday to Friday, 09:00 to 17:00 in Berlin.
type calendar struct {
	*testserver.Server
	t         *testing.T
	workspace testserver.Workspace
	agent     *testserver.Client
	customer  api.Customer
}

func startCalendar(t *testing.T) calendar {
	t.Helper()
	server := testserver.Start(t)
	workspace := server.CreateWorkspace("Northwind Support")
	agent := workspace.AddAgent("Sam Rivera")
	return calendar{Server: server, t: t, workspace: workspace, agent: agent, customer: agent.CreateCustomer("Maya Okafor")}
}

func (c calendar) setWorkingHours(timezone string, hours api.WorkingHours) {
	c.t.Helper()
	require.NoError(c.t, c.Workspaces.UpdateWorkingHours(c.t.Context(), c.workspace.ID, timezone, hours))
}

func (c calendar) postBooking(startsAt time.Time) testserver.Response {
	return c.agent.Post("/bookings", testserver.NewBookingInput(c.customer, startsAt))
}

func (c calendar) rescheduleBooking(booking api.Booking, startsAt time.Time) testserver.Response {
	return c.agent.Post("/bookings/"+booking.ID.String()+"/reschedule", api.Slot{StartsAt: startsAt})
}

func (c calendar) cancelBooking(booking api.Booking, reason string) testserver.Response {
	return c.agent.Post("/bookings/"+booking.ID.String()+"/cancel", api.BookingCancellation{Reason: reason})
}

func (c calendar) listUpcomingBookings(customerID uuid.UUID) []api.Booking {
	return testserver.Decode[api.BookingList](c.agent.Get("/bookings/upcoming?customerId=" + customerID.String())).Items
}

func (c calendar) listBookings(query string) []api.Booking {
	return testserver.Decode[api.BookingList](c.agent.Get("/bookings?" + query)).Items
}

// listSlotTimes returns the free slots as "MM-DD HH:mm" in UTC.
func (c calendar) listSlotTimes() (times []string) {
	for _, slot := range testserver.Decode[api.SlotList](c.agent.Get("/bookings/slots")).Items {
		times = append(times, formatSlotTime(slot.StartsAt))
	}
	return times
}

func formatSlotTime(startsAt time.Time) string {
	return startsAt.UTC().Format("01-02 15:04")
}
