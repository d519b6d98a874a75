package table

import (
	"math"
	"slices"

	"terang/server/internal/document"
	"terang/server/internal/extraction/layout"
	"terang/server/internal/extraction/notation"
)

const (
	// minPaneNameCount separates a table from a single line with several results.
	minPaneNameCount = 2
	// maxPaneLineGap is the most lines between two names of one pane, counting those of the pane beside it.
	maxPaneLineGap = 16
	// maxPaneOverhang, in text heights, is how far left of its names a pane's headings and flags may start.
	maxPaneOverhang = 5.0
)

// gutter is the empty strip between two tables or two columns of cards.
type gutter struct {
	// nameBox is the box of a name of the right pane.
	nameBox document.Box
	// left is where the data of the left pane ends.
	left float64
}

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
	for {
		strip, start, end := findPanes(lines)
		if start == end {
			appendLines(lines)
			return ordered
		}
		appendLines(lines[:start])
		left, right := p.cutLines(lines[start:end], strip)
		left, right = p.splitPanes(left, above), p.splitPanes(right, above)
		ordered, lines = append(append(ordered, left...), right...), lines[end:]
		if len(left) > 0 {
			above = left[len(left)-1]
		}
	}
}

// findPanes returns the first run of lines with a column of names that has other results on its left.
func findPanes(lines []*line) (strip gutter, start, end int) {
	leftmost := math.Inf(1)
	for _, current := range lines {
		if names := listNameBoxes(current); len(names) > 0 {
			leftmost = min(leftmost, names[0].X)
		}
	}
	// rejectedUntil holds, by column, the end of the last span that had no left pane.
	rejectedUntil := map[int]int{}
	for index, current := range lines {
		for _, nameBox := range listNameBoxes(current) {
			strip = gutter{nameBox: nameBox, left: nameBox.X - maxPaneOverhang*nameBox.Height}
			columnIndex := int(nameBox.X / nameBox.Height)
			if strip.left <= leftmost || index < rejectedUntil[columnIndex] {
				continue
			}
			if start, end = strip.findSpan(lines, index); start < end && strip.fitLeftPane(lines[start:end]) {
				return strip, start, end
			}
			rejectedUntil[columnIndex] = end
		}
	}
	return gutter{}, 0, 0
}

// listNameBoxes returns the cells of source that start with the name of a biomarker.
func listNameBoxes(source *line) []document.Box {
	var boxes []document.Box
	for _, current := range source.entries {
		if current.match.IsConfident() && current.name[0].Index <= 1 {
			boxes = append(boxes, current.getNameCell().Tokens[0].Box)
		}
	}
	return boxes
}

// findSpan returns the lines around lines[index] that the gutter runs through.
func (g gutter) findSpan(lines []*line, index int) (start, end int) {
	nameCount := 0
	end = index
	for next := index; next < min(len(lines), end+maxPaneLineGap) && !g.isCrossedBy(lines[next]); next++ {
		if slices.ContainsFunc(listNameBoxes(lines[next]), func(box document.Box) bool { return areLeftAligned(g.nameBox, box) }) {
			nameCount, end = nameCount+1, next+1
		}
	}
	if nameCount < minPaneNameCount {
		return 0, 0
	}
	for start = index; start > 0 && g.continuesThrough(lines[start-1]); {
		start--
	}
	for end < len(lines) && g.continuesThrough(lines[end]) {
		end++
	}
	return start, end
}

func (g gutter) isCrossedBy(source *line) bool {
	return slices.ContainsFunc(source.Cells, func(cell *layout.Cell) bool { return cell.Box.X < g.left && cell.Box.Right() > g.nameBox.X })
}

// continuesThrough is false for a row of a full-width table, whose data lies on both sides.
func (g gutter) continuesThrough(source *line) bool {
	if g.isCrossedBy(source) {
		return false
	}
	cutIndex := g.findCutIndex(source)
	if cutIndex == 0 || cutIndex == len(source.Cells) || len(source.entries) == 0 || !source.entries[0].hasValue() {
		return true
	}
	left, right := layout.NewLine(source.Cells[:cutIndex]), layout.NewLine(source.Cells[cutIndex:])
	startsWithText := right.Cells[0].Tokens.Contains(notation.KindWord, notation.KindFlag) &&
		right.Box.X <= g.nameBox.X+maxIndent*g.nameBox.Height
	return startsWithText || (containsOwnValue(left.Tokens) && right.Tokens.Contains(plainValueKinds...))
}

// fitLeftPane moves the gutter's left edge to the data of the left pane, and reports whether that pane has results.
func (g *gutter) fitLeftPane(lines []*line) bool {
	nameCount, valueCount := 0, 0
	for _, current := range lines {
		tokens := current.Tokens
		if names := listNameBoxes(current); len(names) > 0 && names[0].X < g.left {
			nameCount++
			tokens = tokens[slices.Index(tokens, current.entries[0].name.GetLast())+1:]
		}
		for _, token := range tokens.Filter(dataKinds...) {
			if token.Cell.Box.Right() < g.nameBox.X {
				g.left = max(g.left, token.Cell.Box.Right())
				valueCount++
			}
		}
	}
	return nameCount > 0 && valueCount >= nameCount
}

func (g gutter) findCutIndex(source *line) int {
	if index := slices.IndexFunc(source.Cells, func(cell *layout.Cell) bool {
		return cell.Box.X >= g.left && cell.Box.Right() > (g.left+g.nameBox.X)/2
	}); index >= 0 {
		return index
	}
	return len(source.Cells)
}

// cutLines groups the cells on each side into lines again, since two tables need not share baselines.
func (p *page) cutLines(lines []*line, strip gutter) (left, right []*line) {
	var leftCells, rightCells []*layout.Cell
	for _, current := range lines {
		cutIndex := strip.findCutIndex(current)
		leftCells, rightCells = append(leftCells, current.Cells[:cutIndex]...), append(rightCells, current.Cells[cutIndex:]...)
	}
	return p.segmentLines(layout.ArrangeLines(leftCells)), p.segmentLines(layout.ArrangeLines(rightCells))
}
