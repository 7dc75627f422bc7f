// Package signing issues and verifies the JWTs that name a session, challenge, visitor or file.
package signing

import (
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
)

// ErrExpired is returned for an authentic token that is past its expiry.
var ErrExpired = jwt.ErrTokenExpired

// Signer signs with SIGNING_KEY. A token is valid for its own audience only.
type Signer struct {
	key   []byte
	clock clockwork.Clock
}

// NewSigner returns a Signer for key.
func NewSigner(key string, clock clockwork.Clock) *Signer {
	return &Signer{key: []byte(key), clock: clock}
}

// Sign returns a token that names subjectID until expiresAt.
func (s *Signer) Sign(audience string, subjectID uuid.UUID, expiresAt time.Time) (string, error) {
	return jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		Audience:  jwt.ClaimStrings{audience},
		Subject:   subjectID.String(),
		ExpiresAt: jwt.NewNumericDate(expiresAt),
	}).SignedString(s.key)
}

// Verify returns the subject of a token that was signed for audience.
func (s *Signer) Verify(audience, token string) (uuid.UUID, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.key, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}),
		jwt.WithAudience(audience),
		jwt.WithExpirationRequired(),
		jwt.WithStrictDecoding(),
		jwt.WithTimeFunc(s.clock.Now),
	)
	if err != nil {
		return uuid.Nil, err
	}
	return uuid.Parse(claims.Subject)
}
