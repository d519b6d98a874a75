package answer

import (
	"math"
	"slices"

	"terang/server/internal/assistant/question"
	"terang/server/internal/biomarker"
	"terang/server/internal/prose"
	"terang/server/internal/trend"
)

// composeChanges lists the largest movements among the results of the latest date.
func (c *composer) composeChanges() {
	trends := c.listLatestTrends()
	if len(trends) == 0 {
		c.addRemark(newParagraph, "I need the same test on two reports to show a change.")
		c.composeReportSummary()
		return
	}
	slices.SortStableFunc(trends, func(left, right trend.Trend) int {
		return slices.Compare(c.rankChange(right), c.rankChange(left))
	})
	introduction := "These are the main changes:"
	if declines := filterItems(trends, trend.Trend.IsLastStepAdverse); c.hasIntent(question.IntentDeclines) && len(declines) > 0 {
		introduction, trends = "These results moved in the less favourable direction:", declines
	}
	c.addRemark(newParagraph, introduction)
	for _, markerTrend := range takeFirst(trends, maxTrendCount) {
		start := c.findComparedPoint(markerTrend)
		text := prose.Capitalize(markerTrend.Biomarker.SentenceName) + " " + markerTrend.DescribeMovementWithFlag(start) + "."
		c.addPersonal(listItem, text, c.citePoints(start, markerTrend.GetLatestPoint())...)
		c.addNotices(*markerTrend.GetLatestPoint().Reading)
	}
	c.addSeriousResults(alsoSeriousText)
	c.addOpenItems()
}

// listLatestTrends returns the trends with two or more points that end on the latest date that any does.
func (c *composer) listLatestTrends() []trend.Trend {
	var trends []trend.Trend
	var latestReadings []biomarker.Reading
	for _, marker := range c.listNameableBiomarkers() {
		if markerTrend, hasTrend := trend.Compute(c.listComparedReadings(marker)); hasTrend && len(markerTrend.Points) > 1 {
			trends = append(trends, markerTrend)
			latestReadings = append(latestReadings, *markerTrend.GetLatestPoint().Reading)
		}
	}
	if len(trends) == 0 {
		return nil
	}
	latestDate := slices.MaxFunc(latestReadings, compareDates).Date
	return filterItems(trends, func(markerTrend trend.Trend) bool { return markerTrend.GetLatestPoint().Date.Equal(latestDate) })
}

// rankChange returns the sort keys of a movement: the severity of a change of flag, then the relative size.
func (c *composer) rankChange(markerTrend trend.Trend) []float64 {
	start, latest := c.findComparedPoint(markerTrend), markerTrend.GetLatestPoint()
	var flagChangeRank, size float64
	if start.Interpretation.Flag != latest.Interpretation.Flag {
		flagChangeRank = 1 + float64(latest.GetSeverity())
	}
	if percent := markerTrend.ComputeChangeSince(start).Percent; percent != nil {
		size = math.Abs(*percent)
	}
	return []float64{flagChangeRank, size}
}
