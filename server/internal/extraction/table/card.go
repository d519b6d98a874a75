package table

import (
	"slices"

	"terang/server/internal/extraction/layout"
	"terang/server/internal/extraction/notation"
)

const (
	// maxCardGap, in text heights, leaves room for a gauge between the lines of a card.
	maxCardGap = 4.0
	// minTitleHeight, as a fraction of a card title's height, separates the next title from smaller captions.
	minTitleHeight = 0.93
)

// attachCard collects the value, unit and range that a card or a gauge prints under or over its title.
func (p *page) attachCard(title *entry) {
	isPartOfSentence := title.name[0].Index > maxBulletTokenCount || len(title.name) > maxNameTokenCount
	isNoteTitle := lexicon.NoteLabels.OccursIn(listSentenceStart(title).SplitWords())
	if isPartOfSentence || isNoteTitle || title.isParenthesised() || title.match.IsGeneric {
		return
	}
	cells := p.listCardCells(title)
	if above := p.listValueCellsAbove(title, cells); len(above) > 0 {
		cells = slices.Concat(above, slices.DeleteFunc(cells, func(cell *layout.Cell) bool {
			return title.fields.Contains(rangeKinds...) || !cell.Tokens.Contains(rangeKinds...) || cell.Tokens.Contains(plainValueKinds...)
		}))
	}
	if len(cells) == 0 {
		return
	}
	tokens := layout.NewLine(cells).Tokens
	isComplete := tokens.Contains(notation.KindUnit) && tokens.Contains(rangeKinds...)
	if containsOwnValue(tokens) && (title.match.IsConfident() || isComplete) {
		title.fields, title.isCard = append(title.fields, p.claimCells(cells)...), true
	}
}

// listCardCells returns the cells without prose between title and the next result.
func (p *page) listCardCells(title *entry) []*layout.Cell {
	var cardCells []*layout.Cell
	upper := title.line
	for range maxDetailLineCount {
		source := upper.below
		if source == nil || startsOtherResult(title, source) || startsOtherCard(title, source) || isNextRow(title, source) ||
			source.Box.Y-upper.Box.Bottom() > maxCardGap*title.getNameBox().Height {
			break
		}
		if upper = source; source.isHeader {
			continue
		}
		cells := p.listUnclaimedCells(title, source)
		for index, cell := range cells {
			if isDataCell(cell) && (index == 0 || !isAdministrativeLabel(cells[index-1])) {
				cardCells = append(cardCells, cell)
			}
		}
	}
	return cardCells
}

func isAdministrativeLabel(cell *layout.Cell) bool {
	return lexicon.AdministrativeWords.OccursIn(cell.Terms) && countProseWords(cell.Tokens) > 0 && !cell.Tokens.Contains(notation.KindDate)
}

func isDataCell(cell *layout.Cell) bool {
	proseWordCount := countProseWords(cell.Tokens)
	if proseWordCount == 0 {
		return true
	}
	startsWithData := cell.Tokens[0].HasKind(valueKinds...) || allLabels.MeasurePrefix(cell.Terms) > 0
	return startsWithData && proseWordCount <= maxDetailProseWordCount+1
}

// startsOtherCard reports whether source holds the title of a test that is not in the catalogue.
func startsOtherCard(title *entry, source *line) bool {
	return slices.ContainsFunc(source.entries, func(other *entry) bool {
		return title.spansCell(other.getNameCell()) && areLeftAligned(title.getNameBox(), other.getNameBox()) &&
			other.getNameBox().Height >= minTitleHeight*title.getNameBox().Height &&
			len(other.name) == len(other.getNameCell().Tokens) && isTestName(other) &&
			allLabels.MeasurePrefix(other.getNameCell().Terms) == 0
	})
}

// isNextRow reports whether source is a table row with an unreadable name: it has a value, and a
// range under the range of title.
func isNextRow(title *entry, source *line) bool {
	ownRange, otherRange := title.fields.Filter(rangeKinds...).GetFirst(), source.Tokens.Filter(rangeKinds...).GetFirst()
	return ownRange != nil && otherRange != nil && areInSameColumn(ownRange, otherRange) && source.Tokens.Contains(plainValueKinds...)
}

// listValueCellsAbove returns a value that no earlier title has claimed and that stands directly
// over title, as on a dashboard tile, or over the range or gauge beside title.
func (p *page) listValueCellsAbove(title *entry, cellsBelow []*layout.Cell) []*layout.Cell {
	above := title.line.above
	if above == nil || above.isHeader || len(above.entries) > 0 {
		return nil
	}
	cells := p.listUnclaimedCells(title, above)
	if len(cells) == 0 {
		return nil
	}
	first, titleBox := cells[0], title.getNameBox()
	gap := titleBox.Y - first.Box.Bottom()
	isValue := containsOwnValue(first.Tokens) && first.Tokens[0].Kind != notation.KindInterval && countProseWords(first.Tokens) == 0
	if !isValue || gap > titleBox.Height {
		return nil
	}
	isUnderValue := func(token *layout.Token) bool { return layout.OverlapsHorizontally(first.Box, token.Box) }
	hasCloserValueBelow := slices.ContainsFunc(cellsBelow, func(cell *layout.Cell) bool {
		return containsOwnValue(cell.Tokens) && cell.Box.Y-titleBox.Bottom() <= distanceTolerance*gap
	})
	isOverTitleOrGauge := slices.ContainsFunc(title.name, isUnderValue) || isGaugePointer(title, above)
	if slices.ContainsFunc(title.fields, isUnderValue) || (isOverTitleOrGauge && !hasCloserValueBelow) {
		return cells
	}
	return nil
}

// isGaugePointer reports whether source is one cell right of title, and closer to title than to the line above it.
func isGaugePointer(title *entry, source *line) bool {
	if len(source.Cells) > 1 || source.Box.X <= title.getNameCell().Box.Right() {
		return false
	}
	upper := source.above
	return upper == nil || upper.isHeader ||
		measureDistance(upper.Box, source.Box) > distanceTolerance*measureDistance(source.Box, title.getNameBox())
}

// isRangeUnderValue reports whether the only value of candidate, such as "<41", is the range of a number over it.
func (p *page) isRangeUnderValue(candidate *entry) bool {
	values := candidate.fields.Filter(valueKinds...)
	return len(values) == 1 && values[0].HasKind(rangeKinds...) && len(p.listValueCellsAbove(candidate, nil)) > 0
}
