package auth

import (
	"context"

	"golang.org/x/crypto/bcrypt"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/apperror"
	"github.com/covedesk/covedesk/server/internal/database"
	"github.com/covedesk/covedesk/server/internal/textinput"
)

// SignIn checks the password and starts a session.
func (s *Service) SignIn(ctx context.Context, input api.SignInInput) (api.SignInResult, error) {
	user, err := s.queries.GetUserByEmail(ctx, textinput.NormalizeEmail(input.Email))
	if database.IsNoRows(err) {
		return api.SignInResult{}, apperror.New(apperror.KindNotFound, "account_not_found", "no account has this email address")
	}
	if err != nil {
		return api.SignInResult{}, err
	}
	if bcrypt.CompareHashAndPassword(user.PasswordHash, []byte(input.Password)) != nil {
		return api.SignInResult{}, apperror.New(apperror.KindUnauthenticated, "invalid_password", "password is incorrect")
	}
	token, err := s.CreateSession(ctx, user.ID, input.DeviceName, input.Platform)
	return api.SignInResult{Status: api.SignInResultStatusAuthenticated, Token: token}, err
}
