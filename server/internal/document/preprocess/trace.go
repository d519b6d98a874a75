package preprocess

import (
	"maps"
	"math"
	"slices"

	"gonum.org/v1/gonum/stat"

	"terang/server/internal/document/geometry"
	"terang/server/internal/document/raster"
)

// Lengths are in text heights.
const (
	// A rule is sampled once in each strip of traceStep.
	traceStep = 2.0
	// minTracePointCount makes a trace longer than most streaks of wood grain.
	minTracePointCount = 4
	// maxTraceSpread bounds a rule's vertical extent in one strip, and its rise to the next.
	maxTraceSpread = 0.5
	// maxTraceCount bounds the work on graph paper or a striped cloth.
	maxTraceCount = 200
)

// traceRules returns points along each near-horizontal line of components, after turn and within
// bounds. A table's rules show how its rows run across a wide gap between columns.
func traceRules(components []raster.Component, turn rotation, bounds geometry.Box, textHeight float64) [][]geometry.Point {
	var traces [][]geometry.Point
	for _, component := range components {
		strips := map[int][]geometry.Point{}
		for _, span := range component.Spans {
			for x := span.Left; x < span.Right; x++ {
				if point := turn.apply(geometry.Point{X: float64(x), Y: float64(span.Y)}); bounds.Contains(point) {
					index := int((point.X - bounds.X) / (traceStep * textHeight))
					strips[index] = append(strips[index], point)
				}
			}
		}
		var crossings []geometry.Point
		for _, index := range slices.Sorted(maps.Keys(strips)) {
			crossings = append(crossings, findCrossings(strips[index], textHeight)...)
		}
		traces = append(traces, chainCrossings(crossings, textHeight)...)
	}
	return traces[:min(len(traces), maxTraceCount)]
}

// findCrossings returns the centre of each thin band of pixels in one strip.
func findCrossings(pixels []geometry.Point, textHeight float64) []geometry.Point {
	const minBandGapPixels = 2
	slices.SortFunc(pixels, compareY)
	var crossings []geometry.Point
	var bandX, bandY []float64
	for index, pixel := range pixels {
		bandX, bandY = append(bandX, pixel.X), append(bandY, pixel.Y)
		if index+1 < len(pixels) && pixels[index+1].Y-pixel.Y < minBandGapPixels {
			continue
		}
		if pixel.Y-bandY[0] <= maxTraceSpread*textHeight {
			crossings = append(crossings, geometry.Point{X: stat.Mean(bandX, nil), Y: stat.Mean(bandY, nil)})
		}
		bandX, bandY = bandX[:0], bandY[:0]
	}
	return crossings
}

// chainCrossings joins crossings, which are in strip order, and returns the long chains.
func chainCrossings(crossings []geometry.Point, textHeight float64) [][]geometry.Point {
	var chains [][]geometry.Point
	for _, next := range crossings {
		index := slices.IndexFunc(chains, func(chain []geometry.Point) bool {
			last := chain[len(chain)-1]
			// A strip with a vertical border has no crossing, so a chain may skip one.
			return next.X-last.X < 2.5*traceStep*textHeight && math.Abs(next.Y-last.Y) <= maxTraceSpread*textHeight
		})
		if index < 0 {
			chains = append(chains, []geometry.Point{next})
		} else {
			chains[index] = append(chains[index], next)
		}
	}
	return slices.DeleteFunc(chains, func(chain []geometry.Point) bool { return len(chain) < minTracePointCount })
}
