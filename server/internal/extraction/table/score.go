package table

import (
	"terang/server/internal/biomarker"
	"terang/server/internal/extraction/layout"
	"terang/server/internal/extraction/notation"
	"terang/server/internal/extraction/vocabulary"
)

// Weights of the evidence that a token is the current result. A candidate needs a positive sum.
const (
	weightResultColumn   = 2.0
	weightValueLabel     = 3.0
	weightFollowingUnit  = 1.5
	weightColumnShare    = 2.0
	weightLargePrint     = 2.0
	weightExpectedWord   = 6.0 // a word outranks the assay index of a qualitative test
	weightOtherColumn    = -1.0
	weightFollowingDate  = -2.0
	weightUnexpectedWord = -2.0
	weightSoleRange      = -1.9 // the only range beside another value is its reference
	weightSiteCode       = -2.0
	weightBrackets       = -4.0
	weightRangeColumn    = -12.0

	// minLargePrintHeight, as a multiple of the name's height, marks the value of a card.
	minLargePrintHeight = 1.1
)

var weightsByKind = map[notation.Kind]float64{
	notation.KindNumber: 3, notation.KindPair: 3, notation.KindTitre: 3,
	notation.KindQualitative: 2.5, notation.KindBound: 2, notation.KindInterval: 2,
}

func (p *page) scoreValue(owner *entry, index int) float64 {
	token := owner.fields[index]
	next := findNextField(owner.fields, index)
	isPlain := token.HasKind(plainValueKinds...)
	score := weightsByKind[token.Kind] + p.scorePosition(owner, token)
	for _, evidence := range []struct {
		isPresent bool
		weight    float64
	}{
		{lexicon.ValueLabels.OccursIn(findLabel(owner.fields, index)), weightValueLabel},
		{next != nil && next.Kind == notation.KindUnit && (isPlain || token == owner.getFirstValue()), weightFollowingUnit},
		{next != nil && next.Kind == notation.KindDate && token != owner.getFirstValue(), weightFollowingDate},
		{owner.isCard && isLargePrint(owner, token), weightLargePrint},
		{isBracketed(token), weightBrackets},
		{hasSiteCodeShape(token) && (next == nil || next.Kind != notation.KindUnit), weightSiteCode},
		{token.HasKind(rangeKinds...) && isSoleRange(owner, token), weightSoleRange},
	} {
		if evidence.isPresent {
			score += evidence.weight
		}
	}
	if token.Kind == notation.KindQualitative {
		score += scoreWord(owner, token)
	}
	return score
}

// scorePosition weighs the header above token and the tokens in its column.
func (p *page) scorePosition(owner *entry, token *layout.Token) float64 {
	if token.Cell == owner.getNameCell() {
		return 0
	}
	score := 0.0
	if !owner.isCard {
		score = weightColumnShare * (owner.measureColumnShare(token, plainValueKinds...) - owner.measureColumnShare(token, rangeKinds...))
	}
	switch found := p.findColumn(token); {
	case found.role == roleResult:
		return score + weightResultColumn
	case found.role == roleRange && !token.HasKind(plainValueKinds...) && score <= 0:
		return weightRangeColumn
	case found.role == roleRange || found.role == roleFlag:
		return score + weightOtherColumn
	default:
		return score
	}
}

func scoreWord(owner *entry, token *layout.Token) float64 {
	isAccepted := func(marker *biomarker.Biomarker) bool { return marker.AcceptsQualitativeValue(token.Text) }
	if owner.isMatched() && !owner.hasCandidate(isAccepted) {
		return weightUnexpectedWord
	}
	isQuantitative := owner.hasCandidate(func(marker *biomarker.Biomarker) bool {
		return marker.CanonicalUnit != "" || marker.Specimen == biomarker.SpecimenUrine
	})
	isStatus := lexicon.StatusWords.Matches(vocabulary.SplitWords(token.Text))
	switch {
	case owner.isMatched() && !isQuantitative && !isStatus && !isBracketed(token):
		return weightExpectedWord
	case token != owner.getFirstValue() && (isStatus || owner.getFirstValue().Kind != notation.KindQualitative):
		return weightUnexpectedWord
	default:
		return 0
	}
}

func isLargePrint(owner *entry, token *layout.Token) bool {
	return token.Box.Height >= minLargePrintHeight*owner.getNameBox().Height
}

func isSoleRange(owner *entry, token *layout.Token) bool {
	return len(owner.fields.Filter(rangeKinds...)) == 1 && token != owner.getFirstValue()
}
