package question

import (
	"cmp"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"time"

	"terang/server/internal/assistant/phrase"
	"terang/server/internal/calendar"
	"terang/server/internal/metric"
)

// Period is a range of dates that includes both ends.
type Period = metric.Window

const (
	dayExpression         = `([12]\d|3[01]|0?[1-9])`
	monthNumberExpression = `(1[0-2]|0?[1-9])`
	monthExpression       = `(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(?:uary|ruary|ch|il|e|y|ust|t|tember|ober|ember)?`
	yearExpression        = `((?:19|20)\d\d)`
	unitExpression        = `(day|night|week|fortnight|month|quarter|year)s?`
	countExpression       = `([1-9]\d{0,2}|an?|one|two|couple of|three|few|four|five|six|seven|ten|twelve|thirty|ninety)`
)

// earliestDate starts a period that has no stated start.
var earliestDate = calendar.NewDate(1900, time.January, 1)

var countsByWord = map[string]int{
	"two": 2, "couple of": 2, "three": 3, "few": 3, "four": 4, "five": 5, "six": 6, "seven": 7,
	"ten": 10, "twelve": 12, "thirty": 30, "ninety": 90,
}

// periodContext holds the dates that relative expressions count from.
type periodContext struct {
	today time.Time
	// anchor is the date that "the year before" refers to.
	anchor time.Time
}

type periodRule struct {
	pattern *regexp.Regexp
	resolve func(context periodContext, groups []string) Period
}

func newPeriodRule(expression string, resolve func(periodContext, []string) Period) periodRule {
	return periodRule{regexp.MustCompile(`\b(?:(since|after|before|until) )?(?:the )?` + expression + `\b`), resolve}
}

// An earlier rule claims its text first, so "march 2025" is not also read as "2025".
var periodRules = []periodRule{
	newPeriodRule(dayExpression+` `+monthNumberExpression+` `+yearExpression, func(_ periodContext, groups []string) Period {
		return parseNumericDate(groups[2], groups[1], groups[0])
	}),
	newPeriodRule(yearExpression+` `+monthNumberExpression+` `+dayExpression, func(_ periodContext, groups []string) Period {
		return parseNumericDate(groups[0], groups[1], groups[2])
	}),
	newPeriodRule(dayExpression+`(?:st|nd|rd|th)? (?:of )?`+monthExpression+`(?: `+yearExpression+`)?`,
		func(context periodContext, groups []string) Period {
			monthStart := context.findMonth(groups[1], groups[2]).Start
			return findEnclosingPeriod(monthStart.AddDate(0, 0, parseCount(groups[0])-1), "day")
		}),
	newPeriodRule(monthExpression+` `+yearExpression, func(context periodContext, groups []string) Period {
		return context.findMonth(groups[0], groups[1])
	}),
	newPeriodRule(yearExpression, func(_ periodContext, groups []string) Period {
		return findEnclosingPeriod(calendar.NewDate(parseCount(groups[0]), time.January, 1), "year")
	}),
	newPeriodRule(monthExpression, func(context periodContext, groups []string) Period {
		return context.findMonth(groups[0], "")
	}),
	// Sleep is stored on the wake date, so last night belongs to today.
	newPeriodRule(`(?:today|last night|this morning)`, func(context periodContext, _ []string) Period {
		return findEnclosingPeriod(context.today, "day")
	}),
	newPeriodRule(`yesterdays?`, func(context periodContext, _ []string) Period {
		return findShiftedPeriod(context.today, "day", -1)
	}),
	newPeriodRule(countExpression+` `+unitExpression+` (?:ago|back)`, func(context periodContext, groups []string) Period {
		return findShiftedPeriod(context.today, groups[1], -parseCount(groups[0]))
	}),
	newPeriodRule(`(?:`+unitExpression+` (?:before|earlier|prior)|previous `+unitExpression+`)`,
		func(context periodContext, groups []string) Period {
			return findShiftedPeriod(context.anchor, cmp.Or(groups...), -1)
		}),
	newPeriodRule(unitExpression+` (?:after|later)(?: that|$)`, func(context periodContext, groups []string) Period {
		return findShiftedPeriod(context.anchor, groups[0], 1)
	}),
	newPeriodRule(`(?:(?:last|past|over) `+countExpression+`|([1-9]\d{0,2})|past|the last) `+unitExpression,
		func(context periodContext, groups []string) Period {
			start := addUnits(context.today, groups[2], -parseCount(cmp.Or(groups[0], groups[1])))
			return Period{Start: start.AddDate(0, 0, 1), End: context.today}
		}),
	newPeriodRule(`last `+unitExpression, func(context periodContext, groups []string) Period {
		return findShiftedPeriod(context.today, groups[0], -1)
	}),
	newPeriodRule(`this `+unitExpression, func(context periodContext, groups []string) Period {
		return findEnclosingPeriod(context.today, groups[0])
	}),
}

// notPeriodPattern matches words that only resemble a period: "may I", "2000 steps", "45 years old".
var notPeriodPattern = regexp.MustCompile(
	`\b(?:may (?:i|be|have|not|it|affect|cause|help)|\d000 subject|(?:night|day) before (?:the|my|a)|\d+ years? old)\b`)

// parsePeriods returns the time ranges that tokens name, in the order in which they were typed.
func parsePeriods(tokens []phrase.Token, context periodContext) []Period {
	eraseText := func(text string) string { return strings.Repeat("_", len(text)) }
	text := notPeriodPattern.ReplaceAllStringFunc(phrase.JoinWords(tokens), eraseText)

	var offsets []int
	var periods []Period
	for _, rule := range periodRules {
		for _, location := range rule.pattern.FindAllStringIndex(text, -1) {
			groups := rule.pattern.FindStringSubmatch(text[location[0]:location[1]])
			period := applyPreposition(groups[1], rule.resolve(context, groups[2:]), context.today)
			index, _ := slices.BinarySearch(offsets, location[0])
			offsets, periods = slices.Insert(offsets, index, location[0]), slices.Insert(periods, index, period)
			text = text[:location[0]] + eraseText(text[location[0]:location[1]]) + text[location[1]:]
		}
	}
	return periods
}

func applyPreposition(preposition string, period Period, today time.Time) Period {
	switch preposition {
	case "since":
		return Period{Start: period.Start, End: today}
	case "after":
		return Period{Start: period.End.AddDate(0, 0, 1), End: today}
	case "before":
		return Period{Start: earliestDate, End: period.Start.AddDate(0, 0, -1)}
	case "until":
		return Period{Start: earliestDate, End: period.End}
	default:
		return period
	}
}

func parseNumericDate(year, month, day string) Period {
	return findEnclosingPeriod(calendar.NewDate(parseCount(year), time.Month(parseCount(month)), parseCount(day)), "day")
}

// parseCount reads digits or a number word. "A", "one" and an absent count are 1.
func parseCount(text string) int {
	if count, err := strconv.Atoi(text); err == nil {
		return count
	}
	return cmp.Or(countsByWord[text], 1)
}
