package export

import (
	"archive/zip"
	"context"
	"errors"
	"fmt"
	"io"
	"time"

	"terang/server/internal/calendar"
	"terang/server/internal/report"
	"terang/server/internal/storage"
)

// bufferMarginBytes exceeds what encryption adds to a file.
const bufferMarginBytes = 1024

// errFileMissing replaces storage.ErrNotFound, which the API would report as the client's error.
var errFileMissing = errors.New("file is missing from storage")

// Archive is a ZIP archive whose documents are compressed and whose originals are still in storage.
type Archive struct {
	FileName string
	// ByteCount is the exact size, which lets a client show progress and detect a truncated download.
	ByteCount int64

	records   Records
	documents *zip.Reader
	reports   *report.Service
	// buffer holds each original in turn. Separate allocations would accumulate until the next garbage collection.
	buffer []byte
}

// fileReader returns the content of file, which is valid until its next call.
type fileReader func(stored *report.Report, file report.File) ([]byte, error)

// PrepareArchive returns the archive of records. jsonDocuments are the same records in the API's form.
func (s *Service) PrepareArchive(ctx context.Context, records Records, jsonDocuments []Document) (*Archive, error) {
	maxFileSize := findMaxFileSize(records.History)
	if err := s.Reports.ReserveFileMemory(ctx, records.User.ID, maxFileSize); err != nil {
		return nil, err
	}
	documents, err := compressDocuments(records.ExportedAt, append(listDocuments(records), jsonDocuments...))
	if err != nil {
		return nil, err
	}
	archive := &Archive{
		FileName:  "terang-export-" + calendar.ConvertToDate(records.ExportedAt).Format(time.DateOnly) + ".zip",
		records:   records,
		documents: documents,
		reports:   s.Reports,
		buffer:    make([]byte, maxFileSize+bufferMarginBytes),
	}
	archive.ByteCount, err = archive.measureSize()
	return archive, err
}

// Write streams the archive, with one original in memory at a time. After an error the output has no central
// directory, so it does not open as an archive.
func (a *Archive) Write(ctx context.Context, output io.Writer) error {
	return a.writeEntries(output, func(stored *report.Report, file report.File) ([]byte, error) {
		data, err := a.reports.ReadOriginalFileWithBuffer(ctx, stored, file, a.buffer)
		if errors.Is(err, storage.ErrNotFound) {
			return nil, errFileMissing
		}
		return data, err
	})
}

// measureSize substitutes zeros for the originals. They are not compressed, so only their length matters.
func (a *Archive) measureSize() (int64, error) {
	var counter byteCounter
	err := a.writeEntries(&counter, func(_ *report.Report, file report.File) ([]byte, error) {
		return a.buffer[:file.ByteCount], nil
	})
	return int64(counter), err
}

func (a *Archive) writeEntries(output io.Writer, readFile fileReader) error {
	writer := zip.NewWriter(output)
	for _, document := range a.documents.File {
		if err := writer.Copy(document); err != nil {
			return fmt.Errorf("copy %s: %w", document.Name, err)
		}
	}
	for _, stored := range a.records.History.Reports {
		for _, file := range stored.Files {
			data, err := readFile(&stored.Report, file)
			if err != nil {
				return fmt.Errorf("read file %s of report %s: %w", file.ID, stored.ID, err)
			}
			if err := a.writeOriginal(writer, file, data); err != nil {
				return fmt.Errorf("write file %s of report %s: %w", file.ID, stored.ID, err)
			}
		}
	}
	return writer.Close()
}

// writeOriginal uses zip.Store, because PDF, JPEG and PNG are already compressed.
func (a *Archive) writeOriginal(writer *zip.Writer, file report.File, data []byte) error {
	entry, err := writer.CreateHeader(newFileHeader(a.records.PathsByFileID[file.ID], zip.Store, a.records.ExportedAt))
	if err != nil {
		return err
	}
	_, err = entry.Write(data)
	return err
}

func findMaxFileSize(history *report.History) int {
	byteCount := 0
	for _, stored := range history.Reports {
		for _, file := range stored.Files {
			byteCount = max(byteCount, file.ByteCount)
		}
	}
	return byteCount
}

func newFileHeader(path string, method uint16, modifiedAt time.Time) *zip.FileHeader {
	return &zip.FileHeader{Name: path, Method: method, Modified: modifiedAt.In(calendar.Singapore)}
}

type byteCounter int64

func (c *byteCounter) Write(data []byte) (int, error) {
	*c += byteCounter(len(data))
	return len(data), nil
}
