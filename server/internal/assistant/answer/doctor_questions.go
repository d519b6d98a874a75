package answer

import (
	"fmt"
	"slices"

	"terang/server/internal/biomarker"
	"terang/server/internal/citation"
	"terang/server/internal/family"
	"terang/server/internal/trend"
)

// listNotableReadings returns the latest readings that need attention, then those whose trend does.
func (c *composer) listNotableReadings(markers []*biomarker.Biomarker) []biomarker.Reading {
	readings := c.listLatestReadings(markers)
	isCritical := func(reading biomarker.Reading) bool { return reading.Interpretation.IsCritical }
	trendingReadings := filterItems(readings, func(reading biomarker.Reading) bool {
		markerTrend, _ := trend.Compute(c.History.ListReadings(reading.Biomarker.Code))
		return !needsAttention(reading) && markerTrend.Label == trend.LabelAttention
	})
	adverseReadings := slices.DeleteFunc(filterItems(readings, needsAttention), isCritical)
	return slices.Concat(filterItems(readings, isCritical), adverseReadings, trendingReadings)
}

func (c *composer) composeDoctorQuestions() {
	markers := c.listMeasuredBiomarkers()
	if len(markers) == 0 {
		markers = c.History.ListBiomarkers()
	}
	c.addRemark(newParagraph, "You could ask your doctor:")
	for _, reading := range takeFirst(c.listNotableReadings(markers), maxListLength) {
		c.addDoctorQuestion(reading)
	}
	for _, link := range takeFirst(c.Conditions.FindLinks(c.Relatives), maxExplainedCount) {
		text := fmt.Sprintf("I have %s with %s. Does that change what you’d check?",
			family.DescribeRelatives(link.Relatives), link.Condition.SentenceName)
		c.addPersonal(listItem, text, citeRelatives(link.Relatives)...)
	}
	for _, latest := range takeFirst(filterItems(c.History.Reports, isExtracted), 1) {
		text := fmt.Sprintf("After my %s, when should I be tested again?", describeReport(latest))
		c.addPersonal(listItem, text, citation.CiteReport(latest))
	}
	c.addOpenItems()
}

func (c *composer) addDoctorQuestion(reading biomarker.Reading) {
	name := reading.Biomarker.SentenceName
	if needsAttention(reading) {
		text := fmt.Sprintf("What could be behind my %s of %s?", name, c.formatDatedQuantity(reading))
		c.addPersonal(listItem, text, c.citeReadings(reading)...)
		c.addCriticalNotice(reading)
		return
	}
	markerTrend, _ := trend.Compute(c.History.ListReadings(reading.Biomarker.Code))
	start := markerTrend.ListFittedPoints()[0]
	text := fmt.Sprintf("My %s %s. Is that worth watching?", name, markerTrend.DescribeMovementSince(start))
	c.addPersonal(listItem, text, c.citePoints(start, markerTrend.GetLatestPoint())...)
}
