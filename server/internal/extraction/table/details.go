package table

import (
	"slices"

	"terang/server/internal/extraction/layout"
	"terang/server/internal/extraction/notation"
)

const (
	// maxDetailLineCount covers a card, or a range with a band on each line.
	maxDetailLineCount = 8
	// maxDetailGap, in text heights, is the space between the lines of one row.
	maxDetailGap = 2.0
	// maxDetailProseWordCount allows for band labels that the vocabulary lacks.
	maxDetailProseWordCount = 2
)

// attachDetails gives each entry the values, units and ranges that are printed on other lines.
func (p *page) attachDetails() {
	for _, current := range p.entries {
		if current.hasOwnValue() {
			p.attachBandsAbove(current)
		}
	}
	for _, current := range p.entries {
		switch {
		case p.claimedCells[current.getNameCell()] && p.linesByCell[current.getNameCell()] == current.line:
			current.fields = nil
		case current.lacksValue() || p.isRangeUnderValue(current):
			p.attachCard(current)
		default:
			p.attachLinesBelow(current)
			p.attachRangeBesideProse(current)
		}
	}
}

// listUnclaimedCells returns the unclaimed cells of source within the horizontal bounds of owner.
func (p *page) listUnclaimedCells(owner *entry, source *line) []*layout.Cell {
	return slices.DeleteFunc(slices.Clone(source.Cells), func(cell *layout.Cell) bool {
		return p.claimedCells[cell] || !owner.spansCell(cell)
	})
}

func (e *entry) spansCell(cell *layout.Cell) bool {
	center := cell.Box.Center().X
	return center >= e.left && center < e.right
}

// startsOtherResult reports whether source is a paragraph or has another result within the horizontal bounds of owner.
func startsOtherResult(owner *entry, source *line) bool {
	return len(source.Tokens) > maxFieldCount || slices.ContainsFunc(source.entries, owner.isEndedBy)
}

func (e *entry) isEndedBy(other *entry) bool {
	if !slices.ContainsFunc(slices.Concat(other.name, other.fields), func(token *layout.Token) bool { return e.spansCell(token.Cell) }) {
		return false
	}
	isMidSentence := other.name[0].Index > 0 && !followsNameLabel(other) && (other.isInline() || !other.hasPlainValue())
	if isMidSentence || other.isParenthesised() || isAnnotation(other) || other.match.IsGeneric {
		return other.match.IsConfident() && other.hasOwnValue()
	}
	isInNameColumn := other.getNameBox().X <= e.getNameBox().X+maxIndent*e.getNameBox().Height
	isUnknownResult := other.hasOwnValue() && isInNameColumn && !isAdministrative(other) && len(other.name) <= maxUnknownNameWordCount
	return other.match.IsConfident() || isUnknownResult
}

func (p *page) claimCells(cells []*layout.Cell) layout.Tokens {
	var tokens layout.Tokens
	for _, cell := range cells {
		p.claimedCells[cell] = true
		tokens = append(tokens, cell.Tokens...)
	}
	return tokens
}

func (p *page) attachLinesBelow(owner *entry) {
	upper := owner.line
	for range maxDetailLineCount {
		source := upper.below
		if source == nil || source.isHeader || startsOtherResult(owner, source) ||
			source.Box.Y-upper.Box.Bottom() > maxDetailGap*owner.getNameBox().Height {
			return
		}
		upper = source
		cells := p.listUnclaimedCells(owner, source)
		if len(cells) == 0 {
			continue
		}
		if holdsSecondQuantity(owner, cells) {
			owner.fields = append(owner.fields, p.claimCells(cells)...)
			continue
		}
		// A number alone under the value starts the next row.
		if first := cells[0].Tokens[0]; first.Kind == notation.KindNumber && areInSameColumn(first, owner.getFirstValue()) {
			return
		}
		details := p.selectDetailCells(owner, cells)
		if isBracketedUnit(cells[0]) && !slices.Contains(details, cells[0]) {
			details = slices.Concat(cells[:1], details)
		}
		if len(details) == 0 && !isNameAnnotation(source, cells) {
			return
		}
		owner.details = append(owner.details, p.claimCells(details)...)
	}
}

// attachRangeBesideProse handles a labelled range under the value whose line starts with a description of the test.
func (p *page) attachRangeBesideProse(owner *entry) {
	source := owner.line.below
	if source == nil || len(source.Cells) != 2 || owner.details.Contains(rangeKinds...) || len(owner.fields.Filter(valueKinds...)) > 1 {
		return
	}
	prose, cell := source.Cells[0], source.Cells[1]
	if len(prose.Terms) >= minNoteWordCount && lexicon.RangeLabels.MeasurePrefix(cell.Terms) > 0 &&
		isDirectlyAbove(owner.getFirstValue().Cell.Box, cell.Box) {
		owner.details = append(owner.details, p.claimCells(source.Cells[1:])...)
	}
}

// holdsSecondQuantity reports whether cells repeat the result in another unit, without a name.
func holdsSecondQuantity(owner *entry, cells []*layout.Cell) bool {
	tokens := layout.NewLine(cells).Tokens
	units := tokens.Filter(notation.KindUnit)
	return countProseWords(tokens) == 0 && tokens.Contains(notation.KindNumber) && len(units) > 0 &&
		owner.acceptsUnit(units[0].Text) && owner.fields.Contains(notation.KindUnit) &&
		!slices.ContainsFunc(owner.fields, func(token *layout.Token) bool { return areUnitsEqual(token.Text, units[0].Text) })
}

// isNameAnnotation reports whether source holds only a method or a translation.
func isNameAnnotation(source *line, cells []*layout.Cell) bool {
	return len(cells) == 1 && (len(cells[0].Terms) <= 1 || (len(source.entries) > 0 && isAnnotation(source.entries[0]))) &&
		!lexicon.NoteLabels.OccursIn(cells[0].Terms)
}

// selectDetailCells returns the cells that continue the unit or the range of owner.
func (p *page) selectDetailCells(owner *entry, cells []*layout.Cell) []*layout.Cell {
	if len(cells) > 1 && areLeftAligned(owner.getNameBox(), cells[0].Box) && !lexicon.RangeLabels.OccursIn(cells[0].Terms) &&
		!cells[0].Tokens.Contains(rangeKinds...) {
		// The name column holds a method or the label of an interpretation table.
		mayHaveRangeUnderValue := !owner.fields.Contains(notation.KindInterval) && owner.isAnnotatedBy(cells[0]) &&
			isNameAnnotation(p.linesByCell[cells[0]], cells[:1])
		return slices.DeleteFunc(cells[1:], func(cell *layout.Cell) bool {
			isUnderValue := layout.OverlapsHorizontally(cell.Box, owner.getFirstValue().Box) && countProseWords(cell.Tokens) == 0
			return !p.isInRangeColumn(owner, cell) && (!mayHaveRangeUnderValue || !isUnderValue)
		})
	}
	tokens := layout.NewLine(cells).Tokens
	hasRangeLabel := lexicon.RangeLabels.MeasurePrefix(cells[0].Terms) > 0
	if !hasRangeLabel && tokens.Contains(plainValueKinds...) && !p.isInRangeColumn(owner, cells[0]) {
		return nil
	}
	proseWordCount := countProseWords(tokens)
	if proseWordCount == 0 || (len(cells) == 1 && p.isWrappedBandLabel(cells[0])) || (tokens.Contains(rangeKinds...) &&
		(hasRangeLabel || (proseWordCount <= maxDetailProseWordCount && p.isInRangeColumn(owner, cells[0])))) {
		return cells
	}
	return nil
}

func (p *page) isInRangeColumn(owner *entry, cell *layout.Cell) bool {
	for _, token := range slices.Concat(owner.fields, owner.details).Filter(rangeKinds...) {
		if layout.OverlapsHorizontally(token.Cell.Box, cell.Box) {
			return true
		}
	}
	return p.findColumn(cell.Tokens[0]).role == roleRange
}
