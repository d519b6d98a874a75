package biomarker

import (
	"cmp"
	"fmt"
	"slices"
)

// biomarkerDefinition is the YAML form of a Biomarker; docs/adding-a-biomarker.md describes its fields.
type biomarkerDefinition struct {
	Biomarker         `yaml:",inline"`
	OtherUnits        []conversion `yaml:"other_units"`
	AssayUnits        []string     `yaml:"assay_units"`
	DefaultRange      Range        `yaml:"default_range"`
	FemaleRange       Range        `yaml:"female_range"`
	MaleRange         Range        `yaml:"male_range"`
	PlausibleRange    Range        `yaml:"plausible_range"`
	CriticalLimits    Range        `yaml:"critical_limits"`
	BenignFlags       []Flag       `yaml:"benign_flags"`
	QualitativeScheme string       `yaml:"qualitative_scheme"`
}

func (d *biomarkerDefinition) validate() error {
	if !slices.Contains([]Direction{DirectionLowerBetter, DirectionHigherBetter, DirectionRange}, d.Direction) {
		return fmt.Errorf("unknown direction %q", d.Direction)
	}
	specimens := []string{SpecimenBlood, SpecimenSerumOrPlasma, SpecimenUrine, SpecimenStool, SpecimenBody}
	if !slices.Contains(specimens, d.Specimen) {
		return fmt.Errorf("unknown specimen %q", d.Specimen)
	}
	if _, isDefined := qualitativeSchemes[d.QualitativeScheme]; !isDefined && d.QualitativeScheme != "" {
		return fmt.Errorf("unknown qualitative_scheme %q", d.QualitativeScheme)
	}
	for _, flag := range d.BenignFlags {
		if !flag.IsOutOfRange() {
			return fmt.Errorf("benign_flags contains %q, expected low or high", flag)
		}
	}
	return cmp.Or(d.validateUnits(), d.validateRanges())
}

func (d *biomarkerDefinition) validateUnits() error {
	for _, unit := range d.listUnits() {
		if _, isDefined := unitSpellings[unit]; !isDefined {
			return fmt.Errorf("unit %q is not a key of unitSpellings", unit)
		}
	}
	for _, other := range d.OtherUnits {
		if other.Factor <= 0 {
			return fmt.Errorf("factor of unit %q is %v, expected a positive number", other.Unit, other.Factor)
		}
	}
	return nil
}

func (d *biomarkerDefinition) validateRanges() error {
	for _, bounds := range []Range{d.DefaultRange, d.FemaleRange, d.MaleRange, d.PlausibleRange, d.CriticalLimits} {
		if bounds.isInverted() {
			return fmt.Errorf("low bound %v exceeds high bound %v", *bounds.Low, *bounds.High)
		}
	}
	return nil
}

func (d *biomarkerDefinition) listUnits() []string {
	units := []string{}
	if d.CanonicalUnit != "" {
		units = append(units, d.CanonicalUnit)
	}
	for _, other := range d.OtherUnits {
		units = append(units, other.Unit)
	}
	return append(units, d.AssayUnits...)
}

func (d *biomarkerDefinition) buildBiomarker(panel Panel) *Biomarker {
	biomarker := d.Biomarker
	biomarker.Panel = panel
	biomarker.Source = cmp.Or(d.Source, panel.Source)
	biomarker.units = d.listUnits()
	biomarker.conversions = indexConversions(d.CanonicalUnit, d.OtherUnits)
	biomarker.assayUnits = d.AssayUnits
	biomarker.femaleRange = cmp.Or(d.FemaleRange, d.DefaultRange)
	biomarker.maleRange = cmp.Or(d.MaleRange, d.DefaultRange)
	biomarker.plausibleRange = d.PlausibleRange
	biomarker.criticalLimits = d.CriticalLimits
	biomarker.benignFlags = d.BenignFlags
	biomarker.qualitativeScheme = qualitativeSchemes[d.QualitativeScheme]
	return &biomarker
}
