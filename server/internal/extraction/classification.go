package extraction

import (
	"slices"

	"terang/server/internal/document"
	"terang/server/internal/extraction/layout"
	"terang/server/internal/extraction/narrative"
	"terang/server/internal/extraction/notation"
	"terang/server/internal/extraction/vocabulary"
)

const (
	// minKeywordCount is the number of different keywords that identifies a kind of document.
	minKeywordCount = 2
	// minLegibleWordCount is the least text from which a document's kind can be judged.
	minLegibleWordCount = 5
	// minLegibleShare is the fraction of words that OCR reads with certainty in a sharp photo of any document.
	minLegibleShare = 0.6
	// minLegibleWordLength excludes the fragments that OCR makes of texture and noise.
	minLegibleWordLength = 4
)

// isMedicalReport rejects documents without content, and bills, prescriptions and leaflets that only name tests.
func isMedicalReport(report Report, pages []layout.Page) bool {
	if slices.ContainsFunc(report.Rows, isLaboratoryResult) {
		return true
	}
	// A check-up letter may mention tablets or an appointment, so each impression offsets one keyword.
	if countKeywords(pages, lexicon.NonReportWords)-len(report.Impressions) >= minKeywordCount {
		return false
	}
	hasMeasurement := slices.ContainsFunc(report.Rows, func(row Row) bool { return row.BiomarkerCode != "" || row.Measurement.Unit != "" })
	hasResultTable := len(report.Rows) > 0 && countKeywords(pages, lexicon.ReportWords) >= minKeywordCount
	hasFindings := slices.ContainsFunc(report.Findings, func(finding Passage) bool { return narrative.IsClinicalText(finding.Text) })
	return hasMeasurement || hasResultTable || hasFindings || len(report.Impressions) > 0
}

// isLaboratoryResult reports whether row has a range, a word or a concentration, which no price or dose has.
func isLaboratoryResult(row Row) bool {
	measurement := row.Measurement
	isConfirmed := row.BiomarkerCode != "" && !row.NeedsReview()
	return !measurement.Range.IsEmpty() || (isConfirmed && (measurement.Value == nil || notation.IsLaboratoryUnit(measurement.Unit)))
}

func countKeywords(pages []layout.Page, keywords vocabulary.PhraseSet) int {
	found := map[string]bool{}
	for cell := range layout.IterateCells(pages) {
		for index, word := range cell.Terms {
			if keywords.MeasurePrefix(cell.Terms[index:]) > 0 {
				found[word] = true
			}
		}
	}
	return len(found)
}

// explainFailure tells a legible document that is no report from one that could not be read.
func explainFailure(sourcePages []document.Page, pages []layout.Page) ErrorCode {
	wordCount, legibleCount := 0, 0
	for _, page := range sourcePages {
		for _, word := range page.Words {
			if vocabulary.CountLetters(word.Text) >= minLegibleWordLength {
				wordCount++
				if !word.IsUncertain {
					legibleCount++
				}
			}
		}
	}
	isRecognized := slices.ContainsFunc(sourcePages, func(page document.Page) bool { return page.IsRecognized })
	isLowResolution := slices.ContainsFunc(sourcePages, func(page document.Page) bool { return page.IsLowResolution })
	switch {
	case !isRecognized && wordCount == 0:
		return ErrorCodeUnreadableDocument
	case !isRecognized || countKeywords(pages, lexicon.NonReportWords) >= minKeywordCount:
		return ErrorCodeNotAReport
	case legibleCount < minLegibleWordCount || float64(legibleCount) < minLegibleShare*float64(wordCount),
		isLowResolution, countKeywords(pages, lexicon.ReportWords) >= minKeywordCount:
		return ErrorCodeUnreadablePhoto
	default:
		return ErrorCodeNotAReport
	}
}
