package preprocess

import (
	"math"

	"terang/server/internal/document/geometry"
	"terang/server/internal/document/raster"
)

// Lengths are in text heights.
const (
	// Strips as wide as a word tell rows from columns, and wider ones give the angle precisely.
	coarseStripWidth = 3.0
	fineStripWidth   = 10.0
	profileBinHeight = 0.5
	maxSampleCount   = 30_000
	// maxProfileSize bounds memory for a very long image, whose distant strips then share bins.
	maxProfileSize = 1 << 20
	// Neighbouring glyphs are aligned if their edges differ by less than alignmentTolerance.
	alignmentTolerance = 0.14
)

// findLineAngle returns the direction, between -45 and 135 degrees, in which the ink of components
// has the sharpest projection profile.
func findLineAngle(components []raster.Component, textHeight float64) float64 {
	const degree = math.Pi / 180
	points := sampleInk(components)
	coarseAngle := findMaximum(45*degree, 90*degree, 5*degree, func(angle float64) float64 {
		return measureProfileSharpness(points, angle, coarseStripWidth*textHeight, profileBinHeight*textHeight)
	})
	return findMaximum(coarseAngle, 12*degree, degree, func(angle float64) float64 {
		return measureProfileSharpness(points, angle, fineStripWidth*textHeight, profileBinHeight*textHeight)
	})
}

// findMaximum returns the argument within reach of center, in multiples of step, with the highest
// score. A tie goes to the argument nearest to center.
func findMaximum(center, reach, step float64, computeScore func(float64) float64) float64 {
	best, bestScore := center, computeScore(center)
	for offset := step; offset < reach+step/2; offset += step {
		for _, candidate := range [...]float64{center - offset, center + offset} {
			if score := computeScore(candidate); score > bestScore {
				best, bestScore = candidate, score
			}
		}
	}
	return best
}

func sampleInk(components []raster.Component) []geometry.Point {
	area := 0
	for _, component := range components {
		area += component.Area
	}
	stride, offset := area/maxSampleCount+1, 0
	var points []geometry.Point
	for _, component := range components {
		for _, span := range component.Spans {
			x := span.Left + offset
			for ; x < span.Right; x += stride {
				points = append(points, geometry.Point{X: float64(x), Y: float64(span.Y)})
			}
			offset = x - span.Right
		}
	}
	return points
}

// measureProfileSharpness counts the pairs of points that share a strip and a bin across it.
func measureProfileSharpness(points []geometry.Point, angle, stripWidth, binHeight float64) float64 {
	// A whole number of pixels avoids aliasing with the pixel grid.
	binHeight = math.Ceil(binHeight)
	reach := 0.0
	for _, point := range points {
		reach = max(reach, point.X+point.Y)
	}
	binCount := int(2*reach/binHeight) + 1
	counts := make([]int32, min(binCount*(int(2*reach/stripWidth)+1), maxProfileSize))
	turn, pairCount := newRotation(-angle), 0
	for _, point := range points {
		point = turn.apply(point)
		index := (int((point.X+reach)/stripWidth)*binCount + int((point.Y+reach)/binHeight)) % len(counts)
		pairCount += int(counts[index])
		counts[index]++
	}
	return float64(pairCount)
}

// measureUprightness returns a z-score that is positive for upright text and negative for text that
// is upside down. Latin letters share their bottom edge more often than their top edge.
func measureUprightness(runs []Run, textHeight float64) float64 {
	balance, total := 0.0, 1.0
	for _, run := range runs {
		for index := 1; index < len(run.Glyphs); index++ {
			previous, next := run.Glyphs[index-1], run.Glyphs[index]
			difference := math.Abs(previous.Y-next.Y) - math.Abs(previous.Bottom()-next.Bottom())
			if math.Abs(difference) > alignmentTolerance*textHeight {
				balance += math.Copysign(1, difference)
				total++
			}
		}
	}
	return balance / math.Sqrt(total)
}

// rotation turns points clockwise about the origin.
type rotation struct {
	sine, cosine float64
}

func newRotation(angle float64) rotation {
	sine, cosine := math.Sincos(angle)
	return rotation{sine: sine, cosine: cosine}
}

func (r rotation) apply(point geometry.Point) geometry.Point {
	return geometry.Point{X: point.X*r.cosine - point.Y*r.sine, Y: point.X*r.sine + point.Y*r.cosine}
}

// sliceComponent returns the boxes of component after turn: one for a letter, and several for a
// word whose letters touch.
func sliceComponent(component raster.Component, turn rotation, textHeight float64) []geometry.Box {
	pixels := make([]geometry.Box, 0, 2*len(component.Spans))
	for _, span := range component.Spans {
		for _, x := range [...]int{span.Left, span.Right - 1} {
			center := turn.apply(geometry.Point{X: float64(x) + 0.5, Y: float64(span.Y) + 0.5})
			pixels = append(pixels, geometry.Box{X: center.X - 0.5, Y: center.Y - 0.5, Width: 1, Height: 1})
		}
	}
	bounds := geometry.EncloseBoxes(pixels)
	groups := make([][]geometry.Box, max(1, int(bounds.Width/textHeight+0.5)))
	if len(groups) == 1 {
		return []geometry.Box{bounds}
	}
	for _, pixel := range pixels {
		index := int((pixel.X - bounds.X) / bounds.Width * float64(len(groups)))
		groups[index] = append(groups[index], pixel)
	}
	var boxes []geometry.Box
	for _, group := range groups {
		if len(group) > 0 {
			boxes = append(boxes, geometry.EncloseBoxes(group))
		}
	}
	return boxes
}
