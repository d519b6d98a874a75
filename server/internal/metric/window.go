package metric

import (
	"time"

	"terang/server/internal/calendar"
)

const (
	// HistoryDays is the length of the window that charts and patterns use.
	HistoryDays = 90
	// ContextDays is the length of the window shown beside a report.
	ContextDays = 30
)

// Window is a range of dates that includes both ends.
type Window struct {
	Start, End time.Time
}

// NewWindow returns the dayCount days that end on end.
func NewWindow(end time.Time, dayCount int) Window {
	return Window{Start: end.AddDate(0, 0, 1-dayCount), End: end}
}

// NewContextWindow returns the ContextDays days before reportDate.
func NewContextWindow(reportDate time.Time) Window {
	return NewWindow(reportDate.AddDate(0, 0, -1), ContextDays)
}

// Contains reports whether date is in the window.
func (w Window) Contains(date time.Time) bool {
	return !date.Before(w.Start) && !date.After(w.End)
}

// CountDays returns the window's length.
func (w Window) CountDays() int {
	return calendar.CountDays(w.Start, w.End) + 1
}
