package layout

import (
	"cmp"
	"slices"
	"strings"
	"unicode"

	"terang/server/internal/document"
	"terang/server/internal/extraction/notation"
)

const (
	// minLegibleLength excludes the short fragments that OCR makes of texture.
	minLegibleLength = 3
	// maxFlagMargin, in text heights, is how far left or right of the text a flag or a short unit may stand.
	maxFlagMargin = 8.0
)

// removeMarginNoise drops the cells left and right of all legible text, which OCR makes of the
// paper's edge and the desk.
func removeMarginNoise(cells []*Cell) []*Cell {
	var textBox document.Box
	for _, cell := range cells {
		if isLegible(cell) {
			textBox = cmp.Or(textBox, cell.Box).Union(cell.Box)
		}
	}
	return slices.DeleteFunc(cells, func(cell *Cell) bool {
		gap := -MeasureHorizontalOverlap(textBox, cell.Box)
		isLeftOfText := cell.Box.X < textBox.X
		mayBeData := !cell.Tokens.Contains(notation.KindWord) || strings.Contains(cell.Text, "/")
		isDistant := gap > maxFlagMargin*cell.Box.Height && !startsWithCapital(cell)
		return gap > 0 && !mayBeData && (isDistant || (isLeftOfText && hasUncertainToken(cell)))
	})
}

// isLegible relies on noise being read as lower-case or uncertain words.
func isLegible(cell *Cell) bool {
	if !cell.Tokens.Contains(notation.KindWord) {
		return len(cell.Tokens[0].Text) >= minLegibleLength || cell.Tokens.Contains(notation.KindInterval, notation.KindBound)
	}
	return startsWithCapital(cell) && !hasUncertainToken(cell) && len(cell.Text) >= minLegibleLength
}

func startsWithCapital(cell *Cell) bool { return unicode.IsUpper([]rune(cell.Text)[0]) }

func hasUncertainToken(cell *Cell) bool {
	return slices.ContainsFunc(cell.Tokens, func(token *Token) bool { return token.IsUncertain })
}
