package notation

import (
	"regexp"
	"strings"

	"terang/server/internal/biomarker"
)

const (
	upperComparatorExpression = `(?:< ?or ?=|</?=|< =|=<|[<≤≦⩽＜]|less than or equal to|less than|up ?to|below|under|max\.?)`
	lowerComparatorExpression = `(?:> ?or ?=|>/?=|> =|=>|[>≥≧⩾＞]|(?:greater|more) than(?: or equal to)?|above|over|at least)`
	dashExpression            = `(?:--?|[‐‑‒–—−~～∼〜]|to|\.{2,3}|…)`
	signedNumberExpression    = `[-−+]?` + numberExpression

	intervalExpression = `(?:>=? ?|≥ ?)?(` + signedNumberExpression + `)(?: ?%| ?\pL{1,4}/\pL{1,3})? ?(?:` +
		dashExpression + ` ?(?:<=? ?|≤ ?)?|(?:and|&) ?(?:<=?|≤) ?)(` + signedNumberExpression + `)`
	upperBoundExpression = upperComparatorExpression + ` ?(` + signedNumberExpression + `)|(` + numberExpression +
		`) (?:or|and|&) (?:less|below|lower|under)`
	lowerBoundExpression = lowerComparatorExpression + ` ?(` + signedNumberExpression + `)|(` + numberExpression +
		`) (?:or|and|&) (?:more|above|higher|greater|over)`

	pairExpression      = `\d{2,3} ?/ ?\d{2,3}`
	pairRangeExpression = upperComparatorExpression + ` ?\d{2,3} ?/ ?<? ?\d{2,3}|` +
		pairExpression + ` ?` + dashExpression + ` ?` + pairExpression + `|` +
		`\d{2,3} ?` + dashExpression + ` ?` + pairExpression + ` ?` + dashExpression + ` ?\d{2,3}`
)

var (
	intervalPattern   = compileWhole(intervalExpression)
	upperBoundPattern = compileWhole(upperBoundExpression)
	lowerBoundPattern = compileWhole(lowerBoundExpression)
	pairPrefixPattern = compilePrefix(pairExpression)
)

func compileWhole(expression string) *regexp.Regexp {
	return regexp.MustCompile(`(?i)^(?:` + expression + `)$`)
}

func compilePrefix(expression string) *regexp.Regexp {
	return regexp.MustCompile(`(?i)^(?:` + expression + `)`)
}

// ParseRange parses text such as "(3.5-5.1)", "> OR = 60" or "Up to 15". An inverted interval is invalid.
func ParseRange(text string, format NumberFormat) (biomarker.Range, bool) {
	text = strings.Trim(strings.Join(strings.Fields(text), " "), "()[] ")
	var bounds biomarker.Range
	if groups := intervalPattern.FindStringSubmatch(text); groups != nil {
		low, high := parseBound(groups[1], format), parseBound(groups[2], format)
		if low != nil && high != nil && *low <= *high {
			bounds = biomarker.Range{Low: low, High: high}
		}
	} else if groups := upperBoundPattern.FindStringSubmatch(text); groups != nil {
		bounds.High = parseBound(groups[1]+groups[2], format)
	} else if groups := lowerBoundPattern.FindStringSubmatch(text); groups != nil {
		bounds.Low = parseBound(groups[1]+groups[2], format)
	}
	return bounds, !bounds.IsEmpty()
}

func parseBound(text string, format NumberFormat) *float64 {
	number, isValid := ParseNumber(text, format)
	if !isValid {
		return nil
	}
	return &number.Value
}

// SplitPairRange splits the text of a KindPairRange token, such as "<130/85", "90/60 - 120/80" or
// "90-120/60-80", into the text of its two ranges.
func SplitPairRange(text string) (first, second string) {
	numbers := ListNumbers(text)
	switch {
	case len(numbers) == 2:
		return "<" + numbers[0], "<" + numbers[1]
	case len(numbers) != 4:
		return "", ""
	case pairPrefixPattern.MatchString(text):
		return numbers[0] + "-" + numbers[2], numbers[1] + "-" + numbers[3]
	default:
		return numbers[0] + "-" + numbers[1], numbers[2] + "-" + numbers[3]
	}
}
