package booking

import (
	"context"
	"fmt"
	"strings"

	"github.com/covedesk/covedesk/server/internal/booking/store"
	"github.com/covedesk/covedesk/server/internal/email"
	"github.com/covedesk/covedesk/server/internal/localization"
	"github.com/covedesk/covedesk/server/internal/schedule"
	"github.com/covedesk/covedesk/server/internal/workspace"
)

// queueInvitation emails the booking's current state to its customer. It never includes the cancel reason.
func (s *Service) queueInvitation(ctx context.Context, booking store.BookingDetail, agentName string) error {
	bookingWorkspace, err := s.workspaces.GetWorkspace(ctx, booking.WorkspaceID)
	if err != nil {
		return err
	}
	values := localization.Values{"Agent": agentName, "Workspace": bookingWorkspace.Name, "Time": formatMeetingTime(bookingWorkspace, booking)}
	translate := func(key string) string {
		return localization.Translate(bookingWorkspace.Locale, "bookings."+key, values)
	}
	calendar, err := buildCalendar(booking, translate("eventTitle"), bookingWorkspace.Name, s.Clock.Now())
	if err != nil {
		return fmt.Errorf("encode invitation of booking %s: %w", booking.ID, err)
	}
	message := email.Message{
		WorkspaceID: bookingWorkspace.ID,
		SenderName:  bookingWorkspace.Name,
		To:          booking.CustomerEmail,
		ToName:      booking.CustomerName,
		Locale:      bookingWorkspace.Locale,
		Subject:     translate(booking.Status + ".subject"),
		Heading:     translate(booking.Status + ".heading"),
		Text:        translate(booking.Status + ".text"),
		Calendar:    &calendar,
		IsAutomatic: true,
	}
	if !isCancelled(booking) {
		message.Action = &email.Action{Label: translate("join"), URL: booking.MeetingURL}
	}
	queued, err := s.emails.QueueEmail(ctx, message)
	if err != nil {
		return err
	}
	return s.queries.UpdateBookingEmail(ctx, store.UpdateBookingEmailParams{ID: booking.ID, OutboundEmailID: queued.ID})
}

// formatMeetingTime uses the workspace's timezone, because the customer's is unknown.
func formatMeetingTime(bookingWorkspace workspace.Workspace, booking store.BookingDetail) string {
	start, end := booking.StartsAt.In(bookingWorkspace.Schedule.Location), booking.EndsAt.In(bookingWorkspace.Schedule.Location)
	return localization.Translate(bookingWorkspace.Locale, "bookings.time", localization.Values{
		"Weekday":  localization.Translate(bookingWorkspace.Locale, "bookings.weekdays."+schedule.FormatWeekday(start.Weekday()), nil),
		"Month":    localization.Translate(bookingWorkspace.Locale, "bookings.months."+strings.ToLower(start.Month().String()), nil),
		"Day":      start.Day(),
		"Start":    start.Format("15:04"),
		"End":      end.Format("15:04"),
		"Timezone": strings.ReplaceAll(bookingWorkspace.Timezone, "_", " ") + start.Format(", UTC-07:00"),
	})
}
