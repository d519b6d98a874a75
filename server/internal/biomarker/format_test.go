package biomarker

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestFormatNumberWritesRequestedDecimals(t *testing.T) {
	cases := map[string]struct {
		value    float64
		decimals int
	}{
		"5.40": {5.4, 2}, "1.01": {1.005, 2}, "0.0": {-0.04, 1}, "-3": {-2.5, 0},
		"9999": {9999, 0}, "10,000": {10000, 0}, "250,000.5": {250000.5, 1},
	}
	for expected, testCase := range cases {
		assert.Equal(t, expected, FormatNumber(testCase.value, testCase.decimals))
	}
}

func TestFormatUnitTypesetsKnownUnits(t *testing.T) {
	expectedByUnit := map[string]string{
		"umol/l": "µmol/L", "x10^9/L": "×10⁹/L", "K/uL": "×10³/µL", "G/L": "G/L", "kg/m2": "kg/m²",
		"/min": "bpm", "Ratio": "", "mOsm/kg": "mOsm/kg",
	}
	for unit, expected := range expectedByUnit {
		assert.Equal(t, expected, FormatUnit(unit))
	}
}

func TestFormatMeasurementKeepsPrintedValue(t *testing.T) {
	measurementsByExpectedText := map[string]Measurement{
		"5.40 mmol/L":       {Value: new(5.4), Decimals: 2, Unit: "mmol/L"},
		"5.45 mmol/L":       {Value: new(5.45), Unit: "mmol/L"},
		"6.1%":              {Value: new(6.1), Decimals: 1, Unit: "%"},
		"1.020":             {Value: new(1.02), Decimals: 3, Unit: "ratio"},
		">90 mL/min/1.73m²": {ValueText: ">90", Unit: "mL/min/1.73m2"},
		"Nil":               {ValueText: "Nil", Unit: "/HPF"},
	}
	for expected, measurement := range measurementsByExpectedText {
		assert.Equal(t, expected, FormatMeasurement(measurement))
	}
}

func TestFormatRangeWritesPresentBounds(t *testing.T) {
	rangesByExpectedText := map[string]Range{
		"":                  {},
		"3.5 to 5.0 mmol/L": buildRange(3.5, 5),
		"up to 3.39 mmol/L": {High: new(3.39)},
		"up to 131 mmol/L":  {High: new(131.090487239)},
		"1 mmol/L or more":  {Low: new(1.0)},
	}
	for expected, bounds := range rangesByExpectedText {
		assert.Equal(t, expected, FormatRange(bounds, "mmol/L"))
	}
}

func TestChooseDecimalsShowsThreeSignificantDigits(t *testing.T) {
	for value, expected := range map[float64]int{0: 0, 0.0456: 4, 0.999: 3, 1: 2, -12.34: 1, 100: 0, 12345: 0} {
		assert.Equal(t, expected, ChooseDecimals(value), value)
	}
}
