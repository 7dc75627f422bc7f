package auth

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/apperror"
	"github.com/covedesk/covedesk/server/internal/auth/store"
	"github.com/covedesk/covedesk/server/internal/identity"
)

var errPasswordUnchanged = apperror.NewInvalid(newPasswordField, "must differ from currentPassword").WithCode("password_unchanged")

// VerifyPassword checks the password of a signed-in user.
func (s *Service) VerifyPassword(ctx context.Context, actor identity.Actor, password string) error {
	_, err := s.confirmPassword(ctx, actor, "password", password)
	return err
}

// ChangePassword sets a new password and revokes every session except the actor's.
func (s *Service) ChangePassword(ctx context.Context, actor identity.Actor, change api.PasswordChange) error {
	verifiedUser, err := s.confirmPassword(ctx, actor, "currentPassword", change.CurrentPassword)
	if err != nil {
		return err
	}
	if change.NewPassword == change.CurrentPassword {
		return errPasswordUnchanged
	}
	passwordHash, err := s.hashNewPassword(verifiedUser, change.NewPassword)
	if err != nil {
		return err
	}
	return s.runWithUnchangedPassword(ctx, verifiedUser, func(ctx context.Context, user store.User) error {
		return s.replacePassword(ctx, user, passwordHash, actor.SessionID)
	})
}

// confirmPassword reports a wrong password as invalid input in field, because the session is still valid.
func (s *Service) confirmPassword(ctx context.Context, actor identity.Actor, field, password string) (store.User, error) {
	user, err := s.queries.GetUser(ctx, actor.UserID)
	if err != nil {
		return store.User{}, fmt.Errorf("get user %s: %w", actor.UserID, err)
	}
	return user, s.throttleFailures(ctx, sessionFailureLimit, actor.SessionID.String(), func() error {
		if !matchesPassword(user, password) {
			return apperror.NewInvalid(field, "is incorrect").WithCode(errInvalidPassword.Code)
		}
		return nil
	})
}

// replacePassword also invalidates whatever was issued under the previous password.
func (s *Service) replacePassword(ctx context.Context, user store.User, passwordHash []byte, keptSessionID uuid.UUID) error {
	if err := s.queries.SetPasswordHash(ctx, store.SetPasswordHashParams{ID: user.ID, PasswordHash: passwordHash}); err != nil {
		return fmt.Errorf("set password hash: %w", err)
	}
	if err := s.queries.MarkPasswordLinksUsed(ctx, user.ID); err != nil {
		return fmt.Errorf("mark password links as used: %w", err)
	}
	if err := s.revokeSessionsExcept(ctx, user.ID, keptSessionID); err != nil {
		return err
	}
	if user.PasswordHash == nil {
		return nil
	}
	return s.sendAccountEmail(ctx, user, accountEmail{name: "passwordChanged"})
}
