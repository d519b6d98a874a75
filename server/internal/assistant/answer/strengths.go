package answer

import (
	"fmt"
	"slices"

	"terang/server/internal/biomarker"
	"terang/server/internal/citation"
	"terang/server/internal/trend"
)

// composeStrengths names improving trends and results in range, after anything that they must not overshadow.
// A tumour marker is never a strength.
func (c *composer) composeStrengths() {
	var improvingTrends []trend.Trend
	var steadyReadings []biomarker.Reading
	for _, reading := range filterItems(c.listLatestReadings(c.History.ListBiomarkers()), isInRange) {
		marker, markerTrend := reading.Biomarker, c.computeTrend(reading.Biomarker)
		switch {
		case len(markerTrend.Points) == 0 || marker.IsTumourMarker || marker.IsSensitive:
		case markerTrend.Label == trend.LabelImproving && !markerTrend.IsLastStepAdverse():
			improvingTrends = append(improvingTrends, markerTrend)
		case markerTrend.Label != trend.LabelAttention && markerTrend.FindDrift() == nil:
			steadyReadings = append(steadyReadings, reading)
		}
	}
	if len(improvingTrends)+len(steadyReadings) == 0 {
		return
	}
	c.addSeriousResults("First, what needs a doctor’s attention:")
	for _, markerTrend := range takeFirst(improvingTrends, maxExplainedCount) {
		c.addTrend(markerTrend, true)
	}
	c.addSteadyReadings(steadyReadings)
	c.addOutOfRangeReminder()
	c.addOpenItems()
}

// addSteadyReadings lists one reading for each panel, newest first.
func (c *composer) addSteadyReadings(readings []biomarker.Reading) {
	if len(readings) == 0 {
		return
	}
	slices.SortStableFunc(readings, func(left, right biomarker.Reading) int { return compareDates(right, left) })
	c.addRemark(newParagraph, "These results were within range when last measured:")
	c.addReadingList(slices.CompactFunc(readings, func(left, right biomarker.Reading) bool {
		return left.Biomarker.Panel.Code == right.Biomarker.Panel.Code
	}))
}

func (c *composer) addOutOfRangeReminder() {
	readings := filterItems(c.listLatestReadings(c.History.ListBiomarkers()), func(reading biomarker.Reading) bool {
		return reading.GetSeverity() == biomarker.SeverityOutOfRange
	})
	if len(readings) > 0 {
		latest, _ := c.History.FindReport(slices.MaxFunc(readings, compareDates).ReportID)
		text := fmt.Sprintf("Not everything else on your %s was in range, so that is worth a look too.", describeReport(latest))
		c.addPersonal(newParagraph, text, citation.CiteReport(latest))
	}
}
