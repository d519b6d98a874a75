package table

import (
	"slices"

	"terang/server/internal/extraction/layout"
	"terang/server/internal/extraction/notation"
)

const (
	// maxNoteLineCount bounds the search for the row or header above an entry.
	maxNoteLineCount = 12
	// minNoteWordCount separates a line of a note from a heading or a method.
	minNoteWordCount = 7
)

// isComparatorResult tells a result such as ">90" from a row of an interpretation table, which also
// has a name and comparators.
func (p *page) isComparatorResult(candidate *entry) bool {
	first := candidate.values[0]
	active := candidate.line.header
	if (active.hasRole(roleRange) && !active.hasRole(roleResult) && !active.hasRows) || isLabelledAsBand(candidate) {
		return false
	}
	rangeCells := map[*layout.Cell]bool{}
	for _, current := range p.listBands(candidate) {
		if current.line == candidate.line || lexicon.RangeLabels.MeasurePrefix(current.Cell.Terms) > 0 {
			rangeCells[current.Cell] = true
		}
	}
	isInTable := p.isInTable(candidate)
	switch {
	case lexicon.GuidanceWords.OccursIn(listSentenceStart(candidate).SplitWords()):
		return false
	case first.Kind == notation.KindInterval:
		return true
	case slices.Contains(candidate.leading, first.Token) || len(rangeCells) > 1:
		return isInTable && first.unit != ""
	case len(rangeCells) == 1:
		return first.unit != "" || (candidate.isMatched() && !followsNote(candidate))
	case candidate.isInline():
		return slices.ContainsFunc(candidate.neighbours, func(other *entry) bool {
			isInSameList := other.line == candidate.line || (areClose(candidate, other) && !followsNote(candidate))
			return isInSameList && other.isInline() && other.hasPlainValue()
		})
	default:
		isPositioned := isInTable || p.findColumn(first.Token).role == roleResult
		return candidate.fields.Contains(notation.KindQualitative) || (isPositioned && (!followsNote(candidate) || hasAlignedUnit(candidate)))
	}
}

// isLabelledAsBand reports whether a word such as "Men" or "Desirable" directly precedes the first comparator.
func isLabelledAsBand(candidate *entry) bool {
	index := slices.IndexFunc(candidate.fields, func(token *layout.Token) bool { return token.HasKind(rangeKinds...) })
	class, sex := classifyBand(findLabel(candidate.fields, index))
	return sex != "" || (class != bandUnlabelled && candidate.fields[index-1].Kind != notation.KindFlag)
}

// followsNote reports whether prose or a title such as "Targets" lies between candidate and the row or header above it.
func followsNote(candidate *entry) bool {
	source := candidate.line.above
	for range maxNoteLineCount {
		if source == nil || source.isHeader || slices.ContainsFunc(source.entries, func(other *entry) bool {
			return other.isMatched() && other.hasExactResult()
		}) {
			return false
		}
		if words := source.Tokens.SplitWords(); countProseWords(source.Tokens) >= minNoteWordCount ||
			lexicon.GuidanceWords.OccursIn(words) || lexicon.NoteLabels.MeasurePrefix(words) > 0 {
			return true
		}
		source = source.above
	}
	return true
}

func hasAlignedUnit(candidate *entry) bool {
	units := candidate.fields.Filter(notation.KindUnit)
	return len(units) > 0 && units[0].Cell != candidate.values[0].Cell &&
		candidate.measureColumnShare(units[0], notation.KindUnit, notation.KindInterval) >= minColumnShare
}
