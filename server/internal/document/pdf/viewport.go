package pdf

import (
	"fmt"

	"github.com/klippa-app/go-pdfium/requests"
	"github.com/klippa-app/go-pdfium/structs"

	"terang/server/internal/document/geometry"
)

// viewport maps PDF user space to the page as a viewer shows it: cropped, rotated, and with the
// origin at the top left.
type viewport struct {
	cropBox         structs.FPDF_FS_RECTF
	rotationDegrees int
}

func (d *Document) readViewport(pageIndex int) (viewport, error) {
	page := d.selectPage(pageIndex)
	bounds, err := d.instance.FPDF_GetPageBoundingBox(&requests.FPDF_GetPageBoundingBox{Page: page})
	if err != nil {
		return viewport{}, wrapError("read page bounds", err)
	}
	if bounds.Rect.Right-bounds.Rect.Left < 1 || bounds.Rect.Top-bounds.Rect.Bottom < 1 {
		return viewport{}, fmt.Errorf("%w: page at index %d has no area", ErrMalformed, pageIndex)
	}
	rotation, err := d.instance.FPDFPage_GetRotation(&requests.FPDFPage_GetRotation{Page: page})
	if err != nil {
		return viewport{}, wrapError("read page rotation", err)
	}
	return viewport{cropBox: bounds.Rect, rotationDegrees: 90 * int(rotation.PageRotation)}, nil
}

// ReadPageSize returns the size in points of a page as a viewer shows it, without parsing its content.
func (d *Document) ReadPageSize(pageIndex int) (geometry.Size, error) {
	size, err := d.instance.FPDF_GetPageSizeByIndex(&requests.FPDF_GetPageSizeByIndex{Document: d.handle, Index: pageIndex})
	if err != nil {
		return geometry.Size{}, wrapError("read page size", err)
	}
	return geometry.Size{Width: size.Width, Height: size.Height}, nil
}

func (v viewport) measureCrop() geometry.Size {
	return geometry.Size{Width: float64(v.cropBox.Right - v.cropBox.Left), Height: float64(v.cropBox.Top - v.cropBox.Bottom)}
}

func (v viewport) measureDisplay() geometry.Size {
	return v.measureCrop().Rotate(v.rotationDegrees)
}

func (v viewport) mapPoint(x, y float64) geometry.Point {
	point := geometry.Point{X: x - float64(v.cropBox.Left), Y: float64(v.cropBox.Top) - y}
	return point.Rotate(v.rotationDegrees, v.measureCrop())
}

func (v viewport) mapRectangle(rectangle structs.FPDF_FS_RECTF) geometry.Box {
	return geometry.EnclosePoints(
		v.mapPoint(float64(rectangle.Left), float64(rectangle.Top)),
		v.mapPoint(float64(rectangle.Right), float64(rectangle.Bottom)),
	)
}
