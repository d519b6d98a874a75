package table

import (
	"cmp"
	"slices"

	"terang/server/internal/extraction/layout"
	"terang/server/internal/extraction/notation"
	"terang/server/internal/extraction/vocabulary"
)

func (p *page) parseHeader(source *line) *header {
	if slices.ContainsFunc(source.entries, func(candidate *entry) bool {
		return candidate.match.IsConfident() && candidate.hasValue() && !containsOnlyYears(candidate.fields)
	}) {
		return nil
	}
	if isBracketedUnit(source.Cells[0]) && source.Tokens.Contains(notation.KindDate) {
		return nil
	}
	parsed := &header{box: source.Box}
	knownCount := 0
	for index, cell := range listHeaderCells(source) {
		columns := p.parseHeaderCell(cell)
		switch {
		case len(columns) > 0:
			parsed.columns, knownCount = append(parsed.columns, columns...), knownCount+len(columns)
		case p.IsRecognized && resemblesDate(cell):
			parsed.columns = append(parsed.columns, &column{role: roleResult, box: cell.Box, isDated: true})
		case index > 0 && cell.Tokens.Contains(numericKinds...):
			return nil
		case len(cell.Terms) > 0:
			parsed.columns = append(parsed.columns, &column{box: cell.Box})
		}
	}
	if knownCount < 2 || 2*knownCount <= len(parsed.columns) || !parsed.hasRole(roleName, roleResult, rolePrevious, roleUnit) {
		return nil
	}
	if parsed.isLineOfFields() {
		return nil
	}
	parsed.resolveBandColumns()
	return parsed
}

// listHeaderCells returns the cells of source with the first lines of its wrapped headers: those that
// are centred on source, and "Previous" in place of the "Result" under it.
func listHeaderCells(source *line) []*layout.Cell {
	above := source.above
	if above == nil || above.isHeader || above.Tokens.Contains(numericKinds...) {
		return source.Cells
	}
	cells := slices.Clone(source.Cells)
	for _, upper := range above.Cells {
		upperRole, _ := classifyHeader(upper.Terms)
		index := slices.IndexFunc(source.Cells, func(lower *layout.Cell) bool { return layout.OverlapsHorizontally(upper.Box, lower.Box) })
		switch {
		case index < 0 && upperRole != roleUnknown && measureDistance(upper.Box, source.Box) < maxCentringOffset*upper.Box.Height:
			cells = append(cells, upper)
		case index > 0 && isDirectlyAbove(upper.Box, cells[index].Box) &&
			lexicon.Headers[roleResult].Matches(cells[index].Terms) && lexicon.Headers[rolePrevious].Matches(upper.Terms):
			cells[index] = upper
		}
	}
	slices.SortStableFunc(cells, func(first, second *layout.Cell) int { return cmp.Compare(first.Box.X, second.Box.X) })
	return cells
}

// isLineOfFields recognises labelled dates, as in "Ref by  Dr Tan  Date  12/03/25", which head no column.
func (h *header) isLineOfFields() bool {
	firstIndex := slices.IndexFunc(h.columns, func(current *column) bool { return current.isDated })
	hasValueColumn := slices.ContainsFunc(h.columns, func(current *column) bool {
		return !current.isDated && current.hasRole(roleResult, rolePrevious, roleUnit)
	})
	if firstIndex < 0 || hasValueColumn || (h.hasRole(roleRange) && h.hasRole(roleHigh)) {
		return false
	}
	following := h.columns[firstIndex+1:]
	if len(following) == 0 {
		return true
	}
	isLabelled := firstIndex > 0 && h.columns[firstIndex-1].hasRole(roleIgnored, roleUnknown)
	return !following[0].isDated && following[0].role != roleFlag && (isLabelled || following[0].role != roleRange)
}

// resolveBandColumns settles "Low", "Normal" and "High". They hold the result itself when no other
// column does or when the same headers follow again, and "Normal" also does beside "Abnormal".
func (h *header) resolveBandColumns() {
	isResultTable := h.hasRole(roleUnit) || (h.hasRole(roleHigh) && h.hasRole(rolePrevious, roleFlag))
	holdsResults := isResultTable && !h.hasRole(roleResult) && h.hasRole(roleNormal)
	hasMiddleBand := slices.ContainsFunc(h.columns, func(other *column) bool {
		return other.role == roleRange && lexicon.Bands.Adverse.OccursIn(other.words)
	})
	for index, current := range h.columns {
		isRepeated := slices.ContainsFunc(h.columns[index+1:], func(other *column) bool { return slices.Equal(other.words, current.words) })
		switch {
		case holdsResults && current.hasRole(roleLow, roleHigh, roleNormal),
			hasMiddleBand && isResultTable && isRepeated && current.hasRole(roleLow, roleHigh, roleNormal, roleRange):
			current.role = roleResult
		case current.role == roleNormal && h.hasRole(roleRange) && h.hasRole(roleResult):
			current.role = roleUnknown
		case current.role == roleNormal, hasMiddleBand && current.hasRole(roleLow, roleHigh):
			current.role = roleRange
		}
	}
}

// parseHeaderCell returns the columns that cell names. Headers that are set close together, as in
// "RESULT UNITS", share a cell.
func (p *page) parseHeaderCell(cell *layout.Cell) []*column {
	if dated := p.parseDatedColumn(cell); dated != nil {
		return []*column{dated}
	}
	if columns := p.parseAdjacentDates(cell); len(columns) > 0 {
		return columns
	}
	hasData := cell.Tokens.Contains(numericKinds...) || cell.Tokens.Contains(notation.KindDate)
	if hasData || len(cell.Terms) > maxHeaderWordCount || cell.Tokens.ContainsText(":") {
		return nil
	}
	firstRole, remainingWordCount := classifyHeader(cell.Terms)
	if notation.IsLaboratoryUnit(cell.Text) {
		firstRole = roleResult
	} else if firstRole == roleUnknown {
		return nil
	}
	current := &column{role: firstRole, box: cell.Tokens[0].Box, words: cell.Terms}
	columns := []*column{current}
	for index, token := range cell.Tokens {
		if remainingWordCount <= 0 && token.Kind != notation.KindPunctuation {
			next := &column{box: token.Box, words: cell.Tokens[index:].SplitWords()}
			if next.role, remainingWordCount = classifyHeader(next.words); !isBracketed(token) && mayShareCell(current, next) {
				current, columns = next, append(columns, next)
			}
		}
		remainingWordCount -= len(vocabulary.SplitWords(token.Text))
		current.addToken(token)
	}
	return columns
}

func (c *column) addToken(token *layout.Token) {
	c.box = c.box.Union(token.Box)
	if token.Kind == notation.KindUnit && notation.IsLaboratoryUnit(token.Text) {
		c.unit = token.Text
	}
}

// mayShareCell tells two headers ("Units Reference") from one ("Result and Flag", "Previous Result").
func mayShareCell(left, right *column) bool {
	return left.role != right.role && left.hasRole(roleResult, roleUnit, roleFlag, roleRange) &&
		right.hasRole(roleUnit, roleRange, rolePrevious)
}

// classifyHeader returns the role of the longest header phrase that starts words, and its word count.
func classifyHeader(words vocabulary.Words) (best role, wordCount int) {
	for candidate, phrases := range lexicon.Headers {
		if length := phrases.MeasurePrefix(words); length > wordCount {
			best, wordCount = candidate, length
		}
	}
	return best, wordCount
}
