package table

import (
	"slices"

	"terang/server/internal/extraction/layout"
	"terang/server/internal/extraction/notation"
)

const (
	// maxRemarkWordCount separates a remark beside a result from a sentence around it.
	maxRemarkWordCount = 3
	// maxSentenceTokenCount bounds the search for the start and end of a sentence.
	maxSentenceTokenCount = 25
)

// isInSentence reports whether prose surrounds the name and its value.
func (e *entry) isInSentence() bool {
	if !e.isInline() {
		return false
	}
	sameCellFields := e.fields.FilterByCell(e.getNameCell())
	// Earlier results and a heading such as "Lipid profile:" end at punctuation.
	preceding := listSentenceStart(e)
	for index, token := range slices.Backward(preceding) {
		if token.Kind != notation.KindWord {
			preceding = preceding[index+1:]
			break
		}
	}
	hasBracketedRange := slices.ContainsFunc(sameCellFields.Filter(rangeKinds...), isBracketed)
	isProse := countProseWords(preceding)+countProseWords(sameCellFields) > maxRemarkWordCount || e.name.GetLast().HasText("of")
	return isProse && !hasBracketedRange
}

// listSentenceStart returns the tokens of the sentence before the name.
func listSentenceStart(candidate *entry) layout.Tokens {
	first := candidate.name[0]
	tokens := first.Cell.Tokens[max(first.Index-maxSentenceTokenCount, 0):first.Index]
	for index, token := range slices.Backward(tokens) {
		if token.Text == "." {
			return tokens[index+1:]
		}
	}
	return tokens
}

// statesResult reports whether a sentence gives the member's own value rather than general advice.
func statesResult(candidate *entry) bool {
	first := candidate.values[0]
	rest := first.Cell.Tokens[first.Index:min(first.Index+maxSentenceTokenCount, len(first.Cell.Tokens))]
	if end := slices.IndexFunc(rest, func(token *layout.Token) bool { return token.Text == "." }); end >= 0 {
		rest = rest[:end]
	}
	sentence := slices.Concat(listSentenceStart(candidate), candidate.fields[:first.fieldIndex], rest).SplitWords()
	return first.HasKind(plainValueKinds...) && !lexicon.GuidanceWords.OccursIn(sentence) &&
		(candidate.acceptsUnit(first.unit) || first.Kind == notation.KindPair)
}
