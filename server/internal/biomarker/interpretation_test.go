package biomarker

import (
	"encoding/json"
	"math"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestInterpretCountsPrintedBoundAsNormal(t *testing.T) {
	expectedFlags := map[float64]Flag{
		69.999: FlagLow, 70: FlagNormal, 70.001: FlagNormal, 98.999: FlagNormal, 99: FlagNormal, 99.001: FlagHigh, 130: FlagHigh,
	}
	for value, expectedFlag := range expectedFlags {
		actual := interpretMeasurement(t, "glucose", Measurement{Value: &value, Unit: "mg/dL", Range: buildRange(70, 99)})
		assert.Equal(t, expectedFlag, actual.Flag, value)
	}
}

func TestInterpretPrefersPrintedRangeToDefault(t *testing.T) {
	printedRange := Range{High: new(100.0)}
	actual := interpretMeasurement(t, "ldl_cholesterol", Measurement{Value: new(112.0), Unit: "mg/dL", Range: printedRange})
	assert.Equal(t, Interpretation{
		Flag: FlagHigh, NeedsAttention: true, CanonicalValue: new(2.89632), Range: printedRange, RangeSource: RangeSourceReport,
	}, actual)
}

func TestInterpretDoesNotTreatMissingBoundAsZero(t *testing.T) {
	actual := interpretMeasurement(t, "anion_gap", Measurement{Value: new(-1.0), Unit: "mmol/L", Range: Range{High: new(16.0)}})
	assert.Equal(t, FlagNormal, actual.Flag)
}

func TestInterpretLeavesUnknownUnitUnflaggedAndUnconverted(t *testing.T) {
	for _, unit := range []string{"mg", "U/L", ""} {
		actual := interpretMeasurement(t, "glucose", Measurement{Value: new(130.0), Unit: unit, Range: buildRange(70, 99)})
		assert.Equal(t, Interpretation{Flag: FlagUnknown, Range: buildRange(70, 99), RangeSource: RangeSourceReport}, actual,
			unit)
	}
}

func TestInterpretLeavesInvalidMeasurementUnflagged(t *testing.T) {
	measurements := map[string]Measurement{
		"no value":       {Unit: "mmol/L"},
		"NaN":            {Value: new(math.NaN()), Unit: "mmol/L"},
		"infinity":       {Value: new(math.Inf(1)), Unit: "mmol/L"},
		"free text":      {ValueText: "Haemolysed", Unit: "mmol/L"},
		"inverted range": {Value: new(4.0), Unit: "mmol/L", Range: buildRange(5.1, 3.5)},
	}
	for name, measurement := range measurements {
		assert.Equal(t, FlagUnknown, interpretMeasurement(t, "potassium", measurement).Flag, name)
	}
}

func TestInterpretComparesAssayUnitWithPrintedRangeOnly(t *testing.T) {
	printedRange := Range{High: new(0.99)}
	actual := interpretMeasurement(t, "hbsag", Measurement{Value: new(250.0), Unit: "S/CO", Range: printedRange})
	assert.Equal(t, Interpretation{Flag: FlagHigh, NeedsAttention: true, Range: printedRange,
		RangeSource: RangeSourceReport}, actual)
}

func TestInterpretKeepsBenignFlagWithoutAttention(t *testing.T) {
	cases := []struct {
		code              string
		value             float64
		printedRange      Range
		expectedFlag      Flag
		expectedAttention bool
	}{
		{"ldl_cholesterol", 1.2, buildRange(1.5, 3.3), FlagLow, false},
		{"ldl_cholesterol", 3.4, buildRange(1.5, 3.3), FlagHigh, true},
		{"hdl_cholesterol", 2.1, buildRange(1, 1.6), FlagHigh, false},
		{"hdl_cholesterol", 0.9, buildRange(1, 1.6), FlagLow, true},
		{"glucose_fasting", 3.2, buildRange(3.9, 6), FlagLow, true},
		{"bmi", 17, buildRange(18.5, 22.9), FlagLow, true},
		{"vitamin_d_25_oh", 160, buildRange(30, 100), FlagHigh, true},
	}
	for _, testCase := range cases {
		unit := findTestBiomarker(t, testCase.code).CanonicalUnit
		actual := interpretMeasurement(t, testCase.code,
			Measurement{Value: &testCase.value, Unit: unit, Range: testCase.printedRange})
		assert.Equal(t, testCase.expectedFlag, actual.Flag, testCase.code)
		assert.Equal(t, testCase.expectedAttention, actual.NeedsAttention, testCase.code)
	}
}

func TestInterpretWeighsPrintedFlag(t *testing.T) {
	cases := map[string]struct {
		code              string
		measurement       Measurement
		printedFlag       PrintedFlag
		expectedFlag      Flag
		expectedSource    RangeSource
		expectedAttention bool
	}{
		"agrees with default": {
			"ldl_cholesterol", buildMeasurement(4, "mmol/L"), PrintedFlagHigh, FlagHigh, RangeSourceCatalogue, true,
		},
		"contradicts default": {
			"ldl_cholesterol", buildMeasurement(3, "mmol/L"), PrintedFlagHigh, FlagHigh, RangeSourceNone, true,
		},
		"is benign": {
			"ldl_cholesterol", buildMeasurement(1, "mmol/L"), PrintedFlagLow, FlagLow, RangeSourceNone, false,
		},
		"has no direction": {
			"ldl_cholesterol", buildMeasurement(3, "mmol/L"), PrintedFlagAbnormal, FlagUnknown, RangeSourceNone, true,
		},
		"no default exists": {"cortisol", buildMeasurement(90, "nmol/L"), PrintedFlagLow, FlagLow, RangeSourceNone, true},
		"unit is unknown": {
			"ldl_cholesterol", buildMeasurement(4, "mg"), PrintedFlagHigh, FlagUnknown, RangeSourceNone, true,
		},
		"result shows immunity": {
			"anti_hbs", Measurement{ValueText: "Reactive"}, PrintedFlagAbnormal, FlagNormal, RangeSourceNone, false,
		},
		"contradicts printed range": {
			"sodium", Measurement{Value: new(140.0), Unit: "mmol/L", Range: buildRange(135, 145)},
			PrintedFlagLow, FlagNormal, RangeSourceReport, false,
		},
	}
	for name, testCase := range cases {
		testCase.measurement.PrintedFlag = testCase.printedFlag
		actual := interpretMeasurement(t, testCase.code, testCase.measurement)
		assert.Equal(t, testCase.expectedFlag, actual.Flag, name)
		assert.Equal(t, testCase.expectedSource, actual.RangeSource, name)
		assert.Equal(t, testCase.expectedAttention, actual.NeedsAttention, name)
	}
}

func TestMeasurementDecodesPersistedJSON(t *testing.T) {
	const persisted = `{"value":0,"decimals":1,"valueText":"0.0","unit":"%","range":{"low":0,"high":2},"printedFlag":"low"}`
	var actual Measurement
	require.NoError(t, json.Unmarshal([]byte(persisted), &actual))
	assert.Equal(t, Measurement{
		Value: new(0.0), Decimals: 1, ValueText: "0.0", Unit: "%", Range: buildRange(0, 2), PrintedFlag: PrintedFlagLow,
	}, actual)
}

func BenchmarkInterpret(b *testing.B) {
	cases := []struct {
		name, code  string
		measurement Measurement
	}{
		{"PrintedRange", "white_cell_count", Measurement{Value: new(6.2), Unit: "x10⁹/L", Range: buildRange(4, 10)}},
		{"DefaultRange", "glucose_fasting", buildMeasurement(130, "mg/dl")},
		{"Comparator", "egfr", Measurement{ValueText: ">90", Unit: "mL/min/1.73m²"}},
		{"Qualitative", "hbsag", Measurement{ValueText: "Non-reactive"}},
		{"UnusualUnitSpelling", "platelet_count", buildMeasurement(2.5, "Lakhs / cu.mm")},
	}
	for _, benchmarkCase := range cases {
		biomarker := findTestBiomarker(b, benchmarkCase.code)
		b.Run(benchmarkCase.name, func(b *testing.B) {
			for b.Loop() {
				biomarker.Interpret(benchmarkCase.measurement, adultMale)
			}
		})
	}
}
