package trend_test

import (
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"terang/server/internal/biomarker"
	"terang/server/internal/calendar"
	"terang/server/internal/trend"
)

var startDate = calendar.NewDate(2022, 3, 5)

// assay is a biomarker as one laboratory prints it.
type assay struct {
	code, unit string
	direction  biomarker.Direction
	bounds     biomarker.Range
}

var (
	ldl        = assay{"ldl_cholesterol", "mg/dL", biomarker.DirectionLowerBetter, biomarker.Range{High: new(130.0)}}
	molarLDL   = assay{"ldl_cholesterol", "mmol/L", biomarker.DirectionLowerBetter, biomarker.Range{High: new(3.4)}}
	hba1c      = assay{"hba1c", "%", biomarker.DirectionLowerBetter, biomarker.Range{High: new(6.0)}}
	molarHbA1c = assay{"hba1c", "mmol/mol", biomarker.DirectionLowerBetter, biomarker.Range{High: new(42.0)}}
	glucose    = assay{
		"glucose_fasting", "mmol/L", biomarker.DirectionLowerBetter, biomarker.Range{Low: new(3.9), High: new(6.0)},
	}
	haemoglobin = assay{"haemoglobin", "g/dL", biomarker.DirectionRange, biomarker.Range{Low: new(12.0), High: new(16.0)}}
)

func (a assay) interpretMeasurement(t require.TestingT, dayOffset int, measurement biomarker.Measurement) biomarker.Reading {
	catalogue, err := biomarker.LoadCatalogue()
	require.NoError(t, err)
	entry, found := catalogue.FindBiomarker(a.code)
	require.True(t, found)
	marker := *entry
	marker.Direction = a.direction
	measurement.Unit, measurement.Range = a.unit, a.bounds
	return biomarker.Reading{
		RowID: uuid.New(), ReportID: uuid.New(), Date: startDate.AddDate(0, 0, dayOffset), Biomarker: &marker,
		Measurement: measurement, Interpretation: marker.Interpret(measurement, biomarker.Demographics{}),
	}
}

func (a assay) buildReading(t require.TestingT, dayOffset int, value float64) biomarker.Reading {
	return a.interpretMeasurement(t, dayOffset, biomarker.Measurement{Value: &value})
}

func (a assay) computeYearlyTrend(t require.TestingT, values ...float64) trend.Trend {
	return computeTrend(t, a.buildYearlyReadings(t, values...)...)
}

func (a assay) buildYearlyReadings(t require.TestingT, values ...float64) []biomarker.Reading {
	readings := make([]biomarker.Reading, len(values))
	for index, value := range values {
		readings[index] = a.buildReading(t, calendar.CountDays(startDate, startDate.AddDate(index, 0, 0)), value)
	}
	return readings
}

func computeTrend(t require.TestingT, readings ...biomarker.Reading) trend.Trend {
	result, found := trend.Compute(readings)
	require.True(t, found)
	return result
}
