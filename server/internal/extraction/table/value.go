package table

import (
	"regexp"
	"slices"

	"terang/server/internal/biomarker"
	"terang/server/internal/extraction/layout"
	"terang/server/internal/extraction/notation"
	"terang/server/internal/extraction/vocabulary"
)

// siteCodePattern matches the code of the performing laboratory, such as "02".
var siteCodePattern = regexp.MustCompile(`^0[1-9]$`)

func hasSiteCodeShape(token *layout.Token) bool { return siteCodePattern.MatchString(token.Text) }

// value is a token that may be a result.
type value struct {
	*layout.Token
	// fieldIndex is the position in entry.fields.
	fieldIndex  int
	score       float64
	unit        string
	isAmbiguous bool
}

// listCandidates returns the fields of owner that may be its current result, in printed order.
func (p *page) listCandidates(owner *entry) []value {
	var candidates []value
	axisLabels := findAxisLabels(owner)
	for index, token := range owner.fields {
		if token.HasKind(valueKinds...) && !slices.Contains(axisLabels, token) && !p.isExcluded(owner, index) {
			candidates = append(candidates, value{Token: token, fieldIndex: index, score: p.scoreValue(owner, index)})
		}
	}
	if owner.isCard {
		return p.dropEarlierValues(candidates)
	}
	return candidates
}

func (p *page) isExcluded(owner *entry, index int) bool {
	token := owner.fields[index]
	switch {
	case token.Kind == notation.KindInterval && !mayHaveIntervalValue(owner),
		token.Kind == notation.KindQualitative && isLabelPart(token) && index > 0,
		token.Kind == notation.KindQualitative && isInReferenceColumn(owner, token),
		p.IsRecognized && isMisreadArrow(token),
		owner.isMatched() && owner.match.IsPair != (token.Kind == notation.KindPair),
		p.isOutsideResultColumns(owner, token):
		return true
	}
	label := findLabel(owner.fields, index)
	valueLabelLength := lexicon.ValueLabels.MeasureLongestPhrase(label)
	if max(lexicon.RangeLabels.MeasureLongestPhrase(label), lexicon.PreviousLabels.MeasureLongestPhrase(label)) > valueLabelLength {
		return true
	}
	return isPartOfPhrase(owner, token)
}

// isMisreadArrow recognises the "1" that OCR makes of an arrow after an uncertain value, as in "1.3 1".
func isMisreadArrow(token *layout.Token) bool {
	previous := token.GetPrevious()
	return len(token.Text) == 1 && previous.HasKind(notation.KindNumber) && previous.IsUncertain
}

func mayHaveIntervalValue(owner *entry) bool {
	return !owner.isMatched() || owner.hasCandidate(func(marker *biomarker.Biomarker) bool {
		return marker.AcceptsUnit("/HPF") || marker.AcceptsUnit("/LPF")
	})
}

func (p *page) isOutsideResultColumns(owner *entry, token *layout.Token) bool {
	if token.Cell == owner.getNameCell() {
		return false
	}
	found := p.findColumn(token)
	isMisreadUnit := found.role == roleUnit && token.IsUncertain && token != owner.getFirstValue()
	return found.role == rolePrevious || (found.isOver(token) && (isMisreadUnit || found.hasRole(roleIgnored, roleLow, roleHigh)))
}

// isPartOfPhrase reports whether the words around token make it something else: "See note 2", "8 hours".
func isPartOfPhrase(owner *entry, token *layout.Token) bool {
	preceding := token.Cell.Tokens[:token.Index]
	if last := owner.name.GetLast(); last.Cell == token.Cell && last.Index < token.Index {
		preceding = preceding[last.Index+1:]
	}
	if preceding.Filter(notation.KindWord, notation.KindNumber).GetLast().IsPhraseOf(lexicon.NonValuePrefixes) {
		return true
	}
	if next := token.GetNext(); next.HasKind(notation.KindWord) {
		if next.IsPhraseOf(lexicon.NonValueSuffixes) || (token.Kind == notation.KindQualitative && isLabelPart(token)) {
			return true
		}
	}
	return countProseWords(preceding) > 1
}

// findLabel returns the words of the one cell that directly precedes fields[index].
func findLabel(fields layout.Tokens, index int) vocabulary.Words {
	start := index
	for start > 0 && fields[start-1].HasKind(textKinds...) && fields[start-1].Cell == fields[index-1].Cell {
		start--
	}
	label := fields[start:index]
	// Words after another value in their cell describe that value.
	if len(label) > 0 && label[0].Cell != fields[index].Cell && (label[0].Index > 0 || label[0].Box.X > fields[index].Box.Right()) {
		return nil
	}
	words := label.SplitWords()
	if lexicon.StatusLabels.OccursIn(words) {
		return nil
	}
	return words
}

// findNextField returns the field after fields[index] that is neither a flag nor punctuation.
func findNextField(fields layout.Tokens, index int) *layout.Token {
	for _, token := range fields[index+1:] {
		if !token.HasKind(notation.KindFlag, notation.KindPunctuation) {
			return token
		}
	}
	return nil
}
