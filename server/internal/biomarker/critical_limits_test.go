package biomarker

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

// assertCriticalBeyondLimits checks each limit itself and one outwardStep to either side of it.
func assertCriticalBeyondLimits(t *testing.T, limitsByCode map[string]float64, outwardStep float64) {
	t.Helper()
	for code, limit := range limitsByCode {
		unit := findTestBiomarker(t, code).CanonicalUnit
		for value, expected := range map[float64]bool{limit - outwardStep: false, limit: false, limit + outwardStep: true} {
			assert.Equal(t, expected, interpretMeasurement(t, code, buildMeasurement(value, unit)).IsCritical, "%s %v", code,
				value)
		}
	}
}

func TestValueBelowLowLimitIsCritical(t *testing.T) {
	assertCriticalBeyondLimits(t, map[string]float64{
		"glucose": 2.8, "glucose_fasting": 2.8, "glucose_ogtt_2h": 2.8, "potassium": 2.9, "sodium": 126,
		"calcium": 1.75, "calcium_corrected": 1.75, "magnesium": 0.41, "haemoglobin": 7, "platelet_count": 37,
		"white_cell_count": 2, "oxygen_saturation": 92.1,
	}, -0.01)
}

func TestValueAboveHighLimitIsCritical(t *testing.T) {
	assertCriticalBeyondLimits(t, map[string]float64{
		"glucose": 26.9, "glucose_fasting": 26.9, "glucose_ogtt_2h": 26.9, "potassium": 6, "sodium": 155,
		"calcium": 3.22, "calcium_corrected": 3.22, "magnesium": 2.02, "creatinine": 530, "bilirubin_total": 171,
		"haemoglobin": 19.9, "platelet_count": 1000, "white_cell_count": 25,
		"systolic_blood_pressure": 180, "diastolic_blood_pressure": 120,
	}, 0.01)
}

func TestCriticalLimitAppliesInEveryNotation(t *testing.T) {
	cases := []struct {
		code        string
		measurement Measurement
		expected    bool
	}{
		{"haemoglobin", buildMeasurement(199, "g/L"), false},
		{"haemoglobin", buildMeasurement(200, "g/L"), true},
		{"bilirubin_total", buildMeasurement(10, "mg/dL"), false},
		{"bilirubin_total", buildMeasurement(10.1, "mg/dL"), true},
		{"glucose", Measurement{ValueText: ">600", Unit: "mg/dL"}, true},
		{"platelet_count", Measurement{ValueText: "<10,000", Unit: "/cumm"}, true},
		{"platelet_count", Measurement{ValueText: "<50", Unit: "10^9/L"}, false},
		{"potassium", buildMeasurement(40, "mg"), false},
	}
	for _, testCase := range cases {
		actual := interpretMeasurement(t, testCase.code, testCase.measurement)
		assert.Equal(t, testCase.expected, actual.IsCritical, FormatMeasurement(testCase.measurement))
	}
}

func TestCriticalValueNeedsAttentionInsidePrintedRange(t *testing.T) {
	actual := interpretMeasurement(t, "potassium", Measurement{Value: new(6.5), Unit: "mmol/L", Range: buildRange(3.5, 51)})
	assert.True(t, actual.NeedsAttention)
}
