package chat

import (
	"context"
	"fmt"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/database"
	"github.com/covedesk/covedesk/server/internal/notification"
)

// openTimeout is how long an agent has to open or answer a routed chat.
const openTimeout = 2 * time.Minute

// changeAndRoute runs change and then drains the queue, in one transaction that holds the workspace's
// routing lock. Every change of a chat's status, a cap or availability goes through it, so caps hold
// across server instances. Take this lock before any chat row's.
func (s *Service) changeAndRoute(ctx context.Context, workspaceID uuid.UUID, change func(ctx context.Context) error) error {
	return s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		if err := s.queries.LockRouting(ctx, workspaceID); err != nil {
			return fmt.Errorf("lock routing of workspace %s: %w", workspaceID, err)
		}
		if err := change(ctx); err != nil {
			return err
		}
		return s.drainQueue(ctx, workspaceID)
	})
}

// drainQueue gives each queued chat, oldest first, to the available agent with the fewest active chats.
func (s *Service) drainQueue(ctx context.Context, workspaceID uuid.UUID) error {
	// An empty queue needs no agents.
	getAgents := sync.OnceValues(func() ([]api.AgentLoad, error) { return s.listAvailableAgents(ctx, workspaceID) })
	for {
		chat, err := s.queries.GetNextRoutableChat(ctx, workspaceID)
		if database.IsNoRows(err) {
			return nil
		}
		if err != nil {
			return fmt.Errorf("get next queued chat of workspace %s: %w", workspaceID, err)
		}
		agents, err := getAgents()
		agent := findLeastLoadedAgent(agents)
		if err != nil || agent == nil {
			return err
		}
		agent.ActiveChatCount++
		if err := s.assignChat(ctx, chat, agent.UserID, new(s.Clock.Now().Add(openTimeout))); err != nil {
			return err
		}
		if err := s.notifyAgent(ctx, notification.KindNewChat, chat, agent.UserID); err != nil {
			return err
		}
	}
}

// findLeastLoadedAgent returns nil if every agent is at their cap. The earlier agent wins a tie.
func findLeastLoadedAgent(agents []api.AgentLoad) *api.AgentLoad {
	var leastLoaded *api.AgentLoad
	for index, agent := range agents {
		if agent.ActiveChatCount < agent.CapacityCap && (leastLoaded == nil || agent.ActiveChatCount < leastLoaded.ActiveChatCount) {
			leastLoaded = &agents[index]
		}
	}
	return leastLoaded
}

// listAvailableAgents returns the online agents who can be reached, and none outside working hours.
func (s *Service) listAvailableAgents(ctx context.Context, workspaceID uuid.UUID) ([]api.AgentLoad, error) {
	chatWorkspace, err := s.workspaces.GetWorkspace(ctx, workspaceID)
	if err != nil || !chatWorkspace.Schedule.Contains(s.Clock.Now()) {
		return nil, err
	}
	agents, err := s.listAgentLoads(ctx, workspaceID)
	if err != nil {
		return nil, err
	}
	var onlineIDs []uuid.UUID
	for _, agent := range agents {
		if agent.Online {
			onlineIDs = append(onlineIDs, agent.UserID)
		}
	}
	reachableIDs, err := s.notifications.FilterReachableUsers(ctx, workspaceID, onlineIDs)
	return slices.DeleteFunc(agents, func(agent api.AgentLoad) bool { return !slices.Contains(reachableIDs, agent.UserID) }), err
}

func (s *Service) listAgentLoads(ctx context.Context, workspaceID uuid.UUID) ([]api.AgentLoad, error) {
	rows, err := s.queries.ListAgentLoads(ctx, workspaceID)
	if err != nil {
		return nil, fmt.Errorf("list agent loads of workspace %s: %w", workspaceID, err)
	}
	agents := make([]api.AgentLoad, len(rows))
	for index, row := range rows {
		agents[index] = api.AgentLoad{
			UserID: row.UserID, DisplayName: row.DisplayName, Online: row.Online, CapacityCap: row.CapacityCap, ActiveChatCount: row.ActiveChatCount,
		}
	}
	return agents, nil
}
