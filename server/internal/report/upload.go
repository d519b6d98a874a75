package report

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"terang/server/internal/account"
)

const (
	// MaxFileBytes is the size limit of one file. The caller of StoreFile enforces it while reading.
	MaxFileBytes = 20 << 20
	// MaxPageCount is the page limit of one report, across its files.
	MaxPageCount = 10
)

// Upload is one file of a draft, as received.
type Upload struct {
	FileIndex int
	Data      []byte
	// Password opens a locked PDF. It is never stored.
	Password string
	// PageNumbers count from 1. Without them, every page is used.
	PageNumbers []int
}

// StoreFile adds upload to a draft, replacing any file with its index. The last file starts extraction, in the
// same transaction. Repeating an upload changes nothing, even after that.
func (s *Service) StoreFile(ctx context.Context, user account.User, reportID uuid.UUID, upload Upload) (*Interpreted, error) {
	draft, err := s.GetReport(ctx, user, reportID)
	if err != nil {
		return nil, err
	}
	if upload.FileIndex < 0 || upload.FileIndex >= draft.FileCount {
		return nil, ErrInvalidFileIndex
	}
	file, copyData, err := s.inspectUpload(ctx, upload)
	if err != nil {
		return nil, err
	}
	if draft.hasFile(file) {
		return draft, nil
	}
	if err := draft.checkNewFile(file); err != nil {
		return nil, err
	}
	// The objects are durable before the row refers to them. If the transaction fails, they go with the report's directory.
	if err := s.writeObjects(ctx, &draft.Report, file, upload.Data, copyData); err != nil {
		return nil, err
	}
	report, err := s.modifyReport(ctx, user.ID, reportID, func(tx *gorm.DB, report *Report) error {
		if report.DirectoryID != draft.DirectoryID {
			return errReportReplaced
		}
		return s.attachFile(ctx, tx, report, file)
	})
	if err != nil {
		return nil, err
	}
	return InterpretReport(s.catalogue, user, report), nil
}

func (s *Service) writeObjects(ctx context.Context, report *Report, file File, originalData, copyData []byte) error {
	err := s.store.WriteFile(ctx, report.buildStorageKey(file.ID.String(), originalObjectName), originalData)
	if err != nil || !file.HasCopy {
		return err
	}
	return s.store.WriteFile(ctx, report.buildStorageKey(file.ID.String(), copyObjectName), copyData)
}

// attachFile repeats the checks of StoreFile under the row lock, since a parallel upload may have committed since.
func (s *Service) attachFile(ctx context.Context, tx *gorm.DB, report *Report, file File) error {
	if report.hasFile(file) {
		return s.enqueueFileDeletion(ctx, tx, report, file)
	}
	if err := report.checkNewFile(file); err != nil {
		return err
	}
	position, isReplacement := slices.BinarySearchFunc(report.Files, file, func(a, b File) int { return a.Index - b.Index })
	if isReplacement {
		replaced := report.Files[position]
		report.Files[position] = file
		return s.enqueueFileDeletion(ctx, tx, report, replaced)
	}
	report.Files = slices.Insert(report.Files, position, file)
	if len(report.Files) < report.FileCount {
		return nil
	}
	return s.startExtraction(ctx, tx, report)
}

func (s *Service) enqueueFileDeletion(ctx context.Context, tx *gorm.DB, report *Report, file File) error {
	return s.jobs.Enqueue(ctx, tx, deleteDirectoryArgs{DirectoryKey: report.buildStorageKey(file.ID.String())}, nil)
}

func (r *Report) hasFile(file File) bool {
	return slices.ContainsFunc(r.Files, func(stored File) bool { return stored.Index == file.Index && stored.hasSameContent(file) })
}

func (r *Report) checkNewFile(file File) error {
	if r.Status != StatusUploading {
		return ErrIsNotDraft
	}
	pageCount := file.PageCount
	for _, stored := range r.Files {
		if stored.Index != file.Index {
			pageCount += stored.PageCount
		}
	}
	if pageCount > MaxPageCount {
		return newTooManyPagesError(pageCount)
	}
	return nil
}
