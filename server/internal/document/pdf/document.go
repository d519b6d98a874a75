package pdf

import (
	"bytes"
	"errors"
	"fmt"

	"github.com/klippa-app/go-pdfium"
	"github.com/klippa-app/go-pdfium/enums"
	pdfiumerrors "github.com/klippa-app/go-pdfium/errors"
	"github.com/klippa-app/go-pdfium/references"
	"github.com/klippa-app/go-pdfium/requests"
)

// Document is an open PDF. It is not safe for concurrent use.
type Document struct {
	PageCount int
	instance  pdfium.Pdfium
	handle    references.FPDF_DOCUMENT
}

func openDocument(instance pdfium.Pdfium, data []byte, password string) (*Document, error) {
	if isTruncated(data) {
		return nil, fmt.Errorf("%w: no end-of-file marker follows the last object", ErrMalformed)
	}
	opened, err := instance.OpenDocument(&requests.OpenDocument{File: &data, Password: &password})
	if errors.Is(err, pdfiumerrors.ErrPassword) {
		return nil, ErrPassword
	}
	if err != nil {
		return nil, wrapError("open document", err)
	}
	counted, err := instance.FPDF_GetPageCount(&requests.FPDF_GetPageCount{Document: opened.Document})
	if err != nil {
		return nil, wrapError("count pages", err)
	}
	if counted.PageCount < 1 {
		return nil, fmt.Errorf("%w: page count is %d", ErrMalformed, counted.PageCount)
	}
	return &Document{PageCount: counted.PageCount, instance: instance, handle: opened.Document}, nil
}

// Close discards the PDFium instance, with everything that it holds of the document.
func (d *Document) Close() error {
	return d.instance.Close()
}

// isTruncated detects an incomplete download, which PDFium would open with content missing.
func isTruncated(data []byte) bool {
	markerIndex := bytes.LastIndex(data, []byte("%%EOF"))
	return markerIndex < 0 || bytes.Contains(data[markerIndex:], []byte(" obj"))
}

// CopyPages returns an unencrypted PDF that holds the pages at pageIndexes, in that order.
func (d *Document) CopyPages(pageIndexes []int) ([]byte, error) {
	created, err := d.instance.FPDF_CreateNewDocument(&requests.FPDF_CreateNewDocument{})
	if err != nil {
		return nil, wrapError("create document", err)
	}
	_, err = d.instance.FPDF_ImportPagesByIndex(&requests.FPDF_ImportPagesByIndex{
		Source: d.handle, Destination: created.Document, PageIndices: pageIndexes,
	})
	if err != nil {
		return nil, wrapError("import pages", err)
	}
	saved, err := d.instance.FPDF_SaveAsCopy(&requests.FPDF_SaveAsCopy{Document: created.Document})
	if err != nil {
		return nil, wrapError("save document", err)
	}
	return *saved.FileBytes, nil
}

// flattenFormFields moves the values of a filled-in form into the page's text layer, in memory.
func (d *Document) flattenFormFields(pageIndex int) error {
	form, err := d.instance.FPDF_GetFormType(&requests.FPDF_GetFormType{Document: d.handle})
	if err != nil || form.FormType == enums.FPDF_FORMTYPE_NONE {
		return err
	}
	_, err = d.instance.FPDFPage_Flatten(&requests.FPDFPage_Flatten{Page: d.selectPage(pageIndex)})
	return err
}

func (d *Document) selectPage(pageIndex int) requests.Page {
	return requests.Page{ByIndex: &requests.PageByIndex{Document: d.handle, Index: pageIndex}}
}

// wrapError attributes a failed PDFium call to the file, which is the sandbox's only input.
func wrapError(operation string, err error) error {
	return fmt.Errorf("%w: %s: %w", ErrMalformed, operation, err)
}
