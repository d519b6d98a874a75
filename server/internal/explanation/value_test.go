package explanation_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"terang/server/internal/biomarker"
	"terang/server/internal/explanation"
	"terang/server/internal/report"
	fixture "terang/server/test/reportfixture"
)

func describeRow(t *testing.T, row report.Row) (string, biomarker.Explanation) {
	t.Helper()
	result := interpretRows(t, row).Results[0]
	return explanation.DescribeValue(result.Biomarker, result.Measurement, result.Interpretation), result.Biomarker.Explanation
}

func TestDescribeValueAddsCatalogueTextForHighOrPositiveResult(t *testing.T) {
	for expectedOpening, row := range map[string]report.Row{
		"Your result of 130 mg/dL was above the lab’s range (70 to 99 mg/dL).": fixture.NewRow("glucose", 130, "mg/dL",
			fixture.WithRange(70, 99)),
		"Your result of 900 nmol/L was marked high by the lab.": fixture.NewRow("cortisol", 900, "nmol/L",
			fixture.WithPrintedFlag(biomarker.PrintedFlagHigh)),
		"Your result was “Reactive”.": fixture.NewTextRow("hbsag", "Reactive", ""),
		"Your result was “Positive”.": fixture.NewTextRow("anti_hbs", "Positive", ""),
	} {
		text, catalogueText := describeRow(t, row)
		assert.Equal(t, expectedOpening+" "+catalogueText.High, text)
	}
}

func TestDescribeValueAddsCatalogueTextForLowOrNegativeResult(t *testing.T) {
	for expectedOpening, row := range map[string]report.Row{
		"Your result of 10.2 g/dL was below the lab’s range (12 to 16 g/dL).": fixture.NewRow("haemoglobin", 10.2, "g/dL",
			fixture.WithRange(12, 16)),
		"Your result was “Non-reactive”.": fixture.NewTextRow("hbsag", "Non-reactive", ""),
	} {
		text, catalogueText := describeRow(t, row)
		assert.Equal(t, expectedOpening+" "+catalogueText.Low, text)
	}
}

func TestDescribeValueStatesOnlyThePositionOfInRangeResult(t *testing.T) {
	text, _ := describeRow(t, fixture.NewRow("sodium", 140, "mmol/L", fixture.WithRange(135, 145)))
	assert.Equal(t, "Your result of 140 mmol/L was within the lab’s range (135 to 145 mmol/L).", text)
}

func TestDescribeValueLabelsDefaultRangeAsOurs(t *testing.T) {
	text, _ := describeRow(t, fixture.NewRow("ldl_cholesterol", 2.5, "mmol/L"))
	assert.Contains(t, text, "within Terang’s general range for adults (up to 3.39 mmol/L)")
}

func TestDescribeValueGivesTheCauseOfUnknownFlag(t *testing.T) {
	for expectedCause, row := range map[string]report.Row{
		"don’t recognise that unit":    fixture.NewRow("sodium", 140, "furlongs"),
		"has no unit":                  fixture.NewRow("sodium", 140, ""),
		"no general range applies":     fixture.NewRow("oestradiol", 300, "pmol/L"),
		"isn’t exact enough":           fixture.NewTextRow("egfr", ">60", "mL/min/1.73m2", fixture.WithLowBound(90)),
		"doesn’t give a clear answer":  fixture.NewTextRow("hbsag", "Equivocal", ""),
		"can’t interpret that wording": fixture.NewTextRow("hbsag", "See note", ""),
		"The lab flagged it": fixture.NewRow("sodium", 9, "furlongs",
			fixture.WithPrintedFlag(biomarker.PrintedFlagHigh)),
	} {
		text, _ := describeRow(t, row)
		assert.Contains(t, text, expectedCause)
	}
}

func TestDescribeValueNeverRulesOutDiseaseByTumourMarker(t *testing.T) {
	text, _ := describeRow(t, fixture.NewRow("cea", 1.2, "ng/mL", fixture.WithHighBound(5)))
	assert.Contains(t, text, explanation.TumourMarkerCaveat)
}

func TestCriticalNoticeAppearsOnlyBeyondTheLimit(t *testing.T) {
	for potassium, isExpected := range map[float64]bool{2.8: true, 2.9: false, 6.0: false, 6.1: true} {
		result := interpretRows(t, fixture.NewRow("potassium", potassium, "mmol/L")).Results[0]
		assert.Equal(t, isExpected, explanation.ComposeCriticalNotice(result.Interpretation) != "", "potassium %v", potassium)
	}
}
