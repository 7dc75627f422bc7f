package chat_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/notification"
)

func TestRoutedChatStaysAssignedUntilTwoMinutesPass(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.addOnlineAgent("Sam Rivera", 4)
	started := f.startVisitorChat()

	f.advanceTime(2*time.Minute-time.Second, started)

	assert.Equal(t, api.ChatStatusActive, f.getChat(started).Status)
}

func TestUnopenedChatIsRequeuedAndItsAgentSetAwayAndTold(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	agent := f.addOnlineAgent("Sam Rivera", 4)
	started := f.startVisitorChat()

	f.advanceTime(2*time.Minute, started)

	assert.Equal(t, api.ChatStatusQueued, f.getChat(started).Status)
	assert.False(t, listChats(agent).Availability.Online)
	assert.Contains(t, listNotificationKinds(agent), notification.KindChatRequeued)
}

func TestUnopenedChatGoesToTheNextAgent(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.addOnlineAgent("Sam Rivera", 4)
	started := f.startVisitorChat()
	next := f.addOnlineAgent("Hana Sato", 4)

	f.advanceTime(2*time.Minute, started)

	assert.Equal(t, &next.User.ID, f.getChat(started).AgentID)
}

func TestOpenedChatIsNotRequeued(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	agent := f.addOnlineAgent("Sam Rivera", 4)
	started := f.startVisitorChat()
	agent.Post(started.path+"/read", api.ChatReadReceipt{Sequence: 1}).RequireStatus(http.StatusOK)

	f.advanceTime(2*time.Minute, started)

	assert.Equal(t, api.ChatStatusActive, f.getChat(started).Status)
}

func TestAnsweredChatIsNotRequeued(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	agent := f.addOnlineAgent("Sam Rivera", 4)
	started := f.startVisitorChat()
	sendAgentMessage(agent.Connect(), started.id, "We do.")

	f.advanceTime(2*time.Minute, started)

	assert.Equal(t, api.ChatStatusActive, f.getChat(started).Status)
}

func TestAnsweredChatEndsTenMinutesAfterItsVisitorLeaves(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	agent := f.addOnlineAgent("Sam Rivera", 4)
	started := f.startVisitorChat()
	sendAgentMessage(agent.Connect(), started.id, "We do.")
	f.advanceTime(time.Minute)

	f.advanceTime(10*time.Minute - time.Second)
	assert.Equal(t, api.ChatStatusActive, f.getChat(started).Status)
	f.advanceTime(time.Second)
	assert.Equal(t, api.ChatStatusEnded, f.getChat(started).Status)
}

func TestUnansweredChatWithEmailBecomesATicketWhenItsVisitorLeaves(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	started := f.startVisitorChat()
	started.SaveContact("", "maya@brightline.example")

	f.advanceTime(time.Minute)

	ended := f.getChat(started)
	require.NotNil(t, ended.TicketID)
	assert.Equal(t, api.ChatStatusEnded, ended.Status)
	assert.Equal(t, "Do you ship to Spain?", f.admin.GetTicket(*ended.TicketID).Subject)
}

func TestUnansweredAnonymousChatStaysQueuedAndUnroutedAfterItsVisitorLeaves(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	started := f.startVisitorChat()
	f.advanceTime(time.Minute)

	f.addOnlineAgent("Sam Rivera", 4)
	f.advanceTime(time.Hour)

	assert.Equal(t, api.ChatStatusQueued, f.getChat(started).Status)
	assert.False(t, f.getChat(started).Visitor.IsPresent)
}

func TestUnansweredActiveChatFreesItsAgentWhenItsVisitorLeaves(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	agent := f.addOnlineAgent("Sam Rivera", 4)
	started := f.startVisitorChat()

	f.advanceTime(time.Minute)

	assert.Equal(t, api.ChatStatusQueued, f.getChat(started).Status)
	assert.True(t, listChats(agent).Availability.Online)
}

func TestChatIsRoutedWhenItsVisitorReturns(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	started := f.startVisitorChat()
	f.advanceTime(time.Minute)
	f.addOnlineAgent("Sam Rivera", 4)

	f.advanceTime(time.Minute, started)

	assert.Equal(t, api.ChatStatusActive, f.getChat(started).Status)
}

func TestChatAcceptedAfterItsVisitorLeftStaysWithTheAgent(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	started := f.startVisitorChat()
	f.advanceTime(time.Minute)
	f.advanceTime(time.Hour)
	acceptChat(f.admin.Connect(), started)

	f.advanceTime(9 * time.Minute)

	assert.Equal(t, api.ChatStatusActive, f.getChat(started).Status)
}

func TestUnreadRepliesNotifyTheAgentOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	started := f.startVisitorChat()
	adminSocket := f.admin.Connect()
	acceptChat(adminSocket, started)
	sendAgentMessage(adminSocket, started.id, "We do.")

	started.SendMessage("How much is it?")
	f.advanceTime(10*time.Second, started)
	started.SendMessage("Hello?")
	f.advanceTime(10*time.Second, started)

	assert.Equal(t, []api.NotificationKind{notification.KindReplied}, listNotificationKinds(f.admin))
}
