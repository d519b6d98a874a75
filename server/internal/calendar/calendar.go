// Package calendar works with calendar dates, which are time.Time values at midnight UTC.
package calendar

import "time"

const day = 24 * time.Hour

// Singapore is the members' time zone. It has no daylight saving time.
var Singapore = time.FixedZone("SGT", 8*60*60)

// NewDate returns the calendar date for year, month and dayOfMonth.
func NewDate(year int, month time.Month, dayOfMonth int) time.Time {
	return time.Date(year, month, dayOfMonth, 0, 0, 0, 0, time.UTC)
}

// ConvertToDate returns the date in Singapore at instant.
func ConvertToDate(instant time.Time) time.Time {
	return NewDate(instant.In(Singapore).Date())
}

// FormatDate writes date day first, as in "5 Mar 2026".
func FormatDate(date time.Time) string {
	return date.Format("2 Jan 2006")
}

// CountDays returns the days from start to end, which is negative when end is earlier.
func CountDays(start, end time.Time) int {
	return int(end.Sub(start) / day)
}

// CountYears returns the completed years from start to end, as an age is counted.
func CountYears(start, end time.Time) int {
	yearCount := end.Year() - start.Year()
	if start.AddDate(yearCount, 0, 0).After(end) {
		return yearCount - 1
	}
	return yearCount
}

// IsWeekend reports whether date is a Saturday or a Sunday.
func IsWeekend(date time.Time) bool {
	return date.Weekday() == time.Saturday || date.Weekday() == time.Sunday
}
