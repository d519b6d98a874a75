package report

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"terang/server/internal/calendar"
	"terang/server/internal/extraction"
)

var (
	fifthOfMarch = calendar.NewDate(2026, time.March, 5)
	firstOfApril = calendar.NewDate(2026, time.April, 1)
	thirdOfMay   = calendar.NewDate(2026, time.May, 3)
)

func TestFutureReadingSettlesDayAndMonth(t *testing.T) {
	for _, extracted := range []extraction.Report{
		{ReportDate: &thirdOfMay, AlternateDate: &fifthOfMarch},
		{ReportDate: &fifthOfMarch, AlternateDate: &thirdOfMay},
	} {
		var report Report
		report.applyExtractedDates(extracted, firstOfApril)

		_, isOffered := report.SuggestDate()
		assert.Equal(t, &fifthOfMarch, report.Date)
		assert.False(t, isOffered)
	}
}

func TestFuturePrintedDateLeavesReportUndated(t *testing.T) {
	var report Report
	report.applyExtractedDates(extraction.Report{ReportDate: &thirdOfMay}, firstOfApril)
	assert.Nil(t, report.Date)
}

func TestChosenDateThatMatchesEitherReadingGetsNoSuggestion(t *testing.T) {
	for _, chosenDate := range []time.Time{fifthOfMarch, thirdOfMay} {
		report := Report{Date: &chosenDate, Content: Content{Dates: Dates{IsChosen: true}}}
		report.applyExtractedDates(extraction.Report{ReportDate: &fifthOfMarch, AlternateDate: &thirdOfMay}, thirdOfMay)

		_, isOffered := report.SuggestDate()
		assert.False(t, isOffered, chosenDate)
	}
}

func TestUnsettledPrintedDateSuggestsTheOtherReading(t *testing.T) {
	var report Report
	report.applyExtractedDates(extraction.Report{ReportDate: &fifthOfMarch, AlternateDate: &thirdOfMay}, thirdOfMay)

	suggestion, _ := report.SuggestDate()
	assert.Equal(t, DateSuggestion{Date: thirdOfMay, Reason: DateReasonSwapped}, suggestion)
}
