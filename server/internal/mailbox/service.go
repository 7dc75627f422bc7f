// Package mailbox turns incoming email into tickets.
package mailbox

import (
	"github.com/covedesk/covedesk/server/internal/attachment"
	"github.com/covedesk/covedesk/server/internal/customer"
	"github.com/covedesk/covedesk/server/internal/email"
	"github.com/covedesk/covedesk/server/internal/platform"
	"github.com/covedesk/covedesk/server/internal/ticket"
	"github.com/covedesk/covedesk/server/internal/workspace"
)

// Service implements the package's operations.
type Service struct {
	*platform.Dependencies
	workspaces  *workspace.Service
	customers   *customer.Service
	attachments *attachment.Service
	emails      *email.Service
	tickets     *ticket.Service
}

// NewService returns a Service.
func NewService(dependencies *platform.Dependencies, workspaces *workspace.Service, customers *customer.Service, attachments *attachment.Service, emails *email.Service, tickets *ticket.Service) *Service {
	return &Service{Dependencies: dependencies, workspaces: workspaces, customers: customers, attachments: attachments, emails: emails, tickets: tickets}
}
