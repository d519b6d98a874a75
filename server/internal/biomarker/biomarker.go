// Package biomarker holds the catalogue of supported tests and the rules that
// convert, flag and format their results. It has no database or HTTP dependency.
package biomarker

import "slices"

// Direction states which movement of a value counts as an improvement.
type Direction string

// Values of Direction.
const (
	DirectionLowerBetter  Direction = "lower_better"
	DirectionHigherBetter Direction = "higher_better"
	DirectionRange        Direction = "range"
)

// Values of Biomarker.Specimen.
const (
	SpecimenBlood         = "blood"
	SpecimenSerumOrPlasma = "serum_or_plasma"
	SpecimenUrine         = "urine"
	SpecimenStool         = "stool"
	SpecimenBody          = "body"
)

// Source is a citable publication.
type Source struct {
	Title     string `yaml:"title"`
	Publisher string `yaml:"publisher"`
	URL       string `yaml:"url"`
}

// Panel is a group of biomarkers that reports print together.
type Panel struct {
	Code string `yaml:"code"`
	Name string `yaml:"name"`
	// SentenceName is a mid-sentence modifier: "your <SentenceName> results".
	SentenceName string `yaml:"sentence_name"`
	Source       Source `yaml:"source"`
}

// Explanation is member-facing text. Each field holds whole sentences that can stand alone.
type Explanation struct {
	Measures string `yaml:"measures"`
	// High also covers a positive or abnormal qualitative result.
	High string `yaml:"high"`
	// Low also covers a negative qualitative result.
	Low        string `yaml:"low"`
	Influences string `yaml:"influences"`
}

// Biomarker is one catalogue entry. It is shared between goroutines and must not be modified.
type Biomarker struct {
	Code string `yaml:"code"`
	Name string `yaml:"name"`
	// SentenceName is the name as written mid-sentence: "fasting glucose", "ALT".
	SentenceName string `yaml:"sentence_name"`
	Panel        Panel  `yaml:"-"`
	Specimen     string `yaml:"specimen"`
	LOINC        string `yaml:"loinc"`
	// CanonicalUnit is empty for a qualitative test, which has no trend.
	CanonicalUnit string `yaml:"canonical_unit"`
	// Aliases are printed names. Several biomarkers share an alias when unit or specimen distinguishes them.
	Aliases     []string    `yaml:"aliases"`
	Direction   Direction   `yaml:"direction"`
	Explanation Explanation `yaml:"explanation"`
	// Source falls back to the panel's source.
	Source Source `yaml:"source"`
	// IsSensitive marks a test that Home must not name.
	IsSensitive    bool `yaml:"is_sensitive"`
	IsTumourMarker bool `yaml:"is_tumour_marker"`

	units             []string
	conversions       map[string]conversion
	assayUnits        []string
	femaleRange       Range
	maleRange         Range
	plausibleRange    Range
	criticalLimits    Range
	benignFlags       []Flag
	qualitativeScheme qualitativeScheme
}

// IsAdverseFlag reports whether flag warrants attention wording. It is false
// for FlagNormal, FlagUnknown and benign deviations such as a low LDL or a high HDL.
func (b *Biomarker) IsAdverseFlag(flag Flag) bool {
	return flag.IsOutOfRange() && !slices.Contains(b.benignFlags, flag)
}

// AcceptsQualitativeValue reports whether text is a qualitative result that has a meaning for this biomarker.
func (b *Biomarker) AcceptsQualitativeValue(text string) bool {
	_, isDefined := b.qualitativeScheme[classifyQualitativeValue(text)]
	return isDefined
}
