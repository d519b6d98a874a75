package answer_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"terang/server/internal/calendar"
	"terang/server/internal/explanation"
	"terang/server/internal/report"
	fixture "terang/server/test/reportfixture"
)

func TestEverQuestionLooksAtEarlierReadings(t *testing.T) {
	records := buildRecords(t,
		buildReport(2021, fixture.NewRow("potassium", 5.6, "mmol/L")),
		buildReport(2026, fixture.NewRow("potassium", 4.3, "mmol/L")))
	for text, expectedPattern := range map[string]string{
		"did I ever have high potassium": "(?s)^Yes.*5.6 mmol/L on 5 Mar 2021",
		"has my potassium ever been low": "^I found no such result flagged as below the range, going back to 5 Mar 2021",
	} {
		assert.Regexp(t, expectedPattern, askQuestions(t, records, text).Text)
	}
}

func TestNumericDateSelectsOneDay(t *testing.T) {
	records := buildRecords(t,
		buildReport(2026, fixture.NewRow("hba1c", 5.5, "%")),
		fixture.NewReport(calendar.NewDate(2026, time.May, 3), fixture.NewRow("hba1c", 5.8, "%")))
	for _, text := range []string{"my hba1c on 5/3/2026", "my hba1c on 2026-03-05"} {
		assert.Contains(t, askQuestions(t, records, text).Text, "5.5% on 5 Mar 2026", text)
	}
}

func TestQualitativeChangeStatesBothResults(t *testing.T) {
	records := buildRecords(t,
		buildReport(2025, fixture.NewTextRow("hbsag", "Non-reactive", "")),
		buildReport(2026, fixture.NewTextRow("hbsag", "Reactive", "")))

	assert.Contains(t, askQuestions(t, records, "has my HBsAg changed?").Text,
		"Before that, it was “Non-reactive” on 5 Mar 2025.")
}

func TestTrendFollowUpConvertsToAskedUnit(t *testing.T) {
	reply := askQuestions(t, buildFullRecords(t), "is my LDL changing?", "what about in mmol/L")

	assert.Contains(t, reply.Text, "2.59 mmol/L on 5 Mar 2024 and 3.23 mmol/L on 5 Mar 2026")
}

func TestAverageGlucoseIsTheMeanOfReadings(t *testing.T) {
	assert.Contains(t, askQuestions(t, buildFullRecords(t), "what's my average glucose").Text, "averaged 106 mg/dL")
}

func TestFallingTumourMarkerIsNotCalledImproving(t *testing.T) {
	var reports []report.Report
	for index, value := range []float64{4.5, 3, 2} {
		reports = append(reports, buildReport(2024+index, fixture.NewRow("cea", value, "ug/L")))
	}

	reply := askQuestions(t, buildRecords(t, reports...), "how has my CEA changed?")

	assert.Contains(t, reply.Text, "a year. "+explanation.TumourMarkerCaveat)
}

func TestChangeSinceAYearStartsInThatYear(t *testing.T) {
	var reports []report.Report
	for index := range 8 {
		reports = append(reports, buildReport(2019+index, fixture.NewRow("ldl_cholesterol", float64(100+10*index), "mg/dL")))
	}

	reply := askQuestions(t, buildRecords(t, reports...), "how much has my LDL gone up since 2019")

	assert.Contains(t, reply.Text, "rose from 100 mg/dL on 5 Mar 2019")
}

func TestNewSubjectWithUnitDoesNotInheritPeriod(t *testing.T) {
	assert.Contains(t, askQuestions(t, buildFullRecords(t), "LDL in 2024", "hba1c in mmol/mol").Text, "on 5 Mar 2026")
}
