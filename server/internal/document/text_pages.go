package document

import (
	"context"
	"errors"
	"fmt"
)

// ErrRecognitionNeeded reports that ReadTextPages met a page that only ReadPages can read.
var ErrRecognitionNeeded = errors.New("a page needs OCR")

// ReadTextPages is ReadPages for a caller that must not wait for OCR.
func (r *Reader) ReadTextPages(ctx context.Context, files ...[]byte) ([]Page, error) {
	var pages []Page
	for fileIndex, data := range files {
		sources, err := r.listPageSources(ctx, data)
		if err != nil {
			return nil, fmt.Errorf("read text of file at index %d: %w", fileIndex, err)
		}
		for _, source := range sources {
			if source.needsRecognition {
				return nil, ErrRecognitionNeeded
			}
			source.page.Number = len(pages) + 1
			pages = append(pages, source.page)
		}
	}
	return pages, nil
}
