package api_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"terang/server/internal/api/openapi"
	"terang/server/test/memberfixture"
	"terang/server/test/reportclient"
	"terang/server/test/reportfixture"
	"terang/server/test/testserver"
)

// validBodiesByOperation lets each request pass validation and reach the ownership check.
var validBodiesByOperation = map[string]any{
	"updateReport":       testserver.Object{"title": "Renamed"},
	"createResultRow":    testserver.Object{"biomarkerCode": "sodium", "value": 140, "unit": "mmol/L"},
	"updateResultRow":    testserver.Object{"refHigh": 999},
	"updateSpark":        testserver.Object{"dismissed": true},
	"updateFamilyMember": testserver.Object{"condition": "Gout"},
	"updateConnection":   testserver.Object{"status": "expired"},
}

type specRoute struct{ operationID, method, path string }

// listSessionRoutes returns every operation of openapi.yaml that requires a session.
func listSessionRoutes(t *testing.T) []specRoute {
	t.Helper()
	spec, err := openapi3.NewLoader().LoadFromFile("../../openapi.yaml")
	require.NoError(t, err)
	var routes []specRoute
	for path, pathItem := range spec.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			if operation.Security == nil {
				routes = append(routes, specRoute{operation.OperationID, method, path})
			}
		}
	}
	require.NotEmpty(t, routes)
	return routes
}

func getFirstItemID(t *testing.T, member *testserver.Client, path string) string {
	t.Helper()
	items := testserver.Get[struct{ Items []struct{ ID string } }](t, member, path).Items
	require.NotEmpty(t, items, path)
	return items[0].ID
}

// fillPathParameters replaces each parameter of pattern with an identifier of owner's records.
func fillPathParameters(t *testing.T, owner *testserver.Client, pattern string) string {
	t.Helper()
	segments := strings.Split(pattern, "/")
	for index, segment := range segments {
		switch segment {
		case "{id}", "{rowId}":
			segments[index] = getFirstItemID(t, owner, strings.Join(segments[:index], "/"))
		case "{key}":
			segments[index] = listReports(t, owner)[0].FileKeys[0]
		case "{pageNumber}":
			segments[index] = "1"
		case "{biomarkerCode}":
			segments[index] = "ldl_cholesterol"
		}
	}
	path := strings.Join(segments, "/")
	require.NotContains(t, path, "{", "a path parameter has no value")
	return path
}

func TestEveryRouteRefusesAnotherMembersIDs(t *testing.T) {
	t.Parallel()
	server, owner := startReportServer(t)
	records := memberfixture.CreateRecords(t, owner)
	expected := records.ReadAll(t, owner)
	second := server.SignIn(t, "second@example.com")

	for _, route := range listSessionRoutes(t) {
		if !strings.Contains(route.path, "{") {
			continue
		}
		t.Run(route.operationID, func(t *testing.T) {
			var response testserver.Response
			if route.operationID == "uploadReportFile" {
				response = reportclient.SendFile(t, second, reportclient.CreateDraft(t, owner, 1), 0, buildBloodTestPDF(), nil)
			} else {
				response = second.Send(t, route.method, fillPathParameters(t, owner, route.path), validBodiesByOperation[route.operationID])
			}
			response.RequireError(t, http.StatusNotFound, "not_found")
		})
	}

	assert.Equal(t, expected, records.ReadAll(t, owner))
}

func TestEveryCollectionIsUnaffectedByAnotherMembersRecords(t *testing.T) {
	t.Parallel()
	server, owner := startReportServer(t)
	second := server.SignIn(t, "second@example.com")
	var collections memberfixture.Records
	for _, route := range listSessionRoutes(t) {
		if route.method == http.MethodGet && !strings.Contains(route.path, "{") {
			collections.Paths = append(collections.Paths, route.path)
		}
	}
	expected := collections.ReadAll(t, second)

	memberfixture.CreateRecords(t, owner)

	assert.Equal(t, expected, collections.ReadAll(t, second))
}

func TestCreateShareRefusesAnotherMembersReport(t *testing.T) {
	t.Parallel()
	server, _, reportID := startShareServer(t)

	server.SignIn(t, "second@example.com").
		Send(t, http.MethodPost, "/shares", testserver.Object{"reportIds": []uuid.UUID{reportID}, "expiresInDays": 1}).
		RequireError(t, http.StatusNotFound, "not_found")
}

func TestShareTokenRefusesAnotherMembersOriginals(t *testing.T) {
	t.Parallel()
	server, owner := startReportServer(t)
	detail := reportclient.Upload(t, owner, buildBloodTestPDF())
	createShareWithOriginals(t, owner, detail.ID)
	second := server.SignIn(t, "second@example.com")
	secondReport := storeReportWithRows(t, server, second, bloodTestDate, reportfixture.NewRow("sodium", 140, "mmol/L"))

	assertLinkUnavailable(t, server, createShareWithOriginals(t, second, secondReport.ID), listOriginalSubpaths(detail)...)
}

func TestAnotherMembersChatCursorSelectsNoMessage(t *testing.T) {
	t.Parallel()
	server, owner := startReportServer(t)
	reply := testserver.Post[openapi.ChatMessage](t, owner, "/chat", testserver.Object{"text": "What is LDL?"})

	page := testserver.Get[struct{ Items []openapi.ChatMessage }](t, server.SignIn(t, "second@example.com"), "/chat?cursor="+reply.ID.String())

	assert.Empty(t, page.Items)
}
