package storage

import (
	"context"
	"errors"
	"fmt"
	"strings"

	"gocloud.dev/gcerrors"
)

// temporaryFileSuffix marks a write to a directory that is in progress or was interrupted.
const temporaryFileSuffix = ".tmp"

// VisitFiles calls visit with the key of every file, until visit returns an error.
func (s *Store) VisitFiles(ctx context.Context, visit func(key string) error) error {
	return s.visitKeys(ctx, "", func(key string) error {
		if strings.HasSuffix(key, temporaryFileSuffix) {
			return nil
		}
		return visit(key)
	})
}

// ReencryptFile rewrites the file at key under the primary key, and reports whether it had to.
func (s *Store) ReencryptFile(ctx context.Context, key string) (isRewritten bool, err error) {
	ciphertext, err := s.readCiphertext(ctx, key, nil)
	if errors.Is(err, ErrNotFound) {
		return false, nil
	}
	if err != nil {
		return false, fmt.Errorf("read file %s: %w", key, err)
	}
	if s.keyring.UsesPrimaryKey(ciphertext) {
		return false, nil
	}
	data, err := s.keyring.DecryptInPlace(ciphertext, []byte(key))
	if err != nil {
		return false, fmt.Errorf("decrypt file %s: %w", key, err)
	}
	// A file that its owner deleted during the read must not come back.
	if _, err := s.bucket.Attributes(ctx, key); gcerrors.Code(err) == gcerrors.NotFound {
		return false, nil
	}
	return true, s.WriteFile(ctx, key, data)
}
