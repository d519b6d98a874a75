package mapping

import (
	"github.com/oapi-codegen/runtime/types"

	"terang/server/internal/api/openapi"
	"terang/server/internal/biomarker"
	"terang/server/internal/chart"
	"terang/server/internal/metric"
	"terang/server/internal/pattern"
	"terang/server/internal/wearable"
)

// chartWindowDays holds the periods that a metric's chart offers.
var chartWindowDays = []int{7, 30, metric.HistoryDays}

// MapConnection returns a provider's connection.
func MapConnection(connection wearable.Connection) openapi.Connection {
	return openapi.Connection{
		ID:               connection.ID,
		Provider:         openapi.Provider(connection.Provider),
		Status:           openapi.ConnectionStatus(connection.Status),
		LastSyncAt:       connection.LastSyncAt,
		AvailableMetrics: MapItems(connection.AvailableMetrics, func(key metric.Key) openapi.Metric { return openapi.Metric(key) }),
	}
}

// MapSample returns one provider's value of one metric on one day.
func MapSample(sample metric.Sample) openapi.DailyMetric {
	return openapi.DailyMetric{
		Date:      types.Date{Time: sample.Date},
		Provider:  openapi.Provider(sample.Provider),
		Metric:    openapi.Metric(sample.Key),
		Value:     sample.Value,
		HrvMethod: convertZeroToNil(openapi.HrvMethod(sample.HRVMethod)),
	}
}

// MapAverage returns a metric's mean over a window.
func MapAverage(average metric.Average) openapi.MetricAverage {
	definition := average.Definition
	return openapi.MetricAverage{
		Metric:         openapi.Metric(definition.Key),
		Name:           definition.Name,
		WindowDays:     average.Window.CountDays(),
		DayCount:       average.DayCount,
		Average:        average.Value,
		DisplayAverage: definition.FormatValue(average.Value),
		DisplayUnit:    definition.Unit,
	}
}

// MapMetricOverview returns set, which covers window, with the progress towards patterns.
func MapMetricOverview(catalogue *biomarker.Catalogue, set metric.SeriesSet, window metric.Window) openapi.MetricOverview {
	return openapi.MetricOverview{
		EndDate:          types.Date{Time: window.End},
		Items:            MapItems(set, func(series metric.Series) openapi.MetricSeries { return mapSeries(catalogue, series, window) }),
		RecordedDayCount: set.CountRecordedDays(),
		RequiredDayCount: pattern.RequiredDayCount,
	}
}

func mapSeries(catalogue *biomarker.Catalogue, series metric.Series, window metric.Window) openapi.MetricSeries {
	definition := series.Definition
	source, _ := catalogue.FindSource(definition.SourceTopic)
	item := openapi.MetricSeries{
		Metric:      openapi.Metric(definition.Key),
		Name:        definition.Name,
		Provider:    openapi.Provider(series.Provider),
		DisplayUnit: definition.Unit,
		Description: definition.Description,
		Source:      MapSource(source),
		Points:      MapItems(chart.PlotMetric(series, window).Points, mapChartPoint),
	}
	for _, dayCount := range chartWindowDays {
		if average, found := series.ComputeAverage(metric.NewWindow(window.End, dayCount)); found {
			item.Averages = append(item.Averages, MapAverage(average))
		}
	}
	return item
}
