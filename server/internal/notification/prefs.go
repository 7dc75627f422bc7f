package notification

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/database"
	"github.com/covedesk/covedesk/server/internal/notification/store"
)

// GetPrefs returns a user's preferences and their state at this moment.
func (s *Service) GetPrefs(ctx context.Context, userID uuid.UUID) (api.NotificationPrefs, error) {
	userPrefs, err := s.loadPrefs(ctx, userID)
	if err != nil {
		return api.NotificationPrefs{}, err
	}
	return s.buildPrefsResponse(userPrefs), nil
}

func (s *Service) loadPrefs(ctx context.Context, userID uuid.UUID) (prefs, error) {
	stored, user, err := s.loadStoredPrefs(ctx, userID)
	if err != nil {
		return prefs{}, err
	}
	return parsePrefs(stored, user)
}

func (s *Service) loadStoredPrefs(ctx context.Context, userID uuid.UUID) (store.NotificationPref, store.GetUserSettingsRow, error) {
	user, err := s.queries.GetUserSettings(ctx, userID)
	if err != nil {
		return store.NotificationPref{}, user, fmt.Errorf("get user %s: %w", userID, err)
	}
	stored, err := s.queries.GetPrefs(ctx, userID)
	if database.IsNoRows(err) {
		return buildDefaultPrefs(userID), user, nil
	}
	return stored, user, err
}

func buildDefaultPrefs(userID uuid.UUID) store.NotificationPref {
	return store.NotificationPref{
		UserID:        userID,
		Assigned:      true,
		Replied:       true,
		Mentioned:     true,
		SLARisk:       true,
		NewChat:       true,
		QuietStart:    "22:00",
		QuietEnd:      "07:00",
		QuietWeekdays: []string{"monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday"},
	}
}

func (s *Service) buildPrefsResponse(p prefs) api.NotificationPrefs {
	now := s.Clock.Now()
	response := api.NotificationPrefs{
		UserID:             p.UserID,
		Assigned:           p.Assigned,
		Replied:            p.Replied,
		Mentioned:          p.Mentioned,
		SLARisk:            p.SLARisk,
		NewChat:            p.NewChat,
		LastQuietStart:     p.QuietStart,
		LastQuietEnd:       p.QuietEnd,
		QuietWeekdays:      p.QuietWeekdays,
		QuietTz:            p.quietHours.Location.String(),
		IsQuietTzPinned:    p.PinnedTimezone != nil,
		IsQuiet:            p.isQuiet(now),
		QuietUntil:         p.findQuietEnd(now),
		IsInQuietHours:     p.quietHours.Contains(now),
		QuietHoursChangeAt: p.findQuietHoursChange(now),
		HasPushGateway:     s.hasGateway(),
	}
	if p.HasQuietHours {
		response.QuietStart, response.QuietEnd = &p.QuietStart, &p.QuietEnd
	}
	if p.isPaused(now) {
		response.PausedUntil = p.PausedUntil
	}
	return response
}
