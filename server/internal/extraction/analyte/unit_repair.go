package analyte

import (
	"cmp"
	"regexp"
	"slices"
	"strings"

	"github.com/hbollon/go-edlib"

	"terang/server/internal/biomarker"
)

// UnitReading is a unit that OCR may have misread as a given text.
type UnitReading struct {
	Unit string
	// EditCount is the number of differences that glyph confusion does not explain.
	EditCount int
}

var (
	// unitGlyphReplacer ignores punctuation and unifies the strokes that OCR confuses: l, 1, I and slash.
	unitGlyphReplacer = strings.NewReplacer(
		"µ", "u", "μ", "u", "1", "l", "i", "l", "|", "l", "!", "l", "/", "l", "]", "l", "j", "l", "0", "o", "rn", "m", "q", "g",
		" ", "", ".", "", ",", "", "^", "", "-", "", ":", "", "'", "")
	// exponentPattern matches a power of ten whose exponent may be garbled, up to its slash.
	exponentPattern = regexp.MustCompile(`^[x×*]{0,2} ?[1li][0o][^/]{0,4}/`)
	// microPrefixPattern matches the letters that OCR reads for "µ".
	microPrefixPattern = regexp.MustCompile(`(^|/)(?:[pyjwh]u|u[py]|[pyw])`)
	// percentPattern matches the glyphs that OCR reads for "%".
	percentPattern = regexp.MustCompile(`^(?:.?%.?|[y°9][o6e]|°/o|&)$`)
)

// ListUnitReadings returns the units of marker that resemble text, closest first.
func ListUnitReadings(marker *biomarker.Biomarker, text string) []UnitReading {
	// One character in three may be wrong.
	const charactersPerEdit = 3
	lowerCase := strings.ToLower(text)
	shapes := []string{
		computeUnitShape(lowerCase),
		computeUnitShape(microPrefixPattern.ReplaceAllString(lowerCase, "${1}u")),
		computeUnitShape(strings.ToLower(strings.ReplaceAll(text, "U", "L/"))),
	}

	var readings []UnitReading
	for _, unit := range marker.ListUnits() {
		var editCounts []int
		for _, spelling := range biomarker.ListUnitSpellings(unit) {
			expected := computeUnitShape(strings.ToLower(spelling))
			for _, shape := range shapes {
				if editCount := edlib.LevenshteinDistance(shape, expected); editCount <= (len(expected)+1)/charactersPerEdit {
					editCounts = append(editCounts, editCount)
				}
			}
		}
		if len(editCounts) > 0 {
			readings = append(readings, UnitReading{Unit: unit, EditCount: slices.Min(editCounts)})
		}
	}
	slices.SortStableFunc(readings, func(first, second UnitReading) int { return cmp.Compare(first.EditCount, second.EditCount) })
	return readings
}

func computeUnitShape(lowerCase string) string {
	if percentPattern.MatchString(lowerCase) && lowerCase != "g%" {
		return "%"
	}
	return unitGlyphReplacer.Replace(exponentPattern.ReplaceAllString(lowerCase, "x10/"))
}
