package export

import (
	"archive/zip"
	"bytes"
	_ "embed"
	"encoding/json"
	"fmt"
	"io"
	"text/template"
	"time"

	"github.com/klauspost/compress/flate"

	"terang/server/internal/biomarker"
	"terang/server/internal/calendar"
	"terang/server/internal/export/fhir"
)

//go:embed readme.txt
var readmeSource string

var readmeTemplate = template.Must(template.New("readme").Parse(readmeSource))

// Document is a generated file of the archive.
type Document struct {
	path  string
	write func(output io.Writer) error
}

// NewJSONDocument returns the document at path that holds content as indented JSON.
func NewJSONDocument(path string, content any) Document {
	return Document{path: path, write: func(output io.Writer) error {
		encoder := json.NewEncoder(output)
		encoder.SetIndent("", "  ")
		encoder.SetEscapeHTML(false)
		return encoder.Encode(content)
	}}
}

func listDocuments(records Records) []Document {
	bundle := fhir.BuildBundle(records.User, records.History, records.PathsByFileID, records.ExportedAt)
	return []Document{
		{path: "README.txt", write: func(output io.Writer) error { return writeReadme(output, records.ExportedAt) }},
		{path: "results.csv", write: func(output io.Writer) error { return writeResultsCSV(output, records.History) }},
		NewJSONDocument("fhir-bundle.json", bundle),
	}
}

func writeReadme(output io.Writer, exportedAt time.Time) error {
	return readmeTemplate.Execute(output, struct{ Date, LOINCNotice string }{
		Date: calendar.FormatDate(calendar.ConvertToDate(exportedAt)), LOINCNotice: biomarker.LOINCNotice,
	})
}

// compressDocuments returns an archive in memory, whose entries can be copied without compressing them again.
func compressDocuments(modifiedAt time.Time, documents []Document) (*zip.Reader, error) {
	var buffer bytes.Buffer
	writer := zip.NewWriter(&buffer)
	// This implementation of Deflate is several times faster than the standard library's.
	writer.RegisterCompressor(zip.Deflate, func(output io.Writer) (io.WriteCloser, error) {
		return flate.NewWriter(output, flate.BestSpeed)
	})
	for _, document := range documents {
		entry, err := writer.CreateHeader(newFileHeader(document.path, zip.Deflate, modifiedAt))
		if err != nil {
			return nil, fmt.Errorf("create %s: %w", document.path, err)
		}
		if err := document.write(entry); err != nil {
			return nil, fmt.Errorf("write %s: %w", document.path, err)
		}
	}
	if err := writer.Close(); err != nil {
		return nil, fmt.Errorf("compress documents: %w", err)
	}
	return zip.NewReader(bytes.NewReader(buffer.Bytes()), int64(buffer.Len()))
}
