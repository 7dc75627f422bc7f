package auth

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"strings"
	"time"
	"unicode"

	"github.com/google/uuid"
	"golang.org/x/text/unicode/norm"

	"github.com/covedesk/covedesk/server/internal/apperror"
	"github.com/covedesk/covedesk/server/internal/auth/store"
	"github.com/covedesk/covedesk/server/internal/textinput"
)

const (
	wrongCodesPerLockout  = 5
	codeLockoutDuration   = 5 * time.Minute
	maximumWrongCodeCount = 100
)

var (
	errInvalidCode       = apperror.NewInvalid("code", "is incorrect").WithCode("invalid_code")
	errCodeBlocked       = apperror.New(apperror.KindForbidden, "mfa_blocked", "%d consecutive codes were wrong; a password reset is required", maximumWrongCodeCount)
	errTwoFactorDisabled = apperror.New(apperror.KindConflict, "two_factor_disabled", "two-factor sign-in is off for this user")
)

// runWithSecondFactor calls operation in the transaction that consumes code. The lock on the user
// serializes attempts, and a wrong code commits its count before the refusal is returned.
func (s *Service) runWithSecondFactor(ctx context.Context, userID uuid.UUID, code string, operation userOperation) error {
	var refusal error
	err := s.runWithLockedUser(ctx, userID, func(ctx context.Context, user store.User) error {
		if !hasTwoFactor(user) {
			return errTwoFactorDisabled
		}
		if lockout := s.getCodeLockout(user); lockout != nil {
			return lockout
		}
		err := s.consumeCode(ctx, user, normalizeCode(code))
		if codeError, ok := errors.AsType[*apperror.Error](err); ok {
			refusal, err = s.recordWrongCode(ctx, user, codeError)
			return err
		}
		if err != nil {
			return err
		}
		if err := s.queries.ResetWrongCodeCount(ctx, userID); err != nil {
			return fmt.Errorf("reset wrong code count: %w", err)
		}
		return operation(ctx, user)
	})
	return cmp.Or(err, refusal)
}

func (s *Service) consumeCode(ctx context.Context, user store.User, code string) error {
	if len(code) == recoveryCodeLength {
		return s.consumeRecoveryCode(ctx, user, code)
	}
	return s.consumeTOTPCode(ctx, user, code)
}

// recordWrongCode returns the refusal: codeError with the remaining attempts, or the lockout that begins.
func (s *Service) recordWrongCode(ctx context.Context, user store.User, codeError *apperror.Error) (*apperror.Error, error) {
	user.WrongCodeCount++
	usedAttemptCount := user.WrongCodeCount % wrongCodesPerLockout
	if usedAttemptCount == 0 {
		user.CodeLockedUntil = new(s.Clock.Now().Add(codeLockoutDuration))
	}
	err := s.queries.SetCodeLockout(ctx, store.SetCodeLockoutParams{ID: user.ID, WrongCodeCount: user.WrongCodeCount, CodeLockedUntil: user.CodeLockedUntil})
	switch {
	case err != nil:
		return nil, fmt.Errorf("record wrong code: %w", err)
	case isCodeBlocked(user):
		return errCodeBlocked, s.sendAccountEmail(ctx, user, accountEmail{name: "codeBlocked"})
	case usedAttemptCount == 0:
		return s.getCodeLockout(user), s.sendAccountEmail(ctx, user, accountEmail{name: "codeLockout"})
	}
	return codeError.WithDetails(map[string]any{"remainingAttemptCount": wrongCodesPerLockout - usedAttemptCount}), nil
}

// getCodeLockout returns nil if the user may enter a code now.
func (s *Service) getCodeLockout(user store.User) *apperror.Error {
	if isCodeBlocked(user) {
		return errCodeBlocked
	}
	if user.CodeLockedUntil != nil && user.CodeLockedUntil.After(s.Clock.Now()) {
		return apperror.NewRateLimited("mfa_locked", s.Clock.Until(*user.CodeLockedUntil))
	}
	return nil
}

func isCodeBlocked(user store.User) bool {
	return user.WrongCodeCount >= maximumWrongCodeCount
}

// normalizeCode keeps letters and digits, in upper case. It converts Arabic-Indic, Persian and full-width digits.
func normalizeCode(code string) string {
	return strings.Map(func(character rune) rune {
		if unicode.In(character, unicode.Letter, unicode.Digit) {
			return unicode.ToUpper(character)
		}
		return -1
	}, textinput.NormalizeDigits(norm.NFKC.String(code)))
}
