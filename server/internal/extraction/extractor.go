// Package extraction turns the words of a document into result rows, dates and quoted passages.
// It has no template for any laboratory; docs/extraction.md describes the method.
package extraction

import (
	"cmp"
	"slices"
	"time"

	"terang/server/internal/biomarker"
	"terang/server/internal/document"
	"terang/server/internal/extraction/analyte"
	"terang/server/internal/extraction/layout"
	"terang/server/internal/extraction/narrative"
	"terang/server/internal/extraction/patient"
	"terang/server/internal/extraction/reportdate"
	"terang/server/internal/extraction/table"
)

// Extractor extracts reports. It is safe for concurrent use.
type Extractor struct {
	catalogue *biomarker.Catalogue
	matcher   *analyte.Matcher
}

// NewExtractor returns an Extractor that recognises the biomarkers of catalogue.
func NewExtractor(catalogue *biomarker.Catalogue) *Extractor {
	return &Extractor{catalogue: catalogue, matcher: analyte.NewMatcher(catalogue)}
}

// ExtractReport extracts the report that sourcePages hold.
func (e *Extractor) ExtractReport(sourcePages []document.Page) Report {
	pages := make([]layout.Page, len(sourcePages))
	for index, source := range sourcePages {
		pages[index] = layout.ArrangePage(source)
	}
	subject := patient.ReadDetails(pages)
	dates := reportdate.FindDates(pages)
	results := table.FindResults(pages, e.matcher, table.Options{
		Sex: subject.Sex, AgeYears: cmp.Or(dates.ComputeAge(), subject.AgeYears), IsMonthFirst: dates.IsMonthFirst,
	})
	prose := narrative.ReadNarrative(pages, collectNameCells(results))

	report := Report{
		ReportDate: dates.ReportDate, AlternateDate: dates.AlternateDate, BirthDates: dates.BirthDates,
		Rows:        e.buildRows(results, subject, dates.ReportDate),
		Impressions: maskPassages(prose.Impressions, subject),
		FollowUps:   maskPassages(prose.FollowUps, subject),
		Findings:    maskPassages(prose.Findings, subject),
	}
	if !isMedicalReport(report, pages) {
		return Report{Status: StatusFailed, ErrorCode: explainFailure(sourcePages, pages)}
	}
	report.Status = StatusReady
	if slices.ContainsFunc(report.Rows, func(row Row) bool { return row.BiomarkerCode == "" }) {
		report.Status = StatusPartial
	}
	return report
}

func (e *Extractor) buildRows(results []table.Result, subject patient.Details, reportDate *time.Time) []Row {
	var drafts []draft
	for _, result := range results {
		drafts = append(drafts, resolveResult(result)...)
	}
	rejectIsolatedUrineTests(drafts)
	if subject.IsFasting {
		e.applyFastingStatus(drafts)
	}
	reviewDrafts(drafts)
	reviewEarlierResults(drafts, reportDate)

	var rows []Row
	for _, current := range mergeDuplicates(drafts) {
		row := current.buildRow()
		if row.BiomarkerCode == "" && subject.ContainsIdentifier(row.RawName) {
			continue
		}
		row.RawName = subject.MaskIdentifiers(row.RawName)
		rows = append(rows, row)
	}
	return rows
}

// collectNameCells returns the cells that name a biomarker in a table.
func collectNameCells(results []table.Result) map[*layout.Cell]bool {
	cells := map[*layout.Cell]bool{}
	for _, result := range results {
		if result.Match.IsConfident() && result.NameCell != nil {
			cells[result.NameCell] = true
		}
	}
	return cells
}

func maskPassages(passages []narrative.Passage, subject patient.Details) []Passage {
	var masked []Passage
	for _, passage := range passages {
		masked = append(masked, Passage{Text: subject.MaskIdentifiers(passage.Text), PageNumber: passage.PageNumber})
	}
	return masked
}
