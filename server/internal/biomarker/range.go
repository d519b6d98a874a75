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

// Range has inclusive bounds. A missing bound is nil, never 0.
type Range struct {
	Low  *float64 `json:"low,omitempty" yaml:"low"`
	High *float64 `json:"high,omitempty" yaml:"high"`
}

// IsEmpty reports whether both bounds are missing.
func (r Range) IsEmpty() bool {
	return r.Low == nil && r.High == nil
}

// ClassifyValue returns the flag of value, or FlagUnknown when the range is empty or inverted.
func (r Range) ClassifyValue(value float64) Flag {
	return r.classifyInterval(interval{low: value, high: value})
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
