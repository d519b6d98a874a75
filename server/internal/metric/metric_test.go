package metric_test

import (
	"math"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"terang/server/internal/calendar"
	"terang/server/internal/metric"
)

var (
	today   = calendar.NewDate(2026, 6, 30)
	history = metric.NewWindow(today, metric.HistoryDays)
)

// repeatSample returns template on dayCount consecutive days, the last of them endOffset days ago.
func repeatSample(template metric.Sample, dayCount, endOffset int) []metric.Sample {
	samples := slices.Repeat([]metric.Sample{template}, dayCount)
	for index := range samples {
		samples[index].Date = today.AddDate(0, 0, -endOffset-index)
	}
	return samples
}

func TestFormatQuantityWritesEachMetricInItsOwnNotation(t *testing.T) {
	for expected, sample := range map[string]metric.Sample{
		"7 h 5 min":    {Key: metric.SleepMinutes, Value: 425},
		"7 h":          {Key: metric.SleepMinutes, Value: 419.6},
		"45 min":       {Key: metric.SleepMinutes, Value: 45},
		"10:30 pm":     {Key: metric.SleepOnsetTime, Value: 630},
		"12:15 am":     {Key: metric.SleepOnsetTime, Value: 735},
		"61 bpm":       {Key: metric.RestingHeartRate, Value: 60.5},
		"12,480 steps": {Key: metric.Steps, Value: 12480},
	} {
		assert.Equal(t, expected, metric.GetDefinition(sample.Key).FormatQuantity(sample.Value))
	}
}

func TestIsPlausibleIncludesBothLimits(t *testing.T) {
	definition := metric.GetDefinition(metric.RestingHeartRate)
	for value, expected := range map[float64]bool{24.9: false, 25: true, 200: true, 200.1: false, math.NaN(): false} {
		assert.Equal(t, expected, definition.IsPlausible(value), "value %v", value)
	}
}

func TestBuildSeriesUsesOneProviderForEachMetric(t *testing.T) {
	watch := repeatSample(metric.Sample{Key: metric.Steps, Provider: metric.AppleHealth, Value: 9000}, 60, 0)
	ring := metric.Sample{Key: metric.Steps, Provider: metric.Oura, Value: 7000}
	for name, testCase := range map[string]struct {
		ringDayCount, ringEndOffset int
		expectedAverage             float64
	}{
		"ring has half the days":       {30, 0, 7000},
		"ring has under half the days": {29, 0, 9000},
		"ring is seven days behind":    {60, 7, 7000},
		"ring is eight days behind":    {60, 8, 9000},
	} {
		t.Run(name, func(t *testing.T) {
			samples := slices.Concat(watch, repeatSample(ring, testCase.ringDayCount, testCase.ringEndOffset))

			set := metric.BuildSeries(samples, history)

			require.Len(t, set, 1)
			average, _ := set[0].ComputeAverage(history)
			assert.Equal(t, testCase.expectedAverage, average.Value)
		})
	}
}

func TestBuildSeriesNeverPoolsHRVMethods(t *testing.T) {
	samples := slices.Concat(
		repeatSample(metric.Sample{Key: metric.HRV, Provider: metric.Oura, HRVMethod: metric.RMSSD, Value: 30}, 40, 20),
		repeatSample(metric.Sample{Key: metric.HRV, Provider: metric.Oura, HRVMethod: metric.SDNN, Value: 55}, 20, 0),
	)

	series, _ := metric.BuildSeries(samples, history).FindSeries(metric.HRV)

	assert.Equal(t, metric.SDNN, series.HRVMethod)
	assert.Len(t, series.Points, 20)
}

func TestComputeAverageDoesNotCountGapsAsZero(t *testing.T) {
	samples := []metric.Sample{
		{Key: metric.Steps, Date: today, Value: 8000},
		{Key: metric.Steps, Date: today.AddDate(0, 0, -6), Value: 6000},
		{Key: metric.Steps, Date: today.AddDate(0, 0, -7), Value: 100},
	}

	average, _ := metric.BuildSeries(samples, history)[0].ComputeAverage(metric.NewWindow(today, 7))

	assert.Equal(t, 7000.0, average.Value)
	assert.Equal(t, 2, average.DayCount)
}

func TestComputeAverageWrapsBedtimesAroundNoon(t *testing.T) {
	samples := []metric.Sample{
		{Key: metric.SleepOnsetTime, Date: today, Value: 1430},
		{Key: metric.SleepOnsetTime, Date: today.AddDate(0, 0, -1), Value: 30},
	}

	average, _ := metric.BuildSeries(samples, history)[0].ComputeAverage(history)

	assert.Equal(t, "12:10 pm", average.Definition.FormatValue(average.Value))
}

func TestComputeReportContextNeedsSevenOfTheThirtyDaysBeforeTheReport(t *testing.T) {
	for endOffset, expectedCount := range map[int]int{0: 0, 1: 1, 24: 1, 25: 0} {
		samples := repeatSample(metric.Sample{Key: metric.Steps, Value: 8000}, 7, endOffset)

		assert.Len(t, metric.ComputeReportContext(samples, today), expectedCount, "endOffset %d", endOffset)
	}
}
