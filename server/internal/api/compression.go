package api

import (
	"fmt"
	"net/http"

	"github.com/klauspost/compress/gzhttp"
	"github.com/klauspost/compress/gzip"
)

// compressResponses applies gzip to JSON and HTML. Files, page images and the export are compressed already, and
// keep the Content-Length from which the app shows progress. No response combines a secret with text that another
// party controls, so its compressed length reveals none.
func compressResponses(handler http.Handler) (http.Handler, error) {
	wrapHandler, err := gzhttp.NewWrapper(
		gzhttp.ContentTypes([]string{"application/json", "text/html"}),
		gzhttp.CompressionLevel(gzip.BestSpeed),
		gzhttp.EnableZstd(false),
	)
	if err != nil {
		return nil, fmt.Errorf("configure compression: %w", err)
	}
	return wrapHandler(handler), nil
}
