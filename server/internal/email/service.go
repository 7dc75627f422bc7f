// Package email sends email through a PostgreSQL outbox.
package email

import (
	"github.com/covedesk/covedesk/server/internal/attachment"
	"github.com/covedesk/covedesk/server/internal/platform"
)

// Service implements the package's operations.
type Service struct {
	*platform.Dependencies
	attachments *attachment.Service
}

// NewService returns a Service.
func NewService(dependencies *platform.Dependencies, attachments *attachment.Service) (*Service, error) {
	return &Service{Dependencies: dependencies, attachments: attachments}, nil
}
