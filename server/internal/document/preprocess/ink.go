package preprocess

import (
	"image"
	"math"
	"slices"

	"terang/server/internal/document/raster"
)

const (
	// The background is a closing whose radius, as a fraction of the image's mean edge, exceeds
	// half the width of any stroke.
	backgroundRadiusFraction  = 1.0 / 170
	minBackgroundRadiusPixels = 8
	// minBackgroundFraction of the paper's brightness limits how far flattening amplifies the
	// noise of a dark desk.
	minBackgroundFraction = 0.3
	// faintInkFraction of the print's contrast is the least that counts as ink.
	faintInkFraction = 0.22
	// strokeRadiusPixels is the distance within which a pixel is compared with the darkest ink.
	strokeRadiusPixels = 3
	// Pale print has at least minPrintContrast of the usual contrast. Where the background is under
	// dimFraction of the paper's brightness it is probably a desk, so more is required.
	minPrintContrast    = 0.3
	minDimPrintContrast = 0.6
	dimFraction         = 0.6
	// Print is minSurroundRatio times as dark as the paper within surroundPixels of it.
	minSurroundRatio = 4
	surroundPixels   = 10
)

// inkImage is a page under even light: 0 is bare paper and 255 is black ink.
type inkImage struct {
	pixels *image.Gray
	// paperLevel is the median of bare paper, and printLevel the level of a typical stroke's centre.
	paperLevel, printLevel int
	// noiseLevel is the highest level that noise alone reaches.
	noiseLevel int
	// background is the brightness without ink, at half the resolution. Below dimLevel it is a
	// shadow or a desk.
	background *image.Gray
	dimLevel   int
}

// flattenIllumination divides gray by its background, which removes shadows and shaded rows.
func flattenIllumination(gray *image.Gray) inkImage {
	background := raster.ApplyClosing(raster.Downsample(gray, 2), computeBackgroundRadius(gray)/2)
	paperBrightness := float64(raster.BuildHistogram(background, background.Rect).FindQuantile(0.95))
	minBackground := max(1, int(minBackgroundFraction*paperBrightness))
	var gains [256]int
	for level := range gains {
		gains[level] = 255 << 8 / max(level, minBackground)
	}
	pixels := image.NewGray(gray.Rect)
	for y := range gray.Rect.Dy() {
		row, backgroundRow := raster.SelectRow(pixels, y), raster.SelectRow(background, y/2)
		for x, level := range raster.SelectRow(gray, y) {
			paper := backgroundRow[x/2]
			row[x] = raster.ClampLevel((int(paper) - int(level)) * gains[paper] >> 8)
		}
	}
	ink := measureInk(pixels, 2*computeBackgroundRadius(gray))
	ink.background, ink.dimLevel = background, int(dimFraction*paperBrightness)
	return ink
}

func computeBackgroundRadius(gray *image.Gray) int {
	return max(minBackgroundRadiusPixels, int(backgroundRadiusFraction*math.Sqrt(float64(len(gray.Pix)))))
}

// interpolateLevel returns the level at fraction of the way from bare paper to print.
func (ink inkImage) interpolateLevel(fraction float64) int {
	return ink.paperLevel + int(fraction*float64(ink.printLevel-ink.paperLevel))
}

// isPrint tells strokes of strokeLevel within bounds from show-through and from the grain of a desk.
func (ink inkImage) isPrint(bounds image.Rectangle, strokeLevel int) bool {
	minContrast := minPrintContrast
	if center := bounds.Min.Add(bounds.Max).Div(2); int(ink.background.GrayAt(center.X/2, center.Y/2).Y) < ink.dimLevel {
		minContrast = minDimPrintContrast
	}
	return strokeLevel >= ink.interpolateLevel(minContrast) && strokeLevel >= minSurroundRatio*ink.measureSurround(bounds)
}

// measureSurround returns the level of the paper in and around bounds.
func (ink inkImage) measureSurround(bounds image.Rectangle) int {
	return raster.BuildHistogram(ink.pixels, bounds.Inset(-surroundPixels)).FindQuantile(0.3)
}

// binarize returns a mask of the pixels that are about half as dark as the stroke nearest to
// them, which keeps pale print and separates blurred letters.
func (ink inkImage) binarize() *image.Gray {
	minLevel := max(ink.noiseLevel, ink.interpolateLevel(faintInkFraction))
	mask := raster.Threshold(ink.pixels, minLevel)
	// Ink is sparse, so searching around each inked pixel is cheaper than dilating the whole image.
	for span := range raster.IterateSpans(mask) {
		levels, maskPixels := span.SelectPixels(ink.pixels), span.SelectPixels(mask)
		peaks := ink.findColumnPeaks(span)
		for offset, level := range levels {
			peak := slices.Max(peaks[offset : offset+2*strokeRadiusPixels+1])
			if 9*(int(level)-ink.paperLevel) <= 4*(peak-ink.paperLevel) {
				maskPixels[offset] = 0
			}
		}
	}
	return mask
}

// findColumnPeaks returns the highest level of each column within strokeRadiusPixels of span.
func (ink inkImage) findColumnPeaks(span raster.Span) []int {
	window := image.Rect(span.Left, span.Y, span.Right, span.Y+1).Inset(-strokeRadiusPixels)
	visible := window.Intersect(ink.pixels.Rect)
	peaks := make([]int, window.Dx())
	visiblePeaks := peaks[visible.Min.X-window.Min.X:]
	for y := visible.Min.Y; y < visible.Max.Y; y++ {
		for offset, level := range raster.SelectRow(ink.pixels, y)[visible.Min.X:visible.Max.X] {
			visiblePeaks[offset] = max(visiblePeaks[offset], int(level))
		}
	}
	return peaks
}

// isLightOnDark reports whether most print is lighter than its background, as in a dark-mode
// screenshot. Print is the minority of its neighbourhood, so it sets the sign of the local skewness.
func isLightOnDark(gray *image.Gray) bool {
	reduced := raster.Downsample(gray, 2)
	thirdMoment := 0
	for index, mean := range raster.Blur(reduced, computeBackgroundRadius(gray)/2).Pix {
		deviation := int(reduced.Pix[index]) - int(mean)
		thirdMoment += deviation * deviation * deviation
	}
	return thirdMoment > 0
}
