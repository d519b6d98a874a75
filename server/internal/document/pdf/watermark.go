package pdf

import (
	"slices"

	"terang/server/internal/document/geometry"
)

const (
	// minWatermarkScale is the least size of a watermark, in multiples of the text that it covers.
	minWatermarkScale = 2.0
	// minCoveredGlyphCount tells a watermark from a large number that touches its label.
	minCoveredGlyphCount = 4
	capHeightEms         = 0.7
)

// removeWatermarks drops large text that is printed across other text, and the rest of the page's
// text in that size.
func removeWatermarks(phrases []*phrase, glyphs []glyph) []*phrase {
	medianFontSize := geometry.ComputeMedian(glyphs, func(g glyph) float64 { return g.fontSize })
	isWatermarkSize := map[float64]bool{}
	for _, candidate := range phrases {
		fontSize := candidate.base.fontSize
		if fontSize >= minWatermarkScale*medianFontSize && !isWatermarkSize[fontSize] {
			isWatermarkSize[fontSize] = countCoveredGlyphs(candidate, glyphs) >= minCoveredGlyphCount
		}
	}
	return slices.DeleteFunc(phrases, func(p *phrase) bool { return isWatermarkSize[p.base.fontSize] })
}

func countCoveredGlyphs(cover *phrase, glyphs []glyph) int {
	box := buildWord(cover.glyphs).Box
	box.Height = capHeightEms * cover.base.fontSize
	box.Y = cover.base.baseline - box.Height
	count := 0
	for _, other := range glyphs {
		if minWatermarkScale*other.fontSize <= cover.base.fontSize && box.Contains(other.convertToWord().Box.Center()) {
			count++
		}
	}
	return count
}
