package trend_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"terang/server/internal/biomarker"
	"terang/server/internal/trend"
)

func TestDescribeStatesMovementFlagAndRate(t *testing.T) {
	assert.Equal(t,
		"Your LDL cholesterol rose from 100 mg/dL on 5 Mar 2022 to 125 mg/dL on 5 Mar 2024 (within range), about 11% a year.",
		ldl.computeYearlyTrend(t, 100, 112, 125).Describe())
}

func TestDescribeFitsTheShapeOfTheSeries(t *testing.T) {
	for expected, values := range map[string][]float64{
		"was 140 mg/dL on 5 Mar 2022 (above range); a trend needs 3 reports.":     {140},
		"about 9% a year overall, though it rose at the last test.":               {200, 150, 110, 100, 160},
		"with the results in between the trend is downwards":                      {100, 200, 120, 70, 105},
		"was 100 mg/dL on 5 Mar 2022 and again on 5 Mar 2023":                     {100, 100},
		"was 190 mg/dL on 5 Mar 2024 (above range), unchanged since 5 Mar 2022.":  {190, 190, 190},
		"to 112 mg/dL on 5 Mar 2024 (within range), with no overall trend":        {110, 100, 112},
		"has been stable since 5 Mar 2022, between 100 and 104.":                  {100, 104, 100},
		"has varied between 100 and 190 since 5 Mar 2022, with no overall trend.": {100, 100, 190, 100, 100},
	} {
		assert.Contains(t, ldl.computeYearlyTrend(t, values...).Describe(), expected)
	}
}

func TestDescribeMeasuresADriftFromItsOwnStart(t *testing.T) {
	sentence := hba1c.computeYearlyTrend(t, 6.4, 5.6, 5.8, 6, 6.2).Describe()

	assert.Contains(t, sentence, "rose from 5.6% on 5 Mar 2023 to 6.2% on 5 Mar 2026 (above range), a gradual drift")
}

func TestDescribeDoesNotCallOneLargeStepADrift(t *testing.T) {
	result := haemoglobin.computeYearlyTrend(t, 14, 14.2, 14.1, 14, 11.2)

	require.Equal(t, trend.LabelStable, result.Label)
	assert.Contains(t, result.Describe(), "on 5 Mar 2025 to 11.2 g/dL on 5 Mar 2026 (below range), which is worth attention")
}

func TestDescribeCallsAShortSeriesAnEarlySign(t *testing.T) {
	result := computeTrend(t, ldl.buildReading(t, 0, 100), ldl.buildReading(t, 7, 101), ldl.buildReading(t, 14, 102))

	assert.Contains(t, result.Describe(), "only an early sign after 14 days.")
}

func TestDescribeLeadsWithANewerComparatorValue(t *testing.T) {
	later := ldl.interpretMeasurement(t, 365, biomarker.Measurement{ValueText: "<40"})

	assert.Equal(t, "Your LDL cholesterol was <40 mg/dL on 5 Mar 2023 (within range), which can’t be charted; "+
		"before that, it was 100 mg/dL on 5 Mar 2022.", computeTrend(t, ldl.buildReading(t, 0, 100), later).Describe())
}

func TestDescribeSaysWhenItLeavesOutOlderPoints(t *testing.T) {
	sentence := ldl.computeYearlyTrend(t, 70, 80, 90, 100, 112, 125).Describe()

	assert.Contains(t, sentence, "In recent tests, your LDL cholesterol rose from 80 mg/dL")
}
