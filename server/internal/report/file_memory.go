package report

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
)

const (
	// maxFileMemoryBytes bounds the files that the requests of one process hold at once.
	maxFileMemoryBytes = 256 << 20
	// maxUserFileMemoryBytes keeps one member's slow transfers from taking all of it.
	maxUserFileMemoryBytes = 3 * MaxFileBytes
	fileMemoryTimeout      = 30 * time.Second
)

// ReserveFileMemory waits until a request may hold a file of byteCount bytes that belongs to userID, and keeps the
// reservation until ctx ends. A file is encrypted as a whole, so it stays in memory for as long as its transfer takes.
func (s *Service) ReserveFileMemory(ctx context.Context, userID uuid.UUID, byteCount int) error {
	waitCtx, cancel := clockwork.WithTimeout(ctx, s.clock, fileMemoryTimeout)
	defer cancel()
	release, err := s.fileMemory.Reserve(waitCtx, userID, int64(byteCount))
	if err != nil {
		return fmt.Errorf("reserve %d bytes of file memory: %w", byteCount, err)
	}
	context.AfterFunc(ctx, release)
	return nil
}
