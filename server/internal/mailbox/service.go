// Package mailbox turns incoming email into tickets.
package mailbox

import (
	"golang.org/x/sync/singleflight"

	"github.com/covedesk/covedesk/server/internal/attachment"
	"github.com/covedesk/covedesk/server/internal/customer"
	"github.com/covedesk/covedesk/server/internal/email"
	"github.com/covedesk/covedesk/server/internal/mailbox/store"
	"github.com/covedesk/covedesk/server/internal/platform"
	"github.com/covedesk/covedesk/server/internal/ticket"
	"github.com/covedesk/covedesk/server/internal/workspace"
)

// Service manages support addresses and imports their email.
type Service struct {
	*platform.Dependencies
	queries     *store.Queries
	workspaces  *workspace.Service
	customers   *customer.Service
	attachments *attachment.Service
	emails      *email.Service
	tickets     *ticket.Service
	activePolls singleflight.Group
}

// NewService returns a Service.
func NewService(dependencies *platform.Dependencies, workspaces *workspace.Service, customers *customer.Service, attachments *attachment.Service, emails *email.Service, tickets *ticket.Service) *Service {
	return &Service{
		Dependencies: dependencies,
		queries:      store.New(dependencies.DB),
		workspaces:   workspaces,
		customers:    customers,
		attachments:  attachments,
		emails:       emails,
		tickets:      tickets,
	}
}
