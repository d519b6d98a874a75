package document_test

import (
	"encoding/binary"
	"hash/crc32"
	"image"
	"image/color"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"terang/server/internal/document"
	"terang/server/test/documentfixture"
)

const password = "14031985"

var (
	blankImage = imaging.New(120, 80, color.White)
	lockedPDF  = documentfixture.BuildLabReportPDF(documentfixture.LabReport{PageCount: 3, Password: password})
)

// buildPNGHeader returns a PNG like source whose header declares another size.
func buildPNGHeader(source image.Image, width, height uint32) []byte {
	data := documentfixture.EncodePNG(source)
	binary.BigEndian.PutUint32(data[16:], width)
	binary.BigEndian.PutUint32(data[20:], height)
	binary.BigEndian.PutUint32(data[29:], crc32.ChecksumIEEE(data[12:29]))
	return data
}

func truncateFile(data []byte) []byte {
	return data[:len(data)*9/10]
}

func TestInspectFileDescribesSupportedFiles(t *testing.T) {
	for name, testCase := range map[string]struct {
		data         []byte
		expectedInfo document.FileInfo
	}{
		"PDF":                {buildReport(nil, 12), document.FileInfo{ContentType: "application/pdf", PageCount: 12}},
		"PDF after a prefix": {slices.Concat([]byte("\xEF\xBB\xBF\r\n"), buildReport(nil, 1)), document.FileInfo{ContentType: "application/pdf", PageCount: 1}},
		"locked PDF":         {lockedPDF, document.FileInfo{ContentType: "application/pdf", PageCount: 3, IsLocked: true}},
		"JPEG":               {documentfixture.EncodeJPEG(blankImage), document.FileInfo{ContentType: "image/jpeg", PageCount: 1}},
		"PNG":                {documentfixture.EncodePNG(blankImage), document.FileInfo{ContentType: "image/png", PageCount: 1}},
	} {
		t.Run(name, func(t *testing.T) {
			info, err := sharedReader.InspectFile(t.Context(), testCase.data, password)

			require.NoError(t, err)
			assert.Equal(t, testCase.expectedInfo, info)
		})
	}
}

func TestInspectFileRefusesBadFiles(t *testing.T) {
	for name, testCase := range map[string]struct {
		data          []byte
		expectedError error
	}{
		"empty":               {nil, document.ErrDamagedFile},
		"web page":            {[]byte("<html><body>Session expired</body></html>"), document.ErrUnsupportedType},
		"GIF":                 {[]byte("GIF89a\x01\x00\x01\x00"), document.ErrUnsupportedType},
		"PDF header only":     {[]byte("%PDF-1.7\n%%EOF"), document.ErrDamagedFile},
		"truncated PDF":       {truncateFile(buildReport(nil, 2)), document.ErrDamagedFile},
		"truncated JPEG":      {truncateFile(documentfixture.EncodeJPEG(blankImage)), document.ErrDamagedFile},
		"truncated PNG":       {truncateFile(documentfixture.EncodePNG(blankImage)), document.ErrDamagedFile},
		"too many pixels":     {buildPNGHeader(blankImage, 20_000, 20_000), document.ErrDimensionsTooLarge},
		"too long an edge":    {buildPNGHeader(blankImage, 10, document.MaxImageEdgePixels+1), document.ErrDimensionsTooLarge},
		"too large at 16 bit": {buildPNGHeader(image.NewNRGBA64(blankImage.Rect), 7000, 7000), document.ErrDimensionsTooLarge},
		"too large a page":    {buildRawPDF("/MediaBox [0 0 14401 800]", ""), document.ErrDimensionsTooLarge},
		"locked PDF":          {lockedPDF, document.ErrPasswordRequired},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := sharedReader.InspectFile(t.Context(), testCase.data, "")

			assert.ErrorIs(t, err, testCase.expectedError)
		})
	}
}

func TestInspectFileRefusesAnIncorrectPassword(t *testing.T) {
	_, err := sharedReader.InspectFile(t.Context(), lockedPDF, "incorrect")

	assert.ErrorIs(t, err, document.ErrPasswordIncorrect)
}

func TestInspectFileAcceptsAFiftyMegapixelPhoto(t *testing.T) {
	t.Parallel()
	photo := documentfixture.EncodeJPEG(image.NewGray(image.Rect(0, 0, 8160, 6144)))

	_, err := sharedReader.InspectFile(t.Context(), photo, "")

	assert.NoError(t, err)
}

func TestRenderPageStopsAtThePDFTimeout(t *testing.T) {
	reader := createReader(t, document.Options{PDFTimeout: 50 * time.Millisecond})
	slowPDF := buildRawPDF(mediaBox, strings.Repeat("0 0 m 300 800 l 600 0 l f ", 20_000))

	_, err := reader.RenderPage(t.Context(), slowPDF, document.RenderOptions{})

	assert.ErrorIs(t, err, document.ErrDamagedFile)
}

func TestCopyPagesReturnsTheChosenPagesUnlocked(t *testing.T) {
	copied, err := sharedReader.CopyPages(t.Context(), lockedPDF, password, []int{3, 1})
	require.NoError(t, err)

	pages, err := sharedReader.ReadPages(t.Context(), copied)

	require.NoError(t, err)
	require.Len(t, pages, 2)
	assert.Contains(t, strings.Join(listLines(pages[0]), "\n"), "Page 3 of 3")
	assert.Contains(t, strings.Join(listLines(pages[1]), "\n"), "Page 1 of 3")
}

func TestCopyPagesCopiesEveryPageByDefault(t *testing.T) {
	copied, err := sharedReader.CopyPages(t.Context(), lockedPDF, password, nil)
	require.NoError(t, err)

	info, err := sharedReader.InspectFile(t.Context(), copied, "")

	require.NoError(t, err)
	assert.Equal(t, 3, info.PageCount)
}

func TestCopyPagesRefusesAPageOutsideTheFile(t *testing.T) {
	for _, pageNumber := range []int{0, 4} {
		_, err := sharedReader.CopyPages(t.Context(), lockedPDF, password, []int{pageNumber})

		assert.ErrorIs(t, err, document.ErrPageOutOfRange, "pageNumber %d", pageNumber)
	}
}
