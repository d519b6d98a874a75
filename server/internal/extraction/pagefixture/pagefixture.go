// Package pagefixture turns a plain-text layout into words with boxes, for tests.
package pagefixture

import (
	"regexp"
	"strings"
	"unicode/utf8"

	"terang/server/internal/document"
)

// Metrics of the monospaced grid, in points.
const (
	characterWidth = 6.0
	textHeight     = 10.0
	linePitch      = 14.0
	pageWidth      = 900.0
	pageHeight     = 1200.0
)

// Markup of a layout.
const (
	// pageBreak on a line of its own starts a new page.
	pageBreak = "<page>"
	// halfLine at the end of a line puts the next line half a line lower instead of a whole one.
	halfLine = "<half>"
	// uncertainMark at the end of a word marks it as an uncertain OCR reading.
	uncertainMark = "¿"
)

var wordPattern = regexp.MustCompile(`\S+`)

// BuildPages returns text as the pages of a text PDF. One space separates the words of a cell and
// two or more separate cells. Tabs are ignored, so a layout may be indented with its test.
func BuildPages(text string) []document.Page {
	var pages []document.Page
	for index, pageText := range strings.Split(strings.ReplaceAll(text, "\t", ""), pageBreak) {
		page := document.Page{Number: index + 1, LayoutWidth: pageWidth, LayoutHeight: pageHeight}
		y := 0.0
		for line := range strings.SplitSeq(pageText, "\n") {
			line, isHalfLine := strings.CutSuffix(line, halfLine)
			page.Words = append(page.Words, buildWords(line, y)...)
			if y += linePitch; isHalfLine {
				y -= linePitch / 2
			}
		}
		pages = append(pages, page)
	}
	return pages
}

// BuildRecognizedPages is BuildPages for text that comes from OCR.
func BuildRecognizedPages(text string) []document.Page {
	pages := BuildPages(text)
	for index := range pages {
		pages[index].IsRecognized = true
	}
	return pages
}

func buildWords(line string, y float64) []document.Word {
	var words []document.Word
	for _, span := range wordPattern.FindAllStringIndex(line, -1) {
		marked := line[span[0]:span[1]]
		text, isUncertain := strings.CutSuffix(marked, uncertainMark)
		x := characterWidth * float64(utf8.RuneCountInString(line[:span[0]]))
		width := characterWidth * float64(utf8.RuneCountInString(marked))
		words = append(words, document.Word{
			Text:        text,
			LayoutBox:   document.Box{X: x, Y: y, Width: width, Height: textHeight},
			ImageBox:    document.Box{X: x / pageWidth, Y: y / pageHeight, Width: width / pageWidth, Height: textHeight / pageHeight},
			IsUncertain: isUncertain,
		})
	}
	return words
}
