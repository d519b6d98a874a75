package document_test

import (
	"context"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"terang/server/internal/document"
	"terang/server/test/documentfixture"
)

const (
	hangingTesseractPath = "testdata/hanging-tesseract"
	// startMarkerVariable names the file that the hanging executable creates when it starts.
	startMarkerVariable = "START_MARKER_PATH"
)

// startHangingRead returns once reader's Tesseract process runs. The returned function cancels the
// read and returns its error.
func startHangingRead(t *testing.T, reader *document.Reader) (cancelRead func() error) {
	t.Helper()
	markerPath := filepath.Join(t.TempDir(), "started")
	t.Setenv(startMarkerVariable, markerPath)
	ctx, cancel := context.WithCancel(t.Context())
	result := make(chan error, 1)
	go func() {
		_, err := reader.ReadPages(ctx, documentfixture.EncodeJPEG(renderLipidTable()))
		result <- err
	}()
	require.EventuallyWithT(t, func(t *assert.CollectT) { assert.FileExists(t, markerPath) }, 2*time.Minute, 10*time.Millisecond)
	return func() error {
		cancel()
		return <-result
	}
}

func TestReadPagesReportsAnUnavailableTesseract(t *testing.T) {
	for name, tesseractPath := range map[string]string{"missing": filepath.Join(t.TempDir(), "tesseract"), "failing": "false"} {
		reader := createReader(t, document.Options{TesseractPath: tesseractPath})

		_, err := reader.ReadPages(t.Context(), documentfixture.EncodeJPEG(renderLipidTable()))

		assert.ErrorIs(t, err, document.ErrOCRUnavailable, name)
	}
}

func TestReadPagesStopsAHangingTesseract(t *testing.T) {
	reader := createReader(t, document.Options{TesseractPath: hangingTesseractPath, OCRTimeout: 50 * time.Millisecond})

	_, err := reader.ReadPages(t.Context(), documentfixture.EncodeJPEG(renderLipidTable()))

	assert.ErrorIs(t, err, document.ErrOCRTimeout)
}

func TestReadPagesStopsWhenItsContextIsCancelled(t *testing.T) {
	cancelRead := startHangingRead(t, createReader(t, document.Options{TesseractPath: hangingTesseractPath}))

	assert.ErrorIs(t, cancelRead(), context.Canceled)
}

func TestReadPagesReadsATextPDFWhileOCRIsSaturated(t *testing.T) {
	reader := createReader(t, document.Options{TesseractPath: hangingTesseractPath, Parallelism: 1, OCRTimeout: time.Hour})
	cancelRead := startHangingRead(t, reader)
	defer func() { _ = cancelRead() }()

	pages, err := reader.ReadPages(t.Context(), lipidPDF)

	require.NoError(t, err)
	assertLipidRows(t, pages[0])
}
