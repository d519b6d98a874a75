package extraction

import (
	"math"
	"slices"
	"strings"
	"time"

	"terang/server/internal/biomarker"
)

const (
	// conversionTolerance is the relative error of the rounded factors that laboratories convert with.
	conversionTolerance = 0.02
	// maxComparedValueCount bounds the work per draft. It exceeds the different values of one test in any report.
	maxComparedValueCount = 16
)

// mergeDuplicates keeps one draft of a result that is printed twice, as on a summary page, and only
// the latest of a biomarker's dated results. Different undated values all stay, for review.
func mergeDuplicates(drafts []draft) []draft {
	var merged []draft
	indexesByKey := map[string][]int{}
	for _, current := range dropEarlierResults(drafts) {
		key := identifyTest(current)
		compared := indexesByKey[key][:min(len(indexesByKey[key]), maxComparedValueCount)]
		position := slices.IndexFunc(compared, func(index int) bool { return isRepetition(merged[index], current) })
		if position < 0 {
			indexesByKey[key] = append(indexesByKey[key], len(merged))
			merged = append(merged, current)
		} else if kept := &merged[compared[position]]; isBetterPrinting(current, *kept) {
			*kept = current
		}
	}
	for _, indexes := range indexesByKey {
		for _, index := range indexes {
			if len(indexes) > 1 && merged[index].marker != nil {
				merged[index].addReviewReason(ReviewConflictingDuplicate)
			}
		}
	}
	return merged
}

func identifyTest(current draft) string {
	if current.marker == nil {
		return "name:" + strings.ToLower(current.result.Name)
	}
	return current.marker.Code
}

func dropEarlierResults(drafts []draft) []draft {
	latestByKey := map[string]time.Time{}
	for _, current := range drafts {
		if key := identifyTest(current); current.result.Date.After(latestByKey[key]) {
			latestByKey[key] = current.result.Date
		}
	}
	return slices.DeleteFunc(drafts, func(current draft) bool {
		return !current.result.Date.IsZero() && current.result.Date.Before(latestByKey[identifyTest(current)])
	})
}

// isRepetition also holds for a sentence about a tabulated result, and for a word that interprets a
// number with the same meaning, as "Reactive" does an antibody level.
func isRepetition(first, second draft) bool {
	if first.result.IsFromProse != second.result.IsFromProse {
		return true
	}
	if first.marker != nil && first.isQualitative() != second.isQualitative() {
		firstFlag := first.marker.Interpret(first.Measurement, biomarker.Demographics{}).Flag
		secondFlag := first.marker.Interpret(second.Measurement, biomarker.Demographics{}).Flag
		return firstFlag == secondFlag || firstFlag == biomarker.FlagUnknown || secondFlag == biomarker.FlagUnknown
	}
	return areValuesEquivalent(first, second)
}

func isBetterPrinting(candidate, kept draft) bool {
	switch {
	case candidate.result.IsFromProse != kept.result.IsFromProse:
		return kept.result.IsFromProse
	case candidate.marker != nil && candidate.isQualitative() != kept.isQualitative():
		return candidate.isQualitative() == (candidate.marker.CanonicalUnit == "")
	default:
		return rankReliability(candidate) > rankReliability(kept)
	}
}

// areValuesEquivalent compares two values of one biomarker, allowing for the rounding of each unit.
func areValuesEquivalent(first, second draft) bool {
	isSameUnit := biomarker.NormalizeUnit(first.Unit) == biomarker.NormalizeUnit(second.Unit) || first.Unit == "" || second.Unit == ""
	if first.Value == nil || second.Value == nil {
		return areValueTextsEquivalent(first.ValueText, second.ValueText, isSameUnit)
	}
	if isSameUnit || first.marker == nil {
		return isSameUnit && *first.Value == *second.Value
	}
	computeRoundingError := func(decimals int) float64 { return math.Pow10(-decimals) / 2 }
	low, isConvertible := first.marker.ConvertValue(*second.Value-computeRoundingError(second.Decimals), second.Unit, first.Unit)
	high, _ := first.marker.ConvertValue(*second.Value+computeRoundingError(second.Decimals), second.Unit, first.Unit)
	margin := computeRoundingError(first.Decimals) + conversionTolerance**first.Value
	return isConvertible && *first.Value >= low-margin && *first.Value <= high+margin
}

// areValueTextsEquivalent takes "<0.6" and "<0.06" in different units for the same detection limit.
func areValueTextsEquivalent(first, second string, isSameUnit bool) bool {
	haveSameComparator := slices.ContainsFunc([]string{"<", ">"}, func(comparator string) bool {
		return strings.HasPrefix(first, comparator) && strings.HasPrefix(second, comparator)
	})
	return (haveSameComparator && !isSameUnit) || strings.EqualFold(strings.ReplaceAll(first, " ", ""), strings.ReplaceAll(second, " ", ""))
}
