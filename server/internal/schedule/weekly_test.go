package schedule_test

import (
	"encoding/json"
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/covedesk/covedesk/server/internal/schedule"
)

func TestContainsMatchesQuietHoursCases(t *testing.T) {
	content, err := os.ReadFile("testdata/quiet-hours.json")
	require.NoError(t, err)
	var testCases []struct {
		Name, QuietTz, QuietStart, QuietEnd string
		Now                                 time.Time
		ExpectedQuiet                       bool
	}
	require.NoError(t, json.Unmarshal(content, &testCases))
	require.Len(t, testCases, 60)

	for _, testCase := range testCases {
		t.Run(testCase.Name+" at "+testCase.Now.Format(time.RFC3339), func(t *testing.T) {
			weekly := buildWeekly(t, testCase.QuietTz, testCase.QuietStart, testCase.QuietEnd, everyDay...)

			assert.Equal(t, testCase.ExpectedQuiet, weekly.Contains(testCase.Now))
		})
	}
}

func TestOvernightWindowBelongsToItsStartDay(t *testing.T) {
	weekly := buildWeekly(t, "Europe/Berlin", "20:00", "03:00", "friday")

	// 2027-01-15 is a Friday.
	for instant, expected := range map[string]bool{
		"2027-01-15T02:00:00+01:00": false,
		"2027-01-15T20:00:00+01:00": true,
		"2027-01-16T02:59:59+01:00": true,
		"2027-01-16T03:00:00+01:00": false,
		"2027-01-16T20:00:00+01:00": false,
	} {
		assert.Equal(t, expected, weekly.Contains(parseTime(t, instant)), instant)
	}
}

func TestFindNextChange(t *testing.T) {
	for name, testCase := range map[string]struct {
		weekly         schedule.Weekly
		from, expected string
	}{
		"start on the same day":    {buildWeekly(t, "Europe/Berlin", "22:00", "07:00", everyDay...), "2027-01-12T10:00:00+01:00", "2027-01-12T22:00:00+01:00"},
		"end on the next day":      {buildWeekly(t, "Europe/Berlin", "22:00", "07:00", everyDay...), "2027-01-12T22:00:00+01:00", "2027-01-13T07:00:00+01:00"},
		"start after a weekend":    {buildWeekly(t, "Europe/Berlin", "09:00", "17:00", workdays...), "2027-01-15T17:00:00+01:00", "2027-01-18T09:00:00+01:00"},
		"start in a skipped hour":  {buildWeekly(t, "America/New_York", "02:30", "06:00", everyDay...), "2027-03-14T01:00:00-05:00", "2027-03-14T03:00:00-04:00"},
		"end in a repeated hour":   {buildWeekly(t, "America/New_York", "22:00", "01:30", everyDay...), "2027-11-07T01:45:00-04:00", "2027-11-07T01:00:00-05:00"},
		"window in a skipped hour": {buildWeekly(t, "America/New_York", "02:10", "02:50", "sunday"), "2027-03-07T02:50:00-05:00", "2027-03-21T02:10:00-04:00"},
	} {
		t.Run(name, func(t *testing.T) {
			change, exists := testCase.weekly.FindNextChange(parseTime(t, testCase.from))

			require.True(t, exists)
			assert.Equal(t, parseTime(t, testCase.expected), change)
		})
	}
}

func TestConstantScheduleHasNoNextChange(t *testing.T) {
	for name, weekdays := range map[string][]string{"always open": everyDay, "always closed": nil} {
		_, exists := buildWeekly(t, "Europe/Berlin", "00:00", "24:00", weekdays...).FindNextChange(parseTime(t, "2027-03-25T12:00:00Z"))

		assert.False(t, exists, name)
	}
}

func TestListIntervalsClipsWindowsToTheRange(t *testing.T) {
	weekly := buildWeekly(t, "UTC", "09:00", "17:00", workdays...)

	intervals := weekly.ListIntervals(parseTime(t, "2027-01-15T12:00:00Z"), parseTime(t, "2027-01-18T10:00:00Z"))

	assert.Equal(t, []schedule.Interval{
		{Start: parseTime(t, "2027-01-15T12:00:00Z"), End: parseTime(t, "2027-01-15T17:00:00Z")},
		{Start: parseTime(t, "2027-01-18T09:00:00Z"), End: parseTime(t, "2027-01-18T10:00:00Z")},
	}, intervals)
}

func TestListIntervalsMergesAdjacentWindows(t *testing.T) {
	weekly := buildWeekly(t, "UTC", "00:00", "24:00", "monday", "tuesday")

	intervals := weekly.ListIntervals(parseTime(t, "2027-01-10T00:00:00Z"), parseTime(t, "2027-01-16T00:00:00Z"))

	assert.Equal(t, []schedule.Interval{{Start: parseTime(t, "2027-01-11T00:00:00Z"), End: parseTime(t, "2027-01-13T00:00:00Z")}}, intervals)
}

func TestListIntervalsIsEmptyWithoutWindows(t *testing.T) {
	weekly := buildWeekly(t, "UTC", "09:00", "17:00")

	assert.Empty(t, weekly.ListIntervals(parseTime(t, "2027-01-01T00:00:00Z"), parseTime(t, "2027-03-01T00:00:00Z")))
}

func TestAddDurationCountsOnlyTimeInsideWindows(t *testing.T) {
	officeHours := buildWeekly(t, "Europe/Berlin", "09:00", "17:00", workdays...)
	for name, testCase := range map[string]struct {
		weekly   schedule.Weekly
		start    string
		duration time.Duration
		expected string
	}{
		"inside one window":     {officeHours, "2027-01-12T10:00:00+01:00", time.Hour, "2027-01-12T11:00:00+01:00"},
		"before opening":        {officeHours, "2027-01-12T06:00:00+01:00", time.Hour, "2027-01-12T10:00:00+01:00"},
		"exactly until closing": {officeHours, "2027-01-12T09:00:00+01:00", 8 * time.Hour, "2027-01-12T17:00:00+01:00"},
		"over a weekend":        {officeHours, "2027-01-15T16:00:00+01:00", 4 * time.Hour, "2027-01-18T12:00:00+01:00"},
		"over an offset change": {officeHours, "2027-03-26T16:00:00+01:00", 24 * time.Hour, "2027-03-31T16:00:00+02:00"},
		"always open":           {buildWeekly(t, "UTC", "00:00", "24:00", everyDay...), "2027-01-01T00:00:00Z", 30 * 24 * time.Hour, "2027-01-31T00:00:00Z"},
	} {
		t.Run(name, func(t *testing.T) {
			end, exists := testCase.weekly.AddDuration(parseTime(t, testCase.start), testCase.duration)

			require.True(t, exists)
			assert.Equal(t, parseTime(t, testCase.expected), end)
		})
	}
}

func TestAddDurationHasNoResultWithoutWindows(t *testing.T) {
	_, exists := buildWeekly(t, "UTC", "09:00", "17:00").AddDuration(parseTime(t, "2027-01-12T10:00:00Z"), time.Hour)

	assert.False(t, exists)
}
