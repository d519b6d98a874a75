// Package deletion deletes accounts: it revokes access at once and purges the data in a job.
package deletion

import (
	"context"
	"fmt"
	"log/slog"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"terang/server/internal/account"
	"terang/server/internal/database"
	"terang/server/internal/storage"
)

// Revoker ends one kind of access to the data of userID, such as sessions or shares, in the transaction tx.
type Revoker func(tx *gorm.DB, userID uuid.UUID) error

// Service deletes accounts.
type Service struct {
	db       *gorm.DB
	jobs     *database.Jobs
	store    *storage.Store
	clock    clockwork.Clock
	revokers []Revoker
}

// NewService returns the deletion service.
func NewService(db *gorm.DB, jobs *database.Jobs, store *storage.Store, clock clockwork.Clock, revokers ...Revoker) *Service {
	return &Service{db: db, jobs: jobs, store: store, clock: clock, revokers: revokers}
}

// RegisterJobs registers the purge worker, which logs the id of each purged account to logger.
func (s *Service) RegisterJobs(logger *slog.Logger) {
	database.AddWorker(s.jobs, &purgeWorker{db: s.db, store: s.store, logger: logger})
}

// DeleteAccount marks the user as deleted, runs every revoker and enqueues the purge, all in one transaction.
func (s *Service) DeleteAccount(ctx context.Context, userID uuid.UUID) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		err := tx.Model(&account.UserRecord{}).Where("id = ?", userID).Update("deleted_at", s.clock.Now()).Error
		if err != nil {
			return fmt.Errorf("mark user %s as deleted: %w", userID, err)
		}
		for _, revoke := range s.revokers {
			if err := revoke(tx, userID); err != nil {
				return err
			}
		}
		return enqueuePurges(ctx, tx, s.jobs, userID)
	})
}
