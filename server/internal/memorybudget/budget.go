// Package memorybudget bounds the memory that concurrent requests hold, in total and for each user.
package memorybudget

import (
	"context"
	"sync"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"
)

// Budget grants reservations in order of arrival. It is safe for concurrent use.
type Budget struct {
	totalBytes   *semaphore.Weighted
	maxUserBytes int64

	mutex          sync.Mutex
	quotasByUserID map[uuid.UUID]*userQuota
}

type userQuota struct {
	bytes *semaphore.Weighted
	// referenceCount counts the user's granted and waiting reservations.
	referenceCount int
}

// New returns a budget of maxTotalBytes, of which one user can hold maxUserBytes.
func New(maxTotalBytes, maxUserBytes int64) *Budget {
	return &Budget{
		totalBytes:     semaphore.NewWeighted(maxTotalBytes),
		maxUserBytes:   maxUserBytes,
		quotasByUserID: map[uuid.UUID]*userQuota{},
	}
}

// Reserve waits until byteCount bytes are free for userID, or until ctx ends. The caller must call release once.
func (b *Budget) Reserve(ctx context.Context, userID uuid.UUID, byteCount int64) (release func(), err error) {
	quota := b.retainQuota(userID)
	// The user's quota comes first, so that their excess requests do not queue ahead of other users.
	if err := quota.bytes.Acquire(ctx, byteCount); err != nil {
		b.releaseQuota(userID, 0)
		return nil, err
	}
	if err := b.totalBytes.Acquire(ctx, byteCount); err != nil {
		b.releaseQuota(userID, byteCount)
		return nil, err
	}
	return func() {
		b.totalBytes.Release(byteCount)
		b.releaseQuota(userID, byteCount)
	}, nil
}

func (b *Budget) retainQuota(userID uuid.UUID) *userQuota {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	quota, isFound := b.quotasByUserID[userID]
	if !isFound {
		quota = &userQuota{bytes: semaphore.NewWeighted(b.maxUserBytes)}
		b.quotasByUserID[userID] = quota
	}
	quota.referenceCount++
	return quota
}

func (b *Budget) releaseQuota(userID uuid.UUID, byteCount int64) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	quota := b.quotasByUserID[userID]
	quota.bytes.Release(byteCount)
	if quota.referenceCount--; quota.referenceCount == 0 {
		delete(b.quotasByUserID, userID)
	}
}
