package document

import (
	"context"
	"fmt"
	"image"
	"runtime/debug"
	"slices"

	"terang/server/internal/document/geometry"
	"terang/server/internal/document/raster"
)

const (
	// recognitionLongEdgePixels renders an A4 page at 200 dpi.
	recognitionLongEdgePixels = 2339
	// minRecognitionGain is the ratio of words from which OCR replaces a text layer, which is exact.
	// Below it the page's image was only an illustration.
	minRecognitionGain = 1.2
)

// completePage returns the page of source, by OCR if its image holds text that its text layer lacks.
func (r *Reader) completePage(ctx context.Context, source pageSource) (page Page, err error) {
	if !source.needsRecognition {
		return source.page, nil
	}
	// This runs in its own goroutine, where a panic on one file would end the whole process.
	defer func() {
		if cause := recover(); cause != nil {
			err = fmt.Errorf("panic: %v\n%s", cause, debug.Stack())
		}
	}()
	page, err = r.recognizePage(ctx, source)
	if err == nil && countCertainWords(page) < minRecognitionGain*countCertainWords(source.page) {
		return source.page, nil
	}
	return page, err
}

func countCertainWords(page Page) float64 {
	return float64(len(slices.DeleteFunc(slices.Clone(page.Words), func(word Word) bool { return word.IsUncertain })))
}

func (r *Reader) recognizePage(ctx context.Context, source pageSource) (Page, error) {
	var sourceSize geometry.Size
	recognized, err := r.recognizer.RecognizePage(ctx, func() (gray *image.Gray, err error) {
		err = r.withPageImage(ctx, source.data, source.pageIndex, recognitionLongEdgePixels, func(pageImage image.Image) {
			gray, sourceSize = raster.ConvertToGray(pageImage), measureImage(pageImage)
		})
		return gray, err
	})
	if err != nil {
		return Page{}, err
	}
	words := make([]Word, len(recognized.Words))
	for index, word := range recognized.Words {
		words[index] = Word(word)
	}
	imageSize := shrinkToLongEdge(sourceSize.Rotate(recognized.RotationDegrees), DefaultLongEdgePixels)
	return Page{
		Words:           words,
		LayoutWidth:     max(1, recognized.Size.Width),
		LayoutHeight:    max(1, recognized.Size.Height),
		ImageWidth:      imageSize.X,
		ImageHeight:     imageSize.Y,
		RotationDegrees: recognized.RotationDegrees,
		IsRecognized:    true,
		IsLowResolution: recognized.IsLowResolution,
	}, nil
}
