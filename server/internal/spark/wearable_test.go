package spark_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"terang/server/internal/metric"
	"terang/server/internal/pattern"
	"terang/server/internal/spark"
)

func buildStepContext(date time.Time, provider metric.Provider, steps float64) spark.ReportContext {
	return spark.ReportContext{Date: date, Averages: []metric.Average{
		{Definition: metric.GetDefinition(metric.Steps), Provider: provider, Value: steps},
	}}
}

func deriveWithSteps(t *testing.T, values yearlyValues, laterProvider metric.Provider, laterSteps float64) spark.Insight {
	t.Helper()
	profile := buildProfile(t, values.buildReports()...)
	earlierDate, laterDate, _ := spark.FindContextDates(profile.History)
	profile.EarlierContext = buildStepContext(earlierDate, metric.Oura, 9000)
	profile.LaterContext = buildStepContext(laterDate, laterProvider, laterSteps)
	return requireOneInsight(t, spark.DeriveInsights(profile))
}

func TestBiomarkerChangeIsSetBesideTheChangeInSteps(t *testing.T) {
	insight := deriveWithSteps(t, yearlyValues{"triglycerides": {100, 130}}, metric.Oura, 6500)

	assert.Equal(t, "Your triglyceride level rose while your step count went down", insight.Title)
	assert.Regexp(t, `9,000.*6,500.*happened together`, insight.Body)
}

func TestWearableContextJoinsTheInsightThatTheBiomarkerLeads(t *testing.T) {
	insight := deriveWithSteps(t, yearlyValues{"triglycerides": {100, 180}}, metric.Oura, 6500)

	assert.Equal(t, spark.KindAttention, insight.Kind)
	assert.Contains(t, insight.Body, "happened together")
}

func TestWearableContextNeedsAChangeOfOverTenPercent(t *testing.T) {
	assert.NotContains(t, deriveWithSteps(t, yearlyValues{"triglycerides": {100, 180}}, metric.Oura, 8100).Body, "step")
}

func TestWearableContextNeverComparesTwoProviders(t *testing.T) {
	assert.NotContains(t, deriveWithSteps(t, yearlyValues{"triglycerides": {100, 180}}, metric.Fitbit, 6500).Body, "step")
}

func derivePattern(t *testing.T, comparison pattern.Comparison, matchingAverage float64) spark.Insight {
	t.Helper()
	profile := buildProfile(t)
	profile.Patterns = []pattern.Result{{
		Comparison: comparison, Status: pattern.StatusPassed, LatestDate: today,
		Matching: pattern.Group{Average: matchingAverage, DayCount: 30}, Other: pattern.Group{Average: 62, DayCount: 50},
	}}
	return requireOneInsight(t, spark.DeriveInsights(profile))
}

func TestPatternKeyChangesOnlyWithItsDirection(t *testing.T) {
	comparison := pattern.ListComparisons()[0]

	assert.Equal(t, derivePattern(t, comparison, 56).Key, derivePattern(t, comparison, 57).Key)
	assert.NotEqual(t, derivePattern(t, comparison, 56).Key, derivePattern(t, comparison, 68).Key)
}

func TestEveryPatternHasASource(t *testing.T) {
	for _, comparison := range pattern.ListComparisons() {
		assert.NotEmpty(t, derivePattern(t, comparison, 56).Source.URL, comparison.SourceTopic)
	}
}
