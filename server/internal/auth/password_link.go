package auth

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"time"

	"github.com/google/uuid"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/apperror"
	"github.com/covedesk/covedesk/server/internal/auth/store"
	"github.com/covedesk/covedesk/server/internal/database"
)

// PasswordPagePath is the page that reset and invitation links open, with the query parameter "token".
const PasswordPagePath = "/password"

var (
	errLinkInvalid = apperror.New(apperror.KindNotFound, "link_invalid", "token matches no password link")
	errLinkUsed    = apperror.New(apperror.KindConflict, "link_used", "a password was set after the link was sent")
	errLinkExpired = apperror.New(apperror.KindConflict, "link_expired", "the password link expired")
)

// PasswordLink is a reset or invitation link.
type PasswordLink struct {
	User            api.User
	IsFirstPassword bool
}

// GetPasswordLink checks a link without consuming it. A used or expired link is returned with its error.
func (s *Service) GetPasswordLink(ctx context.Context, token string) (PasswordLink, error) {
	user, err := s.getLinkUser(ctx, token)
	return PasswordLink{User: convertUser(user), IsFirstPassword: user.PasswordHash == nil}, err
}

// ResetPassword consumes a link, sets the password and revokes every session. Two-factor sign-in stays on.
func (s *Service) ResetPassword(ctx context.Context, token, newPassword string) error {
	linkUser, err := s.getLinkUser(ctx, token)
	if err != nil {
		return err
	}
	passwordHash, err := s.hashNewPassword(linkUser, newPassword)
	if err != nil {
		return err
	}
	return s.runWithLockedUser(ctx, linkUser.ID, func(ctx context.Context, user store.User) error {
		// A parallel request can have used the link while the password was hashed.
		if _, err := s.getLinkUser(ctx, token); err != nil {
			return err
		}
		if err := s.queries.ResetWrongCodeCount(ctx, user.ID); err != nil {
			return fmt.Errorf("reset wrong code count: %w", err)
		}
		return s.replacePassword(ctx, user, passwordHash, uuid.Nil)
	})
}

// sendPasswordLink stores the hash of a new token, and emails content with the link.
func (s *Service) sendPasswordLink(ctx context.Context, user store.User, lifetime time.Duration, content accountEmail) error {
	token := rand.Text()
	content.actionURL = s.Config.PublicURL + PasswordPagePath + "?token=" + token
	return s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		err := s.queries.CreatePasswordLink(ctx, store.CreatePasswordLinkParams{
			TokenHash: hashLinkToken(token), UserID: user.ID, ExpiresAt: s.Clock.Now().Add(lifetime),
		})
		if err != nil {
			return fmt.Errorf("create password link: %w", err)
		}
		return s.sendAccountEmail(ctx, user, content)
	})
}

func (s *Service) getLinkUser(ctx context.Context, token string) (store.User, error) {
	link, err := s.queries.GetPasswordLink(ctx, hashLinkToken(token))
	switch {
	case database.IsNoRows(err):
		return store.User{}, errLinkInvalid
	case err != nil:
		return store.User{}, fmt.Errorf("get password link: %w", err)
	case link.IsUsed:
		return link.User, errLinkUsed
	case !s.Clock.Now().Before(link.ExpiresAt):
		return link.User, errLinkExpired
	}
	return link.User, nil
}

// A token has 128 random bits, so an unsalted fast hash is sufficient.
func hashLinkToken(token string) []byte {
	tokenHash := sha256.Sum256([]byte(token))
	return tokenHash[:]
}
