package ocr

import (
	"context"

	"terang/server/internal/document/geometry"
	"terang/server/internal/document/preprocess"
)

var cropStyles = []preprocess.CropStyle{
	{TextHeightPixels: 30, Stretch: 1, Padding: 0.4, Sharpening: 1, Gamma: 1, SidePadding: 0.4},
}

func (tokens reading) averageConfidence() float64 {
	total, length := 0.0, 0
	for _, current := range tokens {
		total += current.confidence * float64(len(current.text))
		length += len(current.text)
	}
	return total / float64(max(length, 1))
}

func (r *Recognizer) readWords(ctx context.Context, page *preprocess.Page) ([]Word, error) {
	var requests []cropRequest
	for index := range page.Runs {
		requests = append(requests, cropRequest{page, index, cropStyles[0]})
	}
	readings, err := r.readCrops(ctx, requests)
	var words []Word
	for index, tokens := range readings {
		run := page.Runs[index]
		for _, t := range tokens {
			em := run.TextHeight / 0.72
			box := geometry.Box{X: t.left, Width: t.right - t.left, Y: run.Baseline - 0.8*em, Height: em}
			words = append(words, Word{Text: t.text, LayoutBox: box, ImageBox: page.MapToImage(box)})
		}
	}
	return words, err
}
