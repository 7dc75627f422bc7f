package workspace

import (
	"context"

	"github.com/google/uuid"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/event"
)

// publishChange makes the workspace's apps refetch, after a change to more tickets than events could carry.
func (s *Service) publishChange(ctx context.Context, workspaceID uuid.UUID) {
	s.Events.Publish(ctx, event.GetWorkspaceRoom(workspaceID), "workspace:changed", api.EmptyPayload{})
}
