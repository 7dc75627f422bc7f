// Package booking manages agents' meetings with customers.
package booking

import (
	"github.com/covedesk/covedesk/server/internal/auth"
	"github.com/covedesk/covedesk/server/internal/customer"
	"github.com/covedesk/covedesk/server/internal/email"
	"github.com/covedesk/covedesk/server/internal/platform"
	"github.com/covedesk/covedesk/server/internal/workspace"
)

// Service implements the package's operations.
type Service struct {
	*platform.Dependencies
	users      *auth.Service
	workspaces *workspace.Service
	customers  *customer.Service
	emails     *email.Service
}

// NewService returns a Service.
func NewService(dependencies *platform.Dependencies, users *auth.Service, workspaces *workspace.Service, customers *customer.Service, emails *email.Service) *Service {
	return &Service{Dependencies: dependencies, users: users, workspaces: workspaces, customers: customers, emails: emails}
}
