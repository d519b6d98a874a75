package metric

import (
	"cmp"
	"slices"
	"time"

	"terang/server/internal/calendar"
)

// maximumLagDays is how far a source's last value may trail the newest source's before its device
// counts as no longer worn.
const maximumLagDays = 7

// providerPriority puts single devices before the phone's stores, which mix several devices.
var providerPriority = []Provider{Oura, Whoop, Fitbit, AppleHealth, GoogleHealth}

// Point is a series' value on one day.
type Point struct {
	Date  time.Time
	Value float64
}

// Series is one metric from one provider and one HRV method.
type Series struct {
	Definition *Definition
	Provider   Provider
	HRVMethod  HRVMethod
	// Points is oldest first and never empty. A day without a value has no point.
	Points []Point
	// OpenDate is the day whose total is still growing, or zero.
	OpenDate time.Time
}

// SeriesSet holds at most one series a metric, in display order.
type SeriesSet []Series

// BuildSeries chooses one source for each metric that has samples in window.
func BuildSeries(samples []Sample, window Window) SeriesSet {
	var set SeriesSet
	for _, definition := range definitions {
		if candidates := groupBySource(definition, samples, window); len(candidates) > 0 {
			set = append(set, selectSource(candidates))
		}
	}
	return set
}

// BuildCurrentSeries is BuildSeries for a window that ends today, whose totals are unfinished.
func BuildCurrentSeries(samples []Sample, window Window) SeriesSet {
	set := BuildSeries(samples, window)
	for index := range set {
		if set[index].Definition.IsCumulative {
			set[index].OpenDate = window.End
		}
	}
	return set
}

// ListComparablePoints returns the points in window. It leaves out an unfinished total, which would
// drag an average down, unless that is the only point.
func (s Series) ListComparablePoints(window Window) []Point {
	var points []Point
	for _, point := range s.Points {
		if window.Contains(point.Date) && (len(points) == 0 || !point.Date.Equal(s.OpenDate)) {
			points = append(points, point)
		}
	}
	return points
}

// FindSeries returns the series of key.
func (s SeriesSet) FindSeries(key Key) (Series, bool) {
	for _, series := range s {
		if series.Definition.Key == key {
			return series, true
		}
	}
	return Series{}, false
}

// CountRecordedDays returns the number of days on which any series has a value.
func (s SeriesSet) CountRecordedDays() int {
	days := map[int64]bool{}
	for _, series := range s {
		for _, point := range series.Points {
			days[point.Date.Unix()] = true
		}
	}
	return len(days)
}

// GetLatestPoint returns the series' newest point.
func (s Series) GetLatestPoint() Point {
	return s.Points[len(s.Points)-1]
}

// FindValue returns the series' value on date.
func (s Series) FindValue(date time.Time) (float64, bool) {
	index, found := slices.BinarySearchFunc(s.Points, date, func(point Point, target time.Time) int {
		return point.Date.Compare(target)
	})
	if !found {
		return 0, false
	}
	return s.Points[index].Value, true
}

func groupBySource(definition *Definition, samples []Sample, window Window) []Series {
	var candidates []Series
	for _, sample := range samples {
		if sample.Key != definition.Key || !window.Contains(sample.Date) {
			continue
		}
		index := slices.IndexFunc(candidates, func(series Series) bool {
			return series.Provider == sample.Provider && series.HRVMethod == sample.HRVMethod
		})
		if index < 0 {
			index = len(candidates)
			candidates = append(candidates, Series{
				Definition: definition, Provider: sample.Provider, HRVMethod: sample.HRVMethod,
			})
		}
		candidates[index].Points = append(candidates[index].Points, Point{Date: sample.Date, Value: sample.Value})
	}
	for _, series := range candidates {
		slices.SortFunc(series.Points, func(a, b Point) int { return a.Date.Compare(b.Date) })
	}
	return candidates
}

// selectSource applies providerPriority to the candidates that are still in use and have at least
// half as many days as the longest of those, so that an unworn ring does not hide a watch.
func selectSource(candidates []Series) Series {
	newestDate := slices.MaxFunc(candidates, func(a, b Series) int {
		return a.GetLatestPoint().Date.Compare(b.GetLatestPoint().Date)
	}).GetLatestPoint().Date
	candidates = slices.DeleteFunc(candidates, func(series Series) bool {
		return calendar.CountDays(series.GetLatestPoint().Date, newestDate) > maximumLagDays
	})
	longest := slices.MaxFunc(candidates, func(a, b Series) int { return len(a.Points) - len(b.Points) })
	candidates = slices.DeleteFunc(candidates, func(series Series) bool {
		return 2*len(series.Points) < len(longest.Points)
	})
	return slices.MinFunc(candidates, func(a, b Series) int {
		return cmp.Or(
			slices.Index(providerPriority, a.Provider)-slices.Index(providerPriority, b.Provider),
			cmp.Compare(a.HRVMethod, b.HRVMethod),
		)
	})
}
