package table

import (
	"slices"

	"terang/server/internal/biomarker"
	"terang/server/internal/extraction/layout"
	"terang/server/internal/extraction/notation"
	"terang/server/internal/extraction/vocabulary"
)

const (
	// maxTextValueWordCount covers a finding such as "Calcium oxalate crystals seen".
	maxTextValueWordCount = 4
	// minReactiveIndex is the signal-to-cut-off ratio from which most assays are reactive.
	minReactiveIndex = 1.0
)

// isPlaceholder reports whether token starts text such as "DNR" or "Not done".
func isPlaceholder(token *layout.Token) bool {
	const maxTokenCount = 2
	tokens := token.Cell.Tokens[token.Index:min(token.Index+maxTokenCount, len(token.Cell.Tokens))]
	return lexicon.Placeholders.MeasurePrefix(tokens.SplitWords()) > 0
}

// hasPlaceholderValue reports whether a placeholder precedes every value of owner, other than an earlier result's.
func (p *page) hasPlaceholderValue(owner *entry) bool {
	for _, token := range owner.fields {
		if role := p.findColumn(token).role; role != roleUnknown && role != roleResult && token.Cell != owner.getNameCell() {
			continue
		}
		if token.HasKind(valueKinds...) {
			return false
		}
		if isPlaceholder(token) {
			return true
		}
	}
	return false
}

// markTextValue makes one value of free text in the result column of a qualitative test. Otherwise
// "Crystals  Calcium oxalate  Nil" would read as its reference, "Nil".
func (p *page) markTextValue(owner *entry) {
	isQualitative := owner.hasCandidate(func(marker *biomarker.Biomarker) bool { return marker.CanonicalUnit == "" })
	if !isQualitative || owner.isCard || owner.hasPlainValue() || owner.fields.Contains(rangeKinds...) {
		return
	}
	for index, token := range owner.fields {
		cell := token.Cell
		isText := token.Index == 0 && token.Kind == notation.KindWord && index+len(cell.Tokens) <= len(owner.fields) &&
			len(cell.Terms) <= maxTextValueWordCount && vocabulary.CountLetters(cell.Text) > maxNoiseLetterCount
		if isText && p.isInValueColumn(owner, token) {
			text := *token
			text.Kind, text.Text, text.Box = notation.KindQualitative, cell.Text, cell.Box
			text.ImageBox = text.ImageBox.Union(cell.Tokens[len(cell.Tokens)-1].ImageBox)
			owner.fields = layout.Tokens{&text}
			return
		}
	}
}

func (p *page) isInValueColumn(owner *entry, token *layout.Token) bool {
	if owner.line.header.hasRole(roleResult) {
		found := p.findColumn(token)
		return found.role == roleResult && layout.OverlapsHorizontally(found.box, token.Cell.Box)
	}
	return slices.ContainsFunc(owner.neighbours, func(other *entry) bool {
		values := other.fields.Filter(valueKinds...)
		return len(values) > 0 && !other.isInline() && layout.OverlapsHorizontally(values[0].Box, token.Cell.Box)
	})
}

// isInReferenceColumn reports whether, in a table without a header, a neighbour prints its expected word in the column of token.
func isInReferenceColumn(owner *entry, token *layout.Token) bool {
	return owner.line.header == nil && !owner.isInline() && !owner.isCard && slices.ContainsFunc(owner.neighbours, func(other *entry) bool {
		words := other.fields.Filter(notation.KindQualitative)
		return len(words) > 1 && words[0].Cell != words[1].Cell && areInSameColumn(words[1], token)
	})
}

// contradictsIndex reports whether a negative word stands beside a reactive assay index, so that the
// word may be the reference rather than the result.
func contradictsIndex(owner *entry, word, index value) bool {
	number, isNumber := notation.ParseNumber(index.Text, notation.DecimalPoint)
	return isNumber && number.Value >= minReactiveIndex && index.fieldIndex < word.fieldIndex && !hasSiteCodeShape(index.Token) &&
		owner.hasCandidate(func(marker *biomarker.Biomarker) bool {
			return !marker.Interpret(biomarker.Measurement{ValueText: word.Text}, biomarker.Demographics{}).IsPositive
		})
}
