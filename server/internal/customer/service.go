// Package customer manages the people who contact a workspace.
package customer

import (
	"context"

	"github.com/google/uuid"

	"github.com/covedesk/covedesk/server/internal/customer/store"
	"github.com/covedesk/covedesk/server/internal/platform"
)

// UpdateListener runs in the transaction that changes a customer's contact fields.
type UpdateListener func(ctx context.Context, workspaceID, customerID uuid.UUID) error

// Service implements the package's operations.
type Service struct {
	*platform.Dependencies
	queries         *store.Queries
	updateListeners []UpdateListener
}

// NewService returns a Service.
func NewService(dependencies *platform.Dependencies) *Service {
	return &Service{Dependencies: dependencies, queries: store.New(dependencies.DB)}
}

// AddUpdateListener registers listener for every customer. Call it before the server starts.
func (s *Service) AddUpdateListener(listener UpdateListener) {
	s.updateListeners = append(s.updateListeners, listener)
}

func (s *Service) notifyListeners(ctx context.Context, workspaceID, customerID uuid.UUID) error {
	for _, listener := range s.updateListeners {
		if err := listener(ctx, workspaceID, customerID); err != nil {
			return err
		}
	}
	return nil
}
