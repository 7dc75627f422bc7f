package main

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/testserver"
)

// startWithAgent returns a server, an agent, and the --workspace flag of the agent's workspace.
func startWithAgent(t *testing.T) (*testserver.Server, *testserver.Client, string) {
	t.Helper()
	server := testserver.Start(t)
	agent := server.CreateWorkspace("Northwind").AddAgent("Sam Rivera")
	return server, agent, "--workspace=" + agent.WorkspaceID.String()
}

func TestNewWorkspaceWorksWeekdaysNineToFive(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	output := requireOutput(t, server, "workspace", "create", "Northwind", "--timezone", "Asia/Tokyo")

	created, err := server.Workspaces.GetWorkspace(t.Context(), uuid.MustParse(output))
	require.NoError(t, err)
	hours := []string{"09:00", "17:00"}
	assert.Equal(t, api.WorkingHours{"monday": hours, "tuesday": hours, "wednesday": hours, "thursday": hours, "friday": hours}, created.WorkingHours)
}

func TestWorkspaceCreateRefusesUnknownTimezone(t *testing.T) {
	t.Parallel()

	_, err := runCommand(t, testserver.Start(t), "", "workspace", "create", "Northwind", "--timezone", "Berlin")

	assert.ErrorContains(t, err, `timezone must be an IANA timezone name such as Europe/Berlin, got "Berlin"`)
}

func TestWorkspaceListShowsContactPage(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	workspace := server.CreateWorkspace("Northwind")

	assert.Contains(t, requireOutput(t, server, "workspace", "list"), server.URL+"/contact/"+workspace.ID.String())
}

func TestWorkspaceFlagMustBeAnID(t *testing.T) {
	t.Parallel()

	_, err := runCommand(t, testserver.Start(t), "", "group", "list", "--workspace", "Northwind")

	assert.ErrorContains(t, err, "--workspace must be an id")
}
