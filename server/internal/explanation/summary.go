package explanation

import (
	"cmp"
	"strconv"

	"terang/server/internal/biomarker"
	"terang/server/internal/prose"
)

const (
	// maxSummaryItemCount is the longest list that one sentence of a summary holds.
	maxSummaryItemCount = 4
	emptyReportText     = "This report has no results to explain."
)

// Summary describes one report. It is in the past tense, since a report may be years old, and it names
// neither a sensitive test nor a line that is not interpreted.
type Summary struct {
	Text string
	// Headline has at most two sentences.
	Headline string
}

// Summarize states what stands out in report, what is in range and what is left out.
func Summarize(report Report) Summary {
	o := buildOverview(report)
	text := joinSentences(
		o.describeCriticalResults(),
		o.describeUnconfirmedCriticalValue(),
		o.describeAdverseWords(),
		o.describeOutOfRangeResults(),
		o.describeLaboratoryFlags(),
		o.adviseOnNotableResults(),
		o.describeSensitiveResults(),
		o.describeWrittenParts(),
		o.describeBenignResults(),
		o.describeInRangeResults(),
		o.describeUnflaggedResults(),
		o.describeUnconfirmedResults(),
		o.describeUninterpretedLines(),
	)
	return Summary{Text: cmp.Or(text, emptyReportText), Headline: cmp.Or(o.composeHeadline(), emptyReportText)}
}

func (o *overview) describeCriticalResults() string {
	count := len(o.critical)
	if count == 0 {
		return ""
	}
	pronoun := prose.SelectForm(count, "it", "them")
	return "Your " + joinResults(o.critical, count, formatNameAndValue) + " " + selectPastVerb(count) +
		" far outside the usual range. Check " + pronoun + " against the report and, if no doctor has seen " +
		pronoun + ", contact one today."
}

func (o *overview) describeUnconfirmedCriticalValue() string {
	if !o.hasUnconfirmedCriticalValue {
		return ""
	}
	return "A result that you haven’t confirmed may be far outside the usual range, so please check it now."
}

// describeAdverseWords names every such result, because words cannot be ranked as numbers are.
func (o *overview) describeAdverseWords() string {
	if len(o.adverseWords) == 0 {
		return ""
	}
	return prose.Capitalize(joinResults(o.adverseWords, len(o.adverseWords), func(result *Result) string {
		return "your " + formatName(result) + " came back as " + quoteText(result.Measurement.ValueText)
	})) + "."
}

func (o *overview) describeOutOfRangeResults() string {
	high := describePosition(o.high, maxSummaryItemCount, formatNameAndValue)
	low := describePosition(o.low, maxSummaryItemCount, formatNameAndValue)
	return joinSentences(high, low)
}

func (o *overview) describeLaboratoryFlags() string {
	if len(o.laboratoryFlagged) == 0 {
		return ""
	}
	return "The lab flagged your " + joinResults(o.laboratoryFlagged, maxSummaryItemCount, formatNameAndValue) + "."
}

func (o *overview) adviseOnNotableResults() string {
	count := len(o.listNotableResults())
	switch {
	case count == 0:
		return ""
	case len(o.critical) > 0:
		return "Mention " + prose.SelectForm(count, "this", "these") + " to the doctor too."
	default:
		return prose.SelectForm(count, "This is", "These are") + " worth going over with your doctor, who knows your full history."
	}
}

func (o *overview) describeSensitiveResults() string {
	if len(o.sensitive) == 0 {
		return ""
	}
	return "There is a result to discuss with a doctor, under " + o.sensitive[0].Biomarker.Panel.Name + "."
}

func (o *overview) describeWrittenParts() string {
	switch {
	case o.HasWrittenFindings && o.HasFollowUp:
		return "This report has written findings and advice on what to do next. Go over both with your doctor, " +
			"who can tell you what they mean for you."
	case o.HasFollowUp:
		return "This report includes advice on what to do next, which is worth going over with your doctor."
	case o.HasWrittenFindings:
		return "This report has written findings. We explain the medical terms, and your doctor can tell you " +
			"what they mean for you."
	default:
		return ""
	}
}

func (o *overview) describeBenignResults() string {
	if len(o.benign) == 0 {
		return ""
	}
	return "Your " + joinResults(o.benign, maxSummaryItemCount, formatName) + " " + selectPastVerb(len(o.benign)) +
		" outside the range, in the direction that isn’t usually a concern."
}

func (o *overview) describeInRangeResults() string {
	if len(o.inRange) == 0 {
		return ""
	}
	if !o.allowsReassurance() {
		return prose.FormatCount(len(o.inRange), "result was", "results were") + " within range."
	}
	panelNames := o.listPanelsInRange()
	if len(panelNames) == 0 || (len(panelNames) == 1 && o.isEveryResultInRange()) {
		return o.composeInRangeClause() + "."
	}
	panelNames = panelNames[:min(len(panelNames), maxSummaryItemCount)]
	return o.composeInRangeClause() + ", including your " + prose.JoinList(panelNames) + " results."
}

// composeInRangeClause returns a sentence without its full stop. It requires allowsReassurance.
func (o *overview) composeInRangeClause() string {
	count := len(o.inRange)
	if first := o.inRange[0]; count == 1 && !first.Biomarker.IsSensitive {
		if !first.isNumeric() {
			return "Your " + formatName(first) + " came back as " + quoteText(first.Measurement.ValueText) + ", a usual result"
		}
		return "Your " + formatName(first) + " was within range"
	}
	subject := prose.FormatCount(count, "result", "results")
	switch {
	case count == 1 || o.unflaggedCount > 0:
	case !o.isEveryResultInRange():
		subject = "The other " + subject
	case o.uninterpretedCount > 0:
		subject = "The " + subject + " that we could interpret"
	case count == 2:
		subject = "Both results"
	default:
		subject = "All " + subject
	}
	return subject + " " + selectPastVerb(count) + " within range"
}

func (o *overview) isEveryResultInRange() bool {
	return len(o.inRange) == len(o.Results)-o.uninterpretedCount
}

func (o *overview) describeUnflaggedResults() string {
	if o.unflaggedCount == 0 {
		return ""
	}
	return "We couldn’t compare " + prose.FormatCount(o.unflaggedCount, "result", "results") + " with a range."
}

func (o *overview) describeUnconfirmedResults() string {
	if o.unconfirmedCount == 0 {
		return ""
	}
	return "We’ve left out " + prose.FormatCount(o.unconfirmedCount, "result", "results") + " until you check " +
		prose.SelectForm(o.unconfirmedCount, "it", "them") + " against the original."
}

func (o *overview) describeUninterpretedLines() string {
	count, flaggedCount := o.uninterpretedCount, o.flaggedUninterpretedCount
	if count == 0 {
		return ""
	}
	sentence := prose.FormatCount(count, "line was", "lines were") + " not interpreted"
	if flaggedCount == 0 {
		return sentence + "."
	}
	pronoun := prose.SelectForm(flaggedCount, "it", "them")
	flaggedLines := pronoun
	if flaggedCount < count {
		flaggedLines = strconv.Itoa(flaggedCount) + " of them"
	}
	return sentence + ", and the report shows " + flaggedLines + " as out of range, so ask your doctor about " + pronoun + "."
}

// describePosition states that results, which share one flag, were above or below their range.
func describePosition(results []*Result, maxItemCount int, format func(*Result) string) string {
	if len(results) == 0 {
		return ""
	}
	return "Your " + joinResults(results, maxItemCount, format) + " " + selectPastVerb(len(results)) + " " +
		prepositionsByFlag[results[0].Interpretation.Flag] + " the reference range."
}

// joinResults lists results in at most maxItemCount items, of which the last counts any that do not fit.
func joinResults(results []*Result, maxItemCount int, format func(*Result) string) string {
	namedCount := len(results)
	if namedCount > maxItemCount {
		namedCount = maxItemCount - 1
	}
	items := make([]string, 0, maxItemCount)
	for _, result := range results[:namedCount] {
		items = append(items, format(result))
	}
	if otherCount := len(results) - namedCount; otherCount > 0 {
		items = append(items, strconv.Itoa(otherCount)+" other results")
	}
	return prose.JoinList(items)
}

func formatName(result *Result) string {
	return result.Biomarker.SentenceName
}

func formatNameAndValue(result *Result) string {
	return formatName(result) + " (" + biomarker.FormatMeasurement(result.Measurement) + ")"
}

func selectPastVerb(count int) string {
	return prose.SelectForm(count, "was", "were")
}
