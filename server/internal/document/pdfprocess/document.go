package pdfprocess

import (
	"image"

	"terang/server/internal/document/geometry"
	"terang/server/internal/document/pdf"
)

// Document is a pdf.Document in a child process.
type Document struct {
	PageCount int
	process   *process
}

// ReadPageSize calls [pdf.Document.ReadPageSize].
func (d *Document) ReadPageSize(pageIndex int) (geometry.Size, error) {
	return callWorker[geometry.Size](d.process, "ReadPageSize", pageIndex)
}

// ReadText calls [pdf.Document.ReadText].
func (d *Document) ReadText(pageIndex int) (pdf.PageText, error) {
	return callWorker[pdf.PageText](d.process, "ReadText", pageIndex)
}

// CopyPages calls [pdf.Document.CopyPages].
func (d *Document) CopyPages(pageIndexes []int) ([]byte, error) {
	return callWorker[[]byte](d.process, "CopyPages", pageIndexes)
}

// RenderPage calls [pdf.Document.RenderPage], and returns a copy of its image.
func (d *Document) RenderPage(pageIndex int, size image.Point) (*image.RGBA, error) {
	return callWorker[*image.RGBA](d.process, "RenderPage", RenderRequest{PageIndex: pageIndex, Size: size})
}
