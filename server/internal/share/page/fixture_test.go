package page

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"terang/server/internal/calendar"
	"terang/server/internal/report"
	"terang/server/internal/share"
	"terang/server/test/reportfixture"
)

func newYearlyReport(year int, rows ...report.Row) report.Report {
	return reportfixture.NewReport(calendar.NewDate(year, time.March, 5), rows...)
}

func newLDLRow(value float64, options ...reportfixture.RowOption) report.Row {
	return reportfixture.NewRow("ldl_cholesterol", value, "mmol/L", append(options, reportfixture.WithHighBound(3.3))...)
}

func buildTestView(t *testing.T, reports ...report.Report) view {
	t.Helper()
	return buildView(share.Share{}, reportfixture.BuildHistory(t, reports...))
}

func renderTestPage(t *testing.T, content share.Content, reports ...report.Report) string {
	t.Helper()
	html, err := RenderReports(share.Share{Content: content}, reportfixture.BuildHistory(t, reports...))
	require.NoError(t, err)
	return string(html)
}
