package answer

import (
	"fmt"

	"terang/server/internal/biomarker"
	"terang/server/internal/citation"
	"terang/server/internal/family"
	"terang/server/internal/prose"
)

// composeFamilyHistory lists the recorded relatives and the results linked to their conditions, or
// to the conditions that the question names.
func (c *composer) composeFamilyHistory() {
	if len(c.Relatives) > 0 {
		c.addRemark(newParagraph, "Your family history lists:")
	}
	for _, relative := range c.Relatives {
		text := prose.Capitalize(relative.Condition) + " in " + family.DescribeRelatives([]family.Relative{relative})
		if relative.OnsetAge != nil {
			text += fmt.Sprintf(", from age %d", *relative.OnsetAge)
		}
		c.addPersonal(listItem, text+".", citation.CiteRelative(relative))
	}

	conditions := c.Conditions.MatchConditions(c.question.Text)
	if len(conditions) == 0 {
		for _, link := range c.Conditions.FindLinks(c.Relatives) {
			conditions = append(conditions, link.Condition)
		}
	}
	for _, condition := range takeFirst(conditions, maxExplainedCount) {
		if readings := c.listLatestReadings(c.findMeasuredBiomarkers(condition.BiomarkerCodes)); len(readings) > 0 {
			text := fmt.Sprintf("With %s in the family, these results are worth exploring with a doctor:", condition.SentenceName)
			c.addGeneral(newParagraph, text, condition.Source)
			c.addReadingList(readings)
		}
	}
	c.addGeneral(newParagraph, "A condition in your family doesn’t mean that you will have it too.",
		c.getSource(biomarker.TopicFamilyHistory))
}

func citeRelatives(relatives []family.Relative) []citation.Citation {
	var citations []citation.Citation
	for _, relative := range relatives {
		citations = append(citations, citation.CiteRelative(relative))
	}
	return citations
}
