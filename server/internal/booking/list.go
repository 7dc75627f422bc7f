package booking

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/apperror"
	"github.com/covedesk/covedesk/server/internal/booking/store"
	"github.com/covedesk/covedesk/server/internal/database"
	"github.com/covedesk/covedesk/server/internal/identity"
	"github.com/covedesk/covedesk/server/internal/schedule"
)

const maximumRangeDayCount = 62

// ListBookings returns the actor's bookings that start in the given range, by default today in their timezone.
func (s *Service) ListBookings(ctx context.Context, actor identity.Actor, parameters api.ListBookingsParams) ([]api.Booking, error) {
	interval, err := s.resolveRange(ctx, actor, parameters)
	if err != nil {
		return nil, err
	}
	rows, err := s.queries.ListBookings(ctx, store.ListBookingsParams{
		WorkspaceID: actor.WorkspaceID, AgentID: actor.UserID, RangeStart: interval.Start, RangeEnd: interval.End,
	})
	if err != nil {
		return nil, fmt.Errorf("list bookings of agent %s: %w", actor.UserID, err)
	}
	return convertBookings(rows), nil
}

// ListUpcomingBookings returns the actor's bookings with a customer that are not cancelled and have not ended.
func (s *Service) ListUpcomingBookings(ctx context.Context, actor identity.Actor, customerID uuid.UUID) ([]api.Booking, error) {
	rows, err := s.queries.ListUpcomingBookings(ctx, store.ListUpcomingBookingsParams{
		WorkspaceID: actor.WorkspaceID, AgentID: actor.UserID, CustomerID: customerID, StartsAfter: s.Clock.Now().Add(-SlotDuration),
	})
	if err != nil {
		return nil, fmt.Errorf("list bookings of agent %s with customer %s: %w", actor.UserID, customerID, err)
	}
	return convertBookings(rows), nil
}

func (s *Service) resolveRange(ctx context.Context, actor identity.Actor, parameters api.ListBookingsParams) (schedule.Interval, error) {
	user, err := s.users.GetUser(ctx, actor.UserID)
	if err != nil {
		return schedule.Interval{}, err
	}
	location, err := schedule.LoadLocation("timezone", user.Timezone)
	if err != nil {
		return schedule.Interval{}, err
	}
	start := cmp.Or(parameters.From, new(getStartOfDay(s.Clock.Now().In(location), 0))).In(location)
	end := *cmp.Or(parameters.To, new(start.AddDate(0, 0, 1)))
	if !end.After(start) || end.After(start.AddDate(0, 0, maximumRangeDayCount)) {
		return schedule.Interval{}, apperror.NewInvalid("to", "must be after from by at most %d days, got %s", maximumRangeDayCount, end.Format(time.RFC3339))
	}
	return schedule.Interval{Start: start, End: end}, nil
}

// GetDefaults returns the link of the actor's latest booking.
func (s *Service) GetDefaults(ctx context.Context, actor identity.Actor) (api.BookingDefaults, error) {
	meetingURL, err := s.queries.GetLatestMeetingURL(ctx, store.GetLatestMeetingURLParams{WorkspaceID: actor.WorkspaceID, AgentID: actor.UserID})
	if database.IsNoRows(err) {
		return api.BookingDefaults{}, nil
	}
	return api.BookingDefaults{MeetingURL: meetingURL}, err
}

// getBooking reports another agent's booking as not found, also to an admin.
func (s *Service) getBooking(ctx context.Context, actor identity.Actor, bookingID uuid.UUID) (store.BookingDetail, error) {
	row, err := s.queries.GetBooking(ctx, store.GetBookingParams{WorkspaceID: actor.WorkspaceID, AgentID: actor.UserID, ID: bookingID})
	if database.IsNoRows(err) {
		return row, apperror.NewNotFound("booking", bookingID)
	}
	return row, err
}

func convertBookings(rows []store.BookingDetail) []api.Booking {
	bookings := make([]api.Booking, len(rows))
	for index, row := range rows {
		bookings[index] = convertBooking(row)
	}
	return bookings
}

func convertBooking(row store.BookingDetail) api.Booking {
	return api.Booking{
		ID:          row.ID,
		WorkspaceID: row.WorkspaceID,
		AgentID:     row.AgentID,
		CustomerID:  row.CustomerID,
		Customer: api.Requester{
			ID: row.CustomerID, Name: row.CustomerName, Email: row.CustomerEmail, Organization: row.CustomerOrganization,
		},
		StartsAt:     row.StartsAt,
		EndsAt:       row.EndsAt,
		MeetingURL:   row.MeetingURL,
		Provider:     deriveProvider(row.MeetingURL),
		Status:       api.BookingStatus(row.Status),
		CancelReason: row.CancelReason,
	}
}
