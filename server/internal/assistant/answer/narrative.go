package answer

import (
	"fmt"
	"slices"
	"strings"

	"terang/server/internal/assistant/question"
	"terang/server/internal/biomarker"
	"terang/server/internal/citation"
	"terang/server/internal/explanation"
	"terang/server/internal/extraction"
	"terang/server/internal/prose"
	"terang/server/internal/report"
)

// isAboutNarrative reports whether the question is about a report's prose. A name such as "fatty
// liver" also stands for blood tests, which answer unless the prose uses it.
func (c *composer) isAboutNarrative() bool {
	asked := c.question
	if asked.Topic == question.TopicImaging {
		return true
	}
	if len(asked.Terms) == 0 || len(asked.Metrics) > 0 {
		return false
	}
	return len(asked.BiomarkerGroups) == 0 || c.hasIntent(question.IntentDefinition) ||
		len(c.listReportsMentioning(asked.Terms[0])) > 0
}

func (c *composer) composeNarrative() {
	for _, termName := range takeFirst(c.question.Terms, maxExplainedCount) {
		if term, isKnown := c.Glossary.FindTerm(termName); isKnown && (term.IsFinding || c.asksForTermDefinition()) {
			c.addTerm(term)
		}
	}
	if c.isEmpty() {
		c.composeConclusions()
		return
	}
	for _, interpreted := range takeLast(c.listReportsInPeriod(c.matchesAskedTerm), 1) {
		c.addQuotations(interpreted, nil)
	}
}

// composeConclusions quotes the written reports that the question selects, newest first. It does not assume
// that the latest is the kind of scan asked about, since a report's text often omits its kind.
func (c *composer) composeConclusions() {
	writtenReports := c.listReportsInPeriod(hasNarrative)
	reports := filterItems(writtenReports, c.matchesAskedTerm)
	if len(reports) == 0 {
		reports = writtenReports
		if len(reports) > 0 && len(c.question.Terms) > 0 {
			text := fmt.Sprintf("I couldn’t match “%s” to a particular report, so here is what I have.", c.question.Terms[0])
			c.addRemark(newParagraph, text)
		}
	}
	if c.hasIntent(question.IntentFirst, question.IntentPrevious) {
		reports = selectByIntent(c, reports, getReportDate)
	}
	reports = takeLast(reports, maxExplainedCount)
	for _, interpreted := range slices.Backward(reports) {
		c.addConclusion(interpreted)
	}
	c.addOpenItemsOf(filterItems(c.History.Reports, func(interpreted *report.Interpreted) bool {
		return hasNarrative(interpreted) && !slices.Contains(reports, interpreted)
	}))
	if len(reports) > 0 {
		c.addGeneral(newParagraph, "These reports are written for doctors, so ask me about any word that is unclear.",
			c.getSource(biomarker.TopicRadiologyReport))
	}
}

func hasNarrative(interpreted *report.Interpreted) bool {
	return !interpreted.Narrative.IsEmpty()
}

// matchesAskedTerm ignores follow-up advice, which names the next scan rather than this one.
func (c *composer) matchesAskedTerm(interpreted *report.Interpreted) bool {
	text := strings.Join(listSearchedTexts(interpreted), "\n")
	for _, followUp := range interpreted.Narrative.FollowUps {
		text = strings.ReplaceAll(text, followUp.Text, "")
	}
	return slices.ContainsFunc(c.question.Terms, func(termName string) bool { return c.mentionsTerm(text, termName) })
}

// asksForTermDefinition tells "what is an ultrasound?" from "explain my ultrasound report".
func (c *composer) asksForTermDefinition() bool {
	return c.hasIntent(question.IntentDefinition) && !c.question.IsPossessive
}

// addTerm defines term and quotes the latest use of it, so that the report's own words carry any negation.
func (c *composer) addTerm(term *explanation.Term) {
	c.addGeneral(newParagraph, prose.Capitalize(term.Name)+": "+term.Definition, term.Source)
	reports := c.listReportsMentioning(term.Name)
	if len(reports) == 0 && c.hasIntent(question.IntentDefinition) {
		c.addNotFound("this term")
	}
	for _, interpreted := range takeLast(reports, 1) {
		texts := filterItems(listSearchedTexts(interpreted), func(text string) bool { return c.mentionsTerm(text, term.Name) })
		text := fmt.Sprintf("Your %s says: “%s”", describeReport(interpreted), texts[0])
		c.addPersonal(newParagraph, text, citation.CiteReport(interpreted))
	}
}

func (c *composer) addConclusion(interpreted *report.Interpreted) {
	c.addQuotations(interpreted, listConclusions(interpreted.Narrative))
}

// addQuotations quotes passages, then the report's follow-up advice.
func (c *composer) addQuotations(interpreted *report.Interpreted, passages []extraction.Passage) {
	subject := "Your " + describeReport(interpreted)
	c.addPassages(subject+" says:", passages, interpreted)
	if c.endsWithCitation(citation.CiteReport(interpreted)) {
		subject = "It also"
	}
	introduction := subject + " gives this advice, which is worth going through with your doctor:"
	c.addPassages(introduction, interpreted.Narrative.FollowUps, interpreted)
}

// listConclusions returns the impressions or, without any, the findings. It leaves out follow-up advice.
func listConclusions(narrative report.Narrative) []extraction.Passage {
	passages := narrative.Impressions
	if len(passages) == 0 {
		passages = narrative.Findings
	}
	return filterItems(passages, func(passage extraction.Passage) bool { return !slices.Contains(narrative.FollowUps, passage) })
}

func (c *composer) addPassages(introduction string, passages []extraction.Passage, interpreted *report.Interpreted) {
	if len(passages) > 0 {
		c.addRemark(newParagraph, introduction)
	}
	for _, passage := range passages {
		c.addPersonal(listItem, "“"+passage.Text+"”", citation.CiteReport(interpreted))
	}
}

func (c *composer) listReportsMentioning(termName string) []*report.Interpreted {
	return c.listReportsInPeriod(func(interpreted *report.Interpreted) bool {
		return hasNarrative(interpreted) &&
			slices.ContainsFunc(listSearchedTexts(interpreted), func(text string) bool { return c.mentionsTerm(text, termName) })
	})
}

// listSearchedTexts includes the title, which often names the kind of scan.
func listSearchedTexts(interpreted *report.Interpreted) []string {
	return append(interpreted.Narrative.ListTexts(), interpreted.Title)
}

func (c *composer) mentionsTerm(text, termName string) bool {
	return slices.ContainsFunc(c.Glossary.FindMentions(text), func(mention explanation.Mention) bool {
		return mention.Term.Name == termName
	})
}
