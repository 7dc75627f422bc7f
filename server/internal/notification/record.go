package notification

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/database"
	"github.com/covedesk/covedesk/server/internal/notification/store"
	"github.com/covedesk/covedesk/server/internal/textinput"
)

// The kinds of event. The last three have no toggle, because they report that the agent's own work failed.
const (
	KindAssigned               = api.NotificationKindAssigned
	KindReplied                = api.NotificationKindReplied
	KindMentioned              = api.NotificationKindMentioned
	KindSLARisk                = api.NotificationKindSLARisk
	KindNewChat                = api.NotificationKindNewChat
	KindReplyNotDelivered      = api.NotificationKindReplyNotDelivered
	KindInvitationNotDelivered = api.NotificationKindInvitationNotDelivered
	KindChatRequeued           = api.NotificationKindChatRequeued
)

// Three texts of this length stay below the 4 KB payload limit of APNs and FCM.
const maximumTextLength = 160

// Event is the source of one notification for each recipient.
type Event struct {
	Kind        api.NotificationKind
	WorkspaceID uuid.UUID
	// RecipientIDs may hold duplicates, former members and ActorID, which are all skipped.
	RecipientIDs []uuid.UUID
	// ActorID is the agent who caused the event, or uuid.Nil.
	ActorID uuid.UUID
	// ActorName is the customer or visitor who caused the event. It is ignored if ActorID is set.
	ActorName    string
	TicketID     uuid.UUID
	TicketNumber int
	Subject      string
	ChatID       uuid.UUID
	CustomerID   uuid.UUID
	// Excerpt is the text of the message, of any length.
	Excerpt string
}

// RecordEvent stores a notification for each recipient in the transaction of ctx, and queues its pushes.
func (s *Service) RecordEvent(ctx context.Context, event Event) error {
	return s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		for index, recipientID := range event.RecipientIDs {
			if recipientID == event.ActorID || slices.Contains(event.RecipientIDs[:index], recipientID) {
				continue
			}
			if err := s.notifyRecipient(ctx, event, recipientID); err != nil {
				return fmt.Errorf("record %s event for user %s: %w", event.Kind, recipientID, err)
			}
		}
		return nil
	})
}

func (s *Service) notifyRecipient(ctx context.Context, event Event, userID uuid.UUID) error {
	recipientPrefs, err := s.loadPrefs(ctx, userID)
	if err != nil {
		return err
	}
	now := s.Clock.Now()
	notificationID, err := s.queries.CreateNotification(ctx, store.CreateNotificationParams{
		ID:           uuid.Must(uuid.NewV7()),
		WorkspaceID:  event.WorkspaceID,
		UserID:       userID,
		Kind:         string(event.Kind),
		ActorID:      event.ActorID,
		ActorName:    shortenText(event.ActorName),
		TicketID:     getOptionalID(event.TicketID),
		TicketNumber: event.TicketNumber,
		Subject:      shortenText(event.Subject),
		ChatID:       getOptionalID(event.ChatID),
		CustomerID:   getOptionalID(event.CustomerID),
		Excerpt:      shortenText(event.Excerpt),
		QuietReason:  string(recipientPrefs.getQuietReason(now)),
		Now:          now,
	})
	if database.IsNoRows(err) {
		return nil
	}
	if err != nil {
		return err
	}
	s.publishUnreadCount(ctx, event.WorkspaceID, userID)
	// A suppressed push is never queued, so none is left to send when the quiet period ends.
	if !recipientPrefs.allowsPush(event.Kind, now) {
		return nil
	}
	return s.queuePushes(ctx, notificationID, event.WorkspaceID, userID)
}

func shortenText(text string) string {
	return textinput.TruncateLine(text, maximumTextLength)
}

func getOptionalID(id uuid.UUID) *uuid.UUID {
	if id == uuid.Nil {
		return nil
	}
	return &id
}
