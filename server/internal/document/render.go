package document

import (
	"bytes"
	"cmp"
	"context"
	"image"
	"image/draw"
	"image/jpeg"
	"math"

	"github.com/disintegration/imaging"

	"terang/server/internal/document/geometry"
	"terang/server/internal/document/pdfprocess"
)

const (
	// DefaultLongEdgePixels renders an A4 page at about 170 dpi.
	DefaultLongEdgePixels = 2000
	// MaxLongEdgePixels bounds the memory of one rendered page.
	MaxLongEdgePixels = 4000

	jpegQuality = 85
)

// RenderOptions selects a page and the form of its image.
type RenderOptions struct {
	// PageIndex counts from 0 within the file.
	PageIndex int
	// RotationDegrees is Page.RotationDegrees.
	RotationDegrees int
	// LongEdgePixels defaults to DefaultLongEdgePixels. A JPEG or PNG is never enlarged.
	LongEdgePixels int
}

// RenderPage returns one page of an unlocked file as a JPEG without metadata.
func (r *Reader) RenderPage(ctx context.Context, data []byte, options RenderOptions) ([]byte, error) {
	if err := r.renderSemaphore.Acquire(ctx, 1); err != nil {
		return nil, err
	}
	defer r.renderSemaphore.Release(1)

	longEdgePixels := min(cmp.Or(max(options.LongEdgePixels, 0), DefaultLongEdgePixels), MaxLongEdgePixels)
	var encoded bytes.Buffer
	var encodeErr error
	err := r.withPageImage(ctx, data, options.PageIndex, longEdgePixels, func(page image.Image) {
		// Each function of imaging copies the pixels, even when it changes none.
		if size := shrinkToLongEdge(measureImage(page), longEdgePixels); size != page.Bounds().Size() {
			page = imaging.Resize(page, size.X, size.Y, imaging.CatmullRom)
		}
		if options.RotationDegrees != 0 {
			page = imaging.Rotate(page, float64(-options.RotationDegrees), image.White)
		}
		encodeErr = jpeg.Encode(&encoded, compositeOnWhite(page), &jpeg.Options{Quality: jpegQuality})
	})
	if err := cmp.Or(err, encodeErr); err != nil {
		return nil, err
	}
	return encoded.Bytes(), nil
}

// withPageImage passes use a JPEG or PNG at its own size, or a PDF page rendered with a long edge
// of longEdgePixels.
func (r *Reader) withPageImage(ctx context.Context, data []byte, pageIndex, longEdgePixels int, use func(image.Image)) error {
	contentType, err := detectContentType(data)
	if err != nil {
		return err
	}
	if contentType != ContentTypePDF {
		if err := checkPageIndex(pageIndex, 1); err != nil {
			return err
		}
		return r.withImage(ctx, data, use)
	}
	var page *image.RGBA
	err = r.withPDF(ctx, data, "", func(file *pdfprocess.Document) error {
		if err := checkPageIndex(pageIndex, file.PageCount); err != nil {
			return err
		}
		size, err := file.ReadPageSize(pageIndex)
		if err != nil {
			return err
		}
		page, err = file.RenderPage(pageIndex, scaleToLongEdge(size, longEdgePixels))
		return err
	})
	if err == nil {
		use(page)
	}
	return err
}

func measureImage(source image.Image) geometry.Size {
	return geometry.Size{Width: float64(source.Bounds().Dx()), Height: float64(source.Bounds().Dy())}
}

func scaleToLongEdge(size geometry.Size, longEdgePixels int) image.Point {
	scale := float64(longEdgePixels) / max(size.Width, size.Height, 1)
	return image.Pt(max(1, int(math.Round(size.Width*scale))), max(1, int(math.Round(size.Height*scale))))
}

func shrinkToLongEdge(size geometry.Size, longEdgePixels int) image.Point {
	return scaleToLongEdge(size, min(longEdgePixels, int(max(size.Width, size.Height))))
}

// compositeOnWhite removes transparency, which JPEG lacks.
func compositeOnWhite(source image.Image) image.Image {
	if inspectable, ok := source.(interface{ Opaque() bool }); ok && inspectable.Opaque() {
		if straightAlpha, isNRGBA := source.(*image.NRGBA); isNRGBA {
			// Opaque pixels are the same in both formats, and the JPEG encoder has a fast path only for RGBA.
			return (*image.RGBA)(straightAlpha)
		}
		return source
	}
	composite := image.NewRGBA(source.Bounds())
	draw.Draw(composite, composite.Rect, image.White, image.Point{}, draw.Src)
	draw.Draw(composite, composite.Rect, source, source.Bounds().Min, draw.Over)
	return composite
}
