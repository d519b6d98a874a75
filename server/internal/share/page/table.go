package page

import (
	"slices"

	"terang/server/internal/biomarker"
	"terang/server/internal/report"
)

// maxColumnCount is the number of reports that fit across an A4 page.
const maxColumnCount = 6

// panelSection compares one panel's results across reports, newest first.
type panelSection struct {
	Latest             resultTable
	Earlier            []resultTable
	EarlierReportCount int
}

type resultTable struct {
	PanelName string
	// PartNumber counts the tables of one panel from 1.
	PartNumber int
	Columns    []tableColumn
	Rows       []tableRow
}

type tableColumn struct{ Day, Year, Title, Anchor string }

type tableRow struct {
	// Heading gives the row its name, unit and range.
	Heading       resultView
	RangeWithUnit string
	// Cells has one element for each column. A report can hold several results of one biomarker.
	Cells [][]cellResult
}

func (b builder) buildPanelSections(reports []*report.Interpreted) []panelSection {
	var panelCodes []string
	markersByPanel := map[string][]*biomarker.Biomarker{}
	for _, marker := range b.history.ListBiomarkers() {
		panelCodes = append(panelCodes, marker.Panel.Code)
		markersByPanel[marker.Panel.Code] = append(markersByPanel[marker.Panel.Code], marker)
	}
	var sections []panelSection
	for _, panelCode := range slices.Compact(panelCodes) {
		panelReports := selectReportsWithPanel(reports, panelCode)
		var tables []resultTable
		for columnReports := range slices.Chunk(panelReports, maxColumnCount) {
			tables = append(tables, b.buildTable(markersByPanel[panelCode], columnReports, len(tables)+1))
		}
		sections = append(sections, panelSection{
			Latest: tables[0], Earlier: tables[1:], EarlierReportCount: len(panelReports) - len(tables[0].Columns),
		})
	}
	return sections
}

func selectReportsWithPanel(reports []*report.Interpreted, panelCode string) []*report.Interpreted {
	isInPanel := func(result report.Result) bool {
		return result.Biomarker != nil && result.Biomarker.Panel.Code == panelCode
	}
	return slices.DeleteFunc(slices.Clone(reports), func(shared *report.Interpreted) bool {
		return !slices.ContainsFunc(shared.Results, isInPanel)
	})
}

func (b builder) buildTable(markers []*biomarker.Biomarker, reports []*report.Interpreted, partNumber int) resultTable {
	table := resultTable{PanelName: markers[0].Panel.Name, PartNumber: partNumber}
	for _, shared := range reports {
		column := tableColumn{Day: formatReportDate(shared), Title: shared.Title, Anchor: formatAnchor(shared)}
		if shared.Date != nil {
			column.Day, column.Year = shared.Date.Format("2 Jan"), shared.Date.Format("2006")
		}
		table.Columns = append(table.Columns, column)
	}
	for _, marker := range markers {
		if row, hasResult := b.buildTableRow(marker, reports); hasResult {
			table.Rows = append(table.Rows, row)
		}
	}
	return table
}

func (b builder) buildTableRow(marker *biomarker.Biomarker, reports []*report.Interpreted) (row tableRow, hasResult bool) {
	results := b.history.ListResults(marker.Code)
	reference := selectReference(results)
	row = tableRow{
		Heading:       b.buildResultView(reference),
		RangeWithUnit: formatRangeWithUnit(reference),
		Cells:         make([][]cellResult, len(reports)),
	}
	for _, result := range results {
		if columnIndex := slices.Index(reports, result.Report); columnIndex >= 0 {
			row.Cells[columnIndex] = append(row.Cells[columnIndex], b.buildCellResult(result, reference))
			hasResult = true
		}
	}
	return row, hasResult
}

// selectReference returns the result whose unit and range head a row: the latest that is confirmed, dated and in
// a known unit, or failing that the latest.
func selectReference(results []*report.Result) *report.Result {
	for _, result := range slices.Backward(results) {
		if _, isUsable := result.GetReading(); isUsable && result.Measurement.IsNumeric() && result.Biomarker.AcceptsUnit(result.Measurement.Unit) {
			return result
		}
	}
	return results[len(results)-1]
}
