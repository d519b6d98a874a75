package answer

import (
	"cmp"
	"fmt"
	"slices"

	"gonum.org/v1/gonum/stat"

	"terang/server/internal/assistant/question"
	"terang/server/internal/biomarker"
	"terang/server/internal/calendar"
	"terang/server/internal/chart"
	"terang/server/internal/prose"
	"terang/server/internal/trend"
)

func (c *composer) composeExtremes() {
	for _, marker := range c.listPrimaryBiomarkers() {
		markerTrend, hasTrend := trend.Compute(c.listReadingsInPeriod(marker))
		if !hasTrend {
			continue
		}
		if !c.hasIntent(question.IntentLowest) {
			c.addReadingSentence(newParagraph, "highest ", *slices.MaxFunc(markerTrend.Points, trend.CompareValues).Reading)
		}
		if !c.hasIntent(question.IntentHighest) {
			c.addReadingSentence(newParagraph, "lowest ", *slices.MinFunc(markerTrend.Points, trend.CompareValues).Reading)
		}
		c.addIncomparableReadings(marker)
	}
}

func (c *composer) addIncomparableReadings(marker *biomarker.Biomarker) {
	readings := takeLast(filterItems(c.listReadingsInPeriod(marker), isIncomparable), maxListLength)
	var quantities []string
	for _, reading := range readings {
		quantities = append(quantities, c.formatDatedQuantity(reading))
	}
	if len(readings) > 0 {
		text := fmt.Sprintf("That leaves out %s, which I can’t compare.", prose.JoinList(quantities))
		c.addPersonal(sameParagraph, text, c.citeReadings(readings...)...)
	}
}

func isIncomparable(reading biomarker.Reading) bool {
	return reading.Interpretation.CanonicalValue == nil
}

// composeHistories lists each named biomarker's readings, after their mean if the question asks for it.
func (c *composer) composeHistories() {
	for _, marker := range c.listPrimaryBiomarkers() {
		readings := c.listReadingsInPeriod(marker)
		if len(readings) == 0 {
			continue
		}
		if markerTrend, hasTrend := trend.Compute(readings); hasTrend && len(markerTrend.Points) > 1 {
			c.chart = cmp.Or(c.chart, chart.PlotTrend(markerTrend, markerTrend.Points))
			if c.hasIntent(question.IntentAverage) {
				c.addMean(markerTrend)
			}
		}
		c.addRemark(newParagraph, fmt.Sprintf("Here is your %s, newest first:", marker.SentenceName))
		for _, reading := range slices.Backward(takeLast(readings, maxListLength)) {
			c.addPersonal(listItem, c.describeReading(reading)+".", c.citeWithSource(reading)...)
			c.addNotices(reading)
		}
		if len(readings) > maxListLength {
			c.addRemark(newParagraph, "You’ll find the earlier ones in Trends.")
		}
	}
}

func (c *composer) addMean(markerTrend trend.Trend) {
	var values []float64
	for _, point := range markerTrend.Points {
		values = append(values, point.Value)
	}
	marker, mean, unit := markerTrend.Biomarker, stat.Mean(values, nil), markerTrend.Unit
	askedUnit := cmp.Or(c.question.Unit, unit)
	if convertedMean, isConvertible := marker.ConvertValue(mean, unit, askedUnit); isConvertible {
		mean, unit = convertedMean, askedUnit
	}
	text := fmt.Sprintf("Your %s averaged %s from %s to %s.", marker.SentenceName, formatComputedQuantity(mean, unit),
		calendar.FormatDate(markerTrend.Points[0].Date), calendar.FormatDate(markerTrend.GetLatestPoint().Date))
	c.addPersonal(newParagraph, text, c.citePoints(markerTrend.Points...)...)
	c.addIncomparableReadings(marker)
}

// composePastFlags answers "was it ever high?" from every reading, not only the latest.
func (c *composer) composePastFlags(markers []*biomarker.Biomarker) {
	var readings []biomarker.Reading
	for _, marker := range markers {
		readings = append(readings, c.listReadingsInPeriod(marker)...)
	}
	flaggedReadings := sortBySeverity(filterItems(readings, c.hasAskedFlag))
	switch {
	case len(flaggedReadings) > 0:
		c.addRemark(newParagraph, "Yes, "+c.describeFlaggedCount(len(flaggedReadings))+":")
		c.addReadingList(takeFirst(flaggedReadings, maxListLength))
	case len(readings) > 0:
		first := slices.MinFunc(readings, compareDates)
		text := fmt.Sprintf("I found no such result flagged as %s, going back to %s.",
			c.describeAskedFlag(), calendar.FormatDate(first.Date))
		c.addPersonal(newParagraph, text, c.citeWithSource(first)...)
		c.addRemark(sameParagraph, "Most recently:")
		c.addReadingList(c.listAskedReadings(markers))
	}
	if len(flaggedReadings) > maxListLength {
		c.addRemark(newParagraph, "You’ll find the others in Trends.")
	}
}
