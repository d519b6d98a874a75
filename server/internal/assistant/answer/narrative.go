package answer

import (
	"fmt"
	"slices"

	"terang/server/internal/assistant/question"
	"terang/server/internal/citation"
	"terang/server/internal/explanation"
	"terang/server/internal/extraction"
	"terang/server/internal/prose"
	"terang/server/internal/report"
)

const radiologySourceTopic = "radiology_report"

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
	if !c.isEmpty() {
		return
	}
	reports := c.listReportsInPeriod(func(interpreted *report.Interpreted) bool { return !interpreted.Narrative.IsEmpty() })
	for _, termName := range c.question.Terms {
		if mentioning := c.listReportsMentioning(termName); len(mentioning) > 0 {
			reports = mentioning
		}
	}
	for _, interpreted := range selectByIntent(reports, c.question.Intent) {
		c.addConclusion(interpreted)
	}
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
	narrative := interpreted.Narrative
	passages := narrative.Impressions
	if len(passages) == 0 {
		passages = narrative.Findings
	}
	c.addPassages(fmt.Sprintf("Your %s says:", describeReport(interpreted)), passages, interpreted)
	c.addPassages("It gives this advice, which is worth going through with your doctor:", narrative.FollowUps, interpreted)
	c.addGeneral(newParagraph, "These reports are written for doctors, so ask me about any word that is unclear.",
		c.getSource(radiologySourceTopic))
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
		return !interpreted.Narrative.IsEmpty() &&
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
