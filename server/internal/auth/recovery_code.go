package auth

import (
	"context"
	"crypto/pbkdf2"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"github.com/covedesk/covedesk/server/internal/auth/store"
)

const (
	recoveryCodeCount = 10
	// 16 base32 characters are 80 random bits.
	recoveryCodeLength         = 16
	recoveryCodeHashIterations = 10_000
)

// Base32 has no 0, 1 or 8, so each is a misreading of the similar letter.
var similarDigitReplacer = strings.NewReplacer("0", "O", "1", "I", "8", "B")

// replaceRecoveryCodes stores the hashes of new codes, and returns the codes in groups of four characters.
func (s *Service) replaceRecoveryCodes(ctx context.Context, userID uuid.UUID) (codes []string, err error) {
	if err := s.queries.DeleteRecoveryCodes(ctx, userID); err != nil {
		return nil, fmt.Errorf("delete recovery codes: %w", err)
	}
	codeHashes := make([][]byte, recoveryCodeCount)
	for index := range codeHashes {
		code := rand.Text()[:recoveryCodeLength]
		if codeHashes[index], err = hashRecoveryCode(userID, code); err != nil {
			return nil, err
		}
		codes = append(codes, strings.Join([]string{code[:4], code[4:8], code[8:12], code[12:]}, "-"))
	}
	return codes, s.queries.CreateRecoveryCodes(ctx, store.CreateRecoveryCodesParams{UserID: userID, CodeHashes: codeHashes})
}

func (s *Service) consumeRecoveryCode(ctx context.Context, user store.User, code string) error {
	codeHash, err := hashRecoveryCode(user.ID, similarDigitReplacer.Replace(code))
	if err != nil {
		return err
	}
	rowCount, err := s.queries.DeleteRecoveryCode(ctx, store.DeleteRecoveryCodeParams{UserID: user.ID, CodeHash: codeHash})
	if err != nil {
		return fmt.Errorf("delete recovery code: %w", err)
	}
	if rowCount == 0 {
		return errInvalidCode
	}
	return s.sendAccountEmail(ctx, user, accountEmail{name: "recoveryCodeUsed"})
}

// hashRecoveryCode uses the random user id as the salt, so that one hash finds the row.
func hashRecoveryCode(userID uuid.UUID, code string) ([]byte, error) {
	return pbkdf2.Key(sha256.New, code, userID[:], recoveryCodeHashIterations, sha256.Size)
}
