package biomarker

import (
	"math"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestConvertValueMatchesPublishedEquivalents(t *testing.T) {
	cases := []struct {
		code             string
		value            float64
		fromUnit, toUnit string
		expected         string
		decimals         int
	}{
		{"hba1c", 48, "mmol/mol", "%", "6.5", 1},
		{"hba1c", 6.5, "%", "mmol/mol", "48", 0},
		{"urea_nitrogen", 14, "mg/dL", "mmol/L", "5.0", 1},
		{"urea", 30, "mg/dL", "mmol/L", "5.0", 1},
		{"platelet_count", 2.5, "lakh/cumm", "10^9/L", "250", 0},
		{"platelet_count", 2.5, "lakhs/cumm", "/uL", "250,000", 0},
		{"white_cell_count", 6.2, "G/L", "x10⁹/L", "6.2", 1},
		{"albumin", 42, "G/L", "g/dL", "4.2", 1},
		{"glucose_fasting", 126, "mg/dL", "mmol/L", "7.0", 1},
		{"ldl_cholesterol", 100, "mg/dL", "mmol/L", "2.59", 2},
		{"creatinine", 1, "mg/dL", "µmol/L", "88.4", 1},
		{"vitamin_d_25_oh", 75, "nmol/L", "ng/mL", "30", 0},
		{"cholesterol_hdl_ratio", 3.4, "", "ratio", "3.4", 1},
		{"bmi", 23.4, "", "kg/m2", "23.4", 1},
	}
	for _, testCase := range cases {
		actual, isConvertible := findTestBiomarker(t, testCase.code).ConvertValue(testCase.value, testCase.fromUnit,
			testCase.toUnit)
		require.True(t, isConvertible, testCase)
		assert.Equal(t, testCase.expected, FormatNumber(actual, testCase.decimals), testCase)
	}
}

func TestConvertValueRemovesFloatError(t *testing.T) {
	actual, _ := findTestBiomarker(t, "haematocrit").ConvertValue(0.55, "L/L", "%")
	assert.Equal(t, 55.0, actual)
}

func TestConvertValueRejectsUnitWithoutConversion(t *testing.T) {
	cases := []struct{ code, fromUnit, toUnit string }{
		{"lipoprotein_a_mass", "mg/dL", "nmol/L"},
		{"lipoprotein_a_molar", "mg/dL", "nmol/L"},
		{"white_cell_count", "g/L", "10^9/L"},
		{"glucose", "", "mmol/L"},
		{"glucose", "mg", "mg"},
		{"pdw", "%", "fL"},
		{"hbsag", "S/CO", "S/CO"},
	}
	for _, testCase := range cases {
		_, isConvertible := findTestBiomarker(t, testCase.code).ConvertValue(1, testCase.fromUnit, testCase.toUnit)
		assert.False(t, isConvertible, testCase)
	}
}

func TestFindConversionReturnsFactorAndOffset(t *testing.T) {
	factor, offset, isConvertible := findTestBiomarker(t, "hba1c").FindConversion("mmol/mol")
	require.True(t, isConvertible)
	assert.Equal(t, []float64{0.09148, 2.152}, []float64{factor, offset})
}

func TestListUnitsStartsWithCanonicalUnit(t *testing.T) {
	assert.Equal(t, []string{"umol/L", "mg/dL", "mmol/L"}, findTestBiomarker(t, "creatinine").ListUnits())
}

func TestAcceptsUnitDependsOnBiomarker(t *testing.T) {
	cases := []struct {
		code, unit string
		expected   bool
	}{
		{"neutrophils_percent", "%", true},
		{"neutrophils_percent", "x10^9/L", false},
		{"neutrophils_absolute", "x10^9/L", true},
		{"creatinine", "pmol/L", false},
		{"creatinine", "", false},
		{"urine_ph", "", true},
		{"hbsag", "", true},
		{"hbsag", "s/co", true},
	}
	for _, testCase := range cases {
		assert.Equal(t, testCase.expected, findTestBiomarker(t, testCase.code).AcceptsUnit(testCase.unit), testCase)
	}
}

func TestIsPlausibleAppliesLimitsInPrintedUnit(t *testing.T) {
	cases := []struct {
		code     string
		value    float64
		unit     string
		expected bool
	}{
		{"potassium", 0.9, "mmol/L", false},
		{"potassium", 1, "mmol/L", true},
		{"potassium", 11, "mmol/L", true},
		{"potassium", 11.1, "mmol/L", false},
		{"haemoglobin", 142, "g/dL", false},
		{"haemoglobin", 142, "g/L", true},
		{"haemoglobin", math.NaN(), "g/L", false},
		{"hbsag", 0, "S/CO", true},
		{"hbsag", -0.1, "S/CO", false},
	}
	for _, testCase := range cases {
		assert.Equal(t, testCase.expected, findTestBiomarker(t, testCase.code).IsPlausible(testCase.value, testCase.unit),
			testCase)
	}
}
