package answer

import (
	"slices"

	"terang/server/internal/assistant/phrase"
	"terang/server/internal/extraction"
	"terang/server/internal/report"
)

// addOrganFindings quotes the latest written report on an organ that the question names, so that blood tests in
// range do not reassure over a scan.
func (c *composer) addOrganFindings() {
	for _, interpreted := range takeLast(c.listOrganReports(), 1) {
		c.addQuotations(interpreted, filterItems(listConclusions(interpreted.Narrative), c.mentionsAskedOrgan))
	}
}

func (c *composer) listOrganReports() []*report.Interpreted {
	return c.listReportsInPeriod(func(interpreted *report.Interpreted) bool {
		narrative := interpreted.Narrative
		return slices.ContainsFunc(slices.Concat(listConclusions(narrative), narrative.FollowUps), c.mentionsAskedOrgan)
	})
}

func (c *composer) mentionsAskedOrgan(passage extraction.Passage) bool {
	return slices.ContainsFunc(c.question.OrganWords, func(word string) bool {
		return slices.Contains(phrase.SplitWords(passage.Text), word)
	})
}
