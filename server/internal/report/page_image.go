package report

import (
	"context"
	"errors"
	"fmt"

	"terang/server/internal/document"
	"terang/server/internal/encryption"
	"terang/server/internal/storage"
)

// PageSize selects the resolution of a page image.
type PageSize string

// Values of PageSize. Any other value means PageSizeFull.
const (
	PageSizeThumbnail PageSize = "thumbnail"
	PageSizeFull      PageSize = "full"
)

// thumbnailLongEdgePixels fills 160 points on a 3x screen.
const thumbnailLongEdgePixels = 480

// ReadPageImage returns a page, counted from 1 across the report's files, as an upright JPEG. The image is
// rendered on first use and then kept, encrypted, beside its file.
func (s *Service) ReadPageImage(ctx context.Context, report *Report, pageNumber int, size PageSize) ([]byte, error) {
	file, options, isFound := report.locatePage(pageNumber)
	if !isFound {
		return nil, fmt.Errorf("page %d of %d: %w", pageNumber, report.CountPages(), storage.ErrNotFound)
	}
	if size == PageSizeThumbnail {
		options.LongEdgePixels = thumbnailLongEdgePixels
	}
	objectName := fmt.Sprintf("page-%d-%d-%d", options.PageIndex, options.RotationDegrees, options.LongEdgePixels)
	key := report.buildStorageKey(file.ID.String(), objectName)
	image, err := s.store.ReadFile(ctx, key)
	if !errors.Is(err, storage.ErrNotFound) && !errors.Is(err, encryption.ErrInvalidCiphertext) {
		return image, err
	}
	data, err := s.ReadViewableFile(ctx, report, file)
	if err != nil {
		return nil, err
	}
	image, err = s.reader.RenderPage(ctx, data, options)
	if errors.Is(err, document.ErrDamagedFile) {
		err = errors.Join(err, storage.ErrNotFound)
	}
	if err != nil {
		return nil, fmt.Errorf("render page %d of report %s: %w", pageNumber, report.ID, err)
	}
	if err := s.store.WriteFile(ctx, key, image); err != nil {
		s.logger.WarnContext(ctx, "caching a page image failed", "error", err)
	}
	return image, nil
}

func (r *Report) locatePage(pageNumber int) (File, document.RenderOptions, bool) {
	options := document.RenderOptions{PageIndex: pageNumber - 1, LongEdgePixels: document.DefaultLongEdgePixels}
	for _, page := range r.Pages {
		if page.Number == pageNumber {
			options.RotationDegrees = page.RotationDegrees
		}
	}
	for _, file := range r.Files {
		if options.PageIndex >= 0 && options.PageIndex < file.PageCount {
			return file, options, true
		}
		options.PageIndex -= file.PageCount
	}
	return File{}, options, false
}
