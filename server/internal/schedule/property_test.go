package schedule_test

import (
	"errors"
	"flag"
	"log"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"github.com/covedesk/covedesk/server/internal/schedule"
)

const minutesPerDay = 24 * 60

var timezones = []string{
	"UTC", "Europe/Berlin", "America/New_York", "America/Santiago", "America/Havana", "America/Nuuk", "Africa/Casablanca",
	"Australia/Lord_Howe", "Asia/Kathmandu", "Pacific/Chatham", "Pacific/Kiritimati", "Antarctica/Troll",
}

// TestMain fixes the seed. The flags -rapid.seed and -rapid.checks override these defaults.
func TestMain(m *testing.M) {
	if err := errors.Join(flag.Set("rapid.seed", "20270112"), flag.Set("rapid.checks", "500")); err != nil {
		log.Fatal(err)
	}
	m.Run()
}

func TestNextChangeAgreesWithContains(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		weekly, start := drawScheduleAndStart(t)
		expected := start
		for weekly.Contains(expected) == weekly.Contains(start) {
			expected = expected.Add(time.Minute)
		}

		change, exists := weekly.FindNextChange(start.Add(time.Duration(rapid.IntRange(0, 59_999).Draw(t, "milliseconds")) * time.Millisecond))

		require.True(t, exists)
		require.Equal(t, expected, change)
	})
}

func TestIntervalsCoverTheMinutesThatContainsAccepts(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		weekly, from := drawScheduleAndStart(t)
		to := from.Add(drawMinutes(t, "length", 0, 4*minutesPerDay))

		var total time.Duration
		for _, interval := range weekly.ListIntervals(from, to) {
			require.Equal(t, interval.End.Sub(interval.Start), sumContainedMinutes(weekly, interval.Start, interval.End))
			total += interval.End.Sub(interval.Start)
		}

		require.Equal(t, sumContainedMinutes(weekly, from, to), total)
	})
}

func TestAddDurationAgreesWithContains(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		weekly, start := drawScheduleAndStart(t)
		duration := sumContainedMinutes(weekly, start, start.Add(drawMinutes(t, "length", 0, 4*minutesPerDay))) + time.Minute

		end, exists := weekly.AddDuration(start, duration)

		require.True(t, exists)
		require.Equal(t, duration, sumContainedMinutes(weekly, start, end))
		require.True(t, weekly.Contains(end.Add(-time.Minute)), "end must be the earliest such time")
	})
}

// drawScheduleAndStart draws a schedule with at least one window, and a whole minute near an offset change of its zone.
func drawScheduleAndStart(t *rapid.T) (schedule.Weekly, time.Time) {
	location, err := schedule.LoadLocation("timezone", rapid.SampledFrom(timezones).Draw(t, "timezone"))
	require.NoError(t, err)
	weekly := schedule.Weekly{Location: location, Windows: map[time.Weekday]schedule.Window{}}
	for _, weekday := range rapid.SliceOfN(rapid.IntRange(0, 6), 1, 14).Draw(t, "weekdays") {
		start := drawMinutes(t, "start", 0, minutesPerDay-1)
		end := (start + drawMinutes(t, "windowLength", 1, minutesPerDay-1)) % (24 * time.Hour)
		weekly.Windows[time.Weekday(weekday)] = schedule.Window{Start: start, End: end}
	}

	anchor := time.Date(rapid.IntRange(2024, 2045).Draw(t, "year"), time.Month(rapid.IntRange(1, 12).Draw(t, "month")), 1, 12, 0, 0, 0, location)
	if _, offsetChange := anchor.ZoneBounds(); !offsetChange.IsZero() {
		anchor = offsetChange
	}
	return weekly, anchor.UTC().Truncate(time.Minute).Add(drawMinutes(t, "distance", -2*minutesPerDay, minutesPerDay))
}

func drawMinutes(t *rapid.T, label string, minimum, maximum int) time.Duration {
	return time.Duration(rapid.IntRange(minimum, maximum).Draw(t, label)) * time.Minute
}

func sumContainedMinutes(weekly schedule.Weekly, from, to time.Time) (total time.Duration) {
	for instant := from; instant.Before(to); instant = instant.Add(time.Minute) {
		if weekly.Contains(instant) {
			total += time.Minute
		}
	}
	return total
}
