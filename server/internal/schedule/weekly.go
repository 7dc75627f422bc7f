package schedule

import "time"

// A daylight-saving gap can skip one week's only window, so a change can be two weeks away.
const changeSearchLimit = 15 * dayLength

// Weekly has at most one window per weekday. A window that crosses midnight belongs to the day on which it starts.
type Weekly struct {
	Location *time.Location
	Windows  map[time.Weekday]Window
}

// Interval is [Start, End) in absolute time.
type Interval struct {
	Start time.Time
	End   time.Time
}

// Contains reports whether the wall clock in Location is inside a window at instant.
func (w Weekly) Contains(instant time.Time) bool {
	local := instant.In(w.Location)
	timeOfDay := getTimeOfDay(local)
	yesterday, today := w.getAdjacentWindows(local)
	if yesterday.crossesMidnight() && timeOfDay < yesterday.End {
		return true
	}
	return timeOfDay >= today.Start && (today.crossesMidnight() || timeOfDay < today.End)
}

// FindNextChange returns the first time after instant at which Contains changes, or false if it never does.
func (w Weekly) FindNextChange(instant time.Time) (time.Time, bool) {
	isInside := w.Contains(instant)
	for candidate := instant; candidate.Sub(instant) < changeSearchLimit; {
		candidate = w.findNextBoundary(candidate)
		if w.Contains(candidate) != isInside {
			return candidate, true
		}
	}
	return time.Time{}, false
}

// ListIntervals returns the parts of [from, to) that are inside a window, in order.
func (w Weekly) ListIntervals(from, to time.Time) []Interval {
	var intervals []Interval
	for start := from; start.Before(to); {
		end, hasChange := w.FindNextChange(start)
		if !hasChange || end.After(to) {
			end = to
		}
		if w.Contains(start) {
			intervals = append(intervals, Interval{Start: start, End: end})
		}
		start = end
	}
	return intervals
}

// AddDuration returns the time at which duration has elapsed inside windows, or false if there is no window.
func (w Weekly) AddDuration(start time.Time, duration time.Duration) (time.Time, bool) {
	for {
		end, hasChange := w.FindNextChange(start)
		if w.Contains(start) {
			if !hasChange || end.Sub(start) >= duration {
				return start.Add(duration), true
			}
			duration -= end.Sub(start)
		} else if !hasChange {
			return time.Time{}, false
		}
		start = end
	}
}

// findNextBoundary returns the next window edge, midnight or UTC offset change after instant.
func (w Weekly) findNextBoundary(instant time.Time) time.Time {
	local := instant.In(w.Location)
	timeOfDay := getTimeOfDay(local)
	yesterday, today := w.getAdjacentWindows(local)
	nextEdge := dayLength
	for _, edge := range []time.Duration{yesterday.End, today.Start, today.End} {
		if edge > timeOfDay {
			nextEdge = min(nextEdge, edge)
		}
	}
	boundary := instant.Add(nextEdge - timeOfDay)
	if _, offsetChange := local.ZoneBounds(); offsetChange.After(instant) && offsetChange.Before(boundary) {
		return offsetChange.In(instant.Location())
	}
	return boundary
}

// A day without a window yields the zero Window, which is empty.
func (w Weekly) getAdjacentWindows(local time.Time) (yesterday, today Window) {
	return w.Windows[(local.Weekday()+6)%7], w.Windows[local.Weekday()]
}
