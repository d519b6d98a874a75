package report

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/riverqueue/river"
	"gorm.io/gorm"

	"terang/server/internal/database"
)

const (
	// OCR has its own queue, so that a text PDF never waits behind photos.
	textQueue        = "report_text"
	recognitionQueue = "report_ocr"
	textWorkerCount  = 4
	// recognitionWorkerCount lets one photo pass a ten-page report. The document reader bounds the CPU that they use.
	recognitionWorkerCount = 2

	cleanupInterval = 30 * time.Second
)

type cleanUpReportsArgs struct{}

func (cleanUpReportsArgs) Kind() string { return "clean_up_reports" }

// InsertOpts disables retries, since the next interval repeats the work.
func (cleanUpReportsArgs) InsertOpts() river.InsertOpts { return river.InsertOpts{MaxAttempts: 1} }

// RegisterJobs adds the queues, workers and periodic job of reports.
func (s *Service) RegisterJobs() error {
	database.AddWorker(s.jobs, &extractionWorker{service: s})
	database.AddWorker(s.jobs, river.WorkFunc(s.deleteDirectory))
	database.AddWorker(s.jobs, river.WorkFunc(s.cleanUpReports))
	s.jobs.AddPeriodicJob(cleanupInterval, cleanUpReportsArgs{})
	return errors.Join(s.jobs.AddQueue(textQueue, textWorkerCount), s.jobs.AddQueue(recognitionQueue, recognitionWorkerCount))
}

func (s *Service) cleanUpReports(ctx context.Context, _ *river.Job[cleanUpReportsArgs]) error {
	_, err := s.deleteReports(ctx, s.matchExpiredDrafts)
	return errors.Join(err, s.failOrphanedReports(ctx))
}

// failOrphanedReports ends the processing of reports whose job has used its last attempt. No worker code runs
// when that attempt dies with its process.
func (s *Service) failOrphanedReports(ctx context.Context) error {
	var orphans []Record
	err := s.db.WithContext(ctx).Select("id", "user_id").Where("status = ?", StatusProcessing).
		Where(`NOT EXISTS (
			SELECT FROM river_job
			WHERE kind = ? AND finalized_at IS NULL AND args @> jsonb_build_object('reportId', reports.id)
		)`, extractReportArgs{}.Kind()).
		Find(&orphans).Error
	if err != nil {
		return fmt.Errorf("select orphaned reports: %w", err)
	}
	var errs []error
	for _, orphan := range orphans {
		_, err := s.modifyReport(ctx, orphan.UserID, orphan.ID, func(_ *gorm.DB, report *Report) error {
			if report.Status == StatusProcessing {
				report.applyExtraction(nil, newFailedExtraction(ErrorCodeProcessingFailed), s.getToday())
			}
			return nil
		})
		if !errors.Is(err, database.ErrNotFound) && !errors.Is(err, errReportDamaged) {
			errs = append(errs, err)
		}
	}
	return errors.Join(errs...)
}
