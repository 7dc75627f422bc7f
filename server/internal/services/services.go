// Package services constructs the domain services in dependency order.
package services

import (
	"context"
	"log/slog"

	"github.com/jonboulle/clockwork"

	"github.com/covedesk/covedesk/server/internal/attachment"
	"github.com/covedesk/covedesk/server/internal/auth"
	"github.com/covedesk/covedesk/server/internal/booking"
	"github.com/covedesk/covedesk/server/internal/chat"
	"github.com/covedesk/covedesk/server/internal/config"
	"github.com/covedesk/covedesk/server/internal/crashreport"
	"github.com/covedesk/covedesk/server/internal/customer"
	"github.com/covedesk/covedesk/server/internal/email"
	"github.com/covedesk/covedesk/server/internal/mailbox"
	"github.com/covedesk/covedesk/server/internal/membership"
	"github.com/covedesk/covedesk/server/internal/notification"
	"github.com/covedesk/covedesk/server/internal/platform"
	"github.com/covedesk/covedesk/server/internal/ticket"
	"github.com/covedesk/covedesk/server/internal/workspace"
)

// Services is what the HTTP API, sockets, jobs and operator commands call.
type Services struct {
	*platform.Dependencies
	Attachments   *attachment.Service
	Emails        *email.Service
	Auth          *auth.Service
	Workspaces    *workspace.Service
	Customers     *customer.Service
	Notifications *notification.Service
	Tickets       *ticket.Service
	Mailboxes     *mailbox.Service
	Chats         *chat.Service
	Bookings      *booking.Service
	Memberships   *membership.Service
	CrashReports  *crashreport.Service
}

// Open connects to PostgreSQL, applies pending migrations and constructs every service.
func Open(ctx context.Context, settings config.Config, clock clockwork.Clock, logger *slog.Logger) (*Services, error) {
	dependencies, err := platform.Open(ctx, settings, clock, logger)
	if err != nil {
		return nil, err
	}
	constructed, err := constructServices(dependencies)
	if err == nil {
		err = dependencies.DB.Migrate(ctx)
	}
	if err != nil {
		dependencies.Close()
		return nil, err
	}
	return constructed, nil
}

func constructServices(dependencies *platform.Dependencies) (*Services, error) {
	s := &Services{Dependencies: dependencies}
	var err error
	if s.Attachments, err = attachment.NewService(dependencies); err != nil {
		return nil, err
	}
	if s.Emails, err = email.NewService(dependencies, s.Attachments); err != nil {
		return nil, err
	}
	s.Auth = auth.NewService(dependencies, s.Emails)
	s.Workspaces = workspace.NewService(dependencies)
	s.Customers = customer.NewService(dependencies)
	s.Notifications = notification.NewService(dependencies)
	s.Tickets = ticket.NewService(dependencies, s.Workspaces, s.Customers, s.Attachments, s.Emails, s.Notifications)
	s.Mailboxes = mailbox.NewService(dependencies, s.Workspaces, s.Customers, s.Attachments, s.Emails, s.Tickets)
	s.Chats = chat.NewService(dependencies, s.Workspaces, s.Customers, s.Tickets, s.Notifications)
	s.Bookings = booking.NewService(dependencies, s.Auth, s.Workspaces, s.Emails, s.Notifications)
	s.Memberships = membership.NewService(dependencies.DB, s.Auth, s.Workspaces, s.Tickets, s.Chats, s.Bookings)
	s.CrashReports = crashreport.NewService(dependencies)
	return s, nil
}
