package table

import (
	"cmp"
	"slices"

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
	if best.score <= 0 || p.isLookupTable(owner, best, candidates) {
		return nil
	}
	candidates = slices.DeleteFunc(candidates, func(other value) bool {
		return other.Token != best.Token && !other.HasKind(plainValueKinds...) && !isComparatorInOtherUnit(owner, other, best)
	})
	if best.unit = p.findOwnUnit(owner, best, candidates); best.unit == "" && best.Kind != notation.KindQualitative {
		best.unit = findSharedUnit(owner)
	}

	best.isAmbiguous = owner.isCard && p.isCloserToNextName(owner, best)

	var values []value
	for _, other := range candidates {
		if other.Token == best.Token || best.Kind == notation.KindQualitative {
			continue
		}
		if other.unit = p.findOwnUnit(owner, other, candidates); other.unit != "" && !areUnitsEqual(other.unit, best.unit) {
			values = append(values, other)
		} else if p.isCompetingValue(owner, other, best) {
			best.isAmbiguous = true
		}
	}
	if best.Kind == notation.KindQualitative && len(candidates) > 1 {
		// The unit belongs to the assay index beside the word.
		best.unit, best.isAmbiguous = "", contradictsIndex(owner, best, candidates[0])
	}
	values = append(values, best)
	slices.SortFunc(values, func(first, second value) int { return cmp.Compare(first.fieldIndex, second.fieldIndex) })
	return values
}

// isLookupTable reports whether best is one of a series of equally likely values: the column under a
// test's name in a table of result patterns, or an ascending row of a conversion table.
func (p *page) isLookupTable(owner *entry, best value, candidates []value) bool {
	const minColumnLength, minRowLength = 3, 5
	if owner.isCard {
		series := slices.DeleteFunc(slices.Clone(candidates), func(other value) bool {
			return other.Kind != best.Kind || !areInSameColumn(best.Token, other.Token) || best.score-other.score >= weightFollowingUnit
		})
		return len(series) >= minColumnLength && !best.HasKind(rangeKinds...)
	}
	ticks := listTicks(owner.line.Line)
	return len(ticks) >= minRowLength && len(ticks) == len(owner.fields) && isAscending(ticks) && !p.findColumn(best.Token).isDated
}

// isCompetingValue also holds for a column of numbers in a cumulative table whose date is missing or unreadable.
func (p *page) isCompetingValue(owner *entry, other, best value) bool {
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
