package account

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"terang/server/internal/database"
	"terang/server/internal/encryption"
)

// Service creates, reads and updates users.
type Service struct {
	db    *gorm.DB
	codec encryption.Codec[Profile]
	clock clockwork.Clock
}

// NewService returns the account service.
func NewService(db *gorm.DB, keyring *encryption.Keyring, clock clockwork.Clock) *Service {
	return &Service{db: db, codec: encryption.NewCodec[Profile](keyring, UserRecord{}.TableName()), clock: clock}
}

// CreateUser inserts a user without personal details in the transaction tx. email may be empty.
func (s *Service) CreateUser(tx *gorm.DB, authID, email string) (User, error) {
	user := User{
		ID:        uuid.New(),
		CreatedAt: s.clock.Now().UTC().Truncate(time.Microsecond),
		Profile:   Profile{AuthID: authID, Email: email, SexAtBirth: SexUnspecified},
	}
	ciphertext, err := s.codec.Encrypt(user.ID, user.Profile)
	if err != nil {
		return User{}, err
	}
	if err := tx.Create(&UserRecord{ID: user.ID, Ciphertext: ciphertext, CreatedAt: user.CreatedAt}).Error; err != nil {
		return User{}, fmt.Errorf("insert user: %w", err)
	}
	return user, nil
}

// GetUser returns the user with userID, or database.ErrNotFound once deletion has been requested.
func (s *Service) GetUser(ctx context.Context, userID uuid.UUID) (User, error) {
	return s.loadUser(s.db.WithContext(ctx), userID)
}

// LockUser is GetUser that locks the user's row until the transaction tx ends.
func (s *Service) LockUser(tx *gorm.DB, userID uuid.UUID) (User, error) {
	return s.loadUser(tx.Scopes(database.ForUpdate), userID)
}

// DecryptUser converts a row that another package selected in a join.
func (s *Service) DecryptUser(record UserRecord) (User, error) {
	profile, err := s.codec.Decrypt(record.ID, record.Ciphertext)
	return User{ID: record.ID, CreatedAt: record.CreatedAt.UTC(), Profile: profile}, err
}

func (s *Service) loadUser(db *gorm.DB, userID uuid.UUID) (User, error) {
	var record UserRecord
	if err := db.Take(&record, "id = ? AND deleted_at IS NULL", userID).Error; err != nil {
		return User{}, fmt.Errorf("select user %s: %w", userID, err)
	}
	return s.DecryptUser(record)
}
