package table

import (
	"slices"

	"terang/server/internal/biomarker"
	"terang/server/internal/extraction/notation"
)

// maxValueToBoundRatio is how far above a range a value may lie before the range must belong to the other unit.
const maxValueToBoundRatio = 4.0

func filterBands(bands []band, isKept func(band) bool) []band {
	return slices.DeleteFunc(slices.Clone(bands), func(candidate band) bool { return !isKept(candidate) })
}

// listBandsOfValue returns the bands that belong to owner.values[index].
func (p *page) listBandsOfValue(owner *entry, index int, format notation.NumberFormat) []band {
	bands := p.listBands(owner)
	var owned []band
	for position, candidate := range bands {
		isOwned := areUnitsEqual(candidate.unit, owner.values[index].unit)
		if candidate.unit == "" || (p.IsRecognized && !isOwned) {
			isOwned = p.findValueOfBand(owner.values, bands, position, format) == index
		}
		if isOwned {
			owned = append(owned, candidate)
		}
	}
	return owned
}

// findValueOfBand returns the index of the value that bands[position] is printed for.
func (p *page) findValueOfBand(values []value, bands []band, position int, format notation.NumberFormat) int {
	current, lastIndex := bands[position], len(values)-1
	first, last := values[0], values[lastIndex]
	switch {
	case lastIndex == 0:
		return 0
	case p.linesByCell[first.Cell] != p.linesByCell[last.Cell]:
		return slices.IndexFunc(values, func(other value) bool { return p.linesByCell[other.Cell] == current.line })
	case bands[0].Box.X < first.Box.X:
		return slices.IndexFunc(values, func(other value) bool { return other.Box.X > current.Box.X })
	case bands[0].Box.X < last.Box.X:
		if nextIndex := slices.IndexFunc(values, func(other value) bool { return other.Box.X > current.Box.X }); nextIndex >= 0 {
			return nextIndex - 1
		}
		return lastIndex
	case len(bands) == len(values) && current.class == bandUnlabelled && current.sex == "":
		return position
	}
	bounds, _ := notation.ParseRange(bands[0].text, format)
	if number, isNumber := notation.ParseNumber(last.Text, format); isNumber && isFarOutside(number.Value, bounds) {
		return 0
	}
	return lastIndex
}

func isFarOutside(number float64, bounds biomarker.Range) bool {
	if bounds.High == nil {
		return bounds.Low != nil && number > *bounds.Low*maxValueToBoundRatio
	}
	return number > *bounds.High*maxValueToBoundRatio
}

// selectBands returns the bands that make up the reference range of owner, or none when that is ambiguous.
func (p *page) selectBands(owner *entry, bands []band, valueLine *line) []band {
	bands = p.filterBandsByAge(p.filterBandsBySex(bands))
	bands = slices.CompactFunc(bands, func(first, second band) bool { return first.text == second.text })
	if len(bands) == 1 && bands[0].class != bandAdverse {
		return bands
	}
	onValueLine := filterBands(bands, func(candidate band) bool { return candidate.line == valueLine })
	if len(onValueLine) == 1 && onValueLine[0].isUnconditional() {
		return onValueLine
	}
	if standard := filterBands(onValueLine, p.isInStandardRangeColumn); len(standard) == 1 && len(onValueLine) > 1 {
		return standard
	}
	if acceptable := filterBands(bands, func(candidate band) bool { return candidate.class == bandAcceptable }); len(acceptable) > 0 {
		return acceptable
	}
	unlabelled := filterBands(bands, func(candidate band) bool { return candidate.class == bandUnlabelled })
	// Brackets mark the range, unless they mark a second unit as in "5.4 (97)  3.9-6.1 (70-110)".
	hasBracketedValue := slices.ContainsFunc(owner.fields.Filter(notation.KindNumber), isBracketed)
	marked := filterBands(unlabelled, func(candidate band) bool { return isBracketed(candidate.Token) != hasBracketedValue })
	for _, selected := range [][]band{filterBands(bands, owner.namesCondition), marked, unlabelled} {
		if len(selected) == 1 {
			return selected
		}
	}
	return nil
}

// isInStandardRangeColumn tells the laboratory's range from an optimal range or a target beside it.
func (p *page) isInStandardRangeColumn(candidate band) bool {
	return lexicon.StandardRangeHeaders.MeasurePrefix(p.findColumn(candidate.Token).words) > 0 &&
		candidate.class != bandAdverse && candidate.class != bandConditional && len(candidate.Cell.Tokens.Filter(rangeKinds...)) == 1
}

// namesCondition reports whether the name repeats the label of candidate, as "Cortisol (AM)" does "AM: 133-537".
func (e *entry) namesCondition(candidate band) bool {
	words := candidate.label.SplitWords()
	return len(words) > 0 && candidate.class != bandAdverse && slices.Contains(e.name.SplitWords(), words[0])
}

// isUnconditional reports whether the band has no label, known or not.
func (b band) isUnconditional() bool {
	tokens := b.Cell.Tokens
	return b.class == bandUnlabelled && countProseWords(tokens) == 0 && !slices.ContainsFunc(tokens.Filter(rangeKinds...), isAgeOrDuration)
}

// filterBandsBySex drops the bands of the other sex. A band without a sex continues the one before it.
func (p *page) filterBandsBySex(bands []band) []band {
	if len(bands) == 1 && p.options.Sex == "" {
		return bands
	}
	var kept []band
	var sex biomarker.Sex
	for _, candidate := range bands {
		if candidate.sex != "" {
			sex = candidate.sex
		}
		if sex == "" || sex == p.options.Sex {
			kept = append(kept, candidate)
		}
	}
	return kept
}

// mergeBands returns the range that spans bands. It is empty when one of them is unreadable.
func mergeBands(bands []band, format notation.NumberFormat) biomarker.Range {
	var merged biomarker.Range
	for index, current := range bands {
		bounds, isValid := notation.ParseRange(current.text, format)
		if !isValid {
			return biomarker.Range{}
		}
		if index == 0 || bounds.Low == nil || (merged.Low != nil && *bounds.Low < *merged.Low) {
			merged.Low = bounds.Low
		}
		if index == 0 || bounds.High == nil || (merged.High != nil && *bounds.High > *merged.High) {
			merged.High = bounds.High
		}
	}
	return merged
}
