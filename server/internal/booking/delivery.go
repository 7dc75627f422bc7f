package booking

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"github.com/covedesk/covedesk/server/internal/database"
	"github.com/covedesk/covedesk/server/internal/email"
	"github.com/covedesk/covedesk/server/internal/notification"
)

// handleDeliveryResult notifies the agent if the latest email of their booking has failed.
func (s *Service) handleDeliveryResult(ctx context.Context, emailID uuid.UUID, status email.Status) error {
	if status != email.StatusFailed {
		return nil
	}
	booking, err := s.queries.GetBookingByOutboundEmail(ctx, emailID)
	if database.IsNoRows(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("get booking of email %s: %w", emailID, err)
	}
	return s.notifications.RecordEvent(ctx, notification.Event{
		Kind:         notification.KindInvitationNotDelivered,
		WorkspaceID:  booking.WorkspaceID,
		RecipientIDs: []uuid.UUID{booking.AgentID},
		ActorName:    booking.CustomerName,
		CustomerID:   booking.CustomerID,
	})
}
