package explanation_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"terang/server/internal/biomarker"
	"terang/server/internal/calendar"
	"terang/server/internal/explanation"
	"terang/server/internal/report"
	"terang/server/test/reportfixture"
)

func interpretRows(t *testing.T, rows ...report.Row) *report.Interpreted {
	t.Helper()
	return reportfixture.BuildHistory(t, reportfixture.NewReport(calendar.NewDate(2026, 3, 5), rows...)).Reports[0]
}

func loadGlossary(tb testing.TB) *explanation.Glossary {
	tb.Helper()
	catalogue, err := biomarker.LoadCatalogue()
	require.NoError(tb, err)
	glossary, err := explanation.LoadGlossary(catalogue)
	require.NoError(tb, err)
	return glossary
}
