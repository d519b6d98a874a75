package notation

import (
	"slices"
	"strings"

	"terang/server/internal/biomarker"
)

const unitAtomExpression = `(?:[kdcmuµμnpf]|mc)?(?:g|gm|l|mol|moles?|eq|osm|osmol|iu|u|kat|m[23²³]?)|` +
	`au|ru|eu|cfu|copies|cells|units?|feu|gpl|mpl|hpf|lpf|min|s|sec|h|hr|hrs|hour|day|d|24 ?h(?:rs?)?`

var (
	// compoundUnitPattern recognises units outside the catalogue, such as "mOsm/kg" or "mg/24h".
	compoundUnitPattern = compileWhole(`(?:` + unitAtomExpression + `)?(?:/(?:` + unitAtomExpression + `))+`)
	// powerUnitPattern recognises a count unit even when its exponent is flattened or garbled: "109/L", "x10°/L".
	powerUnitPattern = compilePrefix(`(?:` + strings.Join([]string{
		`[x×*] ?1[0O] ?[^\s/]{0,4} ?`,        // "x 10^9", "x10°"
		`[x×] ?E\d\d?`,                       // "x E9"
		`10\(\d\d?\)`,                        // "10(9)"
		`10 ?[\^*E] ?\d\d? ?`,                // "10*9", "10E3"
		`10[^\s\d\pL/.,\-–()]{1,2}\d{0,2} ?`, // "10⁹", "10°3"
		`10\d?(?:[369]|12)`,                  // "109", or "1049" with the caret read as a digit
	}, "|") + `)/ ?[\pL\d|]{1,4}`)
)

// IsUnit reports whether text is a catalogue unit or is composed of common unit symbols.
func IsUnit(text string) bool {
	return biomarker.IsKnownUnit(text) || IsDoseUnit(text) || (strings.Contains(text, "/") && compoundUnitPattern.MatchString(text))
}

// isUnitPhrase is IsUnit for a run of words. NormalizeUnit ignores spaces, asterisks and words such
// as "calculated", so this excludes the runs that it would accept only by ignoring a whole word.
func isUnitPhrase(phrase string) bool {
	if strings.HasPrefix(phrase, "*") || strings.HasSuffix(phrase, "*") || isDigit(phrase[0]) {
		return false
	}
	if !strings.Contains(phrase, " ") {
		return IsUnit(phrase)
	}
	lowerCase := strings.ToLower(phrase)
	mayBeUnit := strings.ContainsAny(phrase, "/%") || strings.Contains(lowerCase, "per ") || strings.HasPrefix(lowerCase, "mm ")
	return mayBeUnit && !strings.Contains(lowerCase, "calc") && IsUnit(phrase)
}

// IsLaboratoryUnit reports whether text is a concentration, rate or proportion, unlike a dose or a length.
func IsLaboratoryUnit(text string) bool {
	return IsUnit(text) && strings.ContainsAny(biomarker.NormalizeUnit(text), "/%")
}

// IsDoseUnit reports whether text is an amount of a medicine. Case matters: "Mg" is magnesium.
func IsDoseUnit(text string) bool {
	return slices.Contains([]string{"g", "mg", "MG", "mcg", "MCG", "ug", "µg", "μg", "ml", "mL", "IU", "iu"}, text)
}
