package report

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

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
