package table

import (
	"slices"
	"time"

	"terang/server/internal/extraction/layout"
	"terang/server/internal/extraction/notation"
)

// isCardResult tells a card from a column of an interpretation table, whose header also names a test.
func (p *page) isCardResult(card *entry) bool {
	first := card.values[0]
	rowLabel := p.linesByCell[first.Cell].Cells[0]
	if class, _ := classifyBand(rowLabel.Terms); class != bandUnlabelled && rowLabel.Box.Right() < card.getNameBox().X {
		return false
	}
	if !first.HasKind(rangeKinds...) {
		// Several numbers without a unit are the axis of a chart.
		return !first.isAmbiguous || first.unit != ""
	}
	if lexicon.ValueLabels.OccursIn(findLabel(card.fields, first.fieldIndex)) {
		return true
	}
	hasOwnUnit := card.fields.Contains(notation.KindUnit) && (p.IsRecognized || card.acceptsUnit(first.unit))
	isLineOfTitles := card.line.entries[0].isMatched() && len(card.line.entries[0].leading) == 0
	isDistinctFromBands := isLargePrint(card, first.Token) || len(p.listBands(card)) <= 1
	return hasOwnUnit && isLineOfTitles && isDistinctFromBands && countProseWords(first.Cell.Tokens) == 0
}

// dropEarlierValues removes the history from a card that lists one dated value per line. An undated
// value before the list is the current one.
func (p *page) dropEarlierValues(candidates []value) []value {
	datesByToken := map[*layout.Token]time.Time{}
	var latest time.Time
	for _, candidate := range candidates {
		if dates := p.linesByCell[candidate.Cell].Tokens.Filter(notation.KindDate); len(dates) == 1 {
			date := p.parseDate(dates[0])
			if datesByToken[candidate.Token] = date; date.After(latest) {
				latest = date
			}
		}
	}
	hasUndatedValue := len(candidates) > 0 && candidates[0].HasKind(plainValueKinds...) && datesByToken[candidates[0].Token].IsZero()
	return slices.DeleteFunc(candidates, func(candidate value) bool {
		date, isDated := datesByToken[candidate.Token]
		return isDated && (hasUndatedValue || date.Before(latest))
	})
}

// isCloserToNextName reports whether the value of card may belong to the name under it instead.
func (p *page) isCloserToNextName(card *entry, selected value) bool {
	below := p.linesByCell[selected.Cell].below
	if below == nil || len(below.entries) == 0 || !isTestName(below.entries[0]) || isAnnotation(below.entries[0]) ||
		selected.Box.X < card.getNameCell().Box.Right() {
		return false
	}
	next := below.entries[0]
	return (next.isCard || next.lacksValue()) &&
		distanceTolerance*measureDistance(selected.Box, next.getNameBox()) < measureDistance(selected.Box, card.getNameBox())
}

// findAxisLabels returns the numbers on a gauge that repeat the bounds of the card's range.
func findAxisLabels(owner *entry) layout.Tokens {
	numbers := owner.fields.Filter(notation.KindNumber)
	if !owner.isCard || len(numbers) < 2 {
		return nil
	}
	var labels layout.Tokens
	for _, rangeToken := range owner.fields.Filter(rangeKinds...) {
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
