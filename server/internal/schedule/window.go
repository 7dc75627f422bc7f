// Package schedule evaluates weekly wall-clock windows: quiet hours, working hours, booking slots and SLAs.
package schedule

import (
	"fmt"
	"strings"
	"time"

	"github.com/covedesk/covedesk/server/internal/apperror"
)

const (
	dayLength       = 24 * time.Hour
	timeOfDayLayout = "15:04"
	endOfDay        = "24:00"
)

// Window is [Start, End) in wall-clock time since midnight. If End < Start, it crosses midnight.
type Window struct {
	Start time.Duration
	End   time.Duration
}

// ParseWindow reads two "HH:mm" times. The end may be "24:00". Errors name startField or endField.
func ParseWindow(startField, start, endField, end string) (Window, error) {
	startOffset, err := parseTimeOfDay(startField, start)
	if err != nil {
		return Window{}, err
	}
	if end == endOfDay {
		return Window{Start: startOffset, End: dayLength}, nil
	}
	endOffset, err := parseTimeOfDay(endField, end)
	if err != nil {
		return Window{}, err
	}
	if startOffset == endOffset {
		return Window{}, apperror.NewInvalid(endField, "must differ from the start time, got %q for both", end).WithCode("equal_times")
	}
	return Window{Start: startOffset, End: endOffset}, nil
}

// ParseWeekday reads a lowercase English weekday name.
func ParseWeekday(field, name string) (time.Weekday, error) {
	for weekday := time.Sunday; weekday <= time.Saturday; weekday++ {
		if name == FormatWeekday(weekday) {
			return weekday, nil
		}
	}
	return 0, apperror.NewInvalid(field, "must use the weekday names monday to sunday, got %q", name)
}

// FormatWeekday returns the API's name for weekday.
func FormatWeekday(weekday time.Weekday) string {
	return strings.ToLower(weekday.String())
}

// ParseWorkingHours reads a workspace's timezone and its {weekday: [start, end]} hours.
func ParseWorkingHours(timezone string, workingHours map[string][]string) (Weekly, error) {
	location, err := LoadLocation("timezone", timezone)
	if err != nil {
		return Weekly{}, err
	}
	windows := make(map[time.Weekday]Window, len(workingHours))
	for name, times := range workingHours {
		weekday, err := ParseWeekday("workingHours", name)
		if err != nil {
			return Weekly{}, err
		}
		field := fmt.Sprintf("workingHours.%s", name)
		if len(times) != 2 {
			return Weekly{}, apperror.NewInvalid(field, "must be [start, end], got %d items", len(times))
		}
		if windows[weekday], err = ParseWindow(field, times[0], field, times[1]); err != nil {
			return Weekly{}, err
		}
	}
	return Weekly{Location: location, Windows: windows}, nil
}

func parseTimeOfDay(field, text string) (time.Duration, error) {
	parsed, err := time.Parse(timeOfDayLayout, text)
	if err != nil || len(text) != len(timeOfDayLayout) {
		return 0, apperror.NewInvalid(field, "must be a time in the form HH:mm, got %q", text)
	}
	return getTimeOfDay(parsed), nil
}

// getTimeOfDay returns the wall-clock reading, which on a daylight-saving day differs from the time since midnight.
func getTimeOfDay(local time.Time) time.Duration {
	hour, minute, second := local.Clock()
	return time.Duration(hour)*time.Hour + time.Duration(minute)*time.Minute +
		time.Duration(second)*time.Second + time.Duration(local.Nanosecond())
}

func (w Window) crossesMidnight() bool {
	return w.End < w.Start
}
