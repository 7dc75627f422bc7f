package signing_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/covedesk/covedesk/server/internal/signing"
)

var subjectID = uuid.New()

func signSessionToken(t *testing.T, clock clockwork.Clock) string {
	t.Helper()
	token, err := signing.NewSigner("key", clock).Sign("session", subjectID, clock.Now().Add(time.Hour))
	require.NoError(t, err)
	return token
}

func TestVerifyReturnsSubject(t *testing.T) {
	clock := clockwork.NewFakeClock()

	actualID, err := signing.NewSigner("key", clock).Verify("session", signSessionToken(t, clock))

	require.NoError(t, err)
	assert.Equal(t, subjectID, actualID)
}

func TestVerifyRefusesAnotherAudience(t *testing.T) {
	clock := clockwork.NewFakeClock()

	_, err := signing.NewSigner("key", clock).Verify("visitor", signSessionToken(t, clock))

	assert.Error(t, err)
}

func TestVerifyRefusesAnotherKey(t *testing.T) {
	clock := clockwork.NewFakeClock()

	_, err := signing.NewSigner("other key", clock).Verify("session", signSessionToken(t, clock))

	assert.Error(t, err)
}

func TestVerifyRefusesExpiredToken(t *testing.T) {
	clock := clockwork.NewFakeClock()
	token := signSessionToken(t, clock)
	clock.Advance(time.Hour)

	_, err := signing.NewSigner("key", clock).Verify("session", token)

	assert.ErrorIs(t, err, signing.ErrExpired)
}
