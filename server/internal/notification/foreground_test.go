package notification_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/config"
	"github.com/covedesk/covedesk/server/internal/notification"
	"github.com/covedesk/covedesk/server/internal/testserver"
)

func TestForegroundAppGetsThePushOnlyOverItsSocket(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	socket := openApp(f.agent)

	f.recordAssignment()

	assert.Equal(t, "Ticket assigned to you", receivePush(socket).Title)
	assert.Empty(t, f.WaitForPushes())
}

func TestBackgroundAppGetsThePushOnlyThroughTheGateway(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	socket := openApp(f.agent)
	socket.SetForeground(false)

	f.recordAssignment()

	assert.Len(t, f.WaitForPushes(), 1)
	assert.Zero(t, socket.CountEvents(notification.PushEvent))
}

func TestPathIsChosenPerDevice(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	tabletSocket := openApp(f.SignIn(f.agent.User, f.workspace.ID))

	f.recordAssignment()

	receivePush(tabletSocket)
	assert.Equal(t, []string{agentToken}, listTokens(f.WaitForPushes()))
}

func TestSocketPushNeedsNoTokenAndNoGateway(t *testing.T) {
	t.Parallel()
	f := startFixture(t, removeGateway)
	f.agent.Delete("/push/tokens")
	socket := openApp(f.agent)

	event := f.recordAssignment()

	assert.Equal(t, api.PushTarget{WorkspaceID: f.workspace.ID, TicketID: &event.TicketID}, receivePush(socket).Data)
}

func TestSocketPushWithoutReceiptMovesToTheGateway(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	socket := openApp(f.agent)
	f.recordAssignment()
	testserver.WaitForEvent[api.Push](socket, notification.PushEvent)

	assert.Len(t, f.retryAfter(15*time.Second), 1)
}

func TestForegroundStateExpiresWithoutRenewal(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	openApp(f.agent)
	f.FakeClock.Advance(time.Minute)

	f.recordAssignment()

	assert.Len(t, f.WaitForPushes(), 1)
}

func TestForegroundSocketOnAnotherInstanceGetsThePush(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	secondInstance := testserver.Start(t, func(settings *config.Config) { settings.DatabaseURL = f.Config.DatabaseURL })
	socket := openApp(secondInstance.NewClient(f.agent.Token, f.workspace.ID))

	f.agent.Post("/push/test", nil).RequireStatus(http.StatusOK)

	assert.Equal(t, "Test notification", receivePush(socket).Title)
}

func TestQuietUserIsNotReachable(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	otherUserID := f.workspace.AddAgent("Hana Sato").User.ID
	f.agent.PauseNotifications()

	assert.Equal(t, []uuid.UUID{otherUserID}, f.filterReachableUsers(f.agent.User.ID, otherUserID))
}

func TestQuietUserWithOpenAppIsReachable(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.agent.PauseNotifications()

	openApp(f.agent)

	assert.Len(t, f.filterReachableUsers(f.agent.User.ID), 1)
}

func TestQuietUserWithAnotherWorkspaceOpenIsNotReachable(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.agent.PauseNotifications()

	openApp(f.joinSecondWorkspace())

	assert.Empty(t, f.filterReachableUsers(f.agent.User.ID))
}

func TestDisconnectClearsForegroundState(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.agent.PauseNotifications()

	openApp(f.agent).Close()

	assert.Eventually(t, func() bool { return len(f.filterReachableUsers(f.agent.User.ID)) == 0 }, testserver.WaitTimeout, testserver.PollInterval)
}

// receivePush waits for a push on the socket and sends its receipt, as the app does.
func receivePush(socket *testserver.Socket) api.Push {
	push := testserver.WaitForEvent[api.Push](socket, notification.PushEvent)
	socket.Send("push:received", api.PushReceipt{ID: push.ID})
	return push
}

func (f fixture) filterReachableUsers(userIDs ...uuid.UUID) []uuid.UUID {
	reachableIDs, err := f.Notifications.FilterReachableUsers(f.t.Context(), f.workspace.ID, userIDs)
	require.NoError(f.t, err)
	return reachableIDs
}
