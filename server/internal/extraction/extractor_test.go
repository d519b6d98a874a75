package extraction

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"terang/server/internal/extraction/pagefixture"
)

func TestReportIsReadyWhenEveryResultIsInterpreted(t *testing.T) {
	assert.Equal(t, StatusReady, extractText("Age: 45    Tel: 6123 4567"+sodiumRow+"Page 1 of 1").Status)
}

func TestReportIsPartialWithAnUninterpretedResult(t *testing.T) {
	report := extractText(sodiumRow + "Haptoglobin    0.8    g/L    0.3-2.0")
	assert.Equal(t, StatusPartial, report.Status)
	assert.Equal(t, "?Haptoglobin 0.8 g/L [0.3,2]", describeRows(report)[1])
}

func TestOtherDocumentsAreNotReports(t *testing.T) {
	for kind, text := range map[string]string{
		"bill": `
			TAX INVOICE
			HbA1c        25.00
			Vitamin D    60.00
			Subtotal     85.00`,
		"prescription": `
			PRESCRIPTION
			Calcium 500 mg tablet, take one daily
			Folic Acid    5 mg    OM`,
		"leaflet": `
			Know your numbers
			Total cholesterol    < 5.2 mmol/L
			If your blood pressure is 140/90 mmHg or higher you should see a doctor.`,
		"appointment": `
			MRI Brain
			Please do not eat for four hours before the scan.`,
		"minutes": `
			Summary
			The committee approved the budget.`,
	} {
		assert.Equal(t, Report{Status: StatusFailed, ErrorCode: ErrorCodeNotAReport}, extractText(text), kind)
	}
}

func TestDocumentWithoutTextIsUnreadable(t *testing.T) {
	assert.Equal(t, ErrorCodeUnreadableDocument, extractText("").ErrorCode)
}

func TestPhotoWithoutLegibleWordsIsUnreadable(t *testing.T) {
	assert.Equal(t, ErrorCodeUnreadablePhoto, extractRecognizedText("ee wali¿ ~ SNAe¿ 1").ErrorCode)
}

func TestNoRowHoldsThePatientsName(t *testing.T) {
	assertRows(t, "Name: Rahim Kassim"+sodiumRow+"Rahim Kassim    1.5    g/L    1-2", "sodium 140 mmol/L [135,145]")
}

func TestRowLocatesItsLineOnThePage(t *testing.T) {
	pages := pagefixture.BuildPages("Cover<page>" + sodiumRow)
	row := getExtractor().ExtractReport(pages).Rows[0]
	words := pages[1].Words
	expected := words[0].ImageBox.Union(words[len(words)-1].ImageBox)
	assert.Equal(t, 2, row.PageNumber)
	assert.InDeltaSlice(t, []float64{expected.X, expected.Y, expected.Width, expected.Height},
		[]float64{row.BoundingBox.X, row.BoundingBox.Y, row.BoundingBox.Width, row.BoundingBox.Height}, 1e-9)
}

func TestRowKeepsThePrintedNameAndPrecision(t *testing.T) {
	row := extractText("S. Potassium 钾 :    4.10    mmol/L").Rows[0]
	assert.Equal(t, "S. Potassium", row.RawName)
	assert.Equal(t, 2, row.Measurement.Decimals)
}

const screeningPanel = `
	Name: EXAMPLE MEMBER    DOB: 01/05/1973    Sex: Male    Collected: 19/07/2025 08:59
	Test                          S.I. Units      Ref. Range    Conv. Units    Ref. Range
	LIPID PROFILE
	Total Cholesterol    总胆固醇    5.10 mmol/L     (<5.20)       197 mg/dL      (<201)
	HDL Cholesterol      胆固醇      1.56 mmol/L     (>1.00)       60 mg/dL       (>39)
	Alanine Transaminase           25 U/L          (<41)
	(ALT)
	Haptoglobin                    0.8 g/L         (0.3-2.0)
	Urine Protein                  Negative
	Goals in diabetes are an LDL Cholesterol < 2.6 mmol/L and a blood pressure below 130/80 mmHg.
`

func FuzzExtractReport(f *testing.F) {
	for _, seed := range []string{
		screeningPanel, ultrasoundReport, "BP 120/80 (<130/85)", "Sodium\nResult\n140\nRef 135-145",
		"Test  2024  2025\nUrea  4  5  mmol/L", "Na  140  mmol/L        K  4  mmol/L\nCl  99  mmol/L         Ca  2  mmol/L",
	} {
		f.Add(seed, true)
		f.Add(seed, false)
	}
	f.Fuzz(func(t *testing.T, text string, isRecognized bool) {
		extract := extractText
		if isRecognized {
			extract = extractRecognizedText
		}
		report := extract(text)
		require.Equal(t, report.Status == StatusFailed, report.ErrorCode != "")
		for _, row := range report.Rows {
			require.NotEmpty(t, row.RawName)
			require.Equal(t, row.Measurement.Value == nil, row.Measurement.ValueText != "")
		}
	})
}

// BenchmarkExtractReport puts ever more words on one page, so a constant ns/word shows linear time.
func BenchmarkExtractReport(b *testing.B) {
	for _, panelCount := range []int{5, 50, 500} {
		for _, isRecognized := range []bool{false, true} {
			pages := pagefixture.BuildPages(strings.Repeat(screeningPanel, panelCount))
			pages[0].IsRecognized = isRecognized
			wordCount, extractor := len(pages[0].Words), getExtractor()
			b.Run(fmt.Sprintf("words=%d/ocr=%t", wordCount, isRecognized), func(b *testing.B) {
				for b.Loop() {
					extractor.ExtractReport(pages)
				}
				b.ReportMetric(float64(b.Elapsed().Nanoseconds())/float64(b.N*wordCount), "ns/word")
			})
		}
	}
}
