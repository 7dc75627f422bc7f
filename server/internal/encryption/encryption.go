// Package encryption protects stored secrets with AES-256-GCM.
package encryption

import (
	"crypto/aes"
	"crypto/cipher"
	"crypto/sha256"
	"fmt"
)

// Cipher encrypts and decrypts with a key derived from ENCRYPTION_KEY.
type Cipher struct {
	aead cipher.AEAD
}

// NewCipher returns a Cipher for key.
func NewCipher(key string) (*Cipher, error) {
	derivedKey := sha256.Sum256([]byte(key))
	block, err := aes.NewCipher(derivedKey[:])
	if err != nil {
		return nil, fmt.Errorf("create AES cipher: %w", err)
	}
	aead, err := cipher.NewGCMWithRandomNonce(block)
	if err != nil {
		return nil, fmt.Errorf("create GCM cipher: %w", err)
	}
	return &Cipher{aead: aead}, nil
}

// Encrypt returns the ciphertext of secret, with its nonce.
func (c *Cipher) Encrypt(secret string) []byte {
	return c.aead.Seal(nil, nil, []byte(secret), nil)
}

// Decrypt reverses Encrypt.
func (c *Cipher) Decrypt(ciphertext []byte) (string, error) {
	secret, err := c.aead.Open(nil, nil, ciphertext, nil)
	if err != nil {
		return "", fmt.Errorf("stored secret does not decrypt with ENCRYPTION_KEY: %w", err)
	}
	return string(secret), nil
}
