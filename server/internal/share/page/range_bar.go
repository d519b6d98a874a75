package page

import (
	"slices"

	"terang/server/internal/biomarker"
)

const (
	// barMarginPercent keeps the outermost mark clear of the end of the bar.
	barMarginPercent = 10
	// openRangeFraction is how much of a one-sided range the bar shows, as a fraction of its bound. Without it, a
	// value just past the bound would be drawn at the far end.
	openRangeFraction = 0.4
)

// rangeBar holds positions as percentages of the bar's width.
type rangeBar struct {
	BandStart, BandWidth, Value float64
	Previous                    *float64
}

// buildRangeBar returns nil unless value is outside bounds.
func buildRangeBar(bounds biomarker.Range, value float64, previousValue *float64) *rangeBar {
	if !bounds.ClassifyValue(value).IsOutOfRange() {
		return nil
	}
	marks := append(listVisibleBounds(bounds), value)
	if previousValue != nil {
		marks = append(marks, *previousValue)
	}
	lowest, highest := slices.Min(marks), slices.Max(marks)
	computePosition := func(mark float64) float64 {
		return barMarginPercent + (100-2*barMarginPercent)*(mark-lowest)/(highest-lowest)
	}
	bar, bandEnd := &rangeBar{Value: computePosition(value)}, 100.0
	if bounds.Low != nil {
		bar.BandStart = computePosition(*bounds.Low)
	}
	if bounds.High != nil {
		bandEnd = computePosition(*bounds.High)
	}
	bar.BandWidth = bandEnd - bar.BandStart
	if previousValue != nil {
		bar.Previous = new(computePosition(*previousValue))
	}
	return bar
}

func listVisibleBounds(bounds biomarker.Range) []float64 {
	switch {
	case bounds.Low == nil:
		return []float64{*bounds.High * (1 - openRangeFraction), *bounds.High}
	case bounds.High == nil:
		return []float64{*bounds.Low, *bounds.Low * (1 + openRangeFraction)}
	default:
		return []float64{*bounds.Low, *bounds.High}
	}
}
