package table

import (
	"math"
	"slices"

	"terang/server/internal/extraction/layout"
	"terang/server/internal/extraction/notation"
)

const (
	// minGaugeTickCount and minAxisTickCount are more numbers than a row or a column of results puts in order by chance.
	minGaugeTickCount = 3
	minAxisTickCount  = 4
	// maxAxisTickCount and maxTickLineGap, in lines, bound the search for a vertical axis.
	maxAxisTickCount = 12
	maxTickLineGap   = 5
	// maxTickHeight, as a fraction of the height of the text above, marks the small print of a scale.
	maxTickHeight = 0.9
	// tickStepTolerance is the relative error of equal steps between rounded labels.
	tickStepTolerance = 0.05
)

// tick is a cell with only a number, which may label an axis.
type tick struct {
	cell  *layout.Cell
	value float64
}

// removeAxisLabels returns lines without the scales of gauges and the vertical axes of charts.
func removeAxisLabels(lines []layout.Line) []layout.Line {
	ticksByLine := make([][]tick, len(lines))
	for index, current := range lines {
		ticksByLine[index] = listTicks(current)
	}
	isLabel := map[*layout.Cell]bool{}
	var kept []layout.Line
	for index, current := range lines {
		isScale := index > 0 && isGaugeScale(current, lines[index-1], ticksByLine[index])
		for _, first := range ticksByLine[index] {
			for _, label := range findVerticalAxis(first, lines[index+1:], ticksByLine[index+1:]) {
				isLabel[label.cell] = true
			}
		}
		cells := slices.DeleteFunc(slices.Clone(current.Cells), func(cell *layout.Cell) bool { return isScale || isLabel[cell] })
		if len(cells) > 0 {
			kept = append(kept, layout.NewLine(cells))
		}
	}
	return kept
}

func listTicks(source layout.Line) []tick {
	var ticks []tick
	for _, cell := range source.Cells[:min(len(source.Cells), maxFieldCount)] {
		if len(cell.Tokens) != 1 || cell.Tokens[0].Kind != notation.KindNumber {
			continue
		}
		if number, isValid := notation.ParseNumber(cell.Text, notation.DecimalPoint); isValid {
			ticks = append(ticks, tick{cell: cell, value: number.Value})
		}
	}
	return ticks
}

// isGaugeScale reports whether source holds only ascending numbers that start at zero or are in small print.
func isGaugeScale(source, above layout.Line, ticks []tick) bool {
	return len(ticks) >= minGaugeTickCount && len(ticks) == len(source.Cells) && isAscending(ticks) &&
		(ticks[0].value == 0 || source.Box.Height <= maxTickHeight*above.Cells[0].Box.Height)
}

func isAscending(ticks []tick) bool {
	for index := 1; index < len(ticks); index++ {
		if ticks[index].value <= ticks[index-1].value {
			return false
		}
	}
	return true
}

// findVerticalAxis returns the numbers that descend from first in equal steps, or nil. Unlike a
// column of results, an axis has at least half of its numbers on lines without other text.
func findVerticalAxis(first tick, linesBelow []layout.Line, ticksBelow [][]tick) []tick {
	axis := []tick{first}
	isolatedCount, lastIndex := 0, 0
	for index := 0; index < min(len(linesBelow), lastIndex+maxTickLineGap) && len(axis) < maxAxisTickCount; index++ {
		position := slices.IndexFunc(ticksBelow[index], func(other tick) bool {
			return layout.OverlapsHorizontally(first.cell.Box, other.cell.Box)
		})
		if position < 0 {
			continue
		}
		if !continuesAxis(axis, ticksBelow[index][position]) {
			break
		}
		axis, lastIndex = append(axis, ticksBelow[index][position]), index
		if len(ticksBelow[index]) == len(linesBelow[index].Cells) {
			isolatedCount++
		}
	}
	if len(axis) < minAxisTickCount || 2*isolatedCount < len(axis) {
		return nil
	}
	return axis
}

func continuesAxis(axis []tick, next tick) bool {
	step := axis[len(axis)-1].value - next.value
	return step > 0 && (len(axis) == 1 || math.Abs(axis[0].value-axis[1].value-step) <= tickStepTolerance*step)
}
