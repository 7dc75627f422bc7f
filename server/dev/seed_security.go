package main

import (
	"context"
	"time"

	"github.com/pquerna/otp/totp"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/identity"
)

func (s *seeder) seedSecurity(ctx context.Context) error {
	for _, device := range []struct {
		login    testLogin
		name     string
		platform string
		idleTime time.Duration
	}{
		{s.team.Agent, "Pixel 10", "android", 12 * time.Minute},
		{s.team.Agent, "Front desk iPad", "ios", 72 * time.Hour},
		{s.team.Admin, "iPhone 17 Pro", "ios", 2 * time.Hour},
		{s.team.Admin, "Galaxy S26", "android", 26 * time.Hour},
		{s.team.Admin, "iPad Air", "ios", 9 * 24 * time.Hour},
	} {
		s.setTime(s.now.Add(-device.idleTime))
		if _, err := s.Auth.CreateSession(ctx, device.login.User.ID, device.name, device.platform); err != nil {
			return err
		}
	}
	return s.seedTwoFactor(ctx, s.team.MFAAgent)
}

// seedTwoFactor stores the secret of dev/accounts.json directly, because an enrollment generates its own.
func (s *seeder) seedTwoFactor(ctx context.Context, login testLogin) error {
	_, err := s.DB.Exec(ctx, "UPDATE users SET encrypted_totp_secret = $1 WHERE id = $2", s.Cipher.Encrypt(login.TOTPSecret), login.User.ID)
	if err != nil {
		return err
	}
	// A past code creates the recovery codes, so that the current code remains unused.
	s.setTime(s.now.Add(-24 * time.Hour))
	code, err := totp.GenerateCode(login.TOTPSecret, s.Clock.Now())
	if err != nil {
		return err
	}
	_, err = s.Auth.RegenerateRecoveryCodes(ctx, identity.Actor{UserID: login.User.ID}, api.TwoFactorProof{Password: login.Password, Code: code})
	return err
}
