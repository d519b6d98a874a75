package main

import (
	"bytes"
	"encoding/json"
	"io"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"terang/server/internal/calendar"
	"terang/server/test/documentfixture"
)

func extractFile(t *testing.T, data []byte) []byte {
	t.Helper()
	path := filepath.Join(t.TempDir(), "report")
	require.NoError(t, os.WriteFile(path, data, 0o600))
	var stdout bytes.Buffer
	require.NoError(t, runCommand(t.Context(), []string{path}, &stdout))
	return stdout.Bytes()
}

func TestPrintsEveryRowOfAReport(t *testing.T) {
	printedRows := documentfixture.ListScreeningRows()
	pdf := documentfixture.BuildLabReportPDF(documentfixture.LabReport{Date: calendar.NewDate(2025, 3, 14), Rows: printedRows})
	for format, data := range map[string][]byte{"text": pdf, "scan": documentfixture.BuildScannedPDF(pdf)} {
		t.Run(format, func(t *testing.T) {
			var result output
			require.NoError(t, json.Unmarshal(extractFile(t, data), &result))
			assert.Equal(t, new("2025-03-14"), result.ReportDate)
			require.Len(t, result.Rows, len(printedRows))
			for index, row := range result.Rows {
				assert.Equal(t, printedRows[index].Value, row.DisplayValue, row.RawName)
			}
		})
	}
}

func TestPrintsAFailedStatusForADamagedFile(t *testing.T) {
	assert.JSONEq(t, `{"status": "failed", "errorCode": "unreadable_document", "reportDate": null, "rows": []}`,
		string(extractFile(t, []byte("%PDF-1.7 truncated"))))
}

func TestReturnsAnErrorForAMissingFile(t *testing.T) {
	assert.ErrorIs(t, runCommand(t.Context(), []string{filepath.Join(t.TempDir(), "missing.pdf")}, io.Discard), os.ErrNotExist)
}
