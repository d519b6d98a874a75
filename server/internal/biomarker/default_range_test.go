package biomarker

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestDefaultRangesFollowSingaporeCutOffs(t *testing.T) {
	expectedFlagsByCode := map[string]map[float64]Flag{
		"glucose_fasting":   {5.9: FlagNormal, 6: FlagNormal, 6.1: FlagHigh},
		"hba1c":             {5.9: FlagNormal, 6: FlagNormal, 6.1: FlagHigh},
		"total_cholesterol": {5.19: FlagNormal, 5.2: FlagHigh, 5.21: FlagHigh},
		"ldl_cholesterol":   {3.39: FlagNormal, 3.4: FlagHigh, 3.41: FlagHigh},
		"hdl_cholesterol":   {0.99: FlagLow, 1: FlagNormal, 1.01: FlagNormal},
		"triglycerides":     {1.69: FlagNormal, 1.7: FlagNormal, 1.71: FlagHigh},
		"bmi": {
			18.4: FlagLow, 18.5: FlagNormal, 18.6: FlagNormal, 22.8: FlagNormal, 22.9: FlagNormal, 23: FlagHigh,
		},
		"systolic_blood_pressure":  {129: FlagNormal, 130: FlagHigh, 131: FlagHigh},
		"diastolic_blood_pressure": {84: FlagNormal, 85: FlagHigh, 86: FlagHigh},
	}
	for code, expectedFlags := range expectedFlagsByCode {
		biomarker := findTestBiomarker(t, code)
		for value, expectedFlag := range expectedFlags {
			actual := biomarker.Interpret(buildMeasurement(value, biomarker.CanonicalUnit), Demographics{})
			assert.Equal(t, expectedFlag, actual.Flag, "%s %v", code, value)
		}
	}
}

func TestDefaultRangeDependsOnSex(t *testing.T) {
	expectedFlagsBySex := map[Sex]map[float64]Flag{
		SexFemale: {79.9: FlagNormal, 80: FlagHigh, 80.1: FlagHigh},
		SexMale:   {89.9: FlagNormal, 90: FlagHigh, 90.1: FlagHigh},
	}
	waist := findTestBiomarker(t, "waist_circumference")
	for sex, expectedFlags := range expectedFlagsBySex {
		for value, expectedFlag := range expectedFlags {
			assert.Equal(t, expectedFlag, waist.Interpret(buildMeasurement(value, "cm"), Demographics{Sex: sex}).Flag,
				"%s %v", sex, value)
		}
	}
}

func TestUnspecifiedSexIsFlaggedOnlyWhereBothRangesAgree(t *testing.T) {
	expectedFlags := map[float64]Flag{
		11.9: FlagLow, 12: FlagUnknown, 12.9: FlagUnknown, 13: FlagNormal,
		16: FlagNormal, 16.1: FlagUnknown, 17.5: FlagUnknown, 17.6: FlagHigh,
	}
	haemoglobin := findTestBiomarker(t, "haemoglobin")
	for value, expectedFlag := range expectedFlags {
		actual := haemoglobin.Interpret(buildMeasurement(value, "g/dL"), Demographics{Sex: SexUnspecified})
		assert.Equal(t, expectedFlag, actual.Flag, value)
	}
}

func TestDefaultRangeForUnspecifiedSexSpansBothRanges(t *testing.T) {
	actual, _ := findTestBiomarker(t, "haemoglobin").FindDefaultRange(Demographics{}, "g/L")
	assert.Equal(t, buildRange(120, 175), actual)
}

func TestDefaultRangeStartsAtAgeEighteen(t *testing.T) {
	phosphatase := findTestBiomarker(t, "alkaline_phosphatase")
	for ageYears, expectedFlag := range map[int]Flag{17: FlagUnknown, 18: FlagHigh, 19: FlagHigh} {
		actual := phosphatase.Interpret(buildMeasurement(300, "U/L"), Demographics{Sex: SexMale, AgeYears: &ageYears})
		assert.Equal(t, expectedFlag, actual.Flag, ageYears)
	}
}

func TestHormonesHaveNoDefaultRange(t *testing.T) {
	for _, biomarker := range loadTestCatalogue(t).ListBiomarkers() {
		if biomarker.Panel == findTestBiomarker(t, "cortisol").Panel {
			_, isFound := biomarker.FindDefaultRange(adultFemale, biomarker.CanonicalUnit)
			assert.False(t, isFound, biomarker.Code)
		}
	}
}

func TestDefaultRangeIsComparedBeforeRounding(t *testing.T) {
	// 109 mg/dL is 6.05 mmol/L, and 108.2 mg/dL is 6.006, which would round to the bound of 6.0.
	for value, expectedFlag := range map[float64]Flag{108: FlagNormal, 108.2: FlagHigh, 109: FlagHigh} {
		assert.Equal(t, expectedFlag, interpretMeasurement(t, "glucose_fasting", buildMeasurement(value, "mg/dL")).Flag, value)
	}
}

func TestDefaultRangeIsReturnedInPrintedUnit(t *testing.T) {
	assert.Equal(t, Interpretation{
		Flag: FlagHigh, NeedsAttention: true, CanonicalValue: new(6.08564),
		Range: Range{High: new(42.0)}, RangeSource: RangeSourceCatalogue,
	}, interpretMeasurement(t, "hba1c", buildMeasurement(43, "mmol/mol")))
}
