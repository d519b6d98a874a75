package pdf

import (
	"github.com/klippa-app/go-pdfium/enums"
	"github.com/klippa-app/go-pdfium/references"
	"github.com/klippa-app/go-pdfium/requests"
	"github.com/klippa-app/go-pdfium/structs"

	"terang/server/internal/document/geometry"
)

// graphics summarises what a page draws besides text.
type graphics struct {
	// imageBoxes holds the box of each image, or of the outermost form object that contains it.
	imageBoxes []geometry.Box
	pathCount  int
}

type objectCounts map[enums.FPDF_PAGEOBJ]int

func (d *Document) readGraphics(pageIndex int, view viewport) (graphics, error) {
	page := d.selectPage(pageIndex)
	counted, err := d.instance.FPDFPage_CountObjects(&requests.FPDFPage_CountObjects{Page: page})
	if err != nil {
		return graphics{}, err
	}
	var drawn graphics
	for index := range counted.Count {
		object, err := d.instance.FPDFPage_GetObject(&requests.FPDFPage_GetObject{Page: page, Index: index})
		if err != nil {
			return graphics{}, err
		}
		counts := objectCounts{}
		if err := d.countObjects(object.PageObject, counts); err != nil {
			return graphics{}, err
		}
		drawn.pathCount += counts[enums.FPDF_PAGEOBJ_PATH]
		if counts[enums.FPDF_PAGEOBJ_IMAGE] == 0 {
			continue
		}
		bounds, err := d.instance.FPDFPageObj_GetBounds(&requests.FPDFPageObj_GetBounds{PageObject: object.PageObject})
		if err != nil {
			return graphics{}, err
		}
		rectangle := structs.FPDF_FS_RECTF{Left: bounds.Left, Top: bounds.Top, Right: bounds.Right, Bottom: bounds.Bottom}
		drawn.imageBoxes = append(drawn.imageBoxes, view.mapRectangle(rectangle))
	}
	return drawn, nil
}

// countObjects adds object and its descendants to counts, by type.
func (d *Document) countObjects(object references.FPDF_PAGEOBJECT, counts objectCounts) error {
	typed, err := d.instance.FPDFPageObj_GetType(&requests.FPDFPageObj_GetType{PageObject: object})
	if err != nil {
		return err
	}
	counts[typed.Type]++
	if typed.Type != enums.FPDF_PAGEOBJ_FORM {
		return nil
	}
	children, err := d.instance.FPDFFormObj_CountObjects(&requests.FPDFFormObj_CountObjects{PageObject: object})
	if err != nil {
		return err
	}
	for index := range uint64(max(children.Count, 0)) {
		child, err := d.instance.FPDFFormObj_GetObject(&requests.FPDFFormObj_GetObject{PageObject: object, Index: index})
		if err != nil {
			return err
		}
		if err := d.countObjects(child.PageObject, counts); err != nil {
			return err
		}
	}
	return nil
}
