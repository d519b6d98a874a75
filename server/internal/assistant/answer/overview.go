package answer

import (
	"cmp"
	"fmt"
	"slices"

	"terang/server/internal/assistant/question"
	"terang/server/internal/biomarker"
	"terang/server/internal/citation"
	"terang/server/internal/prose"
)

const alsoSeriousText = "Also for a doctor’s attention:"

// composeOverview answers a question about the member's results as a whole.
func (c *composer) composeOverview() {
	switch {
	case c.hasIntent(question.IntentChange, question.IntentTrend, question.IntentDeclines):
		c.composeChanges()
	case c.hasIntent(question.IntentStatus, question.IntentHighest, question.IntentLowest, question.IntentExtremes):
		c.composeOutOfRange()
	case c.hasIntent(question.IntentPastFlags):
		c.composePastFlags(c.History.ListBiomarkers())
		c.addOpenItems()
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

func isFlagged(reading biomarker.Reading) bool {
	return needsAttention(reading) || reading.Interpretation.Flag.IsOutOfRange()
}

func (c *composer) hasAskedFlag(reading biomarker.Reading) bool {
	return isFlagged(reading) && (c.question.Flag == "" || c.question.Flag == reading.Interpretation.Flag)
}

func (c *composer) describeAskedFlag() string {
	return cmp.Or(c.question.Flag.GetPreposition(), "outside") + " the range"
}

func (c *composer) describeFlaggedCount(count int) string {
	return prose.SelectForm(count, "this was ", "these were ") + c.describeAskedFlag()
}

func (c *composer) composeOutOfRange() {
	readings := c.listAskedReadings(c.History.ListBiomarkers())
	flaggedReadings, askedReadings := filterItems(readings, isFlagged), filterItems(readings, c.hasAskedFlag)
	scope := "Going by the most recent result for each test"
	if period, hasPeriod := c.question.MergePeriods(); hasPeriod && !period.Contains(c.Today) {
		scope = "Going by each test’s last result in that period"
	}
	switch {
	case len(askedReadings) > 0:
		c.addRemark(newParagraph, scope+", "+c.describeFlaggedCount(len(askedReadings))+":")
		c.addReadingList(askedReadings)
		c.addSeriousResults(alsoSeriousText)
	case len(readings) > 0:
		latest, _ := c.History.FindReport(slices.MaxFunc(readings, compareDates).ReportID)
		text := fmt.Sprintf("%s, up to your %s, nothing was flagged as %s.", scope, describeReport(latest), c.describeAskedFlag())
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
