package main

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"github.com/covedesk/covedesk/server/internal/notification"
)

const selectNewAssignedTickets = `
SELECT workspace_id, id, number, subject, assignee_id, updated_at FROM tickets
WHERE status = 'new' AND assignee_id IS NOT NULL`

const markNotificationsOfReadTickets = `
UPDATE notifications SET is_read = true
WHERE NOT EXISTS (
  SELECT FROM tickets
  WHERE tickets.id = notifications.ticket_id AND tickets.is_unresolved AND notifications.user_id <> ALL (tickets.reader_ids)
)`

type assignedTicket struct {
	WorkspaceID uuid.UUID
	ID          uuid.UUID
	Number      int
	Subject     string
	AssigneeID  uuid.UUID
	UpdatedAt   time.Time
}

// seedNotifications adds the admin's assignments to the events that the sample tickets raised, and
// leaves unread only the notifications of unread tickets.
func (s *seeder) seedNotifications(ctx context.Context) error {
	rows, _ := s.DB.Query(ctx, selectNewAssignedTickets)
	tickets, err := pgx.CollectRows(rows, pgx.RowToStructByPos[assignedTicket])
	if err != nil {
		return err
	}
	for _, assigned := range tickets {
		s.setTime(assigned.UpdatedAt)
		err := s.Notifications.RecordEvent(ctx, notification.Event{
			Kind:         notification.KindAssigned,
			WorkspaceID:  assigned.WorkspaceID,
			RecipientIDs: []uuid.UUID{assigned.AssigneeID},
			ActorID:      s.team.Admin.User.ID,
			TicketID:     assigned.ID,
			TicketNumber: assigned.Number,
			Subject:      assigned.Subject,
		})
		if err != nil {
			return err
		}
	}
	_, err = s.DB.Exec(ctx, markNotificationsOfReadTickets)
	return err
}
