package table

import (
	"cmp"
	"slices"
	"time"

	"terang/server/internal/document"
	"terang/server/internal/extraction/layout"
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

func (c *column) hasRole(roles ...role) bool { return slices.Contains(roles, c.role) }

// isOver reports whether the header is over token, rather than merely the closest one.
func (c *column) isOver(token *layout.Token) bool {
	return layout.MeasureHorizontalOverlap(c.box, token.Box) > -token.Box.Height
}

// hasRole is false for a nil header.
func (h *header) hasRole(roles ...role) bool {
	return h != nil && slices.ContainsFunc(h.columns, func(candidate *column) bool { return candidate.hasRole(roles...) })
}

func (h *header) listDatedColumns() []*column {
	return slices.DeleteFunc(slices.Clone(h.columns), func(candidate *column) bool { return !candidate.isDated })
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
	if !source.header.hasRole(roleName) || len(source.entries) == 0 {
		return false
	}
	first := source.entries[0]
	if !first.isMatched() || !first.hasValue() || first.isInline() {
		return false
	}
	isNearNameColumn := slices.ContainsFunc(source.header.columns, func(other *column) bool {
		return other.role == roleName && first.getNameBox().X-other.box.Right() < maxColumnDistance*first.getNameBox().Height
	})
	return !isNearNameColumn && p.findColumn(first.name[0]).hasRole(roleResult, roleUnit, roleRange)
}

// mergeHeaders returns the header in force after the header line parsed.
func mergeHeaders(active, parsed *header) *header {
	if active == nil {
		return parsed
	}
	distance := parsed.box.Y - active.box.Y
	isComplementary := active.hasHistory() != parsed.hasHistory() || (active.hasHistory() && active.hasRole(roleName) != parsed.hasRole(roleName))
	if !active.hasRows && distance > 0 && distance <= maxHeaderHeight*parsed.box.Height && isComplementary {
		active.columns = append(active.columns, parsed.columns...)
		return active
	}
	if !parsed.hasRole(roleResult, rolePrevious, roleUnit) {
		parsed.interrupted = cmp.Or(active.interrupted, active)
	}
	return parsed
}
