package notification_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/notification"
	"github.com/covedesk/covedesk/server/internal/testserver"
)

func TestDefaultPrefsEnableEveryEventAndNoQuietHours(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	assert.JSONEq(t, `{
		"userId": "`+f.agent.User.ID.String()+`",
		"assigned": true, "replied": true, "mentioned": true, "slaRisk": true, "newChat": true,
		"quietStart": null, "quietEnd": null, "lastQuietStart": "22:00", "lastQuietEnd": "07:00",
		"quietWeekdays": ["monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday"],
		"quietTz": "Europe/Berlin", "isQuietTzPinned": false, "isQuiet": false, "isInQuietHours": false, "hasPushGateway": true
	}`, string(f.agent.Get("/me/notification-prefs").Body))
}

func TestPrefsReportMissingGateway(t *testing.T) {
	t.Parallel()

	assert.False(t, getPrefs(startFixture(t, removeGateway).agent).HasPushGateway)
}

func TestInvalidChangeNamesItsField(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	for _, testCase := range []struct {
		changes                     fields
		expectedCode, expectedField string
	}{
		{fields{"quietStart": "22:00", "quietEnd": "22:00"}, "equal_times", "quietEnd"},
		{fields{"quietStart": "00:00", "quietEnd": "24:00"}, "equal_times", "quietEnd"},
		{fields{"quietStart": "22:00"}, "incomplete_window", "quietEnd"},
		{fields{"quietStart": nil, "quietEnd": "07:00"}, "incomplete_window", "quietStart"},
		{fields{"quietStart": "25:00", "quietEnd": "07:00"}, "validation_failed", "quietStart"},
		{fields{"quietTz": "Mars/Olympus"}, "invalid_timezone", "quietTz"},
		{fields{"quietTz": ""}, "invalid_timezone", "quietTz"},
		{fields{"quietWeekdays": []string{}}, "validation_failed", "quietWeekdays"},
	} {
		failure := f.agent.Patch("/me/notification-prefs", testCase.changes).RequireError(http.StatusBadRequest, testCase.expectedCode)

		assert.Equal(t, testCase.expectedField, failure.Field, testCase.changes)
	}
}

func TestInvalidChangeSavesNoField(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	f.agent.Patch("/me/notification-prefs", fields{"assigned": false, "quietTz": "Berlin"}).RequireStatus(http.StatusBadRequest)

	assert.True(t, getPrefs(f.agent).Assigned)
}

func TestClearingOnlyOneTimeIsRefused(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.agent.UpdateNotificationPrefs(overnightWindow)

	f.agent.Patch("/me/notification-prefs", fields{"quietEnd": nil}).RequireError(http.StatusBadRequest, "incomplete_window")
}

func TestChangingOneTimeKeepsTheOther(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.agent.UpdateNotificationPrefs(overnightWindow)

	prefs := f.agent.UpdateNotificationPrefs(fields{"quietEnd": "06:30"})

	assert.Equal(t, new("22:00"), prefs.QuietStart)
	assert.Equal(t, new("06:30"), prefs.QuietEnd)
}

func TestSwitchingQuietHoursOffKeepsTheLastWindow(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.agent.UpdateNotificationPrefs(fields{"quietStart": "09:00", "quietEnd": "11:00"})

	prefs := f.agent.UpdateNotificationPrefs(fields{"quietStart": nil, "quietEnd": nil})

	assert.False(t, prefs.IsQuiet)
	assert.Equal(t, "09:00", prefs.LastQuietStart)
	assert.Equal(t, "11:00", prefs.LastQuietEnd)
}

func TestConcurrentChangesAreAllSaved(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	var group sync.WaitGroup
	for _, toggle := range []string{"assigned", "replied", "mentioned", "slaRisk", "newChat"} {
		group.Go(func() { f.agent.Patch("/me/notification-prefs", fields{toggle: false}) })
	}
	group.Wait()

	prefs := getPrefs(f.agent)
	assert.NotContains(t, []bool{prefs.Assigned, prefs.Replied, prefs.Mentioned, prefs.SLARisk, prefs.NewChat}, true)
}

func TestChangeReachesOtherDevices(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	secondSocket := f.SignIn(f.agent.User, f.workspace.ID).Connect()

	expected := f.agent.UpdateNotificationPrefs(overnightWindow)

	assert.Equal(t, expected, testserver.WaitForEvent[api.NotificationPrefs](secondSocket, notification.PrefsEvent))
}
