package spark_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"terang/server/internal/biomarker"
	"terang/server/internal/extraction"
	"terang/server/internal/report"
	"terang/server/internal/spark"
	"terang/server/test/reportfixture"
)

var favourableValues = yearlyValues{"alt": {72, 35}, "ldl_cholesterol": {125, 112, 100}, "creatinine": {80, 82, 81}}

const positiveTitle = `back in range|improving|stayed in range`

func assertNoPositiveInsight(t *testing.T, insights []spark.Insight) {
	t.Helper()
	for _, insight := range insights {
		assert.NotEqual(t, spark.KindStrength, insight.Kind)
		assert.NotRegexp(t, positiveTitle, insight.Title)
	}
}

func TestNoInsightReassuresOverAConcernInTheReport(t *testing.T) {
	for name, row := range map[string]report.Row{
		"adverse qualitative result": reportfixture.NewTextRow("faecal_occult_blood", "Positive", ""),
		"critical value":             reportfixture.NewRow("potassium", 6.8, "mmol/L"),
		"unconfirmed row":            reportfixture.NewRow("tsh", 2, "mIU/L", reportfixture.WithPendingReview()),
		"flagged uninterpreted line": reportfixture.NewRow("", 9, "U/L",
			reportfixture.WithPrintedFlag(biomarker.PrintedFlagHigh)),
	} {
		t.Run(name, func(t *testing.T) { assertNoPositiveInsight(t, deriveInsights(t, favourableValues, row)) })
	}
}

func TestFollowUpAdviceSuppressesReassuranceFor90Days(t *testing.T) {
	for ageDays, expectsRecovery := range map[int]bool{-5: false, 90: false, 91: true} {
		scan := reportfixture.NewReport(latestDate.AddDate(0, 0, -ageDays))
		scan.Narrative.FollowUps = []extraction.Passage{{Text: "MRI of the liver is recommended."}}

		titles := listTitles(spark.DeriveInsights(buildProfile(t, append(favourableValues.buildReports(), scan)...)))

		assert.Equal(t, "A report suggests a next step", titles[0])
		assert.Equal(t, expectsRecovery, titles[1] == "Your ALT is back in range", "ageDays %d", ageDays)
	}
}

func TestNoPositiveInsightFollowsAnAdverseLastStep(t *testing.T) {
	assertNoPositiveInsight(t, deriveInsights(t, yearlyValues{"ldl_cholesterol": {200, 150, 110, 100, 120}}))
}

func TestWiderRangeOfAnotherLaboratoryIsNoRecovery(t *testing.T) {
	earlier := reportfixture.NewReport(latestDate.AddDate(-1, 0, 0),
		reportfixture.NewRow("alt", 45, "U/L", reportfixture.WithHighBound(40)))

	assertNoPositiveInsight(t, spark.DeriveInsights(buildProfile(t,
		append(yearlyValues{"alt": {45}}.buildReports(), earlier)...)))
}

func TestTumourMarkerEarnsNoStrength(t *testing.T) {
	assertNoPositiveInsight(t, deriveInsights(t, yearlyValues{"cea": {9, 7, 2}}))
	assertNoPositiveInsight(t, deriveInsights(t, yearlyValues{"cea": {2, 2, 2}}))
}

func TestNegativeScreeningTestsAreNoStrength(t *testing.T) {
	assert.Empty(t, deriveInsights(t, nil,
		reportfixture.NewTextRow("hbsag", "Non-reactive", ""), reportfixture.NewTextRow("anti_hcv", "Non-reactive", "")))
}

func TestPanelStrengthCountsOnlyReportsSinceTheLastException(t *testing.T) {
	insight := requireOneInsight(t, deriveInsights(t, yearlyValues{"creatinine": {108, 111, 107, 106}, "urea": {5, 5, 5, 5}}))

	assert.Contains(t, insight.Body, "2 reports in a row, going back to 5 Mar 2025")
}
