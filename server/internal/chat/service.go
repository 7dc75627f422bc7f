// Package chat manages site visitors, live chats and their routing.
package chat

import (
	"github.com/covedesk/covedesk/server/internal/chat/store"
	"github.com/covedesk/covedesk/server/internal/customer"
	"github.com/covedesk/covedesk/server/internal/notification"
	"github.com/covedesk/covedesk/server/internal/platform"
	"github.com/covedesk/covedesk/server/internal/ticket"
	"github.com/covedesk/covedesk/server/internal/workspace"
)

// Service implements live chat for agents and visitors.
type Service struct {
	*platform.Dependencies
	queries       *store.Queries
	workspaces    *workspace.Service
	customers     *customer.Service
	tickets       *ticket.Service
	notifications *notification.Service
}

// NewService returns a Service.
func NewService(dependencies *platform.Dependencies, workspaces *workspace.Service, customers *customer.Service, tickets *ticket.Service, notifications *notification.Service) *Service {
	return &Service{
		Dependencies: dependencies, queries: store.New(dependencies.DB),
		workspaces: workspaces, customers: customers, tickets: tickets, notifications: notifications,
	}
}
