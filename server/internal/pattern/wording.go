package pattern

import (
	"fmt"

	"terang/server/internal/calendar"
	"terang/server/internal/metric"
	"terang/server/internal/prose"
)

// FormatTitle names the comparison's two metrics.
func (c Comparison) FormatTitle() string {
	return fmt.Sprintf("A link between your %s and %s",
		metric.GetDefinition(c.Predictor).SentenceName, metric.GetDefinition(c.Outcome).SentenceName)
}

// FormatQuestion returns the question that the comparison answers.
func (c Comparison) FormatQuestion() string {
	return fmt.Sprintf("Does my %s affect my %s?",
		metric.GetDefinition(c.Predictor).SentenceName, metric.GetDefinition(c.Outcome).SentenceName)
}

// FormatTendency states a passed result as "… tends to … when …", without a full stop.
func (r Result) FormatTendency() string {
	higher, lower := "higher", "lower"
	if r.Comparison.Outcome == metric.SleepMinutes {
		higher, lower = "longer", "shorter"
	}
	adjective := lower
	if r.Matching.Average > r.Other.Average {
		adjective = higher
	}
	outcome := metric.GetDefinition(r.Comparison.Outcome)
	return fmt.Sprintf("Your %s tends to be %s when %s", outcome.SentenceName, adjective, r.Comparison.Clause)
}

// FormatEvidence follows FormatTendency with both groups' averages and day counts.
func (r Result) FormatEvidence() string {
	outcome := metric.GetDefinition(r.Comparison.Outcome)
	return fmt.Sprintf(
		"Up to %s, it averaged %s on %d such days and %s on %d others. Other things may play a part too.",
		calendar.FormatDate(r.LatestDate),
		outcome.FormatQuantity(r.Matching.Average), r.Matching.DayCount,
		outcome.FormatQuantity(r.Other.Average), r.Other.DayCount)
}

// Describe states the pattern with its evidence, or why the data shows none.
func (r Result) Describe() string {
	outcome := metric.GetDefinition(r.Comparison.Outcome).SentenceName
	predictor := metric.GetDefinition(r.Comparison.Predictor).SentenceName
	dayCount := r.Matching.DayCount + r.Other.DayCount
	period := fmt.Sprintf("Over %d days up to %s", dayCount, calendar.FormatDate(r.LatestDate))
	switch r.Status {
	case StatusTooFewDays:
		return fmt.Sprintf("Comparing your %s with your %s takes %d days with both recorded, and you have %s so far.",
			predictor, outcome, RequiredDayCount, prose.FormatCount(dayCount, "day", "days"))
	case StatusGroupTooSmall:
		return fmt.Sprintf("To compare your %s, it takes %d days when %s and %d other days. %s, you had %d and %d.",
			outcome, RequiredGroupDayCount, r.Comparison.Clause, RequiredGroupDayCount,
			period, r.Matching.DayCount, r.Other.DayCount)
	case StatusDifferenceTooSmall:
		return fmt.Sprintf("%s, your %s looks about the same when %s as on other days.",
			period, outcome, r.Comparison.Clause)
	case StatusNotSignificant:
		return fmt.Sprintf("%s, your %s shows no clear pattern when %s: the difference could be everyday variation.",
			period, outcome, r.Comparison.Clause)
	default:
		return r.FormatTendency() + ". " + r.FormatEvidence()
	}
}
