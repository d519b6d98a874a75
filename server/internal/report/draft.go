package report

import (
	"cmp"
	"context"
	"fmt"
	"strings"
	"time"
	"unicode"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"terang/server/internal/account"
	"terang/server/internal/calendar"
	"terang/server/internal/database"
)

const draftLifetime = 24 * time.Hour

// Creation describes a new report.
type Creation struct {
	// RequestID makes the creation idempotent. It may be nil.
	RequestID *uuid.UUID
	Type      Type
	// Title defaults to the name of Type.
	Title string
	// Date is nil to use the date printed on the report.
	Date      *time.Time
	FileCount int
}

// CreateDraft returns a report that awaits its files.
func (s *Service) CreateDraft(ctx context.Context, user account.User, creation Creation) (*Interpreted, error) {
	if creation.Date != nil && !isValidReportDate(*creation.Date, s.getToday()) {
		return nil, ErrInvalidDate
	}
	record, err := EncryptReport(s.keyring, Report{
		ID:          database.DeriveID(user.ID, creation.RequestID),
		UserID:      user.ID,
		Status:      StatusUploading,
		Date:        creation.Date,
		CreatedAt:   s.clock.Now(),
		DirectoryID: uuid.New(),
		Content: Content{
			Type:      creation.Type,
			Title:     cmp.Or(normalizeSpaces(creation.Title), creation.Type.GetName()),
			FileCount: creation.FileCount,
			Dates:     Dates{IsChosen: creation.Date != nil},
		},
	})
	if err != nil {
		return nil, err
	}
	// An expired draft of the same request would otherwise block its replacement.
	if _, err := s.deleteReports(ctx, database.OwnedBy(user.ID), s.matchExpiredDrafts); err != nil {
		return nil, err
	}
	if err := s.db.WithContext(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(&record).Error; err != nil {
		return nil, fmt.Errorf("insert report: %w", err)
	}
	return s.GetReport(ctx, user, record.ID)
}

func (s *Service) matchExpiredDrafts(db *gorm.DB) *gorm.DB {
	return db.Where("status = ? AND created_at <= ?", StatusUploading, s.getDraftCutoff())
}

// getDraftCutoff returns the latest creation time of a draft that has expired.
func (s *Service) getDraftCutoff() time.Time {
	return s.clock.Now().Add(-draftLifetime)
}

func (s *Service) getToday() time.Time {
	return calendar.ConvertToDate(s.clock.Now())
}

// normalizeSpaces also replaces control characters, such as the NUL that text copied from a PDF can hold.
func normalizeSpaces(text string) string {
	isSeparator := func(character rune) bool { return unicode.IsSpace(character) || unicode.IsControl(character) }
	return strings.Join(strings.FieldsFunc(text, isSeparator), " ")
}
