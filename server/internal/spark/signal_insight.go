package spark

import (
	"cmp"
	"fmt"
	"slices"

	"terang/server/internal/biomarker"
	"terang/server/internal/calendar"
	"terang/server/internal/explanation"
	"terang/server/internal/prose"
)

// maximumMovementCount limits the insights on movement within range, since normal variation alone gives
// about three to a member with 40 biomarkers. Those linked to family history are not counted.
const maximumMovementCount = 2

// groupKey is equal for the findings that share one insight.
type groupKey struct {
	panelCode, biomarkerCode string
	unixDate                 int64
	isPositive, isSensitive  bool
}

func (f *finding) getGroupKey() groupKey {
	if f.signal == signalCritical {
		return groupKey{biomarkerCode: f.Biomarker.Code}
	}
	return groupKey{
		panelCode: f.Biomarker.Panel.Code, unixDate: f.Date.Unix(),
		isPositive: f.signal.isPositive(), isSensitive: f.signal == signalSensitive,
	}
}

// composeSignalInsights returns one insight for each group of findings, led by its highest score.
func (d *derivation) composeSignalInsights() []Insight {
	var signalled []*finding
	for _, f := range d.findings {
		if f.isUsed = f.signal != signalNone; f.isUsed {
			signalled = append(signalled, f)
		}
	}
	slices.SortStableFunc(signalled, func(a, b *finding) int {
		return cmp.Compare(d.discountByAge(b.score, b.Date), d.discountByAge(a.score, a.Date))
	})

	var insights []Insight
	var surplus [][]*finding
	movementCount := 0
	for _, group := range groupFindings(signalled, (*finding).getGroupKey) {
		if group[0].signal.isMovementInRange() && !slices.ContainsFunc(group, (*finding).hasFamilyLink) {
			if movementCount++; movementCount > maximumMovementCount {
				surplus = append(surplus, group)
				continue
			}
		}
		insights = append(insights, d.composeGroup(group))
	}
	switch len(surplus) {
	case 0:
		return insights
	case 1:
		return append(insights, d.composeGroup(surplus[0]))
	default:
		return append(insights, d.composeOtherMovements(slices.Concat(surplus...)))
	}
}

func (d *derivation) composeGroup(group []*finding) Insight {
	first, others := group[0], group[1:]
	if first.signal == signalSensitive {
		return d.composeSensitiveResults(group)
	}
	insight := Insight{
		Kind:         selectKind(group),
		Title:        d.composeTitle(first),
		Body:         prose.JoinSentences(first.describeSignal(), describeOthers(first, others), d.composeCaveats(first)),
		Question:     composeQuestion(group),
		Evidence:     first.citeReadings(),
		EvidenceDate: first.Date,
		Source:       first.Biomarker.Source,
		Trend:        first.trend,
		score:        first.score,
	}
	insight.Evidence = append(insight.Evidence, citeNewestReadings(others)...)
	if slices.ContainsFunc(group, (*finding).hasFamilyLink) && !first.signal.isPositive() && first.signal != signalCritical {
		insight.addFamilyHistory(group)
	}
	insight.Key = buildKey(string(insight.Kind)+"_"+string(first.Interpretation.Flag), insight.Evidence)
	return insight
}

// composeSensitiveResults keeps the test out of every field, the source and the evidence labels included.
func (d *derivation) composeSensitiveResults(group []*finding) Insight {
	date := calendar.FormatDate(group[0].Date)
	body := "Your report of " + date + " has a result to discuss with a doctor. Open it when you have a private moment."
	evidence := citeNewestReadings(group)
	return Insight{
		Kind:         KindAttention,
		Title:        "A result to discuss with a doctor",
		Body:         body,
		Question:     doctorQuestion,
		Evidence:     evidence,
		EvidenceDate: group[0].Date,
		Source:       d.getSource(biomarker.TopicLabResults),
		Key:          buildKey("sensitive", evidence),
		score:        scoreSensitive,
	}
}

func (d *derivation) composeOtherMovements(findings []*finding) Insight {
	date := slices.MaxFunc(findings, func(a, b *finding) int { return a.Date.Compare(b.Date) }).Date
	evidence := citeNewestReadings(findings)
	return Insight{
		Kind:  selectKind(findings),
		Title: fmt.Sprintf("%d other results moved within their ranges", len(findings)),
		Body: fmt.Sprintf("In reports up to %s, your %s moved towards a limit without crossing it. "+
			"Results vary from test to test, so your next report will show whether this continues.",
			calendar.FormatDate(date), joinNames(findings)),
		Question:     changesQuestion,
		Evidence:     evidence,
		EvidenceDate: date,
		Source:       d.getSource(biomarker.TopicLabResults),
		Key:          buildKey("other_movements", evidence),
		score:        scoreOtherMovements,
	}
}

func (d *derivation) composeCaveats(first *finding) string {
	caveats := []string{explanation.ComposeCriticalNotice(first.Interpretation)}
	if first.Biomarker.IsTumourMarker {
		caveats = append(caveats, explanation.TumourMarkerCaveat)
	}
	if explanation.IsOutdated(first.Date, d.Today) {
		caveats = append(caveats, fmt.Sprintf("That was over %d years ago, so it may not reflect your health today.",
			calendar.CountYears(first.Date, d.Today.AddDate(0, 0, -1))))
	}
	return prose.JoinSentences(caveats...)
}

func selectKind(group []*finding) Kind {
	if slices.ContainsFunc(group, func(f *finding) bool { return f.signal.getKind() == KindAttention }) {
		return KindAttention
	}
	return group[0].signal.getKind()
}
