package spark_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"

	"terang/server/internal/spark"
	"terang/server/test/reportfixture"
)

func TestEachSignalHasItsKindAndWording(t *testing.T) {
	for expectedTitle, testCase := range map[string]struct {
		values       yearlyValues
		expectedKind spark.Kind
		expectedBody string
	}{
		"Your potassium needs a prompt check": {yearlyValues{"potassium": {6.8}}, spark.KindAttention,
			"It was 6.8 mmol/L on 5 Mar 2026. This value is far outside the usual range."},
		"Your LDL cholesterol is above range": {yearlyValues{"ldl_cholesterol": {190, 160}}, spark.KindAttention,
			"It was 160 mg/dL on 5 Mar 2026, above the lab’s range (up to 130 mg/dL). " +
				"That is down from 190 mg/dL on 5 Mar 2025."},
		"Your HbA1c has moved above range": {yearlyValues{"hba1c": {5.5, 5.7, 6, 6.2}}, spark.KindAttention,
			"It has risen steadily from 5.5% on 5 Mar 2023."},
		"Your LDL cholesterol is rising within its range": {yearlyValues{"ldl_cholesterol": {100, 112, 125}}, spark.KindAttention,
			"It rose from 100 mg/dL on 5 Mar 2024 to 125 mg/dL on 5 Mar 2026, about 11% a year. That was still within"},
		"Your HbA1c has been drifting up": {yearlyValues{"hba1c": {5.3, 5.5, 5.7, 5.9}}, spark.KindAttention,
			"to 5.9% on 5 Mar 2026, step by step over 4 reports."},
		"Your haemoglobin has gone down": {yearlyValues{"haemoglobin": {14.2, 13.2, 12.2}}, spark.KindTrend,
			"It fell from 14.2 g/dL on 5 Mar 2024 to 12.2 g/dL on 5 Mar 2026."},
		"Your ALT is back in range": {yearlyValues{"alt": {72, 35}}, spark.KindStrength,
			"It fell from 72 U/L on 5 Mar 2025 to 35 U/L on 5 Mar 2026, within the lab’s range (up to 50 U/L)."},
		"Your LDL cholesterol has been improving": {yearlyValues{"ldl_cholesterol": {125, 112, 100}}, spark.KindTrend,
			"about 11% a year. That was within"},
		"Your kidney results have stayed in range": {yearlyValues{"creatinine": {80, 82, 81}, "urea": {5, 5.1, 5}},
			spark.KindStrength,
			"Your creatinine and urea were within range on 5 Mar 2026. That makes 3 reports in a row, going back to 5 Mar 2024."},
		"The largest changes in your latest report": {yearlyValues{"ferritin": {250, 150}, "tsh": {1, 2}}, spark.KindTrend,
			"Your TSH rose from 1 mIU/L on 5 Mar 2025 to 2 mIU/L on 5 Mar 2026. " +
				"Your ferritin went from 250 to 150 µg/L. The newer results were within range."},
	} {
		t.Run(expectedTitle, func(t *testing.T) {
			insight := requireOneInsight(t, deriveInsights(t, testCase.values))

			assert.Equal(t, expectedTitle, insight.Title)
			assert.Equal(t, testCase.expectedKind, insight.Kind)
			assert.Contains(t, insight.Body, testCase.expectedBody)
		})
	}
}

func TestBenignDeviationGetsNoAttention(t *testing.T) {
	assert.Empty(t, deriveInsights(t, nil, reportfixture.NewRow("hdl_cholesterol", 2.4, "mmol/L",
		reportfixture.WithRange(1, 1.6))))
}

func TestDefaultRangeIsNamedAsOurs(t *testing.T) {
	insight := requireOneInsight(t, deriveInsights(t, nil, reportfixture.NewRow("ldl_cholesterol", 4.2, "mmol/L")))

	assert.Contains(t, insight.Body, "above Terang’s general range")
}

func TestAdverseQualitativeResultIsQuoted(t *testing.T) {
	insight := requireOneInsight(t, deriveInsights(t, nil, reportfixture.NewTextRow("hbsag", "Reactive", "")))

	assert.Contains(t, insight.Body, "It read “Reactive” on 5 Mar 2026.")
}

func TestSensitiveResultIsNeverNamed(t *testing.T) {
	insight := requireOneInsight(t, deriveInsights(t, nil,
		reportfixture.NewTextRow("hiv_ag_ab", "Reactive", ""), reportfixture.NewTextRow("syphilis_antibody", "Reactive", "")))

	assert.Equal(t, "A result to discuss with a doctor", insight.Title)
	shown := fmt.Sprint(insight.Body, insight.Question, insight.Source, insight.Trend, insight.Evidence[0].Label,
		insight.Evidence[1].Label)
	assert.NotRegexp(t, `(?i)hiv|syphilis|reactive|infection`, shown)
}

func TestSensitiveEvidenceHasNoValue(t *testing.T) {
	insight := requireOneInsight(t, deriveInsights(t, nil, reportfixture.NewTextRow("hiv_ag_ab", "Reactive", "")))

	assert.Nil(t, insight.Evidence[0].PrintedQuantity)
}

func TestEvidenceCarriesThePrintedValue(t *testing.T) {
	insight := requireOneInsight(t, deriveInsights(t, yearlyValues{"ldl_cholesterol": {160}}))

	assert.Equal(t, "160 mg/dL", *insight.Evidence[0].PrintedQuantity)
}

func TestAdverseTumourMarkerCarriesItsCaveat(t *testing.T) {
	assert.Contains(t, requireOneInsight(t, deriveInsights(t, yearlyValues{"cea": {7}})).Body, "cannot confirm or rule out")
}

func TestOldResultIsDatedInItsTitle(t *testing.T) {
	profile := buildProfile(t, yearlyValues{"ldl_cholesterol": {160}}.buildReports()...)
	for ageDays, expectedTitle := range map[int]string{
		180: "Your LDL cholesterol is above range",
		181: "Your LDL cholesterol was above range in March 2026",
	} {
		profile.Today = latestDate.AddDate(0, 0, ageDays)

		assert.Equal(t, expectedTitle, requireOneInsight(t, spark.DeriveInsights(profile)).Title)
	}
}

func TestNewerComparatorResultSupersedesAnAdverseNumber(t *testing.T) {
	const unit = "mL/min/1.73m2"
	profile := buildProfile(t,
		reportfixture.NewReport(latestDate.AddDate(-1, 0, 0),
			reportfixture.NewRow("egfr", 55, unit, reportfixture.WithLowBound(60))),
		reportfixture.NewReport(latestDate, reportfixture.NewTextRow("egfr", ">90", unit, reportfixture.WithLowBound(60))))

	assert.Empty(t, spark.DeriveInsights(profile))
}

func TestAdverseResultIsNotHiddenByAnotherOfTheSameDate(t *testing.T) {
	reports := append(yearlyValues{"potassium": {4, 6.8}}.buildReports(), yearlyValues{"potassium": {4.2}}.buildReports()...)

	assert.Contains(t, requireOneInsight(t, spark.DeriveInsights(buildProfile(t, reports...))).Body, "6.8 mmol/L")
}

func TestFamilyHistoryAndRisingMarkerGiveOneInsight(t *testing.T) {
	profile := buildProfile(t, yearlyValues{"hba1c": {5.4, 5.5, 5.6}}.buildReports()...)
	profile.FamilyLinks = linkParent(t, "T2DM")

	insight := requireOneInsight(t, spark.DeriveInsights(profile))

	assert.Contains(t, insight.Body, "You’ve noted diabetes in a parent, so this is one to explore with your doctor.")
	assert.Equal(t, "Family history · Diabetes", insight.Evidence[len(insight.Evidence)-1].Label)
}

func TestFamilyHistoryNamesItsBiomarkerWhenAnotherLeadsThePanel(t *testing.T) {
	profile := buildProfile(t, yearlyValues{"triglycerides": {400}, "ldl_cholesterol": {100, 120}}.buildReports()...)
	profile.FamilyLinks = linkParent(t, "stroke")

	assert.Contains(t, requireOneInsight(t, spark.DeriveInsights(profile)).Body,
		"stroke in a parent, so your LDL cholesterol is one to explore")
}

func TestChangeOverWeeksIsCalledAnEarlySign(t *testing.T) {
	reports := yearlyValues{"ldl_cholesterol": {100, 101, 102}}.buildReports()
	for index := range reports {
		reports[index].Date = new(latestDate.AddDate(0, 0, -7*index))
	}

	body := requireOneInsight(t, spark.DeriveInsights(buildProfile(t, reports...))).Body

	assert.Contains(t, body, "to 102 mg/dL on 5 Mar 2026, which is only an early sign after 14 days.")
}

func TestFamilyHistoryAloneGivesNoInsight(t *testing.T) {
	profile := buildProfile(t, yearlyValues{"hba1c": {5.4, 5.3}}.buildReports()...)
	profile.FamilyLinks = linkParent(t, "diabetes")

	assert.Empty(t, spark.DeriveInsights(profile))
}

func TestOneLargeStepIsNotCalledASteadyRise(t *testing.T) {
	insight := requireOneInsight(t, deriveInsights(t, yearlyValues{"alt": {20, 21, 22, 140}}))

	assert.Contains(t, insight.Body, "That is up from 22 U/L on 5 Mar 2025.")
}
