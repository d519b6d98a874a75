package keyrotation_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"terang/server/internal/app"
	"terang/server/internal/encryption"
	"terang/server/internal/keyrotation"
	"terang/server/test/memberfixture"
	"terang/server/test/testserver"
)

var newKey = encryption.Key{ID: 2, Secret: encryption.GenerateSecret()}

func startWithKeys(t *testing.T, server *testserver.Server, keys ...encryption.Key) *testserver.Server {
	t.Helper()
	return server.StartPeer(t, testserver.WithoutWorkers, func(options *app.Options) {
		options.Config.EncryptionKeys, options.Config.PublicURL = keys, server.Config.PublicURL
	})
}

func prepareRotation(t *testing.T, server *testserver.Server) keyrotation.Rotation {
	t.Helper()
	peer := startWithKeys(t, server, newKey, server.Config.EncryptionKeys[0])
	return keyrotation.Rotation{DB: peer.DB, Store: peer.Store, Keyring: peer.Keyring, Logger: peer.Logger}
}

func TestRotationMakesEveryRecordReadableWithoutOldKey(t *testing.T) {
	server := testserver.Start(t)
	member := server.SignIn(t, "member@example.com")
	records := memberfixture.CreateRecords(t, member)
	expected := records.ReadAll(t, member)

	_, err := prepareRotation(t, server).Run(t.Context())

	require.NoError(t, err)
	assert.Equal(t, expected, records.ReadAll(t, startWithKeys(t, server, newKey).SignIn(t, "member@example.com")))
}

func TestRepeatedRotationRewritesNothing(t *testing.T) {
	server := testserver.Start(t)
	memberfixture.CreateRecords(t, server.SignIn(t, "member@example.com"))
	rotation := prepareRotation(t, server)
	_, err := rotation.Run(t.Context())
	require.NoError(t, err)

	summary, err := rotation.Run(t.Context())

	require.NoError(t, err)
	assert.Zero(t, summary)
}

func TestRotationCoversRowsBeyondFirstBatch(t *testing.T) {
	const userCount = 1001
	server := testserver.Start(t)
	require.NoError(t, server.DB.Transaction(func(tx *gorm.DB) error {
		for range userCount {
			_, err := server.Accounts.CreateUser(tx, "apple:subject", "")
			require.NoError(t, err)
		}
		return nil
	}))

	summary, err := prepareRotation(t, server).Run(t.Context())

	require.NoError(t, err)
	assert.Equal(t, keyrotation.Summary{RowCount: userCount}, summary)
}

func TestRotationContinuesPastTamperedRowAndFails(t *testing.T) {
	server := testserver.Start(t)
	server.SignIn(t, "tampered@example.com")
	require.NoError(t, server.DB.Exec("UPDATE users SET ciphertext = ciphertext || 'x'::bytea").Error)
	server.SignIn(t, "intact@example.com")

	summary, err := prepareRotation(t, server).Run(t.Context())

	require.ErrorContains(t, err, "could not be decrypted")
	assert.Equal(t, keyrotation.Summary{RowCount: 1, UndecryptableCount: 1}, summary)
}
