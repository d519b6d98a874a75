package document_test

import (
	"image"
	"image/color"
	"image/draw"
	"regexp"
	"strings"
	"sync"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"terang/server/internal/document"
	"terang/server/test/documentfixture"
)

var (
	lipidRows = documentfixture.ListScreeningRows()[7:13]
	lipidPDF  = buildReport(lipidRows, 1)
	// renderLipidTable returns the result table of lipidPDF at 2 pixels a point.
	renderLipidTable = sync.OnceValue(func() *image.NRGBA {
		return imaging.Crop(documentfixture.RenderImage(lipidPDF, 1684), image.Rect(60, 310, 1130, 700))
	})
)

func assertLipidRows(t *testing.T, page document.Page) {
	t.Helper()
	text := strings.Join(listLines(page), "\n")
	for _, row := range lipidRows[:5] {
		assert.Regexp(t, regexp.QuoteMeta(row.Name+" "+row.Value)+" .*"+strings.ReplaceAll(regexp.QuoteMeta(row.Range), " ", " ?"), text)
	}
}

func convertToTransparent(source *image.NRGBA) image.Image {
	return imaging.AdjustFunc(source, func(pixel color.NRGBA) color.NRGBA { return color.NRGBA{A: 255 - pixel.G} })
}

func convertToSixteenBits(source *image.NRGBA) image.Image {
	converted := image.NewRGBA64(source.Rect)
	draw.Draw(converted, source.Rect, source, image.Point{}, draw.Src)
	return converted
}

func drawGrid(source *image.NRGBA) image.Image {
	ruled := imaging.Clone(source)
	for y := 73; y <= 361; y += 36 {
		draw.Draw(ruled, image.Rect(36, y, 1035, y+2), image.Black, image.Point{}, draw.Src)
	}
	for _, x := range []int{36, 469, 677, 845, 1034} {
		draw.Draw(ruled, image.Rect(x, 73, x+2, 362), image.Black, image.Point{}, draw.Src)
	}
	return ruled
}

func TestReadPagesReadsScreenshots(t *testing.T) {
	for name, transform := range map[string]func(*image.NRGBA) image.Image{
		"dark mode":   func(source *image.NRGBA) image.Image { return imaging.Invert(source) },
		"transparent": convertToTransparent,
		"16 bits":     convertToSixteenBits,
		"ruled grid":  drawGrid,
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			assertLipidRows(t, readFirstPage(t, documentfixture.EncodePNG(transform(renderLipidTable()))))
		})
	}
}

func TestReadPagesReadsLightPrintOnADarkHeader(t *testing.T) {
	t.Parallel()
	page := readFirstPage(t, documentfixture.EncodePNG(renderLipidTable()))

	assert.Contains(t, listLines(page), "Test Result Flag Unit Reference Range")
}

func TestReadPagesLocatesWordsOnARotatedImage(t *testing.T) {
	t.Parallel()
	for _, rotationDegrees := range []int{90, 180, 270} {
		page := readFirstPage(t, documentfixture.EncodeJPEG(imaging.Rotate(renderLipidTable(), float64(rotationDegrees), color.White)))

		center := findWord(t, page, "1.32").ImageBox.Center()
		assert.Equal(t, rotationDegrees, page.RotationDegrees)
		assert.InDelta(t, 495, center.X*float64(page.ImageWidth), 4)
		assert.InDelta(t, 164, center.Y*float64(page.ImageHeight), 4)
	}
}

func TestReadPagesStraightensAPhoto(t *testing.T) {
	t.Parallel()
	photo := documentfixture.BuildPhoto(lipidPDF, documentfixture.PhotoOptions{
		LongEdgePixels: 2000, SkewDegrees: -7, Keystone: 0.15, Curl: 0.015, Shadow: 0.5, BlurSigma: 0.7, NoiseSigma: 4,
	})

	page := readFirstPage(t, photo)

	assertLipidRows(t, page)
	assert.False(t, page.IsLowResolution)
}

func TestReadPagesRecognizesOnlyTheScannedPagesOfAMixedPDF(t *testing.T) {
	t.Parallel()
	mixedPDF := documentfixture.BuildMixedPDF([]documentfixture.Text{{X: 50, Y: 80, Content: "Cover letter"}}, lipidPDF)

	pages, err := sharedReader.ReadPages(t.Context(), mixedPDF)

	require.NoError(t, err)
	assert.False(t, pages[0].IsRecognized)
	assert.True(t, pages[1].IsRecognized)
	assertLipidRows(t, pages[1])
}

func TestReadPagesReportsLowResolution(t *testing.T) {
	t.Parallel()
	page := readFirstPage(t, documentfixture.EncodePNG(imaging.Resize(renderLipidTable(), 520, 0, imaging.Box)))

	assert.True(t, page.IsLowResolution)
}

func TestReadPagesMarksEveryMisreadNumber(t *testing.T) {
	printedText := strings.Join(listLines(readFirstPage(t, lipidPDF)), " ")
	printedNumbers := numberPattern.FindAllString(printedText, -1)
	for name, degraded := range map[string]image.Image{
		"tiny":    imaging.Resize(renderLipidTable(), 430, 0, imaging.Box),
		"aliased": imaging.Resize(renderLipidTable(), 560, 0, imaging.NearestNeighbor),
		"blurred": imaging.Blur(renderLipidTable(), 2),
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			page := readFirstPage(t, documentfixture.EncodeJPEG(degraded))

			require.NotEmpty(t, page.Words)
			for _, word := range page.Words {
				if !word.IsUncertain && numericWordPattern.MatchString(word.Text) {
					assert.Subset(t, printedNumbers, listNumbers(word.Text))
				}
			}
		})
	}
}

func TestReadPagesFindsNoWordsInAnImageWithoutText(t *testing.T) {
	for name, source := range map[string]image.Image{
		"blank":        blankImage,
		"black":        imaging.New(300, 200, color.Black),
		"one pixel":    imaging.New(1, 1, color.Black),
		"out of focus": imaging.Blur(imaging.Resize(renderLipidTable(), 300, 0, imaging.Box), 8),
	} {
		assert.Empty(t, readFirstPage(t, documentfixture.EncodePNG(source)).Words, name)
	}
}
