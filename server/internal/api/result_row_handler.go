package api

import (
	"context"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"

	"terang/server/internal/api/mapping"
	"terang/server/internal/api/openapi"
	"terang/server/internal/report"
)

// ResultRowHandler serves the rows of a report.
type ResultRowHandler struct {
	Reports *report.Service
}

// ListResultRows handles GET /reports/{id}/rows.
func (h ResultRowHandler) ListResultRows(ctx context.Context, request openapi.ListResultRowsRequestObject) (openapi.ListResultRowsResponseObject, error) {
	interpreted, history, err := h.Reports.LoadReportWithHistory(ctx, getUser(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.ListResultRows200JSONResponse{Items: mapping.MapResultRows(history, interpreted)}, nil
}

// CreateResultRow handles POST /reports/{id}/rows.
func (h ResultRowHandler) CreateResultRow(ctx context.Context, request openapi.CreateResultRowRequestObject) (openapi.CreateResultRowResponseObject, error) {
	body := request.Body
	edit := report.RowEdit{
		BiomarkerCode: nullable.NewNullableWithValue(body.BiomarkerCode),
		Value:         body.Value,
		ValueDecimals: body.ValueDecimals,
		ValueText:     body.ValueText,
		Unit:          body.Unit,
	}
	if body.RefLow != nil {
		edit.LowBound.Set(*body.RefLow)
	}
	if body.RefHigh != nil {
		edit.HighBound.Set(*body.RefHigh)
	}
	rowID, err := h.Reports.AddRow(ctx, getUser(ctx).ID, request.ID, body.RequestID, edit)
	if err != nil {
		return nil, err
	}
	row, err := h.loadRow(ctx, rowID)
	return openapi.CreateResultRow201JSONResponse(row), err
}

// UpdateResultRow handles PATCH /reports/{id}/rows/{rowId}.
func (h ResultRowHandler) UpdateResultRow(ctx context.Context, request openapi.UpdateResultRowRequestObject) (openapi.UpdateResultRowResponseObject, error) {
	body := request.Body
	err := h.Reports.UpdateRow(ctx, getUser(ctx), request.ID, request.RowID, report.RowEdit{
		BiomarkerCode: body.BiomarkerCode,
		Value:         body.Value,
		ValueDecimals: body.ValueDecimals,
		ValueText:     body.ValueText,
		Unit:          body.Unit,
		LowBound:      body.RefLow,
		HighBound:     body.RefHigh,
	})
	if err != nil {
		return nil, err
	}
	row, err := h.loadRow(ctx, request.RowID)
	return openapi.UpdateResultRow200JSONResponse(row), err
}

// DeleteResultRow handles DELETE /reports/{id}/rows/{rowId}.
func (h ResultRowHandler) DeleteResultRow(ctx context.Context, request openapi.DeleteResultRowRequestObject) (openapi.DeleteResultRowResponseObject, error) {
	return openapi.DeleteResultRow204Response{}, h.Reports.DeleteRow(ctx, getUser(ctx).ID, request.ID, request.RowID)
}

func (h ResultRowHandler) loadRow(ctx context.Context, rowID uuid.UUID) (openapi.ResultRow, error) {
	history, err := h.Reports.LoadHistory(ctx, getUser(ctx))
	if err != nil {
		return openapi.ResultRow{}, err
	}
	result, isFound := history.FindResult(rowID)
	if !isFound {
		return openapi.ResultRow{}, errNotFound
	}
	return mapping.MapResultRow(history, result), nil
}
