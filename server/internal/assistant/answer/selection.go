package answer

import (
	"slices"
	"time"

	"terang/server/internal/assistant/question"
	"terang/server/internal/biomarker"
	"terang/server/internal/report"
)

// listMeasuredBiomarkers returns the biomarkers that the question names and the member has readings of.
func (c *composer) listMeasuredBiomarkers() []*biomarker.Biomarker {
	return c.findMeasuredBiomarkers(slices.Concat(c.question.BiomarkerGroups...))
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

func (c *composer) listLatestReadings(markers []*biomarker.Biomarker) []biomarker.Reading {
	var readings []biomarker.Reading
	for _, marker := range markers {
		readings = append(readings, takeLast(c.History.ListReadings(marker.Code), 1)...)
	}
	return readings
}

// listAskedReadings returns, for each of markers, the reading that the question's time range and intent select.
func (c *composer) listAskedReadings(markers []*biomarker.Biomarker) []biomarker.Reading {
	var readings []biomarker.Reading
	for _, marker := range markers {
		readings = append(readings, selectByIntent(c.listReadingsInPeriod(marker), c.question.Intent)...)
	}
	return readings
}

func (c *composer) listReadingsInPeriod(marker *biomarker.Biomarker) []biomarker.Reading {
	return filterByPeriod(c, c.History.ListReadings(marker.Code), func(reading biomarker.Reading) *time.Time {
		return &reading.Date
	})
}

// listReportsInPeriod returns extracted reports, oldest first.
func (c *composer) listReportsInPeriod(isKept func(*report.Interpreted) bool) []*report.Interpreted {
	reports := filterItems(c.History.Reports, func(interpreted *report.Interpreted) bool {
		return interpreted.Status.IsExtracted() && isKept(interpreted)
	})
	slices.Reverse(reports)
	return filterByPeriod(c, reports, func(interpreted *report.Interpreted) *time.Time { return interpreted.Date })
}

// filterByPeriod keeps the items, given oldest first, that lie in the question's time range. An
// empty range that includes today, such as "this year" in January, selects the latest item.
func filterByPeriod[T any](c *composer, items []T, getDate func(T) *time.Time) []T {
	period, hasPeriod := c.question.MergePeriods()
	if !hasPeriod {
		return items
	}
	itemsInPeriod := filterItems(items, func(item T) bool { return getDate(item) != nil && period.Contains(*getDate(item)) })
	if len(itemsInPeriod) == 0 && period.Contains(c.Today) {
		return takeLast(items, 1)
	}
	return itemsInPeriod
}

// selectByIntent returns the first, the previous or the latest of items, given oldest first, if it exists.
func selectByIntent[T any](items []T, intent question.Intent) []T {
	switch intent {
	case question.IntentFirst:
		return takeFirst(items, 1)
	case question.IntentPrevious:
		return takeLast(items[:max(0, len(items)-1)], 1)
	default:
		return takeLast(items, 1)
	}
}

func needsAttention(reading biomarker.Reading) bool {
	return reading.Interpretation.NeedsAttention
}

func isInRange(reading biomarker.Reading) bool {
	return reading.Interpretation.Flag == biomarker.FlagNormal
}
