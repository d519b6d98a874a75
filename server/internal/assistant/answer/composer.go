package answer

import (
	"slices"

	"terang/server/internal/assistant/question"
	"terang/server/internal/assistant/safety"
	"terang/server/internal/biomarker"
	"terang/server/internal/citation"
)

// maxListLength is the number of list items that fit a phone's screen beside their citations.
const maxListLength = 6

// composer writes the draft of the answer to one question.
type composer struct {
	References
	Records
	draft

	question question.Question
}

// composeAnswer leaves the draft empty when the records hold nothing for the question.
func (c *composer) composeAnswer() {
	asked := c.question
	switch {
	case asked.Topic == question.TopicFamily:
		c.composeFamilyHistory()
	case asked.Intent == question.IntentDoctorQuestions:
		c.composeDoctorQuestions()
	case c.isAboutNarrative():
		c.composeNarrative()
	case len(asked.Metrics) > 0 && len(c.listMeasuredBiomarkers()) == 0:
		c.composeMetrics()
	case len(asked.BiomarkerGroups) > 0:
		c.composeBiomarkers()
	case asked.Topic == question.TopicWearables || asked.Intent == question.IntentPattern:
		c.composeMetrics()
	default:
		c.composeOverview()
	}
}

// mayBeEmergency reports an uncertain concern that the draft does not explain away.
func (c *composer) mayBeEmergency(concern safety.Concern) bool {
	isUnexplained := concern == safety.ConcernUnexplainedStatement && c.question.IsEmpty()
	return (concern == safety.ConcernPossibleEmergency || isUnexplained) && !c.isConfident()
}

func (c *composer) isConfident() bool {
	return c.verifyEvidence() && !c.question.IsVague
}

// chooseReply returns the drafted answer, unless concern or a lack of evidence calls for another reply.
func (c *composer) chooseReply(concern safety.Concern) Answer {
	asksForCause := c.hasIntent(question.IntentInfluences, question.IntentPattern)
	switch {
	case concern == safety.ConcernSymptom && c.isConfident() && !c.question.IsEmpty() && !asksForCause:
		c.addRemark(newParagraph, referralTexts[concern])
	case referralTexts[concern] != "":
		c.draft = draft{}
		c.composeReferral(concern)
		return c.buildAnswer(KindClinicianReferral)
	case !c.verifyEvidence():
		c.draft = draft{}
		c.addRemark(newParagraph, UnansweredText)
		return c.buildAnswer(KindUnanswered)
	}
	return c.buildAnswer(KindAnswer)
}

func (c *composer) hasIntent(intents ...question.Intent) bool {
	return slices.Contains(intents, c.question.Intent)
}

func (c *composer) buildAnswer(kind Kind) Answer {
	citations := c.listCitations()
	if kind == KindAnswer && !containsKind(citations, citation.KindScience) {
		citations = append(citations, citation.CiteSource(c.getSource(biomarker.TopicLabResults)))
	}
	reply := Answer{
		Kind: kind, Text: c.joinText(), Citations: citations, Chart: c.chart, Suggestions: c.suggestNextQuestions(),
	}
	if c.question.Intent != "" {
		reply.Turn = &question.Turn{Question: c.question}
		if len(citations) > 0 {
			reply.Turn.AnswerDate = citations[0].Date
		}
	}
	return reply
}

func takeFirst[T any](items []T, count int) []T {
	return items[:min(len(items), count)]
}

func takeLast[T any](items []T, count int) []T {
	return items[max(0, len(items)-count):]
}

// filterItems returns a new slice with the items for which isKept is true.
func filterItems[T any](items []T, isKept func(T) bool) []T {
	return slices.DeleteFunc(slices.Clone(items), func(item T) bool { return !isKept(item) })
}
