package biomarker

import "math"

// Sex is the sex at birth. The zero value behaves as SexUnspecified.
type Sex string

// Values of Sex.
const (
	SexFemale      Sex = "female"
	SexMale        Sex = "male"
	SexUnspecified Sex = "unspecified"
)

// minAdultAgeYears is the youngest age to which the default ranges apply.
const minAdultAgeYears = 18

// Demographics selects a default range.
type Demographics struct {
	Sex Sex
	// AgeYears is the age on the report date. Nil is treated as adult.
	AgeYears *int
}

// FindDefaultRange returns the default range for demographics, in unit. With sex
// unspecified it spans both sexes' ranges. Use Interpret to flag a value.
func (b *Biomarker) FindDefaultRange(demographics Demographics, unit string) (Range, bool) {
	terms, isConvertible := b.conversions[NormalizeUnit(unit)]
	bounds := mergeRanges(b.selectDefaultRanges(demographics))
	if !isConvertible || bounds.IsEmpty() {
		return Range{}, false
	}
	return convertDefaultRange(bounds, terms, 0), true
}

// selectDefaultRanges returns the two ranges that must agree on a flag. They are identical for a known sex.
func (b *Biomarker) selectDefaultRanges(demographics Demographics) (first, second Range) {
	switch {
	case demographics.AgeYears != nil && *demographics.AgeYears < minAdultAgeYears:
		return Range{}, Range{}
	case demographics.Sex == SexFemale:
		return b.femaleRange, b.femaleRange
	case demographics.Sex == SexMale:
		return b.maleRange, b.maleRange
	default:
		return b.femaleRange, b.maleRange
	}
}

// classifyByDefaultRange returns an empty range when no default applies or the sexes' ranges disagree.
func (b *Biomarker) classifyByDefaultRange(canonicalValues interval, demographics Demographics) (Flag, Range) {
	first, second := b.selectDefaultRanges(demographics)
	flag := first.classifyInterval(canonicalValues)
	if flag != second.classifyInterval(canonicalValues) {
		return FlagUnknown, Range{}
	}
	return flag, mergeRanges(first, second)
}

// mergeRanges returns the smallest range that contains both.
func mergeRanges(first, second Range) Range {
	firstLow, firstHigh := first.getBounds()
	secondLow, secondHigh := second.getBounds()
	merged := first
	if secondLow < firstLow {
		merged.Low = second.Low
	}
	if secondHigh > firstHigh {
		merged.High = second.High
	}
	return merged
}

// convertDefaultRange expresses canonical bounds in the printed unit. It rounds inwards and keeps at
// least valueDecimals, so a printed value has the same flag against the rounded and the exact bounds.
func convertDefaultRange(bounds Range, terms conversion, valueDecimals int) Range {
	convertBound := func(bound *float64, round func(float64) float64) *float64 {
		if bound == nil {
			return nil
		}
		value := terms.convertFromCanonical(*bound)
		if terms.Factor == 1 {
			return &value
		}
		scale := math.Pow10(min(max(valueDecimals, ChooseDecimals(value)), maxDecimals))
		value = round(removeFloatError(value*scale)) / scale
		return &value
	}
	return Range{Low: convertBound(bounds.Low, math.Ceil), High: convertBound(bounds.High, math.Floor)}
}
