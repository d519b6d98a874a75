package document

import (
	"errors"
	"fmt"

	"terang/server/internal/document/ocr"
	"terang/server/internal/document/pdf"
	"terang/server/internal/document/pdfprocess"
)

// Errors caused by the file. Reading it again gives the same error.
var (
	ErrUnsupportedType    = errors.New("file content is not PDF, JPEG or PNG")
	ErrDamagedFile        = errors.New("file is empty, truncated or malformed")
	ErrDimensionsTooLarge = errors.New("pixel or page dimensions exceed the limit")
	ErrPasswordRequired   = errors.New("PDF requires a password")
	ErrPasswordIncorrect  = errors.New("PDF password is incorrect")
	ErrPageOutOfRange     = errors.New("page is not in the file")
)

// Errors caused by the host. Reading the file again may succeed.
var (
	ErrOCRUnavailable = ocr.ErrUnavailable
	ErrOCRTimeout     = ocr.ErrTimeout
)

func translatePDFError(err error, password string) error {
	switch {
	case errors.Is(err, pdf.ErrPassword) && password == "":
		return ErrPasswordRequired
	case errors.Is(err, pdf.ErrPassword):
		return ErrPasswordIncorrect
	case errors.Is(err, pdf.ErrMalformed), errors.Is(err, pdfprocess.ErrTimeout):
		return fmt.Errorf("%w: %w", ErrDamagedFile, err)
	default:
		return err
	}
}
