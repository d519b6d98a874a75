package notation

import (
	"regexp"
	"strconv"
	"strings"
	"time"

	"terang/server/internal/calendar"
)

// Date holds the readings of a printed date. A reading that is not a valid date is zero, and both
// are equal when the notation is unambiguous.
type Date struct {
	DayFirst, MonthFirst time.Time
	// HasShortYear means that the century is assumed.
	HasShortYear bool
}

const (
	// shortYearPivot is the first two-digit year that is read as 19xx.
	shortYearPivot   = 70
	minYear, maxYear = 1900, 2099

	monthNames          = "jan feb mar apr may jun jul aug sep oct nov dec "
	monthNameExpression = `(?P<month>jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|` +
		`sep(?:tember|t)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)\.?`
	dayExpression  = `(?P<day>\d{1,2})(?:st|nd|rd|th)?`
	yearExpression = `(?P<year>\d{4}|\d{2})`
)

var (
	datePatterns = []*regexp.Regexp{
		compilePrefix(`(?P<year>\d{4})(?:[-/.]| ?年 ?)(?P<month>\d{1,2})(?:[-/.]| ?月 ?)(?P<day>\d{1,2})(?: ?日)?`),
		compilePrefix(`(?P<first>\d{1,2}) ?/ ?(?P<second>\d{1,2}) ?/ ?` + yearExpression),
		compilePrefix(`(?P<first>\d{1,2})[-–](?P<second>\d{1,2})[-–]` + yearExpression),
		compilePrefix(`(?P<first>\d{1,2})\.(?P<second>\d{1,2})\.` + yearExpression),
		compilePrefix(dayExpression + `(?: of)?[-–/. ]{0,2}` + monthNameExpression + `[-–/,' ]{0,2}` + yearExpression),
		compilePrefix(monthNameExpression + `[-/ ]?` + dayExpression + `[-/, ]{1,2}(?P<year>\d{4})`),
		compilePrefix(`(?P<year>\d{4})[-/ ]` + monthNameExpression + `[-/ ]` + dayExpression),
	}
	periodPattern = regexp.MustCompile(`(?i)(?:^|[ (])(?:` + monthNameExpression + `[-' ]{0,2}` + yearExpression +
		`|(?:(?P<month>\d{1,2})/)?(?P<year>199\d|20\d\d))\)?$`)
)

// ParseDatePrefix parses the date at the start of text and returns its length in bytes, or 0.
func ParseDatePrefix(text string) (Date, int) {
	if !mayStartDate(text) {
		return Date{}, 0
	}
	for _, pattern := range datePatterns {
		groups := pattern.FindStringSubmatch(text)
		if groups == nil || continuesNumber(text[len(groups[0]):]) {
			continue
		}
		if date := buildDate(nameGroups(pattern, groups)); !date.DayFirst.IsZero() || !date.MonthFirst.IsZero() {
			return date, len(groups[0])
		}
	}
	return Date{}, 0
}

// ParsePeriodSuffix returns the first day of the year or month that ends text, as in "2024" or "Result (Mar 2024)".
func ParsePeriodSuffix(text string) (time.Time, bool) {
	groups := periodPattern.FindStringSubmatch(text)
	if groups == nil {
		return time.Time{}, false
	}
	parts := nameGroups(periodPattern, groups)
	start := buildValidDate(parseYear(parts["year"]), max(parseMonth(parts["month"]), 1), 1)
	return start, !start.IsZero()
}

func mayStartDate(text string) bool {
	const minDateLength = len("1/1/24")
	return len(text) >= minDateLength && (isDigit(text[0]) || parseMonth(text[:3]) > 0)
}

// continuesNumber reports whether rest extends the digits before it, as a time or a decimal does.
func continuesNumber(rest string) bool {
	if len(rest) > 1 && (rest[0] == ':' || rest[0] == '.') {
		rest = rest[1:]
	}
	return rest != "" && isDigit(rest[0])
}

func nameGroups(pattern *regexp.Regexp, groups []string) map[string]string {
	parts := map[string]string{}
	for index, name := range pattern.SubexpNames() {
		if groups[index] != "" {
			parts[name] = groups[index]
		}
	}
	return parts
}

func buildDate(parts map[string]string) Date {
	year := parseYear(parts["year"])
	date := Date{HasShortYear: len(parts["year"]) == 2}
	if parts["month"] != "" {
		day, _ := strconv.Atoi(parts["day"])
		date.DayFirst = buildValidDate(year, parseMonth(parts["month"]), day)
		date.MonthFirst = date.DayFirst
		return date
	}
	first, _ := strconv.Atoi(parts["first"])
	second, _ := strconv.Atoi(parts["second"])
	date.DayFirst, date.MonthFirst = buildValidDate(year, second, first), buildValidDate(year, first, second)
	return date
}

func parseYear(text string) int {
	year, _ := strconv.Atoi(text)
	switch {
	case len(text) > 2:
		return year
	case year >= shortYearPivot:
		return 1900 + year
	default:
		return 2000 + year
	}
}

// parseMonth returns the month that text names or numbers, or 0.
func parseMonth(text string) int {
	if len(text) < len("jan") {
		month, _ := strconv.Atoi(text)
		return month
	}
	index := strings.Index(monthNames, strings.ToLower(text[:len("jan")])+" ")
	if index < 0 {
		return 0
	}
	return index/len("jan ") + 1
}

func buildValidDate(year, month, day int) time.Time {
	date := calendar.NewDate(year, time.Month(month), day)
	if year < minYear || year > maxYear || int(date.Month()) != month || date.Day() != day {
		return time.Time{}
	}
	return date
}

// Resolve returns the preferred reading, or the other one when the preferred reading is invalid.
func (d Date) Resolve(isMonthFirst bool) time.Time {
	if d.DayFirst.IsZero() || (isMonthFirst && !d.MonthFirst.IsZero()) {
		return d.MonthFirst
	}
	return d.DayFirst
}

// IsAmbiguous reports whether the date has two different valid readings.
func (d Date) IsAmbiguous() bool {
	return !d.Resolve(false).Equal(d.Resolve(true))
}
