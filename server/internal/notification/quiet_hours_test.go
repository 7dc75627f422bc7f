package notification_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/notification"
)

func TestEventInQuietHoursIsNotPushed(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.agent.UpdateNotificationPrefs(overnightWindow)
	f.SetTime(getBerlinTime(12, 23, 0))

	f.recordAssignment()

	assert.Empty(t, f.WaitForPushes())
}

func TestEventOutsideQuietHoursIsPushedOnce(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.agent.UpdateNotificationPrefs(overnightWindow)
	f.SetTime(getBerlinTime(12, 12, 0))

	f.recordAssignment()

	assert.Len(t, f.WaitForPushes(), 1)
}

func TestEventInQuietHoursUpdatesTheBadge(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.agent.UpdateNotificationPrefs(overnightWindow)
	f.SetTime(getBerlinTime(12, 23, 0))
	socket := f.agent.Connect()

	f.recordAssignment()

	assert.Equal(t, 1, waitForCount(socket).UnreadCount)
}

func TestEventInQuietHoursIsMarked(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.agent.UpdateNotificationPrefs(overnightWindow)
	f.SetTime(getBerlinTime(12, 23, 0))

	f.recordAssignment()

	assert.Equal(t, api.QuietReasonQuietHours, f.agent.ListNotifications()[0].QuietReason)
}

func TestQuietHoursSuppressFailureKinds(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.agent.UpdateNotificationPrefs(overnightWindow)
	f.SetTime(getBerlinTime(12, 23, 0))

	f.recordEvent(f.buildEvent(notification.KindReplyNotDelivered))

	assert.Empty(t, f.WaitForPushes())
}

func TestEndOfQuietHoursSendsNoBacklog(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.agent.UpdateNotificationPrefs(overnightWindow)
	f.SetTime(getBerlinTime(13, 6, 59))
	f.recordAssignment()

	assert.Empty(t, f.retryAfter(2*time.Minute))
}

func TestRetryInQuietHoursIsDropped(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.agent.UpdateNotificationPrefs(overnightWindow)
	f.SetTime(getBerlinTime(12, 21, 59))
	f.queueFailedPush()

	f.retryAfter(time.Minute)

	assert.Empty(t, f.WaitForPushes())
}

func TestPushForOfflinePhoneExpiresWhenQuietHoursStart(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.agent.UpdateNotificationPrefs(overnightWindow)

	f.recordAssignment()

	assert.Equal(t, getBerlinTime(12, 22, 0).Unix(), f.WaitForPushes()[0].Expiration)
}

func TestOvernightWindowUsesTheWeekdayOfItsStart(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.agent.UpdateNotificationPrefs(overnightWindow)
	wednesdayMorning := getBerlinTime(13, 3, 0)
	f.SetTime(wednesdayMorning)

	assert.True(t, f.agent.UpdateNotificationPrefs(fields{"quietWeekdays": []string{"tuesday"}}).IsQuiet)
	assert.False(t, f.agent.UpdateNotificationPrefs(fields{"quietWeekdays": []string{"wednesday"}}).IsQuiet)
}

func TestStateBeforeQuietHoursReportsTheirStart(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	prefs := f.agent.UpdateNotificationPrefs(overnightWindow)

	assert.False(t, prefs.IsInQuietHours)
	assert.Equal(t, new(getBerlinTime(12, 22, 0)), prefs.QuietHoursChangeAt)
}

func TestStateInQuietHoursReportsTheirEnd(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.SetTime(getBerlinTime(12, 22, 0))

	prefs := f.agent.UpdateNotificationPrefs(overnightWindow)

	assert.True(t, prefs.IsInQuietHours)
	assert.Equal(t, new(getBerlinTime(13, 7, 0)), prefs.QuietHoursChangeAt)
	assert.Equal(t, new(getBerlinTime(13, 7, 0)), prefs.QuietUntil)
}
