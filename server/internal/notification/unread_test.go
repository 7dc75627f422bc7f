package notification_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/notification"
	"github.com/covedesk/covedesk/server/internal/testserver"
)

func TestListIsPagedNewestFirst(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	for index := range 30 {
		event := f.buildEvent(notification.KindAssigned)
		event.TicketNumber = index + 1
		f.recordEvent(event)
	}

	firstPage := testserver.Decode[api.NotificationList](f.agent.Get("/notifications"))
	lastPage := testserver.Decode[api.NotificationList](f.agent.Get("/notifications?cursor=" + *firstPage.NextCursor))

	require.Len(t, firstPage.Items, 25)
	require.Len(t, lastPage.Items, 5)
	assert.Equal(t, 30, firstPage.Items[0].TicketNumber)
	assert.Equal(t, 5, lastPage.Items[0].TicketNumber)
	assert.Nil(t, lastPage.NextCursor)
}

func TestListIsScopedToUserAndWorkspace(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	f.recordAssignment()

	assert.Empty(t, f.workspace.AddAdmin("Priya Nair").ListNotifications())
	assert.Empty(t, f.joinSecondWorkspace().ListNotifications())
}

func TestSummaryCountsEachWorkspace(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	otherEvent := f.buildEvent(notification.KindAssigned)
	otherEvent.WorkspaceID = f.joinSecondWorkspace().WorkspaceID

	f.recordAssignment()
	f.recordAssignment()
	f.recordEvent(otherEvent)

	assert.Equal(t, map[string]int{f.workspace.ID.String(): 2, otherEvent.WorkspaceID.String(): 1}, getSummary(f.agent).UnreadCounts)
}

func TestCountEventReachesSocketInAnotherWorkspace(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	socket := f.joinSecondWorkspace().Connect()

	f.recordAssignment()

	assert.Equal(t, api.UnreadNotificationCount{WorkspaceID: f.workspace.ID, UnreadCount: 1}, waitForCount(socket))
}

func TestReadingTicketLeavesOtherThreadsUnread(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.recordAssignment()
	event := f.recordAssignment()

	f.agent.Connect().Send("notification:read", fields{"ticketId": event.TicketID})

	notifications := f.agent.ListNotifications()
	assert.True(t, notifications[0].IsRead)
	assert.False(t, notifications[1].IsRead)
}

func TestReadingChatLeavesOtherThreadsUnread(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.recordAssignment()
	event := f.buildEvent(notification.KindNewChat)
	event.TicketID, event.ChatID = uuid.Nil, uuid.New()
	f.recordEvent(event)

	f.agent.Connect().Send("notification:read", fields{"chatId": event.ChatID})

	notifications := f.agent.ListNotifications()
	assert.True(t, notifications[0].IsRead)
	assert.False(t, notifications[1].IsRead)
}

func TestReadingTicketUpdatesOtherDevices(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	event := f.recordAssignment()
	secondSocket := f.SignIn(f.agent.User, f.workspace.ID).Connect()

	f.agent.Connect().Send("notification:read", fields{"ticketId": event.TicketID})

	assert.Equal(t, 0, waitForCount(secondSocket).UnreadCount)
}

func TestMarkAllReadClearsTheCount(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.recordAssignment()
	f.recordAssignment()

	f.agent.Post("/notifications/read", fields{}).RequireStatus(http.StatusOK)

	assert.Empty(t, getSummary(f.agent).UnreadCounts)
}

func TestMarkAllReadIsScopedToUserAndWorkspace(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.recordAssignment()

	f.workspace.AddAdmin("Priya Nair").Post("/notifications/read", fields{}).RequireStatus(http.StatusOK)
	f.joinSecondWorkspace().Post("/notifications/read", fields{}).RequireStatus(http.StatusOK)

	assert.False(t, f.agent.ListNotifications()[0].IsRead)
}

func TestRetentionIs30DaysIfReadAnd90IfUnread(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.recordAssignment()
	f.agent.Post("/notifications/read", fields{})
	f.recordAssignment()

	for _, step := range []struct{ ageInDays, expectedCount int }{{29, 2}, {31, 1}, {89, 1}, {91, 0}} {
		f.SetTime(testserver.StartTime.AddDate(0, 0, step.ageInDays))
		require.NoError(t, f.Notifications.DeleteExpiredRows(t.Context()))

		assert.Len(t, f.SignIn(f.agent.User, f.workspace.ID).ListNotifications(), step.expectedCount, "after %d days", step.ageInDays)
	}
}

func waitForCount(socket *testserver.Socket) api.UnreadNotificationCount {
	return testserver.WaitForEvent[api.UnreadNotificationCount](socket, notification.CountEvent)
}
