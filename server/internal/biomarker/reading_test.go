package biomarker

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestComputeChangeUsesUnitOfCurrentReading(t *testing.T) {
	cases := map[string]struct {
		previous, current Measurement
		expected          Change
	}{
		"same unit": {
			buildMeasurement(5, "mmol/L"), buildMeasurement(5.5, "mmol/L"),
			Change{PreviousValue: 5, Difference: 0.5, Percent: new(10.0), Decimals: 1, Unit: "mmol/L"},
		},
		"previous has more decimals": {
			buildMeasurement(6.25, "mmol/L"), buildMeasurement(5, "mmol/L"),
			Change{PreviousValue: 6.25, Difference: -1.25, Percent: new(-20.0), Decimals: 2, Unit: "mmol/L"},
		},
		"equal after conversion": {
			buildMeasurement(5, "mmol/L"), buildMeasurement(90, "mg/dL"),
			Change{PreviousValue: 90, Percent: new(0.0), Unit: "mg/dL"},
		},
		"converted value keeps two digits": {
			buildMeasurement(45, "mg/dL"), buildMeasurement(3, "mmol/L"),
			Change{PreviousValue: 2.5, Difference: 0.5, Percent: new(20.0), Decimals: 1, Unit: "mmol/L"},
		},
		"previous is zero": {
			buildMeasurement(0, "mmol/L"), buildMeasurement(4, "mmol/L"),
			Change{Difference: 4, Unit: "mmol/L"},
		},
	}
	glucose := findTestBiomarker(t, "glucose")
	for name, testCase := range cases {
		actual, isComparable := ComputeChange(
			Reading{Biomarker: glucose, Measurement: testCase.previous},
			Reading{Biomarker: glucose, Measurement: testCase.current},
		)
		require.True(t, isComparable, name)
		assert.Equal(t, testCase.expected, actual, name)
	}
}

func TestComputeChangeRejectsIncomparableReadings(t *testing.T) {
	glucose := findTestBiomarker(t, "glucose")
	current := Reading{Biomarker: glucose, Measurement: buildMeasurement(5, "mmol/L")}
	previousReadings := map[string]Reading{
		"comparator value": {Biomarker: glucose, Measurement: Measurement{ValueText: "<2", Unit: "mmol/L"}},
		"unknown unit":     {Biomarker: glucose, Measurement: buildMeasurement(90, "mg")},
		"other biomarker":  {Biomarker: findTestBiomarker(t, "urea"), Measurement: current.Measurement},
	}
	for name, previous := range previousReadings {
		_, isComparable := ComputeChange(previous, current)
		assert.False(t, isComparable, name)
	}
}
