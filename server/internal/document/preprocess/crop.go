package preprocess

import (
	"image"
	"math"

	"terang/server/internal/document/geometry"
	"terang/server/internal/document/raster"
)

const (
	// cropPadding is the blank space around a run, in text heights.
	cropPadding = 0.4
	// inkMargin, in text heights, is the blurred edge around a run that its crop keeps.
	inkMargin = 0.17
	// blackQuantile of a crop's pixels are lighter than the level that becomes black.
	blackQuantile = 0.985
)

// CropStyle is one way to draw a run for OCR. Misreadings depend on the style, so readings in
// different styles check each other.
type CropStyle struct {
	TextHeightPixels float64
	// Stretch multiplies the width.
	Stretch float64
	// Sharpening is the gain of the unsharp mask. A gain of -1 blurs instead.
	Sharpening float64
	// Gamma above 1 thins the strokes, and below 1 thickens them.
	Gamma float64
}

// Crop is an image of one run, black on white.
type Crop struct {
	Image *image.Gray
	// Box is the part of the page that Image shows.
	Box geometry.Box
}

// CropRun draws run alone, interpolating the source image only once.
func (p *Page) CropRun(run Run, style CropStyle) Crop {
	line := geometry.Box{X: run.Box.X, Y: run.Baseline - run.TextHeight, Width: run.Box.Width, Height: run.TextHeight}
	box := line.Expand(cropPadding*run.TextHeight, cropPadding*run.TextHeight).Union(run.Box)
	scaleY := style.TextHeightPixels / run.TextHeight
	scaleX := scaleY * style.Stretch
	mapToLayout := func(point geometry.Point) geometry.Point {
		return geometry.Point{X: box.X + point.X/scaleX, Y: box.Y + point.Y/scaleY}
	}
	size := image.Pt(int(math.Round(box.Width*scaleX)), int(math.Round(box.Height*scaleY)))
	pixels := raster.Warp(p.ink.pixels, size, func(point geometry.Point) geometry.Point {
		return p.mapToSource(mapToLayout(point))
	}, raster.SampleBicubic)
	p.isolateRun(pixels, run, mapToLayout)
	sharpenImage(pixels, style)
	stretchContrast(pixels, style.Gamma)
	return Crop{Image: pixels, Box: box}
}

// isolateRun subtracts the paper's level from pixels, and erases rules and neighbouring text.
func (p *Page) isolateRun(pixels *image.Gray, run Run, mapToLayout func(geometry.Point) geometry.Point) {
	own := convertToRectangle(run.Box)
	kept := own.Inset(-int(math.Round(inkMargin * run.TextHeight)))
	columns := make([]int, pixels.Rect.Dx())
	for x := range columns {
		columns[x] = int(mapToLayout(geometry.Point{X: float64(x) + 0.5}).X)
	}
	kept = kept.Intersect(p.inkMask.Rect)
	for y := range pixels.Rect.Dy() {
		layoutY := int(mapToLayout(geometry.Point{Y: float64(y) + 0.5}).Y)
		row, ruleRow, inkRow := raster.SelectRow(pixels, y), raster.SelectRow(p.ruleMask, layoutY), raster.SelectRow(p.inkMask, layoutY)
		for x, level := range row {
			row[x] = 0
			if point := image.Pt(columns[x], layoutY); point.In(kept) && ruleRow[point.X] == 0 && (inkRow[point.X] == 0 || point.In(own)) {
				row[x] = raster.ClampLevel(int(level) - p.ink.paperLevel)
			}
		}
	}
}

// sharpenImage applies an unsharp mask about as wide as a stroke. It halves the levels so that the
// overshoot is not clipped.
func sharpenImage(pixels *image.Gray, style CropStyle) {
	radius := int(math.Round(style.TextHeightPixels / 15))
	for index, mean := range raster.Blur(raster.Blur(pixels, radius), radius).Pix {
		level := float64(pixels.Pix[index])
		pixels.Pix[index] = raster.ClampLevel(int((level + style.Sharpening*(level-float64(mean))) / 2))
	}
}

// stretchContrast turns ink levels into black print on white paper.
func stretchContrast(pixels *image.Gray, gamma float64) {
	const whiteFraction = 0.1
	blackLevel := float64(max(1, raster.BuildHistogram(pixels, pixels.Rect).FindQuantile(blackQuantile)))
	var levels [256]uint8
	for level := range levels {
		darkness := min(max((float64(level)/blackLevel-whiteFraction)/(1-whiteFraction), 0), 1)
		levels[level] = uint8(255 * (1 - math.Pow(darkness, gamma)))
	}
	for index, level := range pixels.Pix {
		pixels.Pix[index] = levels[level]
	}
}
