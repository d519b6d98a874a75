package encryption

import (
	"crypto/rand"
	"encoding/base64"
	"errors"
	"strconv"
	"strings"
)

// Secret is 256 bits of key material.
type Secret [32]byte

// GenerateSecret returns a random secret.
func GenerateSecret() Secret {
	var secret Secret
	rand.Read(secret[:])
	return secret
}

// UnmarshalText parses standard base64. Its error never quotes text.
func (s *Secret) UnmarshalText(text []byte) error {
	decoded, err := base64.StdEncoding.DecodeString(strings.TrimSpace(string(text)))
	if err != nil || len(decoded) != len(s) {
		return errors.New("secret must be 32 bytes in base64, as printed by `openssl rand -base64 32`")
	}
	*s = Secret(decoded)
	return nil
}

// Key is an encryption key. Every ciphertext carries the ID of the key that encrypted it.
type Key struct {
	ID     uint16
	Secret Secret
}

// UnmarshalText parses "<id>:<base64 secret>". Its error never quotes text.
func (k *Key) UnmarshalText(text []byte) error {
	idText, secretText, _ := strings.Cut(strings.TrimSpace(string(text)), ":")
	id, err := strconv.ParseUint(idText, 10, 16)
	if err != nil {
		return errors.New("key must be <id>:<base64 secret>, with an id from 0 to 65535")
	}
	k.ID = uint16(id)
	return k.Secret.UnmarshalText([]byte(secretText))
}
