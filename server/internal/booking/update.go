package booking

import (
	"context"
	"strings"
	"time"
	"unicode"

	"github.com/google/uuid"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/apperror"
	"github.com/covedesk/covedesk/server/internal/booking/store"
	"github.com/covedesk/covedesk/server/internal/identity"
	"github.com/covedesk/covedesk/server/internal/textinput"
)

const (
	minimumReasonLength = 3
	maximumReasonLength = 500
)

var errCancelled = apperror.New(apperror.KindConflict, "booking_cancelled", "the booking is already cancelled")

// RescheduleBooking moves a booking to a free slot. A missed meeting can be moved too.
// A repeated request changes nothing and sends no email.
func (s *Service) RescheduleBooking(ctx context.Context, actor identity.Actor, bookingID uuid.UUID, startsAt time.Time) (api.Booking, error) {
	return s.changeCalendar(ctx, actor, func(ctx context.Context) (api.Booking, error) {
		current, err := s.getBooking(ctx, actor, bookingID)
		switch {
		case err != nil:
			return api.Booking{}, err
		case isCancelled(current):
			return api.Booking{}, errCancelled
		case current.StartsAt.Equal(startsAt):
			return convertBooking(current), nil
		}
		if err := s.validateSlot(ctx, actor.WorkspaceID, startsAt); err != nil {
			return api.Booking{}, err
		}
		if err := s.queries.RescheduleBooking(ctx, store.RescheduleBookingParams{ID: bookingID, StartsAt: startsAt, EndsAt: startsAt.Add(SlotDuration)}); err != nil {
			return api.Booking{}, err
		}
		return s.publishChange(ctx, actor, bookingID)
	})
}

// CancelBooking frees a booking's slot. A repeated request changes nothing and sends no email.
func (s *Service) CancelBooking(ctx context.Context, actor identity.Actor, bookingID uuid.UUID, reason string) (api.Booking, error) {
	reason = normalizeReason(reason)
	if err := textinput.ValidateLength("reason", reason, minimumReasonLength, maximumReasonLength); err != nil {
		return api.Booking{}, err
	}
	return s.changeCalendar(ctx, actor, func(ctx context.Context) (api.Booking, error) {
		current, err := s.getBooking(ctx, actor, bookingID)
		switch {
		case err != nil:
			return api.Booking{}, err
		case isCancelled(current) && *current.CancelReason == reason:
			return convertBooking(current), nil
		case isCancelled(current):
			return api.Booking{}, errCancelled
		}
		if err := s.queries.CancelBooking(ctx, store.CancelBookingParams{ID: bookingID, CancelReason: &reason}); err != nil {
			return api.Booking{}, err
		}
		return s.publishChange(ctx, actor, bookingID)
	})
}

// normalizeReason matches the app's normalizeCancelReason. JavaScript counts U+FEFF as white space.
func normalizeReason(reason string) string {
	return strings.TrimFunc(textinput.NormalizeText(reason), func(character rune) bool { return unicode.IsSpace(character) || character == '\uFEFF' })
}

func isCancelled(booking store.BookingDetail) bool {
	return booking.Status == string(api.BookingStatusCancelled)
}
