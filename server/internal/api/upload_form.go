package api

import (
	"context"
	"errors"
	"io"
	"mime/multipart"
	"net/http"
	"strconv"
	"strings"

	"github.com/gin-gonic/gin"

	"terang/server/internal/apperror"
	"terang/server/internal/report"
)

const (
	// maxFormFieldBytes holds a password of 256 characters in UTF-8.
	maxFormFieldBytes = 1024
	// maxFormPartCount leaves room for pageNumbers repeated once a page.
	maxFormPartCount = 100
)

var errInvalidUploadForm = apperror.New(apperror.Invalid, "invalid_request",
	"body must be complete multipart/form-data with one file, and other fields of at most 1024 bytes")

// estimateFileSize returns an upper bound on the bytes that readUploadForm keeps from the request of ctx.
func estimateFileSize(ctx context.Context) int {
	contentLength := ctx.Value(gin.ContextRequestKey).(*http.Request).ContentLength
	if contentLength < 0 {
		return report.MaxFileBytes
	}
	return int(min(contentLength, report.MaxFileBytes))
}

// readUploadForm keeps the file in memory. The standard form parser would write a large one to a temporary file,
// unencrypted.
func readUploadForm(form *multipart.Reader) (report.Upload, error) {
	upload := report.Upload{FileIndex: -1}
	for range maxFormPartCount {
		part, err := form.NextPart()
		//nolint:errorlint // A wrapped io.EOF means that the body is truncated.
		if err == io.EOF && upload.Data != nil {
			return upload, nil
		}
		if err != nil {
			break
		}
		if part.FormName() == "file" {
			err = readFilePart(part, &upload)
		} else {
			err = readFieldPart(part, &upload)
		}
		if err != nil {
			return report.Upload{}, err
		}
	}
	return report.Upload{}, errInvalidUploadForm
}

func readFilePart(part *multipart.Part, upload *report.Upload) error {
	if upload.Data != nil {
		return errInvalidUploadForm
	}
	data, err := io.ReadAll(http.MaxBytesReader(nil, part, report.MaxFileBytes))
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return report.ErrFileTooLarge
	}
	if err != nil {
		return errInvalidUploadForm
	}
	upload.Data = data
	return nil
}

func readFieldPart(part *multipart.Part, upload *report.Upload) error {
	value, err := io.ReadAll(http.MaxBytesReader(nil, part, maxFormFieldBytes))
	if err != nil {
		return errInvalidUploadForm
	}
	switch part.FormName() {
	case "password":
		upload.Password = string(value)
	case "fileIndex":
		if upload.FileIndex, err = strconv.Atoi(string(value)); err != nil {
			return report.ErrInvalidFileIndex
		}
	case "pageNumbers":
		for text := range strings.FieldsSeq(strings.ReplaceAll(string(value), ",", " ")) {
			pageNumber, err := strconv.Atoi(text)
			if err != nil {
				return report.ErrInvalidPageNumbers
			}
			upload.PageNumbers = append(upload.PageNumbers, pageNumber)
		}
	}
	return nil
}
