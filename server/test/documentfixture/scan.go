package documentfixture

import (
	"bytes"
	"context"
	"image"
	"strconv"

	"codeberg.org/go-pdf/fpdf"
	"github.com/disintegration/imaging"

	"terang/server/internal/document"
)

const (
	// scanLongEdgePixels is an A4 page at 200 dpi.
	scanLongEdgePixels = 2339
	jpegQuality        = 80
)

var reader = document.NewReader(document.Options{})

// BuildScannedPDF returns a PDF that holds each page of textPDF as a 200 dpi image. It draws
// overlay on every page, as a scanner app draws its stamp or its OCR layer.
func BuildScannedPDF(textPDF []byte, overlay ...Text) []byte {
	info, err := reader.InspectFile(context.Background(), textPDF, "")
	panicOnError(err)
	file := newPDF()
	for pageIndex := range info.PageCount {
		addScannedPage(file, textPDF, pageIndex)
		drawTexts(file, overlay...)
	}
	return encodePDF(file)
}

// BuildMixedPDF returns a PDF with firstPage as text, followed by a scan of textPDF's first page.
func BuildMixedPDF(firstPage []Text, textPDF []byte) []byte {
	file := newPDF()
	file.AddPage()
	drawTexts(file, firstPage...)
	addScannedPage(file, textPDF, 0)
	return encodePDF(file)
}

// RenderImage returns the first page of textPDF with a long edge of longEdgePixels.
func RenderImage(textPDF []byte, longEdgePixels int) *image.NRGBA {
	decoded, err := imaging.Decode(bytes.NewReader(renderJPEG(textPDF, 0, longEdgePixels)))
	panicOnError(err)
	return imaging.Clone(decoded)
}

// EncodeJPEG returns source as a JPEG file.
func EncodeJPEG(source image.Image) []byte {
	return encodeImage(source, imaging.JPEG)
}

// EncodePNG returns source as a PNG file.
func EncodePNG(source image.Image) []byte {
	return encodeImage(source, imaging.PNG)
}

func encodeImage(source image.Image, format imaging.Format) []byte {
	var encoded bytes.Buffer
	panicOnError(imaging.Encode(&encoded, source, format, imaging.JPEGQuality(jpegQuality)))
	return encoded.Bytes()
}

func addScannedPage(file *fpdf.Fpdf, textPDF []byte, pageIndex int) {
	name, options := strconv.Itoa(pageIndex), fpdf.ImageOptions{ImageType: "JPEG"}
	file.AddPage()
	file.RegisterImageOptionsReader(name, options, bytes.NewReader(renderJPEG(textPDF, pageIndex, scanLongEdgePixels)))
	file.ImageOptions(name, 0, 0, PageWidth, PageHeight, false, options, 0, "")
}

func renderJPEG(textPDF []byte, pageIndex, longEdgePixels int) []byte {
	options := document.RenderOptions{PageIndex: pageIndex, LongEdgePixels: longEdgePixels}
	encoded, err := reader.RenderPage(context.Background(), textPDF, options)
	panicOnError(err)
	return encoded
}
