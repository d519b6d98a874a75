package narrative

import (
	"math"
	"regexp"
	"slices"
	"strings"

	"terang/server/internal/extraction/layout"
	"terang/server/internal/extraction/vocabulary"
)

var pageNumberPattern = regexp.MustCompile(`(?i)\bpage \d+(?: ?(?:of|/) ?\d+)?$`)

// lineIdentity is a line's text and its distance from the top of the page, in text heights.
type lineIdentity struct {
	text     string
	position float64
}

func identifyLine(line layout.Line) lineIdentity {
	return lineIdentity{text: line.String(), position: math.Round(line.Box.Y / line.Box.Height)}
}

// findRepeatedLines returns the headers and footers: lines at the same position on several pages.
func findRepeatedLines(pages []layout.Page) map[lineIdentity]bool {
	isRepeated := map[lineIdentity]bool{}
	for _, page := range pages {
		for _, line := range page.Lines {
			identity := identifyLine(line)
			_, isRepeated[identity] = isRepeated[identity]
		}
	}
	return isRepeated
}

// isField reports whether line is a page number or holds a labelled field such as "NRIC: ...".
func isField(line layout.Line) bool {
	return slices.ContainsFunc(line.Cells, func(cell *layout.Cell) bool {
		label, _, hasColon := strings.Cut(cell.Text, ":")
		return pageNumberPattern.MatchString(cell.Text) ||
			((hasColon || len(line.Cells) > 1) && lexicon.FieldLabels.Matches(vocabulary.SplitWords(label)))
	})
}
