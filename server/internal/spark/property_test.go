package spark_test

import (
	"math/rand/v2"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"terang/server/internal/biomarker"
	"terang/server/internal/report"
	"terang/server/internal/spark"
	"terang/server/test/reportfixture"
)

// drawRow mostly returns a number near its range, and sometimes each other form that a result can take.
func drawRow(random *rand.Rand, marker *biomarker.Biomarker) report.Row {
	code, unit, bounds := marker.Code, marker.CanonicalUnit, reportfixture.WithRange(4, 6)
	value := float64(38+random.IntN(25)) / 10
	switch form := random.IntN(60); {
	case form == 0 || unit == "":
		texts := []string{"Negative", "Negative", "Positive", "Equivocal", ">9", "<1"}
		return reportfixture.NewTextRow(code, texts[random.IntN(len(texts))], unit, bounds)
	case form == 1:
		return reportfixture.NewRow(code, value, unit, bounds, reportfixture.WithPendingReview())
	case form == 2:
		return reportfixture.NewRow(code, value, "furlongs", reportfixture.WithPrintedFlag(biomarker.PrintedFlagHigh))
	case form == 3:
		return reportfixture.NewRow(code, 0, unit)
	default:
		return reportfixture.NewRow(code, value, unit, bounds)
	}
}

// checkRandomMembers calls check with the insights of 400 seeded members, some of whose reports share a date.
func checkRandomMembers(t *testing.T, check func(insights []spark.Insight)) {
	t.Helper()
	random, links := rand.New(rand.NewPCG(1, 1)), linkParent(t, "diabetes, stroke, anaemia and kidney failure")
	markers := buildProfile(t).Catalogue.ListBiomarkers()
	for range 400 {
		start := random.IntN(len(markers))
		reports := make([]report.Report, 1+random.IntN(7))
		for index := range reports {
			reports[index] = reportfixture.NewReport(latestDate.AddDate(0, -3*random.IntN(12), 0))
			for _, marker := range markers[start:min(start+10+random.IntN(5), len(markers))] {
				reports[index].Rows = append(reports[index].Rows, drawRow(random, marker))
			}
		}
		profile := buildProfile(t, reports...)
		profile.FamilyLinks = links
		check(spark.DeriveInsights(profile))
	}
}

func TestEveryInsightHasItsOwnKey(t *testing.T) {
	checkRandomMembers(t, func(insights []spark.Insight) {
		require.Len(t, slices.Compact(slices.Sorted(slices.Values(listKeys(insights)))), len(insights))
	})
}

func TestNoInsightNamesASensitiveTest(t *testing.T) {
	checkRandomMembers(t, func(insights []spark.Insight) {
		for _, insight := range insights {
			texts := []string{insight.Title, insight.Body, insight.Question, insight.Source.URL}
			for _, evidence := range insight.Evidence {
				texts = append(texts, evidence.Label)
			}
			require.NotRegexp(t, `(?i)\bhiv|syphilis`, strings.Join(texts, " "))
		}
	})
}

func TestNoBiomarkerIsInTwoInsights(t *testing.T) {
	checkRandomMembers(t, func(insights []spark.Insight) {
		insightIndexes := map[string]int{}
		for index, insight := range insights {
			for _, evidence := range insight.Evidence {
				name, _, _ := strings.Cut(evidence.Label, " · ")
				if previousIndex, found := insightIndexes[name]; found && evidence.ReportID != nil && name != "Result" {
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
			require.Regexp(t, `5 \w{3} 202\d`, insight.Body)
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
