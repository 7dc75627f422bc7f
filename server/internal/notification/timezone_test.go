package notification_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
)

// The fixture's 10:00 in Berlin is 23:00 in Honolulu.

func TestQuietHoursFollowTheDeviceTimezone(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.agent.UpdateNotificationPrefs(overnightWindow)

	f.agent.Patch("/me", fields{"timezone": "Pacific/Honolulu"}).RequireStatus(http.StatusOK)

	assert.True(t, getPrefs(f.agent).IsQuiet)
}

func TestPinnedTimezoneIgnoresTheDevice(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.agent.UpdateNotificationPrefs(fields{"quietStart": "22:00", "quietEnd": "07:00", "quietTz": "Pacific/Honolulu"})

	f.agent.Patch("/me", fields{"timezone": "Europe/Lisbon"}).RequireStatus(http.StatusOK)

	assert.True(t, getPrefs(f.agent).IsQuiet)
}

func TestNullTimezoneFollowsTheDeviceAgain(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.agent.UpdateNotificationPrefs(fields{"quietTz": "Pacific/Honolulu"})

	prefs := f.agent.UpdateNotificationPrefs(fields{"quietTz": nil})

	assert.Equal(t, "Europe/Berlin", prefs.QuietTz)
	assert.False(t, prefs.IsQuietTzPinned)
}

func TestLegacyTimezoneNameIsAccepted(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	assert.Equal(t, "Asia/Calcutta", f.agent.UpdateNotificationPrefs(fields{"quietTz": "Asia/Calcutta"}).QuietTz)
}
