package pattern_test

import (
	"fmt"
	"math"
	"math/rand/v2"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"terang/server/internal/metric"
	"terang/server/internal/pattern"
)

const (
	memberCount        = 1000
	missingDayFraction = 0.1
)

// metricModels are independent of one another, apart from the weekend, which shifts them all.
// Sleep onset comes first so that a planted effect can depend on it.
var metricModels = []struct {
	key                                                 metric.Key
	mean, memberDeviation, dailyDeviation, weekendShift float64
}{
	{metric.SleepOnsetTime, 675, 30, 45, 45},
	{metric.SleepMinutes, 410, 25, 50, 35},
	{metric.RestingHeartRate, 64, 7, 3, 1.5},
	{metric.Steps, 8000, 1500, 2800, -1200},
	{metric.ActiveMinutes, 32, 8, 18, 10},
	{metric.HRV, 48, 8, 9, -3},
}

// simulateSeries adds first-order autoregressive noise and a linear drift to a member's baseline.
func simulateSeries(random *rand.Rand, baseline, dailyDeviation float64, dayCount int) []float64 {
	autocorrelation := 0.2 + 0.5*random.Float64()
	driftPerDay := random.NormFloat64() * dailyDeviation / metric.HistoryDays
	noise := random.NormFloat64()
	values := make([]float64, dayCount)
	for index := range values {
		noise = autocorrelation*noise + math.Sqrt(1-autocorrelation*autocorrelation)*random.NormFloat64()
		values[index] = baseline + driftPerDay*float64(index) + dailyDeviation*noise
	}
	return values
}

// simulateMember lowers resting heart rate by the fraction effect after a bedtime of 10 to 11 pm.
func simulateMember(random *rand.Rand, dayCount int, effect float64) []metric.Sample {
	series := make([][]float64, len(metricModels))
	for index, model := range metricModels {
		baseline := model.mean + model.memberDeviation*random.NormFloat64()
		series[index] = simulateSeries(random, baseline, model.dailyDeviation, dayCount)
	}
	var samples []metric.Sample
	for dayIndex := range dayCount {
		if random.Float64() < missingDayFraction {
			continue
		}
		date := today.AddDate(0, 0, dayIndex-dayCount)
		isEarlyBedtime := false
		for index, model := range metricModels {
			value := series[index][dayIndex]
			if isWeekend(date) {
				value += model.weekendShift
			}
			if model.key == metric.SleepOnsetTime {
				isEarlyBedtime = value >= 600 && value <= 660
			}
			if model.key == metric.RestingHeartRate && isEarlyBedtime {
				value *= 1 - effect
			}
			samples = append(samples, metric.Sample{Date: date, Key: model.key, Value: max(value, 0)})
		}
	}
	return samples
}

func TestNoiseShowsFalsePatternToUnderTwoPercentOfMembers(t *testing.T) {
	for _, dayCount := range []int{35, 90} {
		t.Run(fmt.Sprintf("%d days", dayCount), func(t *testing.T) {
			random := rand.New(rand.NewPCG(1, 1))
			falsePositiveCount, ungatedCount := 0, 0
			for range memberCount {
				var statuses []pattern.Status
				for _, result := range pattern.EvaluateComparisons(simulateMember(random, dayCount, 0), today) {
					statuses = append(statuses, result.Status)
				}
				if slices.Contains(statuses, pattern.StatusPassed) {
					falsePositiveCount++
				}
				if slices.Contains(statuses, pattern.StatusPassed) || slices.Contains(statuses, pattern.StatusNotSignificant) {
					ungatedCount++
				}
			}

			t.Logf("false pattern for %d of %d members; %d without the regression", falsePositiveCount, memberCount, ungatedCount)
			assert.Less(t, float64(falsePositiveCount)/memberCount, 0.02)
		})
	}
}

func TestPlantedEffectIsFoundForOverNinetyFivePercentOfEligibleMembers(t *testing.T) {
	random := rand.New(rand.NewPCG(2, 2))
	counts := map[pattern.Status]int{}
	for range memberCount {
		counts[evaluateBedtime(t, simulateMember(random, metric.HistoryDays, 0.1)).Status]++
	}

	eligibleCount := memberCount - counts[pattern.StatusTooFewDays] - counts[pattern.StatusGroupTooSmall]
	t.Logf("effect found for %d of %d eligible members", counts[pattern.StatusPassed], eligibleCount)
	require.Greater(t, eligibleCount, memberCount/2)
	assert.Greater(t, float64(counts[pattern.StatusPassed])/float64(eligibleCount), 0.95)
}
