package page

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"terang/server/internal/report"
	"terang/server/test/reportfixture"
)

// buildEarlierCell returns the cell of row, in a table whose latest LDL is in mmol/L with a range up to 3.3.
func buildEarlierCell(t *testing.T, row report.Row) cellResult {
	t.Helper()
	page := buildTestView(t, newYearlyReport(2025, row), newYearlyReport(2026, newLDLRow(3)))
	return page.Panels[0].Latest.Rows[0].Cells[1][0]
}

func TestCellNeverShowsValueUnderAnotherUnit(t *testing.T) {
	for _, testCase := range []struct {
		row                         report.Row
		expectedValue, expectedNote string
	}{
		{reportfixture.NewRow("ldl_cholesterol", 2.9, "mmol/l"), "2.9", ""},
		{reportfixture.NewRow("ldl_cholesterol", 120, "mg/dL"), "3.10", "=\u00a0120 mg/dL"},
		{reportfixture.NewRow("ldl_cholesterol", 12, "zorks"), "12", "zorks"},
		{reportfixture.NewRow("ldl_cholesterol", 120, ""), "120", "no unit"},
		{reportfixture.NewTextRow("ldl_cholesterol", "<40", "mg/dL"), "<40", "mg/dL"},
	} {
		cell := buildEarlierCell(t, testCase.row)
		assert.Equal(t, testCase.expectedValue, cell.Value)
		assert.Equal(t, testCase.expectedNote, cell.UnitNote)
	}
}

func TestCellShowsOwnRangeWhenRowRangeDoesNotExplainItsFlag(t *testing.T) {
	newRow := func(value float64, unit string, highBound float64) report.Row {
		return reportfixture.NewRow("ldl_cholesterol", value, unit, reportfixture.WithHighBound(highBound))
	}
	for name, testCase := range map[string]struct {
		row      report.Row
		expected string
	}{
		"same range":         {newRow(4, "mmol/L", 3.3), ""},
		"within both ranges": {newRow(2, "mmol/L", 2.6), ""},
		"stricter range":     {newRow(3, "mmol/L", 2.6), "up to 2.6"},
		"wider range":        {newRow(4, "mmol/L", 4.1), "up to 4.1"},
		"another unit":       {newRow(120, "mg/dL", 100), "up to 100 mg/dL"},
	} {
		assert.Equal(t, testCase.expected, buildEarlierCell(t, testCase.row).RangeNote, name)
	}
}

func TestRowTakesUnitFromLatestConfirmedResult(t *testing.T) {
	unconfirmed := reportfixture.NewRow("ldl_cholesterol", 120, "mg/dL", reportfixture.WithPendingReview())

	page := buildTestView(t, newYearlyReport(2025, newLDLRow(3)), newYearlyReport(2026, unconfirmed))

	assert.Equal(t, "mmol/L", page.Panels[0].Latest.Rows[0].Heading.Unit)
}

func TestCellHoldsEveryResultOfItsReport(t *testing.T) {
	page := buildTestView(t, newYearlyReport(2026, newLDLRow(3), newLDLRow(3.1)))

	assert.Len(t, page.Panels[0].Latest.Rows[0].Cells[0], 2)
}

func TestTableOmitsReportWithoutItsPanel(t *testing.T) {
	page := buildTestView(t, newYearlyReport(2025, newLDLRow(3)), newYearlyReport(2026))

	assert.Len(t, page.Panels[0].Latest.Columns, 1)
}

func TestUndatedReportIsLastColumn(t *testing.T) {
	undated := newYearlyReport(2026, newLDLRow(3))
	undated.Date = nil

	page := buildTestView(t, undated, newYearlyReport(2025, newLDLRow(3)))

	assert.Equal(t, "Undated", page.Panels[0].Latest.Columns[1].Day)
}

func TestReportsBeyondSixthContinueInFurtherTables(t *testing.T) {
	panel := buildTestView(t, reportfixture.GenerateReports(t, 13, 1)...).Panels[0]

	assert.Len(t, panel.Latest.Columns, 6)
	assert.Equal(t, 7, panel.EarlierReportCount)
	require.Len(t, panel.Earlier, 2)
	assert.Len(t, panel.Earlier[1].Columns, 1)
}
