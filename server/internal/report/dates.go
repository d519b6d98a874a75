package report

import (
	"cmp"
	"time"

	"terang/server/internal/calendar"
	"terang/server/internal/extraction"
)

var earliestReportDate = calendar.NewDate(1900, time.January, 1)

// Dates records where a report's date came from.
type Dates struct {
	Printed *time.Time `json:"printed,omitempty"`
	// Alternate is Printed with day and month swapped, when the document does not settle their order.
	Alternate *time.Time `json:"alternate,omitempty"`
	// BirthDates holds each possible reading of the printed date of birth.
	BirthDates []time.Time `json:"birthDates,omitempty"`
	// IsChosen is set when the member gave the report's date. Extraction never replaces it then.
	IsChosen bool `json:"isChosen,omitempty"`
	// IsSettled is set when the member gave the date after the upload, which ends suggestions.
	IsSettled bool `json:"isSettled,omitempty"`
}

// DateReason is the cause of a DateSuggestion.
type DateReason string

// Values of DateReason.
const (
	DateReasonPrinted DateReason = "printed_date"
	DateReasonSwapped DateReason = "day_month_swapped"
)

// DateSuggestion is a date that may be more accurate than the report's current one.
type DateSuggestion struct {
	Date   time.Time
	Reason DateReason
}

// SuggestDate returns the correction to offer to the member, if there is one.
func (r *Report) SuggestDate() (DateSuggestion, bool) {
	dates := r.Dates
	switch {
	case dates.IsSettled || dates.Printed == nil:
		return DateSuggestion{}, false
	case dates.IsChosen && !isSameDate(r.Date, dates.Printed) && !isSameDate(r.Date, dates.Alternate):
		return DateSuggestion{Date: *dates.Printed, Reason: DateReasonPrinted}, true
	case !dates.IsChosen && dates.Alternate != nil:
		return DateSuggestion{Date: *dates.Alternate, Reason: DateReasonSwapped}, true
	default:
		return DateSuggestion{}, false
	}
}

// applyExtractedDates ignores a reading after today. That can settle the order of day and month.
func (r *Report) applyExtractedDates(extracted extraction.Report, today time.Time) {
	printed, alternate := extracted.ReportDate, extracted.AlternateDate
	if alternate != nil && !isValidReportDate(*alternate, today) {
		alternate = nil
	}
	if printed != nil && !isValidReportDate(*printed, today) {
		printed, alternate = alternate, nil
	}
	r.Dates.Printed, r.Dates.Alternate, r.Dates.BirthDates = printed, alternate, extracted.BirthDates
	if !r.Dates.IsChosen {
		r.Date = cmp.Or(printed, r.Date)
	}
}

func isValidReportDate(date, today time.Time) bool {
	return !date.Before(earliestReportDate) && !date.After(today)
}

func isSameDate(a, b *time.Time) bool {
	return a != nil && b != nil && a.Equal(*b)
}
