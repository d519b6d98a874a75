package api_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"terang/server/internal/api/mapping"
	"terang/server/internal/api/openapi"
	"terang/server/internal/metric"
	"terang/server/test/testserver"
)

func newStepSample(ageDays int, steps float64) metric.Sample {
	return metric.Sample{Date: serverStartDate.AddDate(0, 0, -ageDays), Provider: metric.AppleHealth, Key: metric.Steps, Value: steps}
}

func newRingStepSample(steps float64) metric.Sample {
	return metric.Sample{Date: serverStartDate, Provider: metric.Oura, Key: metric.Steps, Value: steps}
}

func buildMetricSync(samples ...metric.Sample) openapi.MetricSync {
	return openapi.MetricSync{Items: mapping.MapItems(samples, mapping.MapSample)}
}

func syncSamples(tb testing.TB, member *testserver.Client, samples ...metric.Sample) openapi.MetricSyncResult {
	tb.Helper()
	return testserver.Post[openapi.MetricSyncResult](tb, member, "/metrics", buildMetricSync(samples...))
}

func listMetricValues(t *testing.T, member *testserver.Client, query string) []float64 {
	t.Helper()
	items := testserver.Get[openapi.DailyMetricList](t, member, "/metrics"+query).Items
	return mapping.MapItems(items, func(item openapi.DailyMetric) float64 { return item.Value })
}

func TestSyncReplacesARevisedValue(t *testing.T) {
	t.Parallel()
	_, member, _ := signInBesideOtherMember(t)
	syncSamples(t, member, newStepSample(1, 6000), newStepSample(0, 500))

	syncSamples(t, member, newStepSample(0, 4000), newStepSample(0, 8000))

	assert.Equal(t, []float64{6000, 8000}, listMetricValues(t, member, ""))
}

func TestSyncReplacesARevisedHRVMethod(t *testing.T) {
	t.Parallel()
	_, member, _ := signInBesideOtherMember(t)
	sample := metric.Sample{Date: serverStartDate, Provider: metric.Oura, Key: metric.HRV, Value: 40, HRVMethod: metric.SDNN}
	syncSamples(t, member, sample)

	sample.HRVMethod = metric.RMSSD
	syncSamples(t, member, sample)

	assert.Equal(t, buildMetricSync(sample).Items, testserver.Get[openapi.DailyMetricList](t, member, "/metrics").Items)
}

func TestSyncDoesNotRewriteUnchangedSamples(t *testing.T) {
	t.Parallel()
	server, member, _ := signInBesideOtherMember(t)
	samples := []metric.Sample{newStepSample(29, 6000), newStepSample(0, 0), newStepSample(-1, 500)}
	syncSamples(t, member, samples...)
	expectedRows := server.DumpTables(t)["daily_metrics"]

	result := syncSamples(t, member, samples...)

	assert.Equal(t, openapi.MetricSyncResult{StoredCount: 3}, result)
	assert.Equal(t, expectedRows, server.DumpTables(t)["daily_metrics"])
}

func TestSyncSkipsImplausibleSamplesAndStoresTheRest(t *testing.T) {
	t.Parallel()
	_, member, _ := signInBesideOtherMember(t)

	result := syncSamples(t, member,
		newStepSample(0, 8000), newStepSample(1, -1), newStepSample(2, 1e9), newStepSample(-2, 8000), newStepSample(20_000, 8000))

	assert.Equal(t, openapi.MetricSyncResult{StoredCount: 1, SkippedCount: 4}, result)
	assert.Equal(t, []float64{8000}, listMetricValues(t, member, ""))
}

func TestParallelSyncsStoreEachSampleOnce(t *testing.T) {
	t.Parallel()
	server, member, _ := signInBesideOtherMember(t)
	body := buildMetricSync(generatePatternDays(server, 30)...)

	statusCounts := testserver.SendInParallel(4, func() testserver.Response { return member.Send(t, http.MethodPost, "/metrics", body) })

	assert.Equal(t, map[int]int{http.StatusOK: 4}, statusCounts)
	assert.ElementsMatch(t, body.Items, testserver.Get[openapi.DailyMetricList](t, member, "/metrics").Items)
}

func TestSyncAcceptsItsDocumentedMaximum(t *testing.T) {
	t.Parallel()
	server, member, _ := signInBesideOtherMember(t)

	assert.Equal(t, 5000, syncSamples(t, member, generatePatternDays(server, 900)[:5000]...).StoredCount)
}

func TestListDailyMetricsAppliesItsFilters(t *testing.T) {
	t.Parallel()
	server, member, _ := signInBesideOtherMember(t)
	syncSamples(t, member, slices.Concat(generatePatternDays(server, 5), []metric.Sample{newStepSample(2, 200), newStepSample(1, 100)})...)

	assert.Equal(t, []float64{200, 100}, listMetricValues(t, member, "?metric=steps&from=2027-01-13&to=2027-01-14"))
}

func TestMetricOverviewLeavesGapsOutOfPointsAndAverages(t *testing.T) {
	t.Parallel()
	_, member, _ := signInBesideOtherMember(t)
	syncSamples(t, member, newStepSample(7, 8000), newStepSample(89, 6000), newStepSample(90, 100))

	overview := testserver.Get[openapi.MetricOverview](t, member, "/metrics/overview")

	require.Len(t, overview.Items, 1)
	averages := map[int]string{}
	for _, average := range overview.Items[0].Averages {
		averages[average.WindowDays] = average.DisplayAverage
	}
	assert.Equal(t, map[int]string{30: "8,000", 90: "7,000"}, averages)
	assert.Len(t, overview.Items[0].Points, 2)
	assert.Equal(t, 2, overview.RecordedDayCount)
}

func TestMetricOverviewNeverSumsSources(t *testing.T) {
	t.Parallel()
	_, member, _ := signInBesideOtherMember(t)
	syncSamples(t, member, newStepSample(0, 8000), newRingStepSample(7000))

	assert.Equal(t, 7000.0, testserver.Get[openapi.MetricOverview](t, member, "/metrics/overview").Items[0].Averages[0].Average)
}

func TestMetricOverviewEndsOnTheLocalDayOfAMemberFurtherEast(t *testing.T) {
	t.Parallel()
	_, member, _ := signInBesideOtherMember(t)
	syncSamples(t, member, newStepSample(-1, 8000))

	assert.Equal(t, "2027-01-16", testserver.Get[openapi.MetricOverview](t, member, "/metrics/overview").EndDate.String())
}

func TestMetricOverviewCitesASourceForEveryMetric(t *testing.T) {
	t.Parallel()
	_, _, otherMember := signInBesideOtherMember(t)

	items := testserver.Get[openapi.MetricOverview](t, otherMember, "/metrics/overview").Items

	require.Len(t, items, 6)
	for _, item := range items {
		assert.NotEmpty(t, item.Source.URL, item.Metric)
	}
}

func TestListReportMetricsAveragesTheDaysBeforeTheReport(t *testing.T) {
	t.Parallel()
	server, member, _ := signInBesideOtherMember(t)
	path := "/reports/" + storeYearlyRows(t, server, member, newLDLRow(100))[0].ID.String() + "/metrics"
	samples := []metric.Sample{newStepSample(10, 100), newStepSample(41, 100)}
	for index := range 8 {
		samples = append(samples, newStepSample(11+index, 8000))
	}
	syncSamples(t, member, samples...)

	assert.Equal(t, []openapi.MetricAverage{
		{Metric: "steps", Name: "Steps", WindowDays: 30, DayCount: 8, Average: 8000, DisplayAverage: "8,000", DisplayUnit: "steps"},
	}, testserver.Get[openapi.MetricAverageList](t, member, path).Items)
}

func TestListReportMetricsOfAnotherMemberIsNotFound(t *testing.T) {
	t.Parallel()
	server, member, otherMember := signInBesideOtherMember(t)
	path := "/reports/" + storeYearlyRows(t, server, otherMember, newLDLRow(100))[0].ID.String() + "/metrics"

	member.Send(t, http.MethodGet, path, nil).RequireError(t, http.StatusNotFound, "not_found")
}
