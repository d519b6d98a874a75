package explanation

import (
	"slices"
	"strings"

	"terang/server/internal/prose"
)

const (
	maxHeadlineSentenceCount = 2
	maxHeadlineItemCount     = 3
)

// composeHeadline keeps the most important sentences. Each candidate is one sentence or empty.
func (o *overview) composeHeadline() string {
	sentences := []string{
		o.announceCriticalResults(),
		o.announceSensitiveResults(),
		o.announceNotableResults(),
		o.announceFollowUp(),
		o.describeFlaggedLines(),
		o.announceUnconfirmedResults(),
		o.announceWrittenFindings(),
	}
	if o.allowsReassurance() {
		sentences = append(sentences, o.announceInRangeResults(), o.describeBenignResults(),
			o.describeUninterpretedLines(), o.describeUnflaggedResults())
	}
	sentences = slices.DeleteFunc(sentences, func(sentence string) bool { return sentence == "" })
	return strings.Join(sentences[:min(len(sentences), maxHeadlineSentenceCount)], " ")
}

func (o *overview) announceCriticalResults() string {
	count := len(o.critical)
	if count == 0 {
		return o.describeUnconfirmedCriticalValue()
	}
	return "Your " + joinResults(o.critical, maxHeadlineItemCount, formatName) + " " + selectPastVerb(count) +
		" far outside the usual range, so check the report and, if no doctor has seen it, contact one today."
}

func (o *overview) announceSensitiveResults() string {
	if len(o.sensitive) == 0 {
		return ""
	}
	return "This report has a result to discuss with a doctor."
}

func (o *overview) announceNotableResults() string {
	results := o.listNotableResults()
	switch len(results) {
	case 0:
		return ""
	case len(o.high) + len(o.low):
		return composePositionClause(results, maxHeadlineItemCount, formatName) + "."
	default:
		return "Your " + joinResults(results, maxHeadlineItemCount, formatName) + " " +
			prose.SelectForm(len(results), "result is", "are") + " worth going over with a doctor."
	}
}

func (o *overview) announceFollowUp() string {
	if !o.HasFollowUp {
		return ""
	}
	return "The report has " + o.joinWrittenParts() + ", to go over with your doctor."
}

func (o *overview) announceUnconfirmedResults() string {
	isAlreadyAnnounced := o.hasUnconfirmedCriticalValue && len(o.critical) == 0
	if o.unconfirmedCount == 0 || isAlreadyAnnounced {
		return ""
	}
	return "Please check " + prose.FormatCount(o.unconfirmedCount, "result", "results") + " that we may have misread."
}

func (o *overview) announceWrittenFindings() string {
	if !o.HasWrittenFindings || o.HasFollowUp {
		return ""
	}
	return "Open the report to read its written findings, with the medical terms explained."
}

func (o *overview) announceInRangeResults() string {
	switch {
	case len(o.inRange) == 0:
		return ""
	case len(o.benign) > 0:
		// The preceding sentence leaves the benign results out, so these are not "the other" results.
		return prose.FormatCount(len(o.inRange), "result was", "results were") + " within range."
	default:
		return o.composeInRangeClause() + "."
	}
}
