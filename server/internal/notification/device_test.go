package notification_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/fakegateway"
	"github.com/covedesk/covedesk/server/internal/notification"
	"github.com/covedesk/covedesk/server/internal/testserver"
)

func TestEachRegisteredDeviceGetsOnePush(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.SignIn(f.agent.User, f.workspace.ID).RegisterPushToken("tablet-token")

	f.recordAssignment()

	assert.ElementsMatch(t, []string{agentToken, "tablet-token"}, listTokens(f.WaitForPushes()))
}

func TestNewTokenReplacesTheSessionsPreviousToken(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.agent.RegisterPushToken("rotated-token")

	f.recordAssignment()

	assert.Equal(t, []string{"rotated-token"}, listTokens(f.WaitForPushes()))
}

func TestUnregisteredTokenGetsNothing(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.agent.Delete("/push/tokens").RequireStatus(http.StatusNoContent)

	f.recordAssignment()

	assert.Empty(t, f.WaitForPushes())
}

func TestSummaryReportsTheSessionsRegistration(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	assert.Equal(t, &api.PushRegistration{Token: agentToken, WorkspaceID: f.workspace.ID}, getSummary(f.agent).PushRegistration)
	assert.Nil(t, getSummary(f.SignIn(f.agent.User, f.workspace.ID)).PushRegistration)
}

func TestTokenReceivesOnlyTheWorkspaceItWasLastRegisteredUnder(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	switched := f.joinSecondWorkspace()
	switched.RegisterPushToken(agentToken)
	secondEvent := f.buildEvent(notification.KindAssigned)
	secondEvent.WorkspaceID, secondEvent.Subject = switched.WorkspaceID, "Second workspace"

	f.recordAssignment()
	f.recordEvent(secondEvent)

	pushes := f.WaitForPushes()
	require.Len(t, pushes, 1)
	assert.Contains(t, pushes[0].Message, "Second workspace")
}

func TestTokenRegisteredBySecondUserLosesFirstUsersEvents(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.workspace.AddAgent("Hana Sato").RegisterPushToken(agentToken)

	f.recordAssignment()

	assert.Empty(t, f.WaitForPushes())
}

func TestExpiredSessionGetsNothing(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.SetTime(testserver.StartTime.AddDate(1, 0, 0))

	f.recordAssignment()

	assert.Empty(t, f.WaitForPushes())
}

func TestRejectedTokenIsRemoved(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.Gateway.SetFailure(fakegateway.Failure{ProviderError: "Unregistered"})

	f.recordAssignment()
	f.WaitForPushes()

	assert.Nil(t, getSummary(f.agent).PushRegistration)
}

func listTokens(pushes []fakegateway.Push) (tokens []string) {
	for _, push := range pushes {
		tokens = append(tokens, push.Token)
	}
	return tokens
}
