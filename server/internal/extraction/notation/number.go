// Package notation parses the numbers, ranges, units, flags and dates that reports print.
package notation

import (
	"regexp"
	"strconv"
	"strings"
)

// Number is a parsed number with its printed precision.
type Number struct {
	Value float64
	// Decimals is the number of digits after the decimal separator.
	Decimals int
}

// NumberFormat settles a separator before exactly three digits, as in "1,025".
type NumberFormat int

// Values of NumberFormat.
const (
	DecimalPoint NumberFormat = iota
	DecimalComma
)

// numberExpression matches the shape of an unsigned number. ParseNumber validates its separators.
const numberExpression = `(?:\d+(?:[.,·']\d+)*|\.\d+)(?:[eE][+-]?\d{1,2})?`

var (
	numberPattern         = regexp.MustCompile(`^[-−+]?` + numberExpression + `$`)
	unsignedNumberPattern = regexp.MustCompile(numberExpression)
	// commaGroupsPattern includes Indian grouping, as in "2,50,000".
	commaGroupsPattern = regexp.MustCompile(`^-?[1-9]\d{0,2}(?:,\d{2,3})*,\d{3}(?:\.\d+)?$`)
	pointGroupsPattern = regexp.MustCompile(`^-?[1-9]\d{0,2}(?:\.\d{3})+(?:,\d+)?$`)
	numberSignReplacer = strings.NewReplacer("−", "-", "+", "", "·", ".", "'", "", "E", "e")
)

// ParseNumber parses text such as "5.4", "5,4", "210,000", "2,50,000", "2.4E3" or "00".
func ParseNumber(text string, format NumberFormat) (Number, bool) {
	if !numberPattern.MatchString(text) {
		return Number{}, false
	}
	mantissa, exponentText, _ := strings.Cut(numberSignReplacer.Replace(text), "e")
	mantissa = normalizeSeparators(mantissa, format)
	exponent, _ := strconv.Atoi(exponentText)
	value, err := strconv.ParseFloat(mantissa+"e"+strconv.Itoa(exponent), 64)
	if err != nil {
		return Number{}, false
	}
	_, fraction, _ := strings.Cut(mantissa, ".")
	return Number{Value: value, Decimals: max(len(fraction)-exponent, 0)}, true
}

// normalizeSeparators removes group separators and makes the decimal separator a point.
func normalizeSeparators(text string, format NumberFormat) string {
	hasSeveralSeparators := strings.Count(text, ",")+strings.Count(text, ".") > 1
	if (format == DecimalPoint || hasSeveralSeparators) && commaGroupsPattern.MatchString(text) {
		return strings.ReplaceAll(text, ",", "")
	}
	if (format == DecimalComma || hasSeveralSeparators) && pointGroupsPattern.MatchString(text) {
		text = strings.ReplaceAll(text, ".", "")
	}
	return strings.ReplaceAll(text, ",", ".")
}

// DetectNumberFormat returns the format that most of the unambiguous numbers use.
func DetectNumberFormat(numbers []string) NumberFormat {
	const groupDigitCount = 3
	counts := map[byte]int{}
	for _, number := range numbers {
		if index := strings.LastIndexAny(number, ".,"); index >= 0 && len(number)-index-1 != groupDigitCount {
			counts[number[index]]++
		}
	}
	if counts[','] > counts['.'] {
		return DecimalComma
	}
	return DecimalPoint
}

// ListNumbers returns the text of each unsigned number in text.
func ListNumbers(text string) []string {
	return unsignedNumberPattern.FindAllString(text, -1)
}
