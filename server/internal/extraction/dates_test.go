package extraction

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
)

const sodiumRow = "\n\nSodium    140    mmol/L    135-145\n"

func formatDates(dates ...*time.Time) []string {
	var texts []string
	for _, date := range dates {
		if date != nil {
			texts = append(texts, date.Format(time.DateOnly))
		}
	}
	return texts
}

// assertReportDates expects the report date, followed by its alternate reading if there is one.
func assertReportDates(t *testing.T, header string, expected ...string) {
	t.Helper()
	report := extractText(header + sodiumRow)
	assert.Equal(t, expected, formatDates(report.ReportDate, report.AlternateDate))
}

func assertBirthDates(t *testing.T, header string, expected ...string) {
	t.Helper()
	var texts []string
	for _, date := range extractText(header + sodiumRow).BirthDates {
		texts = append(texts, formatDates(&date)...)
	}
	assert.Equal(t, expected, texts)
}

func TestPrefersTheCollectionDate(t *testing.T) {
	assertReportDates(t, "Printed: 20 Mar 2025    Reported: 15 Mar 2025    Collected on: 08:10 AM 14 Mar 2025", "2025-03-14")
}

func TestReadsLabelsAboveDates(t *testing.T) {
	assertReportDates(t, `
		Date of birth    Reported       Collected
		1 Feb 1960       15 Mar 2025    14 Mar 2025`, "2025-03-14")
}

func TestNeverUsesTheBirthDate(t *testing.T) {
	assertReportDates(t, "DOB: 14/03/2015")
}

func TestIgnoresDatesOfOtherEvents(t *testing.T) {
	assertReportDates(t, "Range effective 14/02/2020    Next appointment: 20/06/2025")
}

func TestUsesAnUnlabelledDate(t *testing.T) {
	assertReportDates(t, "Renal Panel\n14 Mar 2025", "2025-03-14")
}

func TestUsesTheLatestDateOfACumulativeTable(t *testing.T) {
	assertReportDates(t, "Date      14-Mar-25    18-May-24", "2025-03-14")
}

func TestOffersTheOtherReadingOfAnAmbiguousDate(t *testing.T) {
	assertReportDates(t, "Collected: 07/11/2025", "2025-11-07", "2025-07-11")
}

func TestResolvesDayAndMonthByAnotherDate(t *testing.T) {
	assertReportDates(t, "DOB: 04/28/1970    Collected: 07/11/2025", "2025-07-11")
	assertReportDates(t, "DOB: 28/04/1970    Collected: 07/11/2025", "2025-11-07")
}

func TestResolvesDayAndMonthByTheTurnaroundTime(t *testing.T) {
	assertReportDates(t, "Collected: 03/04/2025    Reported: 03/06/2025", "2025-03-04")
}

func TestListsBothReadingsOfAnAmbiguousBirthDate(t *testing.T) {
	assertBirthDates(t, "DOB: 01/02/1960", "1960-02-01", "1960-01-02")
}

func TestPutsATwoDigitBirthYearBeforeTheReport(t *testing.T) {
	assertBirthDates(t, "DOB: 16/08/52    Collected: 13/03/25", "1952-08-16")
}

func TestOmitsAnUncertainDateThatNoOtherDateSupports(t *testing.T) {
	assert.Nil(t, extractRecognizedText("Collected: 2033-09-25¿"+sodiumRow).ReportDate)
}
