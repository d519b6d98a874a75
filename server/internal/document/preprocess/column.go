package preprocess

import (
	"math"

	"terang/server/internal/document/geometry"
)

const (
	// maxColumnSlope is the lean of a column, as a tangent, in a photo from a steep angle.
	maxColumnSlope = 0.3
	// edgeBinWidth is the tolerance, in text heights, within which run edges count as aligned.
	edgeBinWidth = 0.5
	// The first search uses bins that are wider by coarseSearchFactor.
	coarseSearchFactor = 2
	minCoarseSlopeStep = 0.015
	// minAlignmentGain is the factor by which a correction must improve alignment, so that chance
	// alignments on a page without columns cause none.
	minAlignmentGain = 1.15
	// minColumnRunCount is the number of runs below which any alignment may be chance.
	minColumnRunCount = 12
)

// columnModel describes columns that lean and converge, as perspective makes them.
type columnModel struct {
	bounds geometry.Box
	// leftSlope and rightSlope are dx/dy of the columns at the two sides of bounds.
	leftSlope, rightSlope float64
}

// fitColumns finds the model under which the most runs share a left or a right edge.
func fitColumns(runs []Run, baselines *baselineModel) columnModel {
	identity := columnModel{bounds: baselines.bounds}
	if len(runs) < minColumnRunCount {
		return identity
	}
	var leftEdges, rightEdges []geometry.Point
	for _, run := range runs {
		first, last := run.Glyphs[0], run.Glyphs[len(run.Glyphs)-1]
		leftEdges = append(leftEdges, baselines.straighten(geometry.Point{X: first.X, Y: first.Bottom()}))
		rightEdges = append(rightEdges, baselines.straighten(geometry.Point{X: last.Right(), Y: last.Bottom()}))
	}
	computeScore := func(model columnModel, binWidth float64) float64 {
		return model.measureAlignment(leftEdges, binWidth) + model.measureAlignment(rightEdges, binWidth)
	}
	binWidth := edgeBinWidth * baselines.textHeight
	step := max(coarseSearchFactor*binWidth/identity.bounds.Height, minCoarseSlopeStep)
	best := identity.searchSlopes(maxColumnSlope, step, func(model columnModel) float64 { return computeScore(model, coarseSearchFactor*binWidth) })
	best = best.searchSlopes(step, step/4, func(model columnModel) float64 { return computeScore(model, binWidth) })
	if computeScore(best, binWidth) < minAlignmentGain*computeScore(identity, binWidth) {
		return identity
	}
	return best
}

// searchSlopes returns the model with the highest score whose slopes are within reach of m's.
func (m columnModel) searchSlopes(reach, step float64, computeScore func(columnModel) float64) columnModel {
	// Columns that met within the page would make the model singular.
	maxConvergence := min(maxColumnSlope, 0.6*m.bounds.Width/m.bounds.Height)
	best, bestScore := m, computeScore(m)
	for leftOffset := -reach; leftOffset <= reach; leftOffset += step {
		for rightOffset := -reach; rightOffset <= reach; rightOffset += step {
			model := columnModel{bounds: m.bounds, leftSlope: m.leftSlope + leftOffset, rightSlope: m.rightSlope + rightOffset}
			if math.Abs(model.leftSlope-model.rightSlope) > maxConvergence {
				continue
			}
			if score := computeScore(model); score > bestScore {
				best, bestScore = model, score
			}
		}
	}
	return best
}

// measureAlignment counts the pairs of edges that share a bin.
func (m columnModel) measureAlignment(edges []geometry.Point, binWidth float64) float64 {
	bins := make([]float64, int(2*m.bounds.Width/binWidth)+2)
	pairCount := 0.0
	for _, edge := range edges {
		position := (m.straighten(edge).X - m.bounds.X + m.bounds.Width/2) / binWidth
		index := int(position)
		if index < 0 || index >= len(bins)-1 {
			continue
		}
		fraction := position - float64(index)
		pairCount += (1-fraction)*bins[index] + fraction*bins[index+1]
		bins[index] += 1 - fraction
		bins[index+1] += fraction
	}
	return pairCount
}

// computeExtent returns the left edge and the width of the text at height y.
func (m columnModel) computeExtent(y float64) (left, width float64) {
	offset := y - m.bounds.Center().Y
	return m.bounds.X + m.leftSlope*offset, m.bounds.Width + (m.rightSlope-m.leftSlope)*offset
}

func (m columnModel) straighten(point geometry.Point) geometry.Point {
	left, width := m.computeExtent(point.Y)
	return geometry.Point{X: m.bounds.X + (point.X-left)*m.bounds.Width/width, Y: point.Y}
}

// bend inverts straighten.
func (m columnModel) bend(straight geometry.Point) geometry.Point {
	left, width := m.computeExtent(straight.Y)
	return geometry.Point{X: left + (straight.X-m.bounds.X)*width/m.bounds.Width, Y: straight.Y}
}
