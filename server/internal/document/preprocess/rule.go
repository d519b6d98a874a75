package preprocess

import (
	"image"
	"slices"

	"terang/server/internal/document/raster"
)

// Lengths are in pixels of the straightened page.
const (
	// minRuleLength exceeds a dash and the stem of a heading's letter.
	minRuleLength = 7 * LayoutTextHeight / 2
	// minCellBorderLength applies to a vertical line that meets a horizontal rule.
	minCellBorderLength = 8 * LayoutTextHeight / 5
	// ruleClearance is the distance at which there is bare paper on both sides of a rule.
	ruleClearance = LayoutTextHeight / 3
	// ruleMargin takes in a rule's blurred edge.
	ruleMargin = 1
	// faintRuleFraction of the print's contrast is low enough that a hairline stays unbroken.
	faintRuleFraction = 0.14
)

// findRules returns a mask of the table borders and underlines on a straightened page.
func findRules(ink inkImage) *image.Gray {
	mask := raster.Threshold(ink.pixels, max((ink.paperLevel+ink.noiseLevel)/2, ink.interpolateLevel(faintRuleFraction)))
	rules := image.NewGray(mask.Rect)
	for span := range raster.IterateSpans(mask) {
		if span.Right-span.Left >= minRuleLength && isThin(span, mask) {
			span.Fill(rules, 255)
		}
	}
	mask, rules = raster.Transpose(mask), raster.Transpose(rules)
	for span := range raster.IterateSpans(mask) {
		length := span.Right - span.Left
		isLong := length >= minRuleLength || length >= minCellBorderLength && slices.Contains(span.SelectPixels(rules), 255)
		if isLong && isThin(span, mask) {
			span.Fill(rules, 255)
		}
	}
	return raster.Dilate(raster.Transpose(rules), ruleMargin)
}

// isThin tells a rule from a row of pixels through a word whose letters touch.
func isThin(span raster.Span, mask *image.Gray) bool {
	above, below := raster.SelectRow(mask, span.Y-ruleClearance), raster.SelectRow(mask, span.Y+ruleClearance)
	clearCount := 0
	for x := span.Left; x < span.Right; x++ {
		if above[x] == 0 && below[x] == 0 {
			clearCount++
		}
	}
	return 5*clearCount >= 2*(span.Right-span.Left)
}
