package preprocess

import (
	"cmp"
	"math"
	"slices"

	"gonum.org/v1/gonum/floats"
	"gonum.org/v1/gonum/mat"

	"terang/server/internal/document/geometry"
)

// Lengths are in text heights.
const (
	// baselineNoise is the deviation of a glyph's bottom edge from its baseline, descenders aside.
	baselineNoise = 0.07
	// maxLinkOffset is under half the distance between lines, so a link never joins two of them.
	maxLinkOffset = 0.6
)

// baselineTerms lists the polynomial's terms, each with the deviation expected of its coefficient.
// The first describe skew, keystone and curl, and the rest describe folds.
var baselineTerms = [...]struct {
	xPower, yPower int
	deviation      float64
}{
	{1, 0, 5}, {1, 1, 5}, {2, 0, 2}, {2, 1, 1}, {1, 2, 0.7}, {3, 0, 0.7}, {4, 0, 0.4},
	{3, 1, 0.2}, {2, 2, 0.2}, {1, 3, 0.2}, {5, 0, 0.1}, {4, 1, 0.1}, {3, 2, 0.1}, {2, 3, 0.1}, {1, 4, 0.2},
	{6, 0, 0.1}, {1, 5, 0.2}, {1, 6, 0.2},
}

const termCount = len(baselineTerms)

// linkGaps is the widest gap across which runs are linked in each round of fitting. Each round
// extrapolates only a little beyond what the round before it has straightened.
var linkGaps = [...]float64{0, 5, 10, 20, 40, 100}

// baselineModel is a polynomial that gives the vertical displacement of text at each position.
type baselineModel struct {
	bounds       geometry.Box
	textHeight   float64
	coefficients [termCount]float64
}

// pointPair is two points that are expected to lie on one baseline.
type pointPair [2]geometry.Point

// fitBaselines finds the displacement that levels each run and rule, and aligns the runs of each
// table row.
func fitBaselines(runs []Run, rules [][]geometry.Point, bounds geometry.Box, textHeight float64) *baselineModel {
	model := &baselineModel{bounds: bounds, textHeight: textHeight}
	var pairs []pointPair
	for _, run := range runs {
		pairs = append(pairs, pairPoints(listFeet(run))...)
	}
	for _, rule := range rules {
		pairs = append(pairs, pairPoints(rule)...)
	}
	for _, gap := range linkGaps {
		model.fitPairs(slices.Concat(pairs, model.linkRuns(runs, gap*textHeight)))
	}
	return model
}

// pairPoints pairs each of points with others at doubling distances.
func pairPoints(points []geometry.Point) []pointPair {
	var pairs []pointPair
	for distance := 2; distance < len(points); distance *= 2 {
		for index := distance; index < len(points); index++ {
			pairs = append(pairs, pointPair{points[index-distance], points[index]})
		}
	}
	return pairs
}

// listFeet returns the middle of each glyph's bottom edge.
func listFeet(run Run) []geometry.Point {
	feet := make([]geometry.Point, len(run.Glyphs))
	for index, glyph := range run.Glyphs {
		feet[index] = geometry.Point{X: glyph.Center().X, Y: glyph.Bottom()}
	}
	return feet
}

func compareY(a, b geometry.Point) int {
	return cmp.Compare(a.Y, b.Y)
}

// linkRuns pairs each run with the nearest one to its right that is level with it under the model.
func (m *baselineModel) linkRuns(runs []Run, maxGap float64) []pointPair {
	anchors, levels := make([]geometry.Point, len(runs)), make([]float64, len(runs))
	for index, run := range runs {
		anchors[index] = m.findAnchor(run)
		levels[index] = m.straighten(anchors[index]).Y
	}
	var pairs []pointPair
	for left := range runs {
		nearest, nearestGap := -1, maxGap
		for right := range runs {
			if math.Abs(levels[left]-levels[right]) > maxLinkOffset*m.textHeight {
				continue
			}
			if gap := runs[right].Box.X - runs[left].Box.Right(); gap > 0 && gap < nearestGap {
				nearest, nearestGap = right, gap
			}
		}
		if nearest >= 0 {
			pairs = append(pairs, pointPair{anchors[left], anchors[nearest]})
		}
	}
	return pairs
}

// findAnchor returns a point on the baseline of run: the foot of the glyph at the median level.
func (m *baselineModel) findAnchor(run Run) geometry.Point {
	feet := listFeet(run)
	for index, foot := range feet {
		feet[index] = m.straighten(foot)
	}
	slices.SortFunc(feet, compareY)
	return m.bend(feet[(len(feet)-1)/2])
}

// fitPairs runs iteratively reweighted ridge regression. The tolerance narrows at each iteration
// until descenders and false links have no weight.
func (m *baselineModel) fitPairs(pairs []pointPair) {
	rows := make([][termCount]float64, len(pairs))
	for index, pair := range pairs {
		first, second := m.evaluateTerms(pair[0]), m.evaluateTerms(pair[1])
		floats.SubTo(rows[index][:], first[:], second[:])
	}
	for _, tolerance := range [...]float64{0.8, 0.4, 0.25, 0.18, 0.15} {
		normal, target := make([]float64, termCount*termCount), make([]float64, termCount)
		for index, term := range baselineTerms {
			normal[index*termCount+index] = baselineNoise * baselineNoise / (term.deviation * term.deviation)
		}
		for index, pair := range pairs {
			row, offset := rows[index][:], pair[0].Y-pair[1].Y
			residual := (offset - floats.Dot(row, m.coefficients[:])) / (tolerance * m.textHeight)
			weight := 1 / ((1 + residual*residual) * (1 + residual*residual))
			floats.AddScaled(target, weight*offset, row)
			for column, value := range row {
				floats.AddScaled(normal[column*termCount:][:termCount], weight*value, row)
			}
		}
		var solution mat.VecDense
		if err := solution.SolveVec(mat.NewDense(termCount, termCount, normal), mat.NewVecDense(termCount, target)); err != nil {
			return // The system is ill-conditioned, so the last solution stands.
		}
		copy(m.coefficients[:], solution.RawVector().Data)
	}
}

// evaluateTerms clamps point to the text's bounds, outside which a polynomial diverges.
func (m *baselineModel) evaluateTerms(point geometry.Point) [termCount]float64 {
	center := m.bounds.Center()
	x := min(max(2*(point.X-center.X)/m.bounds.Width, -1), 1)
	y := min(max(2*(point.Y-center.Y)/m.bounds.Height, -1), 1)
	var values [termCount]float64
	for index, term := range baselineTerms {
		values[index] = 1
		for range term.xPower {
			values[index] *= x
		}
		for range term.yPower {
			values[index] *= y
		}
	}
	return values
}

func (m *baselineModel) computeDisplacement(point geometry.Point) float64 {
	values := m.evaluateTerms(point)
	return floats.Dot(values[:], m.coefficients[:])
}

func (m *baselineModel) straighten(point geometry.Point) geometry.Point {
	return geometry.Point{X: point.X, Y: point.Y - m.computeDisplacement(point)}
}

// bend inverts straighten by fixed-point iteration.
func (m *baselineModel) bend(straight geometry.Point) geometry.Point {
	const iterationCount = 6
	point := straight
	for range iterationCount {
		point.Y = straight.Y + m.computeDisplacement(point)
	}
	return point
}
