package storage

import (
	"context"
	"errors"
	"os"
	"path"

	"gocloud.dev/blob"
)

// writeDurably adds the fsync calls that fileblob omits: on the temporary file before its rename, and on the
// directories after it. S3 acknowledges a write only once it is durable.
func (s *Store) writeDurably(ctx context.Context, key string, ciphertext []byte) error {
	ctx, abortWrite := context.WithCancel(ctx)
	defer abortWrite()

	var temporaryFile *os.File
	writer, err := s.bucket.NewWriter(ctx, key, &blob.WriterOptions{
		ContentType: "application/octet-stream",
		BeforeWrite: func(as func(any) bool) error {
			as(&temporaryFile)
			return nil
		},
	})
	if err != nil {
		return err
	}
	if _, err = writer.Write(ciphertext); err == nil && temporaryFile != nil {
		err = temporaryFile.Sync()
	}
	if err != nil {
		abortWrite() // Close then discards the partial file.
		_ = writer.Close()
		return err
	}
	if err := writer.Close(); err != nil || temporaryFile == nil {
		return err
	}
	return s.syncParentDirectories(key)
}

func (s *Store) syncParentDirectories(key string) error {
	for name := key; name != "."; {
		name = path.Dir(name)
		directory, err := os.OpenInRoot(s.rootDirectory, name)
		if err != nil {
			return err
		}
		if err := errors.Join(directory.Sync(), directory.Close()); err != nil {
			return err
		}
	}
	return nil
}
