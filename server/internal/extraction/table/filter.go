package table

import (
	"math"
	"slices"
	"strings"
	"unicode"

	"terang/server/internal/extraction/analyte"
	"terang/server/internal/extraction/layout"
	"terang/server/internal/extraction/notation"
)

const (
	// minColumnShare is the fraction of neighbours that establishes a column.
	minColumnShare = 0.4
	// maxUnknownNameWordCount separates the name of a test from a sentence.
	maxUnknownNameWordCount = 8
	// maxRemarkWordCount separates a remark beside a result from a sentence around it.
	maxRemarkWordCount = 3
	// maxSentenceTokenCount bounds the search for the start and end of a sentence.
	maxSentenceTokenCount = 25
	// maxRowDistance, in text heights, spans a method line and a heading between two rows of a table.
	maxRowDistance = 6.0
)

// isResult rejects interpretation tables, footnotes, medicine doses and administrative lines.
func (p *page) isResult(candidate *entry) bool {
	first := candidate.values[0]
	hasReference := len(p.listBands(candidate)) > 0
	if !hasReference && (notation.IsDoseUnit(first.unit) || lexicon.DoseWords.OccursIn(splitTokenWords(candidate.fields))) {
		return false
	}
	if candidate.isInSentence() {
		return candidate.match.Quality >= analyte.QualityLikely && statesResult(candidate)
	}
	if candidate.isInline() && (!hasReference || first.Kind == notation.KindBound) && lexicon.GuidanceWords.OccursIn(splitTokenWords(listSentenceStart(candidate))) {
		return false
	}
	if candidate.match.Quality < analyte.QualityLikely && (!isTestName(candidate) || !p.resemblesResult(candidate, hasReference)) {
		return false
	}
	if candidate.isCard {
		return p.isCardResult(candidate)
	}
	if first.HasKind(rangeKinds...) {
		return p.isComparatorResult(candidate)
	}
	return true
}

func (e *entry) isInSentence() bool {
	if !e.isInline() {
		return false
	}
	sameCellFields := slices.DeleteFunc(slices.Clone(e.fields), func(token *layout.Token) bool { return token.Cell != e.name[0].Cell })
	// Earlier results and a heading such as "Lipid profile:" end at punctuation.
	preceding := listSentenceStart(e)
	for index, token := range slices.Backward(preceding) {
		if token.Kind != notation.KindWord {
			preceding = preceding[index+1:]
			break
		}
	}
	hasBracketedRange := slices.ContainsFunc(sameCellFields, func(token *layout.Token) bool { return token.HasKind(rangeKinds...) && isBracketed(token) })
	return !hasBracketedRange && countProseWords(preceding)+countProseWords(sameCellFields) > maxRemarkWordCount
}

// listSentenceStart returns the tokens of the sentence before the name.
func listSentenceStart(candidate *entry) []*layout.Token {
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
	sentence := splitTokenWords(slices.Concat(listSentenceStart(candidate), candidate.fields[:first.fieldIndex], rest))
	return first.HasKind(plainValueKinds...) && !lexicon.GuidanceWords.OccursIn(sentence) &&
		(candidate.acceptsUnit(first.unit) || first.Kind == notation.KindPair)
}

// isInTable reports whether the value of candidate is in the same column as the plain values of its neighbours.
func (p *page) isInTable(candidate *entry) bool {
	return !candidate.isInline() && slices.ContainsFunc(candidate.neighbours, func(other *entry) bool {
		return len(other.values) > 0 && !other.isInline() && !other.values[0].HasKind(rangeKinds...) && areInSameColumn(other.values[0].Token, candidate.values[0].Token) &&
			(candidate.line.header != nil || areClose(candidate, other))
	})
}

func areClose(first, second *entry) bool {
	return math.Abs(first.getNameBox().Y-second.getNameBox().Y) <= maxRowDistance*first.getNameBox().Height
}

func isAdministrative(candidate *entry) bool {
	isMeasurement := layout.ContainsKind(candidate.fields, rangeKinds...) && layout.ContainsKind(candidate.fields, notation.KindUnit) && candidate.hasPlainValue()
	return !candidate.isMatched() && !isMeasurement && lexicon.AdministrativeWords.OccursIn(splitTokenWords(candidate.name))
}

// isTestName reports whether a name outside the catalogue could be the name of a test.
func isTestName(candidate *entry) bool {
	text := layout.JoinTokens(candidate.name)
	words := splitTokenWords(candidate.name)
	return len(words) <= maxUnknownNameWordCount && text[0] != '(' && slices.ContainsFunc([]rune(text), unicode.IsUpper) &&
		!isAdministrative(candidate) && !lexicon.GuidanceWords.OccursIn(words) && !lexicon.DoseWords.OccursIn(words)
}

func (p *page) resemblesResult(candidate *entry, hasReference bool) bool {
	first := candidate.values[0]
	hasLaboratoryUnit := notation.IsLaboratoryUnit(first.unit)
	switch {
	case first.Kind == notation.KindInterval:
		return hasLaboratoryUnit && p.isInTable(candidate)
	case p.isInTable(candidate):
		// A bare whole number may be an age or a record number.
		return first.Kind != notation.KindNumber || hasReference || first.unit != "" || strings.ContainsAny(first.Text, ".,")
	case first.Kind == notation.KindNumber:
		return (hasLaboratoryUnit && first.unit != "%") || (hasReference && (hasLaboratoryUnit || !candidate.isInline()))
	default:
		isUnderResultHeader := !candidate.isInline() && p.findColumn(first.Token).role == roleResult && candidate.line.header.hasRole(roleName)
		return (hasReference && hasLaboratoryUnit && isUnderResultHeader) || (first.Kind != notation.KindBound && isUnderResultHeader && len(candidate.neighbours) == 0 && !hasReference)
	}
}
