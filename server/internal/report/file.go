package report

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"

	"terang/server/internal/document"
	"terang/server/internal/storage"
)

const fileKeySeparator = "_"

// The names of the objects in a file's storage directory.
const (
	originalObjectName = "original"
	copyObjectName     = "copy"
)

var extensionsByContentType = map[string]string{
	document.ContentTypePDF: ".pdf", document.ContentTypeJPEG: ".jpg", document.ContentTypePNG: ".png",
}

// File is one uploaded file.
type File struct {
	ID          uuid.UUID `json:"id"`
	Index       int       `json:"index"`
	ContentType string    `json:"contentType"`
	// ByteCount and Digest, a SHA-256 in hexadecimal, describe the file as it was received.
	ByteCount int    `json:"byteCount"`
	Digest    string `json:"digest"`
	// PageCount counts the pages that belong to the report. It is 0 for a damaged file.
	PageCount int `json:"pageCount"`
	// PageNumbers holds the chosen pages of a PDF, and is empty when all of them are used.
	PageNumbers []int `json:"pageNumbers,omitempty"`
	// HasCopy is set when an unlocked copy of the chosen pages is stored beside the original.
	HasCopy bool `json:"hasCopy,omitempty"`
}

// GetExtension returns the file name extension of the content type, with its dot.
func (f File) GetExtension() string { return extensionsByContentType[f.ContentType] }

// IsDamaged reports whether the file has the signature of its type but cannot be opened.
func (f File) IsDamaged() bool { return f.PageCount == 0 }

func (f File) hasSameContent(other File) bool {
	return f.Digest == other.Digest && slices.Equal(f.PageNumbers, other.PageNumbers)
}

// FormatFileKey returns the key by which the API identifies file.
func (r *Report) FormatFileKey(file File) string {
	return r.ID.String() + fileKeySeparator + file.ID.String()
}

// ParseFileKey reverses FormatFileKey. A malformed key gives storage.ErrNotFound.
func ParseFileKey(key string) (reportID, fileID uuid.UUID, err error) {
	reportText, fileText, _ := strings.Cut(key, fileKeySeparator)
	reportID, reportErr := uuid.Parse(reportText)
	fileID, fileErr := uuid.Parse(fileText)
	if reportErr != nil || fileErr != nil {
		return uuid.Nil, uuid.Nil, fmt.Errorf("malformed file key: %w", storage.ErrNotFound)
	}
	return reportID, fileID, nil
}

// FindFile returns the file with fileID.
func (r *Report) FindFile(fileID uuid.UUID) (File, bool) {
	index := slices.IndexFunc(r.Files, func(file File) bool { return file.ID == fileID })
	if index < 0 {
		return File{}, false
	}
	return r.Files[index], true
}

// ReadOriginalFile returns file as it was uploaded, which only its owner may receive. Its memory is reserved
// until ctx ends.
func (s *Service) ReadOriginalFile(ctx context.Context, report *Report, file File) ([]byte, error) {
	if err := s.ReserveFileMemory(ctx, report.UserID, file.ByteCount); err != nil {
		return nil, err
	}
	return s.ReadOriginalFileWithBuffer(ctx, report, file, nil)
}

// ReadOriginalFileWithBuffer is ReadOriginalFile for a caller that reads many files and reuses buffer for each.
// The caller reserves the memory of buffer.
func (s *Service) ReadOriginalFileWithBuffer(ctx context.Context, report *Report, file File, buffer []byte) ([]byte, error) {
	return s.store.ReadFileWithBuffer(ctx, report.buildStorageKey(file.ID.String(), originalObjectName), buffer)
}

// ReadViewableFile returns file unlocked and with only its chosen pages. Its memory is reserved until ctx ends.
// A damaged file gives storage.ErrNotFound.
func (s *Service) ReadViewableFile(ctx context.Context, report *Report, file File) ([]byte, error) {
	if file.IsDamaged() {
		return nil, fmt.Errorf("file %s is damaged: %w", file.ID, storage.ErrNotFound)
	}
	if err := s.ReserveFileMemory(ctx, report.UserID, file.ByteCount); err != nil {
		return nil, err
	}
	return s.store.ReadFile(ctx, report.buildViewableKey(file))
}

func (r *Report) buildViewableKey(file File) string {
	if file.HasCopy {
		return r.buildStorageKey(file.ID.String(), copyObjectName)
	}
	return r.buildStorageKey(file.ID.String(), originalObjectName)
}

// buildStorageKey returns the key of the report's directory, followed by segments.
func (r *Report) buildStorageKey(segments ...string) string {
	return storage.BuildKey(r.UserID, append([]string{r.DirectoryID.String()}, segments...)...)
}
