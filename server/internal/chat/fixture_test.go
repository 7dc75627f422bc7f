package chat_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/apiclient"
	"github.com/covedesk/covedesk/server/internal/config"
	"github.com/covedesk/covedesk/server/internal/testserver"
)

// fixture is a server with one workspace, inside its working hours, and an admin who is Away.
type fixture struct {
	*testserver.Server
	testserver.Workspace
	admin *testserver.Client
	t     *testing.T
}

// visitorChat is a visitor and the chat that they started.
type visitorChat struct {
	testserver.Visitor
	id   uuid.UUID
	path string
}

func newFixture(t *testing.T, options ...func(*config.Config)) fixture {
	t.Helper()
	server := testserver.Start(t, options...)
	workspace := server.CreateWorkspace("Northwind")
	return fixture{Server: server, Workspace: workspace, admin: workspace.AddAdmin("Priya Nair"), t: t}
}

func (f fixture) addAwayAgent(name string, capacityCap int) *testserver.Client {
	agent := f.AddAgent(name)
	f.setCapacityCap(agent, capacityCap).RequireStatus(http.StatusOK)
	return agent
}

func (f fixture) addOnlineAgent(name string, capacityCap int) *testserver.Client {
	agent := f.addAwayAgent(name, capacityCap)
	setOnline(agent, true)
	return agent
}

func setOnline(agent *testserver.Client, isOnline bool) {
	agent.Patch("/me/availability", api.AvailabilityChange{Online: isOnline}).RequireStatus(http.StatusOK)
}

func (f fixture) setCapacityCap(agent *testserver.Client, capacityCap int) testserver.Response {
	return f.admin.Patch("/chat-routing", api.ChatRoutingChanges{Agents: []api.CapacityChange{{UserID: agent.User.ID, CapacityCap: capacityCap}}})
}

func (f fixture) setWorkingHours(hours api.WorkingHours) {
	f.admin.Patch("/chat-routing", api.ChatRoutingChanges{WorkingHours: &hours}).RequireStatus(http.StatusOK)
}

func (f fixture) startVisitorChat() visitorChat {
	visitor := f.ConnectVisitor()
	chatID := visitor.SendMessage("Do you ship to Spain?").ChatID
	return visitorChat{Visitor: visitor, id: chatID, path: "/chats/" + chatID.String()}
}

// getChat uses no session, so it also works after the clock has moved by months.
func (f fixture) getChat(started visitorChat) api.Chat {
	current, err := f.Chats.GetChat(f.t.Context(), f.ID, started.id)
	require.NoError(f.t, err)
	return current
}

func (f fixture) listVisitors() []api.Visitor {
	return testserver.Decode[api.VisitorList](f.admin.Get("/visitors")).Items
}

// advanceTime moves the clock, sends the heartbeats of presentChats' visitors, and runs the periodic jobs.
func (f fixture) advanceTime(duration time.Duration, presentChats ...visitorChat) {
	f.FakeClock.Advance(duration)
	for _, present := range presentChats {
		present.SendHeartbeat("/")
	}
	require.NoError(f.t, f.Chats.ExpireVisitors(f.t.Context()))
	require.NoError(f.t, f.Chats.ApplyTimeouts(f.t.Context()))
}

func listChats(agent *testserver.Client) api.ChatList {
	return testserver.Decode[api.ChatList](agent.Get("/chats"))
}

func acceptChat(agentSocket *testserver.Socket, started visitorChat) apiclient.Acknowledgement {
	return agentSocket.Send("chat:accept", api.ChatReference{ChatID: started.id})
}

func sendAgentMessage(agentSocket *testserver.Socket, chatID uuid.UUID, body string) api.ChatMessage {
	return testserver.CallEvent[api.ChatMessage](agentSocket, "chat:send", api.AgentChatMessageInput{ChatID: chatID, Body: body, IdempotencyKey: uuid.NewString()})
}

// getErrorCode returns "" for a success.
func getErrorCode(acknowledgement apiclient.Acknowledgement) string {
	if acknowledgement.Error == nil {
		return ""
	}
	return acknowledgement.Error.Code
}

func listBodies(messages []api.ChatMessage) []string {
	var bodies []string
	for _, message := range messages {
		bodies = append(bodies, message.Body)
	}
	return bodies
}

func listNotificationKinds(agent *testserver.Client) []api.NotificationKind {
	var kinds []api.NotificationKind
	for _, stored := range agent.ListNotifications() {
		kinds = append(kinds, stored.Kind)
	}
	return kinds
}
