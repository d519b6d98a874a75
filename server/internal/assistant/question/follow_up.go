package question

import (
	"cmp"

	"terang/server/internal/assistant/phrase"
)

// isFollowUp reports whether parsed leaves out a subject or an intent that the previous turn supplies.
func (p *Parser) isFollowUp(parsed Question, tokens []phrase.Token, unknownCount int) bool {
	refersBack := p.backReference.Matches(tokens)
	if !parsed.IsEmpty() {
		relatesToPrevious := refersBack && (parsed.Intent == IntentPattern || parsed.Intent == IntentChange)
		isBareSubject := parsed.Intent == "" && parsed.Unit == "" && unknownCount == 0
		return relatesToPrevious || isBareSubject && p.continuation.Matches(tokens)
	}
	if parsed.Intent == "" && parsed.Unit == "" && len(parsed.Periods) == 0 {
		return refersBack && unknownCount == 0
	}
	return refersBack && unknownCount <= 1 ||
		unknownCount == 0 && parsed.Topic == TopicNone && !p.wholeRecord.Matches(tokens)
}

// completeFollowUp fills what parsed leaves out from the previous turn.
func (p *Parser) completeFollowUp(parsed Question, turn *Turn, tokens []phrase.Token) Question {
	previous := turn.Question
	switch {
	case parsed.IsEmpty():
		parsed.Subjects = previous.Subjects
		parsed.Unit = cmp.Or(parsed.Unit, previous.Unit)
		if parsed.Topic == TopicNone || previous.Topic == TopicFamily {
			parsed.Topic = previous.Topic
		}
	case p.backReference.Matches(tokens):
		var subjects Subjects
		subjects.addSubjects(previous.Subjects)
		subjects.addSubjects(parsed.Subjects)
		parsed.Subjects = subjects
	}

	if parsed.Intent == IntentPrevious && !turn.AnswerDate.IsZero() {
		parsed.Intent, parsed.Periods = IntentValue, []Period{{Start: earliestDate, End: turn.AnswerDate.AddDate(0, 0, -1)}}
	}
	// "Is that high?" and "and HDL?" stay in the same period; "is it rising?" does not.
	if len(parsed.Periods) == 0 && (parsed.Intent == "" || parsed.Intent == IntentStatus) {
		parsed.Periods, parsed.IsBeforeReport = previous.Periods, parsed.IsBeforeReport || previous.IsBeforeReport
	} else if parsed.Intent == "" && !parsed.IsEmpty() {
		parsed.Intent = IntentValue
	}
	parsed.Intent = cmp.Or(parsed.Intent, previous.Intent)
	return parsed
}
