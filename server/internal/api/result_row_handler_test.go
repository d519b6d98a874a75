package api_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"terang/server/internal/api/openapi"
	"terang/server/internal/biomarker"
	"terang/server/internal/report"
	"terang/server/test/reportclient"
	"terang/server/test/reportfixture"
	"terang/server/test/testserver"
)

// startServerWithRow returns a member whose only report holds row.
func startServerWithRow(t *testing.T, row report.Row) (*testserver.Client, openapi.ResultRow) {
	t.Helper()
	server, member := startReportServer(t, testserver.WithoutWorkers)
	return member, storeReportWithRows(t, server, member, bloodTestDate, row).Rows[0]
}

func updateRow(t *testing.T, member *testserver.Client, row openapi.ResultRow, update testserver.Object) openapi.ResultRow {
	t.Helper()
	return testserver.Patch[openapi.ResultRow](t, member, buildRowPath(row), update)
}

func TestEditedValueIsMarkedAndUpdatesEverythingDerivedFromIt(t *testing.T) {
	t.Parallel()
	server, member := startReportServer(t)
	earlier := storeReportWithRows(t, server, member, bloodTestDate.AddDate(-1, 0, 0),
		reportfixture.NewRow("glucose", 130, "mg/dL", reportfixture.WithRange(70, 99), reportfixture.WithPrintedFlag(biomarker.PrintedFlagHigh)))
	later := storeReportWithRows(t, server, member, bloodTestDate, reportfixture.NewRow("glucose", 95, "mg/dL"))

	edited := updateRow(t, member, earlier.Rows[0], testserver.Object{"value": 90})

	assert.True(t, edited.EditedByUser)
	assert.Equal(t, openapi.FlagNormal, edited.Flag)
	assert.False(t, edited.IsFlaggedByLab)
	assert.Equal(t, openapi.ResultCounts{InRange: 1}, reportclient.GetDetail(t, member, earlier.ID).Counts)
	assert.Equal(t, 90.0, reportclient.GetDetail(t, member, later.ID).Rows[0].Change.PreviousValue)
}

func TestUpdateThatChangesNothingConfirmsWithoutMarkingAsEdited(t *testing.T) {
	t.Parallel()
	server, member := startReportServer(t)

	for _, update := range []testserver.Object{
		{"needsReview": false},
		{"biomarkerCode": "creatinine", "value": 82, "valueText": nil, "unit": "umol/L", "refLow": 60, "refHigh": 110},
	} {
		row := reportfixture.NewRow("creatinine", 82, "µmol/l", reportfixture.WithRange(60, 110), reportfixture.WithPendingReview())
		confirmed := updateRow(t, member, storeReportWithRows(t, server, member, bloodTestDate, row).Rows[0], update)

		assert.False(t, confirmed.NeedsReview)
		assert.False(t, confirmed.EditedByUser)
	}
}

func TestUnconfirmedRowShowsCriticalNoticeButNoMeaning(t *testing.T) {
	t.Parallel()
	_, row := startServerWithRow(t, reportfixture.NewRow("potassium", 7.1, "mmol/L", reportfixture.WithPendingReview()))

	assert.NotNil(t, row.CriticalNotice)
	assert.Contains(t, row.Explanation.Meaning, "may have misread")
}

func TestValueAndValueTextReplaceEachOther(t *testing.T) {
	t.Parallel()
	member, row := startServerWithRow(t, reportfixture.NewRow("egfr", 90, "mL/min/1.73m2"))

	row = updateRow(t, member, row, testserver.Object{"valueText": ">90"})
	assert.Nil(t, row.Value)
	assert.Equal(t, ">90", row.DisplayValue)

	row = updateRow(t, member, row, testserver.Object{"value": 88})
	assert.Nil(t, row.ValueText)
	assert.Equal(t, "88", row.DisplayValue)
}

func TestEditedValueKeepsItsTypedPrecision(t *testing.T) {
	t.Parallel()
	member, row := startServerWithRow(t, reportfixture.NewRow("glucose", 5.123, "mmol/L"))

	for expected, update := range map[string]testserver.Object{
		"5.40": {"value": 5.4, "valueDecimals": 2}, "6": {"value": 6}, "4.90": {"valueText": " 4.90 "},
	} {
		edited := updateRow(t, member, row, update)
		assert.Equal(t, expected, edited.DisplayValue)
		assert.NotNil(t, edited.CanonicalValue)
	}
}

func TestClearedRangeFallsBackToTheDefault(t *testing.T) {
	t.Parallel()
	member, row := startServerWithRow(t, reportfixture.NewRow("sodium", 140, "mmol/L", reportfixture.WithRange(13, 14)))

	row = updateRow(t, member, row, testserver.Object{"refLow": nil, "refHigh": nil})

	assert.Equal(t, openapi.RangeSourceCatalogue, row.RangeSource)
}

func TestResubmittedDefaultRangeDoesNotBecomeTheLaboratorys(t *testing.T) {
	t.Parallel()
	member, row := startServerWithRow(t, reportfixture.NewRow("sodium", 140, "mmol/L"))

	row = updateRow(t, member, row, testserver.Object{"value": 141, "refLow": row.RefLow, "refHigh": row.RefHigh})

	assert.Equal(t, openapi.RangeSourceCatalogue, row.RangeSource)
}

func TestReportStatusFollowsTheMappingOfItsLines(t *testing.T) {
	t.Parallel()
	member, row := startServerWithRow(t, reportfixture.NewRow("", 28, "U/L"))

	updateRow(t, member, row, testserver.Object{"biomarkerCode": "alt"})
	assert.Equal(t, openapi.ReportStatusReady, listReports(t, member)[0].Status)

	updateRow(t, member, row, testserver.Object{"biomarkerCode": nil})
	assert.Equal(t, openapi.ReportStatusPartial, listReports(t, member)[0].Status)
}

func TestInvalidRowUpdateIsRefusedAndChangesNothing(t *testing.T) {
	t.Parallel()
	member, row := startServerWithRow(t,
		reportfixture.NewRow("sodium", 140, "mmol/L", reportfixture.WithRange(135, 145), reportfixture.WithPendingReview()))

	for expectedCode, updates := range map[openapi.ErrorCode][]testserver.Object{
		"unknown_biomarker": {{"biomarkerCode": "unobtainium"}},
		"invalid_range":     {{"refLow": 150}, {"refHigh": 1e300}},
		"invalid_value": {
			{"value": -1}, {"value": 14000}, {"value": 1e300, "unit": "furlongs"},
			{"valueText": " "}, {"valueText": "quite good"}, {"value": 141, "valueText": ">141"},
		},
	} {
		for _, update := range updates {
			member.Send(t, http.MethodPatch, buildRowPath(row), update).RequireError(t, http.StatusUnprocessableEntity, expectedCode)
		}
	}
	assert.Equal(t, row, reportclient.GetDetail(t, member, row.ReportID).Rows[0])
}

func TestRepeatedRowCreationAddsOneRow(t *testing.T) {
	t.Parallel()
	member, row := startServerWithRow(t, reportfixture.NewRow("sodium", 140, "mmol/L"))
	path := reportclient.BuildPath(row.ReportID, "rows")
	creation := testserver.Object{"requestId": uuid.New(), "biomarkerCode": "alt", "value": 60, "unit": "U/L", "refHigh": 41}

	added := testserver.Post[openapi.ResultRow](t, member, path, creation)
	testserver.Post[openapi.ResultRow](t, member, path, creation)

	assert.True(t, added.EditedByUser)
	assert.Equal(t, new(41.0), added.RefHigh)
	assert.Equal(t, []openapi.ResultRow{row, added}, testserver.Get[openapi.ResultRowList](t, member, path).Items)
}

func TestRowCreationNeedsAValueAndAKnownBiomarker(t *testing.T) {
	t.Parallel()
	member, row := startServerWithRow(t, reportfixture.NewRow("sodium", 140, "mmol/L"))

	for expectedCode, creation := range map[openapi.ErrorCode]testserver.Object{
		"invalid_value": {"biomarkerCode": "alt"}, "unknown_biomarker": {"biomarkerCode": "", "value": 1},
	} {
		member.Send(t, http.MethodPost, reportclient.BuildPath(row.ReportID, "rows"), creation).
			RequireError(t, http.StatusUnprocessableEntity, expectedCode)
	}
}

func TestTypedResultMakesAFailedReportReady(t *testing.T) {
	t.Parallel()
	_, member := startReportServer(t)
	detail := reportclient.Upload(t, member, buildBloodTestPDF()[:200])
	require.Equal(t, openapi.ReportStatusFailed, detail.Status)

	testserver.Post[openapi.ResultRow](t, member, reportclient.BuildPath(detail.ID, "rows"),
		testserver.Object{"biomarkerCode": "hbsag", "valueText": "Non-reactive"})

	detail = reportclient.GetDetail(t, member, detail.ID)
	assert.Equal(t, openapi.ReportStatusReady, detail.Status)
	assert.Nil(t, detail.ErrorCode)
}

func TestParallelEditsOfOneReportAllSurvive(t *testing.T) {
	t.Parallel()
	server, member := startReportServer(t)
	detail := storeReportWithRows(t, server, member, bloodTestDate, reportfixture.GenerateReports(t, 1, 12)[0].Rows...)

	var requests sync.WaitGroup
	for _, row := range detail.Rows[1:] {
		requests.Go(func() {
			assert.Equal(t, http.StatusNoContent, member.Send(t, http.MethodDelete, buildRowPath(row), nil).StatusCode)
		})
	}
	requests.Wait()

	assert.Equal(t, detail.Rows[:1], reportclient.GetDetail(t, member, detail.ID).Rows)
}
