package mapping

import (
	"slices"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"terang/server/internal/api/openapi"
	"terang/server/internal/biomarker"
	"terang/server/internal/explanation"
	"terang/server/internal/report"
	"terang/server/internal/trend"
)

// MapTrends returns the trend of each biomarker in history that has one, those worth attention first.
func MapTrends(history *report.History) []openapi.Trend {
	var trends []trend.Trend
	for _, marker := range history.ListBiomarkers() {
		if computed, found := trend.Compute(history.ListReadings(marker.Code)); found {
			trends = append(trends, computed)
		}
	}
	trend.SortByPriority(trends)
	return MapItems(trends, mapTrend)
}

// MapTrendDetail returns one biomarker's trend with every result. It returns false when history has none.
func MapTrendDetail(history *report.History, biomarkerCode string) (openapi.TrendDetail, bool) {
	results := history.ListResults(biomarkerCode)
	if len(results) == 0 {
		return openapi.TrendDetail{}, false
	}
	marker := results[0].Biomarker
	detail := openapi.TrendDetail{
		Name:             marker.Name,
		Sentence:         trend.DescribeMissingTrend(marker),
		Readings:         []openapi.TrendReading{},
		ExcludedReadings: []openapi.ExcludedReading{},
		Explanation:      explainNewestResult(results),
	}
	resultsByID := make(map[uuid.UUID]*report.Result, len(results))
	for _, result := range results {
		resultsByID[result.ID] = result
		if excluded, isExcluded := mapExcludedReading(result); isExcluded {
			detail.ExcludedReadings = append(detail.ExcludedReadings, excluded)
		}
	}
	if computed, found := trend.Compute(history.ListReadings(biomarkerCode)); found {
		detail.Trend, detail.Sentence = new(mapTrend(computed)), computed.Describe()
		detail.Readings = MapItems(computed.Points, func(point trend.Point) openapi.TrendReading {
			return mapTrendReading(computed, point, resultsByID[point.RowID])
		})
	}
	return detail, true
}

func mapTrend(computed trend.Trend) openapi.Trend {
	marker, latest := computed.Biomarker, computed.GetLatestPoint()
	item := openapi.Trend{
		BiomarkerCode:  marker.Code,
		Name:           marker.Name,
		Aliases:        marker.Aliases,
		PanelCode:      marker.Panel.Code,
		PanelName:      marker.Panel.Name,
		Label:          convertZeroToNil(openapi.TrendLabel(computed.Label)),
		PercentPerYear: computed.PercentPerYear,
		IsEarlySign:    computed.IsEarlySign,
		Flag:           openapi.Flag(latest.Interpretation.Flag),
		NeedsAttention: latest.Interpretation.NeedsAttention,
		LatestDate:     types.Date{Time: latest.Date},
		DisplayValue:   computed.FormatValue(latest),
		DisplayUnit:    biomarker.FormatUnit(computed.Unit),
		RefLow:         latest.Interpretation.Range.Low,
		RefHigh:        latest.Interpretation.Range.High,
		Points: MapItems(computed.Points, func(point trend.Point) openapi.TrendPoint {
			return openapi.TrendPoint{RowID: point.RowID, Date: types.Date{Time: point.Date}, Value: point.Value}
		}),
	}
	if later := computed.LaterReading; later != nil && biomarker.FormatUnit(later.Measurement.Unit) == item.DisplayUnit {
		// A newer ">90" has no point, but an older number must not be shown as the latest value.
		item.Flag, item.NeedsAttention = openapi.Flag(later.Interpretation.Flag), later.Interpretation.NeedsAttention
		item.LatestDate, item.DisplayValue = types.Date{Time: later.Date}, biomarker.FormatValue(later.Measurement)
	} else if previous, found := computed.FindPreviousPoint(); found {
		first := computed.Points[0]
		item.LatestChange = MapChange(*previous.Reading, computed.ComputeChangeSince(previous))
		item.TotalChange = MapChange(*first.Reading, computed.ComputeChangeSince(first))
	}
	return item
}

func mapTrendReading(computed trend.Trend, point trend.Point, result *report.Result) openapi.TrendReading {
	bounds := computed.ConvertRange(point)
	return openapi.TrendReading{
		RowID:           point.RowID,
		ReportID:        point.ReportID,
		ReportTitle:     result.Report.Title,
		Date:            types.Date{Time: point.Date},
		Value:           point.Value,
		DisplayValue:    computed.FormatValue(point),
		PrintedQuantity: biomarker.FormatMeasurement(point.Measurement),
		IsConverted:     point.IsConverted(),
		RefLow:          bounds.Low,
		RefHigh:         bounds.High,
		DisplayRange:    convertZeroToNil(biomarker.FormatRange(bounds, "")),
		RangeSource:     openapi.RangeSource(point.Interpretation.RangeSource),
		Flag:            openapi.Flag(point.Interpretation.Flag),
		NeedsAttention:  point.Interpretation.NeedsAttention,
		EditedByUser:    result.IsEdited(),
	}
}

func mapExcludedReading(result *report.Result) (openapi.ExcludedReading, bool) {
	var excluded openapi.ExcludedReading
	switch {
	case result.NeedsReview():
		excluded.Reason = openapi.ExcludedReadingReasonNeedsReview
	case result.Report.Date == nil:
		excluded.Reason = openapi.ExcludedReadingReasonNoDate
	case result.Measurement.Value == nil:
		excluded.Reason = openapi.ExcludedReadingReasonNotNumeric
	case result.Interpretation.CanonicalValue == nil:
		excluded.Reason = openapi.ExcludedReadingReasonUnknownUnit
	default:
		return excluded, false
	}
	excluded.RowID, excluded.ReportID, excluded.ReportTitle = result.ID, result.Report.ID, result.Report.Title
	excluded.PrintedQuantity = biomarker.FormatMeasurement(result.Measurement)
	if result.Report.Date != nil {
		excluded.Date = &types.Date{Time: *result.Report.Date}
	}
	return excluded, true
}

// explainNewestResult prefers the newest confirmed and dated result.
func explainNewestResult(results []*report.Result) openapi.ResultExplanation {
	newest := results[len(results)-1]
	for _, result := range slices.Backward(results) {
		if _, isUsable := result.GetReading(); isUsable {
			newest = result
			break
		}
	}
	text := MapExplanation(newest.Biomarker, newest.Measurement, newest.Interpretation)
	if newest.NeedsReview() {
		text.Meaning = explanation.UnconfirmedMeaning
	}
	return text
}
