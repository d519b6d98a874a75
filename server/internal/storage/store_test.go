package storage_test

import (
	"context"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"terang/server/internal/encryption"
	"terang/server/internal/storage"
	"terang/server/test/testbucket"
	"terang/server/test/testkeyring"
)

var fileData = []byte("%PDF-1.7 Glucose 130 mg/dL")

func openStore(t *testing.T, storageURL string) *storage.Store {
	t.Helper()
	store, err := storage.Open(t.Context(), storageURL, testkeyring.New(t))
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, store.Close()) })
	return store
}

func openDirectoryWithFile(t *testing.T) (store *storage.Store, directory string) {
	t.Helper()
	directory = t.TempDir()
	store = openStore(t, "file://"+directory)
	require.NoError(t, store.WriteFile(t.Context(), "user/file", fileData))
	return store, directory
}

func runOnEachBackend(t *testing.T, test func(t *testing.T, store *storage.Store)) {
	t.Run("directory", func(t *testing.T) { test(t, openStore(t, "file://"+t.TempDir())) })
	t.Run("s3", func(t *testing.T) { test(t, openStore(t, testbucket.Start(t))) })
}

func listKeys(t *testing.T, store *storage.Store) (keys []string) {
	t.Helper()
	require.NoError(t, store.VisitFiles(t.Context(), func(key string) error {
		keys = append(keys, key)
		return nil
	}))
	return keys
}

func TestReadFileReturnsLatestWrite(t *testing.T) {
	runOnEachBackend(t, func(t *testing.T, store *storage.Store) {
		require.NoError(t, store.WriteFile(t.Context(), "user/report/file", []byte("replaced")))
		require.NoError(t, store.WriteFile(t.Context(), "user/report/file", fileData))

		data, err := store.ReadFile(t.Context(), "user/report/file")

		require.NoError(t, err)
		assert.Equal(t, fileData, data)
	})
}

func TestWriteFileStoresLargestUpload(t *testing.T) {
	const maxUploadBytes = 20 << 20
	runOnEachBackend(t, func(t *testing.T, store *storage.Store) {
		require.NoError(t, store.WriteFile(t.Context(), "user/file", make([]byte, maxUploadBytes)))

		data, err := store.ReadFile(t.Context(), "user/file")

		require.NoError(t, err)
		assert.Len(t, data, maxUploadBytes)
	})
}

func TestReadFileReportsMissingFile(t *testing.T) {
	runOnEachBackend(t, func(t *testing.T, store *storage.Store) {
		_, err := store.ReadFile(t.Context(), "user/file")

		assert.ErrorIs(t, err, storage.ErrNotFound)
	})
}

func TestDeleteFileIsIdempotent(t *testing.T) {
	runOnEachBackend(t, func(t *testing.T, store *storage.Store) {
		require.NoError(t, store.WriteFile(t.Context(), "user/file", fileData))

		require.NoError(t, store.DeleteFile(t.Context(), "user/file"))
		require.NoError(t, store.DeleteFile(t.Context(), "user/file"))

		assert.Empty(t, listKeys(t, store))
	})
}

func TestDeleteDirectoryKeepsDirectoryWithLongerName(t *testing.T) {
	runOnEachBackend(t, func(t *testing.T, store *storage.Store) {
		for _, key := range []string{"user/a/file", "user/b/file", "user2/file"} {
			require.NoError(t, store.WriteFile(t.Context(), key, fileData))
		}

		require.NoError(t, store.DeleteDirectory(t.Context(), "user"))

		assert.Equal(t, []string{"user2/file"}, listKeys(t, store))
	})
}

func TestCheckAccessAcceptsEmptyStore(t *testing.T) {
	runOnEachBackend(t, func(t *testing.T, store *storage.Store) {
		assert.NoError(t, store.CheckAccess(t.Context()))
	})
}

func TestDeleteDirectoryRefusesRoot(t *testing.T) {
	store, _ := openDirectoryWithFile(t)
	for _, directoryKey := range []string{"", ".", "user/.."} {
		assert.ErrorContains(t, store.DeleteDirectory(t.Context(), directoryKey), "not below the storage root")
	}
}

func TestInterruptedWriteKeepsPreviousFile(t *testing.T) {
	store, _ := openDirectoryWithFile(t)
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	require.Error(t, store.WriteFile(ctx, "user/file", []byte("interrupted")))

	data, err := store.ReadFile(t.Context(), "user/file")
	require.NoError(t, err)
	assert.Equal(t, fileData, data)
}

func TestWriteFileReportsUnwritableDirectory(t *testing.T) {
	store, _ := openDirectoryWithFile(t)

	assert.ErrorIs(t, store.WriteFile(t.Context(), "user/file/nested", fileData), storage.ErrUnavailable)
}

func TestWriteFileEncryptsData(t *testing.T) {
	_, directory := openDirectoryWithFile(t)

	stored, err := os.ReadFile(filepath.Join(directory, "user/file"))

	require.NoError(t, err)
	assert.NotContains(t, string(stored), "Glucose")
}

func TestReadFileRefusesTruncatedFile(t *testing.T) {
	store, directory := openDirectoryWithFile(t)
	require.NoError(t, os.Truncate(filepath.Join(directory, "user/file"), 40))

	_, err := store.ReadFile(t.Context(), "user/file")

	assert.ErrorIs(t, err, encryption.ErrInvalidCiphertext)
}

func TestReadFileRefusesFileMovedFromAnotherUser(t *testing.T) {
	store, directory := openDirectoryWithFile(t)
	require.NoError(t, os.Rename(filepath.Join(directory, "user"), filepath.Join(directory, "other")))

	_, err := store.ReadFile(t.Context(), "other/file")

	assert.ErrorIs(t, err, encryption.ErrInvalidCiphertext)
}

func TestOpenRejectsUnsupportedURL(t *testing.T) {
	for _, storageURL := range []string{"/var/lib/terang", "file://relative/directory", "mem://"} {
		_, err := storage.Open(t.Context(), storageURL, testkeyring.New(t))
		assert.ErrorContains(t, err, "must be file:///absolute/directory or s3://bucket")
	}
}

func TestDeleteDirectoryFailsWhileRootIsMissing(t *testing.T) {
	store, directory := openDirectoryWithFile(t)
	require.NoError(t, os.Rename(directory, filepath.Join(t.TempDir(), "unmounted")))

	assert.ErrorIs(t, store.DeleteDirectory(t.Context(), "user"), storage.ErrUnavailable)
}
