package realtime_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/event"
	"github.com/covedesk/covedesk/server/internal/testserver"
)

func TestHandshakeRefusesInvalidToken(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	_, err := server.NewClient("invalid", server.CreateWorkspace("Northwind").ID).TryConnect()

	assert.ErrorContains(t, err, "unauthenticated")
}

func TestHandshakeRefusesAnotherWorkspace(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	agent := server.CreateWorkspace("Northwind").AddAgent("Sam Rivera")

	_, err := server.NewClient(agent.Token, server.CreateWorkspace("Harbor").ID).TryConnect()

	assert.ErrorContains(t, err, "not_a_member")
}

func TestSocketReceivesOnlyItsOwnWorkspaceEvents(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	workspace := server.CreateWorkspace("Northwind")
	socket := workspace.AddAgent("Sam Rivera").Connect()

	server.Events.Publish(t.Context(), event.GetWorkspaceRoom(server.CreateWorkspace("Harbor").ID), "example", "other")
	server.Events.Publish(t.Context(), event.GetWorkspaceRoom(workspace.ID), "example", "own")

	assert.Equal(t, "own", testserver.WaitForEvent[string](socket, "example"))
}

func TestDeletedMembershipClosesSocketWithReason(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	agent := server.CreateWorkspace("Northwind").AddAgent("Sam Rivera")
	socket := agent.Connect()

	require.NoError(t, server.Workspaces.DeleteMembership(t.Context(), agent.WorkspaceID, agent.User.ID))

	assert.Equal(t, "not_a_member", testserver.WaitForEvent[api.SessionEnd](socket, event.SessionEnded).Code)
	testserver.WaitForEvent[any](socket, "disconnect")
}

func TestPeriodicCheckClosesSocketWhoseRevocationEventWasLost(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	agent := server.CreateWorkspace("Northwind").AddAgent("Sam Rivera")
	socket := agent.Connect()
	_, err := server.DB.Exec(t.Context(), "DELETE FROM sessions WHERE id = $1", agent.Actor.SessionID)
	require.NoError(t, err)

	server.FakeClock.Advance(30 * time.Second)

	assert.Equal(t, "session_revoked", testserver.WaitForEvent[api.SessionEnd](socket, event.SessionEnded).Code)
}
