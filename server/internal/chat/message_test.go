package chat_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/testserver"
)

// startActiveChat returns a chat and the socket of the agent that it was routed to.
func (f fixture) startActiveChat() (visitorChat, *testserver.Socket) {
	agent := f.addOnlineAgent("Sam Rivera", 4)
	return f.startVisitorChat(), agent.Connect()
}

func TestVisitorMessageReachesTheAgent(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	started, agentSocket := f.startActiveChat()

	started.SendMessage("  And to Portugal?\n")

	assert.Equal(t, "And to Portugal?", testserver.WaitForEvent[api.ChatMessage](agentSocket, "chat:message").Body)
}

func TestMessagesAreListedInOrder(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	started, agentSocket := f.startActiveChat()
	sendAgentMessage(agentSocket, started.id, "We do.")
	started.SendMessage("Thanks")

	messages := testserver.Decode[api.ChatMessageList](f.admin.Get(started.path + "/messages")).Items

	assert.Equal(t, []string{"Do you ship to Spain?", "We do.", "Thanks"}, listBodies(messages))
}

func TestAgentMessageHasItsAuthorID(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	agent := f.addOnlineAgent("Sam Rivera", 4)
	started := f.startVisitorChat()

	message := sendAgentMessage(agent.Connect(), started.id, "We do.")

	assert.Equal(t, &agent.User.ID, message.AuthorID)
}

func TestVisitorReceivesNoAuthorID(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	started, agentSocket := f.startActiveChat()
	testserver.WaitForEvent[api.ChatMessage](started.Socket, "chat:message")

	expected := sendAgentMessage(agentSocket, started.id, "We do.")

	expected.AuthorID = nil
	assert.Equal(t, expected, testserver.WaitForEvent[api.ChatMessage](started.Socket, "chat:message"))
	assert.Contains(t, started.SyncSession().Messages, expected)
}

func TestRetriedAgentMessageIsStoredOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	started, agentSocket := f.startActiveChat()
	input := api.AgentChatMessageInput{ChatID: started.id, Body: "We do.", IdempotencyKey: "key"}

	testserver.CallEvent[api.ChatMessage](agentSocket, "chat:send", input)
	testserver.CallEvent[api.ChatMessage](agentSocket, "chat:send", input)

	assert.Equal(t, []string{"Do you ship to Spain?", "We do."}, listBodies(started.SyncSession().Messages))
}

func TestVisitorMessageRetriedAfterTheChatEndedStartsNoChat(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	visitor := f.ConnectVisitor()
	input := api.VisitorChatMessageInput{Body: "Hello", IdempotencyKey: "key"}
	sent := testserver.CallEvent[api.ChatMessage](visitor.Socket, "chat:send", input)
	f.admin.Post("/chats/"+sent.ChatID.String()+"/end", nil).RequireStatus(http.StatusOK)

	retried := testserver.CallEvent[api.ChatMessage](visitor.Socket, "chat:send", input)

	assert.Equal(t, sent, retried)
	assert.Empty(t, listChats(f.admin).Items)
}

func TestVisitorMessageAfterTheEndStartsANewChat(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	started := f.startVisitorChat()
	f.admin.Post(started.path+"/end", nil).RequireStatus(http.StatusOK)

	assert.NotEqual(t, started.id, started.SendMessage("One more thing").ChatID)
}

func TestOnlyTheAssignedAgentCanWrite(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	started, _ := f.startActiveChat()

	acknowledgement := f.admin.Connect().Send("chat:send", api.AgentChatMessageInput{ChatID: started.id, Body: "Hi", IdempotencyKey: "key"})

	assert.Equal(t, "chat_taken", getErrorCode(acknowledgement))
}

func TestEndedChatRefusesAgentMessages(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	started, agentSocket := f.startActiveChat()
	f.admin.Post(started.path+"/end", nil).RequireStatus(http.StatusOK)

	acknowledgement := agentSocket.Send("chat:send", api.AgentChatMessageInput{ChatID: started.id, Body: "Hi", IdempotencyKey: "key"})

	assert.Equal(t, "chat_ended", getErrorCode(acknowledgement))
}

func TestUnreadCountCoversMessagesAfterTheReadReceipt(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	agent := f.addOnlineAgent("Sam Rivera", 4)
	started := f.startVisitorChat()
	started.SendMessage("Second")
	started.SendMessage("Third")

	agent.Post(started.path+"/read", api.ChatReadReceipt{Sequence: 1}).RequireStatus(http.StatusOK)

	assert.Equal(t, 2, listChats(agent).Items[0].UnreadCount)
}

func TestAnotherAgentsReadReceiptChangesNothing(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	started, _ := f.startActiveChat()

	f.admin.Post(started.path+"/read", api.ChatReadReceipt{Sequence: 1}).RequireStatus(http.StatusOK)

	assert.Equal(t, 1, f.getChat(started).UnreadCount)
}

func TestVisitorTypingReachesTheAgent(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	started, agentSocket := f.startActiveChat()

	started.Send("chat:typing", api.EmptyPayload{})

	assert.Equal(t, started.id, testserver.WaitForEvent[api.ChatReference](agentSocket, "chat:typing").ChatID)
}

func TestAgentTypingReachesTheVisitor(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	started, agentSocket := f.startActiveChat()

	agentSocket.Send("chat:typing", api.ChatReference{ChatID: started.id})

	assert.Equal(t, started.id, testserver.WaitForEvent[api.ChatReference](started.Socket, "chat:typing").ChatID)
}
