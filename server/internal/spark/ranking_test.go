package spark_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"terang/server/internal/spark"
	"terang/server/test/reportfixture"
)

func TestInsightsAreRankedByImportance(t *testing.T) {
	insights := deriveInsights(t, yearlyValues{
		"creatinine": {80, 82, 81}, "alt": {72, 35}, "hba1c": {6.1}, "ferritin": {8}, "ldl_cholesterol": {100, 112, 125},
	})

	assert.Equal(t, []string{
		"Your ferritin is below range",
		"Your HbA1c is above range",
		"Your LDL cholesterol is rising within its range",
		"Your ALT is back in range",
		"Your creatinine has stayed in range",
	}, listTitles(insights))
}

func TestOutdatedResultRanksBelowACurrentOne(t *testing.T) {
	old := reportfixture.NewReport(latestDate.AddDate(-3, 0, 0),
		reportfixture.NewRow("ferritin", 8, "ug/L", reportfixture.WithRange(30, 400)))

	insights := spark.DeriveInsights(buildProfile(t, append(yearlyValues{"hba1c": {6.1}}.buildReports(), old)...))

	require.Len(t, insights, 2)
	assert.Contains(t, insights[1].Body, "That was over 3 years ago")
}

func TestOnePanelSharesOneInsight(t *testing.T) {
	insight := requireOneInsight(t, deriveInsights(t, yearlyValues{
		"total_cholesterol": {240}, "ldl_cholesterol": {160}, "triglycerides": {100, 120, 140},
	}))

	assert.Equal(t, "Your LDL cholesterol is above range", insight.Title)
	assert.Contains(t, insight.Body, "Your total cholesterol was above range too. Your triglyceride level rose within range.")
	assert.Equal(t, "How are my cholesterol results?", insight.Question)
}

func TestMovementWithinRangeCollapsesAfterTwoPanels(t *testing.T) {
	titles := listTitles(deriveInsights(t, yearlyValues{
		"ldl_cholesterol": {100, 112, 125}, "alt": {20, 30, 40}, "tsh": {2, 2.8, 3.6}, "urea": {5, 6, 7},
	}))

	require.Len(t, titles, 3)
	assert.Equal(t, "2 other results moved within their ranges", titles[2])
}

func TestDuplicateUploadKeepsEveryKey(t *testing.T) {
	values := yearlyValues{"ldl_cholesterol": {160}, "creatinine": {80}, "urea": {5}}
	reports := values.buildReports()

	assert.Equal(t, listKeys(spark.DeriveInsights(buildProfile(t, reports...))),
		listKeys(spark.DeriveInsights(buildProfile(t, append(reports, values.buildReports()...)...))))
}

func listKeys(insights []spark.Insight) []string {
	var keys []string
	for _, insight := range insights {
		keys = append(keys, insight.Key)
	}
	return keys
}
