// Package pattern tests a fixed list of comparisons between daily wearable metrics. The list is
// fixed because every added comparison raises the rate of false patterns.
package pattern

import (
	"slices"

	"terang/server/internal/metric"
)

// Grouping splits days in two by a predictor metric.
type Grouping struct {
	Predictor metric.Key
	// MatchingLabel and OtherLabel name the two groups in a chart.
	MatchingLabel, OtherLabel string
	// Clause completes "when …".
	Clause string

	// lagDays is the number of days from the predictor's date to the outcome's.
	lagDays int
	matches func(value float64) bool
}

// Comparison asks whether an outcome metric differs between the two groups of a Grouping.
type Comparison struct {
	Grouping
	Outcome metric.Key
	// SourceTopic is the argument for biomarker.Catalogue.FindSource.
	SourceTopic string
}

// Bedtimes, in minutes after noon.
const (
	tenPM    = 10 * 60
	elevenPM = 11 * 60
	midnight = 12 * 60
)

var (
	earlyBedtime = Grouping{
		Predictor: metric.SleepOnsetTime, Clause: "you fall asleep between 10 and 11 pm",
		MatchingLabel: "Asleep 10 to 11 pm", OtherLabel: "Other nights",
		matches: func(onset float64) bool { return onset >= tenPM && onset <= elevenPM },
	}
	lateBedtime = Grouping{
		Predictor: metric.SleepOnsetTime, Clause: "you fall asleep after midnight",
		MatchingLabel: "Asleep after midnight", OtherLabel: "Other nights",
		matches: func(onset float64) bool { return onset > midnight },
	}
	longSleep = Grouping{
		Predictor: metric.SleepMinutes, Clause: "you have slept 7 hours or more",
		MatchingLabel: "7 hours or more", OtherLabel: "Shorter nights",
		matches: func(minutes float64) bool { return minutes >= 7*60 },
	}
	highSteps = Grouping{
		Predictor: metric.Steps, Clause: "you have walked 8,000 steps or more the day before",
		MatchingLabel: "After 8,000+ steps", OtherLabel: "After fewer steps",
		lagDays: 1, matches: func(steps float64) bool { return steps >= 8000 },
	}
	highActivity = Grouping{
		Predictor: metric.ActiveMinutes, Clause: "you have been active for 30 minutes or more the day before",
		MatchingLabel: "After 30+ active min", OtherLabel: "After quieter days",
		lagDays: 1, matches: func(minutes float64) bool { return minutes >= 30 },
	}
)

var comparisons = []Comparison{
	{earlyBedtime, metric.RestingHeartRate, "sleep_timing"},
	{earlyBedtime, metric.HRV, "hrv"},
	{lateBedtime, metric.SleepMinutes, "sleep"},
	{longSleep, metric.RestingHeartRate, "resting_heart_rate"},
	{longSleep, metric.HRV, "hrv"},
	{longSleep, metric.Steps, "sleep"},
	{highSteps, metric.SleepMinutes, "activity"},
	{highActivity, metric.SleepMinutes, "activity"},
	{highActivity, metric.RestingHeartRate, "resting_heart_rate"},
	{highActivity, metric.HRV, "hrv"},
}

// ListComparisons returns the fixed comparisons.
func ListComparisons() []Comparison {
	return slices.Clone(comparisons)
}

// FindComparison returns the comparison of outcome by predictor.
func FindComparison(predictor, outcome metric.Key) (Comparison, bool) {
	for _, comparison := range comparisons {
		if comparison.Predictor == predictor && comparison.Outcome == outcome {
			return comparison, true
		}
	}
	return Comparison{}, false
}
