package page

import (
	"strings"

	"terang/server/internal/biomarker"
	"terang/server/internal/explanation"
	"terang/server/internal/report"
)

// tone is the CSS class that colours a flag.
type tone string

const (
	toneNeutral tone = "neutral"
	toneWarning tone = "warning"
	toneDanger  tone = "danger"
)

// resultView is one result as printed.
type resultView struct {
	Name, Value, Unit, Range string
	// Abbreviation is set when a test is usually known by it, as ALT is.
	Abbreviation string
	Flag         flagView
	// EditLabel is empty unless the member changed or added the row.
	EditLabel                     string
	IsGeneralRange, IsUnconfirmed bool
	Source                        sourceView
}

// flagView is the zero value for a result without a flag.
type flagView struct {
	Label, Symbol string
	Tone          tone
}

// sourceView locates a result or a quotation in its report.
type sourceView struct {
	Date, Title, Anchor, PageURL string
	PageNumber                   int
}

func (b builder) buildResultView(result *report.Result) resultView {
	item := resultView{
		Name:           result.RawName,
		Value:          biomarker.FormatValue(result.Measurement),
		Unit:           formatUnit(result),
		Range:          biomarker.FormatRange(result.Interpretation.Range, ""),
		Flag:           buildFlagView(result),
		IsGeneralRange: hasGeneralRange(result),
		IsUnconfirmed:  result.NeedsReview(),
		Source:         b.buildSourceView(result.Report, result.PageNumber),
	}
	if marker := result.Biomarker; marker != nil {
		item.Name = marker.Name
		if strings.Contains(marker.Name, "("+marker.SentenceName) {
			item.Abbreviation = marker.SentenceName
		}
	}
	switch {
	case result.IsEdited() && result.PageNumber == 0:
		item.EditLabel = "Added"
	case result.IsEdited():
		item.EditLabel = "Edited"
	}
	return item
}

func (b builder) buildSourceView(shared *report.Interpreted, pageNumber int) sourceView {
	return sourceView{
		Date:       formatReportDate(shared),
		Title:      shared.Title,
		Anchor:     formatAnchor(shared),
		PageURL:    b.buildPageURL(shared, pageNumber),
		PageNumber: pageNumber,
	}
}

func buildFlagView(result *report.Result) flagView {
	flag, isCritical := result.Interpretation.Flag, result.Interpretation.IsCritical
	item := flagView{Label: "Flagged", Symbol: "!", Tone: toneNeutral}
	switch {
	case flag == biomarker.FlagHigh && result.Measurement.IsNumeric():
		item.Label, item.Symbol = "High", "H"
	case flag == biomarker.FlagLow && result.Measurement.IsNumeric():
		item.Label, item.Symbol = "Low", "L"
	case !flag.IsOutOfRange() && !needsAttention(result) && result.Measurement.PrintedFlag == biomarker.PrintedFlagNone:
		return flagView{}
	}
	if isCritical {
		return flagView{Label: item.Label + ", critical", Symbol: item.Symbol + item.Symbol, Tone: toneDanger}
	}
	if needsAttention(result) {
		item.Tone = toneWarning
	}
	return item
}

// needsAttention also covers a line that is not interpreted, if its report marks it.
func needsAttention(result *report.Result) bool {
	if result.Biomarker == nil {
		return explanation.IsMarkedOnReport(result.Measurement)
	}
	return result.Interpretation.NeedsAttention
}

// formatUnit returns "" for a qualitative result.
func formatUnit(result *report.Result) string {
	if !result.Measurement.IsNumeric() {
		return ""
	}
	return biomarker.FormatUnit(result.Measurement.Unit)
}

func hasGeneralRange(result *report.Result) bool {
	return result.Interpretation.RangeSource == biomarker.RangeSourceCatalogue
}
