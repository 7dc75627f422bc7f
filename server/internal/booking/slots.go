package booking

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/apperror"
	"github.com/covedesk/covedesk/server/internal/booking/store"
	"github.com/covedesk/covedesk/server/internal/identity"
)

// SlotDuration is the length of every booking.
const SlotDuration = 30 * time.Minute

const bookableDayCount = 14

// ListFreeSlots returns the workspace's slots that overlap none of the actor's bookings, in any workspace.
func (s *Service) ListFreeSlots(ctx context.Context, actor identity.Actor) ([]api.Slot, error) {
	startTimes, err := s.listSlotStartTimes(ctx, actor.WorkspaceID)
	if err != nil {
		return nil, err
	}
	busyIntervals, err := s.queries.ListBusyIntervals(ctx, store.ListBusyIntervalsParams{AgentID: actor.UserID, StartsAfter: s.Clock.Now().Add(-SlotDuration)})
	if err != nil {
		return nil, fmt.Errorf("list busy intervals of agent %s: %w", actor.UserID, err)
	}
	slots := make([]api.Slot, 0, len(startTimes))
	for _, startsAt := range startTimes {
		endsAt := startsAt.Add(SlotDuration)
		overlapsSlot := func(busy store.ListBusyIntervalsRow) bool {
			return busy.StartsAt.Before(endsAt) && busy.EndsAt.After(startsAt)
		}
		if !slices.ContainsFunc(busyIntervals, overlapsSlot) {
			slots = append(slots, api.Slot{StartsAt: startsAt.UTC()})
		}
	}
	return slots, nil
}

// validateSlot leaves overlaps to the exclusion constraint.
func (s *Service) validateSlot(ctx context.Context, workspaceID uuid.UUID, startsAt time.Time) error {
	startTimes, err := s.listSlotStartTimes(ctx, workspaceID)
	if err == nil && !slices.ContainsFunc(startTimes, startsAt.Equal) {
		return apperror.NewInvalid("startsAt", "must be a future slot inside working hours in the next %d days, got %s", bookableDayCount, startsAt.Format(time.RFC3339)).
			WithCode("slot_not_offered")
	}
	return err
}

// listSlotStartTimes divides each working interval into slots, from its start and in elapsed time.
func (s *Service) listSlotStartTimes(ctx context.Context, workspaceID uuid.UUID) ([]time.Time, error) {
	workspace, err := s.workspaces.GetWorkspace(ctx, workspaceID)
	if err != nil {
		return nil, err
	}
	now := s.Clock.Now().In(workspace.Schedule.Location)
	var startTimes []time.Time
	// The range includes yesterday, on which an interval that crosses midnight starts.
	for _, interval := range workspace.Schedule.ListIntervals(getStartOfDay(now, -1), getStartOfDay(now, bookableDayCount)) {
		for startsAt := interval.Start; interval.End.Sub(startsAt) >= SlotDuration; startsAt = startsAt.Add(SlotDuration) {
			if startsAt.After(now) {
				startTimes = append(startTimes, startsAt)
			}
		}
	}
	return startTimes, nil
}

func getStartOfDay(local time.Time, dayOffset int) time.Time {
	return time.Date(local.Year(), local.Month(), local.Day()+dayOffset, 0, 0, 0, 0, local.Location())
}
