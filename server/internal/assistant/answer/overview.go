package answer

import (
	"cmp"
	"fmt"
	"math"
	"slices"

	"terang/server/internal/assistant/question"
	"terang/server/internal/biomarker"
	"terang/server/internal/citation"
	"terang/server/internal/prose"
	"terang/server/internal/trend"
)

// composeOverview answers a question about the member's results as a whole.
func (c *composer) composeOverview() {
	switch {
	case c.hasIntent(question.IntentChange, question.IntentTrend, question.IntentDeclines):
		c.composeChanges()
	case c.hasIntent(question.IntentStatus, question.IntentHighest, question.IntentLowest, question.IntentExtremes):
		c.composeOutOfRange()
	case c.hasIntent(question.IntentStrengths):
		c.composeStrengths()
	case c.hasIntent(question.IntentInfluences):
		c.composeInfluences()
	case c.hasIntent(question.IntentList):
		c.composeReportList()
	default:
		c.composeReportSummary()
	}
}

var flagPhrases = map[biomarker.Flag]string{
	"": "outside the range", biomarker.FlagHigh: "above the range", biomarker.FlagLow: "below the range",
}

func (c *composer) composeOutOfRange() {
	readings := c.listAskedReadings(c.History.ListBiomarkers())
	flaggedReadings := filterItems(readings, func(reading biomarker.Reading) bool {
		return needsAttention(reading) || reading.Interpretation.Flag.IsOutOfRange()
	})
	askedReadings := filterItems(flaggedReadings, func(reading biomarker.Reading) bool {
		return c.question.Flag == "" || c.question.Flag == reading.Interpretation.Flag
	})
	switch {
	case len(askedReadings) > 0:
		c.addRemark(newParagraph, fmt.Sprintf("Going by the most recent result for each test, %s %s:",
			prose.SelectForm(len(askedReadings), "this was", "these were"), flagPhrases[c.question.Flag]))
		c.addReadingList(askedReadings)
	case len(readings) > 0:
		latest, _ := c.History.FindReport(slices.MaxFunc(readings, compareDates).ReportID)
		text := fmt.Sprintf("Going by the most recent result for each test, up to your %s, nothing was flagged as %s.",
			describeReport(latest), flagPhrases[c.question.Flag])
		c.addPersonal(newParagraph, text, citation.CiteReport(latest))
		if len(flaggedReadings) > 0 {
			c.addRemark(sameParagraph, "This is what did stand out:")
			c.addReadingList(flaggedReadings)
		}
	}
	if len(flaggedReadings) > 0 {
		c.addGeneral(newParagraph, "A result outside its range isn’t a diagnosis. A doctor reads it alongside your "+
			"history and how you feel.", c.getSource(biomarker.TopicLabResults))
	}
	c.addOpenItems()
}

func compareDates(left, right biomarker.Reading) int {
	return left.Date.Compare(right.Date)
}

// composeChanges lists the largest movements among the results of the latest date.
func (c *composer) composeChanges() {
	trends := c.listLatestTrends()
	if len(trends) == 0 {
		c.addRemark(newParagraph, "I need the same test on two reports to show a change.")
		c.composeReportSummary()
		return
	}
	slices.SortStableFunc(trends, func(left, right trend.Trend) int {
		return cmp.Compare(c.scoreChange(right), c.scoreChange(left))
	})
	introduction := "These results moved the most:"
	if declines := filterItems(trends, trend.Trend.IsLastStepAdverse); c.hasIntent(question.IntentDeclines) && len(declines) > 0 {
		introduction, trends = "These results moved in the less favourable direction:", declines
	}
	c.addRemark(newParagraph, introduction)
	for _, markerTrend := range takeFirst(trends, maxTrendCount) {
		start := c.findComparedPoint(markerTrend)
		text := fmt.Sprintf("%s %s.", prose.Capitalize(markerTrend.Biomarker.SentenceName), markerTrend.DescribeMovementWithFlag(start))
		c.addPersonal(listItem, text, c.citePoints(start, markerTrend.GetLatestPoint())...)
		c.addCriticalNotice(*markerTrend.GetLatestPoint().Reading)
	}
	c.addOpenItems()
}

// listLatestTrends returns the trends with two or more points that end on the latest date that any does.
func (c *composer) listLatestTrends() []trend.Trend {
	var trends []trend.Trend
	var latestReadings []biomarker.Reading
	for _, marker := range c.History.ListBiomarkers() {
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

// scoreChange ranks a change of flag above any movement, and movements by their relative size.
func (c *composer) scoreChange(markerTrend trend.Trend) float64 {
	start := c.findComparedPoint(markerTrend)
	if start.Interpretation.Flag != markerTrend.GetLatestPoint().Interpretation.Flag {
		return math.Inf(1)
	}
	if percent := markerTrend.ComputeChangeSince(start).Percent; percent != nil {
		return math.Abs(*percent)
	}
	return 0
}

// composeStrengths names improving trends and results in range. A tumour marker is never a strength.
func (c *composer) composeStrengths() {
	var steadyReadings []biomarker.Reading
	for _, reading := range c.listLatestReadings(c.History.ListBiomarkers()) {
		markerTrend, hasTrend := trend.Compute(c.History.ListReadings(reading.Biomarker.Code))
		switch {
		case !hasTrend || !isInRange(reading) || reading.Biomarker.IsTumourMarker || markerTrend.Label == trend.LabelAttention:
		case markerTrend.Label == trend.LabelImproving && !markerTrend.IsLastStepAdverse() && len(c.statements) < maxExplainedCount:
			c.addTrend(markerTrend, true)
		case markerTrend.FindDrift() == nil:
			steadyReadings = append(steadyReadings, reading)
		}
	}
	if len(steadyReadings) > 0 {
		slices.SortStableFunc(steadyReadings, func(left, right biomarker.Reading) int { return compareDates(right, left) })
		c.addRemark(newParagraph, "These results were within range when last measured:")
		c.addReadingList(slices.CompactFunc(steadyReadings, func(left, right biomarker.Reading) bool {
			return left.Biomarker.Panel.Code == right.Biomarker.Panel.Code
		}))
	}
	if !c.isEmpty() {
		c.addOtherAdverseResults()
		c.addOpenItems()
	}
}

func (c *composer) addOtherAdverseResults() {
	if readings := filterItems(c.listLatestReadings(c.History.ListBiomarkers()), needsAttention); len(readings) > 0 {
		latest, _ := c.History.FindReport(slices.MaxFunc(readings, compareDates).ReportID)
		text := fmt.Sprintf("Not everything on your %s was in range, so that is worth a look too.", describeReport(latest))
		c.addPersonal(newParagraph, text, citation.CiteReport(latest))
	}
}
