package trend

import (
	"fmt"
	"math"
	"slices"

	"terang/server/internal/biomarker"
	"terang/server/internal/calendar"
	"terang/server/internal/prose"
)

// maximumStatedPercentPerYear keeps out rates that read as impossible, such as a fall of 107% a year.
const maximumStatedPercentPerYear = 100

// Describe states the trend in one sentence. Its numbers come from ListFittedPoints and LaterReading.
func (t Trend) Describe() string {
	subject, first := "Your "+t.Biomarker.SentenceName, t.ListFittedPoints()[0]
	if len(t.Points) > len(t.ListFittedPoints()) {
		subject = "In recent tests, your " + t.Biomarker.SentenceName
	}
	switch later := t.LaterReading; {
	case later != nil:
		return fmt.Sprintf("%s was %s on %s%s, which can’t be charted; before that, it %s.",
			subject, biomarker.FormatMeasurement(later.Measurement), calendar.FormatDate(later.Date),
			describeFlag(later.Interpretation.Flag), t.DescribeMovementSince(first))
	case t.Label == LabelStable && !t.IsEarlySign:
		return subject + " " + t.describeStableTrend() + "."
	default:
		return subject + " " + t.DescribeMovementWithFlag(first) + t.DescribeRate() + "."
	}
}

// describeStableTrend avoids "rose" and "fell", unless a drift or the last step deserves them.
func (t Trend) describeStableTrend() string {
	fitted, latest := t.ListFittedPoints(), t.GetLatestPoint()
	if drift := t.FindGradualDrift(); drift != nil {
		start := drift[max(0, len(drift)-len(fitted))]
		return fmt.Sprintf("%s, a gradual drift, though under %d%% a year overall counts as stable",
			t.DescribeMovementWithFlag(start), stablePercentPerYear)
	}
	previous, _ := t.FindPreviousPoint()
	lastStep, startDate := t.DescribeMovementWithFlag(previous), calendar.FormatDate(fitted[0].Date)
	switch {
	case !t.IsLastStepLarge() && previous.Interpretation.Flag == latest.Interpretation.Flag:
		return fmt.Sprintf("was %s%s%s", t.FormatPoint(latest), describeFlag(latest.Interpretation.Flag), t.describeSpread())
	case latest.Interpretation.NeedsAttention && t.IsLastStepAdverse():
		return lastStep + ", which is worth attention even though the trend since " + startDate + " counts as stable"
	default:
		return lastStep + ", with no overall trend since " + startDate
	}
}

// describeSpread writes the clause on the lowest and highest fitted points of a stable trend.
func (t Trend) describeSpread() string {
	fitted := t.ListFittedPoints()
	startDate := calendar.FormatDate(fitted[0].Date)
	lowest, highest := slices.MinFunc(fitted, CompareValues), slices.MaxFunc(fitted, CompareValues)
	lowestText, highestText := t.FormatValue(lowest), t.FormatValue(highest)
	switch {
	case lowestText == highestText:
		return ", unchanged since " + startDate
	case lowest.GetSeverity() != highest.GetSeverity():
		return fmt.Sprintf(" and has varied between %s and %s since %s, with no overall trend",
			lowestText, highestText, startDate)
	default:
		return fmt.Sprintf(" and has been stable since %s, between %s and %s", startDate, lowestText, highestText)
	}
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

// DescribeMovementWithFlag is DescribeMovementSince followed by the latest point's flag.
func (t Trend) DescribeMovementWithFlag(start Point) string {
	return t.DescribeMovementSince(start) + describeFlag(t.GetLatestPoint().Interpretation.Flag)
}

// describeFlag writes " (above range)", or "" for biomarker.FlagUnknown.
func describeFlag(flag biomarker.Flag) string {
	if flag == biomarker.FlagUnknown {
		return ""
	}
	return " (" + flag.GetPreposition() + " range)"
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
	case t.Label == LabelStable:
		return ""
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
