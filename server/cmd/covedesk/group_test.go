package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/testserver"
)

func TestAddedGroupReachesAgents(t *testing.T) {
	t.Parallel()
	server, agent, workspaceFlag := startWithAgent(t)

	requireOutput(t, server, "group", "add", workspaceFlag, " Billing ")

	groups := testserver.Decode[api.GroupList](agent.Get("/groups")).Items
	require.Len(t, groups, 1)
	assert.Equal(t, "Billing", groups[0].Name)
}

func TestGroupNameIsUniqueInAnyCase(t *testing.T) {
	t.Parallel()
	server, _, workspaceFlag := startWithAgent(t)
	requireOutput(t, server, "group", "add", workspaceFlag, "Billing")

	_, err := runCommand(t, server, "", "group", "add", workspaceFlag, "BILLING")

	assert.ErrorContains(t, err, "already exists")
}

func TestRemovedGroupIsNotListed(t *testing.T) {
	t.Parallel()
	server, _, workspaceFlag := startWithAgent(t)
	requireOutput(t, server, "group", "add", workspaceFlag, "Billing")

	requireOutput(t, server, "group", "remove", workspaceFlag, "billing")

	assert.NotContains(t, requireOutput(t, server, "group", "list", workspaceFlag), "Billing")
}

func TestRemovedGroupLeavesMacroActions(t *testing.T) {
	t.Parallel()
	server, agent, workspaceFlag := startWithAgent(t)
	requireOutput(t, server, "group", "add", workspaceFlag, "Billing")
	requireOutput(t, server, "macro", "add", workspaceFlag, "refund", "Refunded.", "--group", "Billing")

	requireOutput(t, server, "group", "remove", workspaceFlag, "Billing")

	assert.Zero(t, testserver.Decode[api.MacroList](agent.Get("/macros")).Items[0].Actions)
}

func TestGroupRemovalReachesOpenApps(t *testing.T) {
	t.Parallel()
	server, agent, workspaceFlag := startWithAgent(t)
	requireOutput(t, server, "group", "add", workspaceFlag, "Billing")
	socket := agent.Connect()

	requireOutput(t, server, "group", "remove", workspaceFlag, "Billing")

	assert.Empty(t, testserver.WaitForEvent[api.EmptyPayload](socket, "workspace:changed"))
}
