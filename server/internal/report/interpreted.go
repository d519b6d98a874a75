package report

import (
	"slices"
	"time"

	"terang/server/internal/account"
	"terang/server/internal/biomarker"
	"terang/server/internal/calendar"
	"terang/server/internal/explanation"
)

// Interpreted is a report with the flags that follow from the catalogue and the member's current profile.
type Interpreted struct {
	Report
	// Results has one element for each element of Rows.
	Results []Result
	// HasBirthDateMismatch is set when the printed date of birth is not the member's.
	HasBirthDateMismatch bool
}

// Result is a row with its interpretation.
type Result struct {
	*Row
	Report *Interpreted
	// Biomarker is nil for a line that is not interpreted.
	Biomarker      *biomarker.Biomarker
	Interpretation biomarker.Interpretation
}

// ResultCounts puts each row of a report in exactly one count.
type ResultCounts struct {
	InRange, OutOfRange, Unflagged, NeedsReview, NotInterpreted int
}

// InterpretReport flags the rows of stored for user.
func InterpretReport(catalogue *biomarker.Catalogue, user account.User, stored Report) *Interpreted {
	report := &Interpreted{Report: stored, Results: make([]Result, len(stored.Rows))}
	demographics := biomarker.Demographics{Sex: biomarker.Sex(user.SexAtBirth)}
	if user.BirthDate != nil {
		demographics.AgeYears = new(calendar.CountYears(*user.BirthDate, stored.getDateOrUploadDate()))
		report.HasBirthDateMismatch = !stored.AreWarningsDismissed && len(stored.Dates.BirthDates) > 0 &&
			!slices.ContainsFunc(stored.Dates.BirthDates, user.BirthDate.Equal)
	}
	for index := range report.Results {
		result := &report.Results[index]
		result.Row, result.Report = &report.Rows[index], report
		if marker, isFound := catalogue.FindBiomarker(result.BiomarkerCode); isFound {
			result.Biomarker, result.Interpretation = marker, marker.Interpret(result.Measurement, demographics)
		} else {
			result.Interpretation = interpretUnmappedLine(result.Measurement)
		}
	}
	return report
}

func interpretUnmappedLine(measurement biomarker.Measurement) biomarker.Interpretation {
	source := biomarker.RangeSourceReport
	if measurement.Range.IsEmpty() {
		source = biomarker.RangeSourceNone
	}
	return biomarker.Interpretation{Flag: biomarker.FlagUnknown, Range: measurement.Range, RangeSource: source}
}

// getDateOrUploadDate is for sorting and for the member's age. The upload date is never shown as the report's.
func (r *Report) getDateOrUploadDate() time.Time {
	if r.Date != nil {
		return *r.Date
	}
	return calendar.ConvertToDate(r.CreatedAt)
}

// GetReading returns the result as a reading, or false if it is not interpreted, unconfirmed or undated.
func (r *Result) GetReading() (biomarker.Reading, bool) {
	if r.Biomarker == nil || r.NeedsReview() || r.Report.Date == nil {
		return biomarker.Reading{}, false
	}
	return biomarker.Reading{
		RowID:          r.ID,
		ReportID:       r.Report.ID,
		Date:           *r.Report.Date,
		Biomarker:      r.Biomarker,
		Measurement:    r.Measurement,
		Interpretation: r.Interpretation,
	}, true
}

// CountResults counts the rows by outcome.
func (r *Interpreted) CountResults() ResultCounts {
	var counts ResultCounts
	for index := range r.Results {
		switch result := &r.Results[index]; {
		case result.Biomarker == nil:
			counts.NotInterpreted++
		case result.NeedsReview():
			counts.NeedsReview++
		case result.Interpretation.Flag == biomarker.FlagNormal:
			counts.InRange++
		case result.Interpretation.Flag.IsOutOfRange():
			counts.OutOfRange++
		default:
			counts.Unflagged++
		}
	}
	return counts
}

// Summarize composes the summary and the headline. Both are empty unless the status is ready or partial.
func (r *Interpreted) Summarize() explanation.Summary {
	if !r.Status.IsExtracted() {
		return explanation.Summary{}
	}
	results := make([]explanation.Result, len(r.Results))
	for index, result := range r.Results {
		results[index] = explanation.Result{
			Biomarker:      result.Biomarker,
			Measurement:    result.Measurement,
			Interpretation: result.Interpretation,
			NeedsReview:    result.NeedsReview(),
		}
	}
	return explanation.Summarize(explanation.Report{
		Results:            results,
		HasWrittenFindings: len(r.Narrative.Impressions)+len(r.Narrative.Findings) > 0,
		HasFollowUp:        len(r.Narrative.FollowUps) > 0,
	})
}
