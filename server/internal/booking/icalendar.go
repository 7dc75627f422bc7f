package booking

import (
	"strconv"
	"strings"
	"time"

	"github.com/emersion/go-ical"

	"github.com/covedesk/covedesk/server/internal/booking/store"
	"github.com/covedesk/covedesk/server/internal/email"
)

// buildCalendar returns the iTIP message (RFC 5546) that creates, moves or cancels the booking's event.
func buildCalendar(booking store.BookingDetail, title, organizerName string, now time.Time) (email.Calendar, error) {
	method, status := "REQUEST", ical.EventConfirmed
	if isCancelled(booking) {
		method, status = "CANCEL", ical.EventCancelled
	}
	event := ical.NewEvent()
	event.SetStatus(status)
	event.Props.SetText(ical.PropUID, booking.ID.String())
	event.Props.Set(&ical.Prop{Name: ical.PropSequence, Value: strconv.Itoa(booking.SequenceNumber)})
	event.Props.SetDateTime(ical.PropDateTimeStamp, now.UTC())
	event.Props.SetDateTime(ical.PropDateTimeStart, booking.StartsAt.UTC())
	event.Props.SetDateTime(ical.PropDateTimeEnd, booking.EndsAt.UTC())
	event.Props.SetText(ical.PropSummary, title)
	event.Props.SetText(ical.PropLocation, booking.MeetingURL)
	event.Props.Set(buildParticipant(ical.PropOrganizer, organizerName, booking.OrganizerAddress))
	event.Props.Set(buildParticipant(ical.PropAttendee, booking.CustomerName, booking.CustomerEmail))

	calendar := ical.NewCalendar()
	calendar.Props.SetText(ical.PropVersion, "2.0")
	calendar.Props.SetText(ical.PropProductID, "-//Covedesk//Bookings//EN")
	calendar.Props.SetText(ical.PropMethod, method)
	calendar.Children = append(calendar.Children, event.Component)
	var content strings.Builder
	err := ical.NewEncoder(&content).Encode(calendar)
	return email.Calendar{Method: method, Content: content.String()}, err
}

func buildParticipant(propertyName, displayName, address string) *ical.Prop {
	participant := ical.NewProp(propertyName)
	participant.Value = "mailto:" + address
	// A parameter value cannot hold a double quote.
	participant.Params.Set(ical.ParamCommonName, strings.ReplaceAll(displayName, `"`, "'"))
	return participant
}
