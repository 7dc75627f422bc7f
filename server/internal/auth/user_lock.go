package auth

import (
	"bytes"
	"context"
	"fmt"

	"github.com/google/uuid"

	"github.com/covedesk/covedesk/server/internal/auth/store"
)

// userOperation runs in a transaction that holds the lock on user's row.
type userOperation func(ctx context.Context, user store.User) error

// runWithLockedUser serializes every change to one user's credentials, across instances.
func (s *Service) runWithLockedUser(ctx context.Context, userID uuid.UUID, operation userOperation) error {
	return s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		user, err := s.queries.LockUser(ctx, userID)
		if err != nil {
			return fmt.Errorf("lock user %s: %w", userID, err)
		}
		return operation(ctx, user)
	})
}

// runWithUnchangedPassword refuses if the password changed after verifiedUser was read. bcrypt is too
// slow to run under the lock, and a sign-in that overlaps a reset must not survive that reset.
func (s *Service) runWithUnchangedPassword(ctx context.Context, verifiedUser store.User, operation userOperation) error {
	return s.runWithLockedUser(ctx, verifiedUser.ID, func(ctx context.Context, user store.User) error {
		if !bytes.Equal(user.PasswordHash, verifiedUser.PasswordHash) {
			return errInvalidPassword
		}
		return operation(ctx, user)
	})
}
