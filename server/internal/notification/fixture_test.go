package notification_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/config"
	"github.com/covedesk/covedesk/server/internal/fakegateway"
	"github.com/covedesk/covedesk/server/internal/notification"
	"github.com/covedesk/covedesk/server/internal/testserver"
)

const agentToken = "agent-token"

type fields = map[string]any

var overnightWindow = fields{"quietStart": "22:00", "quietEnd": "07:00"}

// fixture is an agent in Berlin with one registered phone, on a Tuesday at 10:00.
type fixture struct {
	*testserver.Server
	t         *testing.T
	workspace testserver.Workspace
	agent     *testserver.Client
}

func startFixture(t *testing.T, options ...func(*config.Config)) fixture {
	t.Helper()
	server := testserver.Start(t, options...)
	workspace := server.CreateWorkspace("Northwind")
	agent := workspace.AddAgent("Sam Rivera")
	agent.RegisterPushToken(agentToken)
	return fixture{Server: server, t: t, workspace: workspace, agent: agent}
}

func removeGateway(settings *config.Config) {
	settings.PushGatewayURL = ""
}

// getBerlinTime returns a time in January 2027, in which the 12th is a Tuesday.
func getBerlinTime(day, hour, minute int) time.Time {
	return time.Date(2027, time.January, day, hour-1, minute, 0, 0, time.UTC)
}

// buildEvent returns an event for the agent about a new ticket.
func (f fixture) buildEvent(kind api.NotificationKind) notification.Event {
	return notification.Event{
		Kind:         kind,
		WorkspaceID:  f.workspace.ID,
		RecipientIDs: []uuid.UUID{f.agent.User.ID},
		TicketID:     uuid.New(),
		TicketNumber: 4821,
		Subject:      "Charged twice",
	}
}

func (f fixture) recordEvent(event notification.Event) {
	f.t.Helper()
	require.NoError(f.t, f.Notifications.RecordEvent(f.t.Context(), event))
}

func (f fixture) recordAssignment() notification.Event {
	f.t.Helper()
	event := f.buildEvent(notification.KindAssigned)
	f.recordEvent(event)
	return event
}

// queueFailedPush records an event whose first attempt fails, and then restores the gateway.
func (f fixture) queueFailedPush() {
	f.t.Helper()
	f.Gateway.SetFailure(fakegateway.Failure{Status: http.StatusServiceUnavailable})
	f.recordAssignment()
	require.Eventually(f.t, func() bool { return f.Gateway.CountRequests() == 1 }, testserver.WaitTimeout, testserver.PollInterval)
	f.Gateway.SetFailure(fakegateway.Failure{})
}

// retryAfter runs the retry job after delay, and returns every push that the gateway has accepted.
func (f fixture) retryAfter(delay time.Duration) []fakegateway.Push {
	f.t.Helper()
	f.FakeClock.Advance(delay)
	require.NoError(f.t, f.Notifications.DeliverDuePushes(f.t.Context()))
	return f.Gateway.ListPushes()
}

// joinSecondWorkspace returns the agent's session with another workspace active.
func (f fixture) joinSecondWorkspace() *testserver.Client {
	f.t.Helper()
	workspaceID := f.CreateWorkspace("Harbor").ID
	require.NoError(f.t, f.Workspaces.AddMember(f.t.Context(), workspaceID, f.agent.User.ID, api.RoleAgent))
	return f.NewClient(f.agent.Token, workspaceID)
}

func openApp(client *testserver.Client) *testserver.Socket {
	socket := client.Connect()
	socket.SetForeground(true)
	return socket
}

func getPrefs(client *testserver.Client) api.NotificationPrefs {
	return testserver.Decode[api.NotificationPrefs](client.Get("/me/notification-prefs"))
}

func getSummary(client *testserver.Client) api.NotificationSummary {
	return testserver.Decode[api.NotificationSummary](client.Get("/me/notification-summary"))
}
