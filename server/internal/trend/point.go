package trend

import (
	"cmp"
	"slices"

	"terang/server/internal/biomarker"
	"terang/server/internal/calendar"
)

// Point is a reading on its trend's scale.
type Point struct {
	*biomarker.Reading
	// Value is in the trend's unit, and not rounded.
	Value float64
}

// CompareValues orders points by Value.
func CompareValues(a, b Point) int {
	return cmp.Compare(a.Value, b.Value)
}

// IsConverted reports whether Value differs from the printed number.
func (p Point) IsConverted() bool {
	return p.Value != *p.Measurement.Value
}

// FormatValue writes point's value in the trend's unit: as printed or, when converted, to the latest
// point's precision.
func (t Trend) FormatValue(point Point) string {
	return biomarker.FormatValue(t.convertMeasurement(point))
}

// FormatPoint writes point as "3.2 mmol/L on 5 Mar 2026", in the trend's unit.
func (t Trend) FormatPoint(point Point) string {
	return biomarker.FormatMeasurement(t.convertMeasurement(point)) + " on " + calendar.FormatDate(point.Date)
}

// ConvertRange returns point's own reference range in the trend's unit, rounded for display.
func (t Trend) ConvertRange(point Point) biomarker.Range {
	convertBound := func(bound *float64) *float64 {
		if bound == nil {
			return nil
		}
		value, _ := t.Biomarker.ConvertValue(*bound, point.Measurement.Unit, t.Unit)
		if value != *bound {
			value = biomarker.RoundValue(value, biomarker.ChooseDecimals(value))
		}
		return &value
	}
	bounds := point.Interpretation.Range
	return biomarker.Range{Low: convertBound(bounds.Low), High: convertBound(bounds.High)}
}

func (t Trend) convertMeasurement(point Point) biomarker.Measurement {
	if !point.IsConverted() {
		return biomarker.Measurement{Value: point.Measurement.Value, Decimals: point.Measurement.Decimals, Unit: t.Unit}
	}
	change := t.ComputeChangeSince(point)
	return biomarker.Measurement{Value: &change.PreviousValue, Decimals: change.Decimals, Unit: t.Unit}
}

func collectPoints(readings []biomarker.Reading) []Point {
	points := make([]Point, 0, len(readings))
	for index := range readings {
		if reading := &readings[index]; reading.Interpretation.CanonicalValue != nil && !isDuplicate(points, reading) {
			points = append(points, Point{Reading: reading, Value: *reading.Measurement.Value})
		}
	}
	for index, point := range points {
		if unit := points[len(points)-1].Measurement.Unit; point.Measurement.Unit != unit {
			points[index].Value, _ = point.Biomarker.ConvertValue(point.Value, point.Measurement.Unit, unit)
		}
	}
	return points
}

// isDuplicate reports whether points has reading's date and value. It compares in both units, since a
// report that prints one result twice, as 6.0% and 42 mmol/mol, rounds each separately.
func isDuplicate(points []Point, reading *biomarker.Reading) bool {
	for _, point := range slices.Backward(points) {
		if !point.Date.Equal(reading.Date) {
			break
		}
		forward, _ := biomarker.ComputeChange(*point.Reading, *reading)
		backward, _ := biomarker.ComputeChange(*reading, *point.Reading)
		if forward.Difference == 0 || backward.Difference == 0 {
			return true
		}
	}
	return false
}
