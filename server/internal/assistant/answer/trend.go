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
	"terang/server/internal/explanation"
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
			c.addTrend(markerTrend, c.asksForWholeTrend(markerTrend, readings))
		default:
			c.addUnplottedChange(readings)
		}
	}
}

// asksForWholeTrend is false for a time range that omits readings, or that starts before the fitted points.
func (c *composer) asksForWholeTrend(markerTrend trend.Trend, readings []biomarker.Reading) bool {
	coversEveryReading := len(readings) == len(c.History.ListReadings(markerTrend.Biomarker.Code))
	return len(c.question.Periods) == 0 || coversEveryReading && len(markerTrend.Points) == len(markerTrend.ListFittedPoints())
}

// addUnplottedChange states the last two of readings, which has fewer than two plain numbers.
func (c *composer) addUnplottedChange(readings []biomarker.Reading) {
	latest := biomarker.SelectNewestReading(readings)
	c.addReadingSentence(newParagraph, "", latest)
	earlierReadings := filterItems(readings, func(reading biomarker.Reading) bool { return reading.Date.Before(latest.Date) })
	if len(earlierReadings) == 0 {
		c.addRemark(sameParagraph, "There is no earlier result to compare it with.")
	} else {
		previous := biomarker.SelectNewestReading(earlierReadings)
		c.addPersonal(sameParagraph, "Before that, it was "+c.formatDatedQuantity(previous)+".", c.citeReadings(previous)...)
	}
	if isSerious(latest) {
		c.addMeaning(latest)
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
	text := markerTrend.Describe()
	if !markerTrend.Biomarker.IsTumourMarker || markerTrend.Label == trend.LabelAttention {
		text += labelSentences[markerTrend.Label]
	}
	if markerTrend.LaterReading == nil && (c.hasIntent(question.IntentChange) || !isWholeHistory) {
		start := c.findComparedPoint(markerTrend)
		points = []trend.Point{start, markerTrend.GetLatestPoint()}
		text = fmt.Sprintf("Your %s %s.", markerTrend.Biomarker.SentenceName, markerTrend.DescribeMovementWithFlag(start))
	}
	citations := append(c.citePoints(points...), citation.CiteSource(markerTrend.Biomarker.Source))
	newest := *cmp.Or(markerTrend.LaterReading, markerTrend.GetLatestPoint().Reading)
	c.addPersonal(newParagraph, text, append(c.citeReadings(newest), citations...)...)
	c.addConvertedEndpoints(markerTrend, points[0])
	c.addNotices(newest)
	if markerTrend.Biomarker.IsTumourMarker {
		c.addGeneral(sameParagraph, explanation.TumourMarkerCaveat, markerTrend.Biomarker.Source)
	}
	c.chart = cmp.Or(c.chart, chart.PlotTrend(markerTrend, markerTrend.Points))
}

// addConvertedEndpoints repeats start and the latest point in the question's unit, if that is not the trend's.
func (c *composer) addConvertedEndpoints(markerTrend trend.Trend, start trend.Point) {
	latest := markerTrend.GetLatestPoint()
	startQuantity, isConvertible := c.formatInAskedUnit(*start.Reading)
	latestQuantity, _ := c.formatInAskedUnit(*latest.Reading)
	if isConvertible && c.question.Unit != biomarker.NormalizeUnit(markerTrend.Unit) {
		text := fmt.Sprintf("Converted, it was %s on %s and %s on %s.",
			startQuantity, calendar.FormatDate(start.Date), latestQuantity, calendar.FormatDate(latest.Date))
		c.addPersonal(sameParagraph, text, c.citePoints(start, latest)...)
	}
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

// citePoints cites points, given oldest first, with the newest first.
func (c *composer) citePoints(points ...trend.Point) []citation.Citation {
	var citations []citation.Citation
	for _, point := range slices.Backward(points) {
		citations = append(citations, c.citeReadings(*point.Reading)...)
	}
	return citations
}
