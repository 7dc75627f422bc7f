package chat_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/covedesk/covedesk/server/api"
)

func (f fixture) assertOnlyOldestIsActive(oldest, newest visitorChat) {
	f.t.Helper()
	assert.Equal(f.t, api.ChatStatusActive, f.getChat(oldest).Status)
	assert.Equal(f.t, api.ChatStatusQueued, f.getChat(newest).Status)
}

func TestQueueDrainsWhenAChatEnds(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	agent := f.addOnlineAgent("Sam Rivera", 1)
	active, oldest, newest := f.startVisitorChat(), f.startVisitorChat(), f.startVisitorChat()

	agent.Post(active.path+"/end", nil).RequireStatus(http.StatusOK)

	f.assertOnlyOldestIsActive(oldest, newest)
}

func TestQueueDrainsWhenAnAgentComesOnline(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	agent := f.addAwayAgent("Sam Rivera", 1)
	oldest, newest := f.startVisitorChat(), f.startVisitorChat()

	setOnline(agent, true)

	f.assertOnlyOldestIsActive(oldest, newest)
}

func TestQueueDrainsWhenACapRises(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	agent := f.addOnlineAgent("Sam Rivera", 1)
	f.startVisitorChat()
	oldest, newest := f.startVisitorChat(), f.startVisitorChat()

	f.setCapacityCap(agent, 2).RequireStatus(http.StatusOK)

	f.assertOnlyOldestIsActive(oldest, newest)
}

func TestQueueDrainsWhenTheWorkspaceOpens(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.setWorkingHours(api.WorkingHours{"tuesday": {"11:00", "17:00"}})
	f.addOnlineAgent("Sam Rivera", 1)
	oldest, newest := f.startVisitorChat(), f.startVisitorChat()

	f.advanceTime(time.Hour, oldest, newest)

	f.assertOnlyOldestIsActive(oldest, newest)
}

func TestReleasedMembersChatsReturnToTheQueue(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	agent := f.addOnlineAgent("Sam Rivera", 4)
	started := f.startVisitorChat()

	require.NoError(t, f.Chats.ReleaseMemberChats(t.Context(), f.ID, agent.User.ID))
	require.NoError(t, f.Workspaces.DeleteMembership(t.Context(), f.ID, agent.User.ID))

	assert.Equal(t, api.ChatStatusQueued, f.getChat(started).Status)
}

func TestChatListOmitsOtherAgentsChats(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.addOnlineAgent("Sam Rivera", 1)
	f.startVisitorChat()
	queued := f.startVisitorChat()

	chats := listChats(f.admin).Items

	require.Len(t, chats, 1)
	assert.Equal(t, queued.id, chats[0].ID)
}
