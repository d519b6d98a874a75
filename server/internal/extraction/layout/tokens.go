package layout

import (
	"slices"
	"strings"

	"terang/server/internal/document"
	"terang/server/internal/extraction/notation"
	"terang/server/internal/extraction/vocabulary"
)

// Token is a notation.Token with its position on the page.
type Token struct {
	notation.Token
	Cell *Cell
	// Index is the position in Cell.Tokens.
	Index         int
	Box, ImageBox document.Box
	IsUncertain   bool
}

// HasKind reports whether the token is of one of kinds. It is false for a nil token.
func (t *Token) HasKind(kinds ...notation.Kind) bool {
	return t != nil && slices.Contains(kinds, t.Kind)
}

// HasText reports whether the token is one of texts. It is false for a nil token.
func (t *Token) HasText(texts ...string) bool {
	return t != nil && slices.Contains(texts, t.Text)
}

// IsPhraseOf reports whether the token is a phrase of phrases. It is false for a nil token.
func (t *Token) IsPhraseOf(phrases vocabulary.PhraseSet) bool {
	return t != nil && phrases.Matches(vocabulary.SplitWords(t.Text))
}

// GetNext returns the next token of the cell, or nil.
func (t *Token) GetNext() *Token { return t.Cell.Tokens[t.Index+1:].GetFirst() }

// GetPrevious returns the previous token of the cell, or nil.
func (t *Token) GetPrevious() *Token { return t.Cell.Tokens[:t.Index].GetLast() }

// Tokens is a sequence of tokens, possibly of several cells.
type Tokens []*Token

// GetFirst returns the first token, or nil.
func (s Tokens) GetFirst() *Token {
	if len(s) == 0 {
		return nil
	}
	return s[0]
}

// GetLast returns the last token, or nil.
func (s Tokens) GetLast() *Token { return s[max(len(s)-1, 0):].GetFirst() }

// Contains reports whether any token is of one of kinds.
func (s Tokens) Contains(kinds ...notation.Kind) bool {
	return slices.ContainsFunc(s, func(token *Token) bool { return token.HasKind(kinds...) })
}

// ContainsText reports whether any token is text.
func (s Tokens) ContainsText(text string) bool {
	return slices.ContainsFunc(s, func(token *Token) bool { return token.Text == text })
}

// Filter returns the tokens that are of one of kinds.
func (s Tokens) Filter(kinds ...notation.Kind) Tokens {
	return s.FilterFunc(func(token *Token) bool { return token.HasKind(kinds...) })
}

// FilterFunc returns a new sequence of the tokens for which isKept is true.
func (s Tokens) FilterFunc(isKept func(*Token) bool) Tokens {
	var kept Tokens
	for _, token := range s {
		if isKept(token) {
			kept = append(kept, token)
		}
	}
	return kept
}

// FilterByCell returns the tokens that belong to cell.
func (s Tokens) FilterByCell(cell *Cell) Tokens {
	return s.FilterFunc(func(token *Token) bool { return token.Cell == cell })
}

// String returns the printed text, with a space wherever tokens are not contiguous.
func (s Tokens) String() string {
	var text strings.Builder
	for index, token := range s {
		if index > 0 && (token.Cell != s[index-1].Cell || token.Start != s[index-1].End) {
			text.WriteByte(' ')
		}
		text.WriteString(token.Text)
	}
	return text.String()
}

// SplitWords returns the words of the printed text.
func (s Tokens) SplitWords() vocabulary.Words { return vocabulary.SplitWords(s.String()) }

// CountLetters returns the number of Latin letters in the printed text.
func (s Tokens) CountLetters() int { return vocabulary.CountLetters(s.String()) }
