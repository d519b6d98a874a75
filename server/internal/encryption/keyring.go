// Package encryption encrypts files and row content at rest with AES-256-GCM.
package encryption

import (
	"crypto/aes"
	"crypto/cipher"
	"crypto/hmac"
	"crypto/sha256"
	"encoding/binary"
	"errors"
	"fmt"
)

// A ciphertext is the big-endian key id, then the GCM nonce, the encrypted bytes and the tag.
const keyIDSize = 2

// ErrInvalidCiphertext reports a ciphertext that was altered, truncated or moved from another row or file.
var ErrInvalidCiphertext = errors.New("ciphertext failed authentication")

// Keyring encrypts with its primary key and decrypts with any of its keys. It is safe for concurrent use.
type Keyring struct {
	primaryKeyID uint16
	aeadsByKeyID map[uint16]cipher.AEAD
	lookupSecret Secret
}

// NewKeyring returns a keyring whose primary key is keys[0].
// lookupSecret is independent of keys, so lookup hashes stay valid when keys rotate.
func NewKeyring(keys []Key, lookupSecret Secret) (*Keyring, error) {
	if len(keys) == 0 {
		return nil, errors.New("keys is empty")
	}
	aeadsByKeyID := make(map[uint16]cipher.AEAD, len(keys))
	for _, key := range keys {
		if _, isDuplicate := aeadsByKeyID[key.ID]; isDuplicate {
			return nil, fmt.Errorf("duplicate key id %d", key.ID)
		}
		block, err := aes.NewCipher(key.Secret[:])
		if err != nil {
			return nil, fmt.Errorf("create cipher for key id %d: %w", key.ID, err)
		}
		if aeadsByKeyID[key.ID], err = cipher.NewGCMWithRandomNonce(block); err != nil {
			return nil, fmt.Errorf("create GCM for key id %d: %w", key.ID, err)
		}
	}
	return &Keyring{primaryKeyID: keys[0].ID, aeadsByKeyID: aeadsByKeyID, lookupSecret: lookupSecret}, nil
}

// Encrypt returns a ciphertext that decrypts only with the same associatedData.
func (k *Keyring) Encrypt(plaintext, associatedData []byte) []byte {
	aead := k.aeadsByKeyID[k.primaryKeyID]
	ciphertext := make([]byte, keyIDSize, keyIDSize+len(plaintext)+aead.Overhead())
	binary.BigEndian.PutUint16(ciphertext, k.primaryKeyID)
	return aead.Seal(ciphertext, nil, plaintext, associatedData)
}

// DecryptInPlace returns the plaintext in the memory of ciphertext, which it overwrites.
func (k *Keyring) DecryptInPlace(ciphertext, associatedData []byte) ([]byte, error) {
	if len(ciphertext) < keyIDSize {
		return nil, ErrInvalidCiphertext
	}
	return k.appendPlaintext(ciphertext[keyIDSize:keyIDSize], ciphertext, associatedData)
}

// UsesPrimaryKey reports whether ciphertext carries the primary key's id.
func (k *Keyring) UsesPrimaryKey(ciphertext []byte) bool {
	return len(ciphertext) >= keyIDSize && binary.BigEndian.Uint16(ciphertext) == k.primaryKeyID
}

// ComputeLookupHash returns the HMAC-SHA-256 by which a row is found without storing value.
// namespace separates kinds of value, such as "email" and "share_token".
func (k *Keyring) ComputeLookupHash(namespace, value string) []byte {
	mac := hmac.New(sha256.New, k.lookupSecret[:])
	mac.Write([]byte(namespace + "\x00" + value))
	return mac.Sum(nil)
}

func (k *Keyring) appendPlaintext(buffer, ciphertext, associatedData []byte) ([]byte, error) {
	if len(ciphertext) < keyIDSize {
		return nil, ErrInvalidCiphertext
	}
	keyID := binary.BigEndian.Uint16(ciphertext)
	aead, isKnown := k.aeadsByKeyID[keyID]
	if !isKnown {
		return nil, fmt.Errorf("%w: key id %d is not in the keyring", ErrInvalidCiphertext, keyID)
	}
	plaintext, err := aead.Open(buffer, nil, ciphertext[keyIDSize:], associatedData)
	if err != nil {
		return nil, ErrInvalidCiphertext
	}
	return plaintext, nil
}
