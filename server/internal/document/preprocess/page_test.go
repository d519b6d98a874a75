package preprocess_test

import (
	"image"
	"image/draw"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"terang/server/internal/document/preprocess"
)

// drawRectangles paints a white image with one rectangle for each five bytes of recipe.
func drawRectangles(recipe []byte) *image.Gray {
	gray := image.NewGray(image.Rect(0, 0, 255, 201))
	draw.Draw(gray, gray.Rect, image.White, image.Point{}, draw.Src)
	for fields := range slices.Chunk(recipe[:len(recipe)/5*5], 5) {
		bounds := image.Rect(0, 0, 1+int(fields[2]%24), 1+int(fields[3]%24)).Add(image.Pt(int(fields[0]), int(fields[1]))).Intersect(gray.Rect)
		for y := bounds.Min.Y; y < bounds.Max.Y; y++ {
			copy(gray.Pix[gray.PixOffset(bounds.Min.X, y):], slices.Repeat(fields[4:], bounds.Dx()))
		}
	}
	return gray
}

func FuzzStraightenKeepsRunsInsideTheImage(f *testing.F) {
	var row, grid []byte
	for index := range byte(60) {
		row = append(row, index%20*12, 0, 7, 11, 0)
		grid = append(grid, 20+index%12*10, 20+index/12*25+index%12, 6, 8+index%3*2, index)
	}
	f.Add(row, false)
	f.Add(grid, true)
	f.Fuzz(func(t *testing.T, recipe []byte, isFlipped bool) {
		sheet, hasText := preprocess.AnalyzeImage(drawRectangles(recipe))
		if !hasText {
			t.Skip("recipe draws too few glyphs")
		}
		page := sheet.Straighten(isFlipped)
		for _, run := range page.Runs {
			box := page.MapToImage(run.Box)
			require.True(t, box.X >= 0 && box.Y >= 0 && box.Right() <= 1 && box.Bottom() <= 1, "box %v", box)
			require.NotEmpty(t, page.CropRun(run, preprocess.CropStyle{TextHeightPixels: 30, Stretch: 1, Gamma: 1}).Image.Pix)
		}
	})
}
