// Package membership invites and removes members, which spans accounts, workspaces, tickets, chats and bookings.
package membership

import (
	"context"
	"errors"

	"github.com/google/uuid"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/apperror"
	"github.com/covedesk/covedesk/server/internal/auth"
	"github.com/covedesk/covedesk/server/internal/booking"
	"github.com/covedesk/covedesk/server/internal/chat"
	"github.com/covedesk/covedesk/server/internal/database"
	"github.com/covedesk/covedesk/server/internal/ticket"
	"github.com/covedesk/covedesk/server/internal/workspace"
)

// Service changes who belongs to a workspace.
type Service struct {
	db         *database.DB
	users      *auth.Service
	workspaces *workspace.Service
	tickets    *ticket.Service
	chats      *chat.Service
	bookings   *booking.Service
}

// Invitation names the person to invite. DisplayName is used only for a new account.
type Invitation struct {
	Email       string
	DisplayName string
	Role        api.Role
}

// NewService returns a Service.
func NewService(db *database.DB, users *auth.Service, workspaces *workspace.Service, tickets *ticket.Service, chats *chat.Service, bookings *booking.Service) *Service {
	return &Service{db: db, users: users, workspaces: workspaces, tickets: tickets, chats: chats, bookings: bookings}
}

// InviteMember adds a member and emails them. Repeating it sends the email again and keeps the role.
func (s *Service) InviteMember(ctx context.Context, target workspace.Workspace, invitation Invitation) error {
	return s.db.RunInTransaction(ctx, func(ctx context.Context) error {
		user, err := s.users.GetUserByEmail(ctx, invitation.Email)
		if refusal, ok := errors.AsType[*apperror.Error](err); ok && refusal.Kind == apperror.KindNotFound {
			user, err = s.users.CreateUser(ctx, auth.NewUser{
				Email: invitation.Email, DisplayName: invitation.DisplayName, Locale: target.Locale, Timezone: target.Timezone,
			})
		}
		if err != nil {
			return err
		}
		if err := s.workspaces.AddMember(ctx, target.ID, user.ID, invitation.Role); err != nil {
			return err
		}
		return s.users.SendInvitation(ctx, user.ID, target.Name)
	})
}

// RemoveMember ends a member's access. Their tickets become unassigned, their chats return to
// the queue and their future bookings are cancelled.
//
// The lock order is chat routing, the membership, then the member's tickets. A transaction that holds
// one of those tickets must therefore never wait for the membership.
func (s *Service) RemoveMember(ctx context.Context, workspaceID, userID uuid.UUID) error {
	return s.db.RunInTransaction(ctx, func(ctx context.Context) error {
		if err := s.chats.LockRouting(ctx, workspaceID); err != nil {
			return err
		}
		// This precedes any update of the membership. SKIP LOCKED still waits for a row that was updated and then locked.
		if err := s.workspaces.LockMembership(ctx, workspaceID, userID); err != nil {
			return err
		}
		if err := s.chats.ReleaseMemberChats(ctx, workspaceID, userID); err != nil {
			return err
		}
		if err := s.tickets.UnassignMemberTickets(ctx, workspaceID, userID); err != nil {
			return err
		}
		if err := s.bookings.CancelMemberBookings(ctx, workspaceID, userID); err != nil {
			return err
		}
		return s.workspaces.DeleteMembership(ctx, workspaceID, userID)
	})
}
