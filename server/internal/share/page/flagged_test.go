package page

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"terang/server/internal/biomarker"
	"terang/server/internal/report"
	"terang/server/test/reportfixture"
)

func listFlaggedValues(t *testing.T, reports ...report.Report) []string {
	t.Helper()
	var values []string
	for _, result := range buildTestView(t, reports...).Flagged.Current {
		values = append(values, result.Value)
	}
	return values
}

func TestFlaggedResultsHoldOnlyLatestResultOfEachTest(t *testing.T) {
	assert.Equal(t, []string{"4.5"}, listFlaggedValues(t, newYearlyReport(2025, newLDLRow(4.1)), newYearlyReport(2026, newLDLRow(4.5))))
}

func TestFlaggedResultStaysWhenLaterReportOmitsTest(t *testing.T) {
	later := newYearlyReport(2026, reportfixture.NewRow("sodium", 140, "mmol/L"))

	assert.Equal(t, []string{"4.1"}, listFlaggedValues(t, newYearlyReport(2025, newLDLRow(4.1)), later))
}

func TestLaterResultInRangeSupersedesFlaggedResult(t *testing.T) {
	section := buildTestView(t, newYearlyReport(2025, newLDLRow(4.1)), newYearlyReport(2026, newLDLRow(2.9))).Flagged

	assert.Empty(t, section.Current)
	require.Len(t, section.Superseded, 1)
	assert.Equal(t, "4.1", section.Superseded[0].Value)
	assert.Equal(t, "2.9", section.Superseded[0].Latest.Value)
}

func TestUncertainLaterResultDoesNotSupersedeFlaggedResult(t *testing.T) {
	undated := newYearlyReport(2026, newLDLRow(2.9))
	undated.Date = nil

	for name, later := range map[string]report.Report{
		"unconfirmed": newYearlyReport(2026, newLDLRow(2.9, reportfixture.WithPendingReview())),
		"undated":     undated,
		"same date":   newYearlyReport(2025, newLDLRow(2.9)),
	} {
		assert.Equal(t, []string{"4.1"}, listFlaggedValues(t, newYearlyReport(2025, newLDLRow(4.1)), later), name)
	}
}

func TestFlaggedResultsAreOrderedCriticalConfirmedUnconfirmed(t *testing.T) {
	values := listFlaggedValues(t, newYearlyReport(2026,
		newLDLRow(4.1, reportfixture.WithPendingReview()),
		reportfixture.NewRow("sodium", 147, "mmol/L", reportfixture.WithRange(135, 145)),
		reportfixture.NewRow("potassium", 6.8, "mmol/L"),
	))

	assert.Equal(t, []string{"6.8", "147", "4.1"}, values)
}

func TestResultUploadedTwiceIsFlaggedOnce(t *testing.T) {
	assert.Len(t, listFlaggedValues(t, newYearlyReport(2026, newLDLRow(4.1)), newYearlyReport(2026, newLDLRow(4.1))), 1)
}

func TestFlaggedResultsIncludeUninterpretedLineThatReportMarks(t *testing.T) {
	values := listFlaggedValues(t, newYearlyReport(2026,
		reportfixture.NewRow("", 12, "U/L", reportfixture.WithHighBound(10)),
		reportfixture.NewRow("", 8, "U/L", reportfixture.WithHighBound(10)),
	))

	assert.Equal(t, []string{"12"}, values)
}

func TestFlaggedResultDescribesChangeInItsOwnUnit(t *testing.T) {
	earlier := newYearlyReport(2025, reportfixture.NewRow("ldl_cholesterol", 120, "mg/dL"))

	section := buildTestView(t, earlier, newYearlyReport(2026, newLDLRow(4.1))).Flagged

	assert.Equal(t, "Up from 3.1 on 5 Mar 2025", section.Current[0].Change)
}

func TestFlagFollowsInterpretation(t *testing.T) {
	for name, testCase := range map[string]struct {
		row      report.Row
		expected flagView
	}{
		"in range":    {newLDLRow(3.3), flagView{}},
		"adverse":     {newLDLRow(3.4), flagView{"High", "H", toneWarning}},
		"benign":      {newLDLRow(1.1, reportfixture.WithLowBound(1.5)), flagView{"Low", "L", toneNeutral}},
		"critical":    {reportfixture.NewRow("potassium", 2.4, "mmol/L"), flagView{"Low, critical", "LL", toneDanger}},
		"qualitative": {reportfixture.NewTextRow("hbsag", "Reactive", ""), flagView{"Flagged", "!", toneWarning}},
	} {
		history := reportfixture.BuildHistory(t, newYearlyReport(2026, testCase.row))
		assert.Equal(t, testCase.expected, buildFlagView(&history.Reports[0].Results[0]), name)
	}
}

func TestRangeBarPositionsValueOutsideBand(t *testing.T) {
	bar := buildRangeBar(biomarker.Range{Low: new(2.0), High: new(4.0)}, 6, new(3.0))

	assert.Equal(t, &rangeBar{BandStart: 10, BandWidth: 40, Value: 90, Previous: new(30.0)}, bar)
}

func TestRangeBarRequiresRange(t *testing.T) {
	assert.Nil(t, buildRangeBar(biomarker.Range{}, 6, nil))
}
