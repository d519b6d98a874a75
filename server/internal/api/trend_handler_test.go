package api_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"terang/server/internal/api/openapi"
	"terang/server/internal/calendar"
	"terang/server/internal/family"
	"terang/server/internal/metric"
	"terang/server/internal/report"
	"terang/server/test/metricfixture"
	"terang/server/test/reportfixture"
	"terang/server/test/testserver"
)

var serverStartDate = calendar.ConvertToDate(testserver.StartTime)

// signInBesideOtherMember returns a member without records, on a server where another member has every kind.
func signInBesideOtherMember(t *testing.T) (server *testserver.Server, member, otherMember *testserver.Client) {
	t.Helper()
	server = testserver.Start(t)
	otherMember = server.SignIn(t, "other@example.com")
	storeYearlyRows(t, server, otherMember, newLDLRow(180), newLDLRow(190), newLDLRow(200))
	_, err := server.Family.CreateRelative(t.Context(), otherMember.User.ID, nil,
		family.Details{Relation: family.RelationSibling, Condition: "Stroke"})
	require.NoError(t, err)
	_, err = server.Wearables.SyncSamples(t.Context(), otherMember.User.ID,
		metricfixture.GenerateSamples(metric.NewWindow(serverStartDate, 40)))
	require.NoError(t, err)
	return server, server.SignIn(t, "member@example.com"), otherMember
}

func newLDLRow(value float64, options ...reportfixture.RowOption) report.Row {
	return reportfixture.NewRow("ldl_cholesterol", value, "mg/dL", append(options, reportfixture.WithHighBound(130))...)
}

// storeYearlyRows stores a report for each of rows, a year apart, the last of them dated 5 January 2027.
func storeYearlyRows(t *testing.T, server *testserver.Server, member *testserver.Client, rows ...report.Row) []report.Report {
	t.Helper()
	reports := make([]report.Report, len(rows))
	for index, row := range rows {
		reports[index] = reportfixture.NewReport(calendar.NewDate(2028+index-len(rows), 1, 5), row)
	}
	reportfixture.StoreReports(t, server.DB, server.Keyring, member.User.ID, reports...)
	return reports
}

func editFirstRow(t *testing.T, member *testserver.Client, stored report.Report, edit testserver.Object) {
	t.Helper()
	testserver.Patch[openapi.ResultRow](t, member, fmt.Sprintf("/reports/%s/rows/%s", stored.ID, stored.Rows[0].ID), edit)
}

func getOnlyTrend(t *testing.T, member *testserver.Client) openapi.Trend {
	t.Helper()
	trends := testserver.Get[openapi.TrendList](t, member, "/trends").Items
	require.Len(t, trends, 1)
	return trends[0]
}

func TestListTrendsLabelsRisingLDLAsWorthAttention(t *testing.T) {
	t.Parallel()
	server, member, _ := signInBesideOtherMember(t)
	storeYearlyRows(t, server, member, newLDLRow(100), newLDLRow(112), newLDLRow(125))

	item := getOnlyTrend(t, member)

	assert.Equal(t, openapi.TrendLabelAttention, *item.Label)
	assert.InDelta(t, 11.1, *item.PercentPerYear, 0.05)
	assert.Equal(t, "+13", item.LatestChange.DisplayDifference)
	assert.Equal(t, "+25", item.TotalChange.DisplayDifference)
}

func TestListTrendsGivesTwoReportsAChangeButNoLabel(t *testing.T) {
	t.Parallel()
	server, member, _ := signInBesideOtherMember(t)
	storeYearlyRows(t, server, member, reportfixture.NewRow("hba1c", 5.4, "%"), reportfixture.NewRow("hba1c", 5.7, "%"))

	item := getOnlyTrend(t, member)

	assert.Nil(t, item.Label)
	assert.Equal(t, "+0.3", item.TotalChange.DisplayDifference)
}

func TestListTrendsShowsANewerComparatorAsTheLatestValue(t *testing.T) {
	t.Parallel()
	server, member, _ := signInBesideOtherMember(t)
	bound := reportfixture.WithHighBound(5)
	storeYearlyRows(t, server, member, reportfixture.NewRow("crp", 2, "mg/L", bound), reportfixture.NewTextRow("crp", ">200", "mg/L", bound))

	item := getOnlyTrend(t, member)

	assert.Equal(t, ">200", item.DisplayValue)
	assert.Equal(t, "2027-01-05", item.LatestDate.String())
	assert.Equal(t, openapi.FlagHigh, item.Flag)
}

func TestListTrendsFollowsAnEditedValue(t *testing.T) {
	t.Parallel()
	server, member, _ := signInBesideOtherMember(t)
	reports := storeYearlyRows(t, server, member, newLDLRow(100), newLDLRow(112), newLDLRow(125))

	editFirstRow(t, member, reports[2], testserver.Object{"value": 102})

	assert.Equal(t, openapi.TrendLabelStable, *getOnlyTrend(t, member).Label)
}

func TestListTrendsFollowsARedatedReport(t *testing.T) {
	t.Parallel()
	server, member, _ := signInBesideOtherMember(t)
	reports := storeYearlyRows(t, server, member, newLDLRow(112), newLDLRow(100), newLDLRow(125))

	testserver.Patch[testserver.Object](t, member, "/reports/"+reports[2].ID.String(), testserver.Object{"reportDate": "2024-01-05"})

	assert.Equal(t, openapi.TrendLabelImproving, *getOnlyTrend(t, member).Label)
}

func TestListTrendsFollowsTheProfile(t *testing.T) {
	t.Parallel()
	server, member, _ := signInBesideOtherMember(t)
	storeYearlyRows(t, server, member, reportfixture.NewRow("haemoglobin", 12.4, "g/dL"))

	for sex, expectedFlag := range map[string]openapi.Flag{"female": openapi.FlagNormal, "male": openapi.FlagLow} {
		testserver.Patch[openapi.User](t, member, "/account", testserver.Object{"sexAtBirth": sex})

		assert.Equal(t, expectedFlag, getOnlyTrend(t, member).Flag)
	}
}

func TestGetTrendPutsMixedUnitsOnOneScale(t *testing.T) {
	t.Parallel()
	server, member, _ := signInBesideOtherMember(t)
	storeYearlyRows(t, server, member, newLDLRow(100), reportfixture.NewRow("ldl_cholesterol", 3.23, "mmol/L"))

	reading := testserver.Get[openapi.TrendDetail](t, member, "/trends/ldl_cholesterol").Readings[0]

	assert.True(t, reading.IsConverted)
	assert.Equal(t, []string{"2.59", "100 mg/dL", "up to 3.36"}, []string{reading.DisplayValue, reading.PrintedQuantity, *reading.DisplayRange})
}

func TestGetTrendNamesWhyEachReadingIsExcluded(t *testing.T) {
	t.Parallel()
	server, member, _ := signInBesideOtherMember(t)
	storeYearlyRows(t, server, member,
		newLDLRow(100, reportfixture.WithPendingReview()),
		reportfixture.NewRow("ldl_cholesterol", 3, "furlongs"),
		reportfixture.NewTextRow("ldl_cholesterol", "<40", "mg/dL"))
	undated := reportfixture.NewReport(serverStartDate, newLDLRow(90))
	undated.Date = nil
	reportfixture.StoreReports(t, server.DB, server.Keyring, member.User.ID, undated)

	detail := testserver.Get[openapi.TrendDetail](t, member, "/trends/ldl_cholesterol")

	var reasons []openapi.ExcludedReadingReason
	for _, reading := range detail.ExcludedReadings {
		reasons = append(reasons, reading.Reason)
	}
	assert.Equal(t, []openapi.ExcludedReadingReason{"needs_review", "unknown_unit", "not_numeric", "no_date"}, reasons)
	assert.Nil(t, detail.Trend)
}

func TestGetTrendWithoutOwnResultIsNotFound(t *testing.T) {
	t.Parallel()
	_, member, _ := signInBesideOtherMember(t)

	member.Send(t, http.MethodGet, "/trends/ldl_cholesterol", nil).RequireError(t, http.StatusNotFound, "not_found")
}
