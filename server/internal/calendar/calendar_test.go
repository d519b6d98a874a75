package calendar_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"terang/server/internal/calendar"
)

func TestConvertToDateChangesAtMidnightInSingapore(t *testing.T) {
	midnight := time.Date(2026, time.March, 4, 16, 0, 0, 0, time.UTC)

	assert.Equal(t, calendar.NewDate(2026, time.March, 4), calendar.ConvertToDate(midnight.Add(-time.Second)))
	assert.Equal(t, calendar.NewDate(2026, time.March, 5), calendar.ConvertToDate(midnight))
}

func TestFormatDateWritesDayFirst(t *testing.T) {
	assert.Equal(t, "5 Mar 2026", calendar.FormatDate(calendar.NewDate(2026, time.March, 5)))
}

func TestCountDaysIncludesLeapDay(t *testing.T) {
	start, end := calendar.NewDate(2024, time.February, 28), calendar.NewDate(2024, time.March, 1)

	assert.Equal(t, 2, calendar.CountDays(start, end))
}

func TestCountYearsIncrementsOnAnniversary(t *testing.T) {
	birthDate := calendar.NewDate(2008, time.June, 15)

	assert.Equal(t, 17, calendar.CountYears(birthDate, calendar.NewDate(2026, time.June, 14)))
	assert.Equal(t, 18, calendar.CountYears(birthDate, calendar.NewDate(2026, time.June, 15)))
}
