package auth

import (
	"encoding/binary"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"terang/server/internal/account"
	"terang/server/internal/database"
)

// Provider is a way to sign in.
type Provider string

// The values of Provider.
const (
	ProviderEmail  Provider = "email"
	ProviderApple  Provider = "apple"
	ProviderGoogle Provider = "google"
)

// identity is what a provider has verified about the person signing in.
type identity struct {
	provider Provider
	subject  string
	// email is normalized, or empty if the provider verified none.
	email string
}

type identityRecord struct {
	LookupHash []byte
	UserID     uuid.UUID
}

func (identityRecord) TableName() string { return "identities" }

// signIn creates a session for the user who has this identity, else for the user who has its email, else for a new
// user. It links both to that user, except an email that already belongs to another.
func (s *Service) signIn(tx *gorm.DB, verified identity) (Session, error) {
	lookupHashes := [][]byte{s.computeIdentityHash(verified.provider, verified.subject)}
	if verified.provider != ProviderEmail && verified.email != "" {
		lookupHashes = append(lookupHashes, s.computeIdentityHash(ProviderEmail, verified.email))
	}
	user, err := s.lockLinkedUser(tx, lookupHashes)
	if errors.Is(err, database.ErrNotFound) {
		user, err = s.accounts.CreateUser(tx, string(verified.provider)+":"+verified.subject, verified.email)
	}
	if err != nil {
		return Session{}, err
	}
	for _, lookupHash := range lookupHashes {
		record := identityRecord{LookupHash: lookupHash, UserID: user.ID}
		if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&record).Error; err != nil {
			return Session{}, fmt.Errorf("insert identity: %w", err)
		}
	}
	return s.createSession(tx, user)
}

// lockLinkedUser returns the user of the first of lookupHashes that has one, or database.ErrNotFound.
func (s *Service) lockLinkedUser(tx *gorm.DB, lookupHashes [][]byte) (account.User, error) {
	for _, lookupHash := range lookupHashes {
		// A first sign-in has no row to lock, so an advisory lock keeps parallel ones from creating two users.
		if err := tx.Exec("SELECT pg_advisory_xact_lock(?)", int64(binary.BigEndian.Uint64(lookupHash))).Error; err != nil {
			return account.User{}, fmt.Errorf("lock identity: %w", err)
		}
		var record identityRecord
		err := tx.Take(&record, "lookup_hash = ?", lookupHash).Error
		if err == nil {
			return s.accounts.LockUser(tx, record.UserID)
		}
		if !errors.Is(err, database.ErrNotFound) {
			return account.User{}, fmt.Errorf("select identity: %w", err)
		}
	}
	return account.User{}, database.ErrNotFound
}

func (s *Service) computeIdentityHash(provider Provider, subject string) []byte {
	return s.keyring.ComputeLookupHash(string(provider), subject)
}
