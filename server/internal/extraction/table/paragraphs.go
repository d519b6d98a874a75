package table

import (
	"terang/server/internal/extraction/layout"
	"terang/server/internal/extraction/notation"
)

const (
	// minParagraphTokenCount separates a line of running text from a single "name: value unit (range)".
	minParagraphTokenCount = 13
	// maxParagraphGap, in text heights, is the space between two lines of one paragraph.
	maxParagraphGap = 0.9
)

// joinParagraphs merges wrapped running text into one line, so that a result or a sentence that
// spans a line break is read whole.
func joinParagraphs(lines []layout.Line) []layout.Line {
	var joined []layout.Line
	for start := 0; start < len(lines); {
		cells := []*layout.Cell{lines[start].Cells[0]}
		end, tokenCount := start+1, len(lines[start].Tokens)
		for ; end < len(lines) && continuesParagraph(lines[end-1], lines[end]); end++ {
			if tokenCount += len(lines[end].Tokens); tokenCount > maxLineTokenCount {
				break
			}
			cells = append(cells, lines[end].Cells[0])
		}
		if len(cells) == 1 {
			joined = append(joined, lines[start])
		} else {
			joined = append(joined, layout.NewLine([]*layout.Cell{layout.JoinCells(cells...)}))
		}
		start = end
	}
	return joined
}

func continuesParagraph(upper, lower layout.Line) bool {
	if len(upper.Cells) > 1 || len(lower.Cells) > 1 || len(upper.Tokens) < minParagraphTokenCount {
		return false
	}
	isRunningText := len(upper.Tokens.Filter(notation.KindUnit, notation.KindQualitative)) > 1 ||
		countProseWords(upper.Tokens) >= minParagraphTokenCount/2
	// A line wraps only when the next word would not have fitted on it.
	isFull := upper.Box.Right()+lower.Tokens[0].Box.Width+maxIndent*upper.Box.Height >= lower.Box.Right()
	return isRunningText && isFull && areLeftAligned(upper.Box, lower.Box) &&
		lower.Box.Y-upper.Box.Bottom() <= maxParagraphGap*upper.Box.Height && !startsSection(lower.Cells[0])
}
