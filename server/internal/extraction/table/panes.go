package table

import (
	"math"
	"slices"

	"terang/server/internal/extraction/analyte"
	"terang/server/internal/extraction/layout"
	"terang/server/internal/extraction/notation"
)

// minPaneResultCount separates a table from a single line with several results.
const minPaneResultCount = 2

// splitPanes links lines in reading order. Where tables stand side by side, it cuts the lines at
// the gutter and puts the left table first. above is the line over lines[0].
func (p *page) splitPanes(lines []*line, above *line) []*line {
	var ordered []*line
	appendLines := func(whole []*line) {
		for _, current := range whole {
			if current.above = above; above != nil && above.below == nil {
				above.below = current
			}
			ordered, above = append(ordered, current), current
		}
	}
	consumedCount := 0
	for index := 0; index < len(lines); index++ {
		gutter, hasGutter := findGutter(lines[index])
		if !hasGutter {
			continue
		}
		start, end := findPaneSpan(lines[consumedCount:], index-consumedCount, gutter)
		if start == end {
			continue
		}
		appendLines(lines[consumedCount : consumedCount+start])
		left, right := p.cutLines(lines[consumedCount+start:consumedCount+end], gutter)
		left, right = p.splitPanes(left, above), p.splitPanes(right, above)
		ordered, above = append(append(ordered, left...), right...), left[len(left)-1]
		consumedCount += end
		index = consumedCount - 1
	}
	appendLines(lines[consumedCount:])
	return ordered
}

// findGutter returns the x coordinate just left of a second result on the line.
func findGutter(source *line) (float64, bool) {
	// margin, in text heights, leaves room for a heading that is not indented and for a flag.
	const margin = 1.5
	for index := 1; index < len(source.entries); index++ {
		previous, current := source.entries[index-1], source.entries[index]
		if previous.hasValue() && isPaneResult(current) && previous.fields[len(previous.fields)-1].Cell != current.name[0].Cell {
			box := current.name[0].Cell.Box
			return max(box.X-margin*box.Height, (previous.fields[len(previous.fields)-1].Cell.Box.X+box.X)/2), true
		}
	}
	return 0, false
}

func isPaneResult(candidate *entry) bool {
	return candidate.match.Quality >= analyte.QualityLikely && candidate.hasValue() && candidate.name[0].Index <= 1
}

// findPaneSpan returns the lines around lines[index] that have a table right of gutter.
func findPaneSpan(lines []*line, index int, gutter float64) (start, end int) {
	start, end = index, index+1
	for start > 0 && respectsGutter(lines[start-1], gutter) {
		start--
	}
	for end < len(lines) && respectsGutter(lines[end], gutter) {
		end++
	}
	resultCount := 0
	for _, current := range lines[start:end] {
		if slices.ContainsFunc(current.entries, func(candidate *entry) bool {
			return isPaneResult(candidate) && math.Abs(candidate.getNameBox().X-gutter) <= maxIndent*candidate.getNameBox().Height
		}) {
			resultCount++
		}
	}
	if resultCount < minPaneResultCount {
		return 0, 0
	}
	return start, end
}

// respectsGutter reports whether no cell crosses gutter and no result continues past it.
func respectsGutter(source *line, gutter float64) bool {
	cutIndex := findCutIndex(source, gutter)
	if cutIndex > 0 && source.Cells[cutIndex-1].Box.Right() > gutter+maxIndent*source.Cells[0].Box.Height {
		return false
	}
	if cutIndex == 0 || cutIndex == len(source.Cells) {
		return true
	}
	first := source.Cells[cutIndex]
	startsWithName := slices.ContainsFunc(source.entries, func(candidate *entry) bool {
		return candidate.isMatched() && candidate.name[0].Cell == first
	})
	isAtGutter := first.Box.X-gutter <= 2*maxIndent*first.Box.Height
	return startsWithName || len(source.entries) == 0 || !source.entries[0].hasValue() ||
		(isAtGutter && layout.ContainsKind(first.Tokens, notation.KindWord, notation.KindFlag))
}

func findCutIndex(source *line, gutter float64) int {
	if index := slices.IndexFunc(source.Cells, func(cell *layout.Cell) bool { return cell.Box.X > gutter }); index >= 0 {
		return index
	}
	return len(source.Cells)
}

func (p *page) cutLines(lines []*line, gutter float64) (left, right []*line) {
	for _, current := range lines {
		cutIndex := findCutIndex(current, gutter)
		if cutIndex > 0 {
			left = append(left, p.newLine(layout.NewLine(current.Cells[:cutIndex])))
		}
		if cutIndex < len(current.Cells) {
			right = append(right, p.newLine(layout.NewLine(current.Cells[cutIndex:])))
		}
	}
	return left, right
}
