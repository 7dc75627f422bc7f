// Package booking manages agents' meetings with customers.
package booking

import (
	"github.com/covedesk/covedesk/server/internal/auth"
	"github.com/covedesk/covedesk/server/internal/booking/store"
	"github.com/covedesk/covedesk/server/internal/email"
	"github.com/covedesk/covedesk/server/internal/notification"
	"github.com/covedesk/covedesk/server/internal/platform"
	"github.com/covedesk/covedesk/server/internal/workspace"
)

// Service reads and changes the acting agent's own bookings.
type Service struct {
	*platform.Dependencies
	queries       *store.Queries
	users         *auth.Service
	workspaces    *workspace.Service
	emails        *email.Service
	notifications *notification.Service
}

// NewService returns a Service.
func NewService(dependencies *platform.Dependencies, users *auth.Service, workspaces *workspace.Service, emails *email.Service, notifications *notification.Service) *Service {
	s := &Service{
		Dependencies:  dependencies,
		queries:       store.New(dependencies.DB),
		users:         users,
		workspaces:    workspaces,
		emails:        emails,
		notifications: notifications,
	}
	emails.AddDeliveryListener(s.handleDeliveryResult)
	return s
}
