package api_test

import (
	"net/http"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"terang/server/internal/api/openapi"
	"terang/server/test/reportclient"
	"terang/server/test/testserver"
)

func TestStatusEventsReachASocketOnAnotherProcess(t *testing.T) {
	t.Parallel()
	server, member := startReportServer(t)
	stream := reportclient.OpenEventStream(t, server.StartPeer(t, testserver.WithoutWorkers).URL, member.Token)

	reportID := reportclient.Submit(t, member, buildBloodTestPDF())

	assert.Equal(t, openapi.ReportEvent{ReportID: reportID, Status: "processing"}, stream.ReadEvent(t))
	assert.Equal(t, openapi.ReportEvent{ReportID: reportID, Status: "ready"}, stream.ReadEvent(t))
}

func TestSocketReceivesNoEventOfAnotherMember(t *testing.T) {
	t.Parallel()
	server, member := startReportServer(t, testserver.WithoutWorkers)
	stream := reportclient.OpenEventStream(t, server.URL, member.Token)

	reportclient.Submit(t, server.SignIn(t, "second@example.com"), buildBloodTestPDF())
	reportID := reportclient.Submit(t, member, buildBloodTestPDF())

	assert.Equal(t, reportID, stream.ReadEvent(t).ReportID)
}

func TestSocketClosesOnInvalidToken(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	reportclient.OpenEventStream(t, server.URL, "not a token").RequireClosure(t, websocket.ClosePolicyViolation)
}

func TestSocketOfARevokedSessionClosesInsteadOfReceivingAnEvent(t *testing.T) {
	t.Parallel()
	server, member := startReportServer(t, testserver.WithoutWorkers)
	stream := reportclient.OpenEventStream(t, server.URL, member.Token)
	reportclient.Submit(t, member, buildBloodTestPDF())
	stream.ReadEvent(t)

	member.Send(t, http.MethodPost, "/auth/signout", nil).RequireStatus(t, http.StatusNoContent)
	server.StartPeer(t)

	stream.RequireClosure(t, websocket.ClosePolicyViolation)
}

func TestSocketClosesWhenTheServerStops(t *testing.T) {
	t.Parallel()
	server, member := startReportServer(t)
	stream := reportclient.OpenEventStream(t, server.URL, member.Token)

	server.Stop()

	stream.RequireClosure(t, websocket.CloseGoingAway)
}

func TestEventsResumeAfterTheListenerConnectionDrops(t *testing.T) {
	t.Parallel()
	const isListener = "datname = current_database() AND query = 'LISTEN report_status' AND state = 'idle'"
	server, member := startReportServer(t, testserver.WithoutWorkers)
	stream := reportclient.OpenEventStream(t, server.URL, member.Token)
	var backendID int
	require.NoError(t, server.DB.Raw("SELECT pid FROM pg_stat_activity WHERE "+isListener).Row().Scan(&backendID))

	require.NoError(t, server.DB.Exec("SELECT pg_terminate_backend(?)", backendID).Error)
	testserver.WaitUntil(t, "the listener has reconnected", func() bool {
		return server.CountRows(t, "pg_stat_activity", isListener+" AND pid <> ?", backendID) == 1
	})

	reportID := reportclient.Submit(t, member, buildBloodTestPDF())
	assert.Equal(t, reportID, stream.ReadEvent(t).ReportID)
}

func TestEventsRouteRefusesAPlainRequest(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).NewClient("")

	client.Send(t, http.MethodGet, "/events", nil).RequireError(t, http.StatusBadRequest, "invalid_request")
}
