package report

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"terang/server/internal/database"
	"terang/server/internal/encryption"
)

// Record is a row of the reports table.
type Record struct {
	ID         uuid.UUID
	UserID     uuid.UUID
	Status     Status
	ReportDate *time.Time
	Ciphertext []byte
	CreatedAt  time.Time
}

// TableName implements GORM's schema.Tabler.
func (Record) TableName() string { return "reports" }

// EncryptReport returns the table row that holds report.
func EncryptReport(keyring *encryption.Keyring, report Report) (Record, error) {
	ciphertext, err := newCodec(keyring).Encrypt(report.ID, report.Content)
	return Record{
		ID:         report.ID,
		UserID:     report.UserID,
		Status:     report.Status,
		ReportDate: report.Date,
		Ciphertext: ciphertext,
		CreatedAt:  report.CreatedAt,
	}, err
}

func decryptReport(keyring *encryption.Keyring, record Record) (Report, error) {
	report := Report{
		ID:        record.ID,
		UserID:    record.UserID,
		Status:    record.Status,
		Date:      record.ReportDate,
		CreatedAt: record.CreatedAt.UTC(),
	}
	err := newCodec(keyring).DecryptInto(record.ID, record.Ciphertext, &report.Content)
	return report, err
}

func newCodec(keyring *encryption.Keyring) encryption.Codec[Content] {
	return encryption.NewCodec[Content](keyring, Record{}.TableName())
}

// selectReports returns the reports that the conditions of query match.
func (s *Service) selectReports(query *gorm.DB) ([]Report, error) {
	var records []Record
	if err := query.Find(&records).Error; err != nil {
		return nil, fmt.Errorf("select reports: %w", err)
	}
	reports := make([]Report, len(records))
	for index, record := range records {
		var err error
		if reports[index], err = decryptReport(s.keyring, record); err != nil {
			return nil, err
		}
	}
	return reports, nil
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
	return decryptReport(s.keyring, record)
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
