package demo

import (
	_ "embed"
	"encoding/csv"
	"fmt"
	"strings"
	"time"

	"terang/server/internal/calendar"
	"terang/server/internal/report"
	"terang/server/test/documentfixture"
)

// resultsFile has a row for each test and a column for each lab report. A cell holds the value and flag as
// printed, or "-" for a test that was not ordered. Derived values agree with their inputs: red cell
// indices, total cholesterol (Friedewald), eGFR (CKD-EPI 2021) and globulin.
//
//go:embed results.tsv
var resultsFile string

const firstValueColumn = 7

type laboratory struct {
	name string
	// nameColumn is followed by the unit and range columns.
	nameColumn int
}

var (
	siLaboratory           = laboratory{name: "Kestrel Bay Laboratories", nameColumn: 1}
	conventionalLaboratory = laboratory{name: "Lantern Quay Diagnostics", nameColumn: 4}
)

const (
	previousReportAgeDays = 371
	ultrasoundAgeDays     = 1439
)

// labReports is in the order of the value columns.
var labReports = []struct {
	ageDays    int
	laboratory laboratory
	reportType report.Type
	title      string
}{
	{1831, siLaboratory, report.TypeCheckup, "Pre-employment check-up"},
	{1462, conventionalLaboratory, report.TypeScreening, "Company health screening"},
	{1109, conventionalLaboratory, report.TypeBlood, "Follow-up blood test"},
	{744, siLaboratory, report.TypeScreening, "Executive health screening"},
	{previousReportAgeDays, siLaboratory, report.TypeBlood, "Routine blood test"},
	{9, siLaboratory, report.TypeScreening, "Annual health screening"},
}

type reportDocument struct {
	reportType report.Type
	title      string
	pdf        []byte
}

func buildDocuments(today, birthDate time.Time) ([]reportDocument, error) {
	reader := csv.NewReader(strings.NewReader(resultsFile))
	reader.Comma = '\t'
	records, err := reader.ReadAll()
	if err != nil {
		return nil, fmt.Errorf("parse results.tsv: %w", err)
	}
	documents := []reportDocument{buildUltrasound(today.AddDate(0, 0, -ultrasoundAgeDays))}
	for index, labReport := range labReports {
		pdf := documentfixture.BuildLabReportPDF(documentfixture.LabReport{
			LabName:   labReport.laboratory.name,
			Date:      today.AddDate(0, 0, -labReport.ageDays),
			BirthDate: birthDate,
			Rows:      selectRows(records[1:], labReport.laboratory.nameColumn, firstValueColumn+index),
		})
		documents = append(documents, reportDocument{reportType: labReport.reportType, title: labReport.title, pdf: pdf})
	}
	return documents, nil
}

func selectRows(records [][]string, nameColumn, valueColumn int) []documentfixture.Row {
	var rows []documentfixture.Row
	for _, record := range records {
		if value, flag, _ := strings.Cut(record[valueColumn], " "); value != "-" {
			rows = append(rows, documentfixture.Row{
				Section: record[0], Name: record[nameColumn], Unit: record[nameColumn+1], Range: record[nameColumn+2],
				Value: value, Flag: flag,
			})
		}
	}
	return rows
}

func buildUltrasound(date time.Time) reportDocument {
	return reportDocument{reportType: report.TypeRadiology, title: "Abdominal ultrasound", pdf: documentfixture.BuildProsePDF(
		"Lantern Quay Diagnostics, Department of Radiology",
		"This centre and this report are fictional.",
		"",
		"ULTRASOUND ABDOMEN",
		"Examination date: "+calendar.FormatDate(date),
		"Clinical indication: Raised liver enzymes on health screening.",
		"",
		"FINDINGS",
		"The liver is normal in size and shows a mild diffuse increase in echogenicity. No focal lesion is seen.",
		"The portal vein is patent. The gallbladder is well distended, with no gallstones or wall thickening.",
		"The common bile duct is not dilated. The pancreas and spleen are unremarkable.",
		"Both kidneys are normal in size. A 0.9 cm simple cyst is seen in the left kidney. No hydronephrosis.",
		"",
		"IMPRESSION",
		"1. Mild fatty liver. No focal lesion.",
		"2. Small simple cyst in the left kidney.",
		"",
		"RECOMMENDATION",
		"Suggest repeat liver function tests in 12 months.",
	)}
}
