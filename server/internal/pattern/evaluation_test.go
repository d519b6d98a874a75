package pattern_test

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"terang/server/internal/calendar"
	"terang/server/internal/metric"
	"terang/server/internal/pattern"
)

var today = calendar.NewDate(2026, 6, 30)

const (
	earlyOnset = 630
	lateOnset  = 700
)

func isWeekend(date time.Time) bool {
	return date.Weekday() == time.Saturday || date.Weekday() == time.Sunday
}

// isScattered selects selectedCount of dayCount indexes, with no relation to weekday or time.
func isScattered(index, selectedCount, dayCount int) bool {
	return index*11%dayCount < selectedCount
}

func buildNights(dayCount int, getNight func(index int, date time.Time) (onset, heartRate float64)) []metric.Sample {
	var samples []metric.Sample
	for index := range dayCount {
		date := today.AddDate(0, 0, index+1-dayCount)
		onset, heartRate := getNight(index, date)
		samples = append(samples,
			metric.Sample{Date: date, Key: metric.SleepOnsetTime, Value: onset},
			metric.Sample{Date: date, Key: metric.RestingHeartRate, Value: heartRate})
	}
	return samples
}

func buildTwoGroups(dayCount, earlyCount int, earlyHeartRate float64) []metric.Sample {
	return buildNights(dayCount, func(index int, _ time.Time) (float64, float64) {
		if isScattered(index, earlyCount, dayCount) {
			return earlyOnset, earlyHeartRate
		}
		return lateOnset, 60
	})
}

func evaluatePair(t *testing.T, samples []metric.Sample, predictor, outcome metric.Key) pattern.Result {
	t.Helper()
	comparison, found := pattern.FindComparison(predictor, outcome)
	require.True(t, found)
	return comparison.Evaluate(metric.BuildSeries(samples, metric.NewWindow(today, metric.HistoryDays)), today)
}

func evaluateBedtime(t *testing.T, samples []metric.Sample) pattern.Result {
	t.Helper()
	return evaluatePair(t, samples, metric.SleepOnsetTime, metric.RestingHeartRate)
}

func TestEvaluateAppliesEachConditionAtItsBoundary(t *testing.T) {
	for name, testCase := range map[string]struct {
		dayCount, earlyCount int
		earlyHeartRate       float64
		expectedStatus       pattern.Status
	}{
		"27 days":             {27, 10, 54, pattern.StatusTooFewDays},
		"28 days":             {28, 10, 54, pattern.StatusPassed},
		"6 matching days":     {28, 6, 54, pattern.StatusGroupTooSmall},
		"7 matching days":     {28, 7, 54, pattern.StatusPassed},
		"6 other days":        {28, 22, 54, pattern.StatusGroupTooSmall},
		"difference under 5%": {28, 10, 57.1, pattern.StatusDifferenceTooSmall},
		"difference of 5%":    {28, 10, 57, pattern.StatusPassed},
	} {
		t.Run(name, func(t *testing.T) {
			result := evaluateBedtime(t, buildTwoGroups(testCase.dayCount, testCase.earlyCount, testCase.earlyHeartRate))

			assert.Equal(t, testCase.expectedStatus, result.Status)
		})
	}
}

func TestEvaluateRejectsDifferenceThatWeekendsExplain(t *testing.T) {
	samples := buildNights(90, func(index int, date time.Time) (float64, float64) {
		if isWeekend(date) {
			return lateOnset, 66 + float64(index%3)
		}
		return earlyOnset, 58 + float64(index%3)
	})

	assert.Equal(t, pattern.StatusNotSignificant, evaluateBedtime(t, samples).Status)
}

func TestEvaluateRejectsDifferenceThatDriftExplains(t *testing.T) {
	samples := buildNights(90, func(index int, _ time.Time) (float64, float64) {
		return 615 + float64(index), 55 + float64(index)/8 + float64(index*7%5)
	})

	assert.Equal(t, pattern.StatusNotSignificant, evaluateBedtime(t, samples).Status)
}

func TestEvaluateFindsPatternForDeviceWornOnlyOnWeekdays(t *testing.T) {
	samples := slices.DeleteFunc(buildTwoGroups(90, 40, 54), func(sample metric.Sample) bool {
		return isWeekend(sample.Date)
	})

	assert.Equal(t, pattern.StatusPassed, evaluateBedtime(t, samples).Status)
}

func TestEvaluatePairsStepsWithTheFollowingNight(t *testing.T) {
	samples := []metric.Sample{
		{Date: today.AddDate(0, 0, -1), Key: metric.Steps, Value: 8000},
		{Date: today, Key: metric.Steps, Value: 100},
		{Date: today, Key: metric.SleepMinutes, Value: 450},
	}

	result := evaluatePair(t, samples, metric.Steps, metric.SleepMinutes)

	assert.Equal(t, pattern.Group{Average: 450, DayCount: 1}, result.Matching)
}

func TestEvaluateLeavesOutTheIncompleteStepCountOfToday(t *testing.T) {
	samples := []metric.Sample{
		{Date: today, Key: metric.SleepMinutes, Value: 450},
		{Date: today, Key: metric.Steps, Value: 100},
	}

	assert.Zero(t, evaluatePair(t, samples, metric.SleepMinutes, metric.Steps).Matching.DayCount)
}

func TestDescribeStatesThePatternOrWhyThereIsNone(t *testing.T) {
	for expected, samples := range map[string][]metric.Sample{
		"Your resting heart rate tends to be lower when you fall asleep between 10 and 11 pm. " +
			"Up to 30 Jun 2026, it averaged 54 bpm on 10 such days and 60 bpm on 18 others.": buildTwoGroups(28, 10, 54),
		"takes 28 days with both recorded, and you have 20 days so far": buildTwoGroups(20, 10, 54),
		"you had 3 and 25":     buildTwoGroups(28, 3, 54),
		"looks about the same": buildTwoGroups(28, 10, 59),
	} {
		assert.Contains(t, evaluateBedtime(t, samples).Describe(), expected)
	}
}

func TestEveryComparisonReadsAsTendency(t *testing.T) {
	for _, comparison := range pattern.ListComparisons() {
		assert.Regexp(t, `^Your .+ tends to be \w+ when you `, pattern.Result{Comparison: comparison}.FormatTendency())
	}
}
