package report

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"terang/server/internal/document"
)

// inspectUpload describes upload or refuses it. A damaged file is accepted, so that the member keeps it and sees
// why it failed. copyData is nil unless file.HasCopy.
func (s *Service) inspectUpload(ctx context.Context, upload Upload) (file File, copyData []byte, err error) {
	if len(upload.Data) == 0 {
		return File{}, nil, ErrEmptyFile
	}
	info, err := s.reader.InspectFile(ctx, upload.Data, upload.Password)
	digest := sha256.Sum256(upload.Data)
	file = File{
		ID:          uuid.New(),
		Index:       upload.FileIndex,
		ContentType: info.ContentType,
		ByteCount:   len(upload.Data),
		Digest:      hex.EncodeToString(digest[:]),
	}
	if err == nil {
		copyData, err = s.selectPages(ctx, &file, upload, info)
	}
	if err == nil || errors.Is(err, document.ErrDamagedFile) {
		return file, copyData, nil
	}
	return File{}, nil, convertDocumentError(err)
}

// selectPages records in file the pages that the report uses, and returns their copy if one is needed.
// It leaves file unchanged on an error.
func (s *Service) selectPages(ctx context.Context, file *File, upload Upload, info document.FileInfo) (copyData []byte, err error) {
	pageNumbers, err := resolvePageNumbers(upload.PageNumbers, info.PageCount)
	if err != nil {
		return nil, err
	}
	needsCopy := info.IsLocked || len(pageNumbers) > 0
	if needsCopy {
		if copyData, err = s.reader.CopyPages(ctx, upload.Data, upload.Password, pageNumbers); err != nil {
			return nil, err
		}
		if info, err = s.reader.InspectFile(ctx, copyData, ""); err != nil {
			return nil, err
		}
	}
	file.PageCount, file.PageNumbers, file.HasCopy = info.PageCount, pageNumbers, needsCopy
	return copyData, nil
}

// resolvePageNumbers returns the distinct requested numbers in document order, or nil if they are all pageCount pages.
func resolvePageNumbers(requested []int, pageCount int) ([]int, error) {
	numbers := slices.Compact(slices.Sorted(slices.Values(requested)))
	usesAllPages := len(numbers) == 0 || len(numbers) == pageCount
	switch {
	case len(numbers) > 0 && (numbers[0] < 1 || numbers[len(numbers)-1] > pageCount):
		return nil, ErrInvalidPageNumbers
	case len(numbers) > MaxPageCount || (usesAllPages && pageCount > MaxPageCount):
		return nil, newTooManyPagesError(pageCount)
	case usesAllPages:
		return nil, nil
	default:
		return numbers, nil
	}
}

func convertDocumentError(err error) error {
	switch {
	case errors.Is(err, document.ErrUnsupportedType):
		return ErrUnsupportedFileType
	case errors.Is(err, document.ErrDimensionsTooLarge):
		return ErrImageTooLarge
	case errors.Is(err, document.ErrPasswordRequired):
		return ErrPasswordRequired
	case errors.Is(err, document.ErrPasswordIncorrect):
		return ErrPasswordIncorrect
	default:
		return fmt.Errorf("inspect upload: %w", err)
	}
}
