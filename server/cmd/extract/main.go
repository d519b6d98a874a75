// Command extract prints the report in a PDF, JPEG or PNG file as JSON. It needs no database.
//
// Usage:
//
//	extract FILE...
//
// Several files are the pages of one report. The exit status is 0 whenever JSON is printed, also
// for a document whose status is "failed".
package main

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"os"
	"time"

	"terang/server/internal/api/mapping"
	"terang/server/internal/api/openapi"
	"terang/server/internal/biomarker"
	"terang/server/internal/document"
	"terang/server/internal/extraction"
)

type output struct {
	Status        extraction.Status     `json:"status"`
	ErrorCode     *extraction.ErrorCode `json:"errorCode"`
	ReportDate    *string               `json:"reportDate"`
	AlternateDate *string               `json:"alternateDate,omitempty"`
	Rows          []openapi.ResultRow   `json:"rows"`
	Impressions   []extraction.Passage  `json:"impressions,omitempty"`
	FollowUps     []extraction.Passage  `json:"followUps,omitempty"`
	Findings      []extraction.Passage  `json:"findings,omitempty"`
}

func main() {
	if err := runCommand(context.Background(), os.Args[1:], os.Stdout); err != nil {
		fmt.Fprintln(os.Stderr, "extract:", err)
		os.Exit(1)
	}
}

func runCommand(ctx context.Context, paths []string, stdout io.Writer) error {
	if len(paths) == 0 {
		return errors.New("usage: extract FILE [FILE ...]")
	}
	catalogue, err := biomarker.LoadCatalogue()
	if err != nil {
		return err
	}
	pages, err := readPages(ctx, paths)
	// A file that cannot be opened has no pages, which extraction reports as an unreadable document.
	if err != nil && !isContentError(err) {
		return err
	}
	report := extraction.NewExtractor(catalogue).ExtractReport(pages)
	encoder := json.NewEncoder(stdout)
	encoder.SetIndent("", "  ")
	encoder.SetEscapeHTML(false)
	return encoder.Encode(buildOutput(catalogue, report))
}

func readPages(ctx context.Context, paths []string) ([]document.Page, error) {
	var files [][]byte
	for _, path := range paths {
		data, err := os.ReadFile(path)
		if err != nil {
			return nil, err
		}
		files = append(files, data)
	}
	reader := document.NewReader(document.Options{})
	defer reader.Close()
	return reader.ReadPages(ctx, files...)
}

func isContentError(err error) bool {
	return errors.Is(err, document.ErrUnsupportedType) || errors.Is(err, document.ErrDamagedFile) ||
		errors.Is(err, document.ErrDimensionsTooLarge) || errors.Is(err, document.ErrPasswordRequired)
}

func buildOutput(catalogue *biomarker.Catalogue, report extraction.Report) output {
	result := output{
		Status:        report.Status,
		ReportDate:    formatDate(report.ReportDate),
		AlternateDate: formatDate(report.AlternateDate),
		Rows:          mapping.MapExtractedRows(catalogue, report),
		Impressions:   report.Impressions,
		FollowUps:     report.FollowUps,
		Findings:      report.Findings,
	}
	if report.ErrorCode != "" {
		result.ErrorCode = &report.ErrorCode
	}
	return result
}

func formatDate(date *time.Time) *string {
	if date == nil {
		return nil
	}
	return new(date.Format(time.DateOnly))
}
