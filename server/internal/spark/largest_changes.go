package spark

import (
	"cmp"
	"math"
	"slices"

	"terang/server/internal/biomarker"
	"terang/server/internal/prose"
)

const (
	maximumChangeCount = 3
	// minimumChangeRangeFraction excludes small counts, such as basophils, whose percentages swing widely.
	minimumChangeRangeFraction = 0.2
)

// composeLargestChanges returns at most one insight, on the newest results that no other insight mentions.
func (d *derivation) composeLargestChanges() []Insight {
	if len(d.findings) == 0 {
		return nil
	}
	date := slices.MaxFunc(d.findings, func(a, b *finding) int { return a.Date.Compare(b.Date) }).Date
	var changed []*finding
	singular, plural := "The largest change", "The largest changes"
	for _, f := range d.findings {
		switch {
		case !f.Date.Equal(date) || !f.hasLargeChange():
		case f.isUsed || f.Biomarker.IsSensitive || f.Biomarker.IsTumourMarker:
			singular, plural = "Another change", "Other changes"
		default:
			changed = append(changed, f)
		}
	}
	if len(changed) == 0 {
		return nil
	}
	slices.SortStableFunc(changed, compareLatestChanges)
	changed = changed[:min(len(changed), maximumChangeCount)]
	return []Insight{d.composeChanges(prose.SelectForm(len(changed), singular, plural), changed)}
}

func (d *derivation) composeChanges(subject string, changed []*finding) Insight {
	date := changed[0].Date
	insight := Insight{
		Kind:         KindTrend,
		Title:        subject + d.selectTense(date, " in your latest report", ""),
		Question:     changesQuestion,
		EvidenceDate: date,
		Source:       d.getSource(biomarker.TopicLabResults),
		Trend:        changed[0].trend,
		score:        scoreLargestChanges,
	}
	for _, f := range changed {
		f.isUsed = true
		insight.Body = prose.JoinSentences(insight.Body, f.describeLatestChange(changed[0]))
		insight.Evidence = append(insight.Evidence, f.citeReadings()...)
	}
	insight.Body = prose.JoinSentences(insight.Body, d.confirmInRange(changed...))
	insight.Key = buildKey("largest_changes", insight.Evidence)
	return insight
}

// describeLatestChange leaves out the dates when the sentence on first has given them.
func (f *finding) describeLatestChange(first *finding) string {
	subject := "Your " + f.Biomarker.SentenceName + " "
	if f == first || !f.previous.Date.Equal(first.previous.Date) {
		return subject + f.trend.DescribeMovementSince(f.previous) + "."
	}
	return subject + "went from " + f.trend.FormatValue(f.previous) + " to " + biomarker.FormatMeasurement(f.Measurement) + "."
}

func (f *finding) hasLargeChange() bool {
	if f.trend == nil || !f.trend.IsLastStepLarge() {
		return false
	}
	width, _ := f.Interpretation.Range.ComputeWidth()
	return math.Abs(f.trend.ComputeChangeSince(f.previous).Difference) >= minimumChangeRangeFraction*width
}

// compareLatestChanges sorts the largest relative change first.
func compareLatestChanges(a, b *finding) int {
	return cmp.Compare(math.Abs(b.computePercentSince(b.previous)), math.Abs(a.computePercentSince(a.previous)))
}
