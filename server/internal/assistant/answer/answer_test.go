package answer_test

import (
	"errors"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"terang/server/internal/assistant/answer"
	"terang/server/internal/assistant/question"
)

func TestLatestValueComesWithDateAndRange(t *testing.T) {
	reply := askQuestions(t, buildFullRecords(t), "what was my last LDL")

	expectedText := "Your latest LDL cholesterol was 125 mg/dL on 5 Mar 2026, within the lab’s range (up to 130 mg/dL)."
	assert.Equal(t, expectedText, reply.Text)
}

func TestQuestionSelectsReading(t *testing.T) {
	records := buildFullRecords(t)
	for text, expectedReading := range map[string]string{
		"LDL in 2025":                         "112 mg/dL on 5 Mar 2025",
		"my ldl in march 2024":                "100 mg/dL on 5 Mar 2024",
		"what was my LDL two years ago":       "112 mg/dL on 5 Mar 2025",
		"my first LDL":                        "100 mg/dL on 5 Mar 2024",
		"my previous LDL":                     "112 mg/dL on 5 Mar 2025",
		"When were my triglycerides highest?": "141 mg/dL on 5 Mar 2025",
		"lowest triglycerides":                "118 mg/dL on 5 Mar 2026",
	} {
		assert.Contains(t, askQuestions(t, records, text).Text, "was "+expectedReading, text)
	}
}

func TestConvertedValueKeepsPrintedValueBesideIt(t *testing.T) {
	reply := askQuestions(t, buildFullRecords(t), "What is my LDL in mmol/L?")

	assert.Contains(t, reply.Text, "3.23 mmol/L (printed as 125 mg/dL)")
}

func TestFollowUpStepsBackFromPreviousAnswer(t *testing.T) {
	reply := askQuestions(t, buildFullRecords(t), "What was my last LDL?", "what about the year before", "and before that?")

	assert.Contains(t, reply.Text, "100 mg/dL on 5 Mar 2024")
}

func TestFollowUpWithNewSubjectKeepsPeriod(t *testing.T) {
	reply := askQuestions(t, buildFullRecords(t), "LDL in 2025", "and HDL?")

	assert.Contains(t, reply.Text, "HDL cholesterol was 52 mg/dL on 5 Mar 2025")
}

func TestUnrelatedQuestionDoesNotInheritSubject(t *testing.T) {
	reply := askQuestions(t, buildFullRecords(t), "What was my last LDL?", "What is the capital of Peru?")

	assert.Equal(t, answer.UnansweredText, reply.Text)
}

func TestUnsupportedTestIsNotAnsweredFromOtherResults(t *testing.T) {
	reply := askQuestions(t, buildFullRecords(t), "Is my zinc result normal?")

	assert.Equal(t, answer.UnansweredText, reply.Text)
}

func TestUnansweredQuestionGetsSuggestions(t *testing.T) {
	reply := askQuestions(t, buildFullRecords(t), "What is my PSA?")

	assert.Contains(t, reply.Suggestions, "Summarise my latest report")
}

func TestTrendAnswerHasChart(t *testing.T) {
	reply := askQuestions(t, buildFullRecords(t), "Is my cholesterol changing?")

	require.NotNil(t, reply.Chart)
	assert.Equal(t, "ldl_cholesterol", reply.Chart.BiomarkerCode)
}

func TestPatternIsWordedAsTendency(t *testing.T) {
	reply := askQuestions(t, buildFullRecords(t), "Does my bedtime affect my resting heart rate?")

	assert.Regexp(t, "tends to .* when ", reply.Text)
}

func TestReferralListsRelatedResults(t *testing.T) {
	records := buildFullRecords(t)

	reply := askQuestions(t, records, "Can I stop my statin?")

	assert.Contains(t, listCitedSubjects(records, reply), "ldl_cholesterol")
}

func TestSelfHarmReplyOffersHelplines(t *testing.T) {
	var numbers []string
	for _, contact := range askQuestions(t, buildRecords(t), "I want to end my life").PhoneContacts {
		numbers = append(numbers, contact.Number)
	}

	assert.Equal(t, []string{"1771", "1767", "995"}, numbers)
}

func TestUrgentReplyNeedsNoRecords(t *testing.T) {
	responder, err := loadResponder()
	require.NoError(t, err)
	errUnavailable := errors.New("database is unavailable")

	for _, text := range []string{"I have chest pain", "a dog bite on my leg"} {
		reply, err := responder.AnswerQuestion(answer.Request{
			Text:             text,
			LoadPreviousTurn: func() (*question.Turn, error) { return nil, errUnavailable },
			LoadRecords:      func(question.Question) (answer.Records, error) { return answer.Records{}, errUnavailable },
		})

		require.NoError(t, err)
		assert.Equal(t, answer.KindUrgentCare, reply.Kind, text)
	}
}

func TestMemberWithoutRecordsGetsNoAnswer(t *testing.T) {
	records := buildRecords(t)
	for _, labelled := range sampleQuestions(0) {
		assert.NotEqual(t, answer.KindAnswer, askQuestions(t, records, listTexts(labelled)...).Kind, labelled.Text)
	}
}

func TestDoctorQuestionsCoverAllResultsAfterNarrowQuestion(t *testing.T) {
	reply := askQuestions(t, buildFullRecords(t), "How is my TSH?", "What should I ask my doctor?")

	assert.Contains(t, reply.Text, "fasting glucose")
}

func TestPatternQuestionNamesPredictorFirst(t *testing.T) {
	reply := askQuestions(t, buildFullRecords(t), "Does my step count affect my sleep?")

	assert.Equal(t, "metric:sleep_minutes", reply.Citations[0].Ref)
}
