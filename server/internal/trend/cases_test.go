package trend_test

import (
	"cmp"
	"encoding/csv"
	"os"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"terang/server/internal/biomarker"
)

func parseOptionalNumber(text string) *float64 {
	value, err := strconv.ParseFloat(text, 64)
	if err != nil {
		return nil
	}
	return &value
}

func TestComputeMatchesReferenceCases(t *testing.T) {
	file, err := os.Open("testdata/cases.tsv")
	require.NoError(t, err)
	defer file.Close()
	reader := csv.NewReader(file)
	reader.Comma = '\t'
	records, err := reader.ReadAll()
	require.NoError(t, err)

	for _, record := range records[1:] {
		dayOffsets, values, direction := strings.Split(record[1], ","), strings.Split(record[2], ","), record[3]
		low, high, _ := strings.Cut(record[4], "..")
		expectedPercent, expectedLabel, expectsApproach := parseOptionalNumber(record[5]), record[6], record[7] == "yes"
		t.Run(record[0], func(t *testing.T) {
			// A case supplies direction and range. TSH carries them because both its flags are adverse.
			test := assay{"tsh", "mIU/L", biomarker.Direction(direction),
				biomarker.Range{Low: parseOptionalNumber(low), High: parseOptionalNumber(high)}}
			readings := make([]biomarker.Reading, len(values))
			for index, value := range values {
				readings[index] = test.buildReading(t, int(*parseOptionalNumber(dayOffsets[index])), *parseOptionalNumber(value))
			}

			result := computeTrend(t, readings...)

			assert.Equal(t, expectedLabel, cmp.Or(string(result.Label), "none"))
			assert.Equal(t, expectsApproach, result.IsApproachingBound())
			if expectedPercent == nil {
				assert.Nil(t, result.PercentPerYear)
			} else {
				assert.InDelta(t, *expectedPercent, *result.PercentPerYear, 0.005)
			}
		})
	}
}
