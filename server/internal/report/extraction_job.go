package report

import (
	"context"
	"errors"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/riverqueue/river"
	"gorm.io/gorm"

	"terang/server/internal/account"
	"terang/server/internal/database"
	"terang/server/internal/document"
	"terang/server/internal/extraction"
)

const (
	// maxExtractionAttempts spans about 100 seconds of River's backoff, which covers a brief outage of storage.
	maxExtractionAttempts = 4
	// readPagesTimeout leaves a repeated attempt enough time to record that it timed out.
	readPagesTimeout = database.DefaultJobTimeout * 9 / 10
)

// firstAttemptTimeoutsByQueue are short, because the job of a killed process is retried only after its timeout.
// A document that needs longer gets database.DefaultJobTimeout in its next attempt.
var firstAttemptTimeoutsByQueue = map[string]time.Duration{textQueue: database.MinJobTimeout, recognitionQueue: time.Minute}

type extractReportArgs struct {
	UserID   uuid.UUID `json:"userId"`
	ReportID uuid.UUID `json:"reportId"`
}

func (extractReportArgs) Kind() string { return "extract_report" }

// RetryExtraction extracts a report again, unless that is already in progress.
func (s *Service) RetryExtraction(ctx context.Context, user account.User, reportID uuid.UUID) (*Interpreted, error) {
	report, err := s.modifyReport(ctx, user.ID, reportID, func(tx *gorm.DB, report *Report) error {
		switch report.Status {
		case StatusUploading:
			return ErrIsDraft
		case StatusProcessing:
			return nil
		default:
			return s.startExtraction(ctx, tx, report)
		}
	})
	if err != nil {
		return nil, err
	}
	return InterpretReport(s.catalogue, user, report), nil
}

func (s *Service) startExtraction(ctx context.Context, tx *gorm.DB, report *Report) error {
	report.Status = StatusProcessing
	queue := textQueue
	if slices.ContainsFunc(report.Files, func(file File) bool { return file.ContentType != document.ContentTypePDF }) {
		queue = recognitionQueue
	}
	return s.enqueueExtraction(ctx, tx, extractReportArgs{UserID: report.UserID, ReportID: report.ID}, queue)
}

func (s *Service) enqueueExtraction(ctx context.Context, tx *gorm.DB, args extractReportArgs, queue string) error {
	return s.jobs.Enqueue(ctx, tx, args, &river.InsertOpts{Queue: queue, MaxAttempts: maxExtractionAttempts})
}

type extractionWorker struct {
	river.WorkerDefaults[extractReportArgs]
	service *Service
}

func (*extractionWorker) Timeout(job *river.Job[extractReportArgs]) time.Duration {
	if job.Attempt == 1 {
		return firstAttemptTimeoutsByQueue[job.Queue]
	}
	return database.DefaultJobTimeout
}

func (w *extractionWorker) Work(ctx context.Context, job *river.Job[extractReportArgs]) error {
	switch err := w.service.extractReport(ctx, job); {
	case errors.Is(err, database.ErrNotFound):
		return nil // The report was deleted.
	case errors.Is(err, document.ErrRecognitionNeeded):
		// Only reading a PDF shows that it is a scan, so every PDF starts on the text queue.
		return w.service.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
			return w.service.enqueueExtraction(ctx, tx, job.Args, recognitionQueue)
		})
	default:
		return err
	}
}

func (s *Service) extractReport(ctx context.Context, job *river.Job[extractReportArgs]) error {
	userID, reportID := job.Args.UserID, job.Args.ReportID
	initial, err := s.selectReport(s.db.WithContext(ctx), userID, reportID)
	if err != nil || initial.Status != StatusProcessing {
		return err
	}
	pages, extracted, err := s.readFiles(ctx, &initial, job)
	if err != nil {
		return err
	}
	// The member may have edited the report meanwhile, so the outcome is merged into its current content.
	_, err = s.modifyReport(ctx, userID, reportID, func(_ *gorm.DB, report *Report) error {
		if report.DirectoryID != initial.DirectoryID {
			return errReportReplaced
		}
		report.applyExtraction(pages, extracted, s.getToday())
		return nil
	})
	return err
}

// readFiles returns an error only if another attempt is worthwhile. Any other failure is a failed extraction,
// so that the member is not kept waiting.
func (s *Service) readFiles(
	ctx context.Context, report *Report, job *river.Job[extractReportArgs],
) ([]document.Page, extraction.Report, error) {
	contents := make([][]byte, len(report.Files))
	for index, file := range report.Files {
		if file.IsDamaged() {
			return nil, newFailedExtraction(file.getUnreadableErrorCode()), nil
		}
		var err error
		if contents[index], err = s.store.ReadFile(ctx, report.buildViewableKey(file)); err != nil {
			return nil, extraction.Report{}, err
		}
	}
	readCtx, cancel := context.WithTimeout(ctx, readPagesTimeout)
	defer cancel()
	readPages := s.reader.ReadPages
	if job.Queue == textQueue {
		readPages = s.reader.ReadTextPages
	}
	pages, err := readPages(readCtx, contents...)
	switch {
	case err == nil:
		return pages, s.extractor.ExtractReport(pages), nil
	case ctx.Err() != nil:
		return nil, extraction.Report{}, ctx.Err()
	case errors.Is(err, document.ErrDamagedFile), errors.Is(err, document.ErrDimensionsTooLarge):
		return nil, newFailedExtraction(report.Files[0].getUnreadableErrorCode()), nil
	case errors.Is(err, document.ErrRecognitionNeeded):
		return nil, extraction.Report{}, err
	case job.Attempt == 1:
		// Tesseract may have been killed, for lack of memory or by a signal to the whole process group.
		return nil, extraction.Report{}, err
	default:
		s.logger.ErrorContext(ctx, "reading pages failed", "report_id", report.ID, "error", err)
		return nil, newFailedExtraction(ErrorCodeProcessingFailed), nil
	}
}

func newFailedExtraction(errorCode extraction.ErrorCode) extraction.Report {
	return extraction.Report{Status: extraction.StatusFailed, ErrorCode: errorCode}
}

func (f File) getUnreadableErrorCode() extraction.ErrorCode {
	if f.ContentType == document.ContentTypePDF {
		return extraction.ErrorCodeUnreadableDocument
	}
	return extraction.ErrorCodeUnreadablePhoto
}
