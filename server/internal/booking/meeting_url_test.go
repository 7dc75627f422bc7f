package booking_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/testserver"
)

// postMeetingURL books the first free slot with meetingURL.
func (c calendar) postMeetingURL(meetingURL string) testserver.Response {
	input := testserver.NewBookingInput(c.customer, testserver.Decode[api.SlotList](c.agent.Get("/bookings/slots")).Items[0].StartsAt)
	input.MeetingURL = meetingURL
	return c.agent.Post("/bookings", input)
}

func TestProviderIsDerivedFromTheHost(t *testing.T) {
	t.Parallel()
	c := startCalendar(t)
	for meetingURL, expectedProvider := range map[string]api.MeetingProvider{
		"https://zoom.us/j/5550142":            api.MeetingProviderZoom,
		"https://US02web.Zoom.us:443/j/1":      api.MeetingProviderZoom,
		"https://meet.google.com/abc-defg-hij": api.MeetingProviderMeet,
		"https://zoom.us.video.example/j/1":    api.MeetingProviderOther,
		"https://video.example/zoom.us":        api.MeetingProviderOther,
	} {
		assert.Equal(t, expectedProvider, testserver.Decode[api.Booking](c.postMeetingURL(meetingURL)).Provider, meetingURL)
	}
}

func TestLinkWithoutSchemeBecomesHTTPS(t *testing.T) {
	t.Parallel()
	c := startCalendar(t)

	booking := testserver.Decode[api.Booking](c.postMeetingURL(" video.example/j/1?pwd=a%2Bb\n"))

	assert.Equal(t, "https://video.example/j/1?pwd=a%2Bb", booking.MeetingURL)
}

func TestLinkThatIsNotPlainHTTPSIsRefused(t *testing.T) {
	t.Parallel()
	c := startCalendar(t)
	for _, meetingURL := range []string{"", "room", "http://video.example/1", "javascript:alert(1)", "zoommtg://video.example/join", "https://zoom.us@video.example", "https://video.example/a b"} {
		c.postMeetingURL(meetingURL).RequireError(http.StatusBadRequest, "invalid_meeting_url")
	}
}

func TestDefaultLinkIsTheAgentsLatest(t *testing.T) {
	t.Parallel()
	c := startCalendar(t)
	c.postMeetingURL("https://video.example/first")
	c.FakeClock.Advance(time.Second)
	c.postMeetingURL("https://video.example/second")
	c.FakeClock.Advance(time.Second)
	c.workspace.AddAgent("Hana Sato").CreateBooking(noon)

	defaults := testserver.Decode[api.BookingDefaults](c.agent.Get("/bookings/defaults"))

	assert.Equal(t, "https://video.example/second", defaults.MeetingURL)
}
