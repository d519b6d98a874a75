package pdf

import (
	"image"

	"github.com/klippa-app/go-pdfium/enums"
	"github.com/klippa-app/go-pdfium/requests"
)

const opaqueWhite = 0xFFFFFFFF

// RenderPage draws a page as a viewer shows it. The image is a view of the sandbox's memory, which
// is valid until the next call on d and is released by Close.
func (d *Document) RenderPage(pageIndex int, size image.Point) (*image.RGBA, error) {
	created, err := d.instance.FPDFBitmap_Create(&requests.FPDFBitmap_Create{Width: size.X, Height: size.Y, Alpha: 1})
	if err != nil {
		return nil, wrapError("create bitmap", err)
	}
	_, err = d.instance.FPDFBitmap_FillRect(&requests.FPDFBitmap_FillRect{
		Bitmap: created.Bitmap, Width: size.X, Height: size.Y, Color: opaqueWhite,
	})
	if err != nil {
		return nil, wrapError("clear bitmap", err)
	}
	_, err = d.instance.FPDF_RenderPageBitmap(&requests.FPDF_RenderPageBitmap{
		Bitmap: created.Bitmap,
		Page:   d.selectPage(pageIndex),
		SizeX:  size.X,
		SizeY:  size.Y,
		Flags:  enums.FPDF_RENDER_FLAG_ANNOT | enums.FPDF_RENDER_FLAG_REVERSE_BYTE_ORDER,
	})
	if err != nil {
		return nil, wrapError("render page", err)
	}
	pixels, err := d.instance.FPDFBitmap_GetBuffer(&requests.FPDFBitmap_GetBuffer{Bitmap: created.Bitmap})
	if err != nil {
		return nil, wrapError("read bitmap", err)
	}
	return &image.RGBA{Pix: pixels.Buffer, Stride: 4 * size.X, Rect: image.Rectangle{Max: size}}, nil
}
