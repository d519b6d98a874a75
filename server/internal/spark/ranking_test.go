package spark_test

import (
	"maps"
	"math/rand/v2"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"terang/server/internal/biomarker"
	"terang/server/internal/report"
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
	old := reportfixture.NewReport(latestDate.AddDate(-3, 0, 0), reportfixture.NewRow("ferritin", 8, "ug/L", reportfixture.WithRange(30, 400)))

	insights := spark.DeriveInsights(buildProfile(t, append(yearlyValues{"hba1c": {6.1}}.buildReports(), old)...))

	require.Len(t, insights, 2)
	assert.Contains(t, insights[1].Body, "That was over 3 years ago")
}

func TestOnePanelSharesOneInsight(t *testing.T) {
	insight := requireOne(t, deriveInsights(t, yearlyValues{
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

// checkRandomMembers calls check with the insights of 500 seeded members whose values wander across their ranges.
func checkRandomMembers(t *testing.T, check func(insights []spark.Insight)) {
	t.Helper()
	random, links := rand.New(rand.NewPCG(1, 1)), linkParent(t, "diabetes, stroke and heart attack")
	for range 500 {
		values := yearlyValues{}
		for _, code := range slices.Sorted(maps.Keys(printedTests)) {
			var row report.Row
			printedTests[code].bounds(&row)
			for range random.IntN(7) {
				values[code] = append(values[code], biomarker.RoundValue(*row.Measurement.Range.High*(0.6+0.5*random.Float64()), 1))
			}
		}
		profile := buildProfile(t, values.buildReports()...)
		profile.FamilyLinks, profile.Today = links, latestDate.AddDate(0, 0, random.IntN(1200))
		check(spark.DeriveInsights(profile))
	}
}

func TestNoBiomarkerIsInTwoInsights(t *testing.T) {
	checkRandomMembers(t, func(insights []spark.Insight) {
		insightIndexes := map[string]int{}
		for index, insight := range insights {
			for _, evidence := range insight.Evidence {
				name, _, _ := strings.Cut(evidence.Label, " · ")
				if previousIndex, found := insightIndexes[name]; found && evidence.ReportID != nil {
					require.Equal(t, previousIndex, index, name)
				}
				insightIndexes[name] = index
			}
		}
	})
}

func TestEveryInsightHasDateEvidenceAndSource(t *testing.T) {
	checkRandomMembers(t, func(insights []spark.Insight) {
		for _, insight := range insights {
			require.Contains(t, insight.Body, "5 Mar 2026")
			require.NotEmpty(t, insight.Evidence)
			require.NotEmpty(t, insight.Source.URL)
		}
	})
}

func TestNoInsightClaimsRiskCauseOrDiagnosis(t *testing.T) {
	checkRandomMembers(t, func(insights []spark.Insight) {
		for _, insight := range insights {
			require.NotRegexp(t, `(?i)risk|caus|diagnos`, insight.Title+insight.Body)
		}
	})
}
