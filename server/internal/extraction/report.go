package extraction

import (
	"time"

	"terang/server/internal/biomarker"
	"terang/server/internal/document"
)

// Status is the outcome of extracting a report.
type Status string

// Values of Status.
const (
	// StatusReady means that every result-like line matched the catalogue.
	StatusReady Status = "ready"
	// StatusPartial means that at least one row has no BiomarkerCode.
	StatusPartial Status = "partial"
	// StatusFailed means that the document has neither rows nor passages; see ErrorCode.
	StatusFailed Status = "failed"
)

// ErrorCode is the cause of StatusFailed.
type ErrorCode string

// Values of ErrorCode.
const (
	ErrorCodeUnreadableDocument ErrorCode = "unreadable_document"
	ErrorCodeUnreadablePhoto    ErrorCode = "unreadable_photo"
	ErrorCodeNotAReport         ErrorCode = "not_a_report"
)

// ReviewReason is evidence that a row may differ from the document.
type ReviewReason string

// Values of ReviewReason.
const (
	ReviewUncertainReading     ReviewReason = "uncertain_reading"
	ReviewImplausibleValue     ReviewReason = "implausible_value"
	ReviewFlagConflict         ReviewReason = "flag_conflict"
	ReviewUnusualRange         ReviewReason = "unusual_range"
	ReviewMultipleValues       ReviewReason = "multiple_values"
	ReviewConflictingDuplicate ReviewReason = "conflicting_duplicate"
	ReviewUncertainUnit        ReviewReason = "uncertain_unit"
	ReviewUncertainName        ReviewReason = "uncertain_name"
)

// Report is everything extracted from one document. Dates are at UTC midnight.
type Report struct {
	Status Status
	// ErrorCode is empty unless Status is StatusFailed.
	ErrorCode ErrorCode
	// ReportDate is nil when the document prints none.
	ReportDate *time.Time
	// AlternateDate is ReportDate with day and month swapped, when the document does not settle
	// their order.
	AlternateDate *time.Time
	// BirthDates holds each possible reading of the printed date of birth.
	BirthDates []time.Time
	// Rows are in reading order.
	Rows []Row

	Impressions []Passage
	FollowUps   []Passage
	Findings    []Passage
}

// Row is one result, as printed.
type Row struct {
	// BiomarkerCode is empty for a line that is not interpreted.
	BiomarkerCode string
	RawName       string
	Measurement   biomarker.Measurement
	ReviewReasons []ReviewReason
	PageNumber    int
	// BoundingBox encloses the name, value, unit and range, in fractions of the page image.
	BoundingBox document.Box
}

// NeedsReview reports whether the member must confirm the row before it is used.
func (r Row) NeedsReview() bool { return len(r.ReviewReasons) > 0 }

// Passage is prose quoted verbatim, except that identifiers are masked.
type Passage struct {
	Text       string `json:"text"`
	PageNumber int    `json:"pageNumber"`
}
