package answer_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"terang/server/internal/biomarker"
	fixture "terang/server/test/reportfixture"
)

func TestUnconfirmedValueIsNeverStated(t *testing.T) {
	records := buildRecords(t,
		buildReport(2025, fixture.NewRow("ldl_cholesterol", 112, "mg/dL")),
		buildReport(2026, fixture.NewRow("ldl_cholesterol", 777, "mg/dL", fixture.WithPendingReview())))

	for _, labelled := range sampleQuestions(0) {
		assert.NotContains(t, askQuestions(t, records, listTexts(labelled)...).Text, "777", labelled.Text)
	}
}

func TestAnswerMentionsNewerUnconfirmedResult(t *testing.T) {
	records := buildRecords(t,
		buildReport(2025, fixture.NewRow("ldl_cholesterol", 112, "mg/dL")),
		buildReport(2026, fixture.NewRow("ldl_cholesterol", 777, "mg/dL", fixture.WithPendingReview())))

	assert.Contains(t, askQuestions(t, records, "my LDL").Text, "until you confirm it")
}

func TestOverviewDoesNotReassureOverFlaggedUninterpretedLine(t *testing.T) {
	records := buildRecords(t, buildReport(2026,
		fixture.NewRow("ldl_cholesterol", 100, "mg/dL"),
		fixture.NewRow("", 9, "U/L", fixture.WithPrintedFlag(biomarker.PrintedFlagHigh))))

	assert.Contains(t, askQuestions(t, records, "Is everything normal?").Text, "an out-of-range line")
}

func TestCriticalValueCarriesNotice(t *testing.T) {
	records := buildRecords(t, buildReport(2026, fixture.NewRow("potassium", 6.8, "mmol/L")))

	assert.Contains(t, askQuestions(t, records, "my potassium").Text, "contact one today")
}

func TestUnconfirmedCriticalValueCarriesNotice(t *testing.T) {
	records := buildRecords(t, buildReport(2026, fixture.NewRow("potassium", 6.8, "mmol/L", fixture.WithPendingReview())))
	for _, text := range []string{"is my potassium ok", "Is everything normal?", "What should I ask my doctor?"} {
		assert.Contains(t, askQuestions(t, records, text).Text, "contact one today", text)
	}
}

func TestEarlierCriticalValueComesWithLatestResult(t *testing.T) {
	records := buildRecords(t,
		buildReport(2021, fixture.NewRow("potassium", 6.8, "mmol/L")),
		buildReport(2026, fixture.NewRow("potassium", 4.3, "mmol/L")))

	assert.Contains(t, askQuestions(t, records, "my potassium in 2021").Text, "Your latest result was 4.3 mmol/L on 5 Mar 2026")
}

func TestOldResultIsNotPresentedAsCurrent(t *testing.T) {
	records := buildRecords(t, buildReport(2019, fixture.NewRow("ldl_cholesterol", 190, "mg/dL")))

	assert.Contains(t, askQuestions(t, records, "is my LDL ok").Text, "may not reflect your health today")
}

func TestUndatedReportIsNotTheLatest(t *testing.T) {
	undated := fixture.NewReport(today, fixture.NewRow("ldl_cholesterol", 90, "mg/dL"))
	undated.Date = nil
	records := buildRecords(t, undated, buildReport(2026, fixture.NewRow("ldl_cholesterol", 190, "mg/dL")))

	reply := askQuestions(t, records, "Summarise my latest report")

	assert.Regexp(t, "(?s)^Your latest blood test was on 5 Mar 2026.*until you add its date", reply.Text)
}

func TestAdverseResultWinsAmongThoseOfOneDate(t *testing.T) {
	records := buildRecords(t,
		buildReport(2026, fixture.NewRow("potassium", 6.8, "mmol/L")),
		buildReport(2026, fixture.NewRow("potassium", 4.3, "mmol/L")))

	assert.Contains(t, askQuestions(t, records, "my potassium").Text, "6.8 mmol/L")
}

func TestResultInRangeDoesNotDismissASymptom(t *testing.T) {
	assert.Contains(t, askQuestions(t, buildFullRecords(t), "i feel tired, is it my thyroid?").Text, "I can’t assess symptoms")
}
