package question

import (
	"strings"
	"time"

	"terang/server/internal/calendar"
)

// findMonth returns the month with the three-letter name in year or, without a year, its latest occurrence.
func (c periodContext) findMonth(name, year string) Period {
	month := time.January
	for !strings.EqualFold(month.String()[:len(name)], name) {
		month++
	}
	if year != "" {
		return findEnclosingPeriod(calendar.NewDate(parseCount(year), month, 1), "month")
	}
	start := calendar.NewDate(c.today.Year(), month, 1)
	if start.After(c.today) {
		start = start.AddDate(-1, 0, 0)
	}
	return findEnclosingPeriod(start, "month")
}

// findShiftedPeriod returns the calendar unit that lies count units after the one that contains date.
func findShiftedPeriod(date time.Time, unit string, count int) Period {
	return findEnclosingPeriod(addUnits(findEnclosingPeriod(date, unit).Start, unit, count), unit)
}

// findEnclosingPeriod returns the calendar unit that contains date. A week starts on Monday.
func findEnclosingPeriod(date time.Time, unit string) Period {
	start := date
	switch unit {
	case "week", "fortnight":
		start = date.AddDate(0, 0, -int(date.Weekday()+6)%7)
	case "month":
		start = calendar.NewDate(date.Year(), date.Month(), 1)
	case "quarter":
		start = calendar.NewDate(date.Year(), date.Month()-(date.Month()-1)%3, 1)
	case "year":
		start = calendar.NewDate(date.Year(), time.January, 1)
	}
	return Period{Start: start, End: addUnits(start, unit, 1).AddDate(0, 0, -1)}
}

func addUnits(date time.Time, unit string, count int) time.Time {
	switch unit {
	case "week":
		return date.AddDate(0, 0, 7*count)
	case "fortnight":
		return date.AddDate(0, 0, 14*count)
	case "month":
		return date.AddDate(0, count, 0)
	case "quarter":
		return date.AddDate(0, 3*count, 0)
	case "year":
		return date.AddDate(count, 0, 0)
	default:
		return date.AddDate(0, 0, count)
	}
}
