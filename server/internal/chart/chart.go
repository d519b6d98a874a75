// Package chart turns a trend or a metric's series into the points that the app draws.
package chart

import (
	"time"

	"terang/server/internal/biomarker"
	"terang/server/internal/metric"
	"terang/server/internal/trend"
)

// Series is one biomarker's or one metric's values over time.
type Series struct {
	BiomarkerCode string          `json:"biomarkerCode,omitempty"`
	Metric        metric.Key      `json:"metric,omitempty"`
	Name          string          `json:"name"`
	DisplayUnit   string          `json:"displayUnit"`
	Range         biomarker.Range `json:"range"`
	Points        []Point         `json:"points"`
}

// Point is one value of a Series.
type Point struct {
	Date         time.Time `json:"date"`
	Value        float64   `json:"value"`
	DisplayValue string    `json:"displayValue"`
}

// PlotTrend returns points, which belong to markerTrend, with the latest point's reference range.
func PlotTrend(markerTrend trend.Trend, points []trend.Point) *Series {
	series := &Series{
		BiomarkerCode: markerTrend.Biomarker.Code,
		Name:          markerTrend.Biomarker.Name,
		DisplayUnit:   biomarker.FormatUnit(markerTrend.Unit),
		Range:         markerTrend.ConvertRange(markerTrend.GetLatestPoint()),
	}
	for _, point := range points {
		series.Points = append(series.Points, Point{point.Date, point.Value, markerTrend.FormatValue(point)})
	}
	return series
}

// PlotMetric returns the points of metricSeries that lie in window.
func PlotMetric(metricSeries metric.Series, window metric.Window) *Series {
	definition := metricSeries.Definition
	series := &Series{Metric: definition.Key, Name: definition.Name, DisplayUnit: definition.Unit}
	for _, point := range metricSeries.Points {
		if window.Contains(point.Date) {
			series.Points = append(series.Points, Point{point.Date, point.Value, definition.FormatValue(point.Value)})
		}
	}
	return series
}
