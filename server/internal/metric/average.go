package metric

import (
	"math"
	"time"

	"gonum.org/v1/gonum/stat"
)

// minimumContextDays is the number of recorded days that an average needs to stand beside a report.
const minimumContextDays = 7

// Average is a metric's mean over the days of a window that have a value.
type Average struct {
	Definition *Definition
	Provider   Provider
	Window     Window
	DayCount   int
	Value      float64
}

// ComputeAverage returns the series' mean in window. It returns false when window has no value.
func (s Series) ComputeAverage(window Window) (Average, bool) {
	var values []float64
	for _, point := range s.ListComparablePoints(window) {
		values = append(values, point.Value)
	}
	if len(values) == 0 {
		return Average{}, false
	}
	mean := stat.Mean(values, nil)
	if s.Definition.Key == SleepOnsetTime {
		mean = computeMeanTimeOfDay(values)
	}
	return Average{Definition: s.Definition, Provider: s.Provider, Window: window, DayCount: len(values), Value: mean}, true
}

// ComputeReportContext returns the average of each metric that has enough days in the ContextDays
// before reportDate.
func ComputeReportContext(samples []Sample, reportDate time.Time) []Average {
	window := NewContextWindow(reportDate)
	var averages []Average
	for _, series := range BuildSeries(samples, window) {
		if average, _ := series.ComputeAverage(window); average.DayCount >= minimumContextDays {
			averages = append(averages, average)
		}
	}
	return averages
}

// computeMeanTimeOfDay is a circular mean, since a shift worker's 11:50 and 12:10 are stored as 1430
// and 10 minutes after noon.
func computeMeanTimeOfDay(minutesAfterNoon []float64) float64 {
	const radiansPerMinute = 2 * math.Pi / minutesPerDay
	angles := make([]float64, len(minutesAfterNoon))
	for index, minutes := range minutesAfterNoon {
		angles[index] = minutes * radiansPerMinute
	}
	return math.Mod(math.Round(stat.CircularMean(angles, nil)/radiansPerMinute)+minutesPerDay, minutesPerDay)
}
