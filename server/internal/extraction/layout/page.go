// Package layout groups the words of a page into cells and lines of typed tokens.
package layout

import (
	"cmp"
	"iter"
	"regexp"
	"slices"
	"strings"
	"unicode/utf8"

	"terang/server/internal/document"
)

const (
	// maxWordGap, in text heights, exceeds a justified space in a proportional font.
	maxWordGap = 0.75
	// maxWordGapCharacters, in character widths, lies between one and two spaces of a monospaced font.
	maxWordGapCharacters = 1.7
	// maxRangeGap, in text heights, is the padding that aligns the parts of a range, as in "3.5  -   5.1".
	maxRangeGap = 3.0
)

// Page is a page as lines, from top to bottom.
type Page struct {
	Number int
	Lines  []Line
	// IsRecognized is set when the text comes from OCR.
	IsRecognized bool
}

// Line holds the cells that share a baseline, from left to right.
type Line struct {
	Cells  []*Cell
	Tokens Tokens
	Box    document.Box
}

// NewLine returns the line of cells, which must not be empty.
func NewLine(cells []*Cell) Line {
	line := Line{Cells: cells, Box: cells[0].Box}
	for _, cell := range cells {
		line.Tokens = append(line.Tokens, cell.Tokens...)
		line.Box = line.Box.Union(cell.Box)
	}
	return line
}

// String returns the text of the line, with one space between cells.
func (l Line) String() string { return l.Tokens.String() }

// ArrangePage groups the words of source into lines.
func ArrangePage(source document.Page) Page {
	words := cleanWords(source.Words, source.IsRecognized)
	var cells []*Cell
	for _, cellWords := range chainItems(words, func(word document.Word) document.Box { return word.LayoutBox }, areWordsAdjacent) {
		if source.IsRecognized {
			cellWords = joinSplitWords(cellWords)
		}
		cells = append(cells, newCell(cellWords))
	}
	if source.IsRecognized {
		cells = removeMarginNoise(cells)
	}
	return Page{Number: source.Number, Lines: joinWrappedUnits(ArrangeLines(cells)), IsRecognized: source.IsRecognized}
}

// ArrangeLines groups cells into lines, from top to bottom.
func ArrangeLines(cells []*Cell) []Line {
	var lines []Line
	for _, lineCells := range chainItems(cells, func(cell *Cell) document.Box { return cell.Box }, func(_, _ *Cell) bool { return true }) {
		lines = append(lines, NewLine(joinPaddedRanges(lineCells)))
	}
	slices.SortStableFunc(lines, func(first, second Line) int { return cmp.Compare(first.Box.Center().Y, second.Box.Center().Y) })
	return lines
}

func areWordsAdjacent(left, right document.Word) bool {
	characterCount := utf8.RuneCountInString(left.Text) + utf8.RuneCountInString(right.Text)
	height := max(left.LayoutBox.Height, right.LayoutBox.Height)
	// A full-width character is twice as wide as the space beside it.
	characterWidth := min((left.LayoutBox.Width+right.LayoutBox.Width)/float64(characterCount), maxWordGap*height)
	return right.LayoutBox.X-left.LayoutBox.Right() <= max(maxWordGap*height, maxWordGapCharacters*characterWidth)
}

// paddedRangePattern matches two or three cells, joined by tabs, that form one range or comparator value.
var paddedRangePattern = regexp.MustCompile(`^[(\[]? ?(?:[\d.,]+[\t ]?[-–][\t ]?|[<>≤≥]=?\t)[\d.,]+ ?[)\]]?(?: [^\t\d\-–][^\t]*)?$`)

func joinPaddedRanges(cells []*Cell) []*Cell {
	var joined []*Cell
	for len(cells) > 0 {
		cell, cellCount := cells[0], countPaddedRangeCells(cells)
		if cellCount > 1 {
			cell = JoinCells(cells[:cellCount]...)
		}
		joined, cells = append(joined, cell), cells[cellCount:]
	}
	return joined
}

func countPaddedRangeCells(cells []*Cell) int {
	const maxCellCount = 3
	texts := []string{cells[0].Text}
	for index := 1; index < min(len(cells), maxCellCount); index++ {
		if cells[index].Box.X-cells[index-1].Box.Right() > maxRangeGap*cells[0].Box.Height {
			break
		}
		texts = append(texts, cells[index].Text)
		if paddedRangePattern.MatchString(strings.Join(texts, "\t")) {
			return index + 1
		}
	}
	return 1
}

// IterateCells yields every cell of pages in reading order.
func IterateCells(pages []Page) iter.Seq[*Cell] {
	return func(yield func(*Cell) bool) {
		for _, page := range pages {
			for _, line := range page.Lines {
				for _, cell := range line.Cells {
					if !yield(cell) {
						return
					}
				}
			}
		}
	}
}
