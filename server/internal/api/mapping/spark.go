package mapping

import (
	"github.com/oapi-codegen/runtime/types"

	"terang/server/internal/api/openapi"
	"terang/server/internal/chart"
	"terang/server/internal/metric"
	"terang/server/internal/pattern"
	"terang/server/internal/spark"
)

// maxSparkPointCount is the number of points that a card's small chart can show apart.
const maxSparkPointCount = 10

// MapSpark returns item with the chart of its evidence.
func MapSpark(item spark.Spark) openapi.Spark {
	mapped := openapi.Spark{
		ID:           item.ID,
		Kind:         openapi.SparkKind(item.Kind),
		Title:        item.Title,
		Body:         item.Body,
		Evidence:     MapItems(item.Evidence, MapCitation),
		EvidenceDate: types.Date{Time: item.EvidenceDate},
		Source:       new(MapSource(item.Source)),
		Question:     item.Question,
		Dismissed:    item.IsDismissed,
		CreatedAt:    item.CreatedAt,
	}
	if item.Trend != nil {
		points := item.Trend.Points
		mapped.Chart = MapChart(chart.PlotTrend(*item.Trend, points[max(0, len(points)-maxSparkPointCount):]))
	}
	if item.Pattern != nil {
		mapped.Comparison = new(mapComparison(*item.Pattern))
	}
	return mapped
}

func mapComparison(result pattern.Result) openapi.GroupComparison {
	outcome := metric.GetDefinition(result.Comparison.Outcome)
	mapGroup := func(label string, group pattern.Group) openapi.ComparisonGroup {
		return openapi.ComparisonGroup{
			Label: label, Average: group.Average, DisplayAverage: outcome.FormatValue(group.Average), DayCount: group.DayCount,
		}
	}
	return openapi.GroupComparison{
		Metric:      openapi.Metric(outcome.Key),
		Name:        outcome.Name,
		DisplayUnit: outcome.Unit,
		Groups: []openapi.ComparisonGroup{
			mapGroup(result.Comparison.MatchingLabel, result.Matching),
			mapGroup(result.Comparison.OtherLabel, result.Other),
		},
	}
}
