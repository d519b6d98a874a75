package layout

import "terang/server/internal/document"

// MeasureHorizontalOverlap returns the width that two boxes share. A negative width is the gap between them.
func MeasureHorizontalOverlap(first, second document.Box) float64 {
	return min(first.Right(), second.Right()) - max(first.X, second.X)
}

// MeasureVerticalOverlap returns the height that two boxes share. A negative height is the gap between them.
func MeasureVerticalOverlap(first, second document.Box) float64 {
	return min(first.Bottom(), second.Bottom()) - max(first.Y, second.Y)
}

// OverlapsHorizontally reports whether two boxes share any x coordinate.
func OverlapsHorizontally(first, second document.Box) bool {
	return MeasureHorizontalOverlap(first, second) > 0
}
