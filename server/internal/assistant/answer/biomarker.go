package answer

import (
	"fmt"
	"slices"

	"terang/server/internal/assistant/question"
	"terang/server/internal/biomarker"
)

// maxExplainedCount is the number of biomarkers that one answer explains in full.
const maxExplainedCount = 3

// composeBiomarkers answers a question that names tests.
func (c *composer) composeBiomarkers() {
	markers := c.listMeasuredBiomarkers()
	switch {
	case c.hasIntent(question.IntentDefinition):
		c.composeDefinitions()
	case c.hasIntent(question.IntentInfluences, question.IntentPattern):
		c.composeInfluences()
	case c.hasIntent(question.IntentHighest, question.IntentLowest, question.IntentExtremes):
		c.composeExtremes()
	case c.hasIntent(question.IntentPastFlags):
		c.composePastFlags(markers)
	case c.hasIntent(question.IntentList, question.IntentAverage):
		c.composeHistories()
	case c.hasIntent(question.IntentTrend, question.IntentChange, question.IntentStrengths, question.IntentDeclines),
		len(c.question.Periods) > 1:
		c.composeTrends(markers)
	default:
		c.composeReadings(c.listAskedReadings(markers))
		c.addTrendWithinRange(markers)
	}

	c.addOrganFindings()
	hasAnswer := !c.isEmpty()
	c.addExcludedResults(c.question.ListBiomarkerCodes())
	for _, codes := range c.question.BiomarkerGroups {
		if hasAnswer && len(c.question.Metrics) == 0 {
			c.addAbsence(codes)
		}
	}
	if hasAnswer && len(c.question.Metrics) > 0 {
		c.composeMetricValues()
		if c.hasIntent(question.IntentPattern) {
			c.addRemark(newParagraph, "Lab tests are too far apart for me to tell whether the two are linked in your case.")
		}
	}
}

// listPrimaryBiomarkers returns one biomarker for each name in the question: the first that the
// member has readings of, or else the first.
func (c *composer) listPrimaryBiomarkers() []*biomarker.Biomarker {
	var markers []*biomarker.Biomarker
	for _, codes := range c.question.BiomarkerGroups {
		marker, _ := c.Catalogue.FindBiomarker(codes[0])
		if measured := c.findMeasuredBiomarkers(codes); len(measured) > 0 {
			marker = measured[0]
		}
		if marker != nil && !slices.Contains(markers, marker) {
			markers = append(markers, marker)
		}
	}
	return takeFirst(markers, maxExplainedCount)
}

func (c *composer) composeReadings(readings []biomarker.Reading) {
	adverseReadings := sortBySeverity(filterItems(readings, needsAttention))
	switch {
	case len(readings) == 0:
		return
	case len(readings) == 1:
		c.addReadingSentence(newParagraph, c.chooseQualifier(), readings[0])
		c.addMeaning(readings[0])
		return
	case len(adverseReadings) > 0:
		text := fmt.Sprintf("Among these results, your %s stood out:", joinNames(adverseReadings))
		c.addPersonal(newParagraph, text, c.citeReadings(adverseReadings...)...)
	case len(filterItems(readings, isInRange)) == len(readings) && len(c.listOrganReports()) == 0:
		c.addPersonal(newParagraph, "These results were all within range:", c.citeWithSource(readings[0])...)
	default:
		c.addRemark(newParagraph, "Here are the related test results:")
	}
	c.addReadingList(readings)
	for _, reading := range takeFirst(adverseReadings, 1) {
		c.addMeaning(reading)
	}
}

// addTrendWithinRange keeps "is it okay?" from reassuring over a trend that is worth attention.
func (c *composer) addTrendWithinRange(markers []*biomarker.Biomarker) {
	if !c.hasIntent(question.IntentStatus) || len(c.question.Periods) > 0 {
		return
	}
	for _, reading := range takeFirst(filterItems(c.listNotableReadings(markers), isInRange), 1) {
		c.addTrend(c.computeTrend(reading.Biomarker), true)
	}
}

func (c *composer) chooseQualifier() string {
	switch {
	case len(c.question.Periods) > 0:
		return ""
	case c.hasIntent(question.IntentFirst):
		return "first recorded "
	case c.hasIntent(question.IntentPrevious):
		return "previous "
	default:
		return "latest "
	}
}

func (c *composer) composeDefinitions() {
	for _, marker := range c.listPrimaryBiomarkers() {
		c.addGeneral(newParagraph, marker.Explanation.Measures, marker.Source)
		switch c.question.Flag {
		case biomarker.FlagHigh:
			c.addGeneral(sameParagraph, marker.Explanation.High, marker.Source)
		case biomarker.FlagLow:
			c.addGeneral(sameParagraph, marker.Explanation.Low, marker.Source)
		}
		for _, reading := range c.listAskedReadings([]*biomarker.Biomarker{marker}) {
			c.addReadingSentence(newParagraph, c.chooseQualifier(), reading)
			if reading.Interpretation.Flag != c.question.Flag {
				c.addMeaning(reading)
			}
		}
	}
}

func (c *composer) composeInfluences() {
	readings := c.listLatestReadings(c.listPrimaryBiomarkers())
	if len(c.question.BiomarkerGroups) == 0 {
		readings = takeFirst(c.listNotableReadings(c.listNameableBiomarkers()), maxExplainedCount)
	}
	for _, reading := range readings {
		c.addGeneral(newParagraph, reading.Biomarker.Explanation.Influences, reading.Biomarker.Source)
		c.addReadingSentence(sameParagraph, "latest ", reading)
	}
	if len(readings) == 1 {
		c.addMeaning(readings[0])
	}
	if len(readings) > 0 {
		c.addRemark(newParagraph, "Your doctor can help you work out which of these applies to you.")
	}
	if len(c.question.BiomarkerGroups) == 0 {
		c.addSeriousResults("For a doctor’s attention:")
	}
}
