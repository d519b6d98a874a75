package glyphmatch

import (
	"math"
	"slices"
)

// characterCost is the squared error that a character must explain to be worth decoding.
const characterCost = 0.5

// transition is an edge of the finite-state grammar that a decoding must follow.
type transition struct {
	from  []int
	to    int
	shape *template
}

// path is the best way to reach one state with the columns from one column on still free.
type path struct {
	// last has no shape if the path is empty.
	last          cell
	previousIndex int
	gain          float64
}

// trellis holds the paths of the Viterbi algorithm, by column and then by state.
type trellis struct {
	paths      []path
	stateCount int
}

// decoding is a sequence of cells, with the squared error that they remove from a strip.
type decoding struct {
	cells []cell
	gain  float64
}

// decode returns the cells that explain the most ink on a way from state 0 to one of finalStates.
// It returns no cells if the strip is too short for the grammar.
func (s strip) decode(grammar []transition, stateCount int, finalStates ...int) decoding {
	columnCount := s.countColumns()
	table := trellis{paths: slices.Repeat([]path{{gain: math.Inf(-1)}}, columnCount*stateCount), stateCount: stateCount}
	table.paths[0].gain = 0
	gains := make([]float64, columnCount)
	for column := 1; column < columnCount; column++ {
		for index := column * stateCount; index < (column+1)*stateCount; index++ {
			table.offerPath(index, table.paths[index-stateCount])
		}
		for _, edge := range grammar {
			if start := column - edge.shape.coreStart; start >= 1 && start+edge.shape.countColumns() < columnCount && s.mayHoldCore(column, edge.shape) {
				table.extendPaths(edge, s.matchTemplate(edge.shape, start, gains), gains)
			}
		}
	}
	best := path{}
	for _, state := range finalStates {
		if candidate := table.paths[(columnCount-1)*stateCount+state]; candidate.gain > best.gain {
			best = candidate
		}
	}
	return table.tracePath(best)
}

// mayHoldCore excludes the columns at which the core of shape would lie in a margin.
func (s strip) mayHoldCore(column int, shape *template) bool {
	const tolerance = 2
	return column >= marginColumnCount-tolerance && column+shape.coreEnd-shape.coreStart <= s.countColumns()-marginColumnCount+tolerance
}

func (t trellis) offerPath(index int, candidate path) {
	if candidate.gain > t.paths[index].gain {
		t.paths[index] = candidate
	}
}

// extendPaths appends placed to the best path before it, using as many of its edge columns as pay.
func (t trellis) extendPaths(edge transition, placed cell, gains []float64) {
	extended := path{last: placed, gain: math.Inf(-1)}
	for offset := range edge.shape.countColumns() {
		columnIndex := (placed.column + offset) * t.stateCount
		for _, state := range edge.from {
			if gain := t.paths[columnIndex+state].gain - characterCost; offset <= edge.shape.coreStart && gain > extended.gain {
				extended.previousIndex, extended.gain = columnIndex+state, gain
			}
		}
		extended.gain += gains[offset]
		if offset+1 >= edge.shape.coreEnd {
			t.offerPath(columnIndex+t.stateCount+edge.to, extended)
		}
	}
}

func (t trellis) tracePath(end path) decoding {
	var cells []cell
	for step := end; step.last.shape != nil; step = t.paths[step.previousIndex] {
		cells = append(cells, step.last)
	}
	slices.Reverse(cells)
	return decoding{cells: cells, gain: end.gain}
}

// alignText places the characters of text in order. A dash may repeat, since its length varies.
func (s strip) alignText(text []rune, templates map[rune]*template) decoding {
	grammar := make([]transition, len(text))
	for index, character := range text {
		grammar[index] = transition{from: []int{index}, to: index + 1, shape: templates[character]}
		if character == '-' {
			grammar[index].from = []int{index, index + 1}
		}
	}
	return s.decode(grammar, len(text)+1, len(text))
}
