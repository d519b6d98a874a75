// Package storage keeps encrypted files in a directory or an S3-compatible bucket.
package storage

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net/url"
	"os"
	"path"
	"path/filepath"
	"slices"

	"github.com/google/uuid"
	"gocloud.dev/blob"
	"gocloud.dev/blob/fileblob"
	"gocloud.dev/blob/s3blob"
	"gocloud.dev/gcerrors"

	"terang/server/internal/encryption"
)

var (
	// ErrNotFound reports a key with no file.
	ErrNotFound = errors.New("file not found")
	// ErrUnavailable reports storage that is full, unreachable or refusing requests.
	ErrUnavailable = errors.New("storage unavailable")
)

// Store reads and writes whole files. A file's key is the associated data of its ciphertext.
type Store struct {
	bucket  *blob.Bucket
	keyring *encryption.Keyring
	// rootDirectory is empty for an S3 bucket.
	rootDirectory string
}

// BuildKey returns "<userID>/<segments...>". Account deletion relies on every key starting with its owner's id.
func BuildKey(userID uuid.UUID, segments ...string) string {
	return path.Join(userID.String(), path.Join(segments...))
}

// Open returns the store at storageURL: file:///absolute/directory or s3://bucket?region=...
func Open(ctx context.Context, storageURL string, keyring *encryption.Keyring) (*Store, error) {
	parsedURL, err := url.Parse(storageURL)
	if err != nil {
		return nil, fmt.Errorf("parse storage URL: %w", err)
	}
	store := &Store{keyring: keyring}
	switch {
	case parsedURL.Scheme == s3blob.Scheme:
		store.bucket, err = blob.OpenBucket(ctx, storageURL)
	case parsedURL.Scheme == fileblob.Scheme && parsedURL.Host == "" && path.IsAbs(parsedURL.Path):
		store.rootDirectory = filepath.Clean(parsedURL.Path)
		store.bucket, err = fileblob.OpenBucket(store.rootDirectory, &fileblob.Options{
			CreateDir: true, DirFileMode: 0o700, NoTempDir: true, Metadata: fileblob.MetadataDontWrite,
		})
	default:
		err = errors.New("URL must be file:///absolute/directory or s3://bucket")
	}
	if err != nil {
		return nil, fmt.Errorf("open storage %s: %w", parsedURL.Redacted(), err)
	}
	return store, nil
}

// Close releases the store's resources.
func (s *Store) Close() error {
	return s.bucket.Close()
}

// CheckAccess returns ErrUnavailable unless the directory or bucket exists and answers.
func (s *Store) CheckAccess(ctx context.Context) error {
	var err error
	if s.rootDirectory != "" {
		_, err = os.Stat(s.rootDirectory)
	} else {
		_, _, err = s.bucket.ListPage(ctx, blob.FirstPageToken, 1, nil)
	}
	if err != nil {
		return fmt.Errorf("%w: %w", ErrUnavailable, err)
	}
	return nil
}

// WriteFile atomically creates or replaces the file at key. The file is durable when WriteFile returns.
func (s *Store) WriteFile(ctx context.Context, key string, data []byte) error {
	if err := s.writeDurably(ctx, key, s.keyring.Encrypt(data, []byte(key))); err != nil {
		return fmt.Errorf("write file %s: %w: %w", key, ErrUnavailable, err)
	}
	return nil
}

// ReadFile returns the decrypted file at key, or ErrNotFound.
func (s *Store) ReadFile(ctx context.Context, key string) ([]byte, error) {
	return s.ReadFileWithBuffer(ctx, key, nil)
}

// ReadFileWithBuffer is ReadFile in the memory of buffer, if its capacity holds the ciphertext.
func (s *Store) ReadFileWithBuffer(ctx context.Context, key string, buffer []byte) ([]byte, error) {
	ciphertext, err := s.readCiphertext(ctx, key, buffer)
	if err != nil {
		return nil, fmt.Errorf("read file %s: %w", key, err)
	}
	data, err := s.keyring.DecryptInPlace(ciphertext, []byte(key))
	if err != nil {
		return nil, fmt.Errorf("decrypt file %s: %w", key, err)
	}
	return data, nil
}

// DeleteFile removes the file at key. A missing file is not an error.
func (s *Store) DeleteFile(ctx context.Context, key string) error {
	if err := s.bucket.Delete(ctx, key); err != nil && gcerrors.Code(err) != gcerrors.NotFound {
		return fmt.Errorf("delete file %s: %w", key, err)
	}
	return nil
}

// DeleteDirectory removes every file whose key starts with directoryKey and a slash. It is idempotent.
func (s *Store) DeleteDirectory(ctx context.Context, directoryKey string) error {
	if !filepath.IsLocal(directoryKey) || path.Clean(directoryKey) == "." {
		return fmt.Errorf("directoryKey %q is not below the storage root", directoryKey)
	}
	if s.rootDirectory != "" {
		// Without its root, the files are out of reach rather than gone.
		if err := s.CheckAccess(ctx); err != nil {
			return err
		}
		// fileblob would leave the empty directories, whose names are user and report ids.
		return os.RemoveAll(filepath.Join(s.rootDirectory, directoryKey))
	}
	return s.visitKeys(ctx, directoryKey+"/", func(key string) error { return s.DeleteFile(ctx, key) })
}

func (s *Store) readCiphertext(ctx context.Context, key string, buffer []byte) ([]byte, error) {
	reader, err := s.bucket.NewReader(ctx, key, nil)
	if gcerrors.Code(err) == gcerrors.NotFound {
		return nil, ErrNotFound
	}
	if err != nil {
		return nil, fmt.Errorf("%w: %w", ErrUnavailable, err)
	}
	ciphertext := slices.Grow(buffer[:0], int(reader.Size()))[:reader.Size()]
	_, err = io.ReadFull(reader, ciphertext)
	return ciphertext, errors.Join(err, reader.Close())
}

func (s *Store) visitKeys(ctx context.Context, prefix string, visit func(key string) error) error {
	objects := s.bucket.List(&blob.ListOptions{Prefix: prefix})
	for {
		object, err := objects.Next(ctx)
		if errors.Is(err, io.EOF) {
			return nil
		}
		if err != nil {
			return fmt.Errorf("list files with prefix %q: %w", prefix, err)
		}
		if err := visit(object.Key); err != nil {
			return err
		}
	}
}
