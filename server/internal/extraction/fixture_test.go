package extraction

import (
	"fmt"
	"strconv"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"terang/server/internal/biomarker"
	"terang/server/internal/extraction/pagefixture"
)

var getExtractor = sync.OnceValue(func() *Extractor {
	catalogue, err := biomarker.LoadCatalogue()
	if err != nil {
		panic(err)
	}
	return NewExtractor(catalogue)
})

func extractText(text string) Report {
	return getExtractor().ExtractReport(pagefixture.BuildPages(text))
}

func extractRecognizedText(text string) Report {
	return getExtractor().ExtractReport(pagefixture.BuildRecognizedPages(text))
}

// describeRows writes each row as "code value unit [low,high] flag !reason". A row that is not
// interpreted starts with "?" and its name.
func describeRows(report Report) []string {
	formatNumber := func(number *float64) string {
		if number == nil {
			return ""
		}
		return strconv.FormatFloat(*number, 'f', -1, 64)
	}
	var descriptions []string
	for _, row := range report.Rows {
		measurement := row.Measurement
		parts := []string{row.BiomarkerCode, formatNumber(measurement.Value), measurement.ValueText, measurement.Unit}
		if row.BiomarkerCode == "" {
			parts[0] = "?" + row.RawName
		}
		if !measurement.Range.IsEmpty() {
			parts = append(parts, fmt.Sprintf("[%s,%s]", formatNumber(measurement.Range.Low), formatNumber(measurement.Range.High)))
		}
		parts = append(parts, string(measurement.PrintedFlag))
		for _, reason := range row.ReviewReasons {
			parts = append(parts, "!"+string(reason))
		}
		descriptions = append(descriptions, strings.Join(strings.Fields(strings.Join(parts, " ")), " "))
	}
	return descriptions
}

func assertRows(t *testing.T, text string, expected ...string) {
	t.Helper()
	assert.Equal(t, expected, describeRows(extractText(text)))
}

func assertRecognizedRows(t *testing.T, text string, expected ...string) {
	t.Helper()
	assert.Equal(t, expected, describeRows(extractRecognizedText(text)))
}
