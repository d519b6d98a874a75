package app_test

import (
	"fmt"
	"net/http"
	"net/url"
	"path"
	"regexp"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"terang/server/internal/api/openapi"
	"terang/server/test/memberfixture"
	"terang/server/test/reportclient"
	"terang/server/test/testserver"
)

// malformedJSONText is a JSON string with a NUL, an invalid UTF-8 byte and an unpaired surrogate.
// PostgreSQL refuses all three as text.
const malformedJSONText = `"a\u0000b` + "\xff" + `\ud800"`

var pathParameterPattern = regexp.MustCompile(`\{\w+\}`)

func sendMalformedText(t *testing.T, member *testserver.Client, method, route, bodyFormat string) testserver.Response {
	t.Helper()
	body := strings.NewReader(fmt.Sprintf(bodyFormat, malformedJSONText))
	return member.SendRequest(t, member.NewRequest(t, method, route, "application/json", body))
}

func TestNULOrInvalidUTF8InParameterIsClientError(t *testing.T) {
	t.Parallel()
	member := testserver.Start(t).SignIn(t, "member@example.com")
	spec, err := openapi.GetSpec()
	require.NoError(t, err)
	routes := []string{"GET /s/{token}", "GET /s/{token}/files/{key}", "GET /assets/{name}", "GET /metrics?metric={metric}", "GET /metrics?from={date}"}
	for pattern, pathItem := range spec.Paths.Map() {
		for method := range pathItem.Operations() {
			if pathParameterPattern.MatchString(pattern) {
				routes = append(routes, method+" "+pattern)
			}
		}
	}

	for _, route := range routes {
		for _, value := range []string{"a%00", "a%FF"} {
			method, target, _ := strings.Cut(pathParameterPattern.ReplaceAllString(route, value), " ")
			status := member.Send(t, method, target, testserver.Object{}).StatusCode
			assert.Contains(t, []int{http.StatusBadRequest, http.StatusNotFound}, status, "%s %s", method, target)
		}
	}
}

func TestNULOrInvalidUTF8InTextLeavesEveryRecordReadable(t *testing.T) {
	t.Parallel()
	member := testserver.Start(t).SignIn(t, "member@example.com")
	records := memberfixture.CreateRecords(t, member)
	link := testserver.Get[openapi.ShareList](t, member, "/shares").Items[0]
	reportPath := reportclient.BuildPath(link.ReportIds[0])

	for _, request := range []struct{ method, route, bodyFormat string }{
		{http.MethodPatch, reportPath, `{"title": %s}`},
		{http.MethodPost, reportPath + "/rows", `{"biomarkerCode": "sodium", "value": 140, "unit": %s}`},
		{http.MethodPost, reportPath + "/rows", `{"biomarkerCode": "hbsag", "valueText": %s, "unit": ""}`},
		{http.MethodPost, "/family", `{"relation": "parent", "condition": %s}`},
		{http.MethodPost, "/chat", `{"text": %s}`},
	} {
		testserver.Decode[any](t, sendMalformedText(t, member, request.method, request.route, request.bodyFormat))
	}

	bodiesByPath := records.ReadAll(t, member)
	for _, route := range []string{reportPath, "/family", "/chat", "/s/" + path.Base(link.URL)} {
		assert.True(t, utf8.ValidString(bodiesByPath[route]), route)
		assert.Zero(t, strings.Count(bodiesByPath[route], "\x00"), route)
	}
}

func TestReportTitleReplacesNULAndInvalidUTF8(t *testing.T) {
	t.Parallel()
	member := testserver.Start(t).SignIn(t, "member@example.com")

	response := sendMalformedText(t, member, http.MethodPost, "/reports", `{"type": "blood", "fileCount": 1, "title": %s}`)

	assert.Equal(t, "a b\uFFFD\uFFFD", testserver.Decode[openapi.Report](t, response).Title)
}

func TestNULOrInvalidUTF8InPDFPasswordIsIncorrectPassword(t *testing.T) {
	t.Parallel()
	member := testserver.Start(t).SignIn(t, "member@example.com")
	draftID := reportclient.CreateDraft(t, member, 1)

	for _, password := range []string{"\x00", "a\x00b", "a\xff"} {
		reportclient.SendFile(t, member, draftID, 0, memberfixture.BuildReportPDF("secret"), url.Values{"password": {password}}).
			RequireError(t, http.StatusUnprocessableEntity, "password_incorrect")
	}
}
