package api

import (
	"context"
	"mime"
	"net/http"
	"strconv"

	"terang/server/internal/api/mapping"
	"terang/server/internal/api/openapi"
	"terang/server/internal/export"
)

// ExportHandler serves the archive of a member's data.
type ExportHandler struct{ Export *export.Service }

// ExportAccount handles GET /export.
func (h ExportHandler) ExportAccount(ctx context.Context, _ openapi.ExportAccountRequestObject) (openapi.ExportAccountResponseObject, error) {
	records, err := h.Export.LoadRecords(ctx, getUser(ctx))
	if err != nil {
		return nil, err
	}
	archive, err := h.Export.PrepareArchive(ctx, records, mapping.MapExportDocuments(records))
	if err != nil {
		return nil, err
	}
	return archiveResponse(func(response http.ResponseWriter) error {
		response.Header().Set("Content-Type", "application/zip")
		response.Header().Set("Content-Length", strconv.FormatInt(archive.ByteCount, 10))
		response.Header().Set("Content-Disposition", formatAttachment(archive.FileName))
		return archive.Write(ctx, response)
	}), nil
}

// archiveResponse writes directly to the connection. The generated response type would need a pipe.
type archiveResponse func(http.ResponseWriter) error

func (write archiveResponse) VisitExportAccountResponse(response http.ResponseWriter) error {
	return write(response)
}

func formatAttachment(fileName string) string {
	return mime.FormatMediaType("attachment", map[string]string{"filename": fileName})
}
