package ocr

import (
	"regexp"
	"strings"
	"unicode"
)

const (
	numberExpression     = `\d+(,\d{2,3})*([.,]\d+)?`
	comparatorExpression = `([<>]=?|[≤≥↑↓])`
	// suffixExpression is a flag, a percent sign or an attached unit.
	suffixExpression = `[HLA]{0,2}[*#+%↑↓]*|[eE]\d.*|[x^*/].+|-?\pL[\pL/].*|[ghms]`
)

var (
	// numberLikePattern matches a value, a range, a date or a misread symbol, but not "HbA1c".
	numberLikePattern = regexp.MustCompile(`^[^\pL\d]*([BDOSZIlos][.,]|[IOSilos])?\d|^\pL\d+[-.,]\d|^[$£§=|!tTJ]$`)
	wellFormedPattern = regexp.MustCompile(`^(` + comparatorExpression + `|=|\d+\.\d+\.\d{4}|\d\d?(:\d\d)+\pL*|1:\d+|` +
		`[*:]?[(\[]?(` + comparatorExpression + `|[-+=HL])?` + numberExpression + `([-/]` + numberExpression + `)*-?` +
		`(` + suffixExpression + `)[)\]]?)[.,:;]?$`)
	numberPartPattern = regexp.MustCompile(`[<>-]|[.,]?\d+([.,]\d+)*`)
	// decimalCommaPattern matches a comma that cannot be a thousands separator.
	decimalCommaPattern = regexp.MustCompile(`,(\d{1,2}(\D|$))`)
	separatorPattern    = regexp.MustCompile(`[.,]\d`)
	longIntegerPattern  = regexp.MustCompile(`(^|[^\d.,])\d{2,}($|[^\d.,])`)
	comparatorReplacer  = strings.NewReplacer("≤", "<", "≥", ">")
)

func hasDigit(text string) bool {
	return strings.ContainsFunc(text, unicode.IsDigit)
}

func isNumberLike(text string) bool {
	return numberLikePattern.MatchString(text)
}

// isWellFormed reports whether a report could print text as a number, a range, a date or a symbol.
func isWellFormed(text string) bool {
	return wellFormedPattern.MatchString(text)
}

// extractNumbers reduces text to what decides its numeric meaning, so that readings can be compared.
func extractNumbers(text string) string {
	text = decimalCommaPattern.ReplaceAllString(comparatorReplacer.Replace(text), ".$1")
	return strings.Join(numberPartPattern.FindAllString(text, -1), " ")
}

func countSeparators(text string) int {
	return len(separatorPattern.FindAllStringIndex(text, -1))
}

// mayLackSeparator reports whether text has an integer that a decimal point would change.
func mayLackSeparator(text string) bool {
	return longIntegerPattern.MatchString(text)
}
