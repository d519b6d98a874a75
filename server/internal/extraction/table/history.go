package table

import (
	"cmp"
	"regexp"
	"slices"

	"terang/server/internal/extraction/layout"
	"terang/server/internal/extraction/notation"
)

// garbledDatePattern matches what OCR leaves of a date: digits in groups that no value or range has.
var garbledDatePattern = regexp.MustCompile(`^\S*\d\S*/\S*\d\d\S*$|^\d{6,10}$|^\d{1,2}[- ]\S{3}[- ]\d{2,4}$`)

func resemblesDate(cell *layout.Cell) bool {
	return garbledDatePattern.MatchString(cell.Text) && !cell.Tokens.Contains(notation.KindUnit, notation.KindPair)
}

func containsOnlyYears(tokens layout.Tokens) bool {
	values := tokens.Filter(valueKinds...)
	return len(values) > 1 && !slices.ContainsFunc(values, func(token *layout.Token) bool {
		_, isYear := notation.ParsePeriodSuffix(token.Text)
		return !isYear
	})
}

// parseDatedColumn parses a header such as "12/03/24", "2023" or "Previous (Mar 2023)".
func (p *page) parseDatedColumn(cell *layout.Cell) *column {
	if len(cell.Terms) > maxHeaderWordCount+1 || cell.Tokens[0].Text == ":" {
		return nil
	}
	dated := &column{role: roleResult, box: cell.Box, isDated: true}
	labelWordCount := len(cell.Tokens.Filter(notation.KindWord))
	if dates := cell.Tokens.Filter(notation.KindDate); len(dates) == 1 {
		dated.date = p.parseDate(dates[0])
	} else if start, isPeriod := notation.ParsePeriodSuffix(cell.Text); isPeriod && len(dates) == 0 {
		// The month, or "Year", is a word.
		dated.date, labelWordCount = start, labelWordCount-1
	} else {
		return nil
	}
	labelRole, _ := classifyHeader(cell.Terms)
	if labelRole == rolePrevious {
		dated.role = rolePrevious
	} else if labelRole != roleResult && labelWordCount > 0 {
		return nil
	}
	return dated
}

// parseAdjacentDates parses dates that share a cell with each other or with the next header, as in "11-Dec-24 Units".
func (p *page) parseAdjacentDates(cell *layout.Cell) []*column {
	var columns []*column
	tokens := cell.Tokens
	for ; tokens.GetFirst().HasKind(notation.KindDate); tokens = tokens[1:] {
		columns = append(columns, &column{role: roleResult, box: tokens[0].Box, isDated: true, date: p.parseDate(tokens[0])})
	}
	if len(columns) == 0 || len(tokens) == 0 {
		return columns
	}
	last := &column{box: tokens[0].Box.Union(tokens.GetLast().Box), words: tokens.SplitWords()}
	if last.role, _ = classifyHeader(last.words); !last.hasRole(roleUnit, roleRange) {
		return nil
	}
	return append(columns, last)
}

func (h *header) hasHistory() bool {
	return slices.ContainsFunc(h.columns, (*column).isHistory)
}

func (c *column) isHistory() bool { return c.isDated || c.role == rolePrevious }

func (c *column) holdsValues() bool { return c.role == roleResult || c.role == rolePrevious }

// resolveHistoryColumns decides which column of each cumulative table holds the current result.
func (p *page) resolveHistoryColumns() {
	rowsByHeader := map[*header][]layout.Tokens{}
	for _, current := range p.entries {
		if active := current.line.header; active != nil && !active.isResolved && current.isMatched() && current.hasValue() {
			values := current.fields.Filter(notation.KindNumber, notation.KindPair, notation.KindQualitative)
			rowsByHeader[active] = append(rowsByHeader[active], slices.DeleteFunc(values, hasSiteCodeShape))
		}
	}
	for active, rows := range rowsByHeader {
		active.removeUnrelatedDates(rows)
		if active.isResolved = true; active.hasHistory() {
			active.removeSpanningColumns(rows)
			active.fitColumnsToValues(rows)
			active.markPreviousColumns(p.IsRecognized)
		}
	}
}

// removeUnrelatedDates discards a line of dates that heads no results, such as the dates of birth,
// collection and report under their labels.
func (h *header) removeUnrelatedDates(rows []layout.Tokens) {
	dated := h.listDatedColumns()
	if len(dated) == 0 {
		return
	}
	isLabelled := slices.ContainsFunc(h.columns, func(other *column) bool {
		return !other.isDated && other.role != roleUnknown && layout.MeasureVerticalOverlap(other.box, dated[0].box) > 0
	})
	hasSeries := slices.ContainsFunc(rows, func(values layout.Tokens) bool {
		return len(values) > 1 && findClosestColumn(dated, values[0]) != findClosestColumn(dated, values[1]) &&
			haveSimilarMagnitude(values[0], values[1])
	})
	if !isLabelled && !hasSeries {
		h.columns = slices.DeleteFunc(h.columns, func(current *column) bool { return current.isDated })
	}
}

// haveSimilarMagnitude tells two results of one test from one result in two units.
func haveSimilarMagnitude(first, second *layout.Token) bool {
	const maxRatio = 2.0
	firstNumber, isFirstValid := notation.ParseNumber(first.Text, notation.DecimalPoint)
	secondNumber, isSecondValid := notation.ParseNumber(second.Text, notation.DecimalPoint)
	return isFirstValid && isSecondValid &&
		max(firstNumber.Value, secondNumber.Value) <= maxRatio*min(firstNumber.Value, secondNumber.Value)
}

// removeSpanningColumns keeps one column where two header lines label the same values, as "Result"
// over or under a date does.
func (h *header) removeSpanningColumns(rows []layout.Tokens) {
	all := slices.Clone(h.columns)
	values := slices.Concat(rows...)
	h.columns = slices.DeleteFunc(h.columns, func(current *column) bool {
		if current.isHistory() {
			return false
		}
		isOnOtherLine := false
		for _, other := range all {
			if other.isHistory() && layout.MeasureVerticalOverlap(current.box, other.box) <= 0 {
				isOnOtherLine = true
				if layout.OverlapsHorizontally(current.box, other.box) {
					return true
				}
			}
		}
		return isOnOtherLine && current.role == roleResult && !slices.ContainsFunc(values, func(token *layout.Token) bool {
			return layout.OverlapsHorizontally(current.box, token.Box)
		})
	})
	slices.SortStableFunc(h.columns, func(first, second *column) int { return cmp.Compare(first.box.X, second.box.X) })
}

// fitColumnsToValues moves each value column onto the values of the rows that fill every column,
// because a header may be aligned left while its numbers are aligned right.
func (h *header) fitColumnsToValues(rows []layout.Tokens) {
	columns := slices.DeleteFunc(slices.Clone(h.columns), func(current *column) bool { return !current.holdsValues() })
	isFirstRow := true
	for _, values := range rows {
		if len(values) != len(columns) || values.Contains(notation.KindQualitative) || !areUnderColumns(values, columns) {
			continue
		}
		for index, token := range values {
			if isFirstRow {
				columns[index].box = token.Box
			}
			columns[index].box = columns[index].box.Union(token.Box)
		}
		isFirstRow = false
	}
}

// areUnderColumns reports whether each value lies between the headers on either side of its column.
func areUnderColumns(values layout.Tokens, columns []*column) bool {
	for index, token := range values {
		center := token.Box.Center().X
		if (index > 0 && center < columns[index-1].box.Right()) || (index+1 < len(columns) && center > columns[index+1].box.X) ||
			layout.MeasureHorizontalOverlap(columns[index].box, token.Box) < -maxColumnDistance*token.Box.Height {
			return false
		}
	}
	return true
}

// markPreviousColumns leaves roleResult on an undated result column or, without one, on the latest date.
func (h *header) markPreviousColumns(isRecognized bool) {
	dated := h.listDatedColumns()
	if len(dated) == 0 {
		return
	}
	compareDates := func(first, second *column) int { return first.date.Compare(second.date) }
	latest := slices.MaxFunc(dated, compareDates).date
	hasUndatedResult := slices.ContainsFunc(h.columns, func(current *column) bool { return current.role == roleResult && !current.isDated })
	for _, current := range dated {
		isHeadedPrevious := slices.ContainsFunc(h.columns, func(other *column) bool {
			return other.role == rolePrevious && !other.isDated && layout.OverlapsHorizontally(other.box, current.box)
		})
		if hasUndatedResult || isHeadedPrevious || (current.date.Before(latest) && !current.date.IsZero()) {
			current.role = rolePrevious
		}
	}
	isAscending := slices.IsSortedFunc(dated, compareDates)
	slices.Reverse(dated)
	h.isOrderUncertain = isRecognized && !hasUndatedResult && !isAscending && !slices.IsSortedFunc(dated, compareDates)
}
