package main

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/event"
	"github.com/covedesk/covedesk/server/internal/testserver"
)

func TestInvitedMemberIsListedWithRole(t *testing.T) {
	t.Parallel()
	server, _, workspaceFlag := startWithAgent(t)

	requireOutput(t, server, "member", "invite", workspaceFlag, " Priya@Team.Example", "--name", "Priya Nair", "--role", "Admin")

	assert.Regexp(t, `priya@team.example +Priya Nair +admin`, requireOutput(t, server, "member", "list", workspaceFlag))
}

func TestInvitedMemberIsEmailedALink(t *testing.T) {
	t.Parallel()
	server, _, workspaceFlag := startWithAgent(t)

	requireOutput(t, server, "member", "invite", workspaceFlag, "priya@team.example", "--name", "Priya Nair")

	assert.Contains(t, server.WaitForEmail("priya@team.example").Text, server.URL)
}

func TestInvitingNewAccountRequiresName(t *testing.T) {
	t.Parallel()
	server, _, workspaceFlag := startWithAgent(t)

	_, err := runCommand(t, server, "", "member", "invite", workspaceFlag, "priya@team.example")

	assert.ErrorContains(t, err, "name must have")
}

func TestInvitingExistingUserAddsAMembership(t *testing.T) {
	t.Parallel()
	server, agent, _ := startWithAgent(t)

	requireOutput(t, server, "member", "invite", "--workspace", server.CreateWorkspace("Harbor").ID.String(), agent.User.Email)

	assert.Len(t, testserver.Decode[api.MembershipList](agent.Get("/me/memberships")).Items, 2)
}

func TestChangedRoleAppliesToOpenSession(t *testing.T) {
	t.Parallel()
	server, agent, workspaceFlag := startWithAgent(t)

	requireOutput(t, server, "member", "set-role", workspaceFlag, agent.User.Email, "admin")

	agent.Get("/chat-routing").RequireStatus(http.StatusOK)
}

func TestUnknownRoleIsRefused(t *testing.T) {
	t.Parallel()
	server, agent, workspaceFlag := startWithAgent(t)

	_, err := runCommand(t, server, "", "member", "set-role", workspaceFlag, agent.User.Email, "owner")

	assert.ErrorContains(t, err, `role must be agent or admin, got "owner"`)
}

func TestRemovedMemberLosesAccess(t *testing.T) {
	t.Parallel()
	server, agent, workspaceFlag := startWithAgent(t)

	requireOutput(t, server, "member", "remove", workspaceFlag, agent.User.Email)

	agent.Get("/tickets").RequireError(http.StatusForbidden, "not_a_member")
}

func TestRemovedMemberLosesSocket(t *testing.T) {
	t.Parallel()
	server, agent, workspaceFlag := startWithAgent(t)
	socket := agent.Connect()

	requireOutput(t, server, "member", "remove", workspaceFlag, agent.User.Email)

	assert.Equal(t, "not_a_member", testserver.WaitForEvent[api.SessionEnd](socket, event.SessionEnded).Code)
}

func TestRemovedMembersOpenTicketBecomesUnassigned(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	workspace := server.CreateWorkspace("Northwind")
	agent, admin := workspace.AddAgent("Sam Rivera"), workspace.AddAdmin("Priya Nair")
	admin.AssignTicket(workspace.ReceiveTicket("Charged twice").ID, agent)

	requireOutput(t, server, "member", "remove", "--workspace", workspace.ID.String(), agent.User.Email)

	assert.Len(t, admin.ListTickets("filter=unassigned").Items, 1)
}

func TestMemberRemovalReachesOpenApps(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	workspace := server.CreateWorkspace("Northwind")
	agent, socket := workspace.AddAgent("Sam Rivera"), workspace.AddAdmin("Priya Nair").Connect()

	requireOutput(t, server, "member", "remove", "--workspace", workspace.ID.String(), agent.User.Email)

	assert.Empty(t, testserver.WaitForEvent[api.EmptyPayload](socket, "workspace:changed"))
}
