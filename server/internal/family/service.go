package family

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"terang/server/internal/apperror"
	"terang/server/internal/database"
	"terang/server/internal/encryption"
)

// MaxRelativeCount limits the entries of one family history.
const MaxRelativeCount = 100

// Errors that clients see.
var (
	ErrBlankCondition   = apperror.New(apperror.Unprocessable, "invalid_value", "condition is blank")
	ErrTooManyRelatives = apperror.New(apperror.Conflict, "conflict",
		fmt.Sprintf("family history is limited to %d entries", MaxRelativeCount))
)

type relativeRecord struct {
	ID, UserID uuid.UUID
	Ciphertext []byte
	CreatedAt  time.Time
}

func (relativeRecord) TableName() string { return "family_members" }

// Service stores family histories.
type Service struct {
	db    *gorm.DB
	codec encryption.Codec[Details]
	clock clockwork.Clock
}

// NewService returns the family history service.
func NewService(db *gorm.DB, keyring *encryption.Keyring, clock clockwork.Clock) *Service {
	return &Service{db: db, codec: encryption.NewCodec[Details](keyring, relativeRecord{}.TableName()), clock: clock}
}

// ListRelatives returns the family history of userID, oldest entry first.
func (s *Service) ListRelatives(ctx context.Context, userID uuid.UUID) ([]Relative, error) {
	var records []relativeRecord
	err := s.db.WithContext(ctx).Scopes(database.OwnedBy(userID)).Order("created_at, id").Find(&records).Error
	if err != nil {
		return nil, fmt.Errorf("select relatives: %w", err)
	}
	relatives := make([]Relative, len(records))
	for index, record := range records {
		if relatives[index], err = s.decryptRelative(record); err != nil {
			return nil, err
		}
	}
	return relatives, nil
}

// CreateRelative adds an entry. A repeated requestID returns the first request's entry.
func (s *Service) CreateRelative(ctx context.Context, userID uuid.UUID, requestID *uuid.UUID, details Details) (Relative, error) {
	id := database.DeriveID(userID, requestID)
	ciphertext, err := s.encryptDetails(id, details)
	if err != nil {
		return Relative{}, err
	}
	record := relativeRecord{ID: id, UserID: userID, Ciphertext: ciphertext, CreatedAt: s.clock.Now()}
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&record).Error; err != nil {
			return err
		}
		var relativeCount int64
		if err := tx.Model(&relativeRecord{}).Scopes(database.OwnedBy(userID)).Count(&relativeCount).Error; err != nil {
			return err
		}
		if relativeCount > MaxRelativeCount {
			return ErrTooManyRelatives
		}
		return nil
	})
	if err != nil {
		return Relative{}, fmt.Errorf("insert relative: %w", err)
	}
	return s.loadRelative(s.db.WithContext(ctx), userID, id)
}

// UpdateRelative applies edit to the entry with id, under a row lock.
func (s *Service) UpdateRelative(ctx context.Context, userID, id uuid.UUID, edit func(*Details)) (Relative, error) {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		relative, err := s.loadRelative(tx.Scopes(database.ForUpdate), userID, id)
		if err != nil {
			return err
		}
		edit(&relative.Details)
		ciphertext, err := s.encryptDetails(id, relative.Details)
		if err != nil {
			return err
		}
		return tx.Model(&relativeRecord{ID: id}).Update("ciphertext", ciphertext).Error
	})
	if err != nil {
		return Relative{}, fmt.Errorf("update relative: %w", err)
	}
	return s.loadRelative(s.db.WithContext(ctx), userID, id)
}

// DeleteRelative removes the entry with id.
func (s *Service) DeleteRelative(ctx context.Context, userID, id uuid.UUID) error {
	result := s.db.WithContext(ctx).Scopes(database.OwnedBy(userID)).Delete(&relativeRecord{}, "id = ?", id)
	if err := database.RequireAffectedRow(result); err != nil {
		return fmt.Errorf("delete relative %s: %w", id, err)
	}
	return nil
}

func (s *Service) loadRelative(db *gorm.DB, userID, id uuid.UUID) (Relative, error) {
	var record relativeRecord
	if err := db.Scopes(database.OwnedBy(userID)).Take(&record, "id = ?", id).Error; err != nil {
		return Relative{}, fmt.Errorf("select relative %s: %w", id, err)
	}
	return s.decryptRelative(record)
}

func (s *Service) encryptDetails(id uuid.UUID, details Details) ([]byte, error) {
	if details.Condition = strings.TrimSpace(details.Condition); details.Condition == "" {
		return nil, ErrBlankCondition
	}
	return s.codec.Encrypt(id, details)
}

func (s *Service) decryptRelative(record relativeRecord) (Relative, error) {
	details, err := s.codec.Decrypt(record.ID, record.Ciphertext)
	return Relative{ID: record.ID, CreatedAt: record.CreatedAt.UTC(), Details: details}, err
}
