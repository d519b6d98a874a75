package answer

import (
	"cmp"
	"fmt"
	"slices"

	"terang/server/internal/assistant/question"
	"terang/server/internal/biomarker"
	"terang/server/internal/calendar"
	"terang/server/internal/chart"
	"terang/server/internal/citation"
	"terang/server/internal/trend"
)

// maxTrendCount is the number of trends that one answer describes, which covers a lipid panel.
const maxTrendCount = 4

var labelSentences = map[trend.Label]string{
	trend.LabelImproving: " That counts as improving.",
	trend.LabelAttention: " That is worth attention.",
}

func (c *composer) composeTrends(markers []*biomarker.Biomarker) {
	for _, marker := range takeFirst(markers, maxTrendCount) {
		readings := c.listComparedReadings(marker)
		markerTrend, hasTrend := trend.Compute(readings)
		switch {
		case len(readings) == 0:
		case hasTrend && len(markerTrend.Points) > 1:
			c.addTrend(markerTrend, len(readings) == len(c.History.ListReadings(marker.Code)))
		default:
			c.addReadingSentence(newParagraph, "", readings[len(readings)-1])
			c.addRemark(sameParagraph, "There is no earlier number to compare it with.")
		}
	}
}

// listComparedReadings returns the readings in the question's time range. With fewer than two, it
// adds those just before, so that "since last year" has a value to compare with.
func (c *composer) listComparedReadings(marker *biomarker.Biomarker) []biomarker.Reading {
	readingsInPeriod := c.listReadingsInPeriod(marker)
	period, hasPeriod := c.question.MergePeriods()
	if !hasPeriod || len(readingsInPeriod) > 1 {
		return readingsInPeriod
	}
	return takeLast(filterItems(c.History.ListReadings(marker.Code), func(reading biomarker.Reading) bool {
		return !reading.Date.After(period.End)
	}), 2)
}

// addTrend gives a label only to a trend over the whole history, so that it agrees with the Trends tab.
func (c *composer) addTrend(markerTrend trend.Trend, isWholeHistory bool) {
	points := markerTrend.ListFittedPoints()
	text := markerTrend.Describe() + labelSentences[markerTrend.Label]
	if markerTrend.LaterReading == nil && (c.hasIntent(question.IntentChange) || !isWholeHistory) {
		start := c.findComparedPoint(markerTrend)
		points = []trend.Point{start, markerTrend.GetLatestPoint()}
		text = fmt.Sprintf("Your %s %s.", markerTrend.Biomarker.SentenceName, markerTrend.DescribeMovementWithFlag(start))
	}
	citations := append(c.citePoints(points...), citation.CiteSource(markerTrend.Biomarker.Source))
	if later := markerTrend.LaterReading; later != nil {
		citations = append(c.citeReadings(*later), citations...)
	}
	c.addPersonal(newParagraph, text, citations...)
	c.addCriticalNotice(*markerTrend.GetLatestPoint().Reading)
	c.chart = cmp.Or(c.chart, chart.PlotTrend(markerTrend, markerTrend.Points))
}

// findComparedPoint returns the point that the latest is compared with: the previous one for "what
// changed?", and otherwise the first.
func (c *composer) findComparedPoint(markerTrend trend.Trend) trend.Point {
	previous, hasPrevious := markerTrend.FindPreviousPoint()
	if hasPrevious && c.hasIntent(question.IntentChange, question.IntentDeclines) && len(c.question.Periods) == 0 {
		return previous
	}
	return markerTrend.Points[0]
}

func (c *composer) composeExtremes() {
	compareValues := func(left, right trend.Point) int { return cmp.Compare(left.Value, right.Value) }
	for _, marker := range c.listPrimaryBiomarkers() {
		markerTrend, hasTrend := trend.Compute(c.listReadingsInPeriod(marker))
		if !hasTrend {
			continue
		}
		if !c.hasIntent(question.IntentLowest) {
			c.addReadingSentence(newParagraph, "highest ", *slices.MaxFunc(markerTrend.Points, compareValues).Reading)
		}
		if !c.hasIntent(question.IntentHighest) {
			c.addReadingSentence(newParagraph, "lowest ", *slices.MinFunc(markerTrend.Points, compareValues).Reading)
		}
		for _, reading := range takeLast(filterItems(c.listReadingsInPeriod(marker), isIncomparable), maxExplainedCount) {
			text := fmt.Sprintf("That leaves out %s, which I can’t compare.", c.formatDatedQuantity(reading))
			c.addPersonal(sameParagraph, text, c.citeReadings(reading)...)
		}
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
			c.addPersonal(listItem, c.describeReading(reading)+".", append(c.citeReadings(reading), citation.CiteSource(marker.Source))...)
		}
		if len(readings) > maxListLength {
			c.addRemark(newParagraph, "You’ll find the earlier ones in Trends.")
		}
	}
}

func (c *composer) addMean(markerTrend trend.Trend) {
	var sum float64
	for _, point := range markerTrend.Points {
		sum += point.Value
	}
	mean := sum / float64(len(markerTrend.Points))
	text := fmt.Sprintf("Your %s averaged %s from %s to %s.", markerTrend.Biomarker.SentenceName,
		biomarker.FormatQuantity(mean, biomarker.ChooseDecimals(mean), markerTrend.Unit),
		calendar.FormatDate(markerTrend.Points[0].Date), calendar.FormatDate(markerTrend.GetLatestPoint().Date))
	c.addPersonal(newParagraph, text, c.citePoints(markerTrend.Points...)...)
}

// citePoints cites points, given oldest first, with the newest first.
func (c *composer) citePoints(points ...trend.Point) []citation.Citation {
	var citations []citation.Citation
	for _, point := range slices.Backward(points) {
		citations = append(citations, c.citeReadings(*point.Reading)...)
	}
	return citations
}
