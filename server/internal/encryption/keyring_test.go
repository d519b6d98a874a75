package encryption_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"terang/server/internal/encryption"
	"terang/server/test/testkeyring"
)

var (
	oldKey       = encryption.Key{ID: 1, Secret: encryption.GenerateSecret()}
	newKey       = encryption.Key{ID: 2, Secret: encryption.GenerateSecret()}
	lookupSecret = encryption.GenerateSecret()
)

func createKeyring(t *testing.T, keys ...encryption.Key) *encryption.Keyring {
	t.Helper()
	keyring, err := encryption.NewKeyring(keys, lookupSecret)
	require.NoError(t, err)
	return keyring
}

func TestKeyringDecryptsWithSecondaryKey(t *testing.T) {
	ciphertext := createKeyring(t, oldKey).Encrypt([]byte("report"), nil)

	plaintext, err := createKeyring(t, newKey, oldKey).DecryptInPlace(ciphertext, nil)

	require.NoError(t, err)
	assert.Equal(t, "report", string(plaintext))
}

func TestKeyringNamesMissingKeyID(t *testing.T) {
	ciphertext := createKeyring(t, oldKey).Encrypt([]byte("report"), nil)

	_, err := createKeyring(t, newKey).DecryptInPlace(ciphertext, nil)

	assert.ErrorContains(t, err, "key id 1 is not in the keyring")
}

func TestNewKeyringRejectsDuplicateKeyID(t *testing.T) {
	_, err := encryption.NewKeyring([]encryption.Key{oldKey, oldKey}, lookupSecret)

	assert.EqualError(t, err, "duplicate key id 1")
}

func TestLookupHashSurvivesKeyRotation(t *testing.T) {
	assert.Equal(t,
		createKeyring(t, oldKey).ComputeLookupHash("email", "a@example.com"),
		createKeyring(t, newKey).ComputeLookupHash("email", "a@example.com"))
}

func TestLookupHashDependsOnSecretNamespaceAndValue(t *testing.T) {
	keyring := createKeyring(t, oldKey)

	assert.NotContains(t, [][]byte{
		testkeyring.New(t).ComputeLookupHash("apple", "1"),
		keyring.ComputeLookupHash("google", "1"),
		keyring.ComputeLookupHash("apple", "2"),
		keyring.ComputeLookupHash("appl", "e1"),
	}, keyring.ComputeLookupHash("apple", "1"))
}
