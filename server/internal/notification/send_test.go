package notification_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/fakegateway"
	"github.com/covedesk/covedesk/server/internal/testserver"
)

func sendTestPush(client *testserver.Client) api.TestPushResult {
	return testserver.Decode[api.TestPushResult](client.Post("/push/test", nil))
}

func TestSendTestPushReportsItsOutcome(t *testing.T) {
	t.Parallel()
	for expected, arrange := range map[api.PushOutcome]func(f fixture){
		api.PushOutcomeSentToGateway:  func(fixture) {},
		api.PushOutcomeSentOverSocket: func(f fixture) { openApp(f.agent) },
		api.PushOutcomePaused:         func(f fixture) { f.agent.PauseNotifications() },
		api.PushOutcomeNoToken:        func(f fixture) { f.agent.Delete("/push/tokens") },
		api.PushOutcomeTokenRejected:  func(f fixture) { f.Gateway.SetFailure(fakegateway.Failure{ProviderError: "BadDeviceToken"}) },
		api.PushOutcomeGatewayFailed:  func(f fixture) { f.Gateway.SetFailure(fakegateway.Failure{Status: http.StatusBadGateway}) },
	} {
		t.Run(string(expected), func(t *testing.T) {
			f := startFixture(t)
			arrange(f)

			assert.Equal(t, expected, sendTestPush(f.agent).Outcome)
		})
	}
}

func TestSendTestPushReportsMissingGateway(t *testing.T) {
	t.Parallel()

	assert.Equal(t, api.PushOutcomeNoGateway, sendTestPush(startFixture(t, removeGateway).agent).Outcome)
}

func TestSendTestPushIsSuppressedInQuietHours(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.agent.UpdateNotificationPrefs(fields{"quietStart": "09:00", "quietEnd": "11:00"})

	result := sendTestPush(f.agent)

	assert.Equal(t, api.TestPushResult{Outcome: api.PushOutcomeQuietHours, QuietUntil: new(getBerlinTime(12, 11, 0))}, result)
	assert.Zero(t, f.Gateway.CountRequests())
}

func TestSendTestPushReachesOnlyTheCallingDevice(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.SignIn(f.agent.User, f.workspace.ID).RegisterPushToken("tablet-token")

	sendTestPush(f.agent)

	assert.Equal(t, []string{agentToken}, listTokens(f.Gateway.ListPushes()))
}

func TestSendTestPushIsRateLimited(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	for range 10 {
		sendTestPush(f.agent)
	}

	f.agent.Post("/push/test", nil).RequireError(http.StatusTooManyRequests, "rate_limited")
}
