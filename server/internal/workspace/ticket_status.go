package workspace

import (
	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/apperror"
)

// ValidateRequestedStatus checks a ticket status that an agent or a macro sets. Only the server sets new and closed.
func ValidateRequestedStatus(status api.TicketStatus) error {
	if status == api.TicketStatusNew || status == api.TicketStatusClosed {
		return apperror.NewInvalid("status", "must be open, pending or solved, got %q", status)
	}
	return nil
}
