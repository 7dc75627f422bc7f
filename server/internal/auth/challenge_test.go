package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/pquerna/otp/totp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/testserver"
)

func TestPasswordAloneGivesNoSessionToken(t *testing.T) {
	t.Parallel()
	f := newTwoFactorFixture(t)

	result := testserver.Decode[api.SignInResult](f.postSignIn(f.email, testserver.Password))

	assert.Equal(t, api.SignInResultStatusMfaRequired, result.Status)
	assert.Empty(t, result.Token)
}

func TestCorrectCodeStartsSessionForChallengedDevice(t *testing.T) {
	t.Parallel()
	f := newTwoFactorFixture(t)

	token := testserver.Decode[api.SessionToken](f.signInWithCode(f.GenerateCode(totpSecret))).Token

	assert.Equal(t, "Pixel 10", getCurrentSession(f.NewClient(token, uuid.Nil)).DeviceName)
}

func TestAcceptsRFC6238Vectors(t *testing.T) {
	t.Parallel()
	f := newTwoFactorFixture(t)

	// The RFC lists eight digits. A six-digit code is the last six.
	for _, vector := range []struct {
		unixTime int64
		code     string
	}{
		{59, "94287082"},
		{1111111109, "07081804"},
		{1111111111, "14050471"},
		{1234567890, "89005924"},
		{2000000000, "69279037"},
		{20000000000, "65353130"},
	} {
		instance := f.openInstance(clockwork.NewFakeClockAt(time.Unix(vector.unixTime, 0)), f.Logger)
		challenge, err := instance.Auth.SignIn(t.Context(), api.SignInInput{Email: f.email, Password: testserver.Password}, "127.0.0.1")
		require.NoError(t, err)

		_, err = instance.Auth.AnswerChallenge(t.Context(), api.ChallengeAnswer{ChallengeToken: challenge.ChallengeToken, Code: vector.code[2:]})

		assert.NoError(t, err, "time %d", vector.unixTime)
	}
}

func TestAcceptsCodeAsPeopleTypeIt(t *testing.T) {
	t.Parallel()
	for name, code := range map[string]string{
		"with a space": " 005 924 ",
		"Arabic-Indic": "٠٠٥٩٢٤",
		"Persian":      "۰۰۵۹۲۴",
		"full-width":   "００５９２４",
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := newTwoFactorFixture(t)
			f.SetTime(time.Unix(1234567890, 0))

			f.signInWithCode(code).RequireStatus(http.StatusOK)
		})
	}
}

func TestAllowsOneStepOfClockDrift(t *testing.T) {
	t.Parallel()
	f := newTwoFactorFixture(t)

	for stepOffset, expectedStatus := range map[time.Duration]int{-2: http.StatusBadRequest, -1: http.StatusOK, 1: http.StatusOK, 2: http.StatusBadRequest} {
		f.FakeClock.Advance(time.Hour)
		code, err := totp.GenerateCode(totpSecret, f.Clock.Now().Add(stepOffset*totpPeriod))
		require.NoError(t, err)

		assert.Equal(t, expectedStatus, f.signInWithCode(code).Status, "step offset %d", stepOffset)
	}
}

func TestCodeWorksOnce(t *testing.T) {
	t.Parallel()
	f := newTwoFactorFixture(t)
	code := f.GenerateCode(totpSecret)
	f.signInWithCode(code).RequireStatus(http.StatusOK)

	f.signInWithCode(code).RequireError(http.StatusBadRequest, "code_already_used")
}

func TestParallelSignInsConsumeCodeOnce(t *testing.T) {
	t.Parallel()
	f := newTwoFactorFixture(t)
	code := f.GenerateCode(totpSecret)

	countByStatus := countParallelStatuses(4, func() testserver.Response { return f.signInWithCode(code) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusBadRequest: 3}, countByStatus)
}

func TestChallengeSurvivesNinetySeconds(t *testing.T) {
	t.Parallel()
	f := newTwoFactorFixture(t)
	challengeToken := f.startChallenge()

	f.FakeClock.Advance(90 * time.Second)

	f.postCode(challengeToken, f.GenerateCode(totpSecret)).RequireStatus(http.StatusOK)
}

func TestChallengeExpiresAfterFifteenMinutes(t *testing.T) {
	t.Parallel()
	f := newTwoFactorFixture(t)
	challengeToken := f.startChallenge()

	f.FakeClock.Advance(15 * time.Minute)

	f.postCode(challengeToken, f.GenerateCode(totpSecret)).RequireError(http.StatusUnauthorized, "challenge_expired")
}

func TestChallengeWorksOnce(t *testing.T) {
	t.Parallel()
	f := newTwoFactorFixture(t)
	challengeToken := f.startChallenge()
	f.postCode(challengeToken, f.GenerateCode(totpSecret)).RequireStatus(http.StatusOK)

	f.FakeClock.Advance(totpPeriod)

	f.postCode(challengeToken, f.GenerateCode(totpSecret)).RequireError(http.StatusUnauthorized, "challenge_expired")
}

func TestChallengeTokenAuthenticatesNoRequest(t *testing.T) {
	t.Parallel()
	f := newTwoFactorFixture(t)

	f.NewClient(f.startChallenge(), f.workspace.ID).Get("/me").RequireError(http.StatusUnauthorized, "unauthenticated")
}

func TestChallengeTokenOpensNoSocket(t *testing.T) {
	t.Parallel()
	f := newTwoFactorFixture(t)

	_, err := f.NewClient(f.startChallenge(), f.workspace.ID).TryConnect()

	assert.ErrorContains(t, err, "unauthenticated")
}
