package api_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"terang/server/internal/api/openapi"
	"terang/server/test/reportclient"
	"terang/server/test/reportfixture"
	"terang/server/test/testserver"
)

func startShareServer(t *testing.T, options ...testserver.Option) (*testserver.Server, *testserver.Client, uuid.UUID) {
	t.Helper()
	server, member := startReportServer(t, options...)
	return server, member, storeReportWithRows(t, server, member, bloodTestDate, reportfixture.NewRow("ldl_cholesterol", 4.137, "mmol/L")).ID
}

func createShare(tb testing.TB, member *testserver.Client, reportIDs ...uuid.UUID) openapi.Share {
	tb.Helper()
	return testserver.Post[openapi.Share](tb, member, "/shares", testserver.Object{"reportIds": reportIDs, "expiresInDays": 1})
}

func createShareWithOriginals(t *testing.T, member *testserver.Client, reportIDs ...uuid.UUID) openapi.Share {
	t.Helper()
	return testserver.Post[openapi.Share](t, member, "/shares",
		testserver.Object{"reportIds": reportIDs, "expiresInDays": 1, "includeOriginals": true})
}

func listShares(t *testing.T, member *testserver.Client) []openapi.Share {
	t.Helper()
	return testserver.Get[openapi.ShareList](t, member, "/shares").Items
}

// openShare requests subpath of link without a session.
func openShare(tb testing.TB, server *testserver.Server, link openapi.Share, subpath string) testserver.Response {
	tb.Helper()
	address, err := url.Parse(link.URL)
	require.NoError(tb, err)
	return server.NewClient("").Send(tb, http.MethodGet, address.Path+subpath, nil)
}

func readSharePage(tb testing.TB, server *testserver.Server, link openapi.Share) string {
	tb.Helper()
	response := openShare(tb, server, link, "")
	response.RequireStatus(tb, http.StatusOK)
	return string(response.Body)
}

func listOriginalSubpaths(detail openapi.ReportDetail) []string {
	return []string{"/files/" + detail.FileKeys[0], reportclient.BuildPath(detail.ID, "pages", "1")}
}

func assertLinkUnavailable(t *testing.T, server *testserver.Server, link openapi.Share, subpaths ...string) {
	t.Helper()
	for _, subpath := range subpaths {
		response := openShare(t, server, link, subpath)
		response.RequireStatus(t, http.StatusNotFound)
		assert.Contains(t, string(response.Body), "<h1>Link no longer available</h1>")
	}
}
