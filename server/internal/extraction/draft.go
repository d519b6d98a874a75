package extraction

import (
	"slices"

	"terang/server/internal/biomarker"
	"terang/server/internal/extraction/table"
)

// draft is one quantity of a result on its way to becoming a Row.
type draft struct {
	table.Quantity
	result table.Result
	// marker is nil for a line that is not interpreted.
	marker        *biomarker.Biomarker
	reviewReasons []ReviewReason
}

func (d *draft) addReviewReason(reason ReviewReason) {
	if !slices.Contains(d.reviewReasons, reason) {
		d.reviewReasons = append(d.reviewReasons, reason)
	}
}

func (d *draft) isUrineTest() bool {
	return d.marker != nil && d.marker.Specimen == biomarker.SpecimenUrine
}

// isQualitative reports whether the value is words, known or not, rather than a number or a comparator.
func (d *draft) isQualitative() bool {
	return d.Value == nil && !biomarker.IsIntervalValue(d.ValueText)
}

func (d *draft) isPlausible() bool { return d.Value == nil || d.marker.IsPlausible(*d.Value, d.Unit) }

func (d *draft) buildRow() Row {
	row := Row{
		RawName: d.result.Name, Measurement: d.Measurement, ReviewReasons: d.reviewReasons,
		PageNumber: d.result.PageNumber, BoundingBox: d.result.BoundingBox,
	}
	if d.marker != nil {
		row.BiomarkerCode = d.marker.Code
	}
	return row
}
