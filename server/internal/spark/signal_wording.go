package spark

import (
	"fmt"
	"slices"
	"strings"

	"terang/server/internal/biomarker"
	"terang/server/internal/calendar"
	"terang/server/internal/prose"
	"terang/server/internal/trend"
)

func (d *derivation) composeTitle(f *finding) string {
	present, past := f.composePredicates()
	return "Your " + f.Biomarker.SentenceName + " " + d.selectTense(f.Date, present, past)
}

// composePredicates returns the end of a title for a recent result and for an old one.
func (f *finding) composePredicates() (present, past string) {
	var state string
	switch f.signal {
	case signalCritical:
		return "needs a prompt check", "was far outside the usual range"
	case signalAbnormal:
		return "is one to ask a doctor about", "was flagged"
	case signalOutOfRange:
		state = f.Interpretation.Flag.GetPreposition() + " range"
		if f.hasCrossedBound() {
			return "has moved " + state, "was " + state
		}
	case signalApproaching:
		state = trend.SelectByDirection(f.trend.IsRising(), "rising", "falling") + " within its range"
	case signalDrifting:
		state = trend.SelectByDirection(f.isRising(), "drifting up", "drifting down")
		return "has been " + state, "was " + state
	case signalMoving:
		if f.isRising() {
			return "has gone up", "was higher"
		}
		return "has gone down", "was lower"
	case signalRecovered:
		state = "back in range"
	default:
		return "has been improving", "was improving"
	}
	return "is " + state, "was " + state
}

func (f *finding) isRising() bool {
	return f.trend.GetLatestPoint().Value > f.start.Value
}

// hasCrossedBound is false when the previous value was already outside the newest report's range.
func (f *finding) hasCrossedBound() bool {
	return f.trend != nil && f.previous.Interpretation.Flag == biomarker.FlagNormal &&
		f.Interpretation.Range.ClassifyValue(f.previous.Value) == biomarker.FlagNormal
}

// describeSignal returns the sentences that follow a title, which has named the biomarker.
func (f *finding) describeSignal() string {
	switch f.signal {
	case signalCritical:
		return "It was " + formatReading(f.Reading) + "."
	case signalAbnormal:
		return f.describeAbnormalResult()
	case signalOutOfRange:
		return prose.JoinSentences("It was "+formatReading(f.Reading)+", "+describePosition(f.Reading)+".",
			f.describeEarlierResult())
	}
	movement, position := "It "+f.trend.DescribeMovementSince(f.start), describePosition(f.Reading)
	switch {
	case f.signal == signalRecovered:
		return movement + ", " + position + "."
	case f.signal == signalImproving:
		return movement + f.trend.DescribeRate() + ". That was " + position + "."
	case f.signal == signalDrifting:
		movement += fmt.Sprintf(", step by step over %d reports", len(f.listPointsSinceStart()))
	case f.signal == signalApproaching:
		movement += f.trend.DescribeRate()
	case calendar.CountDays(f.start.Date, f.Date) < trend.EarlySignDays:
		movement += ", which is only an early sign"
	}
	if f.start.Interpretation.Flag == biomarker.FlagNormal {
		position = "still " + position
	}
	return movement + ". That was " + position + "."
}

func (f *finding) describeAbnormalResult() string {
	const advice = " A doctor can tell you what that means for you, and whether to repeat the test."
	if f.Measurement.Value != nil {
		return "It was " + formatReading(f.Reading) + ", which the report shows as outside the expected result." + advice
	}
	return "It read “" + biomarker.FormatMeasurement(f.Measurement) + "” on " + calendar.FormatDate(f.Date) + "." + advice
}

func (f *finding) describeEarlierResult() string {
	switch {
	case f.trend == nil:
		return ""
	case f.start != f.previous:
		return fmt.Sprintf("It has %s steadily from %s.",
			trend.SelectByDirection(f.isRising(), "risen", "fallen"), f.trend.FormatPoint(f.start))
	case f.trend.ComputeChangeSince(f.start).Difference == 0:
		return "That is the same as on " + calendar.FormatDate(f.start.Date) + "."
	default:
		return fmt.Sprintf("That is %s from %s.", trend.SelectByDirection(f.isRising(), "up", "down"),
			f.trend.FormatPoint(f.start))
	}
}

// describeOthers names the findings that share the insight of first.
func describeOthers(first *finding, others []*finding) string {
	var sentences []string
	for _, group := range groupFindings(others, (*finding).summarizeSignal) {
		predicate := group[0].summarizeSignal()
		if predicate == first.summarizeSignal() {
			predicate += " too"
		}
		if complement, found := strings.CutPrefix(predicate, "was "); found {
			predicate = prose.SelectForm(len(group), "was ", "were ") + complement
		}
		sentences = append(sentences, "Your "+joinNames(group)+" "+predicate+".")
	}
	return prose.JoinSentences(sentences...)
}

// summarizeSignal returns a singular predicate for a finding that does not lead its insight.
func (f *finding) summarizeSignal() string {
	switch f.signal {
	case signalAbnormal:
		return "was flagged"
	case signalOutOfRange:
		return "was " + f.Interpretation.Flag.GetPreposition() + " range"
	case signalRecovered:
		return "came back into range"
	case signalImproving:
		return "improved"
	case signalApproaching:
		return trend.SelectByDirection(f.trend.IsRising(), "rose", "fell") + " within range"
	default:
		return trend.SelectByDirection(f.isRising(), "rose", "fell") + " within range"
	}
}

func composeQuestion(group []*finding) string {
	first := group[0]
	switch {
	case slices.ContainsFunc(group[1:], func(f *finding) bool { return f.signal == first.signal }):
		return "How are my " + first.Biomarker.Panel.SentenceName + " results?"
	case first.trend != nil:
		return "How has my " + first.Biomarker.SentenceName + " changed?"
	default:
		return "What does my " + first.Biomarker.SentenceName + " result mean?"
	}
}
