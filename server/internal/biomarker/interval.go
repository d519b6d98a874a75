package biomarker

import (
	"math"
	"strconv"
	"strings"
)

// interval is the set of values that a result may stand for. A plain number has low == high.
type interval struct {
	low, high                 float64
	excludesLow, excludesHigh bool
}

// comparators lists each prefix before any shorter prefix of it.
var comparators = []struct {
	prefix                 string
	isUpperBound, isStrict bool
}{
	{prefix: "<=", isUpperBound: true},
	{prefix: "</=", isUpperBound: true},
	{prefix: "<or=", isUpperBound: true},
	{prefix: "=<", isUpperBound: true},
	{prefix: "≤", isUpperBound: true},
	{prefix: "upto", isUpperBound: true},
	{prefix: "<", isUpperBound: true, isStrict: true},
	{prefix: "lessthan", isUpperBound: true, isStrict: true},
	{prefix: "below", isUpperBound: true, isStrict: true},
	{prefix: ">="},
	{prefix: ">/="},
	{prefix: ">or="},
	{prefix: "=>"},
	{prefix: "≥"},
	{prefix: ">", isStrict: true},
	{prefix: "greaterthan", isStrict: true},
	{prefix: "morethan", isStrict: true},
	{prefix: "above", isStrict: true},
}

var intervalSeparators = []string{"-", "–", "—", "−", "to"}

// IsIntervalValue reports whether text is a number, a comparator value (">90"), an interval ("2 - 3") or a titre ("1:40").
func IsIntervalValue(text string) bool {
	_, isValid := parseInterval(text)
	return isValid
}

// parseInterval starts "<x" at 0, because results with a detection limit are never negative.
func parseInterval(text string) (interval, bool) {
	text = strings.ToLower(strings.Join(strings.Fields(text), ""))
	for _, comparator := range comparators {
		operand, hasPrefix := strings.CutPrefix(text, comparator.prefix)
		if !hasPrefix {
			continue
		}
		bound, isValid := parseMagnitude(operand)
		if comparator.isUpperBound {
			return interval{high: bound, excludesHigh: comparator.isStrict && bound > 0}, isValid
		}
		return interval{low: bound, high: math.Inf(1), excludesLow: comparator.isStrict}, isValid
	}
	for _, separator := range intervalSeparators {
		if lowText, highText, hasSeparator := strings.Cut(text, separator); hasSeparator {
			low, isLowValid := parseMagnitude(lowText)
			high, isHighValid := parseMagnitude(highText)
			return interval{low: low, high: high}, isLowValid && isHighValid && low <= high
		}
	}
	value, isValid := parseMagnitude(text)
	return interval{low: value, high: value}, isValid
}

// parseMagnitude parses an unsigned decimal. A titre yields its dilution: "1:40" is 40.
func parseMagnitude(text string) (float64, bool) {
	text = normalizeCommas(strings.TrimPrefix(text, "1:"))
	if strings.Trim(text, "0123456789.") != "" {
		return 0, false
	}
	value, err := strconv.ParseFloat(text, 64)
	return value, err == nil
}

// normalizeCommas removes digit group separators ("1,000", "2,50,000") and replaces a decimal comma ("0,05", "0,005").
func normalizeCommas(text string) string {
	const lastGroupLength = 3
	integerPart, _, _ := strings.Cut(text, ".")
	lastGroup := integerPart[strings.LastIndex(integerPart, ",")+1:]
	if len(lastGroup) == lastGroupLength && !strings.HasPrefix(text, "0") {
		return strings.ReplaceAll(text, ",", "")
	}
	return strings.ReplaceAll(text, ",", ".")
}

func (i interval) convertToCanonical(terms conversion) interval {
	i.low, i.high = terms.convertToCanonical(i.low), terms.convertToCanonical(i.high)
	return i
}
