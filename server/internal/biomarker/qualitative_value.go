package biomarker

import (
	"strings"
	"unicode"
)

// qualitativeClass groups the printed words that have one meaning.
type qualitativeClass int

const (
	classUnrecognized qualitativeClass = iota
	classNegative
	classTrace
	classPositive
	classEquivocal
	classNormal
	classAbnormal
	classImmune
	classNotImmune
	classUsualAppearance
	classUnusualAppearance
)

var qualitativeClassesByText = indexQualitativeValues(map[qualitativeClass][]string{
	classNegative: {
		"negative", "neg", "-ve", "non-reactive", "not reactive", "NR", "not detected", "non-detected", "none detected",
		"undetected", "undetectable", "nil", "nil seen", "nil detected", "none", "none seen", "not seen", "absent",
		"not present", "not found", "none observed", "not observed",
	},
	classTrace: {
		"trace", "traces", "trace-intact", "trace-lysed", "+/-", "+-", "±", "rare", "few", "a few", "very few",
		"few seen", "occasional", "occ", "scanty", "scant",
	},
	classPositive: {
		"positive", "pos", "+ve", "reactive", "detected", "present", "seen", "weakly positive", "weak positive",
		"low positive", "strongly positive", "strong positive", "weakly reactive", "weak reactive", "strongly reactive",
		"repeatedly reactive", "confirmed positive", "preliminary positive", "presumptive positive",
		"+", "++", "+++", "++++", "1+", "2+", "3+", "4+",
		"small", "moderate", "large", "many", "numerous", "plenty", "abundant", "TNTC", "too numerous to count",
	},
	classEquivocal: {"equivocal", "borderline", "indeterminate", "inconclusive", "grey zone", "gray zone"},
	classNormal:    {"normal", "norm", "not increased", "within normal limits"},
	classAbnormal:  {"abnormal", "increased", "raised", "elevated"},
	classImmune:    {"immune", "protected", "consistent with immunity"},
	classNotImmune: {"non-immune", "not immune", "no immunity", "not protected", "inconsistent with immunity"},
	classUsualAppearance: {
		"yellow", "pale yellow", "light yellow", "lt yellow", "dark yellow", "deep yellow", "yellowish", "straw",
		"pale straw", "straw yellow", "amber", "light amber", "pale", "colourless", "colorless", "clear", "transparent",
	},
	classUnusualAppearance: {
		"red", "reddish", "pink", "orange", "brown", "dark brown", "reddish brown", "dark amber", "green", "blue",
		"black", "bloody", "blood-stained", "milky", "cloudy", "slightly cloudy", "sl cloudy", "turbid",
		"slightly turbid", "sl turbid", "hazy", "slightly hazy", "sl hazy",
	},
})

// IsQualitativeValue reports whether the whole of text is a known non-numeric
// result, such as "Non-reactive", "2+", "Positive (++)" or "Pale yellow".
func IsQualitativeValue(text string) bool {
	return classifyPhrase(foldQualitativeValue(text)) != classUnrecognized
}

// classifyPhrase matches whole phrases, so that "non-reactive" never reads as "reactive".
func classifyPhrase(folded string) qualitativeClass {
	if class, isFound := qualitativeClassesByText[folded]; isFound {
		return class
	}
	hasGrade := strings.HasSuffix(folded, "+") || strings.HasSuffix(folded, "+)")
	if hasGrade && qualitativeClassesByText[strings.TrimRight(folded, "(1234+)")] == classPositive {
		return classPositive
	}
	return classUnrecognized
}

// classifyQualitativeValue also accepts a phrase followed by a detail: "Non-reactive (0.21)", "Reactive, see note".
// A detail with words could reverse the phrase, so it is ignored only after a positive or equivocal one.
func classifyQualitativeValue(text string) qualitativeClass {
	folded := foldQualitativeValue(text)
	if class := classifyPhrase(folded); class != classUnrecognized || folded == "" {
		return class
	}
	// The search skips the first byte, which is a digit in a grade such as "2+".
	detailIndex := strings.IndexAny(folded[1:], "(,;:<>0123456789") + 1
	class := qualitativeClassesByText[folded[:detailIndex]]
	if class == classPositive || class == classEquivocal || !strings.ContainsFunc(folded[detailIndex:], unicode.IsLetter) {
		return class
	}
	return classUnrecognized
}

// foldQualitativeValue removes case, spaces, footnote marks and hyphens within words. Other dashes are minus signs.
func foldQualitativeValue(text string) string {
	isAfterLetter := false
	return strings.Map(func(character rune) rune {
		isDash := character == '-' || (character > unicode.MaxASCII && unicode.Is(unicode.Dash, character))
		switch {
		case unicode.IsSpace(character) || character == '.' || character == '*' || (isDash && isAfterLetter):
			return -1
		case isDash:
			return '-'
		default:
			isAfterLetter = unicode.IsLetter(character)
			return unicode.ToLower(character)
		}
	}, text)
}

func indexQualitativeValues(textsByClass map[qualitativeClass][]string) map[string]qualitativeClass {
	classesByText := map[string]qualitativeClass{}
	for class, texts := range textsByClass {
		for _, text := range texts {
			classesByText[foldQualitativeValue(text)] = class
		}
	}
	return classesByText
}
