package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/apperror"
	"github.com/covedesk/covedesk/server/internal/auth/store"
	"github.com/covedesk/covedesk/server/internal/database"
)

const (
	challengeAudience = "challenge"
	// A challenge outlasts codeLockoutDuration, so the code field works when its countdown ends.
	challengeLifetime = 15 * time.Minute
)

var errChallengeExpired = apperror.New(apperror.KindUnauthenticated, "challenge_expired", "challengeToken is expired, used or invalid")

func (s *Service) createChallenge(ctx context.Context, user store.User, input api.SignInInput) (api.SignInResult, error) {
	if isCodeBlocked(user) {
		return api.SignInResult{}, errCodeBlocked
	}
	expiresAt := s.Clock.Now().Add(challengeLifetime)
	challengeID, err := s.queries.CreateChallenge(ctx, store.CreateChallengeParams{
		UserID: user.ID, DeviceName: input.DeviceName, Platform: input.Platform, ExpiresAt: expiresAt,
	})
	if err != nil {
		return api.SignInResult{}, fmt.Errorf("create challenge: %w", err)
	}
	result := api.SignInResult{Status: api.SignInResultStatusMfaRequired}
	if lockout := s.getCodeLockout(user); lockout != nil {
		result.RetryAfterSeconds = lockout.RetryAfterSeconds
	}
	result.ChallengeToken, err = s.Signer.Sign(challengeAudience, challengeID, expiresAt)
	return result, err
}

// AnswerChallenge exchanges a challenge and a second-factor code for a session token.
func (s *Service) AnswerChallenge(ctx context.Context, answer api.ChallengeAnswer) (token string, err error) {
	challengeID, err := s.Signer.Verify(challengeAudience, answer.ChallengeToken)
	if err != nil {
		return "", errChallengeExpired
	}
	challenge, err := s.queries.GetChallenge(ctx, challengeID)
	if database.IsNoRows(err) {
		return "", errChallengeExpired
	}
	if err != nil {
		return "", fmt.Errorf("get challenge %s: %w", challengeID, err)
	}
	err = s.runWithSecondFactor(ctx, challenge.UserID, answer.Code, func(ctx context.Context, user store.User) error {
		rowCount, err := s.queries.DeleteChallenge(ctx, challengeID)
		if err != nil {
			return fmt.Errorf("delete challenge %s: %w", challengeID, err)
		}
		if rowCount == 0 {
			return errChallengeExpired
		}
		token, err = s.CreateSession(ctx, user.ID, challenge.DeviceName, challenge.Platform)
		return err
	})
	return token, err
}
