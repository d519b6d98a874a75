// Package report stores members' reports with their files and result rows, extracts them in background jobs
// and interprets them on read.
package report

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"terang/server/internal/extraction"
)

// Type is the kind of report, as the member chose it.
type Type string

// Values of Type.
const (
	TypeBlood     Type = "blood"
	TypeScreening Type = "screening"
	TypeCheckup   Type = "checkup"
	TypeRadiology Type = "radiology"
	TypeOther     Type = "other"
)

var namesByType = map[Type]string{
	TypeBlood:     "Blood test",
	TypeScreening: "Health screening",
	TypeCheckup:   "Medical check-up",
	TypeRadiology: "Radiology report",
	TypeOther:     "Medical report",
}

// GetName returns the name that members see, which is also the default title.
func (t Type) GetName() string { return namesByType[t] }

// Status is the stage of a report's lifecycle.
type Status string

// Values of Status. A report in StatusUploading is a draft.
const (
	StatusUploading  Status = "uploading"
	StatusProcessing Status = "processing"
	StatusReady      Status = "ready"
	StatusPartial    Status = "partial"
	StatusFailed     Status = "failed"
)

// IsExtracted reports whether the status is StatusReady or StatusPartial.
func (s Status) IsExtracted() bool { return s == StatusReady || s == StatusPartial }

// ErrorCodeProcessingFailed marks a failure of the server rather than of the document.
const ErrorCodeProcessingFailed extraction.ErrorCode = "processing_failed"

// Report is a report as stored. Interpreted adds what is derived from it.
type Report struct {
	ID, UserID uuid.UUID
	Status     Status
	// Date is nil while neither the member nor the document has given one.
	Date      *time.Time
	CreatedAt time.Time
	// DirectoryID names the report's storage directory. Unlike the report's id, which a repeated request derives
	// again, it is never reused, so a pending deletion cannot remove a newer report's files.
	DirectoryID uuid.UUID
	Content
}

// Content is the encrypted part of a report.
type Content struct {
	Type  Type   `json:"type"`
	Title string `json:"title"`
	// ErrorCode is the failure of the last extraction. It applies only in StatusFailed.
	ErrorCode extraction.ErrorCode `json:"errorCode,omitempty"`

	// FileCount is the number of files that complete the draft.
	FileCount int `json:"fileCount"`
	// Files are in order of File.Index.
	Files []File `json:"files,omitempty"`
	// Pages is empty until the files have been read.
	Pages []Page `json:"pages,omitempty"`

	// Rows are in printed order, followed by those that the member added.
	Rows []Row `json:"rows,omitempty"`
	// RemovedRows holds the position, without the value, of each extracted row that the member removed.
	RemovedRows []Row     `json:"removedRows,omitempty"`
	Narrative   Narrative `json:"narrative"`

	Dates Dates `json:"dates"`
	// AreWarningsDismissed hides the duplicate and birth date warnings.
	AreWarningsDismissed bool `json:"areWarningsDismissed,omitempty"`
}

// Page describes the image of one page.
type Page struct {
	Number          int `json:"number"`
	Width           int `json:"width"`
	Height          int `json:"height"`
	RotationDegrees int `json:"rotationDegrees,omitempty"`
	// IsLowResolution is set when the print has too few pixels for reliable OCR.
	IsLowResolution bool `json:"isLowResolution,omitempty"`
}

// Narrative is the verbatim prose of a radiology or check-up report.
type Narrative struct {
	Impressions []extraction.Passage `json:"impressions,omitempty"`
	FollowUps   []extraction.Passage `json:"followUps,omitempty"`
	Findings    []extraction.Passage `json:"findings,omitempty"`
}

// IsEmpty reports whether the report has no prose.
func (n Narrative) IsEmpty() bool {
	return len(n.Impressions)+len(n.FollowUps)+len(n.Findings) == 0
}

// ListTexts returns the text of every passage, impressions first.
func (n Narrative) ListTexts() []string {
	var texts []string
	for _, passage := range slices.Concat(n.Impressions, n.FollowUps, n.Findings) {
		texts = append(texts, passage.Text)
	}
	return texts
}

// CountPages returns the number of pages that the viewer shows.
func (r *Report) CountPages() int {
	pageCount := 0
	for _, file := range r.Files {
		pageCount += file.PageCount
	}
	return pageCount
}

// IsRetakeAdvised reports whether any page's print is too small to read reliably.
func (r *Report) IsRetakeAdvised() bool {
	return slices.ContainsFunc(r.Pages, func(page Page) bool { return page.IsLowResolution })
}

// ComputeFinalStatus returns the status that the content implies once no extraction is running. A report that
// has results is never failed, whether they come from an earlier extraction or from the member.
func (r *Report) ComputeFinalStatus() Status {
	switch {
	case r.ErrorCode != "" && len(r.Rows) == 0 && r.Narrative.IsEmpty():
		return StatusFailed
	case slices.ContainsFunc(r.Rows, func(row Row) bool { return row.BiomarkerCode == "" }):
		return StatusPartial
	default:
		return StatusReady
	}
}
