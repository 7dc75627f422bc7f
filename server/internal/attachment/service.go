// Package attachment stores and serves files.
package attachment

import (
	"context"

	"github.com/covedesk/covedesk/server/internal/platform"
)

// Service implements the package's operations.
type Service struct {
	*platform.Dependencies
}

// NewService returns a Service.
func NewService(_ context.Context, dependencies *platform.Dependencies) (*Service, error) {
	return &Service{Dependencies: dependencies}, nil
}
