package notification_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"github.com/covedesk/covedesk/server/api"
)

func TestPauseEndsAfterItsLength(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	for length, expected := range map[string]time.Time{
		"thirty_minutes": getBerlinTime(12, 10, 30),
		"one_hour":       getBerlinTime(12, 11, 0),
		"two_hours":      getBerlinTime(12, 12, 0),
		"until_morning":  getBerlinTime(13, 8, 0),
	} {
		assert.Equal(t, &expected, f.agent.UpdateNotificationPrefs(fields{"pause": length}).PausedUntil, length)
	}
}

func TestPauseUntilMorningAfterMidnightEndsOnTheSameDate(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.SetTime(getBerlinTime(13, 1, 30))

	assert.Equal(t, new(getBerlinTime(13, 8, 0)), f.agent.UpdateNotificationPrefs(fields{"pause": "until_morning"}).PausedUntil)
}

func TestPauseUntilMorningUsesTheQuietTimezone(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	prefs := f.agent.UpdateNotificationPrefs(fields{"pause": "until_morning", "quietTz": "Europe/Lisbon"})

	assert.Equal(t, new(getBerlinTime(13, 9, 0)), prefs.PausedUntil)
}

func TestEventDuringPauseIsMarkedAndNotPushed(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.agent.PauseNotifications()

	f.recordAssignment()

	assert.Empty(t, f.WaitForPushes())
	assert.Equal(t, api.QuietReasonPaused, f.agent.ListNotifications()[0].QuietReason)
}

func TestExpiredPauseAllowsPushes(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.agent.UpdateNotificationPrefs(fields{"pause": "thirty_minutes"})
	f.FakeClock.Advance(30 * time.Minute)

	f.recordAssignment()

	assert.Len(t, f.WaitForPushes(), 1)
}

func TestResumeAllowsPushes(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.agent.PauseNotifications()
	f.agent.UpdateNotificationPrefs(fields{"pause": "none"})

	f.recordAssignment()

	assert.Len(t, f.WaitForPushes(), 1)
}

func TestPauseThatEndsInQuietHoursStaysQuietUntilTheirEnd(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.agent.UpdateNotificationPrefs(overnightWindow)
	f.SetTime(getBerlinTime(12, 21, 0))

	assert.Equal(t, new(getBerlinTime(13, 7, 0)), f.agent.UpdateNotificationPrefs(fields{"pause": "two_hours"}).QuietUntil)
}
