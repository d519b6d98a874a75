package document

import (
	"context"
	"image"

	"terang/server/internal/document/geometry"
	"terang/server/internal/document/raster"
)

// recognitionLongEdgePixels renders an A4 page at 200 dpi.
const recognitionLongEdgePixels = 2339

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
