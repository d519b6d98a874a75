package patient

import (
	"regexp"
	"strconv"

	"terang/server/internal/extraction/layout"
	"terang/server/internal/extraction/notation"
)

// labelledAgePattern matches "Age: 45" and "Sex/Age: M / 45". Its second group matches what shows
// that the number is no age in years: the rest of a date, or a shorter unit.
var labelledAgePattern = regexp.MustCompile(
	`\b(?:Age|AGE)\b(?i:(?:[ /:&,]|sex|gender|male|female|m|f)*(\d{1,3})(\d|[./-]\d| ?(?:months?|mths?|weeks?|wks?|days?|[dm])\b)?)`)

// readAge returns the age in years that line states, or nil. A line with a range describes an age group.
func readAge(line layout.Line) *int {
	if line.Tokens.Contains(notation.KindBound, notation.KindInterval) {
		return nil
	}
	text := line.String()
	groups := ageAndSexPattern.FindStringSubmatch(text)
	if groups == nil {
		if groups = labelledAgePattern.FindStringSubmatch(text); groups == nil || groups[2] != "" {
			return nil
		}
	}
	ageYears, _ := strconv.Atoi(groups[1])
	return &ageYears
}
