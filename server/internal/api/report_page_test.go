package api_test

import (
	"bytes"
	"image"
	"image/jpeg"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"terang/server/test/documentfixture"
	"terang/server/test/reportclient"
	"terang/server/test/testserver"
)

func getPageImage(tb testing.TB, member *testserver.Client, reportID uuid.UUID, pageNumberAndQuery string) []byte {
	tb.Helper()
	response := member.Send(tb, http.MethodGet, reportclient.BuildPath(reportID, "pages", pageNumberAndQuery), nil)
	response.RequireStatus(tb, http.StatusOK)
	return response.Body
}

func decodeJPEGSize(t *testing.T, data []byte) image.Point {
	t.Helper()
	config, err := jpeg.DecodeConfig(bytes.NewReader(data))
	require.NoError(t, err)
	return image.Pt(config.Width, config.Height)
}

func TestPageImageHasTheRequestedSize(t *testing.T) {
	t.Parallel()
	_, member := startReportServer(t)
	detail := reportclient.Upload(t, member, buildBloodTestPDF())

	assert.Equal(t, 480, decodeJPEGSize(t, getPageImage(t, member, detail.ID, "1?size=thumbnail")).Y)
	assert.Equal(t, image.Pt(detail.Pages[0].Width, detail.Pages[0].Height), decodeJPEGSize(t, getPageImage(t, member, detail.ID, "1")))
}

func TestPagesAreNumberedAcrossFiles(t *testing.T) {
	t.Parallel()
	_, member := startReportServer(t)
	singleFileID := reportclient.Submit(t, member, buildScreeningPDF(1))
	twoFileID := reportclient.Submit(t, member, buildBloodTestPDF(), buildScreeningPDF(1))

	assert.Equal(t, getPageImage(t, member, singleFileID, "1?size=thumbnail"), getPageImage(t, member, twoFileID, "3?size=thumbnail"))
	member.Send(t, http.MethodGet, reportclient.BuildPath(twoFileID, "pages", "4"), nil).RequireError(t, http.StatusNotFound, "not_found")
}

func TestRepeatedPageViewIsNotRenderedAgain(t *testing.T) {
	t.Parallel()
	server, member := startReportServer(t)
	reportID := reportclient.Upload(t, member, buildBloodTestPDF()).ID
	expected := getPageImage(t, member, reportID, "1?size=thumbnail")
	for key := range server.ReadStoredFiles(t) {
		if !strings.Contains(key, "/page-") {
			require.NoError(t, server.Store.DeleteFile(t.Context(), key))
		}
	}

	assert.Equal(t, expected, getPageImage(t, member, reportID, "1?size=thumbnail"))
}

func TestSidewaysPhotoIsServedUprightOnceExtracted(t *testing.T) {
	t.Parallel()
	server, member := startReportServer(t, testserver.WithoutWorkers)
	photo := documentfixture.BuildPhoto(buildScreeningPDF(1), documentfixture.PhotoOptions{RotationDegrees: 90, LongEdgePixels: 1800})
	reportID := reportclient.Submit(t, member, photo)
	sizeWhileProcessing := decodeJPEGSize(t, getPageImage(t, member, reportID, "1?size=thumbnail"))

	server.StartPeer(t)
	reportclient.WaitForExtraction(t, member, reportID)

	expectedSize := image.Pt(sizeWhileProcessing.Y, sizeWhileProcessing.X)
	assert.Equal(t, expectedSize, decodeJPEGSize(t, getPageImage(t, member, reportID, "1?size=thumbnail")))
}

func TestUnknownFileKeyIsNotFound(t *testing.T) {
	t.Parallel()
	_, member := startReportServer(t)
	reportID := reportclient.Submit(t, member, buildBloodTestPDF())

	for _, key := range []string{"original", reportID.String(), reportID.String() + "_" + uuid.NewString()} {
		member.Send(t, http.MethodGet, "/files/"+key, nil).RequireError(t, http.StatusNotFound, "not_found")
	}
}
