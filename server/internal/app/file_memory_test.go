package app_test

import (
	"bufio"
	"fmt"
	"net"
	"net/http"
	"path"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"terang/server/internal/api/openapi"
	"terang/server/internal/report"
	"terang/server/test/memberfixture"
	"terang/server/test/reportclient"
	"terang/server/test/testserver"
)

// startStalledUploads returns three connections on which the server awaits the body of a 20 MB upload.
func startStalledUploads(t *testing.T, server *testserver.Server, member *testserver.Client) (connections []net.Conn) {
	t.Helper()
	uploadPath := reportclient.BuildPath(reportclient.CreateDraft(t, member, 1), "files")
	contentLength := fmt.Sprintf("Content-Length: %d", report.MaxFileBytes)
	for _, lengthHeader := range []string{contentLength, contentLength, "Transfer-Encoding: chunked"} {
		connection, err := net.Dial("tcp", strings.TrimPrefix(server.URL, "http://"))
		require.NoError(t, err)
		t.Cleanup(func() { _ = connection.Close() })
		_, err = fmt.Fprintf(connection, "POST %s HTTP/1.1\r\nHost: localhost\r\nAuthorization: Bearer %s\r\n%s\r\n"+
			"Content-Type: multipart/form-data; boundary=b\r\nExpect: 100-continue\r\n\r\n", uploadPath, member.Token, lengthHeader)
		require.NoError(t, err)
		statusLine, err := bufio.NewReader(connection).ReadString('\n')
		require.NoError(t, err)
		require.Contains(t, statusLine, "100 Continue")
		connections = append(connections, connection)
	}
	return connections
}

// sendWhileAdvancingClock lets every timeout of the server expire until send returns.
func sendWhileAdvancingClock(t *testing.T, server *testserver.Server, send func() testserver.Response) testserver.Response {
	t.Helper()
	responses := make(chan testserver.Response, 1)
	go func() { responses <- send() }()
	testserver.WaitUntil(t, "the request is answered", func() bool {
		server.Clock.Advance(time.Second)
		return len(responses) > 0
	})
	return <-responses
}

func TestEveryFileRouteTimesOutWhileMemberIsAtMemoryLimit(t *testing.T) {
	t.Parallel()
	server, member, detail := startServerWithReport(t)
	draftID := reportclient.CreateDraft(t, member, 1)
	sharePath := "/s/" + path.Base(testserver.Post[openapi.Share](t, member, "/shares", testserver.Object{
		"reportIds": []any{detail.ID}, "expiresInDays": 30, "includeOriginals": true,
	}).URL)
	filePath, pagePath := "/files/"+detail.FileKeys[0], reportclient.BuildPath(detail.ID, "pages", "1")

	startStalledUploads(t, server, member)

	sendWhileAdvancingClock(t, server, func() testserver.Response {
		return reportclient.SendFile(t, member, draftID, 0, memberfixture.BuildReportPDF(""), nil)
	}).RequireError(t, http.StatusServiceUnavailable, "service_unavailable")
	for _, route := range []string{filePath, pagePath, sharePath + filePath, sharePath + pagePath, "/export"} {
		response := sendWhileAdvancingClock(t, server, func() testserver.Response { return member.Send(t, http.MethodGet, route, nil) })
		require.Equal(t, http.StatusServiceUnavailable, response.StatusCode, route)
	}
}

func TestStalledUploadsDoNotBlockAnotherMember(t *testing.T) {
	t.Parallel()
	server, member, detail := startServerWithReport(t)

	startStalledUploads(t, server, server.SignIn(t, "other@example.com"))

	member.Send(t, http.MethodGet, "/files/"+detail.FileKeys[0], nil).RequireStatus(t, http.StatusOK)
}

func TestDisconnectedUploadReleasesItsMemory(t *testing.T) {
	t.Parallel()
	server, member, detail := startServerWithReport(t)
	connections := startStalledUploads(t, server, member)

	require.NoError(t, connections[0].Close())

	member.Send(t, http.MethodGet, "/files/"+detail.FileKeys[0], nil).RequireStatus(t, http.StatusOK)
}
