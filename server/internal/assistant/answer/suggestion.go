package answer

import (
	"fmt"
	"slices"
	"strings"

	"terang/server/internal/assistant/question"
	"terang/server/internal/biomarker"
	"terang/server/internal/metric"
	"terang/server/internal/report"
)

const nextQuestionCount = 3

// ExampleQuestions are the questions that any report with results can answer.
var ExampleQuestions = []string{
	"Summarise my latest report", "Which results are out of range?", "What should I ask my doctor?",
}

var biomarkerQuestions = []struct {
	intent question.Intent
	format string
}{
	{question.IntentTrend, "How has my %s changed?"},
	{question.IntentInfluences, "What can affect my %s?"},
	{question.IntentDefinition, "What does %s mean?"},
}

// suggestOpeningQuestions returns questions about what stands out in the member's records.
func (c *composer) suggestOpeningQuestions() []string {
	var suggestions []string
	if slices.ContainsFunc(c.History.Reports, func(stored *report.Interpreted) bool { return stored.Status.IsExtracted() }) {
		suggestions = append(suggestions, "Summarise my latest report", "What should I ask my doctor?")
	}
	notableReadings := filterItems(c.listNotableReadings(c.History.ListBiomarkers()), func(reading biomarker.Reading) bool {
		return !reading.Biomarker.IsSensitive && !isIncomparable(reading)
	})
	for _, reading := range takeFirst(notableReadings, 1) {
		suggestions = slices.Insert(suggestions, 0, fmt.Sprintf("What can affect my %s?", reading.Biomarker.SentenceName))
	}
	if len(c.listLatestTrends()) > 0 {
		suggestions = append(suggestions, "What changed since my last report?")
	}
	if _, hasSleep := c.Series.FindSeries(metric.SleepMinutes); hasSleep {
		suggestions = append(suggestions, "How have I been sleeping?")
	} else if len(c.Series) > 0 {
		suggestions = append(suggestions, fmt.Sprintf("What is my average %s?", c.Series[0].Definition.SentenceName))
	}
	for _, result := range takeFirst(filterItems(c.Patterns, isPassed), 1) {
		suggestions = append(suggestions, result.Comparison.FormatQuestion())
	}
	if len(c.Relatives) > 0 {
		suggestions = append(suggestions, "What runs in my family?")
	}
	return takeFirst(suggestions, maxListLength)
}

// suggestNextQuestions stays with the question's biomarker, if it has one.
func (c *composer) suggestNextQuestions() []string {
	var suggestions []string
	for _, marker := range takeFirst(c.listMeasuredBiomarkers(), 1) {
		for _, candidate := range biomarkerQuestions {
			if !c.hasIntent(candidate.intent) {
				suggestions = append(suggestions, fmt.Sprintf(candidate.format, marker.SentenceName))
			}
		}
	}
	if len(suggestions) == 0 {
		suggestions = filterItems(c.suggestOpeningQuestions(), func(suggestion string) bool {
			return !strings.EqualFold(suggestion, c.question.Text)
		})
	}
	return takeFirst(suggestions, nextQuestionCount)
}
