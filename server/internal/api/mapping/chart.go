package mapping

import (
	"github.com/oapi-codegen/runtime/types"

	"terang/server/internal/api/openapi"
	"terang/server/internal/chart"
)

// MapChart returns series, or nil when series is nil.
func MapChart(series *chart.Series) *openapi.SeriesChart {
	if series == nil {
		return nil
	}
	return &openapi.SeriesChart{
		BiomarkerCode: convertZeroToNil(series.BiomarkerCode),
		Metric:        convertZeroToNil(openapi.Metric(series.Metric)),
		Name:          series.Name,
		DisplayUnit:   series.DisplayUnit,
		RefLow:        series.Range.Low,
		RefHigh:       series.Range.High,
		Points:        MapItems(series.Points, mapChartPoint),
	}
}

func mapChartPoint(point chart.Point) openapi.SeriesPoint {
	return openapi.SeriesPoint{Date: types.Date{Time: point.Date}, Value: point.Value, DisplayValue: point.DisplayValue}
}
