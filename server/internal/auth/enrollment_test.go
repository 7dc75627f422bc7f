package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/pquerna/otp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/testserver"
)

func (f *fixture) postEnrollment(password string) testserver.Response {
	return f.agent.Post("/me/two-factor/enroll", api.PasswordProof{Password: password})
}

func (f *fixture) startEnrollment() api.TwoFactorEnrollment {
	return testserver.Decode[api.TwoFactorEnrollment](f.postEnrollment(testserver.Password))
}

func confirmEnrollment(client *testserver.Client, code string) testserver.Response {
	return client.Post("/me/two-factor/enable", api.EnrollmentConfirmation{Code: code})
}

func TestEnrollmentRequiresPassword(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.postEnrollment(wrongPassword).RequireError(http.StatusBadRequest, "invalid_password")
}

func TestEnrollmentLinkNamesProductAccountAndSecret(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	enrollment := f.startEnrollment()

	key, err := otp.NewKeyFromURL(enrollment.OtpauthURL)
	require.NoError(t, err)
	assert.Equal(t, []string{"totp", "Covedesk", f.email, enrollment.Secret}, []string{key.Type(), key.Issuer(), key.AccountName(), key.Secret()})
}

func TestUnconfirmedEnrollmentLeavesTwoFactorOff(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.startEnrollment()

	assert.False(t, f.getTwoFactorStatus().IsEnabled)
}

func TestConfirmedEnrollmentMakesSecretTheSecondFactor(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	secret, _ := f.EnableTwoFactor(f.agent)

	f.signInWithCode(f.GenerateCode(secret)).RequireStatus(http.StatusOK)
}

func TestEnrollmentGivesTenRecoveryCodes(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	_, recoveryCodes := f.EnableTwoFactor(f.agent)

	assert.Len(t, recoveryCodes, 10)
	assert.Equal(t, api.TwoFactorStatus{IsEnabled: true, RecoveryCodeCount: 10}, f.getTwoFactorStatus())
}

func TestEnrollmentSurvivesWrongCode(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	secret := f.startEnrollment().Secret

	confirmEnrollment(f.agent, "12345").RequireError(http.StatusBadRequest, "invalid_code")

	confirmEnrollment(f.agent, f.GenerateCode(secret)).RequireStatus(http.StatusOK)
}

func TestEnrollmentCodeCannotBeReusedToSignIn(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	code := f.GenerateCode(f.startEnrollment().Secret)

	confirmEnrollment(f.agent, code).RequireStatus(http.StatusOK)

	f.signInWithCode(code).RequireError(http.StatusBadRequest, "code_already_used")
}

func TestEnrollmentExpiresAfterThirtyMinutes(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	secret := f.startEnrollment().Secret

	f.FakeClock.Advance(30 * time.Minute)

	confirmEnrollment(f.agent, f.GenerateCode(secret)).RequireError(http.StatusConflict, "enrollment_expired")
}

func TestAnotherSessionCannotConfirmEnrollment(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	secret := f.startEnrollment().Secret

	confirmEnrollment(f.addDevice(), f.GenerateCode(secret)).RequireError(http.StatusConflict, "enrollment_expired")
}

func TestEnrollmentCannotReplaceActiveSecret(t *testing.T) {
	t.Parallel()
	f := newTwoFactorFixture(t)

	f.postEnrollment(testserver.Password).RequireError(http.StatusConflict, "two_factor_enabled")
}

func TestUnconfirmedSecretIsStoredEncrypted(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	secret := f.startEnrollment().Secret

	f.assertNotStored("two_factor_enrollments", secret)
}

func TestConfirmedSecretIsStoredEncrypted(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	secret, _ := f.EnableTwoFactor(f.agent)

	f.assertNotStored("users", secret)
}

func TestEnablingTwoFactorEmailsUser(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.EnableTwoFactor(f.agent)

	assert.Contains(t, f.listEmailSubjects(), "Two-factor sign-in is on")
}
