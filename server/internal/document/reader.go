package document

import (
	"cmp"
	"context"
	"runtime"
	"time"

	"golang.org/x/sync/semaphore"

	"terang/server/internal/document/ocr"
	"terang/server/internal/document/pdfprocess"
)

const (
	defaultPDFTimeout = 30 * time.Second
	defaultOCRTimeout = 90 * time.Second
)

// Options configures a Reader. Every field has a default.
type Options struct {
	// CacheDirectory keeps PDFium's compiled code, and no document content, between runs. The
	// default is terang/pdfium in the user's cache directory, if that is writable.
	CacheDirectory string
	// TesseractPath is the Tesseract executable. The default is "tesseract" on PATH.
	TesseractPath string
	// Parallelism bounds the pages in OCR, and the Tesseract processes, across all calls. The
	// default is GOMAXPROCS.
	Parallelism int
	// PDFTimeout bounds one operation on a PDF. The default is 30 seconds.
	PDFTimeout time.Duration
	// OCRTimeout bounds one Tesseract process. The default is 90 seconds.
	OCRTimeout time.Duration
}

// Reader inspects, reads and renders files. It is safe for concurrent use; a process needs one.
type Reader struct {
	pdfPool    *pdfprocess.Pool
	recognizer *ocr.Recognizer
	// pixelSemaphore bounds the pixels of the images that are decoded at once.
	pixelSemaphore  *semaphore.Weighted
	renderSemaphore *semaphore.Weighted
}

// NewReader returns a Reader. It loads PDFium when it first opens a PDF.
func NewReader(options Options) *Reader {
	parallelism := cmp.Or(options.Parallelism, runtime.GOMAXPROCS(0))
	return &Reader{
		pdfPool: pdfprocess.NewPool(pdfprocess.Options{
			CacheDirectory: options.CacheDirectory,
			// Recognition and rendering take at most a third each, so a text PDF waits for neither.
			MaxProcessCount: 3 * parallelism,
			MaxIdleCount:    parallelism + 1,
			Timeout:         cmp.Or(options.PDFTimeout, defaultPDFTimeout),
		}),
		recognizer: ocr.NewRecognizer(ocr.Options{
			TesseractPath: cmp.Or(options.TesseractPath, "tesseract"),
			Parallelism:   parallelism,
			Timeout:       cmp.Or(options.OCRTimeout, defaultOCRTimeout),
		}),
		pixelSemaphore:  semaphore.NewWeighted(MaxPixelCount),
		renderSemaphore: semaphore.NewWeighted(int64(parallelism)),
	}
}

// Preload loads PDFium now, so that the first PDF does not wait for it.
func (r *Reader) Preload() error {
	return r.pdfPool.Preload()
}

// Close releases PDFium. No other call may be in progress.
func (r *Reader) Close() {
	r.pdfPool.Close()
}

func (r *Reader) withPDF(ctx context.Context, data []byte, password string, use func(*pdfprocess.Document) error) error {
	return translatePDFError(r.pdfPool.WithDocument(ctx, data, password, use), password)
}
