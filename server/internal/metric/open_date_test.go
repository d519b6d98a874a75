package metric_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"terang/server/internal/calendar"
	"terang/server/internal/metric"
)

func computeMorningStepAverage(dayCount int) float64 {
	morning := calendar.NewDate(2027, time.January, 9)
	samples := []metric.Sample{
		{Date: morning.AddDate(0, 0, -1), Provider: metric.Oura, Key: metric.Steps, Value: 7000},
		{Date: morning, Provider: metric.Oura, Key: metric.Steps, Value: 100},
	}
	series := metric.BuildCurrentSeries(samples, metric.NewWindow(morning, metric.HistoryDays))[0]
	average, _ := series.ComputeAverage(metric.NewWindow(morning, dayCount))
	return average.Value
}

func TestAverageLeavesOutTodaysUnfinishedTotal(t *testing.T) {
	assert.Equal(t, 7000.0, computeMorningStepAverage(7))
}

func TestTodaysTotalStandsWhenItIsTheOnlyValue(t *testing.T) {
	assert.Equal(t, 100.0, computeMorningStepAverage(1))
}
