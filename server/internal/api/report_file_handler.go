package api

import (
	"bytes"
	"context"

	"terang/server/internal/api/mapping"
	"terang/server/internal/api/openapi"
	"terang/server/internal/report"
)

// ReportFileHandler receives and serves the files and page images of reports.
type ReportFileHandler struct {
	Reports *report.Service
}

// UploadReportFile handles POST /reports/{id}/files.
func (h ReportFileHandler) UploadReportFile(ctx context.Context, request openapi.UploadReportFileRequestObject) (openapi.UploadReportFileResponseObject, error) {
	draft, err := h.Reports.GetReport(ctx, getUser(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	if err := h.Reports.ReserveFileMemory(ctx, draft.UserID, estimateFileSize(ctx)); err != nil {
		return nil, err
	}
	upload, err := readUploadForm(request.Body)
	if err != nil {
		return nil, err
	}
	// The body can take minutes to arrive, so StoreFile reads the draft again.
	stored, err := h.Reports.StoreFile(ctx, getUser(ctx), draft.ID, upload)
	if err != nil {
		return nil, err
	}
	return openapi.UploadReportFile200JSONResponse(mapping.MapReport(stored)), nil
}

// GetReportPage handles GET /reports/{id}/pages/{pageNumber}.
func (h ReportFileHandler) GetReportPage(ctx context.Context, request openapi.GetReportPageRequestObject) (openapi.GetReportPageResponseObject, error) {
	stored, err := h.Reports.GetReport(ctx, getUser(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	size := report.PageSizeFull
	if request.Params.Size != nil {
		size = report.PageSize(*request.Params.Size)
	}
	image, err := h.Reports.ReadPageImage(ctx, &stored.Report, request.PageNumber, size)
	if err != nil {
		return nil, err
	}
	return openapi.GetReportPage200ImageJpegResponse{Body: bytes.NewReader(image), ContentLength: int64(len(image))}, nil
}

// GetFile handles GET /files/{key}.
func (h ReportFileHandler) GetFile(ctx context.Context, request openapi.GetFileRequestObject) (openapi.GetFileResponseObject, error) {
	reportID, fileID, err := report.ParseFileKey(request.Key)
	if err != nil {
		return nil, err
	}
	stored, err := h.Reports.GetReport(ctx, getUser(ctx), reportID)
	if err != nil {
		return nil, err
	}
	file, isFound := stored.FindFile(fileID)
	if !isFound {
		return nil, errNotFound
	}
	data, err := h.Reports.ReadOriginalFile(ctx, &stored.Report, file)
	if err != nil {
		return nil, err
	}
	return openapi.GetFile200AsteriskResponse{
		Body: bytes.NewReader(data), ContentType: file.ContentType, ContentLength: int64(len(data)),
	}, nil
}
