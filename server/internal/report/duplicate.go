package report

import "slices"

// minDuplicateShare is the share of a report's results that an earlier upload of the same date must repeat.
// It is below 1 because a photo of a report may have a few values misread.
const minDuplicateShare = 0.8

// FindDuplicate returns an earlier upload that has the same files as report, or the same date and results.
func (h *History) FindDuplicate(report *Interpreted) (*Interpreted, bool) {
	if report.AreWarningsDismissed {
		return nil, false
	}
	for _, other := range slices.Backward(h.Reports) {
		if compareUploadOrder(other, report) < 0 && (hasSameFiles(report, other) || repeatsResults(report, other)) {
			return other, true
		}
	}
	return nil, false
}

func hasSameFiles(report, other *Interpreted) bool {
	return len(report.Files) > 0 && slices.EqualFunc(report.Files, other.Files, File.hasSameContent)
}

func repeatsResults(report, other *Interpreted) bool {
	if !isSameDate(report.Date, other.Date) {
		return false
	}
	resultCount, repeatedCount := 0, 0
	for _, result := range report.Results {
		if result.Biomarker == nil {
			continue
		}
		resultCount++
		if slices.ContainsFunc(other.Results, result.hasSameValue) {
			repeatedCount++
		}
	}
	return resultCount > 0 && float64(repeatedCount) >= minDuplicateShare*float64(resultCount)
}

func (r *Result) hasSameValue(other Result) bool {
	return r.Biomarker == other.Biomarker && hasSameQuantity(r.Measurement, other.Measurement)
}
