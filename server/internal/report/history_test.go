package report_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"terang/server/internal/account"
	"terang/server/internal/biomarker"
	"terang/server/internal/calendar"
	"terang/server/internal/report"
	fixture "terang/server/test/reportfixture"
)

const ldlCode = "ldl_cholesterol"

func newLDLReport(year int, value float64, unit string, options ...fixture.RowOption) report.Report {
	return fixture.NewReport(calendar.NewDate(year, time.March, 5), fixture.NewRow(ldlCode, value, unit, options...))
}

func TestHistoryListsReportsNewestFirstWithoutDrafts(t *testing.T) {
	older, newer, draft := newLDLReport(2024, 3, "mmol/L"), newLDLReport(2025, 3, "mmol/L"), newLDLReport(2026, 3, "mmol/L")
	older.CreatedAt = calendar.NewDate(2026, time.June, 1)
	draft.Status = report.StatusUploading

	reports := fixture.BuildHistory(t, older, draft, newer).Reports

	require.Len(t, reports, 2)
	assert.Equal(t, []uuid.UUID{newer.ID, older.ID}, []uuid.UUID{reports[0].ID, reports[1].ID})
}

func TestReadingsExcludeUnconfirmedAndUndatedResults(t *testing.T) {
	undated := newLDLReport(2023, 2, "mmol/L")
	undated.Date = nil
	history := fixture.BuildHistory(t,
		newLDLReport(2026, 4, "mmol/L"), undated, newLDLReport(2025, 9, "mmol/L", fixture.WithPendingReview()), newLDLReport(2024, 3, "mmol/L"))

	var values []float64
	for _, reading := range history.ListReadings(ldlCode) {
		values = append(values, *reading.Measurement.Value)
	}

	assert.Equal(t, []float64{3, 4}, values)
	assert.Len(t, history.ListResults(ldlCode), 4)
}

func TestChangeIsInTheUnitOfTheLaterReading(t *testing.T) {
	history := fixture.BuildHistory(t, newLDLReport(2025, 100, "mg/dL"), newLDLReport(2026, 3.1, "mmol/L"))

	change, isFound := history.FindChange(&history.Reports[0].Results[0])

	require.True(t, isFound)
	assert.Equal(t, 2.6, change.PreviousValue)
	assert.Equal(t, 0.5, change.Difference)
}

func TestChangeSkipsReadingsThatCannotBeCompared(t *testing.T) {
	for name, skipped := range map[string]report.Report{
		"same date":    newLDLReport(2026, 4, "mmol/L"),
		"unconfirmed":  newLDLReport(2025, 9, "mmol/L", fixture.WithPendingReview()),
		"unknown unit": newLDLReport(2025, 9, "furlongs"),
	} {
		expected := newLDLReport(2024, 3, "mmol/L")
		history := fixture.BuildHistory(t, expected, skipped, newLDLReport(2026, 4, "mmol/L"))

		change, isFound := history.FindChange(&history.Reports[0].Results[0])

		require.True(t, isFound, name)
		assert.Equal(t, expected.ID, change.Previous.ReportID, name)
	}
}

func TestEachRowIsInExactlyOneCount(t *testing.T) {
	history := fixture.BuildHistory(t, fixture.NewReport(calendar.NewDate(2026, time.March, 5),
		fixture.NewRow("sodium", 140, "mmol/L"),
		fixture.NewRow(ldlCode, 5, "mmol/L"),
		fixture.NewRow("urea", 5, "furlongs"),
		fixture.NewRow("alt", 500, "U/L", fixture.WithPendingReview()),
		fixture.NewRow("", 1, "U/L", fixture.WithPendingReview()),
	))
	expected := report.ResultCounts{InRange: 1, OutOfRange: 1, Unflagged: 1, NeedsReview: 1, NotInterpreted: 1}
	assert.Equal(t, expected, history.Reports[0].CountResults())
}

func TestDefaultRangeFollowsTheAgeOnTheReportDate(t *testing.T) {
	catalogue, err := biomarker.LoadCatalogue()
	require.NoError(t, err)
	user := account.User{Profile: account.Profile{BirthDate: new(calendar.NewDate(2007, time.March, 5))}}

	for year, expectedFlag := range map[int]biomarker.Flag{2024: biomarker.FlagUnknown, 2025: biomarker.FlagHigh} {
		interpreted := report.InterpretReport(catalogue, user, newLDLReport(year, 5, "mmol/L"))
		assert.Equal(t, expectedFlag, interpreted.Results[0].Interpretation.Flag, "year %d", year)
	}
}

func TestDuplicateNeedsFourFifthsOfTheResultsRepeated(t *testing.T) {
	newReport := func(differingRowCount int) report.Report {
		var rows []report.Row
		for index, code := range []string{"alt", "ast", "ggt", "ldh", "amylase"} {
			rows = append(rows, fixture.NewRow(code, 30, "U/L"))
			if index < differingRowCount {
				rows[index].Measurement.Value = new(31.0)
			}
		}
		return fixture.NewReport(calendar.NewDate(2026, time.March, 5), rows...)
	}
	for differingRowCount, isExpected := range map[int]bool{0: true, 1: true, 2: false} {
		history := fixture.BuildHistory(t, newReport(0), newReport(differingRowCount))
		_, isDuplicate := history.FindDuplicate(history.Reports[0])
		assert.Equal(t, isExpected, isDuplicate, "%d differing rows", differingRowCount)
	}
}

func TestEqualResultsOnAnotherDateAreNotADuplicate(t *testing.T) {
	history := fixture.BuildHistory(t, newLDLReport(2025, 3, "mmol/L"), newLDLReport(2026, 3, "mmol/L"))
	_, isDuplicate := history.FindDuplicate(history.Reports[0])
	assert.False(t, isDuplicate)
}
