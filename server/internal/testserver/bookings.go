package testserver

import (
	"crypto/rand"
	"time"

	"github.com/covedesk/covedesk/server/api"
)

// NewBookingInput returns a valid request body for a meeting with customer at startsAt.
func NewBookingInput(customer api.Customer, startsAt time.Time) api.BookingInput {
	return api.BookingInput{CustomerID: customer.ID, StartsAt: startsAt, MeetingURL: "https://meet.example/support", IdempotencyKey: rand.Text()}
}

// CreateBooking books a meeting with a new customer named Maya Okafor.
func (c *Client) CreateBooking(startsAt time.Time) api.Booking {
	c.t.Helper()
	return Decode[api.Booking](c.Post("/bookings", NewBookingInput(c.CreateCustomer("Maya Okafor"), startsAt)))
}
