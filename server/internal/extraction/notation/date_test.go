package notation

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"terang/server/internal/calendar"
)

func TestParseDatePrefixReadsUnambiguousNotations(t *testing.T) {
	for _, text := range []string{
		"2025-03-14", "2025/3/14", "14/03/2025", "14.03.25", "14-03-2025", "03/14/2025", "14 March 2025", "14-Mar-25",
		"14MAR2025", "14th March, 2025", "March 14, 2025", "Mar. 14 2025", "2025年3月14日",
	} {
		date, length := ParseDatePrefix(text + " 08:25")
		assert.Len(t, text, length)
		assert.Equal(t, calendar.NewDate(2025, time.March, 14), date.Resolve(false), text)
		assert.False(t, date.IsAmbiguous(), text)
	}
}

func TestParseDatePrefixKeepsBothReadingsOfAmbiguousDate(t *testing.T) {
	date, _ := ParseDatePrefix("07/11/2023")
	assert.Equal(t, Date{DayFirst: calendar.NewDate(2023, time.November, 7), MonthFirst: calendar.NewDate(2023, time.July, 11)}, date)
}

func TestParseDatePrefixRejectsOtherText(t *testing.T) {
	for _, text := range []string{"31/02/2025", "13/13/2025", "3.5-5.1", "1.2.3456", "02 Dec, 2X", "12 Mar 08:15", "120/80", "12/03/20251"} {
		_, length := ParseDatePrefix(text)
		assert.Zero(t, length, text)
	}
}

func TestParsePeriodSuffixReadsYearsAndMonths(t *testing.T) {
	for text, expectedMonth := range map[string]time.Month{
		"2024": time.January, "Result (Mar 2024)": time.March, "Mar-24": time.March, "03/2024": time.March,
	} {
		start, _ := ParsePeriodSuffix(text)
		assert.Equal(t, calendar.NewDate(2024, expectedMonth, 1), start, text)
	}
}

func FuzzParseDatePrefix(f *testing.F) {
	for _, seed := range []string{"14/03/2025", "29-Feb-23", "March 14, 2025", "2025年3月14日", "00/00/00", "1.1.1900"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, text string) {
		date, length := ParseDatePrefix(text)
		if length == 0 {
			return
		}
		require.LessOrEqual(t, length, len(text))
		reparsed, _ := ParseDatePrefix(date.Resolve(false).Format(time.DateOnly))
		require.Equal(t, date.Resolve(false), reparsed.DayFirst)
	})
}
