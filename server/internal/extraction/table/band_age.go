package table

import (
	"slices"

	"terang/server/internal/biomarker"
	"terang/server/internal/extraction/layout"
	"terang/server/internal/extraction/notation"
)

// minAdultAgeYears divides a band labelled "Child" from one labelled "Adult".
const minAdultAgeYears = 18

// isAgeOrDuration recognises "40-49 years", "Age >50" and "2 hours".
func isAgeOrDuration(token *layout.Token) bool {
	return token.GetNext().IsPhraseOf(lexicon.NonValueSuffixes) || token.GetPrevious().IsPhraseOf(lexicon.NonValuePrefixes)
}

// filterBandsByAge drops the bands of other age groups, when the report prints the subject's age.
func (p *page) filterBandsByAge(bands []band) []band {
	if p.options.AgeYears == nil || len(bands) == 1 {
		return bands
	}
	return filterBands(bands, func(candidate band) bool { return candidate.admitsAge(*p.options.AgeYears) })
}

// admitsAge is false for an age group that is not stated in whole years.
func (b band) admitsAge(ageYears int) bool {
	words, ages := b.label.SplitWords(), lexicon.Ages
	index := slices.IndexFunc(b.label, func(token *layout.Token) bool { return token.HasKind(rangeKinds...) })
	switch {
	case ages.Infant.OccursIn(words):
		return false
	case ages.Years.OccursIn(words):
		return index >= 0 && containsAge(b.label[index], ageYears)
	case ages.Adult.OccursIn(words) != ages.Child.OccursIn(words):
		return ages.Adult.OccursIn(words) == (ageYears >= minAdultAgeYears)
	default:
		return true
	}
}

func containsAge(ageRange *layout.Token, ageYears int) bool {
	bounds, isValid := notation.ParseRange(ageRange.Text, notation.DecimalPoint)
	return isValid && bounds.ClassifyValue(float64(ageYears)) == biomarker.FlagNormal
}
