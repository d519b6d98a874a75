package pdf

import (
	"image"

	"github.com/klippa-app/go-pdfium/enums"
	"github.com/klippa-app/go-pdfium/requests"
)

const opaqueWhite = 0xFFFFFFFF

// WithPageImage draws a page as a viewer shows it and passes it to use. The image is a view of the
// sandbox's memory, so use must not retain it.
func (d *Document) WithPageImage(pageIndex int, size image.Point, use func(image.Image)) error {
	created, err := d.instance.FPDFBitmap_Create(&requests.FPDFBitmap_Create{Width: size.X, Height: size.Y, Alpha: 1})
	if err != nil {
		return wrapError("create bitmap", err)
	}
	_, err = d.instance.FPDFBitmap_FillRect(&requests.FPDFBitmap_FillRect{
		Bitmap: created.Bitmap, Width: size.X, Height: size.Y, Color: opaqueWhite,
	})
	if err != nil {
		return wrapError("clear bitmap", err)
	}
	_, err = d.instance.FPDF_RenderPageBitmap(&requests.FPDF_RenderPageBitmap{
		Bitmap: created.Bitmap,
		Page:   d.selectPage(pageIndex),
		SizeX:  size.X,
		SizeY:  size.Y,
		Flags:  enums.FPDF_RENDER_FLAG_ANNOT | enums.FPDF_RENDER_FLAG_REVERSE_BYTE_ORDER,
	})
	if err != nil {
		return wrapError("render page", err)
	}
	pixels, err := d.instance.FPDFBitmap_GetBuffer(&requests.FPDFBitmap_GetBuffer{Bitmap: created.Bitmap})
	if err != nil {
		return wrapError("read bitmap", err)
	}
	use(&image.RGBA{Pix: pixels.Buffer, Stride: 4 * size.X, Rect: image.Rectangle{Max: size}})
	if _, err := d.instance.FPDFBitmap_Destroy(&requests.FPDFBitmap_Destroy{Bitmap: created.Bitmap}); err != nil {
		return wrapError("destroy bitmap", err)
	}
	return nil
}
