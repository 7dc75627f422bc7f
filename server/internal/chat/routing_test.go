package chat_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/config"
	"github.com/covedesk/covedesk/server/internal/notification"
	"github.com/covedesk/covedesk/server/internal/testserver"
)

func TestChatGoesToOnlineAgentWithFewestActiveChats(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.addOnlineAgent("Ada Busy", 10)
	f.startVisitorChat()
	f.startVisitorChat()
	lessBusy := f.addOnlineAgent("Zoe Free", 2)
	f.startVisitorChat()

	started := f.startVisitorChat()

	assert.Equal(t, &lessBusy.User.ID, f.getChat(started).AgentID)
}

func TestChatIsNotRoutedToAgentWhoSignedOut(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.addOnlineAgent("Sam Rivera", 2).Post("/auth/logout", nil)

	started := f.startVisitorChat()

	assert.Equal(t, api.ChatStatusQueued, f.getChat(started).Status)
}

func TestTieGoesToAgentWhoWaitedLongest(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	first := f.addOnlineAgent("Ada First", 4)
	second := f.addOnlineAgent("Zoe Second", 4)
	first.Post(f.startVisitorChat().path+"/end", nil).RequireStatus(http.StatusOK)

	started := f.startVisitorChat()

	assert.Equal(t, &second.User.ID, f.getChat(started).AgentID)
}

func TestChatStaysQueuedWhileEveryoneIsAway(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.addAwayAgent("Sam Rivera", 4)

	started := f.startVisitorChat()

	assert.Equal(t, api.ChatStatusQueued, f.getChat(started).Status)
}

func TestChatStaysQueuedWhileEveryoneIsFull(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.addOnlineAgent("Sam Rivera", 1)
	f.startVisitorChat()

	started := f.startVisitorChat()

	assert.Equal(t, api.ChatStatusQueued, f.getChat(started).Status)
}

func TestRoutedChatNotifiesItsAgent(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	agent := f.addOnlineAgent("Sam Rivera", 4)

	f.startVisitorChat()

	assert.Equal(t, []api.NotificationKind{notification.KindNewChat}, listNotificationKinds(agent))
}

func TestNewChatEventHoldsTheRoutedState(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	agent := f.addOnlineAgent("Sam Rivera", 4)
	adminSocket := f.admin.Connect()

	f.startVisitorChat()

	assert.Equal(t, &agent.User.ID, testserver.WaitForEvent[api.Chat](adminSocket, "chat:new").AgentID)
}

func TestAgentStaysOnlineAfterTheirSocketCloses(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	agent := f.addOnlineAgent("Sam Rivera", 4)
	agent.Connect().Close()
	f.advanceTime(time.Hour)

	started := f.startVisitorChat()

	assert.Equal(t, &agent.User.ID, f.getChat(started).AgentID)
}

func TestAgentInQuietHoursIsSkipped(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.addOnlineAgent("Sam Rivera", 4).PauseNotifications()

	started := f.startVisitorChat()

	assert.Equal(t, api.ChatStatusQueued, f.getChat(started).Status)
}

func TestAgentInQuietHoursGetsChatsWhileTheAppIsOpen(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	agent := f.addOnlineAgent("Sam Rivera", 4)
	agent.PauseNotifications()
	agent.Connect().SetForeground(true)

	started := f.startVisitorChat()

	assert.Equal(t, &agent.User.ID, f.getChat(started).AgentID)
}

func TestWorkingHoursDecideWhetherAChatRoutes(t *testing.T) {
	t.Parallel()
	officeHours := api.WorkingHours{"monday": {"09:00", "17:00"}, "friday": {"09:00", "17:00"}}
	fridayNight := api.WorkingHours{"friday": {"20:00", "03:00"}}
	for _, testCase := range []struct {
		name           string
		hours          api.WorkingHours
		instant        string
		expectedStatus api.ChatStatus
	}{
		{"08:30 in winter time", officeHours, "2027-03-26T07:30:00Z", api.ChatStatusQueued},
		{"09:30 in summer time", officeHours, "2027-03-29T07:30:00Z", api.ChatStatusActive},
		{"Saturday 02:59", fridayNight, "2027-01-16T02:59:00+01:00", api.ChatStatusActive},
		{"Saturday 03:00", fridayNight, "2027-01-16T03:00:00+01:00", api.ChatStatusQueued},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			t.Parallel()
			f := newFixture(t)
			f.addOnlineAgent("Sam Rivera", 4)
			f.setWorkingHours(testCase.hours)
			instant, err := time.Parse(time.RFC3339, testCase.instant)
			require.NoError(t, err)
			f.SetTime(instant)

			started := f.startVisitorChat()

			assert.Equal(t, testCase.expectedStatus, f.getChat(started).Status)
		})
	}
}

func TestVisitorOutsideWorkingHoursLearnsWhenTheWorkspaceOpens(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.setWorkingHours(api.WorkingHours{"tuesday": {"11:00", "17:00"}})

	started := f.startVisitorChat()

	closure := testserver.WaitForEvent[api.VisitorState](started.Socket, "visitor:state").Closure
	require.NotNil(t, closure)
	assert.WithinDuration(t, testserver.StartTime.Add(time.Hour), *closure.OpensAt, 0)
}

func TestCapsHoldForSimultaneousChatsOnTwoInstances(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	secondInstance := testserver.Start(t, func(settings *config.Config) { settings.DatabaseURL = f.Config.DatabaseURL })
	agents := []*testserver.Client{f.addOnlineAgent("Sam Rivera", 2), f.addOnlineAgent("Hana Sato", 2)}
	var visitors []testserver.Visitor
	for range 10 {
		visitors = append(visitors, f.ConnectVisitor(), f.BindToServer(secondInstance).ConnectVisitor())
	}

	var group sync.WaitGroup
	for _, visitor := range visitors {
		group.Go(func() { visitor.SendMessage("Hello") })
	}
	group.Wait()

	assert.Len(t, listChats(f.admin).Items, 16, "queued chats")
	for _, agent := range agents {
		assert.Len(t, listChats(agent).Items, 16+2, "queued and active chats")
	}
}
