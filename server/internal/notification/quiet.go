package notification

import (
	"time"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/notification/store"
	"github.com/covedesk/covedesk/server/internal/schedule"
)

const (
	maximumPushLifetime = 24 * time.Hour
	morningHour         = 8
	// Before this hour, "tomorrow morning" means the morning of the same date.
	dayRolloverHour = 4
)

// prefs is a user's stored preferences with the parsed quiet hours.
type prefs struct {
	store.NotificationPref
	locale api.Locale
	// quietHours has no windows while quiet hours are off.
	quietHours schedule.Weekly
}

func parsePrefs(stored store.NotificationPref, user store.GetUserSettingsRow) (prefs, error) {
	timezone := user.Timezone
	if stored.PinnedTimezone != nil {
		timezone = *stored.PinnedTimezone
	}
	location, err := schedule.LoadLocation("quietTz", timezone)
	if err != nil {
		return prefs{}, err
	}
	windows, err := parseQuietWindows(stored)
	return prefs{NotificationPref: stored, locale: api.Locale(user.Locale), quietHours: schedule.Weekly{Location: location, Windows: windows}}, err
}

func parseQuietWindows(stored store.NotificationPref) (map[time.Weekday]schedule.Window, error) {
	windows := map[time.Weekday]schedule.Window{}
	if !stored.HasQuietHours {
		return windows, nil
	}
	window, err := schedule.ParseWindow("quietStart", stored.QuietStart, "quietEnd", stored.QuietEnd)
	if err != nil {
		return nil, err
	}
	for _, name := range stored.QuietWeekdays {
		weekday, err := schedule.ParseWeekday("quietWeekdays", name)
		if err != nil {
			return nil, err
		}
		windows[weekday] = window
	}
	return windows, nil
}

// allowsPush is the one rule that decides whether a notification may be pushed at a given time.
func (p prefs) allowsPush(kind api.NotificationKind, now time.Time) bool {
	return p.isKindEnabled(kind) && !p.isQuiet(now)
}

func (p prefs) isKindEnabled(kind api.NotificationKind) bool {
	switch kind {
	case KindAssigned:
		return p.Assigned
	case KindReplied:
		return p.Replied
	case KindMentioned:
		return p.Mentioned
	case KindSLARisk:
		return p.SLARisk
	case KindNewChat:
		return p.NewChat
	default:
		return true
	}
}

func (p prefs) isQuiet(now time.Time) bool {
	return p.getQuietReason(now) != ""
}

func (p prefs) isPaused(now time.Time) bool {
	return p.PausedUntil != nil && now.Before(*p.PausedUntil)
}

// getQuietReason returns the empty reason if pushes are allowed.
func (p prefs) getQuietReason(now time.Time) api.QuietReason {
	switch {
	case p.quietHours.Contains(now):
		return api.QuietReasonQuietHours
	case p.isPaused(now):
		return api.QuietReasonPaused
	default:
		return ""
	}
}

// findQuietEnd returns when pushes resume, or nil if they are allowed now. A pause that ends inside
// quiet hours lasts until they end.
func (p prefs) findQuietEnd(now time.Time) *time.Time {
	if !p.isQuiet(now) {
		return nil
	}
	end := now
	if p.isPaused(now) {
		end = *p.PausedUntil
	}
	if p.quietHours.Contains(end) {
		return p.findQuietHoursChange(end)
	}
	return &end
}

func (p prefs) findQuietHoursChange(now time.Time) *time.Time {
	change, exists := p.quietHours.FindNextChange(now)
	if !exists {
		return nil
	}
	return new(change.UTC())
}

// findPushExpiry returns when APNs or FCM must discard a push that they hold for an offline device,
// so that the device does not receive it during the next quiet hours.
func (p prefs) findPushExpiry(now time.Time) time.Time {
	expiry := now.Add(maximumPushLifetime)
	if start := p.findQuietHoursChange(now); start != nil && start.Before(expiry) {
		return *start
	}
	return expiry
}

// findPauseEnd returns nil for the length "none".
func (p prefs) findPauseEnd(length api.PauseLength, now time.Time) *time.Time {
	now = now.UTC().Truncate(time.Second)
	switch length {
	case api.PauseLengthThirtyMinutes:
		return new(now.Add(30 * time.Minute))
	case api.PauseLengthOneHour:
		return new(now.Add(time.Hour))
	case api.PauseLengthTwoHours:
		return new(now.Add(2 * time.Hour))
	case api.PauseLengthUntilMorning:
		return new(findNextMorning(now.In(p.quietHours.Location)).UTC())
	default:
		return nil
	}
}

func findNextMorning(local time.Time) time.Time {
	year, month, day := local.Date()
	if local.Hour() >= dayRolloverHour {
		day++
	}
	return time.Date(year, month, day, morningHour, 0, 0, 0, local.Location())
}
