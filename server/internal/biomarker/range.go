package biomarker

import "math"

// Flag is the position of a result relative to its reference range.
type Flag string

// Values of Flag. An adverse qualitative result is FlagHigh.
const (
	FlagLow     Flag = "low"
	FlagNormal  Flag = "normal"
	FlagHigh    Flag = "high"
	FlagUnknown Flag = "unknown"
)

// IsOutOfRange reports whether the flag is FlagLow or FlagHigh.
func (f Flag) IsOutOfRange() bool {
	return f == FlagLow || f == FlagHigh
}

var prepositionsByFlag = map[Flag]string{FlagLow: "below", FlagNormal: "within", FlagHigh: "above"}

// GetPreposition returns "below", "within" or "above", or "" for FlagUnknown.
func (f Flag) GetPreposition() string {
	return prepositionsByFlag[f]
}

// Range has inclusive bounds. A missing bound is nil, never 0.
type Range struct {
	Low  *float64 `json:"low,omitempty" yaml:"low"`
	High *float64 `json:"high,omitempty" yaml:"high"`
}

// IsEmpty reports whether both bounds are missing.
func (r Range) IsEmpty() bool {
	return r.Low == nil && r.High == nil
}

// ComputeWidth returns the distance between the bounds, or false when one is missing.
func (r Range) ComputeWidth() (float64, bool) {
	if r.Low == nil || r.High == nil {
		return 0, false
	}
	return *r.High - *r.Low, true
}

// ClassifyValue returns the flag of value, or FlagUnknown when the range is empty or inverted.
func (r Range) ClassifyValue(value float64) Flag {
	return r.classifyInterval(interval{low: value, high: value})
}

// ClassifyMeasurement returns the flag of a result in the range's unit. It returns FlagUnknown for a word, and
// for a comparator value whose interval contains a bound.
func (r Range) ClassifyMeasurement(measurement Measurement) Flag {
	values, isNumeric := measurement.getInterval()
	if !isNumeric {
		return FlagUnknown
	}
	return r.classifyInterval(values)
}

func (r Range) isInverted() bool {
	low, high := r.getBounds()
	return low > high
}

// getBounds substitutes an infinity for a missing bound.
func (r Range) getBounds() (low, high float64) {
	low, high = math.Inf(-1), math.Inf(1)
	if r.Low != nil {
		low = *r.Low
	}
	if r.High != nil {
		high = *r.High
	}
	return low, high
}

// classifyInterval returns FlagUnknown unless every value in values has the same flag.
func (r Range) classifyInterval(values interval) Flag {
	low, high := r.getBounds()
	switch {
	case r.IsEmpty() || r.isInverted():
		return FlagUnknown
	case values.high < low || (values.high == low && values.excludesHigh):
		return FlagLow
	case values.low > high || (values.low == high && values.excludesLow):
		return FlagHigh
	case values.low >= low && values.high <= high:
		return FlagNormal
	default:
		return FlagUnknown
	}
}
