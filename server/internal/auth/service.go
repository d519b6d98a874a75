// Package auth signs users in by email code, Apple or Google, and keeps their sessions.
package auth

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"terang/server/internal/account"
	"terang/server/internal/database"
	"terang/server/internal/encryption"
	"terang/server/internal/mail"
)

// Dependencies are the arguments of NewService.
type Dependencies struct {
	DB       *gorm.DB
	Jobs     *database.Jobs
	Keyring  *encryption.Keyring
	Clock    clockwork.Clock
	Accounts *account.Service
	Mailer   mail.Sender
	// SessionKey signs session tokens.
	SessionKey encryption.Secret
	// Providers without client ids are ignored.
	Providers []ProviderConfig
}

// Service issues, checks and revokes sessions.
type Service struct {
	db         *gorm.DB
	jobs       *database.Jobs
	keyring    *encryption.Keyring
	clock      clockwork.Clock
	accounts   *account.Service
	mailer     mail.Sender
	sessionKey []byte
	verifiers  map[Provider]*tokenVerifier
}

// NewService returns the auth service. It contacts no identity provider.
func NewService(dependencies Dependencies) *Service {
	verifiers := map[Provider]*tokenVerifier{}
	for _, config := range dependencies.Providers {
		if len(config.ClientIDs) > 0 {
			verifiers[config.Provider] = newTokenVerifier(config, dependencies.Clock)
		}
	}
	return &Service{
		db:         dependencies.DB,
		jobs:       dependencies.Jobs,
		keyring:    dependencies.Keyring,
		clock:      dependencies.Clock,
		accounts:   dependencies.Accounts,
		mailer:     dependencies.Mailer,
		sessionKey: dependencies.SessionKey[:],
		verifiers:  verifiers,
	}
}

// RevokeUserAccess deletes every session and identity of userID in the transaction tx.
func RevokeUserAccess(tx *gorm.DB, userID uuid.UUID) error {
	if err := tx.Scopes(database.OwnedBy(userID)).Delete(&sessionRecord{}).Error; err != nil {
		return fmt.Errorf("delete sessions: %w", err)
	}
	if err := tx.Scopes(database.OwnedBy(userID)).Delete(&identityRecord{}).Error; err != nil {
		return fmt.Errorf("delete identities: %w", err)
	}
	return nil
}
