package biomarker

import (
	"cmp"
	"math"
	"slices"
)

// Severity orders results by how soon a doctor should see them.
type Severity int

// Values of Severity, in ascending order.
const (
	SeverityNone Severity = iota
	// SeverityOutOfRange is a quantity adversely outside its range.
	SeverityOutOfRange
	// SeverityAbnormal is adverse by its wording or the laboratory's mark, so no range shows how serious it is.
	SeverityAbnormal
	SeverityCritical
)

// ClassifySeverity returns the severity of a result of this biomarker.
func (b *Biomarker) ClassifySeverity(interpretation Interpretation) Severity {
	switch {
	case interpretation.IsCritical:
		return SeverityCritical
	case !interpretation.NeedsAttention:
		return SeverityNone
	// A qualitative test stays one when the laboratory prints its index, such as "250 S/CO".
	case interpretation.IsQualitative || b.CanonicalUnit == "" || !interpretation.Flag.IsOutOfRange():
		return SeverityAbnormal
	default:
		return SeverityOutOfRange
	}
}

// GetSeverity returns the severity of the reading.
func (r Reading) GetSeverity() Severity {
	return r.Biomarker.ClassifySeverity(r.Interpretation)
}

// SelectNewestReading returns the most severe reading of the newest date. Among equals it returns the first,
// so that a duplicate upload changes nothing. readings is oldest first and not empty.
func SelectNewestReading(readings []Reading) Reading {
	newestDate := readings[len(readings)-1].Date
	startIndex := slices.IndexFunc(readings, func(reading Reading) bool { return reading.Date.Equal(newestDate) })
	return slices.MaxFunc(readings[startIndex:], func(a, b Reading) int { return cmp.Compare(a.GetSeverity(), b.GetSeverity()) })
}

// ComputeDeviation returns how far a value is beyond its bound, or 0 unless it is out of range. The scale is the
// smaller of the bound and the range's width, since sodium deviates little relative to its bound, and ferritin
// little relative to its range. A bound of 0 gives +Inf.
func ComputeDeviation(measurement Measurement, interpretation Interpretation) float64 {
	bound := interpretation.Range.High
	if interpretation.Flag == FlagLow {
		bound = interpretation.Range.Low
	}
	if !interpretation.Flag.IsOutOfRange() || measurement.Value == nil || bound == nil {
		return 0
	}
	scale := math.Abs(*bound)
	if width, hasWidth := interpretation.Range.ComputeWidth(); hasWidth {
		scale = min(scale, width)
	}
	return math.Abs(*measurement.Value-*bound) / scale
}
