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

// ComputeCenterX returns the x coordinate of the centre of box.
func ComputeCenterX(box document.Box) float64 { return box.X + box.Width/2 }

// ComputeCenterY returns the y coordinate of the centre of box.
func ComputeCenterY(box document.Box) float64 { return box.Y + box.Height/2 }
