package booking

import (
	"context"

	"github.com/google/uuid"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/apperror"
	"github.com/covedesk/covedesk/server/internal/booking/store"
	"github.com/covedesk/covedesk/server/internal/database"
	"github.com/covedesk/covedesk/server/internal/event"
	"github.com/covedesk/covedesk/server/internal/identity"
)

var errSlotUnavailable = apperror.New(apperror.KindConflict, "slot_unavailable", "startsAt overlaps another booking of the agent").WithField("startsAt")

// changeCalendar runs change in a transaction that holds the agent's lock. Without the lock,
// transactions that wait for each other in the exclusion constraint can deadlock.
func (s *Service) changeCalendar(ctx context.Context, actor identity.Actor, change func(ctx context.Context) (api.Booking, error)) (api.Booking, error) {
	booking, err := database.CallInTransaction(ctx, s.DB, func(ctx context.Context) (api.Booking, error) {
		if err := s.lockCalendar(ctx, actor); err != nil {
			return api.Booking{}, err
		}
		return change(ctx)
	})
	if database.IsConstraintViolation(err, "bookings_overlap_exclusion") {
		return api.Booking{}, errSlotUnavailable
	}
	return booking, err
}

// lockCalendar checks the membership under the lock, so that no booking escapes CancelMemberBookings.
func (s *Service) lockCalendar(ctx context.Context, agent identity.Actor) error {
	if err := s.queries.LockAgentCalendar(ctx, agent.UserID); err != nil {
		return err
	}
	isMember, err := s.queries.HasMembership(ctx, store.HasMembershipParams{WorkspaceID: agent.WorkspaceID, UserID: agent.UserID})
	if err == nil && !isMember {
		return apperror.NewNotFound("member", agent.UserID)
	}
	return err
}

// publishChange emails the customer, updates the agent's devices and returns the booking.
func (s *Service) publishChange(ctx context.Context, actor identity.Actor, bookingID uuid.UUID) (api.Booking, error) {
	row, err := s.getBooking(ctx, actor, bookingID)
	if err != nil {
		return api.Booking{}, err
	}
	booking := convertBooking(row)
	s.Events.Publish(ctx, event.GetMemberRoom(actor.WorkspaceID, actor.UserID), "booking:updated", booking)
	return booking, s.queueInvitation(ctx, row, actor.DisplayName)
}
