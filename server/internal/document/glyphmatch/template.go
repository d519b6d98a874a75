package glyphmatch

import (
	"math"
	"slices"

	"gonum.org/v1/gonum/floats"
)

const (
	// A template may be scaled in darkness between these factors.
	minAmplitude = 0.75
	maxAmplitude = 1.25
	// minCoreEnergy, relative to a template's darkest column, separates its core from its edges.
	minCoreEnergy = 0.3
)

// template is the image of one character, stored like a strip.
type template struct {
	character rune
	ink       []float64
	// columnEnergies holds the sum of squares of each column, and energy their total.
	columnEnergies []float64
	energy         float64
	// The faint columns outside [coreStart, coreEnd) may be left to a neighbouring character.
	coreStart, coreEnd int
}

func newTemplate(character rune, ink []float64) *template {
	shape := &template{character: character, ink: ink}
	for column := range slices.Chunk(ink, rowCount) {
		shape.columnEnergies = append(shape.columnEnergies, floats.Dot(column, column))
	}
	shape.energy, shape.coreEnd = max(floats.Sum(shape.columnEnergies), 1), shape.countColumns()
	threshold := minCoreEnergy * floats.Max(shape.columnEnergies)
	for shape.columnEnergies[shape.coreStart] < threshold {
		shape.coreStart++
	}
	for shape.columnEnergies[shape.coreEnd-1] < threshold {
		shape.coreEnd--
	}
	return shape
}

func (t *template) countColumns() int {
	return len(t.ink) / rowCount
}

// cell is a template placed on a strip.
type cell struct {
	shape             *template
	column, rowOffset int
}

// matchTemplate places shape at column, at the best of three heights. It stores in gains how much
// each column reduces the squared error, compared with blank paper.
func (s strip) matchTemplate(shape *template, column int, gains []float64) cell {
	best, bestProduct := cell{shape: shape, column: column}, math.Inf(-1)
	for _, rowOffset := range [...]int{0, -1, 1} {
		if product := floats.Dot(shape.ink, s.selectWindow(column, shape.countColumns(), rowOffset)); product > bestProduct {
			best.rowOffset, bestProduct = rowOffset, product
		}
	}
	amplitude := min(max(bestProduct/shape.energy, minAmplitude), maxAmplitude)
	for offset, energy := range shape.columnEnergies {
		product := floats.Dot(shape.ink[offset*rowCount:][:rowCount], s.selectWindow(column+offset, 1, best.rowOffset))
		gains[offset] = amplitude * (2*product - amplitude*energy)
	}
	return best
}
