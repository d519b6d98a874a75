package spark_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"terang/server/internal/biomarker"
	"terang/server/internal/calendar"
	"terang/server/internal/family"
	"terang/server/internal/report"
	"terang/server/internal/spark"
	"terang/server/test/reportfixture"
)

var (
	latestDate = calendar.NewDate(2026, 3, 5)
	today      = latestDate.AddDate(0, 0, 10)
)

var printedTests = map[string]struct {
	unit   string
	bounds reportfixture.RowOption
}{
	"ldl_cholesterol":   {"mg/dL", reportfixture.WithHighBound(130)},
	"total_cholesterol": {"mg/dL", reportfixture.WithHighBound(200)},
	"triglycerides":     {"mg/dL", reportfixture.WithHighBound(150)},
	"hba1c":             {"%", reportfixture.WithHighBound(6)},
	"alt":               {"U/L", reportfixture.WithHighBound(50)},
	"creatinine":        {"umol/L", reportfixture.WithRange(60, 110)},
	"urea":              {"mmol/L", reportfixture.WithRange(2.8, 7.7)},
	"potassium":         {"mmol/L", reportfixture.WithRange(3.5, 5.1)},
	"haemoglobin":       {"g/dL", reportfixture.WithRange(12, 16)},
	"tsh":               {"mIU/L", reportfixture.WithRange(0.4, 4)},
	"ferritin":          {"ug/L", reportfixture.WithRange(30, 400)},
	"cea":               {"ug/L", reportfixture.WithHighBound(5)},
}

// yearlyValues holds each biomarker's values, oldest first. The last is of latestDate.
type yearlyValues map[string][]float64

// buildReports returns the reports newest first.
func (v yearlyValues) buildReports(extraLatestRows ...report.Row) []report.Report {
	reports := []report.Report{reportfixture.NewReport(latestDate, extraLatestRows...)}
	for code, values := range v {
		for len(reports) < len(values) {
			reports = append(reports, reportfixture.NewReport(latestDate.AddDate(-len(reports), 0, 0)))
		}
		for index, value := range values {
			target, test := &reports[len(values)-1-index], printedTests[code]
			target.Rows = append(target.Rows, reportfixture.NewRow(code, value, test.unit, test.bounds))
		}
	}
	return reports
}

func buildProfile(t *testing.T, reports ...report.Report) spark.Profile {
	t.Helper()
	catalogue, err := biomarker.LoadCatalogue()
	require.NoError(t, err)
	return spark.Profile{Catalogue: catalogue, Today: today, History: reportfixture.BuildHistory(t, reports...)}
}

func deriveInsights(t *testing.T, values yearlyValues, extraLatestRows ...report.Row) []spark.Insight {
	t.Helper()
	return spark.DeriveInsights(buildProfile(t, values.buildReports(extraLatestRows...)...))
}

func linkParent(t *testing.T, condition string) []family.Link {
	t.Helper()
	table, err := family.LoadConditionTable()
	require.NoError(t, err)
	return table.FindLinks([]family.Relative{{ID: uuid.New(),
		Details: family.Details{Relation: family.RelationParent, Condition: condition}}})
}

func requireOneInsight(t *testing.T, insights []spark.Insight) spark.Insight {
	t.Helper()
	require.Len(t, listTitles(insights), 1)
	return insights[0]
}

func listTitles(insights []spark.Insight) []string {
	var titles []string
	for _, insight := range insights {
		titles = append(titles, insight.Title)
	}
	return titles
}
