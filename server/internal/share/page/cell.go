package page

import (
	"cmp"

	"terang/server/internal/biomarker"
	"terang/server/internal/report"
)

// cellResult is a result in a table. Its Value is in the row's unit wherever a conversion exists.
type cellResult struct {
	resultView
	// UnitNote is set when the printed unit is not the row's.
	UnitNote string
	// RangeNote is the result's own range, when the row's range does not explain its flag.
	RangeNote string
	// PlainValue is Value when nothing accompanies it. Most cells are plain, and skip the slower template.
	PlainValue string
}

func (b builder) buildCellResult(result, reference *report.Result) cellResult {
	cell := cellResult{resultView: b.buildResultView(result)}
	measurement := result.Measurement
	converted := convertValue(result, reference.Measurement.Unit)
	switch {
	case !result.Measurement.IsNumeric() || cell.Unit == formatUnit(reference):
	case converted == nil || !reference.Measurement.IsNumeric():
		cell.UnitNote = cmp.Or(cell.Unit, "no unit")
	case *converted != *measurement.Value:
		cell.Value = biomarker.FormatNumber(*converted, biomarker.ChooseDecimals(*converted))
		cell.UnitNote = "=\u00a0" + biomarker.FormatMeasurement(measurement)
	}
	if needsOwnRange(result, reference, converted) {
		cell.RangeNote = cmp.Or(cell.Range, "not given")
		if cell.UnitNote != "" && cell.Range != "" {
			cell.RangeNote = formatRangeWithUnit(result)
		}
	}
	if cell.Flag.Label+cell.UnitNote+cell.RangeNote+cell.EditLabel == "" && !cell.IsUnconfirmed {
		cell.PlainValue = cell.Value
	}
	return cell
}

// convertValue returns nil unless result is a plain number that can be converted to unit.
func convertValue(result *report.Result, unit string) *float64 {
	if value := result.Measurement.Value; value != nil {
		if converted, isConvertible := result.Biomarker.ConvertValue(*value, result.Measurement.Unit, unit); isConvertible {
			return &converted
		}
	}
	return nil
}

func needsOwnRange(result, reference *report.Result, converted *float64) bool {
	isOutsideOwnRange := result.Measurement.IsNumeric() && result.Interpretation.Flag.IsOutOfRange()
	isOutsideRowRange := converted != nil && reference.Interpretation.Range.ClassifyValue(*converted).IsOutOfRange()
	if !isOutsideOwnRange && !isOutsideRowRange {
		return false
	}
	return formatRangeWithUnit(result) != formatRangeWithUnit(reference) || hasGeneralRange(result) != hasGeneralRange(reference)
}

func formatRangeWithUnit(result *report.Result) string {
	return biomarker.FormatRange(result.Interpretation.Range, result.Measurement.Unit)
}
