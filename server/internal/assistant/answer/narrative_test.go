package answer_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"terang/server/internal/assistant/answer"
	"terang/server/internal/calendar"
	"terang/server/internal/extraction"
	"terang/server/internal/report"
	fixture "terang/server/test/reportfixture"
)

func buildUltrasoundRecords(t *testing.T, otherReports ...report.Report) answer.Records {
	ultrasound := buildReport(2026)
	ultrasound.Type, ultrasound.Status = report.TypeRadiology, report.StatusReady
	ultrasound.Narrative = report.Narrative{
		Findings:    []extraction.Passage{{Text: "No gallstones are seen."}},
		Impressions: []extraction.Passage{{Text: "Mild fatty liver."}},
		FollowUps:   []extraction.Passage{{Text: "Repeat in 12 months."}},
	}
	return buildRecords(t, append(otherReports, ultrasound)...)
}

func TestFindingIsQuotedWithItsNegation(t *testing.T) {
	reply := askQuestions(t, buildUltrasoundRecords(t), "what are gallstones")

	assert.Contains(t, reply.Text, "“No gallstones are seen.”")
}

func TestScanQuestionQuotesImpressionAndFollowUp(t *testing.T) {
	reply := askQuestions(t, buildUltrasoundRecords(t), "what did my ultrasound show?")

	assert.Regexp(t, "(?s)“Mild fatty liver.”.*“Repeat in 12 months.”", reply.Text)
}

func buildLaterChestXRay() report.Report {
	xRay := fixture.NewReport(calendar.NewDate(2026, time.June, 1))
	xRay.Type, xRay.Status = report.TypeRadiology, report.StatusReady
	xRay.Narrative.Impressions = []extraction.Passage{{Text: "The lungs are clear."}}
	return xRay
}

func TestLaterScanDoesNotHideEarlierFollowUp(t *testing.T) {
	records := buildUltrasoundRecords(t, buildLaterChestXRay())
	for _, text := range []string{"what did my ultrasound show?", "do I need any follow up?"} {
		assert.Contains(t, askQuestions(t, records, text).Text, "“Repeat in 12 months.”", text)
	}
}

func TestScanOfUnknownKindIsNotPresentedAsTheAskedOne(t *testing.T) {
	reply := askQuestions(t, buildRecords(t, buildLaterChestXRay()), "what did my MRI show?")

	assert.Regexp(t, "^I couldn’t match “MRI”", reply.Text)
}

func TestOrganQuestionDoesNotReassureOverScan(t *testing.T) {
	bloodTest := buildReport(2026, fixture.NewRow("alt", 20, "U/L"), fixture.NewRow("ast", 20, "U/L"))

	reply := askQuestions(t, buildUltrasoundRecords(t, bloodTest), "how is my liver")

	assert.Contains(t, reply.Text, "“Mild fatty liver.”")
	assert.NotContains(t, reply.Text, "all within range")
}

func TestQuestionOnAFindingIncludesItsFollowUp(t *testing.T) {
	for _, text := range []string{"is my fatty liver serious", "could the steatosis be cancer?"} {
		assert.Contains(t, askQuestions(t, buildUltrasoundRecords(t), text).Text, "“Repeat in 12 months.”", text)
	}
}

func TestQuotedReportIsIntroducedOnce(t *testing.T) {
	reply := askQuestions(t, buildUltrasoundRecords(t), "what are gallstones")

	assert.Equal(t, 1, strings.Count(reply.Text, "radiology report of 5 Mar 2026"))
}
