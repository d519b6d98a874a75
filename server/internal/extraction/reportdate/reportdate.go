// Package reportdate finds the date of a report and the date of birth that it prints.
package reportdate

import (
	"slices"
	"time"

	"terang/server/internal/calendar"
	"terang/server/internal/extraction/layout"
)

const (
	// maxTurnaroundDays is the usual time from collection to report. It is less than a month, which
	// is the least that swapping day and month adds.
	maxTurnaroundDays = 21
	// minAgeYears is the least time by which an unlabelled date precedes the latest one if it is a date of birth.
	minAgeYears = 12
	// minUnlabelledYear is the first year in which an unlabelled date is more likely a report's than a birth's.
	minUnlabelledYear = 2010
)

// labelsByPreference lists the labels that may date a report, best first.
var labelsByPreference = []label{
	labelCollection, labelExamination, labelReceipt, labelGeneric, labelRequest, labelReport, labelNone, labelPrint,
}

// Dates holds the dates of a document, at UTC midnight.
type Dates struct {
	// ReportDate is nil when the document prints none.
	ReportDate *time.Time
	// AlternateDate is the month-first reading of ReportDate when the document does not settle the order.
	AlternateDate *time.Time
	BirthDates    []time.Time
	IsMonthFirst  bool
}

// ComputeAge returns the subject's age in years on ReportDate, or nil when the dates do not settle it.
func (d Dates) ComputeAge() *int {
	if d.ReportDate == nil || len(d.BirthDates) != 1 {
		return nil
	}
	return new(calendar.CountYears(d.BirthDates[0], *d.ReportDate))
}

// FindDates returns the dates of pages.
func FindDates(pages []layout.Page) Dates {
	mentions := listMentions(pages)
	isMonthFirst, isSettled := resolveDateOrder(mentions)
	dates := Dates{IsMonthFirst: isMonthFirst}
	if chosen, isFound := chooseReportMention(mentions, isMonthFirst); isFound && isReliable(chosen, mentions, isMonthFirst) {
		dates.ReportDate = new(chosen.Resolve(isMonthFirst))
		if !isSettled && chosen.IsAmbiguous() {
			dates.AlternateDate = &chosen.MonthFirst
		}
	}
	if births := filterMentions(mentions, labelBirth); len(births) > 0 && !births[0].isUncertain {
		dates.BirthDates = listBirthDates(births[0], dates, isSettled)
	}
	return dates
}

func filterMentions(mentions []mention, labels ...label) []mention {
	return slices.DeleteFunc(slices.Clone(mentions), func(candidate mention) bool { return !slices.Contains(labels, candidate.label) })
}

// resolveDateOrder decides between day-first and month-first: by the dates that only one order can
// read, or else by the order in which the report follows the collection closely.
func resolveDateOrder(mentions []mention) (isMonthFirst, isSettled bool) {
	balance := 0
	for _, current := range mentions {
		// A footnote or a browser's print header may follow another convention than the report.
		weight := 2
		if current.label == labelUnrelated || current.label == labelNone {
			weight = 1
		}
		if current.DayFirst.IsZero() {
			balance += weight
		} else if current.MonthFirst.IsZero() {
			balance -= weight
		}
	}
	if balance != 0 {
		return balance > 1, balance != 1
	}
	starts := filterMentions(mentions, labelCollection, labelExamination, labelReceipt)
	ends := filterMentions(mentions, labelReport, labelPrint)
	if len(starts) == 0 || len(ends) == 0 {
		return false, false
	}
	isWithinTurnaround := func(isMonthFirst bool) bool {
		dayCount := calendar.CountDays(findLatest(starts, isMonthFirst).Resolve(isMonthFirst), ends[0].Resolve(isMonthFirst))
		return dayCount >= 0 && dayCount <= maxTurnaroundDays
	}
	return isWithinTurnaround(true) && !isWithinTurnaround(false), isWithinTurnaround(true) != isWithinTurnaround(false)
}

func findLatest(mentions []mention, isMonthFirst bool) mention {
	return slices.MaxFunc(mentions, func(first, second mention) int {
		return first.Resolve(isMonthFirst).Compare(second.Resolve(isMonthFirst))
	})
}

// chooseReportMention returns the latest date with the best label, since earlier ones head old results.
func chooseReportMention(mentions []mention, isMonthFirst bool) (mention, bool) {
	for _, preferred := range labelsByPreference {
		candidates := filterMentions(mentions, preferred)
		if len(candidates) == 0 {
			continue
		}
		latest := findLatest(candidates, isMonthFirst)
		date := latest.Resolve(isMonthFirst)
		mayBeBirth := calendar.CountYears(date, findLatest(mentions, isMonthFirst).Resolve(isMonthFirst)) >= minAgeYears ||
			(preferred == labelNone && date.Year() < minUnlabelledYear)
		if !mayBeBirth || (preferred != labelNone && preferred != labelGeneric) {
			return latest, true
		}
	}
	return mention{}, false
}

// isReliable accepts an uncertain OCR reading only when another printed date is close to it.
func isReliable(chosen mention, mentions []mention, isMonthFirst bool) bool {
	return !chosen.isUncertain || slices.ContainsFunc(mentions, func(other mention) bool {
		dayCount := calendar.CountDays(chosen.Resolve(isMonthFirst), other.Resolve(isMonthFirst))
		return other != chosen && dayCount >= 0 && dayCount <= maxTurnaroundDays
	})
}

func listBirthDates(birth mention, dates Dates, isSettled bool) []time.Time {
	const centuryYears = 100
	readings := []time.Time{birth.Resolve(dates.IsMonthFirst)}
	if !isSettled && birth.IsAmbiguous() {
		readings = append(readings, birth.MonthFirst)
	}
	var birthDates []time.Time
	for _, reading := range readings {
		previousCentury := reading.AddDate(-centuryYears, 0, 0)
		switch {
		case !birth.HasShortYear || reading.Year() < 2000:
			birthDates = append(birthDates, reading)
		case dates.ReportDate == nil:
			birthDates = append(birthDates, previousCentury, reading)
		case reading.After(*dates.ReportDate):
			birthDates = append(birthDates, previousCentury)
		default:
			birthDates = append(birthDates, reading)
		}
	}
	return birthDates
}
