package api_test

import (
	"net/http"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"terang/server/internal/api/openapi"
	"terang/server/test/memberfixture"
	"terang/server/test/reportclient"
	"terang/server/test/reportfixture"
	"terang/server/test/testserver"
)

// startCountingQueries counts every SELECT of server, which must run no workers.
func startCountingQueries(t *testing.T, server *testserver.Server) *atomic.Int64 {
	t.Helper()
	var queryCount atomic.Int64
	countQuery := func(*gorm.DB) { queryCount.Add(1) }
	require.NoError(t, server.DB.Callback().Query().Register("count_query", countQuery))
	require.NoError(t, server.DB.Callback().Row().Register("count_query", countQuery))
	return &queryCount
}

// countQueriesByPath requests each path twice, since a first read may store Sparks.
func countQueriesByPath(t *testing.T, member *testserver.Client, queryCount *atomic.Int64, paths []string) map[string]int64 {
	t.Helper()
	counts := map[string]int64{}
	for _, path := range paths {
		for range 2 {
			member.Send(t, http.MethodGet, path, nil).RequireStatus(t, http.StatusOK)
			counts[path] = queryCount.Swap(0)
		}
		require.Positive(t, counts[path], path)
	}
	return counts
}

// addRecords gives member count more reports, shares, relatives and questions, and 90 times as many days of metrics.
func addRecords(t *testing.T, server *testserver.Server, member *testserver.Client, count int) {
	t.Helper()
	syncPatternDays(t, server, member, 90*count)
	for index, generated := range reportfixture.GenerateReports(t, count, 10*count) {
		generated.Date = new(serverStartDate.AddDate(0, -3*(index+1), 0))
		reportfixture.StoreReports(t, server.DB, server.Keyring, member.User.ID, generated)
		createShare(t, member, generated.ID)
		createParent(t, member)
		testserver.Post[any](t, member, "/chat", testserver.Object{"text": "How has my cholesterol changed?"})
	}
}

func TestQueryCountOfReadsDoesNotGrowWithTheMembersData(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, testserver.WithoutWorkers)
	queryCount := startCountingQueries(t, server)
	server.StartPeer(t)
	member := server.SignIn(t, "member@example.com")
	paths := memberfixture.CreateRecords(t, member).Paths
	reportID := testserver.Get[openapi.ReportList](t, member, "/reports").Items[0].ID
	paths = append(paths, "/reports", reportclient.BuildPath(reportID, "rows"), reportclient.BuildPath(reportID, "metrics"),
		"/trends", "/connections", "/metrics/overview", "/chat/suggestions")
	addRecords(t, server, member, 5)
	expectedCounts := countQueriesByPath(t, member, queryCount, paths)

	addRecords(t, server, member, 9)

	assert.Equal(t, expectedCounts, countQueriesByPath(t, member, queryCount, paths))
}
