package trend_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"terang/server/internal/biomarker"
	"terang/server/internal/trend"
)

func TestLabelNeedsThreeReports(t *testing.T) {
	first, second, third := ldl.buildReading(t, 0, 100), ldl.buildReading(t, 365, 120), ldl.buildReading(t, 365, 125)
	third.ReportID = second.ReportID

	assert.Equal(t, trend.LabelNone, computeTrend(t, first, second, third).Label)
}

func TestLabelIsStableOnlyUnderFivePercentAYear(t *testing.T) {
	assert.Equal(t, trend.LabelStable, ldl.computeYearlyTrend(t, 95.1, 100, 104.9).Label)
	assert.Equal(t, trend.LabelAttention, ldl.computeYearlyTrend(t, 94.9, 100, 105.1).Label)
}

func TestLabelIgnoresPointsBeforeTheLastFive(t *testing.T) {
	assert.Equal(t, trend.LabelStable, ldl.computeYearlyTrend(t, 250, 100, 101, 100, 101, 100).Label)
}

func TestRecoveryIsImprovingUntilTheFarQuarter(t *testing.T) {
	assert.Equal(t, trend.LabelImproving, haemoglobin.computeYearlyTrend(t, 10, 12.5, 14.9).Label)
	assert.Equal(t, trend.LabelAttention, haemoglobin.computeYearlyTrend(t, 10, 12.5, 15).Label)
}

func TestRecoveryFromAdverseLowIsImprovingWhenLowerIsBetter(t *testing.T) {
	assert.Equal(t, trend.LabelImproving, glucose.computeYearlyTrend(t, 3.2, 4.1, 5).Label)
}

func TestEarlySignEndsAt180Days(t *testing.T) {
	for dayCount, expected := range map[int]bool{179: true, 180: false} {
		result := computeTrend(t, ldl.buildReading(t, 0, 100), ldl.buildReading(t, 90, 105), ldl.buildReading(t, dayCount, 110))

		assert.Equal(t, expected, result.IsEarlySign, "dayCount %d", dayCount)
	}
}

func TestApproachNeedsTenPercentAYear(t *testing.T) {
	assert.False(t, ldl.computeYearlyTrend(t, 90.1, 100, 109.9).IsApproachingBound())
	assert.True(t, ldl.computeYearlyTrend(t, 89.9, 100, 110.1).IsApproachingBound())
}

func TestApproachInTheBetterDirectionCountsOnlyNearTheBound(t *testing.T) {
	assert.False(t, glucose.computeYearlyTrend(t, 6, 5.3, 4.7).IsApproachingBound())
	assert.True(t, glucose.computeYearlyTrend(t, 5.5, 4.8, 4.1).IsApproachingBound())
}

func TestFindDriftReturnsTheLatestAdverseRun(t *testing.T) {
	for name, testCase := range map[string]struct {
		values         []float64
		expectedLength int
	}{
		"rise at every report":  {[]float64{5.3, 5.4, 5.6, 5.7, 5.9}, 5},
		"one repeated value":    {[]float64{5.3, 5.5, 5.5, 5.7}, 4},
		"rise after a fall":     {[]float64{5.6, 5.3, 5.5, 5.8}, 3},
		"single step":           {[]float64{5.3, 5.3, 5.8}, 0},
		"rise that has stopped": {[]float64{5.2, 5.5, 5.8, 5.8, 5.8}, 0},
		"total under 5%":        {[]float64{5.3, 5.4, 5.5}, 0},
		"favourable direction":  {[]float64{5.9, 5.7, 5.5}, 0},
	} {
		assert.Len(t, hba1c.computeYearlyTrend(t, testCase.values...).FindDrift(), testCase.expectedLength, name)
	}
}

func TestLastStepCanBeAdverseInAnImprovingTrend(t *testing.T) {
	assert.True(t, ldl.computeYearlyTrend(t, 200, 150, 110, 100, 120).IsLastStepAdverse())
	assert.False(t, ldl.computeYearlyTrend(t, 200, 150, 110, 100, 100).IsLastStepAdverse())
}

func TestPointsUseTheLatestUnit(t *testing.T) {
	result := computeTrend(t, ldl.buildReading(t, 0, 100), molarLDL.buildReading(t, 365, 3.23))

	assert.Equal(t, "2.59 mmol/L on 5 Mar 2022", result.FormatPoint(result.Points[0]))
	assert.InDelta(t, 3.36, *result.ConvertRange(result.Points[0]).High, 0.005)
}

func TestOneResultPrintedInTwoUnitsCountsOnce(t *testing.T) {
	assert.Len(t, computeTrend(t, hba1c.buildReading(t, 0, 6.5), molarHbA1c.buildReading(t, 0, 48)).Points, 1)
}

func TestComputeLeavesOutUnknownUnitsAndComparators(t *testing.T) {
	unknownUnit := ldl
	unknownUnit.unit = "furlongs"

	_, found := trend.Compute([]biomarker.Reading{
		unknownUnit.buildReading(t, 0, 100), ldl.interpretMeasurement(t, 365, biomarker.Measurement{ValueText: "<40"}),
	})

	assert.False(t, found)
}

func TestSortByPriorityPutsAdverseResultsFirst(t *testing.T) {
	stable, improving := ldl.computeYearlyTrend(t, 100, 101, 100), ldl.computeYearlyTrend(t, 125, 112, 100)
	rising, high := ldl.computeYearlyTrend(t, 100, 112, 125), ldl.computeYearlyTrend(t, 190)
	trends := []trend.Trend{stable, improving, rising, high}

	trend.SortByPriority(trends)

	assert.Equal(t, []trend.Trend{high, rising, improving, stable}, trends)
}

func TestNewerComparatorValueWithdrawsOnlyAContradictedLabel(t *testing.T) {
	for _, testCase := range []struct {
		values        []float64
		laterValue    string
		expectedLabel trend.Label
	}{
		{[]float64{100, 112, 125}, "<40", trend.LabelNone},
		{[]float64{100, 112, 125}, ">400", trend.LabelAttention},
		{[]float64{200, 170, 140}, ">400", trend.LabelNone},
		{[]float64{200, 170, 140}, "<40", trend.LabelImproving},
		{[]float64{100, 101, 100}, ">400", trend.LabelNone},
		{[]float64{42, 41, 42}, "<40", trend.LabelStable},
	} {
		later := ldl.interpretMeasurement(t, 1100, biomarker.Measurement{ValueText: testCase.laterValue})

		result := computeTrend(t, append(ldl.buildYearlyReadings(t, testCase.values...), later)...)

		assert.Equal(t, testCase.expectedLabel, result.Label, testCase)
	}
}
