package document

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"image"
	"net/http"

	"terang/server/internal/document/pdf"
	"terang/server/internal/document/pdfprocess"
)

// The supported content types.
const (
	ContentTypePDF  = "application/pdf"
	ContentTypeJPEG = "image/jpeg"
	ContentTypePNG  = "image/png"
)

const (
	// MaxPageEdgePoints is 200 inches, the largest page of ISO 32000-1.
	MaxPageEdgePoints = 14_400
	// maxInspectedPageCount is the page limit of a report. It bounds the work on a longer PDF.
	maxInspectedPageCount = 10
	// maxPDFHeaderOffset is how far into a file PDF viewers look for the header.
	maxPDFHeaderOffset = 1024
)

// FileInfo describes a file that can be read.
type FileInfo struct {
	// ContentType is judged by content, not by name.
	ContentType string
	PageCount   int
	// IsLocked is set for a PDF that opens only with a password.
	IsLocked bool
}

// InspectFile validates data without reading its text. It ignores password unless the file is locked.
// With an error it still returns ContentType if the file has a supported signature.
func (r *Reader) InspectFile(ctx context.Context, data []byte, password string) (FileInfo, error) {
	contentType, err := detectContentType(data)
	if err != nil {
		return FileInfo{}, err
	}
	info := FileInfo{ContentType: contentType, PageCount: 1}
	if contentType == ContentTypePDF {
		info.IsLocked, err = r.withUnlockedPDF(ctx, data, password, func(file *pdfprocess.Document) error {
			info.PageCount = file.PageCount
			return checkPageSizes(file)
		})
	} else {
		err = r.withImage(ctx, data, func(image.Image) {})
	}
	if err != nil {
		return FileInfo{ContentType: contentType}, err
	}
	return info, nil
}

// CopyPages returns an unlocked PDF of the pages with pageNumbers, which count from 1. With no
// pageNumbers it copies every page.
func (r *Reader) CopyPages(ctx context.Context, data []byte, password string, pageNumbers []int) ([]byte, error) {
	var copied []byte
	_, err := r.withUnlockedPDF(ctx, data, password, func(file *pdfprocess.Document) error {
		pageIndexes, err := resolvePageIndexes(pageNumbers, file.PageCount)
		if err != nil {
			return err
		}
		copied, err = file.CopyPages(pageIndexes)
		return err
	})
	return copied, err
}

func (r *Reader) withUnlockedPDF(ctx context.Context, data []byte, password string, use func(*pdfprocess.Document) error) (isLocked bool, err error) {
	err = r.withPDF(ctx, data, "", use)
	if errors.Is(err, ErrPasswordRequired) && password != "" {
		return true, r.withPDF(ctx, data, password, use)
	}
	return false, err
}

func detectContentType(data []byte) (string, error) {
	contentType := http.DetectContentType(data)
	switch {
	case len(data) == 0:
		return "", fmt.Errorf("%w: size is 0 bytes", ErrDamagedFile)
	case contentType == ContentTypeJPEG, contentType == ContentTypePNG:
		return contentType, nil
	case bytes.Contains(data[:min(len(data), maxPDFHeaderOffset)], []byte("%PDF-")):
		return ContentTypePDF, nil
	default:
		return "", fmt.Errorf("%w: detected %s", ErrUnsupportedType, contentType)
	}
}

func checkPageSizes(file *pdfprocess.Document) error {
	for pageIndex := range min(file.PageCount, maxInspectedPageCount) {
		if err := checkPageSize(file, pageIndex); err != nil {
			return err
		}
	}
	return nil
}

func checkPageSize(file *pdfprocess.Document, pageIndex int) error {
	size, err := file.ReadPageSize(pageIndex)
	if err == nil && max(size.Width, size.Height) > MaxPageEdgePoints {
		return fmt.Errorf("%w: page %d is %.0f x %.0f points", ErrDimensionsTooLarge, pageIndex+1, size.Width, size.Height)
	}
	return err
}

func readPageText(file *pdfprocess.Document, pageIndex int) (pdf.PageText, error) {
	if err := checkPageSize(file, pageIndex); err != nil {
		return pdf.PageText{}, err
	}
	return file.ReadText(pageIndex)
}

func resolvePageIndexes(pageNumbers []int, pageCount int) ([]int, error) {
	var pageIndexes []int
	for _, pageNumber := range pageNumbers {
		if err := checkPageIndex(pageNumber-1, pageCount); err != nil {
			return nil, err
		}
		pageIndexes = append(pageIndexes, pageNumber-1)
	}
	if len(pageNumbers) == 0 {
		for pageIndex := range pageCount {
			pageIndexes = append(pageIndexes, pageIndex)
		}
	}
	return pageIndexes, nil
}

func checkPageIndex(pageIndex, pageCount int) error {
	if pageIndex < 0 || pageIndex >= pageCount {
		return fmt.Errorf("%w: page %d of %d", ErrPageOutOfRange, pageIndex+1, pageCount)
	}
	return nil
}
