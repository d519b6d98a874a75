package extraction

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

const ultrasoundReport = `
	Patient: LOW MEI LING    NRIC: S1234567D
	ULTRASOUND ABDOMEN
	Clinical history: Follow-up of raised ALT.
	FINDINGS
	The liver shows increased echogenicity. Low density cyst of 1.2 cm
	in the left kidney. No focal lesion is seen in the pancreas or the
	Page 1 of 2
	<page>
	Patient: LOW MEI LING    NRIC: S1234567D
	spleen.
	IMPRESSION
	1. Fatty liver.
	2. Left renal cyst. Suggest repeat ultrasound in 12 months.
	Reported by Dr Example`

func listTexts(passages []Passage) []string {
	var texts []string
	for _, passage := range passages {
		texts = append(texts, passage.Text)
	}
	return texts
}

func TestImagingReportIsReadyWithoutRows(t *testing.T) {
	report := extractText(ultrasoundReport)
	assert.Equal(t, StatusReady, report.Status)
	assert.Empty(t, report.Rows)
}

func TestQuotesEachItemOfTheImpression(t *testing.T) {
	assert.Equal(t,
		[]Passage{{Text: "Fatty liver.", PageNumber: 2}, {Text: "Left renal cyst. Suggest repeat ultrasound in 12 months.", PageNumber: 2}},
		extractText(ultrasoundReport).Impressions)
}

func TestQuotesOnlyTheSentenceThatAdvisesFollowUp(t *testing.T) {
	assert.Equal(t, []string{"Suggest repeat ultrasound in 12 months."}, listTexts(extractText(ultrasoundReport).FollowUps))
}

func TestContinuesFindingsPastPageHeadersAndFooters(t *testing.T) {
	assert.Equal(t, []string{
		"The liver shows increased echogenicity. Low density cyst of 1.2 cm in the left kidney. " +
			"No focal lesion is seen in the pancreas or the spleen.",
	}, listTexts(extractText(ultrasoundReport).Findings))
}

func TestNegatedAdviceIsNoFollowUp(t *testing.T) {
	assert.Empty(t, extractText("Conclusion: Simple renal cyst. No follow-up is required.").FollowUps)
}

func TestQuotesTextUnderAnExaminationTitleAsFindings(t *testing.T) {
	report := extractText("CHEST X-RAY\nThe heart size is normal. The lungs are clear.")
	assert.Equal(t, []string{"The heart size is normal. The lungs are clear."}, listTexts(report.Findings))
}

func TestQuotesEveryItemOfAnAdviceSection(t *testing.T) {
	report := extractText(`
		SUMMARY
		Your cholesterol is mildly raised.
		RECOMMENDATIONS
		- Walk for 30 minutes on most days.
		- Repeat the lipid panel in 6 months.
		Yours sincerely`)
	assert.Equal(t, []string{"Walk for 30 minutes on most days.", "Repeat the lipid panel in 6 months."}, listTexts(report.FollowUps))
}

func TestReadsTablesAndImagingProseFromOneFile(t *testing.T) {
	report := extractText(sodiumRow + `
		Comment: Recommend a repeat test if the specimen is haemolysed.
		CHEST X-RAY
		Comment: No active lung lesion.`)
	assert.Equal(t, []string{"sodium 140 mmol/L [135,145]"}, describeRows(report))
	assert.Equal(t, []string{"No active lung lesion."}, listTexts(report.Impressions))
	assert.Empty(t, report.FollowUps)
}

func TestMasksIdentifiersInPassages(t *testing.T) {
	for text, expected := range map[string]string{
		"Low Mei Ling has a fatty liver.":             "[name] has a fatty liver.",
		"Discussed the cyst with Mdm Rahim.":          "Discussed the cyst with [name].",
		"Cyst, as in the scan of S1234567D.":          "Cyst, as in the scan of [removed].",
		"Cyst. Phoned 9123 4567 and +65 6123 4567.":   "Cyst. Phoned [removed] and [removed].",
		"Cyst. Sent to member@example.com today.":     "Cyst. Sent to [removed] today.",
		"Cyst. Blk 1 Example Ave 3 #04-12, S 560001.": "Cyst. [removed].",
	} {
		assert.Equal(t, []string{expected}, listTexts(extractText("Name: LOW MEI LING\nImpression: "+text).Impressions))
	}
}

func TestQuotesTheOutcomeBesideAnExamination(t *testing.T) {
	assert.Equal(t, []string{"Resting ECG Normal sinus rhythm"}, listTexts(extractText("Resting ECG    Normal sinus rhythm").Findings))
}

func TestQuotesAnItemOfPureAdviceOnlyAsFollowUp(t *testing.T) {
	report := extractText("IMPRESSION\n1. Liver lesion.\n2. Recommend MRI in 3 months.")
	assert.Equal(t, []string{"Liver lesion."}, listTexts(report.Impressions))
	assert.Equal(t, []string{"Recommend MRI in 3 months."}, listTexts(report.FollowUps))
}
