package export

import (
	"encoding/csv"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"terang/server/internal/calendar"
	"terang/server/internal/report"
	"terang/server/test/reportfixture"
)

// exportCSVRow returns the cells of row by column name.
func exportCSVRow(t *testing.T, title string, row report.Row) map[string]string {
	t.Helper()
	stored := reportfixture.NewReport(calendar.NewDate(2026, time.March, 5), row)
	stored.Title = title
	var output strings.Builder
	require.NoError(t, writeResultsCSV(&output, reportfixture.BuildHistory(t, stored)))
	text, hasByteOrderMark := strings.CutPrefix(output.String(), "\uFEFF")
	require.True(t, hasByteOrderMark)
	rows, err := csv.NewReader(strings.NewReader(text)).ReadAll()
	require.NoError(t, err)
	require.Len(t, rows, 2)
	cells := map[string]string{}
	for index, name := range rows[0] {
		cells[name] = rows[1][index]
	}
	return cells
}

func TestCSVRowHoldsResultAsPrinted(t *testing.T) {
	row := reportfixture.NewRow("ldl_cholesterol", 4.1, "mmol/L", reportfixture.WithHighBound(3.3),
		reportfixture.WithPendingReview())
	row.Measurement.Decimals = 2

	assert.Equal(t, map[string]string{
		"report_date": "2026-03-05", "report_title": `体检, "annual"`, "test": "LDL cholesterol",
		"printed_name": "Printed test name", "value": "4.10",
		"value_text": "", "unit": "mmol/L", "range_low": "", "range_high": "3.3", "range_source": "report",
		"flag": "high", "lab_flag": "", "needs_review": "true", "edited": "false",
		"standard_value": "4.1", "standard_unit": "mmol/L", "test_code": "ldl_cholesterol", "page": "1",
	}, exportCSVRow(t, `体检, "annual"`, row))
}

func TestCSVKeepsTextFromBecomingFormulaOrDate(t *testing.T) {
	for _, text := range []string{"=1+1", "+1", "-ve", "@SUM(A1)", " =1", "\t1", "＝1", "2 - 3", "1:40", "3/4"} {
		row := reportfixture.NewTextRow("", text, text)
		row.RawName = text

		cells := exportCSVRow(t, text, row)

		for _, column := range []string{"report_title", "printed_name", "value_text", "unit"} {
			assert.Equal(t, "'"+text, cells[column], column)
		}
	}
}

func TestCSVLeavesOrdinaryTextUnchanged(t *testing.T) {
	for _, text := range []string{"", "Non-reactive", ">90", "10^9/L", "%", "2026 screening"} {
		assert.Equal(t, text, escapeCSVText(text))
	}
}

func TestCSVKeepsNegativeValueNumeric(t *testing.T) {
	assert.Equal(t, "-1.5", exportCSVRow(t, "Scan", reportfixture.NewRow("", -1.5, ""))["value"])
}
