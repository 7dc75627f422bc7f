package auth

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/auth/store"
	"github.com/covedesk/covedesk/server/internal/identity"
)

// GetTwoFactorStatus reports whether two-factor sign-in is on, and how many recovery codes are unused.
func (s *Service) GetTwoFactorStatus(ctx context.Context, userID uuid.UUID) (api.TwoFactorStatus, error) {
	user, err := s.GetUser(ctx, userID)
	if err != nil {
		return api.TwoFactorStatus{}, err
	}
	codeCount, err := s.queries.CountRecoveryCodes(ctx, userID)
	return api.TwoFactorStatus{IsEnabled: user.MfaEnabled, RecoveryCodeCount: int(codeCount)}, err
}

// RegenerateRecoveryCodes replaces the recovery codes. It requires both factors, because a recovery
// code can turn two-factor sign-in off.
func (s *Service) RegenerateRecoveryCodes(ctx context.Context, actor identity.Actor, proof api.TwoFactorProof) (recoveryCodes []string, err error) {
	err = s.runWithBothFactors(ctx, actor, proof, func(ctx context.Context, user store.User) (err error) {
		if recoveryCodes, err = s.replaceRecoveryCodes(ctx, user.ID); err != nil {
			return err
		}
		return s.sendAccountEmail(ctx, user, accountEmail{name: "recoveryCodesReplaced"})
	})
	return recoveryCodes, err
}

// DisableTwoFactor turns two-factor sign-in off at the user's request.
func (s *Service) DisableTwoFactor(ctx context.Context, actor identity.Actor, proof api.TwoFactorProof) error {
	return s.runWithBothFactors(ctx, actor, proof, func(ctx context.Context, user store.User) error {
		return s.removeSecondFactor(ctx, user, accountEmail{name: "twoFactorDisabled"})
	})
}

// ResetTwoFactor turns two-factor sign-in off at an operator's request, without any proof from the user.
func (s *Service) ResetTwoFactor(ctx context.Context, userID uuid.UUID) error {
	return s.runWithLockedUser(ctx, userID, func(ctx context.Context, user store.User) error {
		if !hasTwoFactor(user) {
			return errTwoFactorDisabled
		}
		return s.removeSecondFactor(ctx, user, accountEmail{name: "twoFactorReset"})
	})
}

func (s *Service) runWithBothFactors(ctx context.Context, actor identity.Actor, proof api.TwoFactorProof, operation userOperation) error {
	if err := s.VerifyPassword(ctx, actor, proof.Password); err != nil {
		return err
	}
	return s.runWithSecondFactor(ctx, actor.UserID, proof.Code, operation)
}

func (s *Service) removeSecondFactor(ctx context.Context, user store.User, notice accountEmail) error {
	if _, err := s.queries.SetTOTPSecret(ctx, store.SetTOTPSecretParams{ID: user.ID, EncryptedTOTPSecret: nil}); err != nil {
		return fmt.Errorf("clear TOTP secret: %w", err)
	}
	if err := s.queries.DeleteRecoveryCodes(ctx, user.ID); err != nil {
		return fmt.Errorf("delete recovery codes: %w", err)
	}
	if err := s.queries.DeleteUserChallenges(ctx, user.ID); err != nil {
		return fmt.Errorf("delete challenges: %w", err)
	}
	return s.sendAccountEmail(ctx, user, notice)
}

func hasTwoFactor(user store.User) bool {
	return user.EncryptedTOTPSecret != nil
}
