package report

import (
	"fmt"

	"terang/server/internal/apperror"
	"terang/server/internal/database"
)

// Errors of a report or its state.
var (
	ErrInvalidDate = apperror.New(apperror.Unprocessable, "invalid_date", "reportDate must be from 1900 to today in Singapore")
	ErrBlankTitle  = apperror.New(apperror.Invalid, "invalid_request", "title must not be blank")
	ErrIsDraft     = apperror.New(apperror.Conflict, "conflict", "report is a draft whose files are incomplete")
	ErrIsNotDraft  = apperror.New(apperror.Conflict, "conflict", "files cannot change once the report has left status uploading")
)

// Errors of an upload.
var (
	ErrInvalidFileIndex    = apperror.New(apperror.Invalid, "invalid_request", "fileIndex must be an integer from 0 to fileCount - 1")
	ErrFileTooLarge        = apperror.New(apperror.TooLarge, "file_too_large", "file exceeds 20 MB")
	ErrUnsupportedFileType = apperror.New(apperror.Unprocessable, "unsupported_file_type", "file content is not PDF, JPEG or PNG")
	ErrEmptyFile           = apperror.New(apperror.Unprocessable, "unsupported_file_type", "file is empty")
	ErrImageTooLarge       = apperror.New(apperror.Unprocessable, "image_too_large", "pixel or page dimensions exceed the limit")
	ErrTooManyPages        = apperror.New(apperror.Unprocessable, "too_many_pages", "report exceeds 10 pages")
	ErrInvalidPageNumbers  = apperror.New(apperror.Unprocessable, "invalid_page_numbers", "pageNumbers must be pages of the file, from 1")
	ErrPasswordRequired    = apperror.New(apperror.Unprocessable, "password_required", "PDF requires a password")
	ErrPasswordIncorrect   = apperror.New(apperror.Unprocessable, "password_incorrect", "PDF password is incorrect")
)

// Errors of a row edit.
var (
	ErrUnknownBiomarker = apperror.New(apperror.Unprocessable, "unknown_biomarker", "biomarkerCode is not in the catalogue")
	ErrAmbiguousValue   = apperror.New(apperror.Unprocessable, "invalid_value", "exactly one of value and valueText must be set")
	ErrImplausibleValue = apperror.New(apperror.Unprocessable, "invalid_value", "value is not plausible for biomarkerCode in unit")
	ErrInvalidValueText = apperror.New(apperror.Unprocessable, "invalid_value", "valueText is not a comparator or qualitative result")
	ErrInvalidRange     = apperror.New(apperror.Unprocessable, "invalid_range", "refLow exceeds refHigh, or a bound's magnitude exceeds 1e9")
	ErrTooManyRows      = apperror.New(apperror.Conflict, "conflict", "report already has 1000 rows")
)

// errReportReplaced reports that a repeated request has reused the id of a report deleted in the meantime.
var errReportReplaced = fmt.Errorf("report was deleted and created again: %w", database.ErrNotFound)

func newTooManyPagesError(pageCount int) error {
	return ErrTooManyPages.WithDetails(map[string]any{"pageCount": pageCount})
}
