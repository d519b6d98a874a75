// Package wearable stores connections, daily metrics and the weekly evaluation of patterns.
package wearable

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"terang/server/internal/calendar"
	"terang/server/internal/encryption"
)

// Service manages a member's wearable data.
type Service struct {
	db              *gorm.DB
	sampleCodec     encryption.Codec[sampleContent]
	evaluationCodec encryption.Codec[[]storedResult]
	clock           clockwork.Clock
}

// NewService returns the wearable service.
func NewService(db *gorm.DB, keyring *encryption.Keyring, clock clockwork.Clock) *Service {
	return &Service{
		db:              db,
		sampleCodec:     encryption.NewCodec[sampleContent](keyring, sampleRecord{}.TableName()),
		evaluationCodec: encryption.NewCodec[[]storedResult](keyring, evaluationRecord{}.TableName()),
		clock:           clock,
	}
}

func (s *Service) getToday() time.Time {
	return calendar.ConvertToDate(s.clock.Now())
}

// runLocked runs write in a transaction that excludes the other wearable writes of userID, so that a
// sync cannot restore data, or a pattern, that a concurrent disconnection deletes.
func (s *Service) runLocked(ctx context.Context, userID uuid.UUID, write func(tx *gorm.DB) error) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", "wearable:"+userID.String()).Error; err != nil {
			return err
		}
		return write(tx)
	})
}
