package api

import (
	"context"
	"slices"

	"terang/server/internal/api/mapping"
	"terang/server/internal/api/openapi"
	"terang/server/internal/spark"
)

// SparkHandler serves the insight cards of Home.
type SparkHandler struct {
	Sparks *spark.Service
}

// ListSparks handles GET /sparks.
func (h SparkHandler) ListSparks(ctx context.Context, request openapi.ListSparksRequestObject) (openapi.ListSparksResponseObject, error) {
	sparks, err := h.Sparks.ListSparks(ctx, getUser(ctx))
	if err != nil {
		return nil, err
	}
	if includeDismissed := request.Params.IncludeDismissed; includeDismissed == nil || !*includeDismissed {
		sparks = slices.DeleteFunc(sparks, func(item spark.Spark) bool { return item.IsDismissed })
	}
	return openapi.ListSparks200JSONResponse{Items: mapping.MapItems(sparks, mapping.MapSpark)}, nil
}

// UpdateSpark handles PATCH /sparks/{id}.
func (h SparkHandler) UpdateSpark(ctx context.Context, request openapi.UpdateSparkRequestObject) (openapi.UpdateSparkResponseObject, error) {
	updated, err := h.Sparks.SetDismissed(ctx, getUser(ctx), request.ID, request.Body.Dismissed)
	if err != nil {
		return nil, err
	}
	return openapi.UpdateSpark200JSONResponse(mapping.MapSpark(updated)), nil
}
