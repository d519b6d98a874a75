package trend

import (
	"cmp"
	"fmt"
	"math"
	"slices"

	"terang/server/internal/biomarker"
	"terang/server/internal/calendar"
	"terang/server/internal/prose"
)

// maximumStatedPercentPerYear keeps out rates that read as impossible, such as a fall of 107% a year.
const maximumStatedPercentPerYear = 100

var rangePositions = map[biomarker.Flag]string{
	biomarker.FlagLow:    " (below range)",
	biomarker.FlagNormal: " (within range)",
	biomarker.FlagHigh:   " (above range)",
}

// Describe states the trend in one sentence. Its numbers come from ListFittedPoints and LaterReading.
func (t Trend) Describe() string {
	sentence := "Your " + t.Biomarker.SentenceName + " " + t.composePredicate()
	if later := t.LaterReading; later != nil {
		sentence += fmt.Sprintf("; a newer result, %s on %s, cannot be charted",
			biomarker.FormatMeasurement(later.Measurement), calendar.FormatDate(later.Date))
	}
	return sentence + "."
}

// composePredicate avoids "rose" and "fell" for a stable trend, unless its last step deserves them.
func (t Trend) composePredicate() string {
	fitted, latest, position := t.ListFittedPoints(), t.GetLatestPoint(), t.DescribeLatestPosition()
	if t.Label != LabelStable || t.IsEarlySign || t.FindDrift() != nil {
		return t.DescribeMovementSince(fitted[0]) + position + t.DescribeRate()
	}
	startDate := calendar.FormatDate(fitted[0].Date)
	previous, _ := t.FindPreviousPoint()
	if t.IsLastStepLarge() || previous.Interpretation.Flag != latest.Interpretation.Flag {
		return fmt.Sprintf("%s%s, though it has been stable overall since %s", t.DescribeMovementSince(previous), position, startDate)
	}
	compareValues := func(a, b Point) int { return cmp.Compare(a.Value, b.Value) }
	lowest, highest := t.FormatValue(slices.MinFunc(fitted, compareValues)), t.FormatValue(slices.MaxFunc(fitted, compareValues))
	if lowest == highest {
		return fmt.Sprintf("was %s%s, unchanged since %s", t.FormatPoint(latest), position, startDate)
	}
	return fmt.Sprintf("was %s%s and has been stable since %s, between %s and %s", t.FormatPoint(latest), position, startDate, lowest, highest)
}

// DescribeMissingTrend replaces Describe for a biomarker that has results, but no point.
func DescribeMissingTrend(marker *biomarker.Biomarker) string {
	return "None of your " + marker.SentenceName + " results can be charted yet."
}

// DescribeMovementSince writes a predicate such as "rose from 2.6 mmol/L on 5 Mar 2024 to 3.2 mmol/L
// on 5 Mar 2026". start is one of Points.
func (t Trend) DescribeMovementSince(start Point) string {
	latest := t.GetLatestPoint()
	difference := t.ComputeChangeSince(start).Difference
	switch {
	case start.Reading == latest.Reading:
		return "was " + t.FormatPoint(latest)
	case start.Date.Equal(latest.Date):
		return fmt.Sprintf("was measured as both %s and %s", t.FormatValue(start), t.FormatPoint(latest))
	case difference == 0:
		return fmt.Sprintf("was %s and again on %s", t.FormatPoint(start), calendar.FormatDate(latest.Date))
	default:
		return fmt.Sprintf("%s from %s to %s",
			SelectByDirection(difference > 0, "rose", "fell"), t.FormatPoint(start), t.FormatPoint(latest))
	}
}

// DescribeLatestPosition writes the latest point's flag, as in " (above range)", or "" when it is unknown.
func (t Trend) DescribeLatestPosition() string {
	return rangePositions[t.GetLatestPoint().Interpretation.Flag]
}

// DescribeRate writes the clause, with its leading punctuation, that follows the movement over
// ListFittedPoints: ", about 11% a year".
func (t Trend) DescribeRate() string {
	switch {
	case !t.hasRequiredReports():
		return fmt.Sprintf("; a trend needs %d reports", RequiredReportCount)
	case t.Label == LabelNone:
		return "; a trend needs results from different dates"
	case t.IsEarlySign:
		return ", which is only an early sign after " + prose.FormatCount(t.countFittedDays(), "day", "days")
	case t.Label == LabelStable && t.FindDrift() != nil:
		return fmt.Sprintf(", a slow drift, though under %d%% a year counts as stable", stablePercentPerYear)
	case t.Label == LabelStable:
		return fmt.Sprintf(", which counts as stable at under %d%% a year overall", stablePercentPerYear)
	default:
		return t.describeYearlyRate()
	}
}

func (t Trend) describeYearlyRate() string {
	previous, _ := t.FindPreviousPoint()
	rate := fmt.Sprintf("about %.0f%% a year", math.Abs(*t.PercentPerYear))
	if math.Round(math.Abs(*t.PercentPerYear)) >= maximumStatedPercentPerYear {
		rate = "a steep change"
	}
	switch {
	case *t.PercentPerYear*t.ComputeChangeSince(t.ListFittedPoints()[0]).Difference <= 0:
		return fmt.Sprintf(", though with the results in between the trend is %s, %s",
			SelectByDirection(t.IsRising(), "upwards", "downwards"), rate)
	case *t.PercentPerYear*t.ComputeChangeSince(previous).Difference < 0:
		return fmt.Sprintf(", %s overall, though it %s at the last test", rate, SelectByDirection(t.IsRising(), "fell", "rose"))
	default:
		return ", " + rate
	}
}

// SelectByDirection returns risingText when isRising, and fallingText otherwise.
func SelectByDirection(isRising bool, risingText, fallingText string) string {
	if isRising {
		return risingText
	}
	return fallingText
}
