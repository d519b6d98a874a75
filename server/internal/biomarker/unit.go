package biomarker

import (
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// The only pair of unit keys that differ by case alone: "G/L" is 10^9/L on a cell count.
const (
	unitGigaPerLitre  = "G/L"
	unitGramsPerLitre = "g/L"
)

// unitNotationReplacer unifies notations in a lower-case unit without separators.
var unitNotationReplacer = strings.NewReplacer(
	"μ", "u", "micro", "u", "mc", "u",
	"xe", "10", "x10e", "10", "×10e", "10", "10e", "10", "x10", "10", "×10", "10",
	"cumm", "ul", "cmm", "ul", "mm3", "ul",
	"100ml", "dl", "litre", "l", "liter", "l",
	"gms", "g", "gm", "g",
	"units", "u", "unit", "u",
	"percent", "%", "per", "/", "⁄", "/", "∕", "/",
	"cells", "", "calculated", "", "calc", "",
)

var unitKeysByFoldedSpelling, unitKeysByExactSpelling = indexUnitSpellings()

// NormalizeUnit maps every spelling of a unit to one key, such as "10^9/L" for "x10⁹/l".
// An unknown unit is returned trimmed and otherwise unchanged. OCR errors are not repaired.
func NormalizeUnit(unit string) string {
	unit = strings.TrimSpace(unit)
	if key, isFound := unitKeysByExactSpelling[unit]; isFound {
		return key
	}
	if key, isFound := unitKeysByFoldedSpelling[foldUnit(unit)]; isFound {
		return key
	}
	return unit
}

// IsKnownUnit reports whether unit is a spelling of any unit in the catalogue. The empty string is not.
func IsKnownUnit(unit string) bool {
	_, isKnown := unitSpellings[NormalizeUnit(unit)]
	return isKnown
}

// ListUnitSpellings returns the key of unit followed by its other spellings.
func ListUnitSpellings(unit string) []string {
	key := NormalizeUnit(unit)
	return slices.Concat([]string{key}, unitSpellings[key])
}

func foldUnit(unit string) string {
	return unitNotationReplacer.Replace(strings.Map(foldUnitRune, norm.NFKC.String(unit)))
}

func foldUnitRune(character rune) rune {
	if unicode.IsSpace(character) || strings.ContainsRune("^*.,()[]{}", character) {
		return -1
	}
	return unicode.ToLower(character)
}

// indexUnitSpellings also precomputes the usual exact spellings, so that most lookups skip foldUnit.
func indexUnitSpellings() (keysByFoldedSpelling, keysByExactSpelling map[string]string) {
	keysByFoldedSpelling = map[string]string{}
	keysByExactSpelling = map[string]string{"": ""}
	for key, otherSpellings := range unitSpellings {
		if key == unitGigaPerLitre {
			continue
		}
		for _, spelling := range slices.Concat([]string{key}, otherSpellings) {
			keysByFoldedSpelling[foldUnit(spelling)] = key
			for _, variant := range listTypographicVariants(spelling) {
				keysByExactSpelling[variant] = key
			}
		}
	}
	keysByExactSpelling[unitGigaPerLitre] = unitGigaPerLitre
	return keysByFoldedSpelling, keysByExactSpelling
}

func listTypographicVariants(spelling string) []string {
	typeset := unitTypesetter.Replace(spelling)
	notations := []string{spelling, typeset, strings.NewReplacer("×", "x", "µ", "μ").Replace(typeset)}
	if exponentAndVolume, isPowerOfTen := strings.CutPrefix(spelling, "10^"); isPowerOfTen {
		notations = append(notations, "x"+spelling, "x10E"+exponentAndVolume, strings.TrimPrefix(typeset, "×"))
	}
	variants := []string{strings.ToUpper(spelling)}
	for _, notation := range notations {
		variants = append(variants, notation, strings.ToLower(notation))
	}
	return variants
}

// isImplicitUnit reports whether reports omit this canonical unit without ambiguity, as in "BMI 23.4".
func isImplicitUnit(key string) bool {
	return isDimensionless(key) || key == "kg/m2" || key == "mmHg" || key == "/min" || key == "mL/min/1.73m2"
}

func isDimensionless(key string) bool {
	return key == "ratio" || key == "index" || key == "titre" || key == "pH"
}
