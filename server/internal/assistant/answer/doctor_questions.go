package answer

import (
	"fmt"

	"terang/server/internal/biomarker"
	"terang/server/internal/calendar"
	"terang/server/internal/citation"
	"terang/server/internal/trend"
)

// listNotableReadings returns the latest readings that need attention, the most severe first, then those
// whose trend does.
func (c *composer) listNotableReadings(markers []*biomarker.Biomarker) []biomarker.Reading {
	return sortBySeverity(filterItems(c.listLatestReadings(markers), func(reading biomarker.Reading) bool {
		return needsAttention(reading) || c.computeTrend(reading.Biomarker).Label == trend.LabelAttention
	}))
}

// computeTrend returns the zero Trend for a biomarker without a numeric reading.
func (c *composer) computeTrend(marker *biomarker.Biomarker) trend.Trend {
	markerTrend, _ := trend.Compute(c.History.ListReadings(marker.Code))
	return markerTrend
}

func (c *composer) composeDoctorQuestions() {
	markers := c.listMeasuredBiomarkers()
	if len(markers) == 0 {
		markers = c.History.ListBiomarkers()
	}
	links := takeFirst(c.Conditions.FindLinks(c.Relatives), maxExplainedCount)
	if len(c.listDatedReports())+len(links) > 0 {
		c.addRemark(newParagraph, "You could ask your doctor:")
	}
	readings := c.listNotableReadings(markers)
	listedCount := len(filterItems(readings, isSerious)) + maxListLength
	for _, reading := range takeFirst(readings, listedCount) {
		c.addDoctorQuestion(reading)
	}
	for _, link := range links {
		text := fmt.Sprintf("There is %s in my family. Does that change what you’d check?", link.Condition.SentenceName)
		c.addPersonal(listItem, text, citeRelatives(link.Relatives)...)
	}
	for _, latest := range takeLast(c.listDatedReports(), 1) {
		text := fmt.Sprintf("My latest report is from %s. When should I be tested again?", calendar.FormatDate(*latest.Date))
		c.addPersonal(listItem, text, citation.CiteReport(latest))
	}
	c.addOpenItems()
}

// outOfRangeQuestions are used in turn, so that a list does not repeat one sentence.
var outOfRangeQuestions = []string{
	"Should we check it again?", "What could be behind that?", "Is there anything I should do about it?",
}

func (c *composer) addDoctorQuestion(reading biomarker.Reading) {
	name, citations := reading.Biomarker.SentenceName, c.citeReadings(reading)
	text := fmt.Sprintf("My %s was %s", name, c.formatDatedQuantity(reading))
	switch {
	case c.hidesName(reading.Biomarker):
		text = "Can we go over " + describeUnnamedResult(reading) + "?"
	case isSerious(reading):
		text += ". What should happen next?"
	case needsAttention(reading):
		text += fmt.Sprintf(", %s range. %s",
			reading.Interpretation.Flag.GetPreposition(), outOfRangeQuestions[len(c.statements)%len(outOfRangeQuestions)])
	default:
		markerTrend := c.computeTrend(reading.Biomarker)
		start := markerTrend.ListFittedPoints()[0]
		text = fmt.Sprintf("My %s %s. Is that worth watching?", name, markerTrend.DescribeMovementSince(start))
		citations = c.citePoints(start, markerTrend.GetLatestPoint())
	}
	c.addPersonal(listItem, text, citations...)
	if reading.Interpretation.IsCritical {
		c.addNotices(reading)
	}
}
