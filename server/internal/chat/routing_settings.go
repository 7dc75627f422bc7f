package chat

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/apperror"
	"github.com/covedesk/covedesk/server/internal/chat/store"
	"github.com/covedesk/covedesk/server/internal/database"
	"github.com/covedesk/covedesk/server/internal/event"
	"github.com/covedesk/covedesk/server/internal/identity"
)

// UpdateAvailability sets the actor to Online or Away. It does not depend on any socket.
func (s *Service) UpdateAvailability(ctx context.Context, actor identity.Actor, isOnline bool) (api.Availability, error) {
	var availability api.Availability
	err := s.changeAndRoute(ctx, actor.WorkspaceID, func(ctx context.Context) (err error) {
		availability, err = s.setOnline(ctx, actor.WorkspaceID, actor.UserID, isOnline)
		return err
	})
	return availability, err
}

// GetRouting returns the working hours, and each agent's cap and load by name.
func (s *Service) GetRouting(ctx context.Context, workspaceID uuid.UUID) (api.ChatRouting, error) {
	chatWorkspace, err := s.workspaces.GetWorkspace(ctx, workspaceID)
	if err != nil {
		return api.ChatRouting{}, err
	}
	agents, err := s.listAgentLoads(ctx, workspaceID)
	slices.SortFunc(agents, func(first, second api.AgentLoad) int {
		return strings.Compare(strings.ToLower(first.DisplayName), strings.ToLower(second.DisplayName))
	})
	return api.ChatRouting{Timezone: chatWorkspace.Timezone, WorkingHours: chatWorkspace.WorkingHours, Agents: agents}, err
}

// UpdateRouting saves all of the changes or none. Lowering a cap ends no chat.
func (s *Service) UpdateRouting(ctx context.Context, workspaceID uuid.UUID, changes api.ChatRoutingChanges) (api.ChatRouting, error) {
	err := s.changeAndRoute(ctx, workspaceID, func(ctx context.Context) error {
		for _, change := range changes.Agents {
			if err := s.updateCapacityCap(ctx, workspaceID, change); err != nil {
				return err
			}
		}
		return s.updateWorkingHours(ctx, workspaceID, changes)
	})
	if err != nil {
		return api.ChatRouting{}, err
	}
	return s.GetRouting(ctx, workspaceID)
}

func (s *Service) updateWorkingHours(ctx context.Context, workspaceID uuid.UUID, changes api.ChatRoutingChanges) error {
	chatWorkspace, err := s.workspaces.GetWorkspace(ctx, workspaceID)
	if err != nil {
		return err
	}
	timezone, workingHours := cmp.Or(changes.Timezone, &chatWorkspace.Timezone), cmp.Or(changes.WorkingHours, &chatWorkspace.WorkingHours)
	return s.workspaces.UpdateWorkingHours(ctx, workspaceID, *timezone, *workingHours)
}

func (s *Service) updateCapacityCap(ctx context.Context, workspaceID uuid.UUID, change api.CapacityChange) error {
	row, err := s.queries.UpdateCapacityCap(ctx, store.UpdateCapacityCapParams{WorkspaceID: workspaceID, UserID: change.UserID, CapacityCap: change.CapacityCap})
	if database.IsNoRows(err) {
		return apperror.NewInvalid("agents", "must list members of the workspace, got userId %s", change.UserID)
	}
	if err != nil {
		return fmt.Errorf("update capacity cap of user %s: %w", change.UserID, err)
	}
	s.Events.Publish(ctx, event.GetMemberRoom(workspaceID, change.UserID), EventAvailabilityUpdated, api.Availability(row))
	return nil
}

func (s *Service) setOnline(ctx context.Context, workspaceID, userID uuid.UUID, isOnline bool) (api.Availability, error) {
	row, err := s.queries.UpdateOnline(ctx, store.UpdateOnlineParams{WorkspaceID: workspaceID, UserID: userID, Online: isOnline})
	if database.IsNoRows(err) {
		return api.Availability{}, apperror.NewNotFound("member", userID)
	}
	if err != nil {
		return api.Availability{}, fmt.Errorf("update availability of user %s: %w", userID, err)
	}
	s.Events.Publish(ctx, event.GetMemberRoom(workspaceID, userID), EventAvailabilityUpdated, api.Availability(row))
	return api.Availability(row), nil
}

func (s *Service) getAvailability(ctx context.Context, actor identity.Actor) (api.Availability, error) {
	row, err := s.queries.GetAvailability(ctx, store.GetAvailabilityParams{WorkspaceID: actor.WorkspaceID, UserID: actor.UserID})
	if database.IsNoRows(err) {
		return api.Availability{}, apperror.NewNotFound("member", actor.UserID)
	}
	return api.Availability(row), err
}
