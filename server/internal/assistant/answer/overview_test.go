package answer_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"terang/server/internal/assistant/answer"
	"terang/server/internal/assistant/example"
	"terang/server/internal/report"
	fixture "terang/server/test/reportfixture"
)

// buildManyAdverseRecords returns more adverse results than a list holds, with the serious ones last in panel order.
func buildManyAdverseRecords(t *testing.T) answer.Records {
	var earlierRows, laterRows []report.Row
	for _, code := range []string{
		"total_cholesterol", "ldl_cholesterol", "triglycerides", "glucose_fasting", "glucose", "urea", "uric_acid",
	} {
		earlierRows = append(earlierRows, fixture.NewRow(code, 80, "mg/dL", fixture.WithHighBound(100)))
		laterRows = append(laterRows, fixture.NewRow(code, 200, "mg/dL", fixture.WithHighBound(100)))
	}
	earlierRows = append(earlierRows, fixture.NewRow("sodium", 139, "mmol/L"))
	laterRows = append(laterRows, fixture.NewRow("sodium", 124, "mmol/L"), fixture.NewRow("alt", 20, "U/L"),
		fixture.NewTextRow("hbsag", "Reactive", ""), fixture.NewTextRow("hiv_ag_ab", "Reactive", ""))
	return buildRecords(t, buildReport(2025, earlierRows...), buildReport(2026, laterRows...))
}

var overviewQuestions = []string{
	"What should I ask my doctor?", "Which results are out of range?", "What changed since my last report?",
	"what am I doing well?", "Summarise my latest report", "anything urgent?", "is anything high?",
}

func TestOverviewIncludesEverySeriousResult(t *testing.T) {
	records := buildManyAdverseRecords(t)
	for _, text := range overviewQuestions {
		assert.Subset(t, listCitedSubjects(records, askQuestions(t, records, text)),
			[]string{"sodium", "hbsag", "hiv_ag_ab"}, text)
	}
}

func TestOverviewDoesNotNameSensitiveTest(t *testing.T) {
	records := buildManyAdverseRecords(t)
	for _, text := range overviewQuestions {
		assert.NotContains(t, fmt.Sprint(askQuestions(t, records, text)), "HIV", text)
	}
}

func TestSensitiveTestIsNamedWhenAskedFor(t *testing.T) {
	assert.Contains(t, askQuestions(t, buildManyAdverseRecords(t), "what was my HIV result").Text, "HIV screen was “Reactive”")
}

func TestListStartsWithCriticalValue(t *testing.T) {
	reply := askQuestions(t, buildManyAdverseRecords(t), "Which results are out of range?")

	assert.Contains(t, reply.Text, ":\n• Sodium: 124 mmol/L")
}

func TestLiverQuestionIncludesHepatitisResult(t *testing.T) {
	assert.Contains(t, askQuestions(t, buildManyAdverseRecords(t), "how is my liver").Text, "“Reactive”")
}

func TestImprovingQuestionLeadsWithAnImprovement(t *testing.T) {
	reply := askQuestions(t, buildFullRecords(t), "which results are improving")

	assert.Regexp(t, "^Your HDL cholesterol rose .* That counts as improving.", reply.Text)
}

func TestIrregularRecordsNeverRevealSensitiveTestUnasked(t *testing.T) {
	undated := buildReport(2026, fixture.NewRow("potassium", 6.8, "mmol/L"))
	undated.Date = nil
	records := buildUltrasoundRecords(t, undated, buildLaterChestXRay(),
		buildReport(2024, fixture.NewRow("egfr", 70, "mL/min"), fixture.NewRow("ldl_cholesterol", 3, "furlongs")),
		buildReport(2026, fixture.NewTextRow("egfr", ">90", "mL/min"), fixture.NewTextRow("hiv_ag_ab", "Reactive", ""),
			fixture.NewTextRow("glucose_fasting", ">30", "mmol/L", fixture.WithLowBound(3)),
			fixture.NewRow("hba1c", 6.5, "%", fixture.WithPendingReview())))

	for _, labelled := range example.ListQuestions() {
		if reply := askQuestions(t, records, listTexts(labelled)...); strings.Contains(reply.Text, "HIV") {
			assert.Regexp(t, "(?i)hiv", labelled.Text)
		}
	}
}
