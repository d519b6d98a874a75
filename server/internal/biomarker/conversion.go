package biomarker

import (
	"math"
	"slices"
)

// conversion defines canonical value = value in Unit × Factor + Offset.
type conversion struct {
	Unit   string  `yaml:"unit"`
	Factor float64 `yaml:"factor"`
	Offset float64 `yaml:"offset"`
}

func (c conversion) convertToCanonical(value float64) float64 {
	return removeFloatError(value*c.Factor + c.Offset)
}

func (c conversion) convertFromCanonical(value float64) float64 {
	return removeFloatError((value - c.Offset) / c.Factor)
}

// removeFloatError restores the decimal result of binary arithmetic, so that
// 0.55 L/L is 55% rather than 55.00000000000001%, which would exceed a bound of 55.
func removeFloatError(value float64) float64 {
	const (
		scale = 1e9
		// maxMagnitude keeps value × scale within the integers that a float64 represents exactly.
		maxMagnitude = (1 << 53) / scale
	)
	if math.Abs(value) > maxMagnitude {
		return value
	}
	return math.Round(value*scale) / scale
}

func indexConversions(canonicalUnit string, otherUnits []conversion) map[string]conversion {
	if canonicalUnit == "" {
		return nil
	}
	identity := conversion{Unit: canonicalUnit, Factor: 1}
	conversions := map[string]conversion{canonicalUnit: identity}
	if isImplicitUnit(canonicalUnit) {
		conversions[""] = identity
	}
	for _, other := range otherUnits {
		conversions[other.Unit] = other
	}
	// On a mass concentration, "G/L" is "g/L" printed in capitals.
	if gramsPerLitre, isFound := conversions[unitGramsPerLitre]; isFound {
		conversions[unitGigaPerLitre] = gramsPerLitre
	}
	return conversions
}

// ListUnits returns the keys of the accepted units, the canonical unit first.
func (b *Biomarker) ListUnits() []string {
	return slices.Clone(b.units)
}

// AcceptsUnit reports whether unit, in any spelling, is valid for this biomarker.
// The empty unit is valid for a qualitative test and where the unit is implicit, as for a ratio or BMI.
func (b *Biomarker) AcceptsUnit(unit string) bool {
	key := NormalizeUnit(unit)
	_, isConvertible := b.conversions[key]
	return isConvertible || b.isAssayUnit(key)
}

// isAssayUnit reports whether values in the unit are comparable with a printed range only.
func (b *Biomarker) isAssayUnit(key string) bool {
	return (key == "" && b.CanonicalUnit == "") || slices.Contains(b.assayUnits, key)
}

// FindConversion returns the terms of canonical value = value in unit × factor + offset.
func (b *Biomarker) FindConversion(unit string) (factor, offset float64, isConvertible bool) {
	terms, isConvertible := b.conversions[NormalizeUnit(unit)]
	return terms.Factor, terms.Offset, isConvertible
}

// ConvertValue converts value without rounding it to a display precision.
// It returns false when fromUnit or toUnit has no conversion for this biomarker.
func (b *Biomarker) ConvertValue(value float64, fromUnit, toUnit string) (float64, bool) {
	source, hasSource := b.conversions[NormalizeUnit(fromUnit)]
	target, hasTarget := b.conversions[NormalizeUnit(toUnit)]
	if !hasSource || !hasTarget {
		return 0, false
	}
	if source.Factor == target.Factor && source.Offset == target.Offset {
		return value, true
	}
	return target.convertFromCanonical(value*source.Factor + source.Offset), true
}

// IsPlausible reports whether a living person could have this result. A unit without
// a conversion has no limits, so only a negative or non-finite value is implausible in it.
func (b *Biomarker) IsPlausible(value float64, unit string) bool {
	if !isFinite(value) {
		return false
	}
	terms, isConvertible := b.conversions[NormalizeUnit(unit)]
	if !isConvertible {
		return value >= 0
	}
	return !b.plausibleRange.ClassifyValue(terms.convertToCanonical(value)).IsOutOfRange()
}

func isFinite(value float64) bool {
	return !math.IsNaN(value) && !math.IsInf(value, 0)
}
