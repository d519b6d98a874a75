package table

import (
	"cmp"
	"slices"
	"time"

	"terang/server/internal/document"
	"terang/server/internal/extraction/analyte"
	"terang/server/internal/extraction/layout"
	"terang/server/internal/extraction/notation"
	"terang/server/internal/extraction/vocabulary"
)

// role is the content of a column. The values are the keys of headers in vocabulary.yaml.
type role string

const (
	roleUnknown  role = ""
	roleName     role = "name"
	roleResult   role = "result"
	rolePrevious role = "previous"
	roleUnit     role = "unit"
	roleRange    role = "range"
	roleLow      role = "low"
	roleHigh     role = "high"
	roleNormal   role = "normal"
	roleFlag     role = "flag"
	roleIgnored  role = "ignored"
)

const (
	// maxHeaderWordCount is the length of the longest column header, "Previous result and date (mmol/L)".
	maxHeaderWordCount = 7
	// maxHeaderHeight, in text heights, spans a header with lines for date, time and request number.
	maxHeaderHeight = 8.0
	// maxColumnDistance, in text heights, is how far a value may lie beside its header.
	maxColumnDistance = 8.0
)

type column struct {
	role  role
	box   document.Box
	words vocabulary.Words
	unit  string
	// isDated is set for a column of a cumulative table. Its date is zero when it is unreadable.
	isDated bool
	date    time.Time
}

type header struct {
	columns []*column
	box     document.Box
	// hasRows is set once a result follows the header.
	hasRows bool
	// interrupted is the header of the table that an interpretation table interrupts.
	interrupted *header
	// isOrderUncertain means that the latest column of a cumulative table may be misidentified.
	isOrderUncertain bool
	isResolved       bool
}

func (h *header) hasRole(roles ...role) bool {
	return h != nil && slices.ContainsFunc(h.columns, func(candidate *column) bool { return slices.Contains(roles, candidate.role) })
}

// findColumn returns the column of token. It has roleUnknown when no header applies.
func (p *page) findColumn(token *layout.Token) *column {
	if active := p.linesByCell[token.Cell].header; active != nil && len(active.columns) > 0 {
		closest := findClosestColumn(active.columns, token)
		if layout.MeasureHorizontalOverlap(closest.box, token.Box) > -maxColumnDistance*token.Box.Height {
			return closest
		}
	}
	return &column{}
}

func findClosestColumn(columns []*column, token *layout.Token) *column {
	return slices.MaxFunc(columns, func(first, second *column) int {
		return cmp.Compare(layout.MeasureHorizontalOverlap(first.box, token.Box), layout.MeasureHorizontalOverlap(second.box, token.Box))
	})
}

// assignHeaders gives each line the closest header above it, which may be on an earlier page.
func (p *page) assignHeaders() {
	for _, current := range p.lines {
		// Two photos do not share coordinates.
		if current.above != nil || (current.predecessor != nil && !p.IsRecognized) {
			current.header = current.predecessor.header
		}
		if parsed := p.parseHeader(current); parsed != nil {
			current.header, current.isHeader, current.entries = mergeHeaders(current.header, parsed), true, nil
			continue
		}
		if p.startsOtherTable(current) {
			current.header = nil
		}
		if current.header != nil && slices.ContainsFunc(current.entries, func(candidate *entry) bool {
			return candidate.isMatched() && candidate.hasPlainValue()
		}) {
			current.header = cmp.Or(current.header.interrupted, current.header)
			current.header.hasRows = true
		}
	}
}

// startsOtherTable reports whether source has a name where its inherited header expects data.
func (p *page) startsOtherTable(source *line) bool {
	if source.header == nil || len(source.entries) == 0 || !source.entries[0].isMatched() || !source.entries[0].hasValue() || source.entries[0].isInline() {
		return false
	}
	name := source.entries[0].name[0]
	return source.header.hasRole(roleName) &&
		!slices.ContainsFunc(source.header.columns, func(other *column) bool {
			return other.role == roleName && other.box.Right() > name.Box.X-maxColumnDistance*name.Box.Height
		}) &&
		slices.Contains([]role{roleResult, roleUnit, roleRange}, p.findColumn(name).role)
}

// mergeHeaders returns the header in force after the header line parsed.
func mergeHeaders(active, parsed *header) *header {
	if active == nil {
		return parsed
	}
	distance := parsed.box.Y - active.box.Y
	if !active.hasRows && distance > 0 && distance <= maxHeaderHeight*parsed.box.Height && active.hasHistory() != parsed.hasHistory() {
		active.columns = append(active.columns, parsed.columns...)
		return active
	}
	if !parsed.hasRole(roleResult, rolePrevious, roleUnit) {
		parsed.interrupted = cmp.Or(active.interrupted, active)
	}
	return parsed
}

func (p *page) parseHeader(source *line) *header {
	if slices.ContainsFunc(source.entries, func(candidate *entry) bool {
		return candidate.match.Quality >= analyte.QualityLikely && candidate.hasValue() && !containsOnlyYears(candidate.fields)
	}) {
		return nil
	}
	parsed := &header{box: source.Box}
	knownCount := 0
	for index, cell := range source.Cells {
		columns := p.parseHeaderCell(cell)
		switch {
		case len(columns) > 0:
			parsed.columns, knownCount = append(parsed.columns, columns...), knownCount+len(columns)
		case p.IsRecognized && resemblesDate(cell):
			parsed.columns = append(parsed.columns, &column{role: roleResult, box: cell.Box, isDated: true})
		case index > 0 && layout.ContainsKind(cell.Tokens, notation.KindNumber, notation.KindInterval, notation.KindBound):
			return nil
		case len(cell.Terms) > 0:
			parsed.columns = append(parsed.columns, &column{box: cell.Box})
		}
	}
	if knownCount < 2 || 2*knownCount <= len(parsed.columns) || !parsed.hasRole(roleName, roleResult, rolePrevious, roleUnit) {
		return nil
	}
	parsed.resolveBandColumns()
	return parsed
}

// resolveBandColumns settles "Low", "Normal" and "High". They hold the result itself when no other
// column does, and "Normal" also does beside "Abnormal".
func (h *header) resolveBandColumns() {
	holdsResults := !h.hasRole(roleResult) && h.hasRole(roleNormal) && h.hasRole(roleUnit)
	for _, current := range h.columns {
		switch {
		case holdsResults && (current.role == roleLow || current.role == roleHigh || current.role == roleNormal):
			current.role = roleResult
		case current.role == roleNormal && h.hasRole(roleRange) && h.hasRole(roleResult):
			current.role = roleUnknown
		case current.role == roleNormal:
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
	if len(cell.Terms) > maxHeaderWordCount || layout.ContainsKind(cell.Tokens, notation.KindNumber, notation.KindInterval, notation.KindBound, notation.KindDate) ||
		slices.ContainsFunc(cell.Tokens, func(token *layout.Token) bool { return token.Text == ":" }) {
		return nil
	}
	var columns []*column
	remainingWordCount := 0
	for index, token := range cell.Tokens {
		if remainingWordCount <= 0 && token.Kind != notation.KindPunctuation {
			words := splitTokenWords(cell.Tokens[index:])
			var tokenRole role
			if tokenRole, remainingWordCount = classifyHeader(words); len(columns) == 0 && token.Kind == notation.KindUnit && notation.IsLaboratoryUnit(token.Text) {
				tokenRole = cmp.Or(tokenRole, roleResult)
			}
			if len(columns) == 0 && tokenRole == roleUnknown {
				return nil
			}
			if len(columns) == 0 || startsNextColumn(columns[len(columns)-1], tokenRole, token) {
				columns = append(columns, &column{role: tokenRole, box: token.Box, words: words})
			}
		}
		remainingWordCount -= len(vocabulary.SplitWords(token.Text))
		if len(columns) > 0 {
			columns[len(columns)-1].addToken(token)
		}
	}
	return columns
}

func (c *column) addToken(token *layout.Token) {
	c.box = c.box.Union(token.Box)
	if token.Kind == notation.KindUnit && notation.IsLaboratoryUnit(token.Text) {
		c.unit = token.Text
	}
}

func startsNextColumn(previous *column, next role, token *layout.Token) bool {
	return next != previous.role && !isBracketed(token) && slices.Contains([]role{roleUnit, roleRange, rolePrevious}, next) &&
		slices.Contains([]role{roleResult, roleUnit, roleFlag, roleRange}, previous.role)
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
