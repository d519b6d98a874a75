package spark

import (
	"time"

	"terang/server/internal/biomarker"
	"terang/server/internal/calendar"
	"terang/server/internal/explanation"
	"terang/server/internal/prose"
)

const (
	changesQuestion = "What changed since my last report?"
	doctorQuestion  = "What should I ask my doctor?"
	familyQuestion  = "Which of my results relate to my family history?"

	// currentDays is the age up to which a title may describe a result in the present tense.
	currentDays = 180
	// maximumNameCount limits the items of a list in a sentence.
	maximumNameCount = 4
)

// selectTense returns present for a recent date, and otherwise past with the month of date.
func (d *derivation) selectTense(date time.Time, present, past string) string {
	if calendar.CountDays(date, d.Today) <= currentDays {
		return present
	}
	return past + " in " + date.Format("January 2006")
}

func formatReading(reading biomarker.Reading) string {
	return biomarker.FormatMeasurement(reading.Measurement) + " on " + calendar.FormatDate(reading.Date)
}

// describePosition writes, for example, "above the lab’s range (up to 3.3 mmol/L)".
func describePosition(reading biomarker.Reading) string {
	return explanation.DescribePosition(reading.Measurement, reading.Interpretation)
}

func joinNames(findings []*finding) string {
	names := make([]string, len(findings))
	for index, f := range findings {
		names[index] = f.Biomarker.SentenceName
	}
	return prose.JoinTruncatedList(names, maximumNameCount, "results")
}
