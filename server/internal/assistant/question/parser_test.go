package question_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"terang/server/internal/assistant/phrase"
	"terang/server/internal/assistant/question"
	"terang/server/internal/biomarker"
	"terang/server/internal/calendar"
	"terang/server/internal/explanation"
	"terang/server/internal/metric"
)

// today is a Saturday.
var today = calendar.NewDate(2027, time.January, 9)

func createParser(tb testing.TB) *question.Parser {
	tb.Helper()
	catalogue, err := biomarker.LoadCatalogue()
	require.NoError(tb, err)
	glossary, err := explanation.LoadGlossary(catalogue)
	require.NoError(tb, err)
	tokenizer, err := phrase.NewTokenizer()
	require.NoError(tb, err)
	parser, err := question.NewParser(tokenizer, catalogue, glossary, "")
	require.NoError(tb, err)
	return parser
}

func parseQuestion(t *testing.T, parser *question.Parser, text string) question.Question {
	t.Helper()
	parsed, isUnderstood := parser.Parse(text, nil, today)
	require.True(t, isUnderstood, text)
	return parsed
}

func TestParseResolvesNameToBiomarker(t *testing.T) {
	parser := createParser(t)
	for text, expectedCode := range map[string]string{
		"my SGPT":                "alt",
		"my bad cholesterol":     "ldl_cholesterol",
		"my trigylcerides":       "triglycerides",
		"my non-HDL cholesterol": "non_hdl_cholesterol",
		"my creatinine":          "creatinine",
		"my urine glucose":       "urine_glucose",
	} {
		assert.Equal(t, [][]string{{expectedCode}}, parseQuestion(t, parser, text).BiomarkerGroups, text)
	}
}

func TestParseListsARepeatedNameOnce(t *testing.T) {
	parsed := parseQuestion(t, createParser(t), "What is my ALT, and is my ALT high?")

	assert.Equal(t, [][]string{{"alt"}}, parsed.BiomarkerGroups)
}

func TestParsePrefersLongestName(t *testing.T) {
	parsed := parseQuestion(t, createParser(t), "my heart rate variability")

	assert.Equal(t, question.Subjects{Metrics: []metric.Key{metric.HRV}}, parsed.Subjects)
}

func TestParseIgnoresIntentWordsInsideName(t *testing.T) {
	parsed := parseQuestion(t, createParser(t), "my mean corpuscular volume")

	assert.Equal(t, question.IntentValue, parsed.Intent)
}

func TestParseReadsTimeRange(t *testing.T) {
	parser := createParser(t)
	for text, expected := range map[string]string{
		"in 2025":             "2025-01-01 2025-12-31",
		"since 2024":          "2024-01-01 2027-01-09",
		"in feb 2024":         "2024-02-01 2024-02-29",
		"in December":         "2026-12-01 2026-12-31",
		"on 5th March 2026":   "2026-03-05 2026-03-05",
		"yesterday":           "2027-01-08 2027-01-08",
		"last night":          "2027-01-09 2027-01-09",
		"last 30 days":        "2026-12-11 2027-01-09",
		"over the last week":  "2027-01-03 2027-01-09",
		"past two weeks":      "2026-12-27 2027-01-09",
		"last week":           "2026-12-28 2027-01-03",
		"last month":          "2026-12-01 2026-12-31",
		"between 2024 & 2025": "2024-01-01 2025-12-31",
	} {
		period, _ := parseQuestion(t, parser, "my steps "+text).MergePeriods()

		assert.Equal(t, expected, period.Start.Format(time.DateOnly)+" "+period.End.Format(time.DateOnly), text)
	}
}

func TestParseIgnoresWordsThatResembleTimeRange(t *testing.T) {
	assert.Empty(t, parseQuestion(t, createParser(t), "may I see if I did 2000 steps").Periods)
}

func FuzzParse(f *testing.F) {
	parser := createParser(f)
	for _, seed := range []string{"", "my LDL since 31 feb 2025", "sleep 999 quarters ago", "胆固醇 ?? \xff"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, text string) {
		parsed, isUnderstood := parser.Parse(text, nil, today)

		require.Equal(t, isUnderstood, parsed.Intent != "")
	})
}
