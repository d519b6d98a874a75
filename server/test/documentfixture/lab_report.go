package documentfixture

import (
	"cmp"
	"fmt"
	"time"

	"codeberg.org/go-pdf/fpdf"
)

// Positions in points.
const (
	pageMargin    = 48.0
	nameColumnX   = pageMargin + 8
	valueColumnX  = 268.0
	flagColumnX   = 336.0
	unitColumnX   = 372.0
	rangeColumnX  = 456.0
	tableHeaderY  = 186.0
	tableRowPitch = 18.0
	footerY       = 806.0
)

const (
	// maxLinesPerPage counts rows and section headings.
	maxLinesPerPage = 32
	dateLayout      = "02 Jan 2006"
)

var (
	brandColor  = Color{Red: 18, Green: 78, Blue: 112}
	shadeColor  = Color{Red: 232, Green: 240, Blue: 245}
	mutedColor  = Color{Red: 84, Green: 94, Blue: 104}
	alertColor  = Color{Red: 176, Green: 32, Blue: 32}
	headerColor = Color{Red: 255, Green: 255, Blue: 255}
)

// Row is one result, with every field as printed.
type Row struct {
	Name, Value, Unit, Range string
	// Flag is usually "H", "L" or empty.
	Flag string
	// Section is printed as a heading above the row when it differs from the previous row's.
	Section string
}

// LabReport describes a report from a fictional laboratory. It names no person.
type LabReport struct {
	// LabName defaults to "Kestrel Bay Laboratories".
	LabName string
	// Date is the collection date. Date and BirthDate are not printed when zero.
	Date, BirthDate time.Time
	Rows            []Row
	// PageCount is the least number of pages. The rows are spread over them.
	PageCount int
	// Password locks the PDF when set.
	Password string
}

// BuildLabReportPDF returns report as a text PDF. Equal reports give equal bytes.
func BuildLabReportPDF(report LabReport) []byte {
	file := newPDF()
	if report.Password != "" {
		file.SetProtection(fpdf.CnProtectPrint, report.Password, "owner-"+report.Password)
	}
	pages := paginateRows(report.Rows, max(report.PageCount, 1))
	for pageIndex, rows := range pages {
		file.AddPage()
		drawLetterhead(file, cmp.Or(report.LabName, "Kestrel Bay Laboratories"))
		drawSpecimenDetails(file, report)
		drawResultTable(file, rows)
		drawFooter(file, pageIndex+1, len(pages))
	}
	return encodePDF(file)
}

func paginateRows(rows []Row, minPageCount int) [][]Row {
	maxRowsPerPage := (len(rows) + minPageCount - 1) / minPageCount
	var pages [][]Row
	for len(rows) > 0 || len(pages) < minPageCount {
		rowCount := 0
		for lineCount := 0; rowCount < min(len(rows), maxRowsPerPage) && lineCount < maxLinesPerPage; lineCount++ {
			if startsSection(rows, rowCount) {
				lineCount++
			}
			rowCount++
		}
		pages, rows = append(pages, rows[:rowCount]), rows[rowCount:]
	}
	return pages
}

func startsSection(rows []Row, index int) bool {
	return rows[index].Section != "" && (index == 0 || rows[index].Section != rows[index-1].Section)
}

func drawLetterhead(file *fpdf.Fpdf, labName string) {
	file.SetFillColor(brandColor.Red, brandColor.Green, brandColor.Blue)
	file.Circle(pageMargin+17, 63, 17, "F")
	file.SetFillColor(headerColor.Red, headerColor.Green, headerColor.Blue)
	file.Rect(pageMargin+14, 54, 6, 18, "F")
	file.Rect(pageMargin+8, 60, 18, 6, "F")
	drawTexts(file,
		Text{X: pageMargin + 44, Y: 62, Content: labName, FontSize: 18, IsBold: true, Color: brandColor},
		Text{X: pageMargin + 44, Y: 77, Content: "Clinical Pathology Services, Singapore", FontSize: 9, Color: mutedColor},
		Text{X: 430, Y: 62, Content: "LABORATORY REPORT", IsBold: true, Color: mutedColor},
	)
	drawBand(file, 92, 1.5, brandColor)
}

func drawSpecimenDetails(file *fpdf.Fpdf, report LabReport) {
	drawField := func(x, y float64, label, value string) {
		drawTexts(file, Text{X: x, Y: y, Content: label, Color: mutedColor}, Text{X: x + 72, Y: y, Content: value})
	}
	drawField(nameColumnX, 116, "Request:", "Health screening")
	drawField(nameColumnX, 132, "Location:", "Outpatient clinic")
	drawField(flagColumnX, 116, "Status:", "Final")
	if !report.BirthDate.IsZero() {
		drawField(nameColumnX, 148, "Date of Birth:", report.BirthDate.Format(dateLayout))
	}
	if !report.Date.IsZero() {
		drawField(flagColumnX, 132, "Collected:", report.Date.Format(dateLayout)+" 08:15")
		drawField(flagColumnX, 148, "Reported:", report.Date.Format(dateLayout)+" 16:40")
	}
}

func drawResultTable(file *fpdf.Fpdf, rows []Row) {
	const bandAscent = 12.5
	y := tableHeaderY
	drawBand(file, y-bandAscent, tableRowPitch, brandColor)
	headerStyle := Text{Y: y, IsBold: true, Color: headerColor}
	drawRow(file, Row{Name: "Test", Value: "Result", Flag: "Flag", Unit: "Unit", Range: "Reference Range"}, headerStyle, headerStyle)
	for index, row := range rows {
		y += tableRowPitch
		if startsSection(rows, index) {
			drawBand(file, y-bandAscent, tableRowPitch, shadeColor)
			drawTexts(file, Text{X: nameColumnX, Y: y, Content: row.Section, IsBold: true, Color: brandColor})
			y += tableRowPitch
		}
		valueStyle := Text{Y: y}
		if row.Flag != "" {
			valueStyle.IsBold, valueStyle.Color = true, alertColor
		}
		drawRow(file, row, Text{Y: y}, valueStyle)
	}
}

func drawRow(file *fpdf.Fpdf, row Row, labelStyle, valueStyle Text) {
	drawCell := func(style Text, x float64, content string) {
		style.X, style.Content = x, content
		drawTexts(file, style)
	}
	drawCell(labelStyle, nameColumnX, row.Name)
	drawCell(valueStyle, valueColumnX, row.Value)
	drawCell(valueStyle, flagColumnX, row.Flag)
	drawCell(labelStyle, unitColumnX, row.Unit)
	drawCell(labelStyle, rangeColumnX, row.Range)
}

func drawFooter(file *fpdf.Fpdf, pageNumber, pageCount int) {
	drawBand(file, footerY-13, 0.5, mutedColor)
	drawTexts(file,
		Text{X: pageMargin, Y: footerY, Content: "This laboratory and these results are fictional.", FontSize: 8, Color: mutedColor},
		Text{X: 502, Y: footerY, Content: fmt.Sprintf("Page %d of %d", pageNumber, pageCount), FontSize: 8, Color: mutedColor},
	)
}

func drawBand(file *fpdf.Fpdf, top, height float64, fill Color) {
	file.SetFillColor(fill.Red, fill.Green, fill.Blue)
	file.Rect(pageMargin, top, PageWidth-2*pageMargin, height, "F")
}
