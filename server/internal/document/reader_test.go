package document_test

import (
	"cmp"
	"math"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"terang/server/internal/document"
	"terang/server/test/documentfixture"
)

var (
	sharedReader   = document.NewReader(document.Options{})
	collectionDate = time.Date(2026, time.March, 14, 0, 0, 0, 0, time.UTC)
)

func createReader(t testing.TB, options document.Options) *document.Reader {
	t.Helper()
	reader := document.NewReader(options)
	t.Cleanup(reader.Close)
	return reader
}

func buildReport(rows []documentfixture.Row, pageCount int) []byte {
	return documentfixture.BuildLabReportPDF(documentfixture.LabReport{Date: collectionDate, Rows: rows, PageCount: pageCount})
}

func readFirstPage(t testing.TB, data []byte) document.Page {
	t.Helper()
	pages, err := sharedReader.ReadPages(t.Context(), data)
	require.NoError(t, err)
	return pages[0]
}

func findWord(t *testing.T, page document.Page, text string) document.Word {
	t.Helper()
	index := slices.IndexFunc(page.Words, func(word document.Word) bool { return word.Text == text })
	require.NotEqual(t, -1, index, "word %q is not in %q", text, listLines(page))
	return page.Words[index]
}

// groupLines returns the words that are level on the straightened page, in reading order.
func groupLines(page document.Page) [][]document.Word {
	words := slices.SortedFunc(slices.Values(page.Words), func(a, b document.Word) int {
		return cmp.Compare(a.LayoutBox.Bottom(), b.LayoutBox.Bottom())
	})
	var lines [][]document.Word
	lineBottom := math.Inf(-1)
	for _, word := range words {
		if word.LayoutBox.Bottom()-lineBottom > word.LayoutBox.Height/2 {
			lines, lineBottom = append(lines, nil), word.LayoutBox.Bottom()
		}
		lines[len(lines)-1] = append(lines[len(lines)-1], word)
	}
	for _, line := range lines {
		slices.SortFunc(line, func(a, b document.Word) int { return cmp.Compare(a.LayoutBox.X, b.LayoutBox.X) })
	}
	return lines
}

func joinWords(words []document.Word) string {
	texts := make([]string, len(words))
	for index, word := range words {
		texts[index] = word.Text
	}
	return strings.Join(texts, " ")
}

func listLines(page document.Page) []string {
	var lines []string
	for _, words := range groupLines(page) {
		lines = append(lines, joinWords(words))
	}
	return lines
}
