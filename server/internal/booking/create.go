package booking

import (
	"context"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/apperror"
	"github.com/covedesk/covedesk/server/internal/booking/store"
	"github.com/covedesk/covedesk/server/internal/database"
	"github.com/covedesk/covedesk/server/internal/identity"
)

var errKeyReused = apperror.New(apperror.KindConflict, "idempotency_key_reused", "idempotencyKey was already used for another booking").WithField("idempotencyKey")

// CreateBooking books a slot for the actor. A repeated request returns the stored booking.
func (s *Service) CreateBooking(ctx context.Context, actor identity.Actor, input api.BookingInput) (api.Booking, error) {
	var err error
	if input.MeetingURL, err = parseMeetingURL(input.MeetingURL); err != nil {
		return api.Booking{}, err
	}
	return s.changeCalendar(ctx, actor, func(ctx context.Context) (api.Booking, error) {
		stored, err := s.queries.GetBookingByIdempotencyKey(ctx, store.GetBookingByIdempotencyKeyParams{
			WorkspaceID: actor.WorkspaceID, AgentID: actor.UserID, IdempotencyKey: input.IdempotencyKey,
		})
		switch {
		case database.IsNoRows(err):
			return s.insertBooking(ctx, actor, input)
		case err != nil:
			return api.Booking{}, err
		case stored.CustomerID != input.CustomerID || !stored.StartsAt.Equal(input.StartsAt) || stored.MeetingURL != input.MeetingURL:
			return api.Booking{}, errKeyReused
		default:
			return convertBooking(stored), nil
		}
	})
}

func (s *Service) insertBooking(ctx context.Context, actor identity.Actor, input api.BookingInput) (api.Booking, error) {
	if err := s.validateSlot(ctx, actor.WorkspaceID, input.StartsAt); err != nil {
		return api.Booking{}, err
	}
	organizerAddress, err := s.emails.GetSenderAddress(ctx, actor.WorkspaceID, nil)
	if err != nil {
		return api.Booking{}, err
	}
	bookingID, err := s.queries.CreateBooking(ctx, store.CreateBookingParams{
		WorkspaceID:      actor.WorkspaceID,
		AgentID:          actor.UserID,
		CustomerID:       input.CustomerID,
		StartsAt:         input.StartsAt,
		EndsAt:           input.StartsAt.Add(SlotDuration),
		MeetingURL:       input.MeetingURL,
		OrganizerAddress: organizerAddress,
		IdempotencyKey:   input.IdempotencyKey,
		CreatedAt:        s.Clock.Now(),
	})
	if database.IsConstraintViolation(err, "bookings_customer_fkey") {
		return api.Booking{}, apperror.NewInvalid("customerId", "must name a customer of the workspace, got %s", input.CustomerID)
	}
	if err != nil {
		return api.Booking{}, err
	}
	return s.publishChange(ctx, actor, bookingID)
}
