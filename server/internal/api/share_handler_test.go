package api_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"terang/server/internal/api/openapi"
	"terang/server/test/reportclient"
	"terang/server/test/testserver"
)

func TestCreateShareReturnsActiveLinkWithoutOriginals(t *testing.T) {
	t.Parallel()
	_, member, reportID := startShareServer(t)

	link := testserver.Post[openapi.Share](t, member, "/shares", testserver.Object{"reportIds": []uuid.UUID{reportID}, "expiresInDays": 7})

	assert.Equal(t, openapi.Share{
		ID: link.ID, URL: link.URL, Status: openapi.ShareStatusActive, ReportIds: []uuid.UUID{reportID},
		CreatedAt: testserver.StartTime, ExpiresAt: testserver.StartTime.AddDate(0, 0, 7),
	}, link)
}

func TestEachShareHasDistinctTokenOf130Bits(t *testing.T) {
	t.Parallel()
	server, member, reportID := startShareServer(t)

	first, second := createShare(t, member, reportID), createShare(t, member, reportID)

	assert.Regexp(t, "^"+server.URL+"/s/[A-Z2-7]{26,}$", first.URL)
	assert.NotEqual(t, first.URL, second.URL)
}

func TestConcurrentRepeatsOfRequestCreateOneShare(t *testing.T) {
	t.Parallel()
	_, member, reportID := startShareServer(t)
	body := testserver.Object{"requestId": uuid.New(), "reportIds": []uuid.UUID{reportID}, "expiresInDays": 1}

	statusCounts := testserver.SendInParallel(4, func() testserver.Response { return member.Send(t, http.MethodPost, "/shares", body) })

	assert.Equal(t, map[int]int{http.StatusCreated: 4}, statusCounts)
	assert.Equal(t, []openapi.Share{testserver.Post[openapi.Share](t, member, "/shares", body)}, listShares(t, member))
}

func TestCreateShareIgnoresRepeatedReportID(t *testing.T) {
	t.Parallel()
	_, member, reportID := startShareServer(t)

	assert.Equal(t, []uuid.UUID{reportID}, createShare(t, member, reportID, reportID).ReportIds)
}

func TestCreateShareRefusesDraftOrUnknownReport(t *testing.T) {
	t.Parallel()
	_, member, reportID := startShareServer(t)

	for _, invalidID := range []uuid.UUID{reportclient.CreateDraft(t, member, 1), uuid.New()} {
		member.Send(t, http.MethodPost, "/shares", testserver.Object{"reportIds": []uuid.UUID{reportID, invalidID}, "expiresInDays": 1}).
			RequireError(t, http.StatusNotFound, "not_found")
	}

	assert.Empty(t, listShares(t, member))
}

func TestCreateShareRefusesUnlistedExpiry(t *testing.T) {
	t.Parallel()
	_, member, reportID := startShareServer(t)

	for _, dayCount := range []int{0, 2, 365} {
		member.Send(t, http.MethodPost, "/shares", testserver.Object{"reportIds": []uuid.UUID{reportID}, "expiresInDays": dayCount}).
			RequireError(t, http.StatusBadRequest, "invalid_request")
	}
}

func TestListSharesReturnsNewestFirst(t *testing.T) {
	t.Parallel()
	server, member, reportID := startShareServer(t)
	older := createShare(t, member, reportID)
	server.Clock.Advance(time.Minute)
	newer := createShare(t, member, reportID)

	assert.Equal(t, []openapi.Share{newer, older}, listShares(t, member))
}

func TestOpeningPageRecordsLastOpenedTime(t *testing.T) {
	t.Parallel()
	server, member, reportID := startShareServer(t)
	link := createShare(t, member, reportID)
	server.Clock.Advance(time.Hour)

	readSharePage(t, server, link)

	assert.Equal(t, new(testserver.StartTime.Add(time.Hour)), listShares(t, member)[0].LastOpenedAt)
}

func TestShareExpiresExactlyAtExpiryTime(t *testing.T) {
	t.Parallel()
	server, member, reportID := startShareServer(t)
	createShare(t, member, reportID)

	server.Clock.Advance(24*time.Hour - time.Second)
	assert.Equal(t, openapi.ShareStatusActive, listShares(t, member)[0].Status)

	server.Clock.Advance(time.Second)
	assert.Equal(t, openapi.ShareStatusExpired, listShares(t, member)[0].Status)
}

func TestRevokeShareChangesOnlyThatShare(t *testing.T) {
	t.Parallel()
	_, member, reportID := startShareServer(t)
	revoked, active := createShare(t, member, reportID), createShare(t, member, reportID)

	testserver.Delete(t, member, "/shares/"+revoked.ID.String())

	revoked.Status, revoked.Revoked = openapi.ShareStatusRevoked, true
	assert.ElementsMatch(t, []openapi.Share{revoked, active}, listShares(t, member))
}

func TestRevokeShareIsIdempotent(t *testing.T) {
	t.Parallel()
	_, member, reportID := startShareServer(t)
	path := "/shares/" + createShare(t, member, reportID).ID.String()
	testserver.Delete(t, member, path)

	member.Send(t, http.MethodDelete, path, nil).RequireStatus(t, http.StatusNoContent)
}

func TestDeletingLastReportRevokesShare(t *testing.T) {
	t.Parallel()
	_, member, reportID := startShareServer(t)
	createShare(t, member, reportID)

	testserver.Delete(t, member, reportclient.BuildPath(reportID))

	link := listShares(t, member)[0]
	assert.Equal(t, openapi.ShareStatusRevoked, link.Status)
	assert.Empty(t, link.ReportIds)
}

func TestDeleteAccountRemovesSharesBeforePurge(t *testing.T) {
	t.Parallel()
	server, member, reportID := startShareServer(t, testserver.WithoutWorkers)
	createShare(t, member, reportID)

	testserver.Delete(t, member, "/account")

	assert.Zero(t, server.CountRows(t, "shares", "user_id = ?", member.User.ID))
}
