package api

import (
	"context"

	"terang/server/internal/api/mapping"
	"terang/server/internal/api/openapi"
	"terang/server/internal/database"
	"terang/server/internal/report"
)

// TrendHandler serves biomarker trends, which it derives from the reports on every read.
type TrendHandler struct {
	Reports *report.Service
}

// ListTrends handles GET /trends.
func (h TrendHandler) ListTrends(ctx context.Context, _ openapi.ListTrendsRequestObject) (openapi.ListTrendsResponseObject, error) {
	history, err := h.Reports.LoadHistory(ctx, getUser(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.ListTrends200JSONResponse{Items: mapping.MapTrends(history)}, nil
}

// GetTrend handles GET /trends/{biomarkerCode}.
func (h TrendHandler) GetTrend(ctx context.Context, request openapi.GetTrendRequestObject) (openapi.GetTrendResponseObject, error) {
	history, err := h.Reports.LoadHistory(ctx, getUser(ctx))
	if err != nil {
		return nil, err
	}
	detail, found := mapping.MapTrendDetail(history, request.BiomarkerCode)
	if !found {
		return nil, database.ErrNotFound
	}
	return openapi.GetTrend200JSONResponse(detail), nil
}
