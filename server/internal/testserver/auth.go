package testserver

import (
	"time"

	"github.com/pquerna/otp/totp"
	"github.com/stretchr/testify/require"

	"github.com/covedesk/covedesk/server/api"
)

// GenerateCode returns the code that an authenticator app shows for secret at the fake clock's time.
func (s *Server) GenerateCode(secret string) string {
	s.t.Helper()
	code, err := totp.GenerateCode(secret, s.Clock.Now())
	require.NoError(s.t, err)
	return code
}

// EnableTwoFactor enrolls the client's user, then advances the clock to a time step whose code is unused.
func (s *Server) EnableTwoFactor(client *Client) (secret string, recoveryCodes []string) {
	s.t.Helper()
	secret = Decode[api.TwoFactorEnrollment](client.Post("/me/two-factor/enroll", api.PasswordProof{Password: Password})).Secret
	response := client.Post("/me/two-factor/enable", api.EnrollmentConfirmation{Code: s.GenerateCode(secret)})
	s.FakeClock.Advance(30 * time.Second)
	return secret, Decode[api.RecoveryCodes](response).RecoveryCodes
}
