package pattern

import (
	"math"
	"time"

	"gonum.org/v1/gonum/stat"

	"terang/server/internal/metric"
)

const (
	// RequiredDayCount is the number of days on which a comparison needs both of its metrics.
	RequiredDayCount = 28
	// RequiredGroupDayCount is the number of days that each group needs.
	RequiredGroupDayCount = 7

	minimumDifferencePercent = 5
	// significanceLevel keeps false patterns near 1% of members over ten comparisons.
	significanceLevel = 0.001
)

// Status says that a comparison passed, or names the first condition that it failed.
type Status string

// The statuses, in the order in which their conditions are checked.
const (
	StatusTooFewDays         Status = "too_few_days"
	StatusGroupTooSmall      Status = "group_too_small"
	StatusDifferenceTooSmall Status = "difference_too_small"
	StatusNotSignificant     Status = "not_significant"
	StatusPassed             Status = "passed"
)

// Group is the outcome's mean over the days on one side of a Grouping.
type Group struct {
	Average  float64 `json:"average"`
	DayCount int     `json:"dayCount"`
}

// Result is a comparison evaluated on a member's series.
type Result struct {
	Comparison      Comparison
	Status          Status
	Matching, Other Group
	// LatestDate is the last day that had both metrics. It is zero when no day had.
	LatestDate time.Time
}

// observation is a day that has both the predictor and the outcome.
type observation struct {
	date       time.Time
	value      float64
	isMatching bool
	// previousValue is the outcome on the last recorded day before date, or nil on the first.
	previousValue *float64
}

// EvaluateComparisons evaluates every comparison on the metric.HistoryDays that end on today.
func EvaluateComparisons(samples []metric.Sample, today time.Time) []Result {
	set := metric.BuildSeries(samples, metric.NewWindow(today, metric.HistoryDays))
	results := make([]Result, len(comparisons))
	for index, comparison := range comparisons {
		results[index] = comparison.Evaluate(set, today)
	}
	return results
}

// Evaluate tests the comparison on set. A cumulative outcome on today is incomplete and left out.
func (c Comparison) Evaluate(set metric.SeriesSet, today time.Time) Result {
	observations := c.collectObservations(set, today)
	result := Result{
		Comparison: c,
		Matching:   summarizeGroup(observations, true),
		Other:      summarizeGroup(observations, false),
	}
	if len(observations) > 0 {
		result.LatestDate = observations[len(observations)-1].date
	}
	difference := result.Matching.Average - result.Other.Average
	switch {
	case len(observations) < RequiredDayCount:
		result.Status = StatusTooFewDays
	case min(result.Matching.DayCount, result.Other.DayCount) < RequiredGroupDayCount:
		result.Status = StatusGroupTooSmall
	case difference == 0 || 100*math.Abs(difference) < minimumDifferencePercent*result.Other.Average:
		result.Status = StatusDifferenceTooSmall
	case !isSignificant(observations, difference):
		result.Status = StatusNotSignificant
	default:
		result.Status = StatusPassed
	}
	return result
}

// isSignificant also requires the adjusted effect to have the sign of difference, which is the
// direction that the member is told.
func isSignificant(observations []observation, difference float64) bool {
	coefficient, pValue := fitGroupEffect(observations)
	return pValue < significanceLevel && coefficient*difference > 0
}

func (c Comparison) collectObservations(set metric.SeriesSet, today time.Time) []observation {
	predictor, hasPredictor := set.FindSeries(c.Predictor)
	outcome, hasOutcome := set.FindSeries(c.Outcome)
	if !hasPredictor || !hasOutcome {
		return nil
	}
	observations := make([]observation, 0, len(outcome.Points))
	for index, point := range outcome.Points {
		predictorValue, found := predictor.FindValue(point.Date.AddDate(0, 0, -c.lagDays))
		if !found || (outcome.Definition.IsCumulative && !point.Date.Before(today)) {
			continue
		}
		day := observation{date: point.Date, value: point.Value, isMatching: c.matches(predictorValue)}
		if index > 0 {
			day.previousValue = &outcome.Points[index-1].Value
		}
		observations = append(observations, day)
	}
	return observations
}

func summarizeGroup(observations []observation, isMatching bool) Group {
	var values []float64
	for _, day := range observations {
		if day.isMatching == isMatching {
			values = append(values, day.value)
		}
	}
	if len(values) == 0 {
		return Group{}
	}
	return Group{Average: stat.Mean(values, nil), DayCount: len(values)}
}
