package notification_test

import (
	"context"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/covedesk/covedesk/server/internal/fakegateway"
	"github.com/covedesk/covedesk/server/internal/notification"
	"github.com/covedesk/covedesk/server/internal/services"
	"github.com/covedesk/covedesk/server/internal/testserver"
)

func TestFailedPushIsRetriedAfter15Seconds(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.queueFailedPush()

	assert.Empty(t, f.retryAfter(14*time.Second))
	assert.Len(t, f.retryAfter(time.Second), 1)
}

func TestRetryDelayDoubles(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.queueFailedPush()
	f.Gateway.SetFailure(fakegateway.Failure{ProviderError: "ServiceUnavailable"})
	f.FakeClock.Advance(15 * time.Second)
	require.ErrorContains(t, f.Notifications.DeliverDuePushes(t.Context()), "ServiceUnavailable")
	f.Gateway.SetFailure(fakegateway.Failure{})

	assert.Empty(t, f.retryAfter(29*time.Second))
	assert.Len(t, f.retryAfter(time.Second), 1)
}

func TestConcurrentRetryJobsSendOnePush(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.queueFailedPush()
	f.FakeClock.Advance(time.Minute)

	var group sync.WaitGroup
	for range 8 {
		group.Go(func() { assert.NoError(t, f.Notifications.DeliverDuePushes(t.Context())) })
	}
	group.Wait()

	assert.Len(t, f.WaitForPushes(), 1)
}

func TestQueuedPushIsDroppedWhenItsConditionsChange(t *testing.T) {
	t.Parallel()
	for name, changeCondition := range map[string]func(f fixture){
		"session revoked": func(f fixture) {
			f.SignIn(f.agent.User, f.workspace.ID).Delete("/sessions/" + f.agent.Actor.SessionID.String()).RequireStatus(http.StatusNoContent)
		},
		"member removed": func(f fixture) {
			require.NoError(f.t, f.Workspaces.DeleteMembership(f.t.Context(), f.workspace.ID, f.agent.User.ID))
		},
		"token registered by a second user": func(f fixture) { f.workspace.AddAgent("Hana Sato").RegisterPushToken(agentToken) },
		"workspace switched":                func(f fixture) { f.joinSecondWorkspace().RegisterPushToken(agentToken) },
		"toggle switched off":               func(f fixture) { f.agent.UpdateNotificationPrefs(fields{"assigned": false}) },
		"notifications paused":              func(f fixture) { f.agent.PauseNotifications() },
		"notification read":                 func(f fixture) { f.agent.Post("/notifications/read", fields{}) },
		"older than 20 minutes":             func(f fixture) { f.FakeClock.Advance(20 * time.Minute) },
	} {
		t.Run(name, func(t *testing.T) {
			f := startFixture(t)
			f.queueFailedPush()

			changeCondition(f)
			f.retryAfter(time.Minute)

			assert.Empty(t, f.WaitForPushes())
		})
	}
}

func TestRetryJobDeliversWhileRedisIsDown(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	instance, err := services.Open(t.Context(), f.Config, f.Clock, f.Logger)
	require.NoError(t, err)
	t.Cleanup(instance.Close)
	require.NoError(t, instance.Redis.Close())

	require.NoError(t, instance.Notifications.RecordEvent(t.Context(), f.buildEvent(notification.KindAssigned)))
	require.NoError(t, instance.Notifications.DeliverDuePushes(t.Context()))

	assert.Len(t, f.Gateway.ListPushes(), 1)
}

func TestEventIsRecordedWhileASessionOfTheRecipientIsRevoked(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	secondPhone := f.SignIn(f.agent.User, f.workspace.ID)

	f.InterleaveTransaction(testserver.Interleaving{
		Lock: func(ctx context.Context) error {
			return f.Auth.RevokeSession(ctx, f.agent.User.ID, f.agent.Actor.SessionID)
		},
		Concurrent: func(ctx context.Context) error {
			return f.Notifications.RecordEvent(ctx, f.buildEvent(notification.KindAssigned))
		},
	})

	assert.Len(t, secondPhone.ListNotifications(), 1)
}
