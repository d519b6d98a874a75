// Package mapping converts reports and results to the types of openapi.yaml. It needs no database.
package mapping

import (
	"math"

	"github.com/oapi-codegen/runtime/types"

	"terang/server/internal/account"
	"terang/server/internal/api/openapi"
	"terang/server/internal/biomarker"
	"terang/server/internal/explanation"
	"terang/server/internal/extraction"
	"terang/server/internal/report"
)

// MapExtractedRows returns the rows of a document as a member without a profile or other reports would see them.
func MapExtractedRows(catalogue *biomarker.Catalogue, extracted extraction.Report) []openapi.ResultRow {
	user := account.User{Profile: account.Profile{SexAtBirth: account.SexUnspecified}}
	stored := report.Report{Content: report.Content{Rows: report.NewExtractedRows(extracted.Rows)}}
	history := report.BuildHistory(catalogue, user, []report.Report{stored})
	return MapResultRows(history, history.Reports[0])
}

// MapResultRows returns the rows of interpreted, with their changes since earlier reports of history.
func MapResultRows(history *report.History, interpreted *report.Interpreted) []openapi.ResultRow {
	rows := make([]openapi.ResultRow, len(interpreted.Results))
	for index := range rows {
		rows[index] = MapResultRow(history, &interpreted.Results[index])
	}
	return rows
}

// MapResultRow returns result with its explanation and its change since an earlier report of history.
func MapResultRow(history *report.History, result *report.Result) openapi.ResultRow {
	measurement, interpretation := result.Measurement, result.Interpretation
	row := openapi.ResultRow{
		ID:             result.ID,
		ReportID:       result.Report.ID,
		Name:           result.RawName,
		RawName:        result.RawName,
		Value:          measurement.Value,
		ValueText:      convertZeroToNil(measurement.ValueText),
		Unit:           measurement.Unit,
		RefLow:         interpretation.Range.Low,
		RefHigh:        interpretation.Range.High,
		RangeSource:    openapi.RangeSource(interpretation.RangeSource),
		DisplayValue:   biomarker.FormatValue(measurement),
		DisplayUnit:    biomarker.FormatUnit(measurement.Unit),
		DisplayRange:   convertZeroToNil(biomarker.FormatRange(interpretation.Range, "")),
		CanonicalValue: interpretation.CanonicalValue,
		Flag:           openapi.Flag(interpretation.Flag),
		NeedsAttention: interpretation.NeedsAttention,
		IsFlaggedByLab: measurement.PrintedFlag != biomarker.PrintedFlagNone,
		CriticalNotice: convertZeroToNil(explanation.ComposeCriticalNotice(interpretation)),
		NeedsReview:    result.NeedsReview(),
		ReviewReasons:  make([]openapi.ReviewReason, len(result.ReviewReasons)),
		EditedByUser:   result.IsEdited(),
		PageNumber:     convertZeroToNil(result.PageNumber),
	}
	for index, reason := range result.ReviewReasons {
		row.ReviewReasons[index] = openapi.ReviewReason(reason)
	}
	if box := result.BoundingBox; box != nil {
		row.BoundingBox = &openapi.BoundingBox{X: box.X, Y: box.Y, Width: box.Width, Height: box.Height}
	}
	if result.Biomarker != nil {
		addCatalogueFields(&row, result)
	}
	if change, isFound := history.FindChange(result); isFound {
		row.Change = MapChange(change.Previous, change.Change)
	}
	return row
}

func addCatalogueFields(row *openapi.ResultRow, result *report.Result) {
	marker := result.Biomarker
	row.BiomarkerCode, row.Name, row.PanelName = &marker.Code, marker.Name, &marker.Panel.Name
	row.CanonicalUnit = convertZeroToNil(marker.CanonicalUnit)
	row.Explanation = new(MapExplanation(marker, result.Measurement, result.Interpretation))
	if result.NeedsReview() {
		row.Explanation.Meaning = explanation.UnconfirmedMeaning
	}
}

// MapExplanation returns what marker measures and what the confirmed measurement means.
func MapExplanation(
	marker *biomarker.Biomarker, measurement biomarker.Measurement, interpretation biomarker.Interpretation,
) openapi.ResultExplanation {
	return openapi.ResultExplanation{
		Measures:   marker.Explanation.Measures,
		Meaning:    explanation.DescribeValue(marker, measurement, interpretation),
		Influences: marker.Explanation.Influences,
		Source:     MapSource(marker.Source),
	}
}

// MapChange returns change, which is the movement since previous.
func MapChange(previous biomarker.Reading, change biomarker.Change) *openapi.Change {
	displayDifference := biomarker.FormatNumber(math.Abs(change.Difference), change.Decimals)
	if change.Difference > 0 {
		displayDifference = "+" + displayDifference
	} else if change.Difference < 0 {
		displayDifference = "−" + displayDifference
	}
	return &openapi.Change{
		PreviousRowID:        previous.RowID,
		PreviousReportID:     previous.ReportID,
		PreviousDate:         types.Date{Time: previous.Date},
		PreviousValue:        change.PreviousValue,
		DisplayPreviousValue: biomarker.FormatNumber(change.PreviousValue, change.Decimals),
		Difference:           change.Difference,
		DisplayDifference:    displayDifference,
		Percent:              change.Percent,
	}
}

// MapSource returns a citable publication.
func MapSource(source biomarker.Source) openapi.Source {
	return openapi.Source{Title: source.Title, Publisher: source.Publisher, URL: source.URL}
}

func convertZeroToNil[Value comparable](value Value) *Value {
	var zero Value
	if value == zero {
		return nil
	}
	return new(value)
}
