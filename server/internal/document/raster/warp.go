package raster

import (
	"image"
	"math"

	"github.com/disintegration/imaging"

	"terang/server/internal/document/geometry"
)

// meshCellPixels is the spacing at which Warp evaluates its mapping. It interpolates in between.
const meshCellPixels = 32

// Sampler returns the level of source at a position where pixel centres are whole numbers, or 0
// outside the image.
type Sampler func(source *image.Gray, x, y float64) uint8

// Warp returns an image of the given size in which each position shows source at mapToSource of
// that position. The mapping must be smooth.
func Warp(source *image.Gray, size image.Point, mapToSource func(geometry.Point) geometry.Point, sample Sampler) *image.Gray {
	warped := image.NewGray(image.Rectangle{Max: size})
	mapMeshRow := func(y int) []geometry.Point {
		nodes := make([]geometry.Point, size.X/meshCellPixels+2)
		for index := range nodes {
			node := mapToSource(geometry.Point{X: float64(index*meshCellPixels) + 0.5, Y: float64(y) + 0.5})
			nodes[index] = geometry.Point{X: node.X - 0.5, Y: node.Y - 0.5}
		}
		return nodes
	}
	var upper []geometry.Point
	lower := mapMeshRow(0)
	for y := range size.Y {
		if y%meshCellPixels == 0 {
			upper, lower = lower, mapMeshRow(y+meshCellPixels)
		}
		row, fraction := SelectRow(warped, y), float64(y%meshCellPixels)/meshCellPixels
		for cell := 0; cell*meshCellPixels < size.X; cell++ {
			start, end := interpolatePoints(upper[cell], lower[cell], fraction), interpolatePoints(upper[cell+1], lower[cell+1], fraction)
			stepX, stepY := (end.X-start.X)/meshCellPixels, (end.Y-start.Y)/meshCellPixels
			for x := cell * meshCellPixels; x < min((cell+1)*meshCellPixels, size.X); x++ {
				row[x] = sample(source, start.X, start.Y)
				start.X, start.Y = start.X+stepX, start.Y+stepY
			}
		}
	}
	return warped
}

func interpolatePoints(from, to geometry.Point, fraction float64) geometry.Point {
	return geometry.Point{X: from.X + fraction*(to.X-from.X), Y: from.Y + fraction*(to.Y-from.Y)}
}

// SampleBilinear is a Sampler that interpolates between 2 × 2 pixels.
func SampleBilinear(source *image.Gray, x, y float64) uint8 {
	fixedX, fixedY := int(x*256), int(y*256)
	column, row := fixedX>>8, fixedY>>8
	if column < 0 || row < 0 || column+1 >= source.Stride || row+1 >= source.Rect.Max.Y {
		return 0
	}
	right, down := fixedX&255, fixedY&255
	pixels := source.Pix[row*source.Stride+column:]
	upper := int(pixels[0])*(256-right) + int(pixels[1])*right
	lower := int(pixels[source.Stride])*(256-right) + int(pixels[source.Stride+1])*right
	return ClampLevel((upper*(256-down) + lower*down) >> 16)
}

// SampleBicubic is a Sampler that applies the Catmull-Rom kernel to 4 × 4 pixels.
func SampleBicubic(source *image.Gray, x, y float64) uint8 {
	column, row := int(x), int(y)
	if column < 1 || row < 1 || column >= source.Stride-2 || row >= source.Rect.Max.Y-2 {
		return SampleBilinear(source, x, y)
	}
	horizontal, vertical := &cubicWeights[int(x*256)&255], &cubicWeights[int(y*256)&255]
	level := 1 << (2*cubicWeightBits - 1)
	for offset, weight := range vertical {
		pixels := source.Pix[(row-1+offset)*source.Stride+column-1:][:4]
		level += weight * (horizontal[0]*int(pixels[0]) + horizontal[1]*int(pixels[1]) +
			horizontal[2]*int(pixels[2]) + horizontal[3]*int(pixels[3]))
	}
	return ClampLevel(level >> (2 * cubicWeightBits))
}

const cubicWeightBits = 10

// cubicWeights holds the kernel's four weights, in fixed point, for each 256th of a pixel.
var cubicWeights = func() (table [256][4]int) {
	for fraction := range table {
		for offset := range table[fraction] {
			weight := imaging.CatmullRom.Kernel(float64(offset-1) - float64(fraction)/256)
			table[fraction][offset] = int(math.Round(weight * (1 << cubicWeightBits)))
		}
	}
	return table
}()
