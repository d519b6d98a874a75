package trend_test

import (
	"flag"
	"math"
	"testing"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"terang/server/internal/biomarker"
	"terang/server/internal/trend"
)

// TestMain fixes the seed. Pass -rapid.seed=0 for a random one.
func TestMain(m *testing.M) {
	if err := flag.Set("rapid.seed", "1"); err != nil {
		panic(err)
	}
	m.Run()
}

func drawReadings(t *rapid.T, test assay, minimumTenths, maximumTenths int) []biomarker.Reading {
	var readings []biomarker.Reading
	dayOffset := 0
	for _, tenths := range rapid.SliceOfN(rapid.IntRange(minimumTenths, maximumTenths), 3, 8).Draw(t, "tenths") {
		dayOffset += rapid.IntRange(1, 700).Draw(t, "intervalDays")
		readings = append(readings, test.buildReading(t, dayOffset, float64(tenths)/10))
	}
	return readings
}

func TestRateDoesNotDependOnPrintedUnits(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		readings := drawReadings(t, hba1c, 40, 120)
		expectedPercent := *computeTrend(t, readings...).PercentPerYear
		for index, reading := range readings {
			if rapid.Bool().Draw(t, "isConverted") {
				value, _ := reading.Biomarker.ConvertValue(*reading.Measurement.Value, hba1c.unit, molarHbA1c.unit)
				readings[index] = molarHbA1c.buildReading(t, 0, value)
				readings[index].Date = reading.Date
			}
		}

		assert.InDelta(t, expectedPercent, *computeTrend(t, readings...).PercentPerYear, 1e-3)
	})
}

func TestDuplicateUploadsDoNotChangeTheTrend(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		readings := drawReadings(t, haemoglobin, 80, 190)
		var duplicated []biomarker.Reading
		for _, reading := range readings {
			for range rapid.IntRange(1, 3).Draw(t, "copyCount") {
				duplicated = append(duplicated, reading)
			}
		}

		assert.Equal(t, computeTrend(t, readings...), computeTrend(t, duplicated...))
	})
}

func TestMovingFurtherOutOfRangeIsNeverImproving(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		test := haemoglobin
		test.direction = rapid.SampledFrom([]biomarker.Direction{
			biomarker.DirectionLowerBetter, biomarker.DirectionHigherBetter, biomarker.DirectionRange,
		}).Draw(t, "direction")

		result := computeTrend(t, drawReadings(t, test, 80, 190)...)

		flag := result.GetLatestPoint().Interpretation.Flag
		if flag.IsOutOfRange() && result.IsRising() == (flag == biomarker.FlagHigh) {
			assert.NotEqual(t, trend.LabelImproving, result.Label)
		}
	})
}

func TestLabelIsStableExactlyWhenTheRateIsUnderFivePercent(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		result := computeTrend(t, drawReadings(t, haemoglobin, 110, 150)...)

		assert.Equal(t, math.Abs(*result.PercentPerYear) < 5, result.Label == trend.LabelStable)
	})
}
