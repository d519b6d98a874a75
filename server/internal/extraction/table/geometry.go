package table

import (
	"math"

	"terang/server/internal/document"
	"terang/server/internal/extraction/layout"
)

func measureDistance(first, second document.Box) float64 {
	return math.Abs(first.Center().Y - second.Center().Y)
}

func areLeftAligned(first, second document.Box) bool {
	return math.Abs(first.X-second.X) <= maxIndent*first.Height
}

func areInSameColumn(first, second *layout.Token) bool {
	// Numbers that are aligned on their decimal point may only touch.
	const tolerance = 0.5
	return layout.MeasureHorizontalOverlap(first.Box, second.Box) > -tolerance*first.Box.Height
}

func isDirectlyAbove(upper, lower document.Box) bool {
	return lower.Y > upper.Center().Y && lower.Y-upper.Bottom() < upper.Height && layout.OverlapsHorizontally(upper, lower)
}

// isIndentedBetween reports whether upper and lower share a left edge from which middle is indented.
func isIndentedBetween(upper, middle, lower document.Box) bool {
	// minIndent, in text heights, is less than one character.
	const minIndent = 0.35
	return middle.X-upper.X > minIndent*middle.Height && math.Abs(lower.X-upper.X) < minIndent*middle.Height/2
}
