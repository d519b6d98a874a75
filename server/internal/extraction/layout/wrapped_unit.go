package layout

import (
	"slices"
	"strings"

	"terang/server/internal/biomarker"
	"terang/server/internal/document"
)

// maxUnitLineGap, in lines, allows for a value that is centred between the two lines of its unit.
const maxUnitLineGap = 2

// joinWrappedUnits moves the second line of a unit that wraps within a word to its first line.
func joinWrappedUnits(lines []Line) []Line {
	var joined []Line
	for lineIndex := range lines {
		cells := lines[lineIndex].Cells
		for cellIndex, cell := range cells {
			if mayBeIncompleteUnit(cell) {
				cells[cellIndex] = completeUnit(cell, lines[lineIndex+1:min(lineIndex+1+maxUnitLineGap, len(lines))])
			}
		}
		if len(cells) > 0 {
			joined = append(joined, NewLine(cells))
		}
	}
	return joined
}

func mayBeIncompleteUnit(cell *Cell) bool {
	hasSeparator := strings.HasSuffix(cell.Text, "-") || strings.Contains(cell.Text, "/")
	return len(cell.words) == 1 && len(cell.Text) > 1 && hasSeparator && !biomarker.IsKnownUnit(cell.Text)
}

// completeUnit returns start with the rest of its unit, which it removes from linesBelow, or else start itself.
func completeUnit(start *Cell, linesBelow []Line) *Cell {
	for lineIndex, below := range linesBelow {
		index := slices.IndexFunc(below.Cells, func(cell *Cell) bool { return OverlapsHorizontally(start.Box, cell.Box) })
		if index < 0 {
			continue
		}
		word := start.words[0]
		word.Text, word.LayoutBox = strings.ReplaceAll(strings.TrimSuffix(start.Text, "-")+below.Cells[index].Text, " ", ""), start.Box
		if biomarker.IsKnownUnit(word.Text) {
			linesBelow[lineIndex].Cells = slices.Delete(below.Cells, index, index+1)
			return newCell([]document.Word{word})
		}
	}
	return start
}
