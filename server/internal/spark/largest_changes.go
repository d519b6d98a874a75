package spark

import (
	"cmp"
	"math"
	"slices"

	"terang/server/internal/biomarker"
)

const (
	maximumChangeCount = 3
	// A large change exceeds both limits. The second excludes small counts, such as basophils, whose
	// percentages swing widely.
	minimumChangePercent       = 10
	minimumChangeRangeFraction = 0.2
)

// composeLargestChanges returns at most one insight, on the newest results that no other insight mentions.
func (d *derivation) composeLargestChanges() []Insight {
	if len(d.findings) == 0 {
		return nil
	}
	date := slices.MaxFunc(d.findings, func(a, b *finding) int { return a.Date.Compare(b.Date) }).Date
	var changed []*finding
	subject := "The largest changes"
	for _, f := range d.findings {
		switch {
		case !f.Date.Equal(date) || !f.hasLargeChange():
		case f.isUsed || f.Biomarker.IsSensitive || f.Biomarker.IsTumourMarker:
			subject = "Other changes"
		default:
			changed = append(changed, f)
		}
	}
	if len(changed) == 0 {
		return nil
	}
	slices.SortStableFunc(changed, compareLatestChanges)

	insight := Insight{
		Kind:         KindTrend,
		Title:        subject + d.selectTense(date, " in your latest report", ""),
		Question:     changesQuestion,
		EvidenceDate: date,
		Source:       d.getSource(biomarker.TopicLabResults),
		Trend:        changed[0].trend,
		score:        scoreLargestChanges,
	}
	for _, f := range changed[:min(len(changed), maximumChangeCount)] {
		f.isUsed = true
		insight.Body = joinSentences(insight.Body, f.describeLatestChange(changed[0]))
		insight.Evidence = append(insight.Evidence, f.citeReadings()...)
	}
	insight.Key = buildKey("largest_changes", insight.Evidence)
	return []Insight{insight}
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
	if f.trend == nil || math.Abs(f.computePercentSince(f.previous)) < minimumChangePercent {
		return false
	}
	width, _ := computeWidth(f.Interpretation.Range)
	return math.Abs(f.trend.ComputeChangeSince(f.previous).Difference) >= minimumChangeRangeFraction*width
}

// compareLatestChanges sorts the largest relative change first.
func compareLatestChanges(a, b *finding) int {
	return cmp.Compare(math.Abs(b.computePercentSince(b.previous)), math.Abs(a.computePercentSince(a.previous)))
}
