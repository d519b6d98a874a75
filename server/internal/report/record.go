package report

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"terang/server/internal/database"
	"terang/server/internal/encryption"
)

// Record is a row of the reports table.
type Record struct {
	ID          uuid.UUID
	UserID      uuid.UUID
	Status      Status
	ReportDate  *time.Time
	DirectoryID uuid.UUID
	Ciphertext  []byte
	CreatedAt   time.Time
}

// TableName implements GORM's schema.Tabler.
func (Record) TableName() string { return "reports" }

// EncryptReport returns the table row that holds report.
func EncryptReport(keyring *encryption.Keyring, report Report) (Record, error) {
	ciphertext, err := newCodec(keyring).Encrypt(report.ID, report.Content)
	return Record{
		ID:          report.ID,
		UserID:      report.UserID,
		Status:      report.Status,
		ReportDate:  report.Date,
		DirectoryID: report.DirectoryID,
		Ciphertext:  ciphertext,
		CreatedAt:   report.CreatedAt,
	}, err
}

// decryptReport returns a damaged report if the ciphertext is refused, so that the member's other reports stay readable.
func (s *Service) decryptReport(record Record) (Report, error) {
	report := Report{
		ID:          record.ID,
		UserID:      record.UserID,
		Status:      record.Status,
		Date:        record.ReportDate,
		CreatedAt:   record.CreatedAt.UTC(),
		DirectoryID: record.DirectoryID,
	}
	err := newCodec(s.keyring).DecryptInto(record.ID, record.Ciphertext, &report.Content)
	if errors.Is(err, encryption.ErrInvalidCiphertext) {
		s.logger.Error("report is damaged", "error", err)
		report.markDamaged()
		return report, nil
	}
	return report, err
}

func newCodec(keyring *encryption.Keyring) encryption.Codec[Content] {
	return encryption.NewCodec[Content](keyring, Record{}.TableName())
}

// selectReports returns the reports that the conditions of query match. It scans the rows itself, because GORM's
// Find would copy every ciphertext once more.
func (s *Service) selectReports(query *gorm.DB) ([]Report, error) {
	rows, err := query.Model(&Record{}).
		Select("id", "user_id", "status", "report_date", "directory_id", "created_at", "ciphertext").Rows()
	if err != nil {
		return nil, fmt.Errorf("select reports: %w", err)
	}
	defer rows.Close()
	var reports []Report
	for rows.Next() {
		var record Record
		err := rows.Scan(&record.ID, &record.UserID, &record.Status, &record.ReportDate, &record.DirectoryID,
			&record.CreatedAt, (*sql.RawBytes)(&record.Ciphertext))
		if err != nil {
			return nil, fmt.Errorf("scan report: %w", err)
		}
		report, err := s.decryptReport(record)
		if err != nil {
			return nil, err
		}
		reports = append(reports, report)
	}
	return reports, rows.Err()
}

// selectReport returns a report or unexpired draft of the user with userID, or database.ErrNotFound.
func (s *Service) selectReport(query *gorm.DB, userID, reportID uuid.UUID) (Report, error) {
	var record Record
	err := query.Scopes(database.OwnedBy(userID)).
		Where("status <> ? OR created_at > ?", StatusUploading, s.getDraftCutoff()).
		Take(&record, "id = ?", reportID).Error
	if err != nil {
		return Report{}, fmt.Errorf("select report %s: %w", reportID, err)
	}
	return s.decryptReport(record)
}

// modifyReport applies modify to a report and saves it, under a row lock so that concurrent changes all survive.
func (s *Service) modifyReport(
	ctx context.Context, userID, reportID uuid.UUID, modify func(tx *gorm.DB, report *Report) error,
) (Report, error) {
	var report Report
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if report, err = s.selectReport(tx.Scopes(database.ForUpdate), userID, reportID); err != nil {
			return err
		}
		if report.isDamaged() {
			return errReportDamaged
		}
		previousStatus := report.Status
		if err := modify(tx, &report); err != nil {
			return err
		}
		record, err := EncryptReport(s.keyring, report)
		if err != nil {
			return err
		}
		if err := tx.Select("status", "report_date", "ciphertext").Updates(&record).Error; err != nil {
			return fmt.Errorf("update report %s: %w", reportID, err)
		}
		if report.Status == previousStatus {
			return nil
		}
		return publishEvent(tx, Event{UserID: userID, ReportID: reportID, Status: report.Status})
	})
	return report, err
}
