package raster_test

import (
	"image"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gonum.org/v1/gonum/stat"
	"pgregory.net/rapid"

	"terang/server/internal/document/geometry"
	"terang/server/internal/document/raster"
)

func drawImage(t *rapid.T) *image.Gray {
	source := image.NewGray(image.Rect(0, 0, rapid.IntRange(1, 14).Draw(t, "width"), rapid.IntRange(1, 14).Draw(t, "height")))
	source.Pix = rapid.SliceOfN(rapid.Uint8(), len(source.Pix), len(source.Pix)).Draw(t, "pixels")
	return source
}

// listWindow returns the levels within radius of the pixel at index, repeating the image's edges.
func listWindow(source *image.Gray, index, radius int) []float64 {
	var levels []float64
	for y := index/source.Stride - radius; y <= index/source.Stride+radius; y++ {
		for x := index%source.Stride - radius; x <= index%source.Stride+radius; x++ {
			levels = append(levels, float64(raster.SelectRow(source, y)[min(max(x, 0), source.Stride-1)]))
		}
	}
	return levels
}

func TestDilateReturnsTheWindowMaximum(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		source, radius := drawImage(t), rapid.IntRange(0, 9).Draw(t, "radius")

		for index, level := range raster.Dilate(source, radius).Pix {
			require.Equal(t, slices.Max(listWindow(source, index, radius)), float64(level))
		}
	})
}

func TestBlurReturnsTheWindowMean(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		source, radius := drawImage(t), rapid.IntRange(0, 9).Draw(t, "radius")

		for index, level := range raster.Blur(source, radius).Pix {
			require.InDelta(t, stat.Mean(listWindow(source, index, radius), nil), level, 0.51)
		}
	})
}

func TestFindComponentsJoinsDiagonalNeighbours(t *testing.T) {
	mask := &image.Gray{Stride: 7, Rect: image.Rect(0, 0, 7, 3), Pix: []uint8{
		1, 0, 0, 0, 1, 0, 1,
		0, 1, 0, 1, 0, 0, 1,
		0, 0, 1, 0, 0, 0, 0,
	}}

	components := raster.FindComponents(mask)

	require.Len(t, components, 2)
	assert.Equal(t, image.Rect(0, 0, 5, 3), components[0].Bounds)
	assert.Equal(t, 5, components[0].Area)
	assert.Equal(t, image.Rect(6, 0, 7, 2), components[1].Bounds)
}

func TestWarpSamplesTheMappedPosition(t *testing.T) {
	source := image.NewGray(image.Rect(0, 0, 60, 60))
	source.Pix[source.PixOffset(45, 40)] = 200
	shift := func(point geometry.Point) geometry.Point { return geometry.Point{X: point.X + 10, Y: point.Y + 5} }

	for _, sample := range []raster.Sampler{raster.SampleBilinear, raster.SampleBicubic} {
		assert.Equal(t, uint8(200), raster.Warp(source, image.Pt(40, 40), shift, sample).GrayAt(35, 35).Y)
	}
}
