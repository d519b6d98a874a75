// Package extraction turns the words of a document into result rows, dates and quoted passages.
package extraction

import (
	"terang/server/internal/biomarker"
	"terang/server/internal/document"
)

// Extractor extracts reports. It is safe for concurrent use.
type Extractor struct {
	catalogue *biomarker.Catalogue
}

// NewExtractor returns an Extractor that recognises the biomarkers of catalogue.
func NewExtractor(catalogue *biomarker.Catalogue) *Extractor {
	return &Extractor{catalogue: catalogue}
}

// ExtractReport extracts the report that pages hold.
func (e *Extractor) ExtractReport(_ []document.Page) Report {
	return Report{Status: StatusFailed, ErrorCode: ErrorCodeUnreadableDocument}
}
