// Package geometry holds the plane geometry that the PDF and image readers share.
package geometry

// Point is a position whose origin is the top left corner.
type Point struct {
	X, Y float64
}

// Size is the extent of a page or an image.
type Size struct {
	Width, Height float64
}

// Box is an axis-aligned rectangle whose origin is the top left corner.
type Box struct {
	X      float64 `json:"x"`
	Y      float64 `json:"y"`
	Width  float64 `json:"width"`
	Height float64 `json:"height"`
}

// Rotate returns the position of p after its page is rotated clockwise by a multiple of 90 degrees.
func (p Point) Rotate(degrees int, page Size) Point {
	switch degrees % 360 {
	case 90:
		return Point{X: page.Height - p.Y, Y: p.X}
	case 180:
		return Point{X: page.Width - p.X, Y: page.Height - p.Y}
	case 270:
		return Point{X: p.Y, Y: page.Width - p.X}
	default:
		return p
	}
}

// Rotate returns the size after a rotation by a multiple of 90 degrees.
func (s Size) Rotate(degrees int) Size {
	if degrees%180 != 0 {
		return Size{Width: s.Height, Height: s.Width}
	}
	return s
}

// EnclosePoints returns the smallest box that contains all the points.
func EnclosePoints(first Point, others ...Point) Box {
	box := Box{X: first.X, Y: first.Y}
	for _, point := range others {
		box = box.Union(Box{X: point.X, Y: point.Y})
	}
	return box
}

// Right returns the x coordinate of the right edge.
func (b Box) Right() float64 { return b.X + b.Width }

// Bottom returns the y coordinate of the bottom edge.
func (b Box) Bottom() float64 { return b.Y + b.Height }

// Center returns the midpoint.
func (b Box) Center() Point { return Point{X: b.X + b.Width/2, Y: b.Y + b.Height/2} }

// Contains reports whether point is inside b or on its edge.
func (b Box) Contains(point Point) bool {
	return point.X >= b.X && point.X <= b.Right() && point.Y >= b.Y && point.Y <= b.Bottom()
}

// Union returns the smallest box that contains b and other.
func (b Box) Union(other Box) Box {
	x, y := min(b.X, other.X), min(b.Y, other.Y)
	return Box{X: x, Y: y, Width: max(b.Right(), other.Right()) - x, Height: max(b.Bottom(), other.Bottom()) - y}
}

// Rotate returns the position of b after its page is rotated clockwise by a multiple of 90 degrees.
func (b Box) Rotate(degrees int, page Size) Box {
	return EnclosePoints(
		Point{X: b.X, Y: b.Y}.Rotate(degrees, page),
		Point{X: b.Right(), Y: b.Bottom()}.Rotate(degrees, page),
	)
}

// Normalize returns b in fractions of page, clipped to the page.
func (b Box) Normalize(page Size) Box {
	clamp := func(fraction float64) float64 { return min(max(fraction, 0), 1) }
	x, y := clamp(b.X/page.Width), clamp(b.Y/page.Height)
	return Box{X: x, Y: y, Width: clamp(b.Right()/page.Width) - x, Height: clamp(b.Bottom()/page.Height) - y}
}

// Expand returns b with each side moved outwards.
func (b Box) Expand(horizontal, vertical float64) Box {
	return Box{X: b.X - horizontal, Y: b.Y - vertical, Width: b.Width + 2*horizontal, Height: b.Height + 2*vertical}
}

// EncloseBoxes returns the smallest box that contains all of boxes, which must not be empty.
func EncloseBoxes(boxes []Box) Box {
	bounds := boxes[0]
	for _, box := range boxes[1:] {
		bounds = bounds.Union(box)
	}
	return bounds
}
