package spark

import (
	"fmt"
	"math"
	"slices"
	"time"

	"terang/server/internal/citation"
	"terang/server/internal/metric"
	"terang/server/internal/prose"
	"terang/server/internal/report"
	"terang/server/internal/trend"
)

// Two changes are set side by side only when both are clear.
const (
	minimumContextBiomarkerPercent = 5
	minimumContextMetricPercent    = 10
)

// lifestyleCodes holds the biomarkers that are commonly discussed together with sleep and activity.
var lifestyleCodes = []string{
	"hba1c", "glucose_fasting", "triglycerides", "hdl_cholesterol", "ldl_cholesterol",
	"systolic_blood_pressure", "diastolic_blood_pressure", "weight", "bmi", "waist_circumference",
}

// contextMetrics is in order of preference.
var contextMetrics = []metric.Key{metric.Steps, metric.ActiveMinutes, metric.SleepMinutes}

// rateSuffixes follows a daily average in a sentence.
var rateSuffixes = map[metric.Key]string{
	metric.Steps: "a day", metric.ActiveMinutes: "of activity a day", metric.SleepMinutes: "of sleep a night",
}

// ReportContext holds the wearable averages of the days before a report.
type ReportContext struct {
	Date     time.Time
	Averages []metric.Average
}

// FindContextDates returns the dates of the last two reports with a lifestyle-related biomarker.
func FindContextDates(history *report.History) (earlier, later time.Time, found bool) {
	for _, interpreted := range history.Reports {
		isRelevant := interpreted.Date != nil && slices.ContainsFunc(interpreted.Results, func(result report.Result) bool {
			return slices.Contains(lifestyleCodes, result.BiomarkerCode)
		})
		if isRelevant && later.IsZero() {
			later = *interpreted.Date
		} else if isRelevant && interpreted.Date.Before(later) {
			return *interpreted.Date, later, true
		}
	}
	return time.Time{}, time.Time{}, false
}

// addWearableContext sets one biomarker's change beside a change in sleep or activity: in an insight of
// its own for a biomarker that no insight mentions, or else in the insight that the biomarker leads.
func (d *derivation) addWearableContext(insights []Insight) []Insight {
	earlier, later, found := d.findChangedAverages()
	if !found {
		return insights
	}
	candidates := slices.DeleteFunc(slices.Clone(d.findings), func(f *finding) bool { return !d.hasChangedBetweenContexts(f) })
	slices.SortStableFunc(candidates, compareLatestChanges)
	if index := slices.IndexFunc(candidates, func(f *finding) bool { return !f.isUsed }); index >= 0 {
		return append(insights, d.composeWearableContext(candidates[index], earlier, later))
	}
	for index, insight := range insights {
		leadIndex := slices.IndexFunc(candidates, func(f *finding) bool { return f.trend == insight.Trend })
		if leadIndex >= 0 {
			insights[index].Body += " " + describeAverages(earlier, later)
			insights[index].Evidence = append(insights[index].Evidence, citation.CiteMetric(later.Definition, later.Window.End))
			break
		}
	}
	return insights
}

func (d *derivation) composeWearableContext(f *finding, earlier, later metric.Average) Insight {
	f.isUsed = true
	evidence := append(f.citeReadings(), citation.CiteMetric(later.Definition, later.Window.End))
	title := fmt.Sprintf("Your %s %s while your %s %s",
		f.Biomarker.SentenceName, trend.SelectByDirection(f.isRising(), "rose", "fell"),
		later.Definition.SentenceName, trend.SelectByDirection(later.Value > earlier.Value, "went up", "went down"))
	movement := "It " + f.trend.DescribeMovementSince(f.previous) + "."
	return Insight{
		Kind:         KindTrend,
		Title:        d.selectTense(f.Date, title, title),
		Body:         prose.JoinSentences(movement, d.confirmInRange(f), describeAverages(earlier, later)),
		Question:     composeQuestion([]*finding{f}),
		Evidence:     evidence,
		EvidenceDate: f.Date,
		Source:       d.getSource(later.Definition.SourceTopic),
		Trend:        f.trend,
		Key:          buildKey("wearable_context", evidence),
		score:        scoreWearableContext,
	}
}

func describeAverages(earlier, later metric.Average) string {
	definition := later.Definition
	return fmt.Sprintf("You averaged %s %s in the %d days before the previous test, and %s before this one. "+
		"The two changes happened together, but one may not explain the other.",
		definition.FormatQuantity(earlier.Value), rateSuffixes[definition.Key], metric.ContextDays,
		definition.FormatQuantity(later.Value))
}

func (d *derivation) hasChangedBetweenContexts(f *finding) bool {
	return f.trend != nil && f.signal != signalCritical && slices.Contains(lifestyleCodes, f.Biomarker.Code) &&
		f.Date.Equal(d.LaterContext.Date) && f.previous.Date.Equal(d.EarlierContext.Date) &&
		math.Abs(f.computePercentSince(f.previous)) >= minimumContextBiomarkerPercent
}

// findChangedAverages compares only averages from one provider, since devices count differently.
func (d *derivation) findChangedAverages() (earlier, later metric.Average, found bool) {
	for _, key := range contextMetrics {
		earlier, hasEarlier := d.EarlierContext.findAverage(key)
		later, hasLater := d.LaterContext.findAverage(key)
		if hasEarlier && hasLater && earlier.Provider == later.Provider &&
			100*math.Abs(later.Value-earlier.Value) > minimumContextMetricPercent*earlier.Value {
			return earlier, later, true
		}
	}
	return metric.Average{}, metric.Average{}, false
}

func (c ReportContext) findAverage(key metric.Key) (metric.Average, bool) {
	for _, average := range c.Averages {
		if average.Definition.Key == key {
			return average, true
		}
	}
	return metric.Average{}, false
}
