package biomarker

import (
	"testing"

	"github.com/stretchr/testify/require"
)

var (
	adultFemale = Demographics{Sex: SexFemale, AgeYears: new(40)}
	adultMale   = Demographics{Sex: SexMale, AgeYears: new(40)}
)

func loadTestCatalogue(tb testing.TB) *Catalogue {
	tb.Helper()
	catalogue, err := LoadCatalogue()
	require.NoError(tb, err)
	return catalogue
}

func findTestBiomarker(tb testing.TB, code string) *Biomarker {
	tb.Helper()
	biomarker, isFound := loadTestCatalogue(tb).FindBiomarker(code)
	require.True(tb, isFound, "code %q is not in the catalogue", code)
	return biomarker
}

func listQuantitativeBiomarkers(tb testing.TB) []*Biomarker {
	tb.Helper()
	var biomarkers []*Biomarker
	for _, biomarker := range loadTestCatalogue(tb).ListBiomarkers() {
		if biomarker.CanonicalUnit != "" {
			biomarkers = append(biomarkers, biomarker)
		}
	}
	return biomarkers
}

func buildRange(low, high float64) Range {
	return Range{Low: &low, High: &high}
}

func buildMeasurement(value float64, unit string) Measurement {
	return Measurement{Value: &value, Decimals: CountDecimals(value), Unit: unit}
}

func interpretMeasurement(tb testing.TB, code string, measurement Measurement) Interpretation {
	tb.Helper()
	return findTestBiomarker(tb, code).Interpret(measurement, adultMale)
}
