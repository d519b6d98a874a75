package ocr

import (
	"terang/server/internal/document/geometry"
	"terang/server/internal/document/preprocess"
)

// A Chinese character is taller than a digit of the same font size, and about square.
const (
	minIdeographHeight      = 1.12 * preprocess.LayoutTextHeight
	minIdeographAspectRatio = 0.72
	maxIdeographAspectRatio = 1.15
)

// isIdeographic detects Chinese text, which Tesseract's English model reads as stray letters and
// digits that could pass for a name or a value.
func (l *line) isIdeographic() bool {
	isConfirmedNumber := isWellFormed(l.readings[0].joinText()) && !l.isDisputed()
	if l.run.TextHeight < minIdeographHeight || !l.hasLowConfidence() || isConfirmedNumber {
		return false
	}
	aspectRatio := geometry.ComputeMedian(listShapes(l.run), func(shape geometry.Box) float64 { return shape.Width }) / l.run.TextHeight
	return aspectRatio >= minIdeographAspectRatio && aspectRatio <= maxIdeographAspectRatio
}
