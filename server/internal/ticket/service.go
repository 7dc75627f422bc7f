// Package ticket manages tickets and their threads.
package ticket

import (
	"github.com/covedesk/covedesk/server/internal/attachment"
	"github.com/covedesk/covedesk/server/internal/customer"
	"github.com/covedesk/covedesk/server/internal/email"
	"github.com/covedesk/covedesk/server/internal/notification"
	"github.com/covedesk/covedesk/server/internal/platform"
	"github.com/covedesk/covedesk/server/internal/workspace"
)

// Service implements the package's operations.
type Service struct {
	*platform.Dependencies
	workspaces    *workspace.Service
	customers     *customer.Service
	attachments   *attachment.Service
	emails        *email.Service
	notifications *notification.Service
}

// NewService returns a Service.
func NewService(dependencies *platform.Dependencies, workspaces *workspace.Service, customers *customer.Service, attachments *attachment.Service, emails *email.Service, notifications *notification.Service) *Service {
	return &Service{Dependencies: dependencies, workspaces: workspaces, customers: customers, attachments: attachments, emails: emails, notifications: notifications}
}
