package explanation

import (
	"cmp"
	"slices"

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
	text := prose.JoinSentences(
		o.describeCriticalResults(),
		o.describeUnconfirmedCriticalValue(),
		o.describeQualitativeResults(),
		o.describeOutOfRangeResults(),
		o.describeLaboratoryFlags(),
		o.adviseOnNotableResults(),
		o.describeSensitiveResults(),
		o.describeWrittenParts(),
		o.describeFlaggedLines(),
		o.describeUnconfirmedResults(),
		o.describeBenignResults(),
		o.describeInRangeResults(),
		o.describeUnflaggedResults(),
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

// describeQualitativeResults names every such result, because they cannot be ranked by deviation.
func (o *overview) describeQualitativeResults() string {
	if len(o.qualitative) == 0 {
		return ""
	}
	return prose.Capitalize(joinResults(o.qualitative, len(o.qualitative), func(result *Result) string {
		if result.Measurement.IsNumeric() {
			return "your " + formatNameAndValue(result) + " was outside the reference range"
		}
		return "your " + formatName(result) + " came back as " + quoteText(result.Measurement.ValueText)
	})) + "."
}

func (o *overview) describeOutOfRangeResults() string {
	switch {
	case len(o.high) == 0 && len(o.low) == 0:
		return ""
	case len(o.high) == 0 || len(o.low) == 0:
		return composePositionClause(slices.Concat(o.high, o.low), maxSummaryItemCount, formatNameAndValue) + "."
	default:
		return composePositionClause(o.high, maxSummaryItemCount, formatNameAndValue) + ", and your " +
			joinResults(o.low, maxSummaryItemCount, formatNameAndValue) + " " + selectPastVerb(len(o.low)) + " below it."
	}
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
		return prose.SelectForm(count, "This is", "These are") +
			" worth going over with your doctor, who knows your full history."
	}
}

func (o *overview) describeSensitiveResults() string {
	if len(o.sensitive) == 0 {
		return ""
	}
	return "There is a result to discuss with a doctor, under " + o.sensitive[0].Biomarker.Panel.Name + "."
}

func (o *overview) describeWrittenParts() string {
	parts := o.joinWrittenParts()
	switch {
	case parts == "":
		return ""
	case len(o.critical)+len(o.sensitive)+len(o.listNotableResults()) > 0:
		// An earlier sentence already refers the member to a doctor.
		return "The report also has " + parts + "."
	case o.HasFollowUp:
		return "This report has " + parts + ". It is worth going over with your doctor, who can arrange any next step."
	default:
		return "This report has " + parts + ". We explain the medical terms, and your doctor can tell you what they mean for you."
	}
}

func (o *overview) joinWrittenParts() string {
	var parts []string
	if o.HasWrittenFindings {
		parts = append(parts, "written findings")
	}
	if o.HasFollowUp {
		parts = append(parts, "advice on what to do next")
	}
	return prose.JoinList(parts)
}

func (o *overview) describeBenignResults() string {
	if len(o.benign) == 0 {
		return ""
	}
	clause := composePositionClause(o.benign, maxSummaryItemCount, formatName)
	if hasMixedFlags(o.benign) {
		return clause + ", each in the direction that isn’t usually a concern."
	}
	return clause + ", which isn’t usually a concern."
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
		if !first.Measurement.IsNumeric() {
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

func (o *overview) describeFlaggedLines() string {
	if o.flaggedUninterpretedCount == 0 {
		return ""
	}
	return "The report shows " + prose.FormatCount(o.flaggedUninterpretedCount, "out-of-range line", "out-of-range lines") +
		" that we couldn’t interpret, so ask your doctor about " + prose.SelectForm(o.flaggedUninterpretedCount, "it.", "them.")
}

func (o *overview) describeUninterpretedLines() string {
	switch count := o.uninterpretedCount - o.flaggedUninterpretedCount; {
	case count == 0:
		return ""
	case o.flaggedUninterpretedCount > 0:
		return prose.FormatCount(count, "other line was", "other lines were") + " not interpreted."
	default:
		return prose.FormatCount(count, "line was", "lines were") + " not interpreted."
	}
}
