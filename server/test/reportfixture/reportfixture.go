// Package reportfixture builds extracted reports from rows, without documents.
package reportfixture

import (
	"math/rand/v2"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"terang/server/internal/account"
	"terang/server/internal/biomarker"
	"terang/server/internal/calendar"
	"terang/server/internal/document"
	"terang/server/internal/encryption"
	"terang/server/internal/extraction"
	"terang/server/internal/report"
)

// RowOption modifies a row.
type RowOption func(*report.Row)

// WithRange gives the row a printed range with both bounds.
func WithRange(low, high float64) RowOption {
	return func(row *report.Row) { row.Measurement.Range = biomarker.Range{Low: &low, High: &high} }
}

// WithLowBound gives the row a printed lower bound.
func WithLowBound(low float64) RowOption {
	return func(row *report.Row) { row.Measurement.Range.Low = &low }
}

// WithHighBound gives the row a printed upper bound.
func WithHighBound(high float64) RowOption {
	return func(row *report.Row) { row.Measurement.Range.High = &high }
}

// WithPrintedFlag gives the row the laboratory's mark.
func WithPrintedFlag(flag biomarker.PrintedFlag) RowOption {
	return func(row *report.Row) { row.Measurement.PrintedFlag = flag }
}

// WithPendingReview makes the row await the member's confirmation.
func WithPendingReview() RowOption {
	return func(row *report.Row) {
		row.ReviewReasons = []extraction.ReviewReason{extraction.ReviewUncertainReading}
	}
}

// NewRow returns a numeric row without a printed range. An empty biomarkerCode gives a line that is not interpreted.
func NewRow(biomarkerCode string, value float64, unit string, options ...RowOption) report.Row {
	measurement := biomarker.Measurement{Value: &value, Decimals: biomarker.CountDecimals(value), Unit: unit}
	return newRow(biomarkerCode, measurement, options)
}

// NewTextRow returns a qualitative or comparator row.
func NewTextRow(biomarkerCode, valueText, unit string, options ...RowOption) report.Row {
	return newRow(biomarkerCode, biomarker.Measurement{ValueText: valueText, Unit: unit}, options)
}

func newRow(biomarkerCode string, measurement biomarker.Measurement, options []RowOption) report.Row {
	row := report.Row{
		ID:            uuid.New(),
		BiomarkerCode: biomarkerCode,
		RawName:       "Printed test name",
		Measurement:   measurement,
		PageNumber:    1,
		BoundingBox:   &document.Box{X: 0.0812, Y: 0.3164, Width: 0.7931, Height: 0.0143},
	}
	for _, apply := range options {
		apply(&row)
	}
	return row
}

// NewReport returns an extracted blood test that was uploaded on date and has no files.
func NewReport(date time.Time, rows ...report.Row) report.Report {
	stored := report.Report{
		// Version 7 ids increase, so reports of one date sort in order of creation.
		ID:        uuid.Must(uuid.NewV7()),
		Date:      &date,
		CreatedAt: date,
		Content:   report.Content{Type: report.TypeBlood, Title: report.TypeBlood.GetName(), Rows: rows},
	}
	stored.Status = stored.ComputeFinalStatus()
	return stored
}

// BuildHistory interprets reports for a member without personal details.
func BuildHistory(tb testing.TB, reports ...report.Report) *report.History {
	tb.Helper()
	user := account.User{Profile: account.Profile{SexAtBirth: account.SexUnspecified}}
	return report.BuildHistory(loadCatalogue(tb), user, reports)
}

// StoreReports inserts reports as those of the user with userID.
func StoreReports(tb testing.TB, db *gorm.DB, keyring *encryption.Keyring, userID uuid.UUID, reports ...report.Report) {
	tb.Helper()
	for _, stored := range reports {
		stored.UserID = userID
		record, err := report.EncryptReport(keyring, stored)
		require.NoError(tb, err)
		require.NoError(tb, db.Create(&record).Error)
	}
}

// GenerateReports returns reportCount monthly reports up to January 2026, newest first. Each has the same
// rowCount biomarkers with printed ranges, and about one value in six is out of range.
func GenerateReports(tb testing.TB, reportCount, rowCount int) []report.Report {
	tb.Helper()
	reports := GenerateReportsFromCatalogue(loadCatalogue(tb), reportCount, rowCount)
	require.Len(tb, reports[0].Rows, rowCount)
	return reports
}

// GenerateReportsFromCatalogue is GenerateReports for a caller that is not a test.
func GenerateReportsFromCatalogue(catalogue *biomarker.Catalogue, reportCount, rowCount int) []report.Report {
	random := rand.New(rand.NewPCG(1, 1))
	reports := make([]report.Report, reportCount)
	for index := range reports {
		var rows []report.Row
		for _, marker := range catalogue.ListBiomarkers() {
			if marker.CanonicalUnit == "" || len(rows) == rowCount {
				continue
			}
			low, high := chooseBounds(marker)
			value := max(0, low+(high-low)*(1.2*random.Float64()-0.1))
			rows = append(rows, NewRow(marker.Code, biomarker.RoundValue(value, 2), marker.CanonicalUnit, WithRange(low, high)))
		}
		reports[index] = NewReport(calendar.NewDate(2026, time.January, 15).AddDate(0, -index, 0), rows...)
	}
	return reports
}

func chooseBounds(marker *biomarker.Biomarker) (low, high float64) {
	bounds, _ := marker.FindDefaultRange(biomarker.Demographics{Sex: biomarker.SexFemale}, marker.CanonicalUnit)
	if bounds.Low != nil {
		low = *bounds.Low
	}
	if bounds.High == nil {
		return low, 2*low + 1
	}
	return low, *bounds.High
}

func loadCatalogue(tb testing.TB) *biomarker.Catalogue {
	tb.Helper()
	catalogue, err := biomarker.LoadCatalogue()
	require.NoError(tb, err)
	return catalogue
}
