// Package customer manages the people who contact a workspace.
package customer

import (
	"github.com/covedesk/covedesk/server/internal/customer/store"
	"github.com/covedesk/covedesk/server/internal/platform"
)

// Service implements the package's operations.
type Service struct {
	*platform.Dependencies
	queries *store.Queries
}

// NewService returns a Service.
func NewService(dependencies *platform.Dependencies) *Service {
	return &Service{Dependencies: dependencies, queries: store.New(dependencies.DB)}
}
