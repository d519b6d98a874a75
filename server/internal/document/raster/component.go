package raster

import (
	"image"
	"iter"
)

// Span is a horizontal run of pixels, from Left up to but not including Right.
type Span struct {
	Y, Left, Right int
}

// SelectPixels returns the pixels of source under the span.
func (s Span) SelectPixels(source *image.Gray) []uint8 {
	return SelectRow(source, s.Y)[s.Left:s.Right]
}

// Fill sets the pixels of destination under the span to level.
func (s Span) Fill(destination *image.Gray, level uint8) {
	pixels := s.SelectPixels(destination)
	for index := range pixels {
		pixels[index] = level
	}
}

// Component is a set of 8-connected pixels.
type Component struct {
	Spans  []Span
	Bounds image.Rectangle
	Area   int
}

// Fill sets the pixels of destination under the component to level.
func (c Component) Fill(destination *image.Gray, level uint8) {
	for _, span := range c.Spans {
		span.Fill(destination, level)
	}
}

// FindPeak returns the highest level of source under the component.
func (c Component) FindPeak(source *image.Gray) int {
	peak := 0
	for _, span := range c.Spans {
		for _, level := range span.SelectPixels(source) {
			peak = max(peak, int(level))
		}
	}
	return peak
}

// IterateSpans yields the spans of non-zero pixels in mask, in reading order.
func IterateSpans(mask *image.Gray) iter.Seq[Span] {
	return func(yield func(Span) bool) {
		for y := range mask.Rect.Dy() {
			row := SelectRow(mask, y)
			for x := 0; x < len(row); x++ {
				left := x
				for x < len(row) && row[x] != 0 {
					x++
				}
				if x > left && !yield(Span{Y: y, Left: left, Right: x}) {
					return
				}
			}
		}
	}
}

// maxSpanCount bounds the memory of FindComponents. A dense page of print has a quarter as many.
const maxSpanCount = 1_000_000

// FindComponents returns the connected components of the non-zero pixels in mask. It returns none
// for a mask that is too fragmented to be print.
func FindComponents(mask *image.Gray) []Component {
	var spans []Span
	for span := range IterateSpans(mask) {
		if spans = append(spans, span); len(spans) > maxSpanCount {
			return nil
		}
	}
	sets := connectSpans(spans)
	var components []Component
	componentIndexes := make([]int, len(spans))
	for index, span := range spans {
		root := sets.findRoot(index)
		if root == index {
			componentIndexes[root] = len(components)
			components = append(components, Component{})
		}
		component := &components[componentIndexes[root]]
		component.Spans = append(component.Spans, span)
		component.Bounds = component.Bounds.Union(image.Rect(span.Left, span.Y, span.Right, span.Y+1))
		component.Area += span.Right - span.Left
	}
	return components
}

// disjointSets holds each element's parent. The root of a set is its lowest index.
type disjointSets []int

func (parents disjointSets) findRoot(index int) int {
	for parents[index] != index {
		parents[index] = parents[parents[index]]
		index = parents[index]
	}
	return index
}

func connectSpans(spans []Span) disjointSets {
	sets := make(disjointSets, len(spans))
	first := 0
	for index, span := range spans {
		sets[index] = index
		for spans[first].Y < span.Y-1 || spans[first].Y < span.Y && spans[first].Right < span.Left {
			first++
		}
		for above := first; spans[above].Y < span.Y && spans[above].Left <= span.Right; above++ {
			aboveRoot, root := sets.findRoot(above), sets.findRoot(index)
			sets[max(aboveRoot, root)] = min(aboveRoot, root)
		}
	}
	return sets
}

// Transpose returns source mirrored along its main diagonal.
func Transpose(source *image.Gray) *image.Gray {
	transposed := image.NewGray(image.Rect(0, 0, source.Rect.Dy(), source.Rect.Dx()))
	for y := range source.Rect.Dy() {
		for x, level := range SelectRow(source, y) {
			// Masks are mostly zero, and skipping those writes avoids their cache misses.
			if level != 0 {
				transposed.Pix[x*transposed.Stride+y] = level
			}
		}
	}
	return transposed
}
