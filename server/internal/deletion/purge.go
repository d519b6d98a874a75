package deletion

import (
	"context"
	"fmt"
	"log/slog"
	"math"
	"time"

	"github.com/google/uuid"
	"github.com/riverqueue/river"
	"gorm.io/gorm"

	"terang/server/internal/account"
	"terang/server/internal/database"
	"terang/server/internal/storage"
)

const (
	// secondPurgeDelay exceeds the timeouts of an upload and of a job. One that was in flight during the first
	// purge cannot insert a row, because of the foreign keys, but can still write a file.
	secondPurgeDelay = time.Hour
	maxRetryDelay    = time.Hour
)

type purgeArgs struct {
	UserID uuid.UUID `json:"userId"`
}

func (purgeArgs) Kind() string { return "purge_account" }

// InsertOpts sets River's largest attempt count, because a discarded purge would keep the data for good.
func (purgeArgs) InsertOpts() river.InsertOpts {
	return river.InsertOpts{MaxAttempts: math.MaxInt16}
}

func enqueuePurges(ctx context.Context, tx *gorm.DB, jobs *database.Jobs, userID uuid.UUID) error {
	args := purgeArgs{UserID: userID}
	if err := jobs.Enqueue(ctx, tx, args, nil); err != nil {
		return err
	}
	// River schedules by the real clock.
	return jobs.Enqueue(ctx, tx, args, &river.InsertOpts{ScheduledAt: time.Now().Add(secondPurgeDelay)})
}

type purgeWorker struct {
	river.WorkerDefaults[purgeArgs]
	db     *gorm.DB
	store  *storage.Store
	logger *slog.Logger
}

// Work is idempotent. Deleting the user's row cascades to every table that holds their data.
func (w *purgeWorker) Work(ctx context.Context, job *river.Job[purgeArgs]) error {
	userID := job.Args.UserID
	// A restored backup holds the accounts deleted since it was made. This line is the only record of them.
	w.logger.InfoContext(ctx, "purging account", slog.Any("user_id", userID))
	if err := w.db.WithContext(ctx).Delete(&account.UserRecord{}, "id = ?", userID).Error; err != nil {
		return fmt.Errorf("delete user %s: %w", userID, err)
	}
	return w.store.DeleteDirectory(ctx, storage.BuildKey(userID))
}

// NextRetry backs off quadratically up to maxRetryDelay; River's default would reach days.
func (*purgeWorker) NextRetry(job *river.Job[purgeArgs]) time.Time {
	return time.Now().Add(min(time.Duration(job.Attempt*job.Attempt)*time.Second, maxRetryDelay))
}
