package report

import (
	"bytes"
	"cmp"
	"slices"
	"time"

	"github.com/google/uuid"

	"terang/server/internal/account"
	"terang/server/internal/biomarker"
)

// History is a member's interpreted reports. It is read-only, and derives nothing from a report outside it.
type History struct {
	// Reports are newest first and exclude drafts. An undated report sorts by its upload date.
	Reports []*Interpreted

	catalogue *biomarker.Catalogue
	// resultsByCode holds each biomarker's results, oldest first.
	resultsByCode map[string][]*Result
}

// Change is the movement of a result since the Previous reading.
type Change struct {
	biomarker.Change
	Previous biomarker.Reading
}

// BuildHistory interprets reports, which may be in any order, for user.
func BuildHistory(catalogue *biomarker.Catalogue, user account.User, reports []Report) *History {
	history := &History{catalogue: catalogue, resultsByCode: map[string][]*Result{}}
	for _, stored := range reports {
		if stored.Status != StatusUploading {
			history.Reports = append(history.Reports, InterpretReport(catalogue, user, stored))
		}
	}
	slices.SortFunc(history.Reports, func(a, b *Interpreted) int {
		return cmp.Or(b.getDateOrUploadDate().Compare(a.getDateOrUploadDate()), compareUploadOrder(b, a))
	})
	for _, report := range slices.Backward(history.Reports) {
		history.indexResults(report)
	}
	return history
}

func compareUploadOrder(a, b *Interpreted) int {
	return cmp.Or(a.CreatedAt.Compare(b.CreatedAt), bytes.Compare(a.ID[:], b.ID[:]))
}

func (h *History) indexResults(report *Interpreted) {
	for index := range report.Results {
		result := &report.Results[index]
		if result.Biomarker == nil {
			continue
		}
		results, isIndexed := h.resultsByCode[result.BiomarkerCode]
		if !isIndexed {
			results = make([]*Result, 0, len(h.Reports))
		}
		h.resultsByCode[result.BiomarkerCode] = append(results, result)
	}
}

// ListBiomarkers returns the biomarkers that have any result, in panel order.
func (h *History) ListBiomarkers() []*biomarker.Biomarker {
	return slices.DeleteFunc(h.catalogue.ListBiomarkers(), func(marker *biomarker.Biomarker) bool {
		return len(h.resultsByCode[marker.Code]) == 0
	})
}

// ListResults returns every result of a biomarker, oldest first, including unconfirmed and undated ones.
func (h *History) ListResults(biomarkerCode string) []*Result {
	return slices.Clone(h.resultsByCode[biomarkerCode])
}

// ListReadings returns the confirmed, dated results of a biomarker, oldest first. They include qualitative
// results and those in an unknown unit.
func (h *History) ListReadings(biomarkerCode string) []biomarker.Reading {
	results := h.resultsByCode[biomarkerCode]
	readings := make([]biomarker.Reading, 0, len(results))
	for _, result := range results {
		if reading, isUsable := result.GetReading(); isUsable {
			readings = append(readings, reading)
		}
	}
	return readings
}

// FindReport returns the report with reportID.
func (h *History) FindReport(reportID uuid.UUID) (*Interpreted, bool) {
	index := slices.IndexFunc(h.Reports, func(report *Interpreted) bool { return report.ID == reportID })
	if index < 0 {
		return nil, false
	}
	return h.Reports[index], true
}

// FindResult returns the result with rowID.
func (h *History) FindResult(rowID uuid.UUID) (*Result, bool) {
	for _, report := range h.Reports {
		if index := report.findRowIndex(rowID); index >= 0 {
			return &report.Results[index], true
		}
	}
	return nil, false
}

// FindChange compares result with the latest comparable reading of an earlier date. A reading of the same date
// is skipped, since it is usually the same test uploaded twice.
func (h *History) FindChange(result *Result) (Change, bool) {
	current, isUsable := result.GetReading()
	if !isUsable {
		return Change{}, false
	}
	results := h.resultsByCode[result.BiomarkerCode]
	earlierCount, _ := slices.BinarySearchFunc(results, current.Date, func(candidate *Result, date time.Time) int {
		return candidate.Report.getDateOrUploadDate().Compare(date)
	})
	for _, candidate := range slices.Backward(results[:earlierCount]) {
		previous, isUsable := candidate.GetReading()
		if !isUsable {
			continue
		}
		if change, isComparable := biomarker.ComputeChange(previous, current); isComparable {
			return Change{Change: change, Previous: previous}, true
		}
	}
	return Change{}, false
}
