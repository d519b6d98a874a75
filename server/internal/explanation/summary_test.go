package explanation_test

import (
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"terang/server/internal/biomarker"
	"terang/server/internal/explanation"
	"terang/server/internal/extraction"
	"terang/server/internal/report"
	fixture "terang/server/test/reportfixture"
)

var (
	inRangeRows = []report.Row{
		fixture.NewRow("creatinine", 80, "umol/L", fixture.WithRange(60, 110)),
		fixture.NewRow("urea", 5, "mmol/L", fixture.WithRange(2.8, 7.7)),
		fixture.NewRow("ast", 20, "U/L", fixture.WithHighBound(40)),
		fixture.NewRow("ggt", 20, "U/L", fixture.WithHighBound(60)),
	}
	highLDL              = fixture.NewRow("ldl_cholesterol", 4.1, "mmol/L", fixture.WithHighBound(3.3))
	highHDL              = fixture.NewRow("hdl_cholesterol", 2.1, "mmol/L", fixture.WithRange(1, 1.6))
	lowHaemoglobin       = fixture.NewRow("haemoglobin", 11.5, "g/dL", fixture.WithRange(12, 16))
	criticalPotassium    = fixture.NewRow("potassium", 6.8, "mmol/L", fixture.WithRange(3.5, 5.1))
	reactiveHBsAg        = fixture.NewTextRow("hbsag", "Reactive", "")
	reactiveHIV          = fixture.NewTextRow("hiv_ag_ab", "Reactive", "")
	unknownUnitSodium    = fixture.NewRow("sodium", 140, "furlongs")
	unconfirmedALT       = fixture.NewRow("alt", 99, "U/L", fixture.WithHighBound(41), fixture.WithPendingReview())
	uninterpretedLine    = fixture.NewRow("", 12, "U/L")
	flaggedLine          = fixture.NewRow("", 12, "U/L", fixture.WithPrintedFlag(biomarker.PrintedFlagHigh))
	reassurancePattern   = regexp.MustCompile(`All \d|Both|The other|including your`)
	sentenceCountPattern = regexp.MustCompile(`\.( |$)`)
)

func summarizeWithInRangeRows(t *testing.T, rows ...report.Row) explanation.Summary {
	t.Helper()
	return interpretRows(t, slices.Concat(rows, inRangeRows)...).Summarize()
}

func TestSummaryOfInRangeReportNamesItsPanels(t *testing.T) {
	assert.Equal(t, explanation.Summary{
		Text:     "All 4 results were within range, including your kidney and liver results.",
		Headline: "All 4 results were within range.",
	}, summarizeWithInRangeRows(t))
}

func TestSummaryLeadsWithOutOfRangeResults(t *testing.T) {
	assert.Equal(t, explanation.Summary{
		Text: "Your LDL cholesterol (4.1 mmol/L) was above the reference range, and your haemoglobin (11.5 g/dL) was below it. " +
			"These are worth going over with your doctor, who knows your full history. " +
			"The other 4 results were within range, including your kidney and liver results. 1 line was not interpreted.",
		Headline: "Your LDL cholesterol and haemoglobin were outside the reference range. The other 4 results were within range.",
	}, summarizeWithInRangeRows(t, lowHaemoglobin, highLDL, uninterpretedLine))
}

func TestSummaryKeepsTheResultsFurthestOutOfRangeInShortenedList(t *testing.T) {
	summary := interpretRows(t,
		fixture.NewRow("ast", 41, "U/L", fixture.WithHighBound(40)),
		fixture.NewRow("ggt", 61, "U/L", fixture.WithHighBound(60)),
		highLDL,
		fixture.NewRow("alt", 400, "U/L", fixture.WithHighBound(41)),
	).Summarize()
	assert.Equal(t, "Your ALT, LDL cholesterol and 2 other results were above the reference range.", summary.Headline)
}

func TestSummaryGivesBenignDeviationNoAttentionWording(t *testing.T) {
	summary := summarizeWithInRangeRows(t, highHDL)
	assert.Contains(t, summary.Text, "Your HDL cholesterol was above the reference range, which isn’t usually a concern.")
	assert.NotContains(t, summary.Text+summary.Headline, "doctor")
}

func TestSummaryOpensWithCriticalResult(t *testing.T) {
	summary := summarizeWithInRangeRows(t, highLDL, criticalPotassium)
	assert.Regexp(t, `^Your potassium \(6.8 mmol/L\) was far outside the usual range\. .*contact one today\.`, summary.Text)
	assert.Regexp(t, `^Your potassium was far outside the usual range.*today`, summary.Headline)
}

func TestSummaryOmitsTheNameAndValueOfUnconfirmedResult(t *testing.T) {
	assert.Equal(t, explanation.Summary{
		Text:     "We’ve left out 1 result until you check it against the original. 4 results were within range.",
		Headline: "Please check 1 result that we may have misread.",
	}, summarizeWithInRangeRows(t, unconfirmedALT))
}

func TestSummaryUrgesReviewOfUnconfirmedCriticalResult(t *testing.T) {
	summary := summarizeWithInRangeRows(t, fixture.NewRow("potassium", 8, "mmol/L", fixture.WithPendingReview()))
	assert.Equal(t, "A result that you haven’t confirmed may be far outside the usual range, so please check it now.",
		summary.Headline)
}

func TestSummaryDoesNotReassureOverRowThatNeedsCaution(t *testing.T) {
	for name, row := range map[string]report.Row{
		"adverse qualitative result": reactiveHBsAg,
		"equivocal result":           fixture.NewTextRow("anti_hcv", "Equivocal", ""),
		"sensitive result":           reactiveHIV,
		"critical result":            criticalPotassium,
		"unconfirmed row":            unconfirmedALT,
		"flagged line":               flaggedLine,
		"out-of-range line":          fixture.NewRow("", 12, "U/L", fixture.WithHighBound(10)),
		"serology index":             fixture.NewRow("hbsag", 250, "S/CO", fixture.WithHighBound(1)),
	} {
		summary := summarizeWithInRangeRows(t, row)
		assert.NotRegexp(t, reassurancePattern, summary.Text, name)
		assert.NotRegexp(t, `^4 results`, summary.Text, name)
		assert.NotContains(t, summary.Headline, "within range", name)
	}
}

func TestSummaryDoesNotReassureOverFollowUp(t *testing.T) {
	interpreted := interpretRows(t, inRangeRows...)
	interpreted.Narrative.FollowUps = []extraction.Passage{{Text: "Repeat the CT in 6 months.", PageNumber: 1}}
	summary := interpreted.Summarize()
	assert.NotRegexp(t, reassurancePattern, summary.Text)
	assert.Equal(t, "The report has advice on what to do next, to go over with your doctor.", summary.Headline)
}

func TestSummaryOfProseReportRefersToADoctorOnce(t *testing.T) {
	passages := []extraction.Passage{{Text: "Mild fatty liver.", PageNumber: 1}}
	for _, narrative := range []report.Narrative{{Impressions: passages}, {Findings: passages, FollowUps: passages}} {
		for _, rows := range [][]report.Row{nil, {highLDL}} {
			interpreted := interpretRows(t, rows...)
			interpreted.Narrative = narrative
			summary := interpreted.Summarize()
			assert.Equal(t, 1, strings.Count(summary.Text, "doctor"), summary.Text)
			assert.Equal(t, 1, strings.Count(summary.Headline, "written findings"), summary.Headline)
		}
	}
}

func TestHeadlineRefersToAdverseSensitiveResultWithoutItsName(t *testing.T) {
	assert.Equal(t, "This report has a result to discuss with a doctor.", summarizeWithInRangeRows(t, reactiveHIV).Headline)
}

func TestSummaryDoesNotNameNormalSensitiveResult(t *testing.T) {
	summary := interpretRows(t, fixture.NewTextRow("hiv_ag_ab", "Non-reactive", "")).Summarize()
	assert.Equal(t, explanation.Summary{Text: "1 result was within range.", Headline: "1 result was within range."}, summary)
}

func TestSummaryDoesNotPresentTumourMarkersAsStrength(t *testing.T) {
	summary := summarizeWithInRangeRows(t,
		fixture.NewRow("cea", 1, "ng/mL", fixture.WithHighBound(5)), fixture.NewRow("afp", 2, "ng/mL", fixture.WithHighBound(7)))
	assert.Equal(t, "All 6 results were within range, including your kidney and liver results.", summary.Text)
}

func TestSummaryIsWellFormedForEveryCombinationOfResults(t *testing.T) {
	candidates := []report.Row{
		inRangeRows[0], inRangeRows[1], highLDL, highHDL, lowHaemoglobin, criticalPotassium, reactiveHBsAg, reactiveHIV,
		unknownUnitSodium, unconfirmedALT, uninterpretedLine, flaggedLine,
	}
	for mask := range 1 << len(candidates) {
		var rows []report.Row
		for index, row := range candidates {
			if mask&(1<<index) != 0 {
				rows = append(rows, row)
			}
		}
		summary := interpretRows(t, rows...).Summarize()
		require.Contains(t, []int{1, 2}, len(sentenceCountPattern.FindAllString(summary.Headline, -1)), summary.Headline)
		require.True(t, strings.HasSuffix(summary.Text, "."), summary.Text)
		for _, forbidden := range []string{"HIV", "ALT", "  ", " 0 ", " 1 results", " 1 other results"} {
			require.NotContains(t, " "+summary.Text+" "+summary.Headline, forbidden)
		}
	}
}
