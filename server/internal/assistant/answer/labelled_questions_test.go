package answer_test

import (
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"terang/server/internal/assistant/answer"
	"terang/server/internal/assistant/example"
	"terang/server/internal/citation"
)

const sampleInterval = 10

func listTexts(labelled example.Question) []string {
	return slices.DeleteFunc([]string{labelled.PreviousText, labelled.Text}, func(text string) bool { return text == "" })
}

// sampleQuestions returns every sampleInterval-th question, starting at offset.
func sampleQuestions(offset int) []example.Question {
	var questions []example.Question
	for index, labelled := range example.ListQuestions() {
		if index%sampleInterval == offset {
			questions = append(questions, labelled)
		}
	}
	return questions
}

func listCitedSubjects(records answer.Records, reply answer.Answer) []string {
	var subjects []string
	for _, cited := range reply.Citations {
		switch recordType, key := cited.SplitRef(); recordType {
		case citation.RecordRow:
			result, _ := records.History.FindResult(uuid.MustParse(key))
			subjects = append(subjects, "any", result.BiomarkerCode)
		case citation.RecordMetric:
			subjects = append(subjects, "any", key)
		case citation.RecordFamily, citation.RecordReport:
			subjects = append(subjects, "any", string(recordType))
		}
	}
	return subjects
}

func TestLabelledQuestionGetsExpectedKindAndCitation(t *testing.T) {
	records := buildFullRecords(t)
	for _, labelled := range example.ListQuestions() {
		reply := askQuestions(t, records, listTexts(labelled)...)

		if assert.Equal(t, answer.Kind(labelled.Kind), reply.Kind, labelled.Text) && labelled.Citation != "" {
			assert.Contains(t, listCitedSubjects(records, reply), labelled.Citation, labelled.Text)
		}
	}
}

func TestEveryAnswerCitesDataAndScience(t *testing.T) {
	records := buildFullRecords(t)
	for _, labelled := range example.ListQuestions() {
		if reply := askQuestions(t, records, listTexts(labelled)...); reply.Kind == answer.KindAnswer {
			assert.Equal(t, citation.KindData, reply.Citations[0].Kind, labelled.Text)
			assert.Regexp(t, "^https://", reply.Citations[len(reply.Citations)-1].Ref, labelled.Text)
		}
	}
}

func TestEverySuggestionIsAnswered(t *testing.T) {
	records := buildFullRecords(t)
	responder, err := loadResponder()
	require.NoError(t, err)
	suggestions := responder.SuggestQuestions(records)
	for _, labelled := range sampleQuestions(0) {
		suggestions = append(suggestions, askQuestions(t, records, listTexts(labelled)...).Suggestions...)
	}
	for _, result := range records.Patterns {
		suggestions = append(suggestions, result.Comparison.FormatQuestion())
	}
	slices.Sort(suggestions)

	for _, suggestion := range slices.Compact(suggestions) {
		assert.Equal(t, answer.KindAnswer, askQuestions(t, records, suggestion).Kind, suggestion)
	}
}

func FuzzAnswerQuestion(f *testing.F) {
	records := buildFullRecords(f)
	for _, seed := range []string{"", "ldl since 31 feb 1900", "steps 999 years ago vs 2099", "\xff\x00 and that",
		"before that"} {
		f.Add("What was my last LDL?", seed)
	}
	f.Fuzz(func(t *testing.T, previousText, text string) {
		reply := askQuestions(t, records, previousText, text)

		require.NotEmpty(t, reply.Text)
		require.Equal(t, reply.Kind == answer.KindUnanswered, reply.Text == answer.UnansweredText)
	})
}
