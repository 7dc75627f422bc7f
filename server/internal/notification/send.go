package notification

import (
	"context"
	"errors"
	"time"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/event"
	"github.com/covedesk/covedesk/server/internal/identity"
	"github.com/covedesk/covedesk/server/internal/pushgateway"
	"github.com/covedesk/covedesk/server/internal/ratelimit"
)

var testPushLimit = ratelimit.Limit{Name: "test-push", Count: 10, Window: time.Minute}

// SendTestPush sends a push to the actor's device, unless the actor is quiet, and reports what happened.
func (s *Service) SendTestPush(ctx context.Context, actor identity.Actor) (api.TestPushResult, error) {
	if err := s.Limiter.ConsumeAttempt(ctx, testPushLimit, actor.UserID.String()); err != nil {
		return api.TestPushResult{}, err
	}
	userPrefs, err := s.loadPrefs(ctx, actor.UserID)
	if err != nil {
		return api.TestPushResult{}, err
	}
	if now := s.Clock.Now(); userPrefs.isQuiet(now) {
		return api.TestPushResult{Outcome: api.PushOutcome(userPrefs.getQuietReason(now)), QuietUntil: userPrefs.findQuietEnd(now)}, nil
	}
	target, err := s.findDevice(ctx, actor.WorkspaceID, actor.UserID, actor.SessionID)
	if err != nil {
		return api.TestPushResult{}, err
	}
	outcome, err := s.sendPush(ctx, userPrefs, target, buildTestPush(actor.WorkspaceID, userPrefs.locale))
	if outcome == api.PushOutcomeGatewayFailed {
		s.Logger.WarnContext(ctx, "send test push", "sessionId", actor.SessionID, "error", err)
		return api.TestPushResult{Outcome: outcome}, nil
	}
	return api.TestPushResult{Outcome: outcome}, err
}

// sendPush uses exactly one path: the socket if the app is in the foreground, else the gateway.
func (s *Service) sendPush(ctx context.Context, recipientPrefs prefs, target device, push api.Push) (api.PushOutcome, error) {
	switch {
	case target.IsForeground:
		s.Events.Publish(ctx, event.GetSessionRoom(target.SessionID), PushEvent, push)
		return api.PushOutcomeSentOverSocket, nil
	case !s.hasGateway():
		return api.PushOutcomeNoGateway, nil
	case target.Token == "":
		return api.PushOutcomeNoToken, nil
	default:
		return s.sendToGateway(ctx, recipientPrefs, target, push)
	}
}

func (s *Service) sendToGateway(ctx context.Context, recipientPrefs prefs, target device, push api.Push) (api.PushOutcome, error) {
	count, err := s.countUnread(ctx, push.Data.WorkspaceID, recipientPrefs.UserID)
	if err != nil {
		return "", err
	}
	now := s.Clock.Now()
	err = s.gateway.SendMessage(ctx, pushgateway.Message{
		Token:      target.Token,
		Platform:   target.Platform,
		AppID:      target.AppID,
		Title:      push.Title,
		Body:       push.Body,
		BadgeCount: count.UnreadCount,
		Data:       push.Data,
		SentAt:     now,
		ExpiresAt:  recipientPrefs.findPushExpiry(now),
	})
	switch {
	case errors.Is(err, pushgateway.ErrTokenRejected):
		return api.PushOutcomeTokenRejected, s.queries.DeletePushToken(ctx, target.Token)
	case err != nil:
		return api.PushOutcomeGatewayFailed, err
	default:
		return api.PushOutcomeSentToGateway, nil
	}
}
