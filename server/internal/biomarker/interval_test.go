package biomarker

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestIntervalIsFlaggedOnlyWhenWhollyOnOneSide(t *testing.T) {
	textsByExpectedFlag := map[Flag][]string{
		FlagLow:     {"<9", "<10", "< 10", "less than 10", "≤9.9", "<0,005", "2 - 3", "2–9.9"},
		FlagNormal:  {"10-20", "12 to 15", "15", "15,5"},
		FlagHigh:    {">20", ">21", "≥20.1", "> OR = 21", ">1,000", "21-30"},
		FlagUnknown: {"<=10", "≤10", "<10.1", "<20", ">=20", ">19.9", ">10", "8-10", "20-25", "5-25"},
	}
	for expectedFlag, texts := range textsByExpectedFlag {
		for _, text := range texts {
			actual := interpretMeasurement(t, "free_t4", Measurement{ValueText: text, Unit: "pmol/L", Range: buildRange(10, 20)})
			assert.Equal(t, expectedFlag, actual.Flag, text)
		}
	}
}

func TestComparatorValueIsNormalInsideOpenRange(t *testing.T) {
	cases := []struct {
		text         string
		printedRange Range
		expectedFlag Flag
	}{
		{">90", Range{Low: new(60.0)}, FlagNormal},
		{">90", Range{Low: new(90.0)}, FlagNormal},
		{">60", Range{Low: new(90.0)}, FlagUnknown},
		{"<0.1", buildRange(0, 5), FlagNormal},
		{"<5", Range{High: new(5.0)}, FlagNormal},
		{"<5.1", Range{High: new(5.0)}, FlagUnknown},
	}
	for _, testCase := range cases {
		actual := interpretMeasurement(t, "crp",
			Measurement{ValueText: testCase.text, Unit: "mg/L", Range: testCase.printedRange})
		assert.Equal(t, testCase.expectedFlag, actual.Flag, testCase.text)
	}
}

func TestComparatorValueHasNoCanonicalValue(t *testing.T) {
	actual := interpretMeasurement(t, "egfr", Measurement{ValueText: ">90", Unit: "mL/min/1.73m2"})
	assert.Equal(t, Interpretation{Flag: FlagNormal, Range: Range{Low: new(60.0)}, RangeSource: RangeSourceCatalogue}, actual)
}

func TestTitreIsComparedByDilution(t *testing.T) {
	expectedFlags := map[string]Flag{
		"<1:5": FlagNormal, "1:5": FlagNormal, "1:10": FlagNormal, "1 : 20": FlagHigh, ">1:640": FlagHigh,
	}
	for text, expectedFlag := range expectedFlags {
		actual := interpretMeasurement(t, "ebv_vca_iga", Measurement{ValueText: text, Range: Range{High: new(10.0)}})
		assert.Equal(t, expectedFlag, actual.Flag, text)
	}
}

func TestIsIntervalValueRejectsMalformedText(t *testing.T) {
	for _, text := range []string{"", "<", "-", "5-", "3-2", "1-2-3", "<>5", "NaN", ">inf", "0x10", "2+", "2:40", "1.2.3"} {
		assert.False(t, IsIntervalValue(text), text)
	}
}

func FuzzParseInterval(f *testing.F) {
	for _, text := range []string{">90", "< 0.1", "2 - 3", "<1:10", "> OR = 60", "1,000", "<0", "1e999", "\xff"} {
		f.Add(text)
	}
	f.Fuzz(func(t *testing.T, text string) {
		if values, isValid := parseInterval(text); isValid {
			assert.True(t, isFinite(values.low))
			assert.IsNonDecreasing(t, []float64{0, values.low, values.high})
		}
	})
}
