package report

import (
	"github.com/google/uuid"
)

const fileKeySeparator = "_"

// File is one uploaded file.
type File struct {
	ID          uuid.UUID `json:"id"`
	Index       int       `json:"index"`
	ContentType string    `json:"contentType"`
	// ByteCount and Digest, a SHA-256 in hexadecimal, describe the file as it was received.
	ByteCount int    `json:"byteCount"`
	Digest    string `json:"digest"`
	// PageCount counts the pages that belong to the report. It is 0 for a damaged file.
	PageCount int `json:"pageCount"`
	// PageNumbers holds the chosen pages of a PDF, and is empty when all of them are used.
	PageNumbers []int `json:"pageNumbers,omitempty"`
	// HasCopy is set when an unlocked copy of the chosen pages is stored beside the original.
	HasCopy          bool `json:"hasCopy,omitempty"`
	NeedsRecognition bool `json:"needsRecognition,omitempty"`
}

// FormatFileKey returns the key by which the API identifies file.
func (r *Report) FormatFileKey(file File) string {
	return r.ID.String() + fileKeySeparator + file.ID.String()
}
