package report

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/riverqueue/river"
	"gorm.io/gorm"

	"terang/server/internal/database"
)

// secondDeletionDelay outlasts an upload or page rendering that was in progress when its report was deleted.
const secondDeletionDelay = 10 * time.Minute

type deleteDirectoryArgs struct {
	DirectoryKey string `json:"directoryKey"`
}

func (deleteDirectoryArgs) Kind() string { return "delete_report_directory" }

// DeleteReport removes a report or draft at once, and its files in a job that is retried while storage is down.
func (s *Service) DeleteReport(ctx context.Context, userID, reportID uuid.UUID) error {
	matchID := func(db *gorm.DB) *gorm.DB { return db.Where("id = ?", reportID) }
	deletedCount, err := s.deleteReports(ctx, database.OwnedBy(userID), matchID)
	if err == nil && deletedCount == 0 {
		return fmt.Errorf("delete report %s: %w", reportID, database.ErrNotFound)
	}
	return err
}

func (s *Service) deleteReports(ctx context.Context, scopes ...func(*gorm.DB) *gorm.DB) (deletedCount int, err error) {
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		reports, err := s.selectReports(tx.Scopes(scopes...).Scopes(database.ForUpdate).Order("id"))
		if err != nil {
			return err
		}
		for _, report := range reports {
			if err := s.deleteLockedReport(ctx, tx, &report); err != nil {
				return err
			}
		}
		deletedCount = len(reports)
		return nil
	})
	return deletedCount, err
}

func (s *Service) deleteLockedReport(ctx context.Context, tx *gorm.DB, report *Report) error {
	if err := tx.Delete(&Record{}, "id = ?", report.ID).Error; err != nil {
		return fmt.Errorf("delete report %s: %w", report.ID, err)
	}
	args := deleteDirectoryArgs{DirectoryKey: report.buildStorageKey()}
	if err := s.jobs.Enqueue(ctx, tx, args, nil); err != nil {
		return err
	}
	// River schedules by the system's time, not by s.clock.
	return s.jobs.Enqueue(ctx, tx, args, &river.InsertOpts{ScheduledAt: time.Now().Add(secondDeletionDelay)})
}

func (s *Service) deleteDirectory(ctx context.Context, job *river.Job[deleteDirectoryArgs]) error {
	return s.store.DeleteDirectory(ctx, job.Args.DirectoryKey)
}
