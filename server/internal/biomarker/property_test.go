package biomarker

import (
	"flag"
	"log"
	"math"
	"testing"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"
)

// TestMain fixes rapid's seed and check count. Command-line flags, which m.Run parses, override both.
func TestMain(m *testing.M) {
	for name, value := range map[string]string{"rapid.seed": "1", "rapid.checks": "5000", "rapid.nofailfile": "true"} {
		if err := flag.Set(name, value); err != nil {
			log.Fatalf("set flag %s: %v", name, err)
		}
	}
	m.Run()
}

type generatedResult struct {
	biomarker       *Biomarker
	unit, otherUnit string
	value           float64
	demographics    Demographics
}

// buildResultGenerator draws printed values around a default bound or the high plausible limit.
func buildResultGenerator(t *testing.T) *rapid.Generator[generatedResult] {
	t.Helper()
	biomarkers := listQuantitativeBiomarkers(t)
	return rapid.Custom(func(t *rapid.T) generatedResult {
		biomarker := rapid.SampledFrom(biomarkers).Draw(t, "biomarker")
		units := rapid.SampledFrom(biomarker.units[:len(biomarker.units)-len(biomarker.assayUnits)])
		unit := units.Draw(t, "unit")
		centres := []float64{*biomarker.plausibleRange.High}
		for _, bound := range []*float64{biomarker.femaleRange.Low, biomarker.maleRange.High} {
			if bound != nil {
				centres = append(centres, *bound)
			}
		}
		centre, _ := biomarker.ConvertValue(rapid.SampledFrom(centres).Draw(t, "centre"), biomarker.CanonicalUnit, unit)
		decimals := rapid.IntRange(0, 3).Draw(t, "decimals")
		offset := float64(rapid.IntRange(-3, 3).Draw(t, "stepCount")) / math.Pow10(decimals)
		return generatedResult{
			biomarker:    biomarker,
			unit:         unit,
			otherUnit:    units.Draw(t, "otherUnit"),
			value:        RoundValue(math.Abs(centre+offset), decimals),
			demographics: rapid.SampledFrom([]Demographics{adultFemale, adultMale, {}}).Draw(t, "demographics"),
		}
	})
}

func checkProperty(t *testing.T, property func(*rapid.T, generatedResult)) {
	t.Helper()
	generator := buildResultGenerator(t)
	rapid.Check(t, func(t *rapid.T) { property(t, generator.Draw(t, "result")) })
}

func TestConversionRoundTripsWithinPrintedPrecision(t *testing.T) {
	checkProperty(t, func(t *rapid.T, result generatedResult) {
		converted, _ := result.biomarker.ConvertValue(result.value, result.unit, result.otherUnit)
		restored, isConvertible := result.biomarker.ConvertValue(converted, result.otherUnit, result.unit)
		require.True(t, isConvertible)
		require.InDelta(t, result.value, restored, 1e-5)
	})
}

func TestConversionPreservesOrder(t *testing.T) {
	checkProperty(t, func(t *rapid.T, result generatedResult) {
		increment := rapid.Float64Range(0.01, 100).Draw(t, "increment")
		smaller, _ := result.biomarker.ConvertValue(result.value, result.unit, result.otherUnit)
		larger, _ := result.biomarker.ConvertValue(result.value+increment, result.unit, result.otherUnit)
		require.Less(t, smaller, larger)
	})
}

func TestPrintedBoundIsNormalInEveryUnit(t *testing.T) {
	checkProperty(t, func(t *rapid.T, result generatedResult) {
		measurement := Measurement{Value: &result.value, Unit: result.unit, Range: buildRange(result.value, result.value)}
		require.Equal(t, FlagNormal, result.biomarker.Interpret(measurement, result.demographics).Flag)
	})
}

func TestFlagAgreesWithReturnedDefaultRange(t *testing.T) {
	checkProperty(t, func(t *rapid.T, result generatedResult) {
		actual := result.biomarker.Interpret(buildMeasurement(result.value, result.unit), result.demographics)
		require.Equal(t, actual.Range.ClassifyValue(result.value), actual.Flag)
	})
}

func TestFlagForUnspecifiedSexIsCommonFlagOfBothSexes(t *testing.T) {
	checkProperty(t, func(t *rapid.T, result generatedResult) {
		measurement := buildMeasurement(result.value, result.unit)
		expectedFlag := result.biomarker.Interpret(measurement, adultFemale).Flag
		if expectedFlag != result.biomarker.Interpret(measurement, adultMale).Flag {
			expectedFlag = FlagUnknown
		}
		require.Equal(t, expectedFlag, result.biomarker.Interpret(measurement, Demographics{}).Flag)
	})
}

func TestComparatorFlagHoldsForEveryValueInItsInterval(t *testing.T) {
	checkProperty(t, func(t *rapid.T, result generatedResult) {
		comparator, factor := "≥", rapid.Float64Range(0, 3).Draw(t, "factor")
		if factor < 1 {
			comparator = "≤"
		}
		measurement := Measurement{ValueText: comparator + FormatNumber(result.value, 3), Unit: result.unit}
		require.True(t, IsIntervalValue(measurement.ValueText), measurement.ValueText)
		pointFlag := result.biomarker.Interpret(buildMeasurement(result.value*factor, result.unit), result.demographics).Flag
		require.Contains(t, []Flag{pointFlag, FlagUnknown}, result.biomarker.Interpret(measurement, result.demographics).Flag)
	})
}
