package answer

import (
	"cmp"
	"slices"
	"time"

	"terang/server/internal/assistant/question"
	"terang/server/internal/biomarker"
	"terang/server/internal/report"
)

// listMeasuredBiomarkers returns the biomarkers that the question names and the member has readings of.
func (c *composer) listMeasuredBiomarkers() []*biomarker.Biomarker {
	return c.findMeasuredBiomarkers(c.question.ListBiomarkerCodes())
}

func (c *composer) findMeasuredBiomarkers(codes []string) []*biomarker.Biomarker {
	var markers []*biomarker.Biomarker
	for _, code := range codes {
		readings := c.History.ListReadings(code)
		if len(readings) > 0 && !slices.Contains(markers, readings[0].Biomarker) {
			markers = append(markers, readings[0].Biomarker)
		}
	}
	return markers
}

// listNameableBiomarkers returns the member's biomarkers without those that hidesName reports.
func (c *composer) listNameableBiomarkers() []*biomarker.Biomarker {
	return slices.DeleteFunc(c.History.ListBiomarkers(), c.hidesName)
}

func (c *composer) listLatestReadings(markers []*biomarker.Biomarker) []biomarker.Reading {
	var latestReadings []biomarker.Reading
	for _, marker := range markers {
		if readings := c.History.ListReadings(marker.Code); len(readings) > 0 {
			latestReadings = append(latestReadings, biomarker.SelectNewestReading(readings))
		}
	}
	return latestReadings
}

// listAskedReadings returns, for each of markers, the reading that the question's time range and intent select.
func (c *composer) listAskedReadings(markers []*biomarker.Biomarker) []biomarker.Reading {
	var readings []biomarker.Reading
	for _, marker := range markers {
		if sameDayReadings := selectByIntent(c, c.listReadingsInPeriod(marker), getReadingDate); len(sameDayReadings) > 0 {
			readings = append(readings, biomarker.SelectNewestReading(sameDayReadings))
		}
	}
	return readings
}

func (c *composer) listReadingsInPeriod(marker *biomarker.Biomarker) []biomarker.Reading {
	return filterByPeriod(c, c.History.ListReadings(marker.Code), getReadingDate)
}

// listDatedReports returns the extracted reports, oldest first. It leaves out an undated one, which may be
// years old although it was uploaded last.
func (c *composer) listDatedReports() []*report.Interpreted {
	reports := filterItems(c.History.Reports, func(interpreted *report.Interpreted) bool {
		return interpreted.Status.IsExtracted() && interpreted.Date != nil
	})
	slices.Reverse(reports)
	return reports
}

func (c *composer) listReportsInPeriod(isKept func(*report.Interpreted) bool) []*report.Interpreted {
	return filterByPeriod(c, filterItems(c.listDatedReports(), isKept), getReportDate)
}

// filterByPeriod keeps the items, given oldest first, that lie in the question's time range. An
// empty range that includes today, such as "this year" in January, selects the latest item.
func filterByPeriod[T any](c *composer, items []T, getDate func(T) time.Time) []T {
	period, hasPeriod := c.question.MergePeriods()
	if !hasPeriod {
		return items
	}
	itemsInPeriod := filterItems(items, func(item T) bool { return period.Contains(getDate(item)) })
	if len(itemsInPeriod) == 0 && period.Contains(c.Today) {
		return takeLast(items, 1)
	}
	return itemsInPeriod
}

// selectByIntent returns the items, given oldest first, of the first, the previous or the latest date.
func selectByIntent[T any](c *composer, items []T, getDate func(T) time.Time) []T {
	var dates []time.Time
	for _, item := range items {
		dates = append(dates, getDate(item))
	}
	dates = slices.CompactFunc(dates, time.Time.Equal)
	index := len(dates) - 1
	switch c.question.Intent {
	case question.IntentFirst:
		index = 0
	case question.IntentPrevious:
		index--
	}
	return filterItems(items, func(item T) bool { return index >= 0 && getDate(item).Equal(dates[index]) })
}

// sortBySeverity returns readings with the most severe first, then the newest, then the furthest out of range.
// Readings that need no attention keep their order.
func sortBySeverity(readings []biomarker.Reading) []biomarker.Reading {
	computeDeviation := func(reading biomarker.Reading) float64 {
		return biomarker.ComputeDeviation(reading.Measurement, reading.Interpretation)
	}
	return slices.SortedStableFunc(slices.Values(readings), func(left, right biomarker.Reading) int {
		if order := cmp.Compare(right.GetSeverity(), left.GetSeverity()); order != 0 || !needsAttention(left) {
			return order
		}
		return cmp.Or(compareDates(right, left), cmp.Compare(computeDeviation(right), computeDeviation(left)))
	})
}

func compareDates(left, right biomarker.Reading) int {
	return left.Date.Compare(right.Date)
}

func getReadingDate(reading biomarker.Reading) time.Time {
	return reading.Date
}

func getReportDate(interpreted *report.Interpreted) time.Time {
	return *interpreted.Date
}

// isSerious reports a reading that no answer about the member's results as a whole may leave out.
func isSerious(reading biomarker.Reading) bool {
	return reading.GetSeverity() >= biomarker.SeverityAbnormal
}

func needsAttention(reading biomarker.Reading) bool {
	return reading.Interpretation.NeedsAttention
}

// isInRange is false for a critical value inside an unusually wide printed range.
func isInRange(reading biomarker.Reading) bool {
	return reading.Interpretation.Flag == biomarker.FlagNormal && !needsAttention(reading)
}
