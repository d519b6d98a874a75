package layout

import (
	"strings"

	"terang/server/internal/document"
	"terang/server/internal/extraction/notation"
	"terang/server/internal/extraction/vocabulary"
)

// Cell is a run of words separated by ordinary spaces: a table cell, or a line of a paragraph.
type Cell struct {
	Text   string
	Terms  vocabulary.Words
	Tokens Tokens
	Box    document.Box
	words  []document.Word
}

func newCell(words []document.Word) *Cell {
	texts := make([]string, len(words))
	cell := &Cell{Box: words[0].LayoutBox, words: words}
	for index, word := range words {
		texts[index] = word.Text
		cell.Box = cell.Box.Union(word.LayoutBox)
	}
	cell.Text = strings.Join(texts, " ")
	cell.Terms = vocabulary.SplitWords(cell.Text)

	wordStart := 0
	for index, scanned := range notation.Scan(cell.Text) {
		for wordStart+len(words[0].Text) <= scanned.Start {
			wordStart += len(words[0].Text) + 1
			words = words[1:]
		}
		token := locateToken(scanned, words, wordStart)
		token.Cell, token.Index = cell, index
		cell.Tokens = append(cell.Tokens, token)
	}
	return cell
}

// locateToken positions a token that starts in words[0], which is at offset wordStart of the cell's text.
func locateToken(scanned notation.Token, words []document.Word, wordStart int) *Token {
	token := &Token{Token: scanned}
	for index, word := range words {
		if wordStart >= scanned.End {
			break
		}
		part := sliceWord(word, max(scanned.Start-wordStart, 0), min(scanned.End-wordStart, len(word.Text)))
		if index == 0 {
			token.Box, token.ImageBox = part.LayoutBox, part.ImageBox
		}
		token.Box, token.ImageBox = token.Box.Union(part.LayoutBox), token.ImageBox.Union(part.ImageBox)
		token.IsUncertain = token.IsUncertain || word.IsUncertain
		wordStart += len(word.Text) + 1
	}
	return token
}

// sliceWord returns the bytes of word from start to end, assuming that they have equal widths.
func sliceWord(word document.Word, start, end int) document.Word {
	byteWidth := word.LayoutBox.Width / float64(len(word.Text))
	word.Text = word.Text[start:end]
	word.LayoutBox.X += byteWidth * float64(start)
	word.LayoutBox.Width = byteWidth * float64(end-start)
	return word
}

// JoinCells returns one cell with the words of cells, scanned again as a single text.
func JoinCells(cells ...*Cell) *Cell {
	var words []document.Word
	for _, cell := range cells {
		words = append(words, cell.words...)
	}
	return newCell(words)
}
