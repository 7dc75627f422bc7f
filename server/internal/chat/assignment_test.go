package chat_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/testserver"
)

func TestAcceptAtCapIsRefusedAndTheChatStaysQueued(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	agent := f.addOnlineAgent("Sam Rivera", 2)
	f.startVisitorChat()
	f.startVisitorChat()
	third := f.startVisitorChat()

	acknowledgement := acceptChat(agent.Connect(), third)

	require.Equal(t, "capacity_reached", getErrorCode(acknowledgement))
	assert.Equal(t, "Capacity reached", acknowledgement.Error.Message)
	assert.Equal(t, api.ChatStatusQueued, f.getChat(third).Status)
}

func TestAwayAgentCanAcceptOutsideWorkingHours(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.setWorkingHours(api.WorkingHours{})
	started := f.startVisitorChat()

	acceptChat(f.admin.Connect(), started)

	assert.Equal(t, &f.admin.User.ID, f.getChat(started).AgentID)
}

func TestOneOfTwoAcceptingAgentsWinsAndTheOtherIsTold(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	started := f.startVisitorChat()
	sockets := []*testserver.Socket{f.AddAgent("Sam Rivera").Connect(), f.AddAgent("Hana Sato").Connect()}

	errorCodes := make([]string, len(sockets))
	var group sync.WaitGroup
	for index, agentSocket := range sockets {
		group.Go(func() { errorCodes[index] = getErrorCode(acceptChat(agentSocket, started)) })
	}
	group.Wait()

	assert.ElementsMatch(t, []string{"", "chat_taken"}, errorCodes)
}

func TestRepeatedAcceptSucceedsAtTheCap(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	agentSocket := f.addAwayAgent("Sam Rivera", 1).Connect()
	started := f.startVisitorChat()
	acceptChat(agentSocket, started)

	assert.Empty(t, getErrorCode(acceptChat(agentSocket, started)))
}

func TestProactiveChatReachesTheVisitorWithItsFirstMessage(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	visitor := f.ConnectVisitor()
	started := testserver.Decode[api.Chat](f.admin.Post("/chats", api.ChatStart{VisitorID: f.listVisitors()[0].ID}))
	require.Nil(t, visitor.SyncSession().State.Chat)

	sendAgentMessage(f.admin.Connect(), started.ID, "Can I help?")

	assert.True(t, started.Proactive)
	assert.Equal(t, "Can I help?", testserver.WaitForEvent[api.ChatMessage](visitor.Socket, "chat:message").Body)
}

func TestStartChatObeysTheCap(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	agent := f.addOnlineAgent("Sam Rivera", 1)
	f.ConnectVisitor()
	visitorID := f.listVisitors()[0].ID
	f.startVisitorChat()

	agent.Post("/chats", api.ChatStart{VisitorID: visitorID}).RequireError(http.StatusConflict, "capacity_reached")

	assert.Empty(t, listChats(f.admin).Items)
}

func TestStartChatRefusesAVisitorOfAnotherAgent(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.addOnlineAgent("Sam Rivera", 1)
	visitorID := f.getChat(f.startVisitorChat()).VisitorID

	f.admin.Post("/chats", api.ChatStart{VisitorID: visitorID}).RequireError(http.StatusConflict, "chat_taken")
}

func TestStartChatRefusesAVisitorWhoLeft(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.ConnectVisitor()
	visitorID := f.listVisitors()[0].ID
	f.advanceTime(time.Minute)

	f.admin.Post("/chats", api.ChatStart{VisitorID: visitorID}).RequireError(http.StatusConflict, "visitor_left")
}

func TestOnlyAnAdminEndsAnotherAgentsChat(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.addOnlineAgent("Sam Rivera", 1)
	started := f.startVisitorChat()

	f.AddAgent("Hana Sato").Post(started.path+"/end", nil).RequireError(http.StatusForbidden, "forbidden")
	assert.Equal(t, api.ChatStatusEnded, testserver.Decode[api.Chat](f.admin.Post(started.path+"/end", nil)).Status)
}

func TestAnotherWorkspaceCannotReachAChat(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	started := f.startVisitorChat()
	outsider := f.CreateWorkspace("Harbor").AddAdmin("Nora Lindgren")
	outsiderSocket := outsider.Connect()

	outsider.Get(started.path).RequireStatus(http.StatusNotFound)
	outsider.Get(started.path + "/messages").RequireStatus(http.StatusNotFound)
	outsider.Post(started.path+"/read", api.ChatReadReceipt{}).RequireStatus(http.StatusNotFound)
	outsider.Post(started.path+"/end", nil).RequireStatus(http.StatusNotFound)
	outsider.Post(started.path+"/convert", api.ChatConversion{}).RequireStatus(http.StatusNotFound)
	outsider.Post("/chats", api.ChatStart{VisitorID: f.getChat(started).VisitorID}).RequireStatus(http.StatusBadRequest)
	for _, name := range []string{"chat:accept", "chat:send", "chat:typing"} {
		payload := api.AgentChatMessageInput{ChatID: started.id, Body: "Hello", IdempotencyKey: "key"}
		assert.Equal(t, "not_found", getErrorCode(outsiderSocket.Send(name, payload)), name)
	}
}
