package notification_test

import (
	"context"
	"errors"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/notification"
	"github.com/covedesk/covedesk/server/internal/testserver"
)

func TestEventIsStoredWithItsDetails(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	event := f.buildEvent(notification.KindMentioned)
	event.ActorID, event.Excerpt = f.workspace.AddAdmin("Priya Nair").User.ID, "@Sam\nplease  check"

	f.recordEvent(event)

	stored := f.agent.ListNotifications()[0]
	assert.Equal(t, api.Notification{
		ID: stored.ID, WorkspaceID: f.workspace.ID, Kind: notification.KindMentioned, ActorName: "Priya Nair", TicketID: &event.TicketID,
		TicketNumber: 4821, Subject: "Charged twice", Excerpt: "@Sam please check", CreatedAt: testserver.StartTime,
	}, stored)
}

func TestLongExcerptIsTruncated(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	event := f.buildEvent(notification.KindReplied)
	event.Excerpt = strings.Repeat("界", 5000)

	f.recordEvent(event)

	assert.Equal(t, strings.Repeat("界", 159)+"…", f.agent.ListNotifications()[0].Excerpt)
}

func TestActorIsNotNotifiedOfOwnAction(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	event := f.buildEvent(notification.KindAssigned)
	event.ActorID = f.agent.User.ID

	f.recordEvent(event)

	assert.Empty(t, f.agent.ListNotifications())
}

func TestDuplicateRecipientIsNotifiedOnce(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	event := f.buildEvent(notification.KindMentioned)
	event.RecipientIDs = []uuid.UUID{f.agent.User.ID, f.agent.User.ID}

	f.recordEvent(event)

	assert.Len(t, f.agent.ListNotifications(), 1)
}

func TestRecipientOutsideTheWorkspaceIsSkipped(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	otherAgent := f.CreateWorkspace("Harbor").AddAgent("Noor Haddad")
	event := f.buildEvent(notification.KindMentioned)
	event.RecipientIDs = []uuid.UUID{otherAgent.User.ID}

	f.recordEvent(event)

	assert.Empty(t, getSummary(otherAgent).UnreadCounts)
}

func TestRolledBackEventIsNeitherStoredNorPushed(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	errRollback := errors.New("rollback")

	err := f.DB.RunInTransaction(t.Context(), func(ctx context.Context) error {
		require.NoError(t, f.Notifications.RecordEvent(ctx, f.buildEvent(notification.KindAssigned)))
		return errRollback
	})

	require.ErrorIs(t, err, errRollback)
	assert.Empty(t, f.agent.ListNotifications())
	assert.Empty(t, f.WaitForPushes())
}

func TestToggleSuppressesOnlyItsOwnKind(t *testing.T) {
	t.Parallel()
	kindsByToggle := map[string]api.NotificationKind{
		"assigned": notification.KindAssigned, "replied": notification.KindReplied, "mentioned": notification.KindMentioned,
		"slaRisk": notification.KindSLARisk, "newChat": notification.KindNewChat,
	}
	for toggle, disabledKind := range kindsByToggle {
		t.Run(toggle, func(t *testing.T) {
			f := startFixture(t)
			f.agent.UpdateNotificationPrefs(fields{toggle: false})

			f.recordEvent(f.buildEvent(disabledKind))
			assert.Empty(t, f.WaitForPushes())

			for _, kind := range kindsByToggle {
				f.recordEvent(f.buildEvent(kind))
			}
			assert.Len(t, f.WaitForPushes(), 4)
		})
	}
}

func TestEventWithDisabledToggleIsStillStored(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.agent.UpdateNotificationPrefs(fields{"assigned": false})

	f.recordAssignment()

	assert.Len(t, f.agent.ListNotifications(), 1)
}

func TestFailureKindsIgnoreToggles(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.agent.UpdateNotificationPrefs(fields{"assigned": false, "replied": false, "mentioned": false, "slaRisk": false, "newChat": false})

	f.recordEvent(f.buildEvent(notification.KindReplyNotDelivered))
	f.recordEvent(f.buildEvent(notification.KindChatRequeued))

	assert.Len(t, f.WaitForPushes(), 2)
}
