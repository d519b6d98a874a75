package table

import (
	"slices"
	"strings"

	"terang/server/internal/biomarker"
	"terang/server/internal/extraction/layout"
	"terang/server/internal/extraction/notation"
)

// markMisreadUnits retypes the words that stand where a unit is expected.
func (p *page) markMisreadUnits(owner *entry) {
	for _, token := range owner.name.Filter(notation.KindWord) {
		if isBracketed(token) && strings.Contains(token.Text, "/") && owner.resemblesUnit(token) {
			token.Kind = notation.KindUnit
		}
	}
	hasUnit := owner.fields.Contains(notation.KindUnit)
	followsValue := false
	for _, token := range slices.Concat(owner.fields, owner.details) {
		followsValue = followsValue || token.HasKind(valueKinds...)
		if token.Kind != notation.KindWord {
			continue
		}
		isInUnitColumn := !owner.isCard && owner.measureColumnShare(token, notation.KindUnit) >= minColumnShare
		if (followsValue && (owner.resemblesUnit(token) || strings.Contains(token.Text, "/"))) || (isInUnitColumn && !hasUnit) {
			token.Kind, hasUnit = notation.KindUnit, true
		}
	}
}

// findOwnUnit returns the unit that is printed for current alone, among the values of its entry.
func (p *page) findOwnUnit(owner *entry, current value, values []value) string {
	position := slices.IndexFunc(values, func(other value) bool { return other.Token == current.Token })
	start, end := current.fieldIndex+1, len(owner.fields)
	if position+1 < len(values) {
		end = values[position+1].fieldIndex
	}
	areUnitsFirst := owner.fields[:values[0].fieldIndex].Contains(notation.KindUnit) &&
		!owner.fields[values[len(values)-1].fieldIndex:].Contains(notation.KindUnit)
	if areUnitsFirst {
		if start, end = 0, current.fieldIndex; position > 0 {
			start = values[position-1].fieldIndex
		}
	}
	if units := owner.fields[start:end].Filter(notation.KindUnit); len(units) > 0 {
		return chooseUnit(owner, units)
	}
	return p.findColumn(current.Token).unit
}

// findSharedUnit returns a unit from anywhere in the entry: a unit column, the range or the name.
func findSharedUnit(owner *entry) string {
	nameUnits := slices.DeleteFunc(owner.name.Filter(notation.KindUnit), func(token *layout.Token) bool {
		return !strings.ContainsAny(token.Text, "/%") && (!isBracketed(token) || !owner.acceptsUnit(token.Text))
	})
	units := slices.Concat(owner.fields, owner.details).Filter(notation.KindUnit)
	// A unit in brackets may belong to a second value, as in "3.1 (55 %)  10^9/L".
	unbracketed := units.FilterFunc(func(token *layout.Token) bool { return !isBracketed(token) })
	unit := chooseUnit(owner, slices.Concat(unbracketed, units.FilterFunc(isBracketed), nameUnits))
	if unit == "" && strings.Contains(owner.name.String(), "%") {
		return "%"
	}
	return unit
}

// chooseUnit returns the first of units, skipping words such as "in" and "M" unless the biomarker has that unit.
func chooseUnit(owner *entry, units layout.Tokens) string {
	if len(units) > 1 && !notation.IsLaboratoryUnit(units[0].Text) && !owner.acceptsUnit(units[0].Text) {
		return chooseUnit(owner, units[1:])
	}
	for _, token := range units {
		isAlsoWord := slices.Contains([]string{"in", "m", "s"}, strings.ToLower(token.Text))
		if !isAlsoWord || owner.acceptsUnit(token.Text) || (!owner.isMatched() && token.Text == "s") {
			return token.Text
		}
	}
	return ""
}

func areUnitsEqual(first, second string) bool {
	return biomarker.NormalizeUnit(first) == biomarker.NormalizeUnit(second)
}

// isBracketedUnit reports whether cell holds only a unit in brackets, as the last line of a wrapped name may.
func isBracketedUnit(cell *layout.Cell) bool {
	content := cell.Tokens.FilterFunc(func(token *layout.Token) bool { return token.Kind != notation.KindPunctuation })
	return len(content) == 1 && content[0].Kind == notation.KindUnit && isBracketed(content[0])
}
