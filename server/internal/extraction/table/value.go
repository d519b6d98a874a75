package table

import (
	"regexp"
	"slices"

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

// siteCodePattern matches the code of the performing laboratory, such as "02".
var siteCodePattern = regexp.MustCompile(`^0[1-9]$`)

func hasSiteCodeShape(token *layout.Token) bool { return siteCodePattern.MatchString(token.Text) }

// value is a token that may be a result.
type value struct {
	*layout.Token
	// fieldIndex is the position in entry.fields.
	fieldIndex int
	score      float64
	unit       string
	hasRival   bool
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

// findAxisLabels returns the numbers on a gauge that repeat the bounds of the card's range.
func findAxisLabels(owner *entry) []*layout.Token {
	numbers := layout.FilterByKind(owner.fields, notation.KindNumber)
	if !owner.isCard || len(numbers) < 2 {
		return nil
	}
	var labels []*layout.Token
	for _, rangeToken := range layout.FilterByKind(owner.fields, rangeKinds...) {
		for _, bound := range notation.ListNumbers(rangeToken.Text) {
			for _, number := range slices.Backward(numbers) {
				if number.Text == bound {
					labels = append(labels, number)
					break
				}
			}
		}
	}
	return labels
}

func (p *page) isExcluded(owner *entry, index int) bool {
	token := owner.fields[index]
	switch {
	case token.Kind == notation.KindInterval && !mayHaveIntervalValue(owner),
		token.Kind == notation.KindQualitative && isLabelPart(token) && index > 0,
		token.Kind == notation.KindQualitative && isInReferenceColumn(owner, token),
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

func mayHaveIntervalValue(owner *entry) bool {
	return !owner.isMatched() || owner.hasCandidate(func(marker *biomarker.Biomarker) bool {
		return marker.AcceptsUnit("/HPF") || marker.AcceptsUnit("/LPF")
	})
}

func (p *page) isOutsideResultColumns(owner *entry, token *layout.Token) bool {
	if token.Cell == owner.name[0].Cell {
		return false
	}
	found := p.findColumn(token)
	isUnderHeader := layout.MeasureHorizontalOverlap(found.box, token.Box) > -token.Box.Height
	return found.role == rolePrevious || (isUnderHeader && slices.Contains([]role{roleIgnored, roleLow, roleHigh}, found.role))
}

// isPartOfPhrase reports whether the words around token make it something else: "See note 2", "8 hours".
func isPartOfPhrase(owner *entry, token *layout.Token) bool {
	preceding, following := token.Cell.Tokens[:token.Index], token.Cell.Tokens[token.Index+1:]
	if last := owner.name[len(owner.name)-1]; last.Cell == token.Cell && last.Index < token.Index {
		preceding = preceding[last.Index+1:]
	}
	if words := splitTokenWords(preceding); len(words) > 0 && lexicon.NonValuePrefixes.Matches(words[len(words)-1:]) {
		return true
	}
	if len(following) > 0 && following[0].Kind == notation.KindWord && (lexicon.NonValueSuffixes.Matches(vocabulary.SplitWords(following[0].Text)) ||
		(token.Kind == notation.KindQualitative && isLabelPart(token))) {
		return true
	}
	return countProseWords(preceding) > 1
}

// findLabel returns the words of the one cell that directly precedes fields[index].
func findLabel(fields []*layout.Token, index int) vocabulary.Words {
	start := index
	for start > 0 && fields[start-1].HasKind(textKinds...) && fields[start-1].Cell == fields[index-1].Cell {
		start--
	}
	label := fields[start:index]
	// Words after another value in their cell describe that value.
	if len(label) > 0 && label[0].Cell != fields[index].Cell && (label[0].Index > 0 || label[0].Box.X > fields[index].Box.Right()) {
		return nil
	}
	words := splitTokenWords(label)
	if lexicon.StatusLabels.OccursIn(words) {
		return nil
	}
	return words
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
		{next != nil && next.Kind == notation.KindUnit && (isPlain || isFirstValue(owner, token)), weightFollowingUnit},
		{next != nil && next.Kind == notation.KindDate && !isFirstValue(owner, token), weightFollowingDate},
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
	if token.Cell == owner.name[0].Cell {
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
	case !isFirstValue(owner, token) && (isStatus || layout.FilterByKind(owner.fields, valueKinds...)[0].Kind != notation.KindQualitative):
		return weightUnexpectedWord
	default:
		return 0
	}
}

func isLargePrint(owner *entry, token *layout.Token) bool {
	return token.Box.Height >= minLargePrintHeight*owner.getNameBox().Height
}

func isFirstValue(owner *entry, token *layout.Token) bool {
	return layout.FilterByKind(owner.fields, valueKinds...)[0] == token
}

func isSoleRange(owner *entry, token *layout.Token) bool {
	return len(layout.FilterByKind(owner.fields, rangeKinds...)) == 1 && !isFirstValue(owner, token)
}

// findNextField returns the field after fields[index] that is neither a flag nor punctuation.
func findNextField(fields []*layout.Token, index int) *layout.Token {
	for _, token := range fields[index+1:] {
		if !token.HasKind(notation.KindFlag, notation.KindPunctuation) {
			return token
		}
	}
	return nil
}
