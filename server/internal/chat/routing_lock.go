package chat

import (
	"context"

	"github.com/google/uuid"
)

// LockRouting takes the workspace's routing lock until the transaction of ctx ends. Take it before a
// membership's lock, because its holder can wait for a membership.
func (s *Service) LockRouting(ctx context.Context, workspaceID uuid.UUID) error {
	return s.queries.LockRouting(ctx, workspaceID)
}
