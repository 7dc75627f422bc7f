package realtime_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/testserver"
)

// countMissedEventReports connects with a handshake that took one second.
func countMissedEventReports(agent *testserver.Client) int {
	socket := agent.ConnectWithAuth(map[string]any{"token": agent.Token, "workspaceId": agent.WorkspaceID.String(), "elapsedMs": 1000})
	// The acknowledgement follows the events of the handshake.
	socket.Send("app:state", api.AppState{})
	return socket.CountEvents("events:missed")
}

func TestEventDuringHandshakeIsReportedAsMissed(t *testing.T) {
	t.Parallel()
	workspace := testserver.Start(t).CreateWorkspace("Northwind")
	agent := workspace.AddAgent("Sam Rivera")
	workspace.ReceiveTicket("Charged twice")

	assert.Equal(t, 1, countMissedEventReports(agent))
}

func TestEventBeforeHandshakeIsNotReported(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	workspace := server.CreateWorkspace("Northwind")
	agent := workspace.AddAgent("Sam Rivera")
	workspace.ReceiveTicket("Charged twice")
	server.FakeClock.Advance(2 * time.Second)

	assert.Zero(t, countMissedEventReports(agent))
}

func TestEventOfAnotherWorkspaceIsNotReported(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	agent := server.CreateWorkspace("Northwind").AddAgent("Sam Rivera")
	server.CreateWorkspace("Harbor").ReceiveTicket("Charged twice")

	assert.Zero(t, countMissedEventReports(agent))
}
