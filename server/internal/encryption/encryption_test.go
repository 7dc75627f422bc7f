package encryption_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/covedesk/covedesk/server/internal/encryption"
)

func newCipher(t *testing.T, key string) *encryption.Cipher {
	t.Helper()
	cipher, err := encryption.NewCipher(key)
	require.NoError(t, err)
	return cipher
}

func TestDecryptReversesEncrypt(t *testing.T) {
	secret, err := newCipher(t, "key").Decrypt(newCipher(t, "key").Encrypt("secret"))

	require.NoError(t, err)
	assert.Equal(t, "secret", secret)
}

func TestDecryptWithAnotherKeyNamesTheVariable(t *testing.T) {
	_, err := newCipher(t, "other key").Decrypt(newCipher(t, "key").Encrypt("secret"))

	assert.ErrorContains(t, err, "ENCRYPTION_KEY")
}
