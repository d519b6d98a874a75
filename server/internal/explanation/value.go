// Package explanation writes the plain-language text about results and reports. The text educates:
// it never rules a disease in or out. The package has no database or HTTP dependency.
package explanation

import (
	"time"

	"terang/server/internal/biomarker"
	"terang/server/internal/prose"
)

// UnconfirmedMeaning replaces DescribeValue for a result that awaits the member's review.
const UnconfirmedMeaning = "We may have misread this result. Check it against your report, " +
	"and we’ll explain it once you confirm it."

// TumourMarkerCaveat accompanies any statement about a tumour marker.
const TumourMarkerCaveat = "On its own, this test cannot confirm or rule out any disease."

// outdatedYears is the age from which a result may no longer reflect the member's health.
const outdatedYears = 2

// IsOutdated reports whether a result of date is too old, on today, to be presented as current.
func IsOutdated(date, today time.Time) bool {
	return date.AddDate(outdatedYears, 0, 0).Before(today)
}

// ComposeCriticalNotice returns the advice for a value beyond a critical limit, or "" for any other value.
func ComposeCriticalNotice(interpretation biomarker.Interpretation) string {
	if !interpretation.IsCritical {
		return ""
	}
	return "This value is far outside the usual range. Check it against your report and, " +
		"if no doctor has seen it, contact one today."
}

// DescribeValue states where a result lies and what that can relate to.
func DescribeValue(
	marker *biomarker.Biomarker, measurement biomarker.Measurement, interpretation biomarker.Interpretation,
) string {
	result := &Result{Biomarker: marker, Measurement: measurement, Interpretation: interpretation}
	switch {
	case !result.Measurement.IsNumeric():
		return describeQualitativeValue(result)
	case marker.IsTumourMarker && !interpretation.Flag.IsOutOfRange():
		// Outside the range, the catalogue's own text carries the caveat.
		return prose.JoinSentences(describeNumericValue(result), TumourMarkerCaveat)
	default:
		return describeNumericValue(result)
	}
}

// DescribePosition returns a clause such as "within the lab’s range (3.5 to 5.1 mmol/L)". It returns "" for
// biomarker.FlagUnknown and for a qualitative result.
func DescribePosition(measurement biomarker.Measurement, interpretation biomarker.Interpretation) string {
	if interpretation.Flag == biomarker.FlagUnknown || interpretation.IsQualitative {
		return ""
	}
	preposition, bounds := interpretation.Flag.GetPreposition(), biomarker.FormatRange(interpretation.Range, measurement.Unit)
	switch interpretation.RangeSource {
	case biomarker.RangeSourceReport:
		return preposition + " the lab’s range (" + bounds + ")"
	case biomarker.RangeSourceCatalogue:
		return preposition + " Terang’s general range for adults (" + bounds + ")"
	default:
		return "marked " + string(interpretation.Flag) + " by the lab"
	}
}

func describeNumericValue(result *Result) string {
	interpretation := result.Interpretation
	quantity := biomarker.FormatMeasurement(result.Measurement)
	if interpretation.Flag == biomarker.FlagUnknown {
		return prose.JoinSentences("Your result was "+quantity+".", describeMissingFlag(result), describeLaboratoryMark(result))
	}
	position := "Your result of " + quantity + " was " + DescribePosition(result.Measurement, interpretation) + "."
	if interpretation.RangeSource == biomarker.RangeSourceCatalogue {
		position += " We found no range for it on the report."
	}
	switch interpretation.Flag {
	case biomarker.FlagHigh:
		return prose.JoinSentences(position, result.Biomarker.Explanation.High)
	case biomarker.FlagLow:
		return prose.JoinSentences(position, result.Biomarker.Explanation.Low)
	default:
		return position
	}
}

func describeMissingFlag(result *Result) string {
	unit := result.Measurement.Unit
	isUnitAccepted := result.Biomarker.AcceptsUnit(unit)
	switch {
	case !isUnitAccepted && unit == "":
		return "It has no unit, so we can’t compare it with a range or add it to your trends."
	case !isUnitAccepted:
		return "We don’t recognise that unit for this test, so we can’t compare it with a range or add it to your trends."
	case result.Interpretation.Range.IsEmpty():
		return "We found no range for it on the report, and no general range applies."
	default:
		return "That isn’t exact enough to tell whether it is within the range (" +
			biomarker.FormatRange(result.Interpretation.Range, unit) + ")."
	}
}

func describeLaboratoryMark(result *Result) string {
	if result.Interpretation.NeedsAttention && result.Measurement.PrintedFlag != biomarker.PrintedFlagNone {
		return "The lab flagged it, so it is worth asking your doctor about."
	}
	return ""
}

func describeQualitativeValue(result *Result) string {
	interpretation := result.Interpretation
	opening := "Your result was " + quoteText(result.Measurement.ValueText) + "."
	switch {
	case interpretation.Flag == biomarker.FlagUnknown && interpretation.NeedsAttention:
		return opening + " That doesn’t give a clear answer by itself, so ask your doctor whether it needs another look."
	case interpretation.Flag == biomarker.FlagUnknown:
		return opening + " We can’t interpret that wording for this test, but your doctor or the lab can."
	case interpretation.IsPositive:
		return prose.JoinSentences(opening, result.Biomarker.Explanation.High)
	default:
		return prose.JoinSentences(opening, result.Biomarker.Explanation.Low)
	}
}
