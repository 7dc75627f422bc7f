package booking_test

import (
	"net/http"
	"strings"
	"testing"

	ics "github.com/arran4/golang-ical"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// invitation is what a calendar program reads.
type invitation struct {
	method   string
	uid      string
	sequence string
	status   string
	start    string
	end      string
}

// waitForCalendar parses the next invitation with a library other than the one that wrote it.
func (c calendar) waitForCalendar(address string) *ics.Calendar {
	c.t.Helper()
	parsed, err := ics.ParseCalendar(strings.NewReader(c.WaitForEmail(address).Calendar))
	require.NoError(c.t, err)
	require.Len(c.t, parsed.Events(), 1)
	return parsed
}

func (c calendar) waitForInvitation(address string) invitation {
	c.t.Helper()
	parsed := c.waitForCalendar(address)
	event := parsed.Events()[0]
	result := invitation{
		uid:      event.Id(),
		sequence: event.GetProperty(ics.ComponentPropertySequence).Value,
		status:   event.GetProperty(ics.ComponentPropertyStatus).Value,
		start:    event.GetProperty(ics.ComponentPropertyDtStart).Value,
		end:      event.GetProperty(ics.ComponentPropertyDtEnd).Value,
	}
	for _, property := range parsed.CalendarProperties {
		if property.IANAToken == string(ics.PropertyMethod) {
			result.method = property.Value
		}
	}
	return result
}

func TestInvitationsUpdateOneEventWithARisingSequence(t *testing.T) {
	t.Parallel()
	c := startCalendar(t)

	booking := c.agent.CreateBooking(elevenOClock)
	address, uid := booking.Customer.Email, booking.ID.String()
	assert.Equal(t, invitation{"REQUEST", uid, "0", "CONFIRMED", "20270112T100000Z", "20270112T103000Z"}, c.waitForInvitation(address))

	c.rescheduleBooking(booking, noon)
	assert.Equal(t, invitation{"REQUEST", uid, "1", "CONFIRMED", "20270112T110000Z", "20270112T113000Z"}, c.waitForInvitation(address))

	c.cancelBooking(booking, "Customer asked")
	assert.Equal(t, invitation{"CANCEL", uid, "2", "CANCELLED", "20270112T110000Z", "20270112T113000Z"}, c.waitForInvitation(address))
}

func TestPunctuationInANameStaysInTheAttendeeName(t *testing.T) {
	t.Parallel()
	c := startCalendar(t)
	c.customer = c.agent.CreateCustomer(`O'Brien, "Bo"; Sales: Köln`)

	c.postBooking(noon).RequireStatus(http.StatusCreated)

	attendee := c.waitForCalendar(c.customer.Email).Events()[0].Attendees()[0]
	assert.Equal(t, c.customer.Email, attendee.Email())
	assert.Equal(t, map[string][]string{"CN": {"O'Brien, 'Bo'; Sales: Köln"}}, attendee.ICalParameters)
}

func TestInvitationTextNamesTheTimeAndTheLink(t *testing.T) {
	t.Parallel()
	c := startCalendar(t)

	booking := c.agent.CreateBooking(noon)

	text := c.WaitForEmail(booking.Customer.Email).Text
	assert.Contains(t, text, "Tuesday, January 12, 12:00–12:30 (Europe/Berlin, UTC+01:00)")
	assert.Contains(t, text, booking.MeetingURL)
}

func TestCancelReasonIsNotEmailed(t *testing.T) {
	t.Parallel()
	c := startCalendar(t)
	booking := c.agent.CreateBooking(noon)
	c.WaitForEmail(booking.Customer.Email)

	c.cancelBooking(booking, "Unpaid invoices")

	cancellation := c.WaitForEmail(booking.Customer.Email)
	assert.NotContains(t, cancellation.Text+cancellation.HTML+cancellation.Calendar, "Unpaid invoices")
}

// A dark mail client puts its own background behind an element that sets none, and may drop the body tag.
func TestInvitationSetsABackgroundWithItsTextColor(t *testing.T) {
	t.Parallel()
	c := startCalendar(t)

	booking := c.agent.CreateBooking(noon)

	assert.Regexp(t, `<div [^>]*background-color: #ffffff; color: #14253a`, c.WaitForEmail(booking.Customer.Email).HTML)
}
