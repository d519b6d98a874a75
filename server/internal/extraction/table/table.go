// Package table finds the results on a page by geometry: in tables, on cards and in running lines.
//
// findEntries lists the stages that a page passes through, and buildResults reads what they found.
package table

import (
	"cmp"
	"slices"
	"time"

	"terang/server/internal/biomarker"
	"terang/server/internal/document"
	"terang/server/internal/extraction/analyte"
	"terang/server/internal/extraction/layout"
	"terang/server/internal/extraction/notation"
)

// Result is one named result as printed. Its biomarker is not yet chosen from Match.Candidates.
type Result struct {
	Name string
	// NameCell is nil when the value shares the cell, as in a running line.
	NameCell *layout.Cell
	Match    analyte.Match
	// Specimen is stated by the closest heading above the result.
	Specimen Specimen
	// Quantities holds one element per printed unit, as in "31 %  1.9 x10^9/L".
	Quantities []Quantity
	// Date is set when the result's own line or column is dated.
	Date        time.Time
	PageNumber  int
	BoundingBox document.Box
	// IsRecognized is set when the text comes from OCR.
	IsRecognized bool
	// IsFromProse is set when the result is part of a sentence.
	IsFromProse bool
}

// Quantity is a measurement with the doubts that its position on the page raises.
type Quantity struct {
	biomarker.Measurement
	// HasCompetingValue means that another value on the line could be the result.
	HasCompetingValue bool
	// IsValueUncertain and IsRangeUncertain mean that OCR may have misread them.
	IsValueUncertain, IsRangeUncertain bool
	// RangeDecimals is the most decimals that a bound of the range is printed with.
	RangeDecimals int
}

// Options holds facts about the whole document.
type Options struct {
	// Sex selects among ranges that are split by sex.
	Sex biomarker.Sex
	// AgeYears selects among ranges that are split by age. It is nil when unknown.
	AgeYears *int
	// IsMonthFirst settles ambiguous dates.
	IsMonthFirst bool
}

// page is the working state of one page.
type page struct {
	layout.Page
	options Options
	matcher *analyte.Matcher
	// lines and entries are in reading order: a left pane comes before its right pane.
	lines       []*line
	entries     []*entry
	linesByCell map[*layout.Cell]*line
	// claimedCells belong to an entry on another line.
	claimedCells map[*layout.Cell]bool
}

// line is a line of one pane. The first line of a page has the last line of the previous page as predecessor.
type line struct {
	layout.Line
	above, below, predecessor *line
	entries                   []*entry
	header                    *header
	// absorbed is the line's name after it has become part of the name on an adjacent line.
	absorbed *entry
	isHeader bool
	specimen Specimen
}

// FindResults returns the results of pages in reading order.
func FindResults(pages []layout.Page, matcher *analyte.Matcher, options Options) []Result {
	var analysedPages []*page
	var lastLine *line
	for _, source := range pages {
		current := &page{Page: source, options: options, matcher: matcher, claimedCells: map[*layout.Cell]bool{}}
		current.findEntries(lastLine)
		if len(current.lines) > 0 {
			lastLine = current.lines[len(current.lines)-1]
		}
		analysedPages = append(analysedPages, current)
	}

	format := detectNumberFormat(analysedPages)
	var results []Result
	for _, current := range analysedPages {
		for _, selected := range current.entries {
			results = append(results, current.buildResults(selected, format)...)
		}
	}
	return results
}

func (p *page) findEntries(previousPageLine *line) {
	p.lines = p.splitPanes(p.segmentLines(joinParagraphs(removeAxisLabels(p.Lines))), nil)
	p.indexLines(previousPageLine)
	p.assignHeaders()
	p.joinWrappedNames()
	for _, current := range p.lines {
		p.entries = append(p.entries, current.entries...)
	}
	p.resolveHistoryColumns()
	p.attachDetails()
	p.assignSections()
	p.linkNeighbours()
	p.selectResults()
}

func (p *page) indexLines(previousPageLine *line) {
	p.linesByCell = map[*layout.Cell]*line{}
	for _, current := range p.lines {
		current.predecessor = cmp.Or(current.above, previousPageLine)
		for _, cell := range current.Cells {
			p.linesByCell[cell] = current
		}
	}
}

func (p *page) segmentLines(sources []layout.Line) []*line {
	var lines []*line
	for _, source := range sources {
		if len(source.Tokens) <= maxLineTokenCount {
			segmented := &line{Line: source}
			segmented.entries = p.segmentLine(segmented)
			lines = append(lines, segmented)
		}
	}
	return lines
}

func detectNumberFormat(pages []*page) notation.NumberFormat {
	var numbers []string
	for _, current := range pages {
		for _, candidate := range current.entries {
			for _, token := range candidate.fields.Filter(numericKinds...) {
				numbers = append(numbers, token.Text)
			}
		}
	}
	return notation.DetectNumberFormat(numbers)
}

// selectResults keeps the entries that are results, with their values.
func (p *page) selectResults() {
	for _, current := range p.entries {
		current.values = p.selectValues(current)
	}
	p.entries = slices.DeleteFunc(p.entries, func(current *entry) bool { return len(current.values) == 0 || !p.isResult(current) })
}
