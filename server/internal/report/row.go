package report

import (
	"slices"
	"strings"

	"github.com/google/uuid"

	"terang/server/internal/biomarker"
	"terang/server/internal/document"
	"terang/server/internal/extraction"
)

// boxDecimals resolves a quarter of a pixel on the largest page image. More digits only slow decoding.
const boxDecimals = 4

// Row is one result as printed, or as the member corrected it.
type Row struct {
	ID uuid.UUID `json:"id"`
	// BiomarkerCode is empty for a line that is not interpreted.
	BiomarkerCode string                `json:"code,omitempty"`
	RawName       string                `json:"name"`
	Measurement   biomarker.Measurement `json:"measurement"`
	// ReviewReasons is emptied when the member confirms the row.
	ReviewReasons []extraction.ReviewReason `json:"reviewReasons,omitempty"`
	// PageNumber is 0 and BoundingBox is nil for a row that the member added.
	PageNumber  int           `json:"page,omitempty"`
	BoundingBox *document.Box `json:"box,omitempty"`
	// IsConfirmed is set once the member has confirmed, edited or added the row. Extraction never replaces it then.
	IsConfirmed bool `json:"isConfirmed,omitempty"`
	// EditCount grows with each change by the member, so ID and EditCount identify one version of a result.
	EditCount int `json:"editCount,omitempty"`
}

// NeedsReview reports whether the member must confirm the row before it is used.
func (r *Row) NeedsReview() bool { return len(r.ReviewReasons) > 0 }

// IsEdited reports whether the member added or changed the row.
func (r *Row) IsEdited() bool { return r.EditCount > 0 }

// hasSameResult ignores the printed precision and the laboratory's flag.
func (r *Row) hasSameResult(other *Row) bool {
	return r.BiomarkerCode == other.BiomarkerCode && hasSameQuantity(r.Measurement, other.Measurement) &&
		isSameRange(r.Measurement.Range, other.Measurement.Range)
}

func hasSameQuantity(a, b biomarker.Measurement) bool {
	return isSameNumber(a.Value, b.Value) && strings.EqualFold(a.ValueText, b.ValueText) &&
		biomarker.NormalizeUnit(a.Unit) == biomarker.NormalizeUnit(b.Unit)
}

func isSameRange(a, b biomarker.Range) bool {
	return isSameNumber(a.Low, b.Low) && isSameNumber(a.High, b.High)
}

// isSameNumber treats two missing numbers as equal.
func isSameNumber(a, b *float64) bool {
	return a == b || (a != nil && b != nil && *a == *b)
}

// NewExtractedRows converts the output of extraction to rows with new ids.
func NewExtractedRows(extractedRows []extraction.Row) []Row {
	rows := make([]Row, len(extractedRows))
	for index, extracted := range extractedRows {
		box := extracted.BoundingBox
		rows[index] = Row{
			ID:            uuid.New(),
			BiomarkerCode: extracted.BiomarkerCode,
			RawName:       extracted.RawName,
			Measurement:   extracted.Measurement,
			ReviewReasons: extracted.ReviewReasons,
			PageNumber:    extracted.PageNumber,
			BoundingBox: &document.Box{
				X:      biomarker.RoundValue(box.X, boxDecimals),
				Y:      biomarker.RoundValue(box.Y, boxDecimals),
				Width:  biomarker.RoundValue(box.Width, boxDecimals),
				Height: biomarker.RoundValue(box.Height, boxDecimals),
			},
		}
	}
	return rows
}

// findRowIndex returns the index in Rows of the row with rowID, or -1.
func (r *Report) findRowIndex(rowID uuid.UUID) int {
	return slices.IndexFunc(r.Rows, func(row Row) bool { return row.ID == rowID })
}
