package extraction

import (
	"math"
	"slices"
	"time"

	"terang/server/internal/biomarker"
	"terang/server/internal/calendar"
	"terang/server/internal/extraction/notation"
)

const (
	// maxUsualRangeRatio is how far most laboratories' bounds lie from the catalogue's.
	maxUsualRangeRatio = 1.35
	// minUnusualRangeRatio exceeds the spread between laboratories and is less than the factor of
	// ten that a lost decimal point or a wrong unit makes.
	minUnusualRangeRatio = 4.0
	// maxVisitDays spans the specimens of one check-up, and a date that states only the month.
	maxVisitDays = 31
)

// reviewDrafts adds a reason to each draft whose evidence disagrees.
func reviewDrafts(drafts []draft) {
	printsFlags := slices.ContainsFunc(drafts, func(current draft) bool {
		return current.PrintedFlag == biomarker.PrintedFlagHigh || current.PrintedFlag == biomarker.PrintedFlagLow
	})
	for index := range drafts {
		current := &drafts[index]
		if current.marker == nil {
			continue
		}
		if current.result.IsRecognized {
			restoreDecimalPoints(current, printsFlags)
		}
		for _, check := range []struct {
			hasFailed bool
			reason    ReviewReason
		}{
			{current.IsValueUncertain || current.IsRangeUncertain || current.result.IsFromProse, ReviewUncertainReading},
			{!current.isPlausible() || isRangeInsteadOfValue(*current) || (current.isQualitative() && !fitsValue(*current)), ReviewImplausibleValue},
			{hasFlagConflict(*current, printsFlags), ReviewFlagConflict},
			{hasUnusualRange(*current), ReviewUnusualRange},
			{current.HasCompetingValue, ReviewMultipleValues},
		} {
			if check.hasFailed {
				current.addReviewReason(check.reason)
			}
		}
	}
}

// isRangeInsteadOfValue detects a value such as "4.0 - 11.0" outside urine tests, which alone report intervals.
func isRangeInsteadOfValue(current draft) bool {
	bounds, _ := notation.ParseRange(current.ValueText, notation.DecimalPoint)
	return bounds.Low != nil && bounds.High != nil && !current.isUrineTest()
}

// reviewEarlierResults marks a result whose own date shows that it is from an earlier visit than the
// others, since every row is stored under reportDate. An undated result counts as dated reportDate.
func reviewEarlierResults(drafts []draft, reportDate *time.Time) {
	var latest time.Time
	for _, current := range drafts {
		date := current.result.Date
		if date.IsZero() && reportDate != nil {
			date = *reportDate
		}
		if current.marker != nil && date.After(latest) {
			latest = date
		}
	}
	for index, current := range drafts {
		date := current.result.Date
		// A column headed by a year alone has the date 1 January.
		isLatestYear := date.YearDay() == 1 && date.Year() == latest.Year()
		if current.marker != nil && !date.IsZero() && !isLatestYear && calendar.CountDays(date, latest) > maxVisitDays {
			drafts[index].addReviewReason(ReviewUncertainReading)
		}
	}
}

// hasFlagConflict compares the printed flag with the printed range. After OCR, a value outside its
// range without a flag also conflicts, if the report flags other rows.
func hasFlagConflict(current draft, printsFlags bool) bool {
	if current.Value == nil || current.Range.IsEmpty() {
		return false
	}
	// A laboratory flags a value that equals a strict bound, as in 5.2 against "<5.2".
	isAtOrAbove := current.Range.High != nil && *current.Value >= *current.Range.High
	isAtOrBelow := current.Range.Low != nil && *current.Value <= *current.Range.Low
	switch current.PrintedFlag {
	case biomarker.PrintedFlagHigh:
		return !isAtOrAbove
	case biomarker.PrintedFlagLow:
		return !isAtOrBelow
	case biomarker.PrintedFlagAbnormal:
		// An asterisk also marks footnotes.
		return false
	default:
		return printsFlags && current.result.IsRecognized && current.Range.ClassifyValue(*current.Value).IsOutOfRange()
	}
}

// measureRangeDeviation returns the ratios, at least 1, between the printed and the catalogue's
// low and high bounds. A ratio is 0 when either bound is missing or zero.
func measureRangeDeviation(current draft) (lowRatio, highRatio float64, usual biomarker.Range) {
	usual, _ = current.marker.FindDefaultRange(biomarker.Demographics{}, current.Unit)
	computeRatio := func(first, second *float64) float64 {
		if first == nil || second == nil || *first <= 0 || *second <= 0 {
			return 0
		}
		return math.Max(*first / *second, *second / *first)
	}
	return computeRatio(current.Range.Low, usual.Low), computeRatio(current.Range.High, usual.High), usual
}

func hasUsualRange(current draft) bool {
	lowRatio, highRatio, _ := measureRangeDeviation(current)
	return max(lowRatio, highRatio) > 0 && max(lowRatio, highRatio) <= maxUsualRangeRatio
}

// hasUnusualRange ignores the ratio of low bounds near zero, which differ widely between laboratories.
func hasUnusualRange(current draft) bool {
	lowRatio, highRatio, usual := measureRangeDeviation(current)
	printed := current.Range
	isLowNearZero := usual.Low != nil && usual.High != nil && *usual.Low*minUnusualRangeRatio <= *usual.High
	areDisjoint := (printed.Low != nil && usual.High != nil && *printed.Low > *usual.High) ||
		(printed.High != nil && usual.Low != nil && *printed.High <= *usual.Low)
	return areDisjoint || highRatio >= minUnusualRangeRatio || (lowRatio >= minUnusualRangeRatio && !isLowNearZero)
}
