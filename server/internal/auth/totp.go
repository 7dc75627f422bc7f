package auth

import (
	"context"

	"github.com/pquerna/otp/hotp"

	"github.com/covedesk/covedesk/server/internal/apperror"
	"github.com/covedesk/covedesk/server/internal/auth/store"
)

const (
	totpPeriodSeconds = 30
	totpDriftSteps    = 1
)

var errCodeAlreadyUsed = apperror.NewInvalid("code", "was already used").WithCode("code_already_used")

// consumeTOTPCode accepts each time step once. totp.Validate does not report the matching step, so this
// checks each step as the HOTP counter that RFC 6238 defines it to be.
func (s *Service) consumeTOTPCode(ctx context.Context, user store.User, code string) error {
	secret, err := s.Cipher.Decrypt(user.EncryptedTOTPSecret)
	if err != nil {
		return err
	}
	currentStep := s.Clock.Now().Unix() / totpPeriodSeconds
	for step := currentStep + totpDriftSteps; step >= currentStep-totpDriftSteps; step-- {
		if !hotp.Validate(code, uint64(step), secret) {
			continue
		}
		if step <= user.LastTOTPStep {
			return errCodeAlreadyUsed
		}
		return s.queries.SetLastTOTPStep(ctx, store.SetLastTOTPStepParams{ID: user.ID, LastTOTPStep: step})
	}
	return errInvalidCode
}
