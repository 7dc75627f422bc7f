package schedule_test

import (
	"time"

	"github.com/stretchr/testify/require"

	"github.com/covedesk/covedesk/server/internal/schedule"
)

var (
	everyDay = []string{"monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday"}
	workdays = everyDay[:5]
)

func buildWeekly(t require.TestingT, timezone, start, end string, weekdays ...string) schedule.Weekly {
	hours := map[string][]string{}
	for _, weekday := range weekdays {
		hours[weekday] = []string{start, end}
	}
	weekly, err := schedule.ParseWorkingHours(timezone, hours)
	require.NoError(t, err)
	return weekly
}

func parseTime(t require.TestingT, text string) time.Time {
	instant, err := time.Parse(time.RFC3339, text)
	require.NoError(t, err)
	return instant.UTC()
}
