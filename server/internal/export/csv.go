package export

import (
	"encoding/csv"
	"io"
	"regexp"
	"strconv"
	"time"

	"terang/server/internal/biomarker"
	"terang/server/internal/report"
)

// byteOrderMark makes Excel read the file as UTF-8.
const byteOrderMark = "\uFEFF"

var (
	// formulaPattern includes the full-width operators, which spreadsheets accept in East Asian locales.
	formulaPattern = regexp.MustCompile(`^[\t\r\n]|^[\p{Z}\p{C}]*[=+\-@＝＋－＠]`)
	// numericTextPattern matches text such as "2-3" or "1:40", which a spreadsheet converts to a date or a time.
	numericTextPattern = regexp.MustCompile(`^\d[\d\s.,:/-]*$`)
)

var csvHeader = []string{
	"report_date", "report_title", "test", "printed_name", "value", "value_text", "unit", "range_low", "range_high",
	"range_source", "flag", "lab_flag", "needs_review", "edited", "standard_value", "standard_unit", "test_code", "page",
}

var labelsByRangeSource = map[biomarker.RangeSource]string{
	biomarker.RangeSourceReport: "report", biomarker.RangeSourceCatalogue: "Terang general range",
}

func writeResultsCSV(output io.Writer, history *report.History) error {
	if _, err := io.WriteString(output, byteOrderMark); err != nil {
		return err
	}
	rows := [][]string{csvHeader}
	for _, stored := range history.Reports {
		for _, result := range stored.Results {
			rows = append(rows, formatCSVRow(result))
		}
	}
	writer := csv.NewWriter(output)
	writer.UseCRLF = true
	return writer.WriteAll(rows)
}

func formatCSVRow(result report.Result) []string {
	var date, pageNumber, name, canonicalUnit string
	if result.Report.Date != nil {
		date = result.Report.Date.Format(time.DateOnly)
	}
	if result.PageNumber > 0 {
		pageNumber = strconv.Itoa(result.PageNumber)
	}
	if marker := result.Biomarker; marker != nil {
		name, canonicalUnit = marker.Name, marker.CanonicalUnit
	}
	measurement, interpretation := result.Measurement, result.Interpretation
	return []string{
		date,
		escapeCSVText(result.Report.Title),
		escapeCSVText(name),
		escapeCSVText(result.RawName),
		formatCSVNumber(measurement.Value, measurement.Decimals),
		escapeCSVText(measurement.ValueText),
		escapeCSVText(measurement.Unit),
		formatCSVNumber(interpretation.Range.Low, 0),
		formatCSVNumber(interpretation.Range.High, 0),
		labelsByRangeSource[interpretation.RangeSource],
		string(interpretation.Flag),
		string(measurement.PrintedFlag),
		strconv.FormatBool(result.NeedsReview()),
		strconv.FormatBool(result.IsEdited()),
		formatCSVNumber(interpretation.CanonicalValue, 0),
		escapeCSVText(canonicalUnit),
		result.BiomarkerCode,
		pageNumber,
	}
}

func escapeCSVText(text string) string {
	if formulaPattern.MatchString(text) || numericTextPattern.MatchString(text) {
		return "'" + text
	}
	return text
}

func formatCSVNumber(value *float64, minDecimals int) string {
	if value == nil {
		return ""
	}
	return strconv.FormatFloat(*value, 'f', max(minDecimals, biomarker.CountDecimals(*value)), 64)
}
