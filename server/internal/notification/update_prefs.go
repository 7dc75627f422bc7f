package notification

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/apperror"
	"github.com/covedesk/covedesk/server/internal/database"
	"github.com/covedesk/covedesk/server/internal/event"
	"github.com/covedesk/covedesk/server/internal/notification/store"
	"github.com/covedesk/covedesk/server/internal/nullvalue"
)

// UpdatePrefs applies changes, and sends the result to the user's other devices.
func (s *Service) UpdatePrefs(ctx context.Context, userID uuid.UUID, changes api.NotificationPrefsChanges) (api.NotificationPrefs, error) {
	return database.CallInTransaction(ctx, s.DB, func(ctx context.Context) (api.NotificationPrefs, error) {
		// The user's row serializes concurrent updates, because the preferences' row may not exist yet.
		if err := s.queries.LockUser(ctx, userID); err != nil {
			return api.NotificationPrefs{}, fmt.Errorf("lock user %s: %w", userID, err)
		}
		updated, err := s.loadChangedPrefs(ctx, userID, changes)
		if err != nil {
			return api.NotificationPrefs{}, err
		}
		if err := s.queries.UpsertPrefs(ctx, store.UpsertPrefsParams(updated.NotificationPref)); err != nil {
			return api.NotificationPrefs{}, fmt.Errorf("save notification preferences of user %s: %w", userID, err)
		}
		response := s.buildPrefsResponse(updated)
		s.Events.Publish(ctx, event.GetUserRoom(userID), PrefsEvent, response)
		return response, nil
	})
}

func (s *Service) loadChangedPrefs(ctx context.Context, userID uuid.UUID, changes api.NotificationPrefsChanges) (prefs, error) {
	stored, user, err := s.loadStoredPrefs(ctx, userID)
	if err != nil {
		return prefs{}, err
	}
	assignIfPresent(&stored.Assigned, changes.Assigned)
	assignIfPresent(&stored.Replied, changes.Replied)
	assignIfPresent(&stored.Mentioned, changes.Mentioned)
	assignIfPresent(&stored.SLARisk, changes.SLARisk)
	assignIfPresent(&stored.NewChat, changes.NewChat)
	assignIfPresent(&stored.QuietWeekdays, changes.QuietWeekdays)
	stored.PinnedTimezone = nullvalue.ApplyChange(stored.PinnedTimezone, changes.QuietTz)
	if err := applyWindowChanges(&stored, changes); err != nil {
		return prefs{}, err
	}
	updated, err := parsePrefs(stored, user)
	if err == nil && changes.Pause != nil {
		updated.PausedUntil = updated.findPauseEnd(*changes.Pause, s.Clock.Now())
	}
	return updated, err
}

func applyWindowChanges(stored *store.NotificationPref, changes api.NotificationPrefsChanges) error {
	var start, end *string
	if stored.HasQuietHours {
		start, end = &stored.QuietStart, &stored.QuietEnd
	}
	start, end = nullvalue.ApplyChange(start, changes.QuietStart), nullvalue.ApplyChange(end, changes.QuietEnd)
	switch {
	case start == nil && end == nil:
		stored.HasQuietHours = false
	case start == nil:
		return newIncompleteWindowError("quietStart", "quietEnd", *end)
	case end == nil:
		return newIncompleteWindowError("quietEnd", "quietStart", *start)
	default:
		stored.HasQuietHours, stored.QuietStart, stored.QuietEnd = true, *start, normalizeMidnight(*end)
	}
	return nil
}

func newIncompleteWindowError(missingField, presentField, presentValue string) error {
	return apperror.NewInvalid(missingField, "must be set together with %s, which is %q", presentField, presentValue).WithCode("incomplete_window")
}

// normalizeMidnight makes 00:00 to 24:00 a case of equal times, because quiet hours must end.
func normalizeMidnight(end string) string {
	if end == "24:00" {
		return "00:00"
	}
	return end
}

func assignIfPresent[Value any](target, change *Value) {
	if change != nil {
		*target = *change
	}
}
