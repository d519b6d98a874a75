package api

import (
	"context"

	"terang/server/internal/api/mapping"
	"terang/server/internal/api/openapi"
	"terang/server/internal/biomarker"
	"terang/server/internal/metric"
	"terang/server/internal/report"
	"terang/server/internal/wearable"
)

// MetricHandler serves daily wearable metrics.
type MetricHandler struct {
	Wearables *wearable.Service
	Reports   *report.Service
	Catalogue *biomarker.Catalogue
}

// ListDailyMetrics handles GET /metrics.
func (h MetricHandler) ListDailyMetrics(ctx context.Context, request openapi.ListDailyMetricsRequestObject) (openapi.ListDailyMetricsResponseObject, error) {
	var filter wearable.SampleFilter
	if key := request.Params.Metric; key != nil {
		filter.Keys = []metric.Key{metric.Key(*key)}
	}
	if from := request.Params.From; from != nil {
		filter.Start = from.Time
	}
	if to := request.Params.To; to != nil {
		filter.End = to.Time
	}
	samples, err := h.Wearables.ListSamples(ctx, getUser(ctx).ID, filter)
	if err != nil {
		return nil, err
	}
	return openapi.ListDailyMetrics200JSONResponse{Items: mapping.MapItems(samples, mapping.MapSample)}, nil
}

// SyncDailyMetrics handles POST /metrics.
func (h MetricHandler) SyncDailyMetrics(ctx context.Context, request openapi.SyncDailyMetricsRequestObject) (openapi.SyncDailyMetricsResponseObject, error) {
	var providers []metric.Provider
	if provider := request.Body.Provider; provider != nil {
		providers = append(providers, metric.Provider(*provider))
	}
	result, err := h.Wearables.SyncSamples(ctx, getUser(ctx).ID, mapping.MapItems(request.Body.Items, convertDailyMetric), providers...)
	if err != nil {
		return nil, err
	}
	return openapi.SyncDailyMetrics200JSONResponse{StoredCount: result.StoredCount, SkippedCount: result.SkippedCount}, nil
}

// GetMetricOverview handles GET /metrics/overview.
func (h MetricHandler) GetMetricOverview(ctx context.Context, _ openapi.GetMetricOverviewRequestObject) (openapi.GetMetricOverviewResponseObject, error) {
	set, window, err := h.Wearables.LoadRecentSeries(ctx, getUser(ctx).ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetMetricOverview200JSONResponse(mapping.MapMetricOverview(h.Catalogue, set, window)), nil
}

// ListReportMetrics handles GET /reports/{id}/metrics. An undated report has no averages.
func (h MetricHandler) ListReportMetrics(ctx context.Context, request openapi.ListReportMetricsRequestObject) (openapi.ListReportMetricsResponseObject, error) {
	user := getUser(ctx)
	stored, err := h.Reports.GetReport(ctx, user, request.ID)
	if err != nil {
		return nil, err
	}
	var averages []metric.Average
	if stored.Date != nil {
		if averages, err = h.Wearables.LoadReportContext(ctx, user.ID, *stored.Date); err != nil {
			return nil, err
		}
	}
	return openapi.ListReportMetrics200JSONResponse{Items: mapping.MapItems(averages, mapping.MapAverage)}, nil
}

func convertDailyMetric(item openapi.DailyMetric) metric.Sample {
	sample := metric.Sample{Date: item.Date.Time, Provider: metric.Provider(item.Provider), Key: metric.Key(item.Metric), Value: item.Value}
	if item.HrvMethod != nil {
		sample.HRVMethod = metric.HRVMethod(*item.HrvMethod)
	}
	return sample
}
