// Package ocr reads the words of a page image with Tesseract, and marks the numbers that it may
// have misread. Images reach Tesseract through a pipe.
package ocr

import (
	"context"
	"image"
	"time"

	"golang.org/x/sync/errgroup"
	"golang.org/x/sync/semaphore"

	"terang/server/internal/document/geometry"
	"terang/server/internal/document/preprocess"
)

const (
	// minReliableTextHeightPixels is the digit height in the source below which misreadings are common.
	minReliableTextHeightPixels = 10
	// minBatchSize is the number of crops that is worth the start-up of another process.
	minBatchSize = 25
)

// Options configures a Recognizer.
type Options struct {
	TesseractPath string
	// Parallelism bounds the pages in progress and the Tesseract processes.
	Parallelism int
	// Timeout bounds one Tesseract process.
	Timeout time.Duration
}

// Word is a recognized run of characters without whitespace.
type Word struct {
	Text string
	// LayoutBox is on the straightened page, and ImageBox in fractions of the upright source image.
	LayoutBox, ImageBox geometry.Box
	IsUncertain         bool
	AlternateText       string
}

// Page is the result of recognition. It is the zero value for an image without text.
type Page struct {
	Words []Word
	// Size is in the units of Word.LayoutBox.
	Size            geometry.Size
	RotationDegrees int
	IsLowResolution bool
}

// Recognizer reads page images. It is safe for concurrent use.
type Recognizer struct {
	options          Options
	pageSemaphore    *semaphore.Weighted
	processSemaphore *semaphore.Weighted
	// pixelSemaphore bounds the image processing in this process. Goroutines have no priority, so
	// it leaves half of the cores to the API.
	pixelSemaphore *semaphore.Weighted
}

// NewRecognizer returns a Recognizer. It does not check that Tesseract is installed.
func NewRecognizer(options Options) *Recognizer {
	parallelism := int64(options.Parallelism)
	return &Recognizer{
		options:          options,
		pageSemaphore:    semaphore.NewWeighted(parallelism),
		processSemaphore: semaphore.NewWeighted(parallelism),
		pixelSemaphore:   semaphore.NewWeighted(max(1, parallelism/2)),
	}
}

// RecognizePage reads the image that loadImage returns. It calls loadImage when the page's turn
// comes, so a waiting page holds no pixels.
func (r *Recognizer) RecognizePage(ctx context.Context, loadImage func() (*image.Gray, error)) (Page, error) {
	if err := r.pageSemaphore.Acquire(ctx, 1); err != nil {
		return Page{}, err
	}
	defer r.pageSemaphore.Release(1)

	page, err := r.prepareUprightPage(ctx, loadImage)
	if err != nil || len(page.Runs) == 0 {
		return Page{}, err
	}
	words, err := r.readWords(ctx, page)
	if err != nil {
		return Page{}, err
	}
	return Page{Words: words, Size: page.Size, RotationDegrees: page.RotationDegrees, IsLowResolution: isLowResolution(page)}, nil
}

func isLowResolution(page *preprocess.Page) bool {
	return page.SourceTextHeight < minReliableTextHeightPixels
}

// cropRequest asks for one reading of one run.
type cropRequest struct {
	page  *preprocess.Page
	run   preprocess.Run
	style preprocess.CropStyle
}

// readCrops returns one reading for each request, with token positions in layout pixels.
func (r *Recognizer) readCrops(ctx context.Context, requests []cropRequest) ([]reading, error) {
	crops, err := r.drawCrops(ctx, requests)
	if err != nil || len(crops) == 0 {
		return nil, err
	}
	if err := r.processSemaphore.Acquire(ctx, 1); err != nil {
		return nil, err
	}
	processCount := 1
	for (processCount+1)*minBatchSize <= len(crops) && r.processSemaphore.TryAcquire(1) {
		processCount++
	}
	readings := make([]reading, len(crops))
	group, ctx := errgroup.WithContext(ctx)
	for firstIndex := range processCount {
		group.Go(func() error {
			defer r.processSemaphore.Release(1)
			var lines []*image.Gray
			for index := firstIndex; index < len(crops); index += processCount {
				lines = append(lines, crops[index].Image)
			}
			batch, err := r.runTesseract(ctx, lines)
			for batchIndex, tokens := range batch {
				index := firstIndex + batchIndex*processCount
				readings[index] = cleanReading(mapToLayout(tokens, crops[index]), requests[index].run)
			}
			return err
		})
	}
	return readings, group.Wait()
}

func (r *Recognizer) drawCrops(ctx context.Context, requests []cropRequest) ([]preprocess.Crop, error) {
	if err := r.pixelSemaphore.Acquire(ctx, 1); err != nil {
		return nil, err
	}
	defer r.pixelSemaphore.Release(1)
	crops := make([]preprocess.Crop, len(requests))
	for index, request := range requests {
		crops[index] = request.page.CropRun(request.run, request.style)
	}
	return crops, nil
}

func mapToLayout(tokens reading, crop preprocess.Crop) reading {
	scale := crop.Box.Width / float64(crop.Image.Rect.Dx())
	for index, current := range tokens {
		tokens[index].left, tokens[index].right = crop.Box.X+scale*current.left, crop.Box.X+scale*current.right
	}
	return tokens
}
