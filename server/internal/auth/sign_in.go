package auth

import (
	"context"
	"fmt"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/apperror"
	"github.com/covedesk/covedesk/server/internal/auth/store"
	"github.com/covedesk/covedesk/server/internal/database"
	"github.com/covedesk/covedesk/server/internal/ratelimit"
	"github.com/covedesk/covedesk/server/internal/textinput"
)

var (
	errAccountNotFound = apperror.New(apperror.KindNotFound, "account_not_found", "no account has this email address").WithField("email")
	errPasswordNotSet  = apperror.New(apperror.KindUnauthenticated, "password_not_set", "the account has no password yet")
	errInvalidPassword = apperror.New(apperror.KindUnauthenticated, "invalid_password", "password is incorrect").WithField("password")
)

// SignIn checks the password, and starts a session or, if two-factor sign-in is on, a challenge.
func (s *Service) SignIn(ctx context.Context, input api.SignInInput, clientIP string) (api.SignInResult, error) {
	address, network := textinput.NormalizeEmail(input.Email), ratelimit.GetNetworkKey(clientIP)
	var verifiedUser store.User
	// The narrower limit is first, so that one account cannot use up the attempts of its whole network.
	err := s.throttleFailures(ctx, accountAndNetworkFailureLimit, network+" "+address, func() error {
		return s.throttleFailures(ctx, networkFailureLimit, network, func() (err error) {
			verifiedUser, err = s.verifyCredentials(ctx, address, input.Password)
			return err
		})
	})
	if err != nil {
		return api.SignInResult{}, err
	}
	var result api.SignInResult
	err = s.runWithUnchangedPassword(ctx, verifiedUser, func(ctx context.Context, user store.User) (err error) {
		if hasTwoFactor(user) {
			result, err = s.createChallenge(ctx, user, input)
			return err
		}
		result.Status = api.SignInResultStatusAuthenticated
		result.Token, err = s.CreateSession(ctx, user.ID, input.DeviceName, input.Platform)
		return err
	})
	return result, err
}

func (s *Service) verifyCredentials(ctx context.Context, address, password string) (store.User, error) {
	user, err := s.queries.GetUserByEmail(ctx, address)
	switch {
	case database.IsNoRows(err):
		return store.User{}, errAccountNotFound
	case err != nil:
		return store.User{}, fmt.Errorf("get user by email: %w", err)
	case user.PasswordHash == nil:
		return store.User{}, errPasswordNotSet
	case !matchesPassword(user, password):
		return store.User{}, errInvalidPassword
	}
	return user, nil
}
