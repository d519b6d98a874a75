package phrase

import "slices"

// maxGapLength is the number of tokens that a gap skips at most.
const maxGapLength = 4

// Span is the half-open range of token indexes that a pattern matched.
type Span struct {
	Start int
	End   int
}

// Overlaps reports whether the two spans share a token.
func (s Span) Overlaps(other Span) bool {
	return s.Start < other.End && other.Start < s.End
}

// Pattern returns every index at which a match that begins at start can end.
type Pattern func(tokens []Token, start int) []int

// FindSpans returns the longest match at each index where the pattern matches.
func (p Pattern) FindSpans(tokens []Token) []Span {
	var spans []Span
	for start := range tokens {
		if ends := p(tokens, start); len(ends) > 0 {
			spans = append(spans, Span{Start: start, End: slices.Max(ends)})
		}
	}
	return spans
}

// Matches reports whether the pattern occurs in tokens.
func (p Pattern) Matches(tokens []Token) bool {
	return len(p.FindSpans(tokens)) > 0
}

func matchToken(isMatch func(Token) bool) Pattern {
	return func(tokens []Token, start int) []int {
		if start < len(tokens) && isMatch(tokens[start]) {
			return []int{start + 1}
		}
		return nil
	}
}

func matchSequence(first, rest Pattern) Pattern {
	return func(tokens []Token, start int) []int {
		var ends []int
		for _, firstEnd := range first(tokens, start) {
			ends = append(ends, rest(tokens, firstEnd)...)
		}
		return ends
	}
}

func matchGap(tokens []Token, start int) []int {
	var ends []int
	for end := start; end <= min(start+maxGapLength, len(tokens)); end++ {
		ends = append(ends, end)
	}
	return ends
}

func matchTextStart(_ []Token, start int) []int {
	if start == 0 {
		return []int{start}
	}
	return nil
}

func matchTextEnd(tokens []Token, start int) []int {
	if start == len(tokens) {
		return []int{start}
	}
	return nil
}
