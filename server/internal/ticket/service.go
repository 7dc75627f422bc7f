// Package ticket manages tickets and their threads.
package ticket

import (
	"github.com/covedesk/covedesk/server/internal/attachment"
	"github.com/covedesk/covedesk/server/internal/customer"
	"github.com/covedesk/covedesk/server/internal/email"
	"github.com/covedesk/covedesk/server/internal/notification"
	"github.com/covedesk/covedesk/server/internal/platform"
	"github.com/covedesk/covedesk/server/internal/ticket/store"
	"github.com/covedesk/covedesk/server/internal/workspace"
)

// Service implements the package's operations.
type Service struct {
	*platform.Dependencies
	queries       *store.Queries
	workspaces    *workspace.Service
	customers     *customer.Service
	attachments   *attachment.Service
	emails        *email.Service
	notifications *notification.Service
}

// NewService returns a Service.
func NewService(dependencies *platform.Dependencies, workspaces *workspace.Service, customers *customer.Service, attachments *attachment.Service, emails *email.Service, notifications *notification.Service) *Service {
	s := &Service{
		Dependencies:  dependencies,
		queries:       store.New(dependencies.DB),
		workspaces:    workspaces,
		customers:     customers,
		attachments:   attachments,
		emails:        emails,
		notifications: notifications,
	}
	emails.AddDeliveryListener(s.handleDeliveryResult)
	customers.AddUpdateListener(s.publishRequesterTickets)
	return s
}
