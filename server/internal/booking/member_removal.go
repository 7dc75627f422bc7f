package booking

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"github.com/covedesk/covedesk/server/internal/booking/store"
	"github.com/covedesk/covedesk/server/internal/identity"
	"github.com/covedesk/covedesk/server/internal/localization"
)

// CancelMemberBookings cancels the member's bookings in the workspace that have not started, and emails their customers.
func (s *Service) CancelMemberBookings(ctx context.Context, workspaceID, userID uuid.UUID) error {
	user, err := s.users.GetUser(ctx, userID)
	if err != nil {
		return fmt.Errorf("get user %s: %w", userID, err)
	}
	agent := identity.Actor{UserID: userID, DisplayName: user.DisplayName, WorkspaceID: workspaceID}
	// The agent sees the reason if they are invited again.
	reason := localization.Translate(user.Locale, "bookings.cancelled.heading", nil)
	return s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		if err := s.lockCalendar(ctx, agent); err != nil {
			return err
		}
		bookingIDs, err := s.queries.ListFutureBookingIDs(ctx, store.ListFutureBookingIDsParams{WorkspaceID: workspaceID, AgentID: userID, Now: s.Clock.Now()})
		if err != nil {
			return fmt.Errorf("list future bookings of agent %s: %w", userID, err)
		}
		for _, bookingID := range bookingIDs {
			if _, err := s.CancelBooking(ctx, agent, bookingID, reason); err != nil {
				return err
			}
		}
		return nil
	})
}
