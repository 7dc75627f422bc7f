package auth_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/event"
	"github.com/covedesk/covedesk/server/internal/testserver"
)

func listSessions(client *testserver.Client) []api.Session {
	return testserver.Decode[api.SessionList](client.Get("/sessions")).Items
}

func getCurrentSession(client *testserver.Client) api.Session {
	sessions := listSessions(client)
	return sessions[slices.IndexFunc(sessions, func(session api.Session) bool { return session.IsCurrent })]
}

func (f *fixture) revokeDevice(device *testserver.Client) testserver.Response {
	return f.agent.Delete("/sessions/" + device.Actor.SessionID.String())
}

func TestSessionListDescribesOwnDevicesByLatestActivity(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.workspace.AddAgent("Hana Sato")
	f.postSignIn(f.email, testserver.Password)
	f.FakeClock.Advance(time.Hour)

	sessions := listSessions(f.agent)

	require.Len(t, sessions, 2)
	assert.Equal(t, []api.Session{
		{ID: f.agent.Actor.SessionID, UserID: f.agent.User.ID, DeviceName: "Test phone", Platform: "ios", LastSeenAt: f.Clock.Now(), IsCurrent: true},
		{ID: sessions[1].ID, UserID: f.agent.User.ID, DeviceName: "Pixel 10", Platform: "android", LastSeenAt: testserver.StartTime},
	}, sessions)
}

func TestLastActivityIsWrittenAtMostOnceAMinute(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.FakeClock.Advance(59 * time.Second)
	assert.Equal(t, testserver.StartTime, getCurrentSession(f.agent).LastSeenAt)

	f.FakeClock.Advance(time.Second)
	assert.Equal(t, f.Clock.Now(), getCurrentSession(f.agent).LastSeenAt)
}

func TestRevokedSessionFailsNextRequest(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	otherDevice := f.addDevice()

	f.revokeDevice(otherDevice).RequireStatus(http.StatusNoContent)

	otherDevice.Get("/me").RequireError(http.StatusUnauthorized, "session_revoked")
}

func TestRevocationClosesSocketWithReason(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	otherDevice := f.addDevice()
	socket := otherDevice.Connect()

	f.revokeDevice(otherDevice)

	assert.Equal(t, "session_revoked", testserver.WaitForEvent[api.SessionEnd](socket, event.SessionEnded).Code)
	testserver.WaitForEvent[any](socket, "disconnect")
}

func TestRevocationDeletesPushToken(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	otherDevice := f.addDevice()
	otherDevice.Post("/push/tokens", api.PushTokenInput{Token: "740f4707bebcf74f"})
	require.Equal(t, 1, f.countRows("push_tokens"))

	f.revokeDevice(otherDevice)

	assert.Zero(t, f.countRows("push_tokens"))
}

func TestCannotRevokeAnotherUsersSession(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	colleague := f.workspace.AddAgent("Hana Sato")

	f.revokeDevice(colleague).RequireError(http.StatusNotFound, "not_found")

	colleague.Get("/me").RequireStatus(http.StatusOK)
}

func TestRevokingOtherSessionsKeepsOnlyCurrentOne(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.addDevice()
	f.addDevice()

	f.agent.Delete("/sessions").RequireStatus(http.StatusNoContent)

	assert.Len(t, listSessions(f.agent), 1)
}

func TestRevokingOtherSessionsClosesTheirSockets(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	socket := f.addDevice().Connect()

	f.agent.Delete("/sessions")

	assert.Equal(t, "session_revoked", testserver.WaitForEvent[api.SessionEnd](socket, event.SessionEnded).Code)
}

func TestSignOutRevokesCurrentSession(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.agent.Post("/auth/logout", nil).RequireStatus(http.StatusNoContent)

	f.agent.Get("/me").RequireError(http.StatusUnauthorized, "session_revoked")
}
