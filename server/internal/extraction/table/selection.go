package table

import (
	"cmp"
	"slices"
	"strings"

	"terang/server/internal/biomarker"
	"terang/server/internal/extraction/layout"
	"terang/server/internal/extraction/notation"
)

// minDecisiveMargin exceeds weightFollowingUnit, since a unit column also follows the last of several results.
const minDecisiveMargin = 1.9

// selectValues returns the current result of owner, once for each unit that it is printed in.
func (p *page) selectValues(owner *entry) []value {
	if p.hasPlaceholderValue(owner) {
		return nil
	}
	p.markTextValue(owner)
	p.adoptLeadingFields(owner)
	if p.IsRecognized {
		p.markMisreadUnits(owner)
	}
	candidates := p.listCandidates(owner)
	if len(candidates) == 0 {
		return nil
	}
	best := slices.MaxFunc(candidates, func(first, second value) int { return cmp.Compare(first.score, second.score) })
	if best.score <= 0 {
		return nil
	}
	candidates = slices.DeleteFunc(candidates, func(other value) bool {
		return other.Token != best.Token && !other.HasKind(plainValueKinds...) && !isComparatorInOtherUnit(owner, other, best)
	})
	if best.unit = p.findOwnUnit(owner, best, candidates); best.unit == "" && best.Kind != notation.KindQualitative {
		best.unit = findSharedUnit(owner)
	}

	best.hasRival = owner.isCard && p.isCloserToNextName(owner, best)

	var values []value
	for _, other := range candidates {
		if other.Token == best.Token || best.Kind == notation.KindQualitative {
			continue
		}
		if other.unit = p.findOwnUnit(owner, other, candidates); other.unit != "" && !areUnitsEqual(other.unit, best.unit) {
			values = append(values, other)
		} else if p.isRival(owner, other, best) {
			best.hasRival = true
		}
	}
	if best.Kind == notation.KindQualitative && len(candidates) > 1 {
		// The unit belongs to the assay index beside the word.
		best.unit, best.hasRival = "", contradictsIndex(owner, best, candidates[0])
	}
	values = append(values, best)
	slices.SortFunc(values, func(first, second value) int { return cmp.Compare(first.fieldIndex, second.fieldIndex) })
	return values
}

// isRival also holds for a column of numbers in a cumulative table whose date is missing or unreadable.
func (p *page) isRival(owner *entry, other, best value) bool {
	if other.Text == best.Text || hasSiteCodeShape(other.Token) {
		return false
	}
	isUndatedColumn := p.findColumn(best.Token).isDated && owner.measureColumnShare(other.Token, plainValueKinds...) >= minColumnShare
	return isUndatedColumn || best.score-other.score < minDecisiveMargin
}

// isComparatorInOtherUnit reports whether other repeats best, as in "<0.6 mg/L  <0.06 mg/dL". Any
// other comparator beside the result is a reference range.
func isComparatorInOtherUnit(owner *entry, other, best value) bool {
	if best.Kind != notation.KindBound || other.Kind != notation.KindBound || other.score <= 0 {
		return false
	}
	otherUnit, bestUnit := findNextField(owner.fields, other.fieldIndex), findNextField(owner.fields, best.fieldIndex)
	return otherUnit.HasKind(notation.KindUnit) && bestUnit.HasKind(notation.KindUnit) &&
		!areUnitsEqual(otherUnit.Text, bestUnit.Text) && !owner.fields[:other.fieldIndex].ContainsText(otherUnit.Text)
}

// adoptLeadingFields handles columns that stand left of the name.
func (p *page) adoptLeadingFields(owner *entry) {
	isValueFirst := !owner.hasPlainValue() && owner.leading.Contains(notation.KindUnit)
	adopted := owner.leading.FilterFunc(func(token *layout.Token) bool {
		return token.Cell != owner.getNameCell() && (isValueFirst || p.findColumn(token).hasRole(roleResult, roleRange, roleUnit))
	})
	owner.fields = append(adopted, owner.fields...)
}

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
	unit := chooseUnit(owner, append(slices.Concat(owner.fields, owner.details).Filter(notation.KindUnit), nameUnits...))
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
