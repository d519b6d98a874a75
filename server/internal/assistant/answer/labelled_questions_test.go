package answer_test

import (
	"os"
	"path/filepath"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"terang/server/internal/assistant/answer"
	"terang/server/internal/citation"
)

const sampleInterval = 10

// labelledQuestion is a line of a model-labelled file in testdata.
type labelledQuestion struct {
	expectedKind answer.Kind
	// expectedCitation is a biomarker code, a metric, "family", "any" or empty.
	expectedCitation string
	texts            []string
}

func readLabelledQuestions(tb testing.TB) []labelledQuestion {
	paths, err := filepath.Glob("testdata/*.tsv")
	require.NoError(tb, err)
	var questions []labelledQuestion
	for _, path := range paths {
		content, err := os.ReadFile(path)
		require.NoError(tb, err)
		for _, line := range strings.Split(strings.TrimSpace(string(content)), "\n")[1:] {
			fields := strings.Split(line, "\t")
			texts := slices.DeleteFunc(fields[2:], func(text string) bool { return text == "" })
			questions = append(questions, labelledQuestion{answer.Kind(fields[0]), fields[1], texts})
		}
	}
	require.NotEmpty(tb, questions)
	return questions
}

// sampleQuestions returns every sampleInterval-th question, starting at offset.
func sampleQuestions(tb testing.TB, offset int) []labelledQuestion {
	var questions []labelledQuestion
	for index, labelled := range readLabelledQuestions(tb) {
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
	for _, labelled := range readLabelledQuestions(t) {
		reply := askQuestions(t, records, labelled.texts...)

		if assert.Equal(t, labelled.expectedKind, reply.Kind, labelled.texts) && labelled.expectedCitation != "" {
			assert.Contains(t, listCitedSubjects(records, reply), labelled.expectedCitation, labelled.texts)
		}
	}
}

func TestEveryAnswerCitesDataAndScience(t *testing.T) {
	records := buildFullRecords(t)
	for _, labelled := range readLabelledQuestions(t) {
		if reply := askQuestions(t, records, labelled.texts...); reply.Kind == answer.KindAnswer {
			assert.Equal(t, citation.KindData, reply.Citations[0].Kind, labelled.texts)
			assert.Regexp(t, "^https://", reply.Citations[len(reply.Citations)-1].Ref, labelled.texts)
		}
	}
}

func TestEverySuggestionIsAnswered(t *testing.T) {
	records := buildFullRecords(t)
	responder, err := loadResponder()
	require.NoError(t, err)
	suggestions := responder.SuggestQuestions(records)
	for _, labelled := range sampleQuestions(t, 0) {
		suggestions = append(suggestions, askQuestions(t, records, labelled.texts...).Suggestions...)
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
