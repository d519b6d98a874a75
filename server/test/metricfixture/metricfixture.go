// Package metricfixture builds daily wearable samples.
package metricfixture

import (
	"math"
	"math/rand/v2"

	"terang/server/internal/metric"
)

// GenerateSamples returns all six metrics from Apple Health for each day of window. A date always gets the
// same values. They hold one pattern: resting heart rate is 5 bpm lower after a bedtime of 10 to 11 pm.
func GenerateSamples(window metric.Window) []metric.Sample {
	var samples []metric.Sample
	for date := window.Start; window.Contains(date); date = date.AddDate(0, 0, 1) {
		for _, sample := range generateDay(rand.New(rand.NewPCG(uint64(date.Unix()), 1))) {
			sample.Date, sample.Provider = date, metric.AppleHealth
			samples = append(samples, sample)
		}
	}
	return samples
}

func generateDay(random *rand.Rand) []metric.Sample {
	drawValue := func(mean, deviation float64) float64 { return max(0, math.Round(mean+deviation*random.NormFloat64())) }
	onset, steps, meanHeartRate := drawValue(668, 38), drawValue(6900, 1700), 63.0
	if onset >= 600 && onset <= 660 {
		meanHeartRate = 58
	}
	return []metric.Sample{
		{Key: metric.SleepOnsetTime, Value: onset},
		{Key: metric.SleepMinutes, Value: drawValue(412, 36)},
		{Key: metric.RestingHeartRate, Value: drawValue(meanHeartRate, 1.8)},
		{Key: metric.Steps, Value: steps},
		{Key: metric.ActiveMinutes, Value: drawValue(steps/270, 7)},
		{Key: metric.HRV, Value: drawValue(44, 6), HRVMethod: metric.SDNN},
	}
}
