package auth_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/testserver"
)

const (
	disablePath    = "/me/two-factor/disable"
	regeneratePath = "/me/two-factor/recovery-codes"
)

func (f *fixture) getTwoFactorStatus() api.TwoFactorStatus {
	return testserver.Decode[api.TwoFactorStatus](f.agent.Get("/me/two-factor"))
}

func (f *fixture) postProof(path, code string) testserver.Response {
	return f.agent.Post(path, api.TwoFactorProof{Password: testserver.Password, Code: code})
}

func TestRecoveryCodeSignsInOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	_, recoveryCodes := f.EnableTwoFactor(f.agent)

	f.signInWithCode(recoveryCodes[0]).RequireStatus(http.StatusOK)

	f.signInWithCode(recoveryCodes[0]).RequireError(http.StatusBadRequest, "invalid_code")
	assert.Equal(t, 9, f.getTwoFactorStatus().RecoveryCodeCount)
}

func TestRecoveryCodeIgnoresCaseSeparatorsAndSimilarDigits(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	_, recoveryCodes := f.EnableTwoFactor(f.agent)

	for _, code := range recoveryCodes {
		typedCode := strings.ToLower(strings.NewReplacer("-", " ", "O", "0", "I", "1", "B", "8").Replace(code))

		f.signInWithCode(typedCode).RequireStatus(http.StatusOK)
	}
}

func TestWrongRecoveryCodeCountsTowardsLockout(t *testing.T) {
	t.Parallel()
	f := newTwoFactorFixture(t)
	f.postWrongCodes(4)

	f.signInWithCode("AAAA-BBBB-CCCC-DDDD").RequireError(http.StatusTooManyRequests, "mfa_locked")
}

func TestRecoveryCodesAreStoredHashed(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	_, recoveryCodes := f.EnableTwoFactor(f.agent)

	f.assertNotStored("recovery_codes", recoveryCodes[0])
	f.assertNotStored("recovery_codes", strings.ReplaceAll(recoveryCodes[0], "-", ""))
}

func TestUsingRecoveryCodeEmailsUser(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	_, recoveryCodes := f.EnableTwoFactor(f.agent)

	f.signInWithCode(recoveryCodes[0])

	assert.Contains(t, f.listEmailSubjects(), "A recovery code was used")
}

func TestRegenerationReplacesRecoveryCodes(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	secret, oldCodes := f.EnableTwoFactor(f.agent)

	newCodes := testserver.Decode[api.RecoveryCodes](f.postProof(regeneratePath, f.GenerateCode(secret))).RecoveryCodes

	f.signInWithCode(oldCodes[0]).RequireError(http.StatusBadRequest, "invalid_code")
	f.signInWithCode(newCodes[0]).RequireStatus(http.StatusOK)
}

func TestDisablingRemovesSecretAndRecoveryCodes(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	secret, _ := f.EnableTwoFactor(f.agent)

	f.postProof(disablePath, f.GenerateCode(secret)).RequireStatus(http.StatusNoContent)

	assert.Equal(t, api.TwoFactorStatus{IsEnabled: false, RecoveryCodeCount: 0}, f.getTwoFactorStatus())
}

func TestRecoveryCodeCanDisableTwoFactor(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	_, recoveryCodes := f.EnableTwoFactor(f.agent)

	f.postProof(disablePath, recoveryCodes[0]).RequireStatus(http.StatusNoContent)
}

func TestTwoFactorChangesRequirePassword(t *testing.T) {
	t.Parallel()
	f := newTwoFactorFixture(t)

	for _, path := range []string{disablePath, regeneratePath} {
		response := f.agent.Post(path, api.TwoFactorProof{Password: wrongPassword, Code: f.GenerateCode(totpSecret)})

		response.RequireError(http.StatusBadRequest, "invalid_password")
	}
}

func TestTwoFactorChangesRequireCode(t *testing.T) {
	t.Parallel()
	f := newTwoFactorFixture(t)

	for _, path := range []string{disablePath, regeneratePath} {
		f.postProof(path, wrongCode).RequireError(http.StatusBadRequest, "invalid_code")
	}
}

func TestTwoFactorChangesShareSignInLockout(t *testing.T) {
	t.Parallel()
	f := newTwoFactorFixture(t)
	f.postWrongCodes(4)

	f.postProof(disablePath, wrongCode).RequireError(http.StatusTooManyRequests, "mfa_locked")
}

func TestRegenerationEmailsUser(t *testing.T) {
	t.Parallel()
	f := newTwoFactorFixture(t)

	f.postProof(regeneratePath, f.GenerateCode(totpSecret))

	assert.Equal(t, []string{"You have new recovery codes"}, f.listEmailSubjects())
}

func TestDisablingEmailsUser(t *testing.T) {
	t.Parallel()
	f := newTwoFactorFixture(t)

	f.postProof(disablePath, f.GenerateCode(totpSecret))

	assert.Equal(t, []string{"Two-factor sign-in is off"}, f.listEmailSubjects())
}

func TestOperatorResetEmailsUser(t *testing.T) {
	t.Parallel()
	f := newTwoFactorFixture(t)

	require.NoError(t, f.Auth.ResetTwoFactor(t.Context(), f.agent.User.ID))

	assert.Equal(t, []string{"Your two-factor sign-in was reset"}, f.listEmailSubjects())
}
