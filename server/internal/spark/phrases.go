package spark

import (
	"fmt"
	"slices"
	"strings"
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

var prepositions = map[biomarker.Flag]string{
	biomarker.FlagLow: "below", biomarker.FlagNormal: "within", biomarker.FlagHigh: "above",
}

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
	if shownCount := maximumNameCount - 1; len(names) > maximumNameCount {
		names = append(names[:shownCount], fmt.Sprintf("%d other results", len(names)-shownCount))
	}
	return prose.JoinList(names)
}

// joinSentences joins the sentences that are not empty.
func joinSentences(sentences ...string) string {
	return strings.Join(slices.DeleteFunc(sentences, func(sentence string) bool { return sentence == "" }), " ")
}
