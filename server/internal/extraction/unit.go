package extraction

import (
	"slices"
	"strings"

	"terang/server/internal/biomarker"
	"terang/server/internal/extraction/analyte"
)

// resolveUnit checks the unit of option against its biomarker's units. After OCR, it restores a misread unit.
func resolveUnit(option *draft) {
	isAccepted := option.marker.AcceptsUnit(option.Unit) || (option.isQualitative() && option.Unit == "")
	switch {
	case isAccepted && option.result.IsRecognized:
		option.Unit = restoreSpelling(option.Unit)
	case option.result.IsRecognized:
		repairUnit(option)
	case !isAccepted:
		option.addReviewReason(ReviewUncertainUnit)
	}
}

// restoreSpelling replaces a unit that lost a slash or an exponent with its key.
func restoreSpelling(unit string) string {
	spellings := biomarker.ListUnitSpellings(unit)
	index := slices.IndexFunc(spellings, func(spelling string) bool {
		return strings.EqualFold(spelling, unit) || strings.EqualFold(spelling, unit+"2")
	})
	return spellings[max(index, 0)]
}

// repairUnit takes the one unit that both resembles the text and suits the numbers. Without such a
// unit, it proposes one that suits the numbers, for review.
func repairUnit(option *draft) {
	readings := analyte.ListUnitReadings(option.marker, option.Unit)
	consistentUnits := slices.DeleteFunc(option.marker.ListUnits(), func(unit string) bool { return !isConsistentUnit(*option, unit) })
	readings = slices.DeleteFunc(readings, func(reading analyte.UnitReading) bool {
		return len(consistentUnits) > 0 && !slices.Contains(consistentUnits, reading.Unit) && (reading.EditCount > 0 || len(readings) > 1)
	})
	if len(readings) > 0 {
		option.Unit = readings[0].Unit
		if slices.ContainsFunc(readings[1:], func(other analyte.UnitReading) bool {
			factor, _ := option.marker.ConvertValue(1, other.Unit, option.Unit)
			return other.EditCount == readings[0].EditCount && factor != 1
		}) {
			option.addReviewReason(ReviewUncertainUnit)
		}
		return
	}
	option.addReviewReason(ReviewUncertainUnit)
	isLegible := biomarker.IsKnownUnit(option.Unit) && strings.Contains(option.Unit, "/")
	if !isLegible && len(consistentUnits) > 0 {
		usualIndex := slices.IndexFunc(consistentUnits, func(unit string) bool { return hasUsualRange(replaceUnit(*option, unit)) })
		option.Unit = consistentUnits[max(usualIndex, 0)]
	}
}

func replaceUnit(option draft, unit string) draft {
	option.Unit = unit
	return option
}

func isConsistentUnit(option draft, unit string) bool {
	option = replaceUnit(option, unit)
	return option.isPlausible() && !hasUnusualRange(option)
}
