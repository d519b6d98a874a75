package spark

import (
	"strings"

	"terang/server/internal/biomarker"
	"terang/server/internal/calendar"
	"terang/server/internal/citation"
	"terang/server/internal/explanation"
	"terang/server/internal/report"
)

// composeFollowUp returns at most one insight, on the newest report that advises a next step. It does not
// quote the advice, which may name a sensitive test.
func (d *derivation) composeFollowUp() []Insight {
	for _, interpreted := range d.History.Reports {
		date := interpreted.Date
		if len(interpreted.Narrative.FollowUps) == 0 || date == nil || explanation.IsOutdated(*date, d.Today) {
			continue
		}
		topic := biomarker.TopicLabResults
		if interpreted.Type == report.TypeRadiology {
			topic = biomarker.TopicRadiologyReport
		}
		evidence := []citation.Citation{citation.CiteReport(interpreted)}
		return []Insight{{
			Kind:  KindAttention,
			Title: "A report " + d.selectTense(*date, "suggests a next step", "suggested a next step"),
			Body: "Your " + strings.ToLower(interpreted.Type.GetName()) + " of " + calendar.FormatDate(*date) +
				" includes advice on what to do next. If you haven’t gone over it with your doctor yet, it is worth doing.",
			Question:     doctorQuestion,
			Evidence:     evidence,
			EvidenceDate: *date,
			Source:       d.getSource(topic),
			Key:          buildKey("follow_up", evidence),
			score:        scoreFollowUp,
		}}
	}
	return nil
}
