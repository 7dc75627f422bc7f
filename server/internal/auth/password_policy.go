package auth

import (
	"fmt"
	"strings"
	"unicode/utf8"

	"golang.org/x/crypto/bcrypt"
	"golang.org/x/text/unicode/norm"

	"github.com/covedesk/covedesk/server/internal/apperror"
	"github.com/covedesk/covedesk/server/internal/auth/store"
	"github.com/covedesk/covedesk/server/internal/commonpassword"
)

const (
	newPasswordField      = "newPassword"
	minimumPasswordLength = 8
	// bcrypt ignores the bytes after this limit.
	maximumPasswordBytes = 72
)

// normalizePassword makes "é" the same password on keyboards that compose it differently.
func normalizePassword(password string) []byte {
	return norm.NFKC.Bytes([]byte(password))
}

func validateNewPassword(user store.User, password string) error {
	normalized := normalizePassword(password)
	if length := utf8.RuneCount(normalized); length < minimumPasswordLength {
		return apperror.NewInvalid(newPasswordField, "must have at least %d characters, got %d", minimumPasswordLength, length).WithCode("password_too_short")
	}
	if len(normalized) > maximumPasswordBytes {
		return apperror.NewInvalid(newPasswordField, "must be at most %d bytes, got %d", maximumPasswordBytes, len(normalized)).WithCode("password_too_long")
	}
	personalWords := append(strings.Fields(user.DisplayName), user.Email, productName)
	if commonpassword.IsCommon(string(normalized), personalWords) {
		return apperror.NewInvalid(newPasswordField, "must not be a common or predictable password").WithCode("password_too_common")
	}
	return nil
}

func (s *Service) hashNewPassword(user store.User, password string) ([]byte, error) {
	if err := validateNewPassword(user, password); err != nil {
		return nil, err
	}
	return s.hashPassword(password)
}

func (s *Service) hashPassword(password string) ([]byte, error) {
	passwordHash, err := bcrypt.GenerateFromPassword(normalizePassword(password), s.Config.PasswordHashCost)
	if err != nil {
		return nil, fmt.Errorf("hash password: %w", err)
	}
	return passwordHash, nil
}

func matchesPassword(user store.User, password string) bool {
	normalized := normalizePassword(password)
	return len(normalized) <= maximumPasswordBytes && bcrypt.CompareHashAndPassword(user.PasswordHash, normalized) == nil
}
