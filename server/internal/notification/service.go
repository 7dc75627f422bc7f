// Package notification stores notifications and decides which become pushes.
package notification

import (
	"github.com/covedesk/covedesk/server/internal/platform"
)

// Service implements the package's operations.
type Service struct {
	*platform.Dependencies
}

// NewService returns a Service.
func NewService(dependencies *platform.Dependencies) *Service {
	return &Service{Dependencies: dependencies}
}
