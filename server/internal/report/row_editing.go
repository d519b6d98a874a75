package report

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"terang/server/internal/account"
	"terang/server/internal/database"
)

// maxRowCount bounds the rows that a member adds. Ten dense pages hold about 500.
const maxRowCount = 1000

// AddRow appends a result that the member typed, and returns its id. requestID may be nil.
func (s *Service) AddRow(
	ctx context.Context, userID, reportID uuid.UUID, requestID *uuid.UUID, edit RowEdit,
) (uuid.UUID, error) {
	marker, isFound := s.catalogue.FindBiomarker(edit.BiomarkerCode.GetOrEmpty())
	if !isFound {
		return uuid.Nil, ErrUnknownBiomarker
	}
	rowID := database.DeriveID(reportID, requestID)
	return rowID, s.modifyRows(ctx, userID, reportID, func(report *Report) error {
		if report.findRowIndex(rowID) >= 0 {
			return nil
		}
		if len(report.Rows) >= maxRowCount {
			return ErrTooManyRows
		}
		row, err := edit.apply(s.catalogue, Result{Row: &Row{ID: rowID, RawName: marker.Name}})
		report.Rows = append(report.Rows, row)
		return err
	})
}

// UpdateRow confirms a row and applies edit to it.
func (s *Service) UpdateRow(ctx context.Context, user account.User, reportID, rowID uuid.UUID, edit RowEdit) error {
	return s.modifyRows(ctx, user.ID, reportID, func(report *Report) (err error) {
		index := report.findRowIndex(rowID)
		if index < 0 {
			return fmt.Errorf("update row %s: %w", rowID, database.ErrNotFound)
		}
		report.Rows[index], err = edit.apply(s.catalogue, InterpretReport(s.catalogue, user, *report).Results[index])
		return err
	})
}

// DeleteRow removes a row. A later extraction does not bring it back.
func (s *Service) DeleteRow(ctx context.Context, userID, reportID, rowID uuid.UUID) error {
	return s.modifyRows(ctx, userID, reportID, func(report *Report) error {
		index := report.findRowIndex(rowID)
		if index < 0 {
			return fmt.Errorf("delete row %s: %w", rowID, database.ErrNotFound)
		}
		if row := report.Rows[index]; row.BoundingBox != nil {
			position := Row{BiomarkerCode: row.BiomarkerCode, PageNumber: row.PageNumber, BoundingBox: row.BoundingBox}
			report.RemovedRows = append(report.RemovedRows, position)
		}
		report.Rows = slices.Delete(report.Rows, index, index+1)
		return nil
	})
}

// modifyRows saves the changes of modify, unless it fails, and keeps the status in step with the rows.
func (s *Service) modifyRows(ctx context.Context, userID, reportID uuid.UUID, modify func(*Report) error) error {
	_, err := s.modifyReport(ctx, userID, reportID, func(_ *gorm.DB, report *Report) error {
		if report.Status == StatusUploading {
			return ErrIsDraft
		}
		if err := modify(report); err != nil {
			return err
		}
		if report.Status != StatusProcessing {
			report.Status = report.ComputeFinalStatus()
		}
		return nil
	})
	return err
}
