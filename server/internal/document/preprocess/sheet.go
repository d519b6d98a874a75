// Package preprocess finds the text in a scan, photo or screenshot, straightens it, and crops each
// run of glyphs for OCR. A "text height" is the height of a digit.
package preprocess

import (
	"image"
	"math"
	"slices"

	"terang/server/internal/document/geometry"
	"terang/server/internal/document/raster"
)

const (
	// maxWorkingPixelCount keeps a 12-megapixel photo at its full resolution.
	maxWorkingPixelCount = 13_000_000
	// sufficientTextHeightPixels is the height beyond which more resolution adds only noise.
	sufficientTextHeightPixels = 22
	minGlyphExtentPixels       = 4
	// maxGlyphAspectRatio admits a word whose letters touch, and excludes rule lines.
	maxGlyphAspectRatio = 25
	minGlyphCount       = 8
	// maxGlyphCount is twice what a page of 6 pt prose holds. It bounds the time spent on a pattern.
	maxGlyphCount = 30_000
)

// Sheet is an evenly lit image of a page, with the components that may be glyphs.
type Sheet struct {
	ink        inkImage
	components []raster.Component
	// longComponents may be rules or a table's grid.
	longComponents []raster.Component
	// textHeight is a first estimate, in pixels.
	textHeight float64
	// lineAngle is the direction of the text lines, clockwise in radians. The text may be upside down.
	lineAngle float64
}

// AnalyzeImage flattens the illumination of gray and finds the direction of its text. It returns
// false if gray shows no text.
func AnalyzeImage(gray *image.Gray) (*Sheet, bool) {
	gray = raster.Downsample(gray, int(math.Ceil(math.Sqrt(float64(len(gray.Pix))/maxWorkingPixelCount))))
	if isLightOnDark(gray) {
		gray = raster.Invert(gray)
	}
	sheet := findGlyphs(flattenIllumination(gray))
	if factor := int(sheet.textHeight / sufficientTextHeightPixels); factor > 1 {
		gray = raster.Downsample(gray, factor)
		sheet = findGlyphs(flattenIllumination(gray))
	}
	if restoreReversedPrint(sheet.ink, gray, sheet.textHeight) {
		sheet = findGlyphs(sheet.ink)
	}
	if len(sheet.components) < minGlyphCount || len(sheet.components) > maxGlyphCount {
		return nil, false
	}
	sheet.lineAngle = findLineAngle(sheet.components, sheet.textHeight)
	return sheet, true
}

func findGlyphs(ink inkImage) *Sheet {
	allComponents := raster.FindComponents(ink.binarize())
	components := slices.DeleteFunc(slices.Clone(allComponents), func(component raster.Component) bool {
		length := max(component.Bounds.Dx(), component.Bounds.Dy())
		return length < minGlyphExtentPixels || length*length > maxGlyphAspectRatio*component.Area ||
			!ink.isPrint(component.Bounds, component.FindPeak(ink.pixels))
	})
	// Counting each glyph once makes this the level of the body text rather than of a bold heading.
	medianPeak := geometry.ComputeMedian(components, func(component raster.Component) float64 { return float64(component.FindPeak(ink.pixels)) })
	ink.printLevel = max(ink.noiseLevel+1, int(medianPeak))
	textHeight := estimateTextHeight(components)
	components = slices.DeleteFunc(components, func(component raster.Component) bool {
		return float64(measureShortEdge(component)) > maxGlyphHeight*textHeight
	})
	longComponents := slices.DeleteFunc(allComponents, func(component raster.Component) bool {
		return float64(max(component.Bounds.Dx(), component.Bounds.Dy())) < (minTracePointCount-1)*traceStep*textHeight
	})
	return &Sheet{ink: ink, components: components, longComponents: longComponents, textHeight: textHeight}
}

// estimateTextHeight needs no orientation: a glyph's short edge is about two thirds of a text
// height. Each component counts in proportion to that edge, so that specks count little.
func estimateTextHeight(components []raster.Component) float64 {
	var histogram raster.Histogram
	for _, component := range components {
		edge := raster.ClampLevel(measureShortEdge(component))
		histogram[edge] += int(edge)
	}
	return 1.5 * float64(histogram.FindQuantile(0.5))
}

func measureShortEdge(component raster.Component) int {
	return min(component.Bounds.Dx(), component.Bounds.Dy())
}
