package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/pquerna/otp/totp"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/apperror"
	"github.com/covedesk/covedesk/server/internal/auth/store"
	"github.com/covedesk/covedesk/server/internal/database"
	"github.com/covedesk/covedesk/server/internal/identity"
)

// An enrollment lasts long enough for the user to install an authenticator app.
const enrollmentLifetime = 30 * time.Minute

var (
	errTwoFactorEnabled  = apperror.New(apperror.KindConflict, "two_factor_enabled", "two-factor sign-in is already on")
	errEnrollmentExpired = apperror.New(apperror.KindConflict, "enrollment_expired", "the session has no unexpired enrollment")
)

// StartTwoFactorEnrollment returns a new TOTP secret, which only the actor's session can confirm.
func (s *Service) StartTwoFactorEnrollment(ctx context.Context, actor identity.Actor, password string) (api.TwoFactorEnrollment, error) {
	user, err := s.confirmPassword(ctx, actor, "password", password)
	if err != nil {
		return api.TwoFactorEnrollment{}, err
	}
	if hasTwoFactor(user) {
		return api.TwoFactorEnrollment{}, errTwoFactorEnabled
	}
	key, err := totp.Generate(totp.GenerateOpts{Issuer: productName, AccountName: user.Email, Period: totpPeriodSeconds})
	if err != nil {
		return api.TwoFactorEnrollment{}, fmt.Errorf("generate TOTP secret: %w", err)
	}
	err = s.queries.SaveEnrollment(ctx, store.SaveEnrollmentParams{
		SessionID: actor.SessionID, EncryptedTOTPSecret: s.Cipher.Encrypt(key.Secret()), ExpiresAt: s.Clock.Now().Add(enrollmentLifetime),
	})
	return api.TwoFactorEnrollment{Secret: key.Secret(), OtpauthURL: key.URL()}, err
}

// EnableTwoFactor makes the enrollment's secret the user's second factor, and returns recovery codes.
// A wrong code rolls everything back, so the enrollment remains for another attempt.
func (s *Service) EnableTwoFactor(ctx context.Context, actor identity.Actor, code string) (recoveryCodes []string, err error) {
	err = s.runWithLockedUser(ctx, actor.UserID, func(ctx context.Context, user store.User) error {
		if hasTwoFactor(user) {
			return errTwoFactorEnabled
		}
		encryptedSecret, err := s.queries.ConsumeEnrollment(ctx, store.ConsumeEnrollmentParams{SessionID: actor.SessionID, Now: s.Clock.Now()})
		if database.IsNoRows(err) {
			return errEnrollmentExpired
		}
		if err != nil {
			return fmt.Errorf("consume enrollment: %w", err)
		}
		if user, err = s.queries.SetTOTPSecret(ctx, store.SetTOTPSecretParams{ID: user.ID, EncryptedTOTPSecret: encryptedSecret}); err != nil {
			return fmt.Errorf("set TOTP secret: %w", err)
		}
		if err := s.consumeTOTPCode(ctx, user, normalizeCode(code)); err != nil {
			return err
		}
		if recoveryCodes, err = s.replaceRecoveryCodes(ctx, user.ID); err != nil {
			return err
		}
		return s.sendAccountEmail(ctx, user, accountEmail{name: "twoFactorEnabled"})
	})
	return recoveryCodes, err
}
