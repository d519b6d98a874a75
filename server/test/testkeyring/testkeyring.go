// Package testkeyring provides encryption keys for tests.
package testkeyring

import (
	"testing"

	"github.com/stretchr/testify/require"

	"terang/server/internal/encryption"
)

// New returns a keyring with random secrets.
func New(tb testing.TB) *encryption.Keyring {
	tb.Helper()
	keys := []encryption.Key{{ID: 1, Secret: encryption.GenerateSecret()}}
	keyring, err := encryption.NewKeyring(keys, encryption.GenerateSecret())
	require.NoError(tb, err)
	return keyring
}
