package demo

import (
	"math"
	"slices"
	"time"

	"terang/server/internal/calendar"
	"terang/server/internal/metric"
	"terang/server/test/metricfixture"
)

// earlierActivityFactor is how much more the member moved before the previous report.
const earlierActivityFactor = 1.4

// gapAgeDays holds the days on which the watch was not worn.
var gapAgeDays = []int{5, 18, 19, 20, 41, 57, 58, 76, previousReportAgeDays + 12}

// generateSamples returns the last 90 days, and the 30 days before the previous report.
func generateSamples(today time.Time) []metric.Sample {
	samples := metricfixture.GenerateSamples(metric.NewContextWindow(today.AddDate(0, 0, -previousReportAgeDays)))
	for index, sample := range samples {
		if sample.Key == metric.Steps || sample.Key == metric.ActiveMinutes {
			samples[index].Value = math.Round(sample.Value * earlierActivityFactor)
		}
	}
	samples = append(samples, metricfixture.GenerateSamples(metric.NewWindow(today, metric.HistoryDays))...)
	return slices.DeleteFunc(samples, func(sample metric.Sample) bool {
		return slices.Contains(gapAgeDays, calendar.CountDays(sample.Date, today))
	})
}
