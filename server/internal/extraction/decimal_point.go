package extraction

import (
	"cmp"
	"math"

	"terang/server/internal/biomarker"
	"terang/server/internal/extraction/notation"
)

// minLostDecimalRatio is how far above its range a value lies before a lost decimal point is suspected.
const minLostDecimalRatio = 1.5

// restoreDecimalPoints proposes the decimal points that OCR most likely lost. A changed draft always needs review.
func restoreDecimalPoints(current *draft, printsFlags bool) {
	if hasUnusualRange(*current) && restoreRangePoints(current) {
		current.IsRangeUncertain = true
	}
	if !mayLackDecimalPoint(*current) {
		return
	}
	current.IsValueUncertain = true
	if current.Value == nil {
		return
	}
	// The value as read stays unless it is impossible, or the laboratory would have flagged it.
	restored := *current.Value / math.Pow10(current.RangeDecimals)
	isUnflagged := printsFlags && current.PrintedFlag == biomarker.PrintedFlagNone &&
		current.Range.ClassifyValue(restored) == biomarker.FlagNormal
	if (isUnflagged || !current.isPlausible()) && current.marker.IsPlausible(restored, current.Unit) {
		current.Value, current.Decimals = &restored, current.RangeDecimals
	}
}

// restoreRangePoints turns "35-51" into "3.5-5.1" if that is the biomarker's usual range.
func restoreRangePoints(current *draft) bool {
	const maxDecimals = 2
	shiftDecimalPoint := func(bound *float64, decimals int) *float64 {
		if bound == nil || *bound != math.Trunc(*bound) {
			return bound
		}
		return new(*bound / math.Pow10(decimals))
	}
	for decimals := 1; decimals <= maxDecimals; decimals++ {
		for _, low := range []*float64{current.Range.Low, shiftDecimalPoint(current.Range.Low, decimals)} {
			candidate := *current
			candidate.Range, candidate.RangeDecimals = biomarker.Range{Low: low, High: shiftDecimalPoint(current.Range.High, decimals)}, decimals
			if hasUsualRange(candidate) {
				*current = candidate
				return true
			}
		}
	}
	return false
}

// mayLackDecimalPoint detects "42" beside the range "3.5-5.1", and "<13" beside "<7.1".
func mayLackDecimalPoint(current draft) bool {
	bound := cmp.Or(current.Range.High, current.Range.Low)
	if bound == nil || current.RangeDecimals == 0 {
		return false
	}
	if current.Value != nil {
		return current.Decimals == 0 && *current.Value > *bound*minLostDecimalRatio
	}
	limits, _ := notation.ParseRange(current.ValueText, notation.DecimalPoint)
	return limits.Low == nil && limits.High != nil && *limits.High > *bound
}
