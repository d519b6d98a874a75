package layout

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"terang/server/internal/document"
	"terang/server/internal/extraction/pagefixture"
)

func listCellTexts(page document.Page) [][]string {
	var lines [][]string
	for _, line := range ArrangePage(page).Lines {
		var texts []string
		for _, cell := range line.Cells {
			texts = append(texts, cell.Text)
		}
		lines = append(lines, texts)
	}
	return lines
}

const twoRows = `
	Uric Acid      0.30      mmol/L      0.20-0.42
	Urea           4.2       mmol/L      2.8-7.7`

var twoRowCells = [][]string{{"Uric Acid", "0.30", "mmol/L", "0.20-0.42"}, {"Urea", "4.2", "mmol/L", "2.8-7.7"}}

func TestArrangePageIgnoresWordOrder(t *testing.T) {
	page := pagefixture.BuildPages(twoRows)[0]
	slices.Reverse(page.Words)
	assert.Equal(t, twoRowCells, listCellTexts(page))
}

func TestArrangePageFollowsSlopingLines(t *testing.T) {
	page := pagefixture.BuildPages(twoRows)[0]
	for index := range page.Words {
		page.Words[index].LayoutBox.Y += max(page.Words[index].LayoutBox.X-30, 0) * 0.05
	}
	assert.Equal(t, twoRowCells, listCellTexts(page))
}

func TestArrangePageRemovesLeadersAndRules(t *testing.T) {
	page := pagefixture.BuildPages("| Iron..........12.0 | umol/L |\n-----------------")[0]
	assert.Equal(t, [][]string{{"Iron", "12.0", "umol/L"}}, listCellTexts(page))
}

func TestArrangePageJoinsPaddedRanges(t *testing.T) {
	page := pagefixture.BuildPages("Urea      4.2       2.8  -   7.7        <   5")[0]
	assert.Equal(t, [][]string{{"Urea", "4.2", "2.8 - 7.7", "< 5"}}, listCellTexts(page))
}

func TestArrangePageRepairsMisreadNumbers(t *testing.T) {
	page := pagefixture.BuildRecognizedPages("O.5l      4. 1      96=108")[0]
	assert.Equal(t, [][]string{{"0.51", "4.1", "96-108"}}, listCellTexts(page))
}
