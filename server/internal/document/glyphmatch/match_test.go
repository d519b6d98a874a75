package glyphmatch_test

import (
	"image"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/image/font"
	"golang.org/x/image/font/gofont/goregular"
	"golang.org/x/image/font/opentype"
	"golang.org/x/image/math/fixed"

	"terang/server/internal/document/geometry"
	"terang/server/internal/document/glyphmatch"
	"terang/server/internal/document/raster"
)

var pageNumbers = []string{"14.2", "4.87", "43.1", "88", "29.2", "6.4", "257", "5.71", "1.32", "3.9-6.0", "150-400", "0.96", "103", "<5.20"}

// drawSample prints printedText in a typeface with slashed zeros and labels it ocrText.
func drawSample(face font.Face, printedText, ocrText string) glyphmatch.Sample {
	const baseline, textHeight = 36, 24
	ink := image.NewGray(image.Rect(0, 0, 180, 50))
	drawer := font.Drawer{Dst: ink, Src: image.White, Face: face, Dot: fixed.P(12, baseline)}
	convertPoint := func(point fixed.Point26_6) geometry.Point {
		return geometry.Point{X: float64(point.X) / 64, Y: float64(point.Y) / 64}
	}
	var shapes []geometry.Box
	for _, character := range printedText {
		bounds, _ := drawer.BoundString(string(character))
		shapes = append(shapes, geometry.EnclosePoints(convertPoint(bounds.Min), convertPoint(bounds.Max)))
		drawer.DrawString(string(character))
	}
	return glyphmatch.Sample{
		Text: ocrText, Ink: raster.Blur(ink, 1), Left: shapes[0].X, Right: shapes[len(shapes)-1].Right(),
		Baseline: baseline, TextHeight: textHeight, Shapes: shapes, PrintSize: textHeight,
	}
}

// matchOnPage matches one word on a page whose other numbers were read correctly.
func matchOnPage(t *testing.T, printedText, ocrText string) glyphmatch.Match {
	t.Helper()
	typeface, err := opentype.Parse(goregular.TTF)
	require.NoError(t, err)
	face, err := opentype.NewFace(typeface, &opentype.FaceOptions{Size: 32, DPI: 72})
	require.NoError(t, err)
	samples := []glyphmatch.Sample{drawSample(face, printedText, ocrText)}
	for _, number := range pageNumbers {
		samples = append(samples, drawSample(face, number, number))
	}
	return glyphmatch.TrainModel(samples).MatchSample(0)
}

func TestMatchSampleConfirmsACorrectReading(t *testing.T) {
	match := matchOnPage(t, "80.5", "80.5")

	assert.Equal(t, "80.5", match.Text)
	assert.Greater(t, match.OCRCorrelation, 0.9)
	assert.False(t, match.HasUnexplainedInk)
	assert.False(t, match.HasFaintSeparators)
}

func TestMatchSampleRecoversThePrintedText(t *testing.T) {
	for name, testCase := range map[string]struct{ printedText, ocrText string }{
		"lost decimal point":     {"4.6", "46"},
		"slashed zero":           {"0.39", "8.39"},
		"doubled digit":          {"147", "4147"},
		"lost comparator":        {"<0.1", "0.1"},
		"lost dash":              {"2-4", "24"},
		"comparator read as a 2": {"≥60", "260"},
		"arrow read as a 1":      {"35↓", "351"},
	} {
		t.Run(name, func(t *testing.T) {
			match := matchOnPage(t, testCase.printedText, testCase.ocrText)

			assert.Equal(t, testCase.printedText, match.Text)
			assert.Greater(t, match.Margin, 1.0)
		})
	}
}
