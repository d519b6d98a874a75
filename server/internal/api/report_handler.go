package api

import (
	"context"

	"github.com/google/uuid"

	"terang/server/internal/api/mapping"
	"terang/server/internal/api/openapi"
	"terang/server/internal/explanation"
	"terang/server/internal/report"
)

// ReportHandler serves the signed-in user's reports.
type ReportHandler struct {
	Reports  *report.Service
	Glossary *explanation.Glossary
}

// ListReports handles GET /reports.
func (h ReportHandler) ListReports(ctx context.Context, _ openapi.ListReportsRequestObject) (openapi.ListReportsResponseObject, error) {
	history, err := h.Reports.LoadHistory(ctx, getUser(ctx))
	if err != nil {
		return nil, err
	}
	items := make([]openapi.Report, len(history.Reports))
	for index, interpreted := range history.Reports {
		items[index] = mapping.MapReport(interpreted)
	}
	return openapi.ListReports200JSONResponse{Items: items}, nil
}

// CreateReport handles POST /reports.
func (h ReportHandler) CreateReport(ctx context.Context, request openapi.CreateReportRequestObject) (openapi.CreateReportResponseObject, error) {
	body := request.Body
	creation := report.Creation{RequestID: body.RequestID, Type: report.Type(body.Type), FileCount: body.FileCount}
	if body.Title != nil {
		creation.Title = *body.Title
	}
	if body.ReportDate != nil {
		creation.Date = &body.ReportDate.Time
	}
	draft, err := h.Reports.CreateDraft(ctx, getUser(ctx), creation)
	if err != nil {
		return nil, err
	}
	return openapi.CreateReport201JSONResponse(mapping.MapReport(draft)), nil
}

// GetReport handles GET /reports/{id}.
func (h ReportHandler) GetReport(ctx context.Context, request openapi.GetReportRequestObject) (openapi.GetReportResponseObject, error) {
	detail, err := h.loadDetail(ctx, request.ID)
	return openapi.GetReport200JSONResponse(detail), err
}

// UpdateReport handles PATCH /reports/{id}.
func (h ReportHandler) UpdateReport(ctx context.Context, request openapi.UpdateReportRequestObject) (openapi.UpdateReportResponseObject, error) {
	body := request.Body
	update := report.Update{Title: body.Title, Type: (*report.Type)(body.Type), DismissWarnings: body.DismissWarnings}
	if body.ReportDate != nil {
		update.Date = &body.ReportDate.Time
	}
	if err := h.Reports.UpdateReport(ctx, getUser(ctx).ID, request.ID, update); err != nil {
		return nil, err
	}
	detail, err := h.loadDetail(ctx, request.ID)
	return openapi.UpdateReport200JSONResponse(detail), err
}

// DeleteReport handles DELETE /reports/{id}.
func (h ReportHandler) DeleteReport(ctx context.Context, request openapi.DeleteReportRequestObject) (openapi.DeleteReportResponseObject, error) {
	return openapi.DeleteReport204Response{}, h.Reports.DeleteReport(ctx, getUser(ctx).ID, request.ID)
}

// RetryReport handles POST /reports/{id}/retry.
func (h ReportHandler) RetryReport(ctx context.Context, request openapi.RetryReportRequestObject) (openapi.RetryReportResponseObject, error) {
	interpreted, err := h.Reports.RetryExtraction(ctx, getUser(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.RetryReport200JSONResponse(mapping.MapReport(interpreted)), nil
}

func (h ReportHandler) loadDetail(ctx context.Context, reportID uuid.UUID) (openapi.ReportDetail, error) {
	interpreted, history, err := h.Reports.LoadReportWithHistory(ctx, getUser(ctx), reportID)
	if err != nil {
		return openapi.ReportDetail{}, err
	}
	return mapping.MapReportDetail(h.Glossary, history, interpreted), nil
}
