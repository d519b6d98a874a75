package document_test

import (
	"bytes"
	"image"
	"image/color"
	"image/jpeg"
	"slices"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"terang/server/internal/document"
	"terang/server/test/documentfixture"
)

func renderPage(t *testing.T, data []byte, options document.RenderOptions) *image.NRGBA {
	t.Helper()
	encoded, err := sharedReader.RenderPage(t.Context(), data, options)
	require.NoError(t, err)
	decoded, err := jpeg.Decode(bytes.NewReader(encoded))
	require.NoError(t, err)
	return imaging.Clone(decoded)
}

func TestRenderPageHasTheSizeThatReadPagesReports(t *testing.T) {
	for name, data := range map[string][]byte{
		"PDF":          buildReport(nil, 1),
		"sideways PDF": buildRawPDF(mediaBox+" /Rotate 90", "BT /F1 10 Tf 50 700 Td (Sodium) Tj ET"),
		"small image":  documentfixture.EncodePNG(blankImage),
		"large image":  documentfixture.EncodePNG(imaging.New(3001, 50, color.White)),
	} {
		t.Run(name, func(t *testing.T) {
			page := readFirstPage(t, data)

			rendered := renderPage(t, data, document.RenderOptions{RotationDegrees: page.RotationDegrees})

			assert.Equal(t, image.Pt(page.ImageWidth, page.ImageHeight), rendered.Rect.Size())
		})
	}
}

func TestRenderPageRotatesClockwise(t *testing.T) {
	markedTopLeft := imaging.Paste(blankImage, imaging.New(20, 20, color.Black), image.Point{})

	rendered := renderPage(t, documentfixture.EncodePNG(markedTopLeft), document.RenderOptions{RotationDegrees: 90})

	assert.Less(t, rendered.NRGBAAt(70, 10).R, uint8(30))
}

func TestRenderPageAppliesEXIFOrientation(t *testing.T) {
	const rotateClockwiseSegment = "\xFF\xE1\x00\x22Exif\x00\x00MM\x00\x2A\x00\x00\x00\x08\x00\x01" +
		"\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00\x00\x00\x00\x00"
	photo := slices.Insert(documentfixture.EncodeJPEG(blankImage), 2, []byte(rotateClockwiseSegment)...)

	rendered := renderPage(t, photo, document.RenderOptions{})

	assert.Equal(t, image.Pt(80, 120), rendered.Rect.Size())
}

func TestRenderPageShowsTransparencyAsWhite(t *testing.T) {
	rendered := renderPage(t, documentfixture.EncodePNG(image.NewNRGBA(blankImage.Rect)), document.RenderOptions{})

	assert.Equal(t, color.NRGBA{R: 255, G: 255, B: 255, A: 255}, rendered.NRGBAAt(5, 5))
}

func TestRenderPageRefusesAPageOutsideTheFile(t *testing.T) {
	for name, data := range map[string][]byte{"PDF": buildReport(nil, 1), "PNG": documentfixture.EncodePNG(blankImage)} {
		_, err := sharedReader.RenderPage(t.Context(), data, document.RenderOptions{PageIndex: 1})

		assert.ErrorIs(t, err, document.ErrPageOutOfRange, name)
	}
}
