package notification

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/database"
	"github.com/covedesk/covedesk/server/internal/notification/store"
)

// PushTask is the task type whose row id names a pending push.
const PushTask = "notification:push"

const (
	// The delay doubles after each attempt. It exceeds the gateway's timeout, so attempts never overlap.
	firstRetryDelay = 15 * time.Second
	// An older push is dropped, so a gateway outage leaves no backlog.
	maximumPushAge   = 20 * time.Minute
	retryConcurrency = 4
)

// DeliverPush makes one attempt at a pending push, if one is due.
func (s *Service) DeliverPush(ctx context.Context, pushID uuid.UUID) error {
	pending, err := s.queries.ClaimPendingPush(ctx, store.ClaimPendingPushParams{ID: pushID, Now: s.Clock.Now(), FirstRetrySeconds: firstRetryDelay.Seconds()})
	if database.IsNoRows(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("claim push %s: %w", pushID, err)
	}
	outcome, err := s.attemptPush(ctx, pending)
	if err != nil {
		return fmt.Errorf("attempt %d of push %s: %w", pending.AttemptCount, pushID, err)
	}
	if outcome == api.PushOutcomeSentOverSocket {
		// The row stays until the app's receipt, because a connection can be dead without being closed.
		return nil
	}
	return s.CompletePush(ctx, pending.SessionID, pushID)
}

// DeliverDuePushes attempts every push whose retry is due or whose task was lost. It works without Redis.
func (s *Service) DeliverDuePushes(ctx context.Context) error {
	pushIDs, err := s.queries.ListDuePushIDs(ctx, s.Clock.Now())
	if err != nil {
		return fmt.Errorf("list due pushes: %w", err)
	}
	var group errgroup.Group
	group.SetLimit(retryConcurrency)
	for _, pushID := range pushIDs {
		group.Go(func() error { return s.DeliverPush(ctx, pushID) })
	}
	return group.Wait()
}

// CompletePush ends the retries of one of the session's pushes.
func (s *Service) CompletePush(ctx context.Context, sessionID, pushID uuid.UUID) error {
	return s.queries.DeletePendingPush(ctx, store.DeletePendingPushParams{ID: pushID, SessionID: sessionID})
}

func (s *Service) queuePushes(ctx context.Context, notificationID, workspaceID, userID uuid.UUID) error {
	devices, err := s.listDevices(ctx, workspaceID, userID)
	if err != nil {
		return err
	}
	for _, target := range devices {
		if !target.IsForeground && target.Token == "" {
			continue
		}
		pushID, err := s.queries.CreatePendingPush(ctx, store.CreatePendingPushParams{NotificationID: notificationID, SessionID: target.SessionID, Now: s.Clock.Now()})
		if database.IsNoRows(err) {
			continue
		}
		if err != nil {
			return fmt.Errorf("queue push for session %s: %w", target.SessionID, err)
		}
		s.Tasks.Enqueue(ctx, PushTask, pushID)
	}
	return nil
}

// attemptPush checks every condition again, because any can have changed since the push was queued.
// The outcome is empty if the push must be dropped.
func (s *Service) attemptPush(ctx context.Context, pending store.PendingPush) (api.PushOutcome, error) {
	source, err := s.queries.GetNotification(ctx, pending.NotificationID)
	if err != nil {
		return "", err
	}
	recipientPrefs, err := s.loadPrefs(ctx, source.UserID)
	if err != nil {
		return "", err
	}
	now := s.Clock.Now()
	if source.IsRead || now.Sub(source.CreatedAt) > maximumPushAge || !recipientPrefs.allowsPush(api.NotificationKind(source.Kind), now) {
		return "", nil
	}
	target, err := s.findDevice(ctx, source.WorkspaceID, source.UserID, pending.SessionID)
	if err != nil {
		return "", err
	}
	// A missing receipt shows that the socket does not reach the app.
	target.IsForeground = target.IsForeground && !pending.WasSentOverSocket
	if target.IsForeground {
		if err := s.queries.MarkPushSentOverSocket(ctx, pending.ID); err != nil {
			return "", err
		}
	}
	return s.sendPush(ctx, recipientPrefs, target, buildPush(pending.ID, source, recipientPrefs.locale))
}
