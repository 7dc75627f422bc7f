package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/auth/store"
	"github.com/covedesk/covedesk/server/internal/database"
	"github.com/covedesk/covedesk/server/internal/email"
	"github.com/covedesk/covedesk/server/internal/localization"
	"github.com/covedesk/covedesk/server/internal/ratelimit"
	"github.com/covedesk/covedesk/server/internal/textinput"
)

const (
	resetLinkLifetime      = time.Hour
	invitationLinkLifetime = 7 * 24 * time.Hour
)

// accountEmail selects the messages under "auth.emails.NAME" and holds their values.
type accountEmail struct {
	name          string
	workspaceName string
	actionURL     string
}

// RequestPasswordReset emails a reset link if address has an account. The result does not tell whether it has.
func (s *Service) RequestPasswordReset(ctx context.Context, address, clientIP string) error {
	address = textinput.NormalizeEmail(address)
	if err := s.Limiter.ConsumeAttempt(ctx, networkResetLimit, ratelimit.GetNetworkKey(clientIP)); err != nil {
		return err
	}
	if err := s.Limiter.ConsumeAttempt(ctx, addressResetLimit, address); err != nil {
		return err
	}
	user, err := s.queries.GetUserByEmail(ctx, address)
	if database.IsNoRows(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("get user by email: %w", err)
	}
	return s.sendPasswordLink(ctx, user, resetLinkLifetime, accountEmail{name: "passwordReset"})
}

// SendInvitation tells a user that they joined a workspace. A user without a password gets a link that sets it.
func (s *Service) SendInvitation(ctx context.Context, userID uuid.UUID, workspaceName string) error {
	user, err := s.queries.GetUser(ctx, userID)
	if err != nil {
		return fmt.Errorf("get user %s: %w", userID, err)
	}
	if user.PasswordHash != nil {
		return s.sendAccountEmail(ctx, user, accountEmail{name: "workspaceAdded", workspaceName: workspaceName})
	}
	return s.sendPasswordLink(ctx, user, invitationLinkLifetime, accountEmail{name: "invitation", workspaceName: workspaceName})
}

func (s *Service) sendAccountEmail(ctx context.Context, user store.User, content accountEmail) error {
	locale := api.Locale(user.Locale)
	values := localization.Values{"Name": user.DisplayName, "Email": user.Email, "ServerURL": s.Config.PublicURL, "Workspace": content.workspaceName}
	translate := func(key string) string { return localization.Translate(locale, "auth.emails."+key, values) }
	subject := translate(content.name + ".subject")
	message := email.Message{
		To:          user.Email,
		ToName:      user.DisplayName,
		Locale:      locale,
		Subject:     subject,
		Heading:     subject,
		Text:        translate("greeting") + "\n\n" + translate(content.name+".text"),
		Footer:      translate("footer"),
		IsAutomatic: true,
	}
	if content.actionURL != "" {
		message.Action = &email.Action{Label: translate(content.name + ".action"), URL: content.actionURL}
	}
	_, err := s.emails.QueueEmail(ctx, message)
	return err
}
