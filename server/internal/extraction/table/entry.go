package table

import (
	"slices"

	"terang/server/internal/biomarker"
	"terang/server/internal/document"
	"terang/server/internal/extraction/analyte"
	"terang/server/internal/extraction/layout"
	"terang/server/internal/extraction/notation"
)

const (
	// maxIndent, in text heights, is how far the names of one table may be from its left edge.
	maxIndent = 3.0
	// neighbourCount is the number of entries on each side whose columns are compared with an entry's.
	neighbourCount = 8
)

// entry is a name with the tokens that belong to it. It may turn out to be a heading or a note.
type entry struct {
	line  *line
	name  layout.Tokens
	match analyte.Match
	// leading precedes the name on its line.
	leading layout.Tokens
	// fields may hold the value: the rest of the line, or the lines of a card.
	fields layout.Tokens
	// details are on other lines and hold only ranges, units and labels.
	details layout.Tokens
	// left and right bound the entry's cells on other lines.
	left, right float64
	isCard      bool
	// neighbours are nearby matched entries of the same table.
	neighbours []*entry
	values     []value
}

func (e *entry) isMatched() bool { return e.match.Quality > analyte.QualityNone }

func (e *entry) hasValue() bool { return e.fields.Contains(valueKinds...) }

func (e *entry) hasPlainValue() bool { return e.fields.Contains(plainValueKinds...) }

// hasOwnValue is hasValue without the ranges and band labels that may share a line with a wrapped name.
func (e *entry) hasOwnValue() bool { return containsOwnValue(e.fields) }

// lacksValue reports whether the entry has no more than a name, a unit and a range.
func (e *entry) lacksValue() bool {
	values := e.fields.Filter(valueKinds...)
	return !e.hasOwnValue() || (len(values) == 1 && values[0].Kind == notation.KindInterval && !mayHaveIntervalValue(e))
}

func containsOwnValue(tokens layout.Tokens) bool {
	return slices.ContainsFunc(tokens, func(token *layout.Token) bool {
		switch token.Kind {
		case notation.KindNumber, notation.KindPair, notation.KindTitre:
			return true
		case notation.KindQualitative:
			return !isLabelPart(token)
		case notation.KindBound, notation.KindInterval:
			isLabelledAsValue := lexicon.ValueLabels.Matches(findLabel(token.Cell.Tokens, token.Index))
			return isLabelledAsValue || (!isBracketed(token) && !allLabels.OccursIn(listNearbyTokens(token).Filter(textKinds...).SplitWords()))
		default:
			return false
		}
	})
}

// listNearbyTokens returns token and the tokens around it in its cell.
func listNearbyTokens(token *layout.Token) layout.Tokens {
	const radius = 3
	return token.Cell.Tokens[max(token.Index-radius, 0):min(token.Index+radius+1, len(token.Cell.Tokens))]
}

// isLabelPart reports whether a qualitative word labels a range, as in "Normal range" and "<1.0 Negative".
func isLabelPart(token *layout.Token) bool {
	next := token.GetNext()
	return next.HasText(":") || next.HasKind(rangeKinds...) || token.GetPrevious().HasKind(rangeKinds...) ||
		(next.HasKind(notation.KindWord) && next.IsPhraseOf(allLabels))
}

func (e *entry) getNameBox() document.Box { return e.name[0].Box }

func (e *entry) getNameCell() *layout.Cell { return e.name[0].Cell }

func (e *entry) isParenthesised() bool { return e.name[0].Text == "(" }

// getFirstValue returns the first field that has the form of a value, or nil.
func (e *entry) getFirstValue() *layout.Token { return e.fields.Filter(valueKinds...).GetFirst() }

// hasExactResult reports whether a value has been selected that is neither a comparator nor an interval.
func (e *entry) hasExactResult() bool {
	return len(e.values) > 0 && !e.values[0].HasKind(rangeKinds...)
}

// isInline reports whether the name and its first value share a cell, as in a running line.
func (e *entry) isInline() bool {
	first := e.getFirstValue()
	return first != nil && first.Cell == e.getNameCell()
}

func (e *entry) hasCandidate(isAccepted func(*biomarker.Biomarker) bool) bool {
	return slices.ContainsFunc(e.match.Candidates, isAccepted)
}

func (e *entry) acceptsUnit(unit string) bool {
	return e.hasCandidate(func(marker *biomarker.Biomarker) bool { return marker.AcceptsUnit(unit) })
}

// resemblesUnit reports whether OCR may have made token of one of the entry's units.
func (e *entry) resemblesUnit(token *layout.Token) bool {
	return e.hasCandidate(func(marker *biomarker.Biomarker) bool { return len(analyte.ListUnitReadings(marker, token.Text)) > 0 })
}

func (p *page) linkNeighbours() {
	var anchors []*entry
	anchorCounts := make([]int, len(p.entries))
	for index, current := range p.entries {
		anchorCounts[index] = len(anchors)
		if current.match.IsConfident() && current.hasValue() {
			anchors = append(anchors, current)
		}
	}
	for index, current := range p.entries {
		position := anchorCounts[index]
		for _, other := range anchors[max(position-neighbourCount, 0):min(position+neighbourCount+1, len(anchors))] {
			sharesNameColumn := layout.OverlapsHorizontally(current.getNameCell().Box, other.getNameCell().Box)
			if other != current && other.line.header == current.line.header && sharesNameColumn {
				current.neighbours = append(current.neighbours, other)
			}
		}
	}
}

// measureColumnShare returns the fraction of neighbours that have a token of one of kinds in the column of token.
func (e *entry) measureColumnShare(token *layout.Token, kinds ...notation.Kind) float64 {
	alignedCount, totalCount := 0, 0
	for _, neighbour := range e.neighbours {
		if !neighbour.hasPlainValue() || neighbour.isInline() {
			continue
		}
		totalCount++
		if slices.ContainsFunc(neighbour.fields.Filter(kinds...), func(other *layout.Token) bool { return areInSameColumn(token, other) }) {
			alignedCount++
		}
	}
	return float64(alignedCount) / float64(max(totalCount, 1))
}
